import { Mutex, withTimeout } from 'async-mutex';
import { wrap } from 'comlink';
import { DATABASE_FILE_NAME } from '../../src/db/databaseFiles';

const CLOSE_TIMEOUT_MS = 10000;

/** The `openDatabase` and `databaseFiles` services, over the cache `files`. */
export function createDatabaseServices(files) {
  const worker = wrap(
    new Worker(new URL('./databaseWorker.js', import.meta.url), {
      type: 'module',
    }),
  );

  // Held while the main file is open. An unmounted App closes asynchronously,
  // so the next open waits for it.
  const mainFileMutex = withTimeout(
    new Mutex(),
    CLOSE_TIMEOUT_MS,
    new Error(
      `Previous database connection was not closed: timeoutMs=${CLOSE_TIMEOUT_MS}`,
    ),
  );

  async function openDatabase(fileName = DATABASE_FILE_NAME) {
    const releaseMutex =
      fileName === DATABASE_FILE_NAME ? await mainFileMutex.acquire() : null;
    try {
      await worker.openConnection(fileName);
    } catch (error) {
      releaseMutex?.();
      throw error;
    }

    let closePromise = null;
    return {
      execute: (sql, parameters) =>
        closePromise
          ? Promise.reject(new Error('SQLite connection is closed'))
          : worker.executeStatement(fileName, sql, parameters),
      close() {
        closePromise ??= worker.closeConnection(fileName).finally(releaseMutex);
        return closePromise;
      },
    };
  }

  const databaseFiles = {
    hasFile: fileName => worker.hasFile(fileName),
    deleteFile: fileName => worker.deleteFile(fileName),
    copyFile: (sourceName, targetName) =>
      worker.copyFile(sourceName, targetName),
    archiveFile: fileName => worker.archiveFile(fileName),
    deleteArchives: () => worker.deleteArchives(),

    // The pool has no rename, but names a copy only once it is complete.
    async renameFile(sourceName, targetName) {
      await worker.copyFile(sourceName, targetName);
      await worker.deleteFile(sourceName);
    },

    async moveFromCache(path, fileName) {
      const { blob } = files.getFile(path);
      await files.deleteFile(path);
      await worker.importBlob(blob, fileName);
    },

    async moveToCache(fileName, cacheFileName) {
      const blob = await worker.exportBlob(fileName);
      await worker.deleteFile(fileName);
      return files.addFile({ fileName: cacheFileName, blob });
    },
  };

  return { openDatabase, databaseFiles };
}
