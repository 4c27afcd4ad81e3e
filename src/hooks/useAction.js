import { useCallback, useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../shell/toasts';
import { useServices } from './useRuntime';

/**
 * Runs one async task at a time, so a double tap acts once. `error` is the
 * latest task's failure, for the ActionBar to show; a task that fails after its
 * screen has closed shows a toast instead.
 */
export function useAction() {
  const { logger } = useServices();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  const reportError = useRef(null);

  useEffect(() => {
    reportError.current = setError;
    return () => {
      reportError.current = showErrorToast;
    };
  }, []);

  const clearError = useCallback(() => setError(null), []);

  const runTask = useCallback(
    async task => {
      if (isLocked.current) {
        return;
      }
      isLocked.current = true;
      setIsRunning(true);
      setError(null);
      try {
        await task();
      } catch (taskError) {
        logger.logError('runAction', taskError);
        reportError.current(taskError);
      } finally {
        isLocked.current = false;
        setIsRunning(false);
      }
    },
    [logger],
  );

  return { runTask, isRunning, error, clearError };
}
