import { useCallback, useEffect, useRef, useState } from 'react';
import { showErrorToast } from '../shell/toasts';
import { useServices } from './useRuntime';

// A task that ends sooner never looks busy, which saves two renders and a flicker.
const BUSY_DELAY_MS = 100;

/**
 * Runs one async task at a time, so a double tap acts once. `error` is the
 * latest task's failure, for the ActionBar to show; a task that fails after its
 * screen has closed shows a toast instead.
 */
export function useAction() {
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
      const timeoutId = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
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
    [logger],
  );

  return { runTask, isRunning, isBusy, error, clearError };
}
