import { readFileSync } from 'fs';
import { createContext } from '../../../src/api/context';
import { createBackup, getLastBackupAt } from '../../../src/api/data/backups';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { updateSettings } from '../../../src/api/preferences/settings';
import { MAX_BACKUP_BYTES } from '../../../src/config/backup';
import { createFakeDatabaseFile } from '../../fakes/database';
import { alterDatabase, VERSION_1_PATH } from '../../support/backupFiles';
import {
  BACKUP_SETTINGS,
  createPopulatedBackup,
  restoreBytes,
  saveBackup,
} from '../../support/backups';
import {
  createSeededContext,
  createTestContext,
  queryRows,
} from '../../support/operations';
import { assertEqual } from '../support/assertEqual';
import { dumpDatabase, expectRefusal } from '../support/queries';

const ENGINES = {
  current: {},
  legacy: { loadEngine: async () => require('sql.js-legacy') },
};

function createOptions(engine, bytes) {
  return {
    databaseFile: createFakeDatabaseFile({ ...ENGINES[engine], bytes }),
  };
}

function expectNoTemporaryFiles({ services }) {
  expect(services.databaseFile.listFileNames()).toEqual(['lendtag.db']);
  expect([...services.files.contents.keys()]).toEqual([]);
}

test.each([
  ['current', 'legacy'],
  ['legacy', 'current'],
])(
  'a backup from the %s SQLite restores on the %s one',
  async (sourceEngine, targetEngine) => {
    const { source, bytes } = await createPopulatedBackup(
      createOptions(sourceEngine),
    );
    const target = await createSeededContext(
      ['OLD'],
      createOptions(targetEngine),
    );

    await restoreBytes(target, bytes);
    await reconcileReminders(target);

    assertEqual(dumpDatabase(target), dumpDatabase(source));
    expect((await createContext(target.services)).state.settings).toEqual(
      BACKUP_SETTINGS,
    );
    expect(queryRows(target, 'PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
    expectNoTemporaryFiles(target);
  },
);

test.each(Object.keys(ENGINES))(
  "the version 1 fixture restores whole on the %s SQLite, keeping the phone's settings",
  async engine => {
    const bytes = readFileSync(VERSION_1_PATH);
    const upgraded = await createTestContext(
      createOptions(engine, new Uint8Array(bytes)),
    );
    const target = await createSeededContext(['OLD'], createOptions(engine));
    await updateSettings(target, BACKUP_SETTINGS);

    await restoreBytes(target, bytes);

    assertEqual(dumpDatabase(target), dumpDatabase(upgraded));
    expect(target.state.settings).toEqual(BACKUP_SETTINGS);
  },
);

describe('the check of a file', () => {
  let bytes, context;

  beforeAll(async () => {
    ({ bytes } = await createPopulatedBackup());
  });

  beforeEach(async () => {
    context = await createSeededContext(['OLD']);
  });

  async function expectFileRefusal(content, pattern) {
    await expectRefusal(context, () => restoreBytes(context, content), pattern);
    expect(context.services.settingsStorage.values.size).toBe(0);
    expectNoTemporaryFiles(context);
  }

  test('accepts the tables that Android and ANALYZE add', async () => {
    const content = await alterDatabase(
      bytes,
      'CREATE TABLE IF NOT EXISTS android_metadata (locale TEXT)',
      'ANALYZE',
    );
    expect(await restoreBytes(context, content)).toEqual({ isRestored: true });
  });

  // Android's save dialog does not truncate a file that it overwrites.
  test('accepts a file that ends with the pages of a longer backup', async () => {
    const content = Buffer.concat([bytes, bytes.subarray(-8 * 4096)]);
    expect(await restoreBytes(context, content)).toEqual({ isRestored: true });
    expect(queryRows(context, 'PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
  });

  test.each([0, 100, 4096, 50000, -4096, -512, -1])(
    'refuses a file truncated at byte %i',
    endIndex =>
      expectFileRefusal(bytes.subarray(0, endIndex), /incomplete or damaged/),
  );

  test('refuses a file with any one page overwritten', async () => {
    const packed = await alterDatabase(bytes, 'VACUUM');
    for (let offset = 4096; offset < packed.length; offset += 4096) {
      await expectFileRefusal(
        Buffer.from(packed).fill(7, offset, offset + 4096),
        /incomplete or damaged|altered/,
      );
    }
  });

  test.each([
    [/altered/, 'CREATE TABLE extra (value)'],
    [/altered/, 'CREATE VIEW extra AS SELECT 1'],
    [/altered/, 'ALTER TABLE items ADD COLUMN extra'],
    [/altered/, 'DROP TABLE properties'],
    [
      /altered/,
      'CREATE TRIGGER android_metadata AFTER INSERT ON items BEGIN DELETE FROM items; END',
    ],
    [/altered/, 'PRAGMA user_version = 1'],
    [
      /altered/,
      `PRAGMA writable_schema = ON | UPDATE sqlite_master SET sql = replace(sql, 'name TEXT NOT NULL', 'name TEXT') WHERE name = 'items'`,
    ],
    [/another app/, 'PRAGMA user_version = 0'],
    [/another app/, 'PRAGMA user_version = -1'],
    [/damaged/, "DELETE FROM items WHERE status = 'checked_out'"],
    [
      /damaged/,
      `UPDATE properties SET value = '{"reminderHour":99}' WHERE name = 'backupSettings'`,
    ],
    [
      /damaged/,
      `UPDATE properties SET value = '{' WHERE name = 'backupSettings'`,
    ],
    [
      /damaged/,
      `UPDATE properties SET value = '"soon"' WHERE name = 'lastBackupAt'`,
    ],
  ])('refuses as %s a file after %s', async (pattern, statements) => {
    await expectFileRefusal(
      await alterDatabase(bytes, ...statements.split(' | ')),
      pattern,
    );
  });
});

test('a damaged database is not saved as a backup', async () => {
  const context = await createSeededContext(['OLD']);
  queryRows(context, 'PRAGMA ignore_check_constraints = ON');
  queryRows(context, "UPDATE items SET status = 'invalid'");

  await expectRefusal(context, () => createBackup(context), /is damaged/);

  expect(context.services.filePicker.savedFiles).toEqual([]);
  expect(await getLastBackupAt(context)).toBeNull();
  expectNoTemporaryFiles(context);
});

test('a database over the restore limit is not saved as a backup', async () => {
  const { services } = await createSeededContext(['OLD']);
  const context = await createContext({
    ...services,
    async openDatabase(fileName) {
      const { execute, close } = await services.openDatabase(fileName);
      return {
        close,
        execute: async (sql, parameters) =>
          sql === 'PRAGMA page_count'
            ? [{ page_count: MAX_BACKUP_BYTES / 4096 + 1 }]
            : execute(sql, parameters),
      };
    },
  });

  await expectRefusal(context, () => createBackup(context), /larger than 1 GB/);

  expect(services.filePicker.savedFiles).toEqual([]);
  expectNoTemporaryFiles(context);
});

test('restored settings that cannot be stored apply until a later change overrides them', async () => {
  const { bytes } = await createPopulatedBackup();
  const context = await createTestContext();
  const { settingsStorage } = context.services;
  settingsStorage.writeError = new Error('ENOSPC');

  await restoreBytes(context, bytes);
  expect(context.state.settings).toEqual(BACKUP_SETTINGS);
  settingsStorage.writeError = null;
  await updateSettings(context, { reminderHour: 7 });

  expect((await createContext(context.services)).state.settings).toEqual({
    ...BACKUP_SETTINGS,
    reminderHour: 7,
  });
});

test('a backup and a restore keep stored settings that could not be read', async () => {
  const { services } = await createTestContext();
  await updateSettings(await createContext(services), BACKUP_SETTINGS);
  const context = await createContext({
    ...services,
    settingsStorage: {
      ...services.settingsStorage,
      getItem: () => Promise.reject(new Error('EIO')),
    },
  });

  await restoreBytes(context, await saveBackup(context));

  expect((await createContext(services)).state.settings).toEqual(
    BACKUP_SETTINGS,
  );
});
