import fs from 'fs';
import path from 'path';
import { createFakeDatabaseFile } from '../../fakes/database';

const DIRECTORY_NAMES = { android: 'databases', ios: 'Library/LocalDatabase' };

// Only three verbs bind typed values. Others go through rawQuery(String[]).
function bindAsAndroid(sql, parameters) {
  return /^\s*(insert|update|delete)\s/i.test(sql)
    ? [sql, parameters]
    : [sql, parameters.map(value => String(value ?? ''))];
}

// Every number is a double. sql.js binds whole numbers as integers, so their
// placeholders become REAL expressions, which likewise have no affinity.
function bindAsIos(sql, parameters) {
  let highestPosition = 0;
  const realSql = sql.replace(/'[^']*'|\?(\d*)/g, (token, digits) => {
    if (digits === undefined) {
      return token;
    }
    const position = Number(digits) || highestPosition + 1;
    highestPosition = Math.max(highestPosition, position);
    return typeof parameters[position - 1] === 'number'
      ? `(${token} + 0.0)`
      : token;
  });
  return [realSql, parameters];
}

/**
 * The SQLite module with the project's patch, on sql.js. The file is read on
 * open and written on close. `query` runs a statement directly.
 */
export function createSqliteStub({ platform, rootDirectory }) {
  const directory = path.join(rootDirectory, DIRECTORY_NAMES[platform]);
  const bindParameters = platform === 'android' ? bindAsAndroid : bindAsIos;
  let openFile = null;
  let descriptor;
  fs.mkdirSync(directory, { recursive: true });

  async function loadFile(name) {
    // Held open, because App closes the database after the test's teardown.
    descriptor = fs.openSync(path.join(directory, name), 'a+');
    const file = createFakeDatabaseFile({
      bytes: fs.readFileSync(descriptor),
    });
    await file.openDatabase();
    file.query('SELECT count(*) FROM sqlite_master');
    return file;
  }

  function executeStatement({ sql, params }) {
    try {
      const parameters = params.map(value => value ?? null);
      const rows = openFile.query(...bindParameters(sql, parameters));
      const omitsRows = platform === 'android' && rows.length === 0;
      return { type: 'success', result: omitsRows ? {} : { rows } };
    } catch (error) {
      return { type: 'error', result: { message: error.message } };
    }
  }

  return {
    directory,
    query: (sql, parameters) => openFile.query(sql, parameters),

    open({ name }, onSuccess, onError) {
      Promise.resolve(openFile ?? loadFile(name)).then(
        file => {
          openFile = file;
          onSuccess('Database opened');
        },
        error => onError(`Unable to open database: ${error.message}`),
      );
    },

    async close(options, onSuccess) {
      await Promise.resolve();
      // sqlite3_close discards an open transaction.
      executeStatement({ sql: 'ROLLBACK', params: [] });
      fs.ftruncateSync(descriptor);
      fs.writeFileSync(descriptor, openFile.exportBytes());
      fs.closeSync(descriptor);
      openFile = null;
      onSuccess('DB closed');
    },

    async backgroundExecuteSqlBatch({ executes }, onSuccess) {
      await Promise.resolve();
      onSuccess(executes.map(executeStatement));
    },
  };
}
