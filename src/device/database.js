import SQLite from 'react-native-sqlite-storage';
import { applyTimeout, TimeoutError } from './timeout';

export const DATABASE_FILE_NAME = 'lendtag.db';

const CALL_TIMEOUT_MS = 60000;

let currentConnection = null;

// The callback API is used because the promise API resolves a failed open.
function callLibrary(operation, startCall) {
  const call = new Promise((resolve, reject) => {
    // A failure is an Error, a plain { message, code } or a string.
    startCall(resolve, failure =>
      reject(
        new Error(`SQLite ${operation} failed: ${failure?.message ?? failure}`),
      ),
    );
  });
  return applyTimeout(call, CALL_TIMEOUT_MS, operation);
}

function createConnection(database) {
  let terminalError = null;
  let closePromise = null;

  return {
    async execute(sql, parameters = []) {
      // The library would queue the statement and run it after the next open.
      if (terminalError) {
        throw terminalError;
      }
      try {
        const result = await callLibrary('execute', (resolve, reject) =>
          database.executeSql(sql, parameters, resolve, reject),
        );
        return result.rows.raw();
      } catch (error) {
        // The statement may still complete, so no other may follow it.
        if (error instanceof TimeoutError) {
          error.isOutcomeUnknown = true;
          terminalError = error;
        }
        throw error;
      }
    },

    async close() {
      terminalError ??= new Error('SQLite connection is closed');
      closePromise ??= callLibrary('close', (resolve, reject) =>
        database.close(resolve, reject),
      ).catch(error => {
        // The library refuses while a statement runs; a later call can succeed.
        closePromise = null;
        throw error;
      });
      await closePromise;
    },
  };
}

export async function openDatabase() {
  // The library would reuse an unclosed connection with its open transaction.
  await currentConnection?.close();
  const database = await callLibrary('open', (resolve, reject) =>
    SQLite.openDatabase(
      { name: DATABASE_FILE_NAME, location: 'default' },
      resolve,
      reject,
    ),
  );
  currentConnection = createConnection(database);
  return currentConnection;
}
