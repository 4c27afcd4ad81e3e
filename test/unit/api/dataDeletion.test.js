import { deleteAllData } from '../../../src/api/data/dataDeletion';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { updateSettings } from '../../../src/api/preferences/settings';
import { createTestContext } from '../../support/operations';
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
