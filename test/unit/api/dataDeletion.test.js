import { createBackup } from '../../../src/api/data/backups';
import { deleteAllData } from '../../../src/api/data/dataDeletion';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { updateSettings } from '../../../src/api/preferences/settings';
import {
  createTags,
  createTestContext,
  seedItems,
} from '../../support/operations';
import { createPopulatedContext } from '../support/populatedDatabase';
import { dumpDatabase } from '../support/queries';

let context;

beforeEach(async () => {
  context = await createPopulatedContext();
  const { clock, databaseFile, notifications } = context.services;
  await updateSettings(context, { reminderHour: 18 });
  await reconcileReminders(context);
  clock.setTime('2027-01-07T19:00');
  notifications.deliverDueNotifications();
  databaseFile.archives.push(new Uint8Array(1));
});

function readInstallation(installedContext) {
  const { databaseFile, files, notifications, settingsStorage } =
    installedContext.services;
  return {
    tables: dumpDatabase(installedContext),
    settings: installedContext.state.settings,
    storedSettings: [...settingsStorage.values],
    scheduled: notifications.listScheduled(),
    tray: notifications.tray,
    cachedPaths: [...files.contents.keys()],
    archives: databaseFile.archives,
  };
}

test('leaves a fresh install: no rows, settings, notifications or files', async () => {
  const freshInstallation = readInstallation(await createTestContext());
  for (const [name, value] of Object.entries(readInstallation(context))) {
    expect(value).not.toEqual(freshInstallation[name]);
  }
  await deleteAllData(context);
  expect(readInstallation(context)).toEqual(freshInstallation);
});

test('leaves no name in the bytes of the database file', async () => {
  await deleteAllData(context);
  const text = Buffer.from(
    context.services.databaseFile.exportBytes(),
  ).toString('latin1');
  expect(text.match(/field team|supervisor|latitude/gi)).toBeNull();
});

test('reports a step that failed, and still runs the others', async () => {
  context.services.files.clearCache = () => Promise.reject(new Error('EBUSY'));
  await expect(deleteAllData(context)).rejects.toThrow('failedSteps=cache');
  expect({ ...readInstallation(context), cachedPaths: [] }).toEqual(
    readInstallation(await createTestContext()),
  );
});

test('returns the storage of the records', async () => {
  const getFileSize = ({ services }) =>
    services.databaseFile.exportBytes().length;
  await seedItems(context, createTags(500));
  await deleteAllData(context);
  expect(getFileSize(context)).toBe(getFileSize(await createTestContext()));
});

test('does not open an abandoned staged file in place of the records', async () => {
  await context.services.databaseFiles.copyFile('lendtag.db', 'staged.db');
  await deleteAllData(context);
  expect(dumpDatabase(context).items).toEqual([]);
  expect(context.services.databaseFile.listFileNames()).toEqual(['lendtag.db']);
});

test('is refused during a backup, whose save can still be cancelled', async () => {
  const tablesBefore = dumpDatabase(context);
  context.services.filePicker.isSaveCancelled = true;
  const backup = createBackup(context);
  await expect(deleteAllData(context)).rejects.toThrow('dataMutex is locked');
  expect(await backup).toEqual({ isSaved: false });
  expect(dumpDatabase(context)).toEqual(tablesBefore);
});

test('deletes nothing once its connection has closed', async () => {
  const tablesBefore = dumpDatabase(context);
  await context.database.close();
  await expect(deleteAllData(context)).rejects.toThrow('replacement failed');
  expect(dumpDatabase(context)).toEqual(tablesBefore);
});
