import { useEffect, useRef, useState } from 'react';
import { showToast } from '../shell/toasts';
import { getDatabaseErrorType, startRuntime } from '../store/runtime';
import { archiveDamagedDatabase, prepareRestore } from '../store/subjects/data';
import { attemptTask } from '../utils/async';

/**
 * Starts the runtime. Returns it as `runtime`, or the `error` that stopped it
 * with its `errorType`; none is set while the database opens.
 */
export function useStartup(services) {
  const [attempt, setAttempt] = useState({});
  const [outcome, setOutcome] = useState({});
  const previousShutdown = useRef(null);

  useEffect(() => {
    let isCurrent = true;
    const reportOutcome = nextOutcome => isCurrent && setOutcome(nextOutcome);

    // A fatal error after the start is logged by the operation that meets it.
    function reportError(error) {
      reportOutcome({ error, errorType: getDatabaseErrorType(error) });
    }

    async function runStartup() {
      await previousShutdown.current;
      if (attempt.shouldArchive) {
        await archiveDamagedDatabase(services, attempt);
        // A second run of this effect must not archive the new database.
        attempt.shouldArchive = false;
      }
      const runtime = await startRuntime(services, reportError);
      reportOutcome({ runtime, isRestored: attempt.isRestoring });
      return runtime;
    }

    const startup = runStartup().catch(error => {
      services.logger.logError('startRuntime', error);
      reportError(error);
    });
    return () => {
      isCurrent = false;
      previousShutdown.current = attemptTask(
        services.logger,
        'stopRuntime',
        async () => (await startup)?.stopRuntime(),
      );
    };
  }, [services, attempt]);

  // Runs after the first screen has queued its own queries.
  useEffect(() => {
    outcome.runtime?.restoreReminders();
    outcome.runtime?.operations.deleteOldExports();
    if (outcome.isRestored) {
      showToast('Backup restored.');
    }
  }, [outcome]);

  function restartRuntime(nextAttempt) {
    setOutcome({});
    setAttempt(nextAttempt);
  }

  return {
    ...outcome,
    retryStartup: () => restartRuntime({}),
    replaceDatabase: () => restartRuntime({ shouldArchive: true }),
    async restoreBackup(confirmRestore) {
      if (await prepareRestore(services, confirmRestore)) {
        restartRuntime({ shouldArchive: true, isRestoring: true });
      }
    },
  };
}
