import { useDeferredValue } from 'react';

/**
 * True at mount, and false from a low-priority render that follows. Work that
 * waits for it does not delay the answer to the tap or scan.
 */
export function useIsFirstFrame() {
  return useDeferredValue(false, true);
}
