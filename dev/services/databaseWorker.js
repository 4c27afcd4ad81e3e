import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

const POOL_LOCK_NAME = '/lendtag.db';
const ARCHIVE_DIRECTORY_NAME = 'database-archives';
const FILE_HEADER = 'SQLite format 3\0';
const MIN_PAGE_SIZE = 512;

// Three databases, each with a write-ahead log and a rollback journal.
const POOL_CAPACITY = 9;

// After a reload, Chromium gives the previous page's busy worker 2 s to exit.
const LOCK_TIMEOUT_MS = 4000;

const connectionsByFileName = new Map();
let poolPromise = null;

/** The pool admits one tab. Resolves to a function that releases the lock. */
function acquirePoolLock() {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS);
    navigator.locks
      .request(POOL_LOCK_NAME, { signal }, () => new Promise(resolve))
      .catch(() => reject(new Error('Database is open in another tab')));
  });
}

async function installPool() {
  const releaseLock = await acquirePoolLock();
  try {
    const sqlite = await initializeSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs();
    await pool.reserveMinimumCapacity(POOL_CAPACITY);
    return pool;
  } catch (error) {
    releaseLock();
    throw error;
  }
}

/** Concurrent calls share one installation, and a failed one is retried. */
function getPool() {
  poolPromise ??= installPool().catch(error => {
    poolPromise = null;
    throw error;
  });
  return poolPromise;
}

/** The pool's paths of the database `fileName`, then of its journals. */
function listPaths(pool, fileName) {
  return pool
    .getFileNames()
    .filter(path => path.startsWith(`/${fileName}`))
    .sort();
}

async function deleteFile(fileName) {
  const pool = await getPool();
  listPaths(pool, fileName).forEach(path => pool.unlink(path));
}

async function getArchiveDirectory() {
  const rootDirectory = await navigator.storage.getDirectory();
  return rootDirectory.getDirectoryHandle(ARCHIVE_DIRECTORY_NAME, {
    create: true,
  });
}

expose({
  async openConnection(fileName) {
    const pool = await getPool();
    const connection = new pool.OpfsSAHPoolDb(`/${fileName}`);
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
    connectionsByFileName.set(fileName, connection);
  },

  executeStatement: (fileName, sql, parameters) =>
    connectionsByFileName.get(fileName).selectObjects(sql, parameters),

  closeConnection: fileName => connectionsByFileName.get(fileName).close(),

  hasFile: async fileName =>
    (await getPool()).getFileNames().includes(`/${fileName}`),

  deleteFile,

  async copyFile(sourceName, targetName) {
    const pool = await getPool();
    const bytes = pool.exportFile(`/${sourceName}`);
    await deleteFile(targetName);
    pool.importDb(`/${targetName}`, bytes);
  },

  exportBlob: async fileName =>
    new Blob([(await getPool()).exportFile(`/${fileName}`)]),

  async importBlob(blob, fileName) {
    // The pool refuses these files itself, so they get SQLite's texts here.
    if ((await blob.slice(0, FILE_HEADER.length).text()) !== FILE_HEADER) {
      throw new Error('file is not a database');
    }
    if (blob.size % MIN_PAGE_SIZE !== 0) {
      throw new Error('database disk image is malformed');
    }
    await deleteFile(fileName);
    (await getPool()).importDb(`/${fileName}`, await blob.arrayBuffer());
  },

  // Outside the pool, which refuses to import a corrupt file.
  async archiveFile(fileName) {
    const pool = await getPool();
    const directory = await getArchiveDirectory();
    const archiveTime = Date.now();
    for (const path of listPaths(pool, fileName)) {
      const file = await directory.getFileHandle(
        `${archiveTime}-${path.slice(1)}`,
        { create: true },
      );
      const stream = await file.createWritable();
      await stream.write(pool.exportFile(path));
      await stream.close();
    }
    await deleteFile(fileName);
  },

  async deleteArchives() {
    const directory = await getArchiveDirectory();
    for await (const fileName of directory.keys()) {
      await directory.removeEntry(fileName);
    }
  },
});
