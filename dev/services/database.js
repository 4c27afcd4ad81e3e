import { Mutex, withTimeout } from 'async-mutex';
import { createWorkerClient } from '../utils/workerRpc';

const CLOSE_TIMEOUT_MS = 10000;

export function createDatabaseServices() {
  const callWorker = createWorkerClient(
    () =>
      new Worker(new URL('./databaseWorker.js', import.meta.url), {
        type: 'module',
      }),
  );

  // Held while a connection is open. An unmounted App closes asynchronously,
  // so the next open waits for it.
  const connectionMutex = withTimeout(
    new Mutex(),
    CLOSE_TIMEOUT_MS,
    new Error(
      `Previous database connection was not closed: timeoutMs=${CLOSE_TIMEOUT_MS}`,
    ),
  );

  async function openDatabase() {
    const releaseMutex = await connectionMutex.acquire();
    try {
      await callWorker('openConnection');
    } catch (error) {
      releaseMutex();
      throw error;
    }

    let closePromise = null;
    return {
      execute: (sql, parameters) =>
        closePromise
          ? Promise.reject(new Error(`Connection is closed: sql=${sql}`))
          : callWorker('executeStatement', { sql, parameters }),
      close() {
        closePromise ??= callWorker('closeConnection').finally(releaseMutex);
        return closePromise;
      },
    };
  }

  return {
    openDatabase,
    archiveDatabase: () =>
      connectionMutex.runExclusive(() => callWorker('archiveDatabase')),
    deleteDatabaseArchives: () => callWorker('deleteArchives'),
  };
}
