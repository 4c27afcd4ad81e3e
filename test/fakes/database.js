import initSqlJs from 'sql.js';
import { DATABASE_FILE_NAME } from '../../src/db/databaseFiles';

const MAX_VARIABLE_COUNT = 999;

// sql.js exports a file by reopening its connection, which resets these.
const CONNECTION_PRAGMA = /^PRAGMA (foreign_keys|secure_delete) =/;

let enginePromise;

function loadCurrentEngine() {
  enginePromise ??= initSqlJs();
  return enginePromise;
}

function selectRows(connection, sql, parameters) {
  const statement = connection.prepare(sql);
  try {
    statement.bind(parameters);
    let columnNames;
    const rows = [];
    while (statement.step()) {
      columnNames ??= statement.getColumnNames();
      const values = statement.get();
      const row = {};
      for (let index = 0; index < values.length; index += 1) {
        row[columnNames[index]] = values[index];
      }
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** An `entry` is `{ bytes }` until its first open adds a `connection`. */
function readBytes({ bytes, connection, pragmas }) {
  if (!connection) {
    return bytes;
  }
  const exportedBytes = new Uint8Array(connection.export());
  pragmas.forEach(pragma => selectRows(connection, pragma, []));
  return exportedBytes;
}

/** sql.js cannot export a damaged file, which still has its initial bytes. */
function readDamagedBytes(entry) {
  try {
    return readBytes(entry);
  } catch {
    return entry.bytes;
  }
}

/**
 * The database directory on real SQLite; its files outlive their connections.
 * Tests assign `openError` to fail an open, and `beforeExecute(sql, parameters)`
 * to observe, delay or fail a statement.
 */
export function createFakeDatabaseFile({
  bytes,
  loadEngine = loadCurrentEngine,
  bindParameters = (sql, parameters) => [sql, parameters],
} = {}) {
  const entries = new Map(bytes ? [[DATABASE_FILE_NAME, { bytes }]] : []);

  function getEntry(fileName) {
    if (!entries.has(fileName)) {
      throw new Error(`ENOENT: fileName=${fileName}`);
    }
    return entries.get(fileName);
  }

  function deleteEntry(fileName) {
    entries.get(fileName)?.connection?.close();
    entries.delete(fileName);
  }

  function replaceEntry(fileName, entry) {
    deleteEntry(fileName);
    entries.set(fileName, entry);
  }

  const file = {
    openError: null,
    beforeExecute: null,
    callCount: 0,
    archives: [],

    listFileNames: () => [...entries.keys()],

    /** Runs a statement directly on the main file, for assertions and set-up. */
    query: (sql, parameters = []) =>
      selectRows(getEntry(DATABASE_FILE_NAME).connection, sql, parameters),

    exportBytes: () => readBytes(getEntry(DATABASE_FILE_NAME)),

    async openDatabase(fileName = DATABASE_FILE_NAME) {
      if (file.openError) {
        throw file.openError;
      }
      const engine = await loadEngine();
      const entry = entries.get(fileName) ?? {};
      entry.connection ??= new engine.Database(entry.bytes);
      entry.pragmas ??= new Set();
      entries.set(fileName, entry);
      let isOpen = true;
      return {
        async execute(sql, parameters = []) {
          if (!isOpen) {
            throw new Error(`Connection is closed: sql=${sql}`);
          }
          if (parameters.length > MAX_VARIABLE_COUNT) {
            throw new Error(`too many SQL variables: ${parameters.length}`);
          }
          file.callCount += 1;
          await file.beforeExecute?.(sql, parameters);
          const { connection, pragmas } = getEntry(fileName);
          const rows = selectRows(
            connection,
            ...bindParameters(sql, parameters),
          );
          if (CONNECTION_PRAGMA.test(sql)) {
            pragmas.add(sql);
          }
          return rows;
        },
        async close() {
          isOpen = false;
        },
      };
    },

    /** The `databaseFiles` service, over the cache of the fake `files`. */
    createFileService: files => ({
      hasFile: async fileName => entries.has(fileName),
      deleteFile: async fileName => deleteEntry(fileName),
      async copyFile(sourceName, targetName) {
        replaceEntry(targetName, { bytes: readBytes(getEntry(sourceName)) });
      },
      async renameFile(sourceName, targetName) {
        replaceEntry(targetName, getEntry(sourceName));
        entries.delete(sourceName);
      },
      async moveFromCache(path, fileName) {
        replaceEntry(fileName, { bytes: new Uint8Array(files.readFile(path)) });
        await files.deleteFile(path);
      },
      async moveToCache(fileName, cacheFileName) {
        const content = readBytes(getEntry(fileName));
        const path = await files.writeFile(cacheFileName, content);
        deleteEntry(fileName);
        return path;
      },
      async archiveFile(fileName) {
        file.archives.push(readDamagedBytes(getEntry(fileName)));
        deleteEntry(fileName);
      },
      async deleteArchives() {
        file.archives = [];
      },
    }),
  };
  return file;
}
