import { useEffect, useRef, useState } from 'react';
import { getDatabaseErrorType, startRuntime } from '../store/runtime';
import { attemptTask } from '../utils/async';

/**
 * Starts the runtime. Returns it as `runtime`, or the `errorType` that stopped
 * it; neither is set while the database opens.
 */
export function useStartup(services) {
  const [attempt, setAttempt] = useState({ shouldArchive: false });
  const [outcome, setOutcome] = useState({});
  const previousShutdown = useRef(null);

  useEffect(() => {
    let isCurrent = true;
    const reportOutcome = nextOutcome => isCurrent && setOutcome(nextOutcome);
    const reportError = error =>
      reportOutcome({ errorType: getDatabaseErrorType(error) });

    async function runStartup() {
      await previousShutdown.current;
      if (attempt.shouldArchive) {
        await services.archiveDatabase();
      }
      return startRuntime(services, reportError);
    }

    const startup = runStartup();
    startup.then(runtime => reportOutcome({ runtime }), reportError);
    return () => {
      isCurrent = false;
      previousShutdown.current = attemptTask(
        services.logger,
        'stopRuntime',
        async () => (await startup).stopRuntime(),
      );
    };
  }, [services, attempt]);

  // Runs after the first screen has queued its own queries.
  useEffect(() => {
    outcome.runtime?.restoreReminders();
  }, [outcome.runtime]);

  function restartRuntime(shouldArchive) {
    setOutcome({});
    setAttempt({ shouldArchive });
  }

  return {
    ...outcome,
    retryStartup: () => restartRuntime(false),
    replaceDatabase: () => restartRuntime(true),
  };
}
