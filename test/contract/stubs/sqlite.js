import fs from 'fs';
import path from 'path';
import { DATABASE_FILE_NAME } from '../../../src/db/databaseFiles';
import { createFakeDatabaseFile } from '../../fakes/database';
import { bindAsAndroid, bindAsIos } from '../../fakes/parameterBinding';

const DIRECTORY_NAMES = { android: 'databases', ios: 'Library/LocalDatabase' };

/**
 * The SQLite module with the project's patch, on sql.js. As in WAL mode, a file
 * is written only by a checkpoint or a close. `query` runs a statement directly
 * on the main file.
 */
export function createSqliteStub({ platform, rootDirectory }) {
  const directory = path.join(rootDirectory, DIRECTORY_NAMES[platform]);
  const bindParameters = platform === 'android' ? bindAsAndroid : bindAsIos;
  const openFiles = new Map();
  fs.mkdirSync(directory, { recursive: true });

  async function loadFile(name) {
    // Held open, because App closes the database after the test's teardown.
    const descriptor = fs.openSync(path.join(directory, name), 'a+');
    const file = createFakeDatabaseFile({
      bytes: fs.readFileSync(descriptor),
    });
    await file.openDatabase();
    file.query(
      platform === 'android'
        ? 'CREATE TABLE IF NOT EXISTS android_metadata (locale TEXT)'
        : 'SELECT count(*) FROM sqlite_master',
    );
    return { ...file, descriptor };
  }

  function storeFile({ descriptor, exportBytes }) {
    fs.ftruncateSync(descriptor);
    fs.writeFileSync(descriptor, exportBytes());
  }

  function executeStatement(file, { sql, params }) {
    try {
      const parameters = params.map(value => value ?? null);
      const rows = file.query(...bindParameters(sql, parameters));
      if (sql.startsWith('PRAGMA wal_checkpoint')) {
        storeFile(file);
      }
      const omitsRows = platform === 'android' && rows.length === 0;
      return { type: 'success', result: omitsRows ? {} : { rows } };
    } catch (error) {
      return { type: 'error', result: { message: error.message } };
    }
  }

  function closeFile(name) {
    const file = openFiles.get(name);
    // sqlite3_close discards an open transaction.
    executeStatement(file, { sql: 'ROLLBACK', params: [] });
    storeFile(file);
    fs.closeSync(file.descriptor);
    openFiles.delete(name);
  }

  return {
    directory,
    closeFiles: () => [...openFiles.keys()].forEach(closeFile),
    query: (sql, parameters) =>
      openFiles.get(DATABASE_FILE_NAME).query(sql, parameters),

    open({ name }, onSuccess, onError) {
      Promise.resolve(openFiles.get(name) ?? loadFile(name)).then(
        file => {
          openFiles.set(name, file);
          onSuccess('Database opened');
        },
        error => onError(`Unable to open database: ${error.message}`),
      );
    },

    async close({ path: name }, onSuccess) {
      await Promise.resolve();
      closeFile(name);
      onSuccess('DB closed');
    },

    async backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
      await Promise.resolve();
      const file = openFiles.get(dbargs.dbname);
      onSuccess(executes.map(statement => executeStatement(file, statement)));
    },
  };
}
