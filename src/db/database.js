import { Mutex } from 'async-mutex';
import { attemptTask } from '../utils/async';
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

function createDatabase(driver, logger, onFatalError) {
  const mutex = new Mutex();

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

  /** Commits all that `task(execute)` writes, or none of it if it throws. */
  function runTransaction(task) {
    return mutex.runExclusive(async () => {
      try {
        await execute('BEGIN IMMEDIATE');
        const result = await task(execute);
        await execute('COMMIT');
        return result;
      } catch (error) {
        // ROLLBACK fails when SQLite has already ended the transaction.
        await attemptTask(logger, 'rollBackTransaction', () =>
          execute('ROLLBACK'),
        );
        throw error;
      }
    });
  }

  const close = () => mutex.runExclusive(() => driver.close());

  return { runQuery, runTransaction, close };
}

async function migrateDatabase(database) {
  const [{ user_version: storedVersion }] = await database.runQuery(
    async execute => {
      await execute('PRAGMA foreign_keys = ON');
      await execute('PRAGMA secure_delete = ON');
      return execute('PRAGMA user_version');
    },
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `Unsupported schema: user_version=${storedVersion} supported=${MIGRATIONS.length}`,
    );
  }
  if (storedVersion < MIGRATIONS.length) {
    await database.runTransaction(async execute => {
      for (const step of MIGRATIONS.slice(storedVersion).flat()) {
        await (typeof step === 'string' ? execute(step) : step(execute));
      }
      await execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}

/**
 * Opens and migrates the database. `onFatalError` reports a later error after
 * which the connection must not be used.
 */
export async function connectDatabase({ openDatabase, logger }, onFatalError) {
  const database = createDatabase(await openDatabase(), logger, onFatalError);
  try {
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await attemptTask(logger, 'closeDatabase', database.close);
    throw error;
  }
}
