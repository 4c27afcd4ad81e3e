// CommonJS, because the browser tests use it too.
const path = require('node:path');
const initSqlJs = require('sql.js');

const VERSION_1_PATH = path.join(__dirname, '../fixtures/version-1.sqlite');

/** Returns the database `bytes` after `statements` have run on a copy. */
async function alterDatabase(bytes, ...statements) {
  const { Database } = await initSqlJs();
  const database = new Database(new Uint8Array(bytes));
  statements.forEach(sql => database.run(sql));
  const content = Buffer.from(database.export());
  database.close();
  return content;
}

/** Files that a restore refuses, each with the `pattern` of its message. */
async function createRefusedFiles(backupBytes) {
  return [
    {
      pattern: /incomplete or damaged/,
      content: backupBytes.subarray(0, -4096),
    },
    {
      pattern: /another app's database/,
      content: await alterDatabase(
        [],
        'CREATE TABLE items (name)',
        'PRAGMA user_version = 40',
      ),
    },
    {
      pattern: /altered outside LendTag/,
      content: await alterDatabase(
        backupBytes,
        'CREATE TRIGGER extra AFTER INSERT ON items BEGIN DELETE FROM reminders; END',
      ),
    },
    {
      pattern: /newer version/,
      content: await alterDatabase(backupBytes, 'PRAGMA user_version = 99'),
    },
    {
      pattern: /isn't a LendTag backup/,
      content: Buffer.from('name,assetTag\nDrill,T-1\n'),
    },
    { pattern: /incomplete or damaged/, content: backupBytes.subarray(0, -1) },
  ];
}

module.exports = { alterDatabase, createRefusedFiles, VERSION_1_PATH };
