import { useCallback, useState } from 'react';
import { BUSY_DELAY_MS } from '../config/timing';

/** `isBusy` is true while the task of `trackTask(task)` runs past BUSY_DELAY_MS. */
export function useBusyState() {
  const [isBusy, setIsBusy] = useState(false);
  const trackTask = useCallback(async task => {
    const timeoutId = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
    try {
      await task();
    } finally {
      clearTimeout(timeoutId);
      setIsBusy(false);
    }
  }, []);
  return { isBusy, trackTask };
}
