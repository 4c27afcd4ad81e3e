import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { serveWorkerMethods } from '../utils/workerRpc';

const DATABASE_PATH = '/lendtag.db';
const ARCHIVE_DIRECTORY_NAME = 'database-archives';

// After a reload, Chromium gives the previous page's busy worker 2 s to exit.
const LOCK_TIMEOUT_MS = 4000;

let pool;
let connection;

/** The pool admits one tab. Resolves to a function that releases the lock. */
function acquirePoolLock() {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
    navigator.locks
      .request(DATABASE_PATH, { signal }, () => new Promise(resolve))
      .catch(() =>
        reject(
          new Error(`Database is open in another tab: path=${DATABASE_PATH}`),
        ),
      );
  });
}

async function installPool() {
  const releaseLock = await acquirePoolLock();
  try {
    const sqlite = await initializeSqlite();
    return await sqlite.installOpfsSAHPoolVfs();
  } catch (error) {
    releaseLock();
    throw error;
  }
}

async function getArchiveDirectory() {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle(ARCHIVE_DIRECTORY_NAME, {
    create: true,
  });
}

serveWorkerMethods({
  async openConnection() {
    pool ??= await installPool();
    connection = new pool.OpfsSAHPoolDb(DATABASE_PATH);
    try {
      // This VFS always reports a reserved lock, so SQLite never rolls back a
      // hot journal and an interrupted transaction stays partly written. WAL
      // recovery has no such check; without shared memory it needs EXCLUSIVE.
      connection.exec('PRAGMA locking_mode = EXCLUSIVE');
      connection.exec('PRAGMA journal_mode = WAL');
    } catch (error) {
      connection.close();
      throw error;
    }
  },

  executeStatement: ({ sql, parameters }) =>
    connection.selectObjects(sql, parameters),

  closeConnection: () => connection.close(),

  // The pool has no rename, and refuses to import a corrupt file.
  async archiveDatabase() {
    pool ??= await installPool();
    const directory = await getArchiveDirectory();
    const archiveTime = Date.now();
    const paths = pool.getFileNames();
    for (const path of paths) {
      const fileName = `${archiveTime}-${path.slice(1)}`;
      const file = await directory.getFileHandle(fileName, { create: true });
      const stream = await file.createWritable();
      await stream.write(pool.exportFile(path));
      await stream.close();
    }
    paths.forEach(path => pool.unlink(path));
  },

  async deleteArchives() {
    const directory = await getArchiveDirectory();
    for await (const fileName of directory.keys()) {
      await directory.removeEntry(fileName);
    }
  },
});
