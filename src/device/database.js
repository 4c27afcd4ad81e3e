import SQLite from 'react-native-sqlite-storage';

const connectionsByFileName = new Map();

// The callback API is used because the promise API resolves a failed open.
function callLibrary(operation, startCall) {
  return new Promise((resolve, reject) => {
    // A failure is an Error, a plain { message, code } or a string.
    startCall(resolve, failure =>
      reject(
        new Error(`SQLite ${operation} failed: ${failure?.message ?? failure}`),
      ),
    );
  });
}

function createConnection(database) {
  let isClosed = false;
  let closePromise = null;

  return {
    async execute(sql, parameters = []) {
      // The library would queue the statement and run it after the next open.
      if (isClosed) {
        throw new Error('SQLite connection is closed');
      }
      const result = await callLibrary('execute', (resolve, reject) =>
        database.executeSql(sql, parameters, resolve, reject),
      );
      return result.rows.raw();
    },

    async close() {
      isClosed = true;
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

export async function openDatabase(fileName) {
  // The library would reuse an unclosed connection with its open transaction.
  await connectionsByFileName.get(fileName)?.close();
  const database = await callLibrary('open', (resolve, reject) =>
    SQLite.openDatabase(
      { name: fileName, location: 'default' },
      resolve,
      reject,
    ),
  );
  const connection = createConnection(database);
  connectionsByFileName.set(fileName, connection);
  return connection;
}
