export const DATABASE_FILE_NAME = 'lendtag.db';

/** A backup that is being written or restored. */
export const STAGED_FILE_NAME = 'staged.db';

/** An empty database, migrated to show what a schema version contains. */
export const REFERENCE_FILE_NAME = 'reference.db';

/**
 * Leaves no staged file. Deleting or archiving the main file is the atomic step
 * that commits a restore, so a staged file is abandoned work while the main
 * file exists, and the only copy of the data once it does not.
 */
export async function resolveStagedFile({ databaseFiles }) {
  if (!(await databaseFiles.hasFile(STAGED_FILE_NAME))) {
    return;
  }
  if (await databaseFiles.hasFile(DATABASE_FILE_NAME)) {
    await databaseFiles.deleteFile(STAGED_FILE_NAME);
  } else {
    await databaseFiles.renameFile(STAGED_FILE_NAME, DATABASE_FILE_NAME);
  }
}

/** A copied file may be only in the page cache. Any commit makes SQLite fsync it. */
export async function syncDatabaseFile(execute) {
  const [{ user_version: version }] = await execute('PRAGMA user_version');
  await execute(`PRAGMA user_version = ${version}`);
}
