import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { showErrorToast } from '../shell/toasts';
import { useBusyState } from './useBusyState';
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
  const { isBusy, trackTask } = useBusyState();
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
      setError(null);
      try {
        await (hasBusyState ? trackTask(task) : task());
      } catch (taskError) {
        logger.logError('runAction', taskError);
        reportError.current(taskError);
      } finally {
        isLocked.current = false;
      }
    },
    [logger, hasBusyState, trackTask],
  );

  return useMemo(
    () => ({ runTask, isRunning, isBusy, error, clearError }),
    [runTask, isRunning, isBusy, error, clearError],
  );
}
