import { useCallback, useEffect, useRef, useState } from 'react';
import { BUSY_DELAY_MS } from '../config/timing';
import { showErrorToast } from '../shell/toasts';
import { useServices } from './useRuntime';

/**
 * Runs one async task at a time, so a double tap acts once. `error` is the
 * latest task's failure, for the ActionBar to show; a task that fails after its
 * screen has closed shows a toast instead. Without `hasBusyState`, `isBusy` stays
 * false, so a long task causes no render.
 */
export function useAction({ hasBusyState = true } = {}) {
  const { logger } = useServices();
  const isLocked = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  const reportError = useRef(null);

  useEffect(() => {
    reportError.current = setError;
    return () => {
      reportError.current = showErrorToast;
    };
  }, []);

  const isRunning = useCallback(() => isLocked.current, []);
  const clearError = useCallback(() => setError(null), []);

  const runTask = useCallback(
    async task => {
      if (isLocked.current) {
        return;
      }
      isLocked.current = true;
      const timeoutId = setTimeout(
        () => setIsBusy(hasBusyState),
        BUSY_DELAY_MS,
      );
      setError(null);
      try {
        await task();
      } catch (taskError) {
        logger.logError('runAction', taskError);
        reportError.current(taskError);
      } finally {
        isLocked.current = false;
        clearTimeout(timeoutId);
        setIsBusy(false);
      }
    },
    [logger, hasBusyState],
  );

  return { runTask, isRunning, isBusy, error, clearError };
}
