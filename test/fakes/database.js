import initSqlJs from 'sql.js';

const MAX_VARIABLE_COUNT = 999;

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

/**
 * A database file on real SQLite that outlives its connections. Tests assign
 * `openError` to fail an open, and `beforeExecute(sql, parameters)` to observe,
 * delay or fail a statement.
 */
export function createFakeDatabaseFile({
  bytes,
  loadEngine = loadCurrentEngine,
} = {}) {
  let connection;
  let initialBytes = bytes;

  const file = {
    openError: null,
    beforeExecute: null,
    callCount: 0,
    archives: [],

    /** Runs a statement directly, for assertions and set-up. */
    query: (sql, parameters = []) => selectRows(connection, sql, parameters),

    /** Reopens the connection, which resets its pragmas. */
    exportBytes: () => connection.export(),

    async openDatabase() {
      if (file.openError) {
        throw file.openError;
      }
      const engine = await loadEngine();
      connection ??= new engine.Database(initialBytes);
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
          return file.query(sql, parameters);
        },
        async close() {
          isOpen = false;
        },
      };
    },

    async archiveDatabase() {
      file.archives.push(file.exportBytes());
      connection = undefined;
      initialBytes = undefined;
    },

    async deleteDatabaseArchives() {
      file.archives = [];
    },
  };
  return file;
}
