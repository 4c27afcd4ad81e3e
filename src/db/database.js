import { Mutex } from 'async-mutex';
import { attemptTask } from '../utils/async';
import { DATABASE_FILE_NAME, resolveStagedFile } from './databaseFiles';
import { MIGRATIONS } from './migrations';

class NewerDatabaseError extends Error {}

/** Classifies an error as `newer`, `unresponsive`, `corrupt` or `unavailable`. */
export function getDatabaseErrorType(error) {
  if (error instanceof NewerDatabaseError) {
    return 'newer';
  }
  if (error.isOutcomeUnknown) {
    return 'unresponsive';
  }
  return /malformed|not a database|corrupt/i.test(error.message)
    ? 'corrupt'
    : 'unavailable';
}

/** Commits all that `task(execute)` writes, or none of it if it throws. */
async function executeTransaction(execute, logger, task) {
  try {
    await execute('BEGIN IMMEDIATE');
    const result = await task(execute);
    await execute('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already ended the transaction.
    await attemptTask(logger, 'rollBackTransaction', () => execute('ROLLBACK'));
    throw error;
  }
}

/** Configures a new connection and migrates its file to `version`. */
export async function migrateDatabase(
  execute,
  logger,
  version = MIGRATIONS.length,
) {
  await execute('PRAGMA foreign_keys = ON');
  await execute('PRAGMA secure_delete = ON');
  const [{ user_version: storedVersion }] = await execute(
    'PRAGMA user_version',
  );
  if (storedVersion > version) {
    throw new NewerDatabaseError(
      `Unsupported schema: user_version=${storedVersion} supported=${version}`,
    );
  }
  if (storedVersion < version) {
    await executeTransaction(execute, logger, async () => {
      for (const step of MIGRATIONS.slice(storedVersion, version).flat()) {
        await (typeof step === 'string' ? execute(step) : step(execute));
      }
      await execute(`PRAGMA user_version = ${version}`);
    });
  }
}

/** Moves the write-ahead log, if there is one, into the database file. */
export async function checkpointDatabase(execute) {
  const [{ busy }] = await execute('PRAGMA wal_checkpoint(FULL)');
  if (busy) {
    throw new Error(`Checkpoint is incomplete: busy=${busy}`);
  }
}

/**
 * Runs `task(execute)` on a file other than the main one. After success the
 * file is closed and complete without its journals.
 */
export async function runOnFile({ openDatabase, logger }, fileName, task) {
  const driver = await openDatabase(fileName);
  let result;
  try {
    result = await task(driver.execute);
    await checkpointDatabase(driver.execute);
  } catch (error) {
    await attemptTask(logger, 'closeDatabase', driver.close);
    throw error;
  }
  await driver.close();
  return result;
}

async function openMainFile(services) {
  await resolveStagedFile(services);
  const driver = await services.openDatabase(DATABASE_FILE_NAME);
  try {
    await migrateDatabase(driver.execute, services.logger);
    return driver;
  } catch (error) {
    await attemptTask(services.logger, 'closeDatabase', driver.close);
    throw error;
  }
}

/**
 * Opens and migrates the database. `onFatalError` reports a later error after
 * which the connection must not be used.
 */
export async function connectDatabase(services, onFatalError) {
  const mutex = new Mutex();
  let driver = await openMainFile(services);
  let isClosed = false;

  async function execute(sql, parameters = []) {
    try {
      return await driver.execute(sql, parameters);
    } catch (error) {
      if (getDatabaseErrorType(error) !== 'unavailable') {
        onFatalError?.(error);
      }
      throw error;
    }
  }

  /** Runs a read-only `task(execute)` while no write is in progress. */
  function runQuery(task) {
    return mutex.runExclusive(() => task(execute));
  }

  /** Runs `task(execute)` as one database transaction. */
  function runTransaction(task) {
    return mutex.runExclusive(() =>
      executeTransaction(execute, services.logger, task),
    );
  }

  /** Deletes the main file and opens the staged one, or else an empty one. */
  function replaceFile() {
    return mutex.runExclusive(async () => {
      // The file may by now belong to a later connection.
      if (isClosed) {
        throw new Error('replaceFile was called after close');
      }
      try {
        await driver.close();
        await services.databaseFiles.deleteFile(DATABASE_FILE_NAME);
        driver = await openMainFile(services);
      } catch (error) {
        isClosed = true;
        error.isOutcomeUnknown = true;
        onFatalError?.(error);
        throw error;
      }
    });
  }

  function close() {
    isClosed = true;
    return mutex.runExclusive(() => driver.close());
  }

  return { runQuery, runTransaction, replaceFile, close };
}
