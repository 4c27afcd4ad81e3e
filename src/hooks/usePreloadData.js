import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { preloadQuery } from '../store/queries';

const MAX_WAIT_MS = 50;

/**
 * Returns `preloadData(endpointName, argument)`, to call as a press starts and
 * to await before a screen opens. After a slow or failed read, that screen shows
 * its own fallback.
 */
export function usePreloadData() {
  const store = useStore();
  return useCallback(
    (endpointName, argument) =>
      new Promise(resolve => {
        setTimeout(resolve, MAX_WAIT_MS);
        preloadQuery(store, endpointName, argument).then(resolve, resolve);
      }),
    [store],
  );
}
