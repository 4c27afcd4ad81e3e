import { getDatabaseErrorType, migrateDatabase, runOnFile } from './database';
import { REFERENCE_FILE_NAME } from './databaseFiles';
import { MIGRATIONS } from './migrations';

/** Leaves out the tables that Android and ANALYZE add to any database. */
function selectSchema(execute) {
  return execute(
    `SELECT type, name, sql FROM sqlite_master
      WHERE sql <> 'CREATE TABLE android_metadata (locale TEXT)'
        AND sql NOT GLOB 'CREATE TABLE sqlite_stat[1-4](*'
      ORDER BY type, name`,
  );
}

/** The schema that the migrations up to `version` give an empty database. */
async function createReferenceSchema(services, version) {
  const { databaseFiles, logger } = services;
  await databaseFiles.deleteFile(REFERENCE_FILE_NAME);
  const schema = await runOnFile(
    services,
    REFERENCE_FILE_NAME,
    async execute => {
      await migrateDatabase(execute, logger, version);
      return selectSchema(execute);
    },
  );
  await databaseFiles.deleteFile(REFERENCE_FILE_NAME);
  return schema;
}

// The quotes and spaces that ALTER TABLE writes depend on the SQLite version.
function serializeSchema(schema) {
  return JSON.stringify(schema.map(({ sql }) => sql.match(/\w+|[^\s"]/g)));
}

function hasMostTables(schema, referenceSchema) {
  const names = new Set(schema.map(({ name }) => name));
  const tables = referenceSchema.filter(({ type }) => type === 'table');
  const sharedTables = tables.filter(({ name }) => names.has(name));
  return sharedTables.length > tables.length / 2;
}

export async function selectDatabaseByteCount(execute) {
  const [{ page_count: pageCount }] = await execute('PRAGMA page_count');
  const [{ page_size: pageSize }] = await execute('PRAGMA page_size');
  return pageCount * pageSize;
}

export async function isDatabaseIntact(execute) {
  const [{ integrity_check: result }] = await execute(
    'PRAGMA integrity_check(1)',
  );
  return (
    result === 'ok' && (await execute('PRAGMA foreign_key_check')).length === 0
  );
}

/**
 * Returns why the file behind `execute` cannot be restored, or null: `foreign`,
 * `newer`, `altered` or `damaged`. Reads no rows until the schema is known.
 */
export async function findBackupDefect(services, execute, byteCount) {
  const [{ user_version: version }] = await execute('PRAGMA user_version');
  const schema = await selectSchema(execute);
  const referenceSchema = await createReferenceSchema(
    services,
    Math.max(0, Math.min(version, MIGRATIONS.length)),
  );
  if (!hasMostTables(schema, referenceSchema)) {
    return 'foreign';
  }
  if (version > MIGRATIONS.length) {
    return 'newer';
  }
  if (serializeSchema(schema) !== serializeSchema(referenceSchema)) {
    return 'altered';
  }
  // SQLite reads a partial last page as if it were padded with zeros.
  const [{ page_size: pageSize }] = await execute('PRAGMA page_size');
  const isIntact =
    byteCount % pageSize === 0 && (await isDatabaseIntact(execute));
  return isIntact ? null : 'damaged';
}

/** The defect that an SQLite `error` reveals, or null: `format` or `damaged`. */
export function getErrorDefect(error) {
  if (/not a database/i.test(error.message)) {
    return 'format';
  }
  return getDatabaseErrorType(error) === 'corrupt' ? 'damaged' : null;
}
