import { screen } from '@testing-library/react-native';
import { readFileSync } from 'fs';
import { getSheet } from '../../src/api/sheets/sheetLists';
import { MAX_BACKUP_BYTES } from '../../src/config/backup';
import {
  createAppContext,
  expectNoText,
  expectText,
  launchApp,
  pressButtons,
  pressControl,
  queryBusyButton,
  restartApp,
  runInApp,
  startApp,
} from '../support/app';
import { createRefusedFiles, VERSION_1_PATH } from '../support/backupFiles';
import {
  BACKUP_SETTINGS,
  createPopulatedBackup,
  selectBackupFile,
} from '../support/backups';
import {
  createTags,
  queryRows,
  seedItems,
  seedSheet,
} from '../support/operations';
import { assertEqual } from '../unit/support/assertEqual';
import { dumpDatabase } from '../unit/support/queries';

const items = createTags(2);

let source, bytes;

beforeAll(async () => {
  ({ source, bytes } = await createPopulatedBackup());
});

async function chooseBackup(context, content) {
  selectBackupFile(context, content);
  await pressButtons('Menu', 'Import', 'Restore a backup');
}

function expectRestored(context) {
  const { notifications, settingsStorage } = context.services;
  expectText('Backup restored.');
  expectText('Item CART');
  assertEqual(dumpDatabase(context), dumpDatabase(source));
  expect(JSON.parse(settingsStorage.values.get('settings'))).toEqual(
    BACKUP_SETTINGS,
  );
  expect(notifications.listScheduled().map(({ fireAt }) => fireAt)).toContain(
    new Date('2027-01-14T18:00').getTime(),
  );
}

describe('"Back up everything"', () => {
  test('saves one file, whose date shows on Export and in "Delete all data"', async () => {
    const context = await startApp({ items });
    await pressButtons('Menu', 'Export');
    expectText('Last backup: never');

    await pressControl('Back up everything');

    expectText('Backup saved.');
    expectText(/^Last backup: today 10:00/);
    expect(context.services.filePicker.savedFiles).toMatchObject([
      { name: 'lendtag-backup-2027-01-07.lendtag' },
    ]);
    await runInApp(() => context.services.clock.setTime('2027-01-08T09:00'));
    await restartApp(context);
    await pressButtons('Menu', 'Settings', 'Delete all data');
    expectText(/will be deleted.*Last backup: yesterday 10:00/s);
  });

  test.each([
    ['is cancelled', { isSaveCancelled: true }, 0],
    ['fails', { saveError: new Error('ENOSPC') }, 1],
  ])('records no backup when the save %s', async (_, behavior, errorCount) => {
    const { services } = await startApp({ items });
    await pressButtons('Menu', 'Export', 'Back up everything');
    await runInApp(() => services.clock.setTime('2027-01-08T09:00'));
    await restartApp({ services });
    Object.assign(services.filePicker, behavior);

    await pressButtons('Menu', 'Export', 'Back up everything');

    expectNoText('Backup saved.');
    expectText(/^Last backup: yesterday 10:00/);
    expect(screen.queryAllByText(/couldn't be saved/)).toHaveLength(errorCount);
    expect(services.files.contents.size).toBe(0);
  });
});

describe('"Restore a backup" on Import', () => {
  test('brings every kind of record, the settings and the reminders to a fresh install', async () => {
    const tables = dumpDatabase(source);
    const context = await startApp({
      permissionStatuses: { notifications: 'undetermined' },
    });

    await chooseBackup(context, bytes);
    await pressControl('Restore');

    expectRestored(context);
    await seedItems(context, ['NEW']);
    const sheet = await getSheet(
      context,
      await seedSheet(context, 'draft', ['NEW']),
    );
    expect(Number(sheet.number.slice(3))).toBe(
      tables.approval_sheets.length + 1,
    );
    expect(Object.keys(tables).filter(name => !tables[name].length)).toEqual(
      [],
    );
  });

  test('shows the date and both sets of counts, and Cancel changes nothing', async () => {
    const context = await startApp({ items });
    const tablesBefore = dumpDatabase(context);
    const tables = dumpDatabase(source);

    await chooseBackup(context, bytes);
    expectText(/^Backed up .*2027, 10:00/);
    for (const label of [
      `Items: Backup ${tables.items.length}, This device 2`,
      `Checked out: Backup ${tables.active_loans.length}, This device 0`,
      `History: Backup ${tables.item_transactions.length}, This device 0`,
      `Sheets: Backup ${tables.approval_sheets.length}, This device 0`,
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
    await pressControl('Cancel');

    expectText('Restore a backup');
    expectNoText('Backup restored.');
    expect(dumpDatabase(context)).toEqual(tablesBefore);
    expect(context.services.databaseFile.listFileNames()).toHaveLength(1);
  });

  test('restores the version 1 fixture, which has no date', async () => {
    const context = await startApp({ items });

    await chooseBackup(context, readFileSync(VERSION_1_PATH));
    expectText('This backup has no date');
    await pressControl('Restore');

    expectText('Item CART');
    expectNoText('Item LAP-0001');
  });

  test('refuses each wrong file with its cause', async () => {
    const refusedFiles = [
      ...(await createRefusedFiles(bytes)),
      {
        pattern: /larger than 1 GB/,
        content: bytes,
        size: MAX_BACKUP_BYTES + 1,
      },
    ];
    const context = await startApp({ items });
    const tablesBefore = dumpDatabase(context);
    await pressButtons('Menu', 'Import');

    for (const { content, pattern, size } of refusedFiles) {
      selectBackupFile(context, content, size);
      await pressControl('Restore a backup');
      expectText(pattern);
      expectNoText('Restore this backup?');
    }

    expect(dumpDatabase(context)).toEqual(tablesBefore);
    expect(context.services.settingsStorage.values.size).toBe(0);
  });

  test('is cancelled by leaving the screen while the file is checked', async () => {
    const context = await startApp({ items });
    const { databaseFile } = context.services;
    let resumeCheck;
    databaseFile.beforeExecute = sql =>
      sql.includes('integrity_check') &&
      new Promise(resolve => {
        resumeCheck = resolve;
      });

    await chooseBackup(context, bytes);
    await pressControl('Back');
    await runInApp(resumeCheck);

    expectNoText('Restore this backup?');
    expectText('Item LAP-0001');
    expect(databaseFile.listFileNames()).toHaveLength(1);
  });

  test('completes on Retry after a failure past its commit', async () => {
    const context = await startApp({ items });
    const { databaseFile } = context.services;
    await chooseBackup(context, bytes);

    databaseFile.openError = new Error('disk I/O error');
    await pressControl('Restore');
    expectText(/may or may not have been saved/);
    databaseFile.openError = null;
    await pressControl('Retry');

    expectText('Item CART');
    assertEqual(dumpDatabase(context), dumpDatabase(source));
  });
});

describe('the damaged-database screen', () => {
  const DAMAGED_BYTES = Buffer.from('damaged '.repeat(200));

  async function startDamagedApp() {
    const context = await createAppContext();
    const { databaseFiles, files } = context.services;
    await databaseFiles.moveFromCache(
      await files.writeFile('damaged.db', DAMAGED_BYTES),
      'lendtag.db',
    );
    await launchApp(context);
    return context;
  }

  test('refuses a wrong file, restores a backup and keeps the damaged file', async () => {
    const context = await startDamagedApp();
    const { databaseFile } = context.services;

    selectBackupFile(context, 'name,assetTag');
    await pressControl('Restore a backup');
    expectText(/isn't a LendTag backup/);
    expect(databaseFile.archives).toEqual([]);
    selectBackupFile(context, bytes);
    await pressButtons('Restore a backup', 'Restore');

    expectRestored(context);
    expect(databaseFile.archives.map(archive => Buffer.from(archive))).toEqual([
      DAMAGED_BYTES,
    ]);
  });

  test('starts empty after a cancelled restore', async () => {
    const context = await startDamagedApp();
    selectBackupFile(context, bytes);

    await pressButtons(
      'Restore a backup',
      'Cancel',
      'Start again',
      'Start again',
    );

    expectText('No items yet');
    expect(queryRows(context, 'SELECT id FROM items')).toEqual([]);
  });
});

test('"Restore a backup" is not busy while its dialog is open', async () => {
  await chooseBackup(await startApp({ items }), bytes);

  expect(screen.getByRole('button', { name: 'Restore' })).toBeVisible();
  expect(queryBusyButton()).toBeNull();
});
