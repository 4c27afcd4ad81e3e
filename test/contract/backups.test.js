import { readFileSync } from 'fs';
import { createFakeDatabaseFile } from '../fakes/database';
import { BACKUP_SETTINGS, createPopulatedBackup } from '../support/backups';
import { createRefusedFiles, VERSION_1_PATH } from '../support/backupFiles';
import { createTags, createTestContext } from '../support/operations';
import { dumpDatabase } from '../unit/support/queries';
import { installApp, readData } from './installation';
import { PLATFORMS } from './nativeStubs';

let backup;

beforeAll(async () => {
  backup = await createPopulatedBackup();
});

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-07T10:00:00'),
    advanceTimers: true,
    doNotFake: ['setImmediate'],
  });
});

test('a backup moves from Android to iOS and back', async () => {
  let content = backup.bytes;
  let expectedData = readData(backup.source);
  let [{ seq: sheetCount }] = dumpDatabase(
    backup.source,
  ).sqlite_sequence.filter(({ name }) => name === 'approval_sheets');

  for (const platform of ['android', 'ios', 'android']) {
    const app = installApp(platform);
    const { api, services } = app;
    const context = await app.launchApp();
    await services.permissions.requestPermission('notifications');

    await app.restoreBytes(context, content);

    expect(app.readData(context)).toBe(expectedData);
    expect(
      JSON.parse(await services.settingsStorage.getItem('settings')),
    ).toEqual(BACKUP_SETTINGS);
    await api.reconcileReminders(context);
    expect(
      await services.notifications.getScheduledNotifications(),
    ).toContainEqual(
      expect.objectContaining({
        fireAt: new Date('2027-01-14T18:00').getTime(),
      }),
    );
    sheetCount += 1;
    await api.seedItems(context, [`NEW-${sheetCount}`]);
    const sheetId = await api.seedSheet(context, 'pending', [
      `NEW-${sheetCount}`,
    ]);
    expect((await api.getSheet(context, sheetId)).number).toBe(
      `SH-${String(sheetCount).padStart(4, '0')}`,
    );

    const savedFile = await app.saveBackup(context);
    expect(savedFile.name).toBe('lendtag-backup-2027-01-07.lendtag');
    expect(app.listFiles()).toEqual([expect.stringMatching(/lendtag\.db$/)]);
    ({ content } = savedFile);
    expectedData = app.readData(context);
  }
}, 60000);

describe.each(PLATFORMS)('on %s', platform => {
  let app, context, oldData;

  beforeEach(async () => {
    app = installApp(platform);
    context = await app.launchApp();
    await app.api.seedItems(context, ['OLD']);
    oldData = app.readData(context);
  });

  function expectNoChange() {
    expect(app.readData(context)).toBe(oldData);
    expect(app.listFiles()).toEqual([expect.stringMatching(/lendtag\.db$/)]);
  }

  test('the version 1 fixture restores as an upgrade leaves it', async () => {
    const bytes = new Uint8Array(readFileSync(VERSION_1_PATH));
    await app.restoreBytes(context, bytes);
    const upgraded = await createTestContext({
      databaseFile: createFakeDatabaseFile({ bytes }),
    });
    expect(app.readData(context)).toBe(readData(upgraded));
  });

  test('each wrong file is refused with its cause', async () => {
    for (const { content, pattern } of await createRefusedFiles(backup.bytes)) {
      await expect(app.restoreBytes(context, content)).rejects.toMatchObject({
        userMessage: expect.stringMatching(pattern),
      });
      expectNoChange();
    }
  });

  test('a cancelled save dialog records no backup', async () => {
    app.modules.RNDocumentPicker.isSaveCancelled = true;
    expect(await app.api.createBackup(context)).toEqual({ isSaved: false });
    expectNoChange();
  });

  test('two exports and a deletion at once share two complete files', async () => {
    const { deleteAllData, exportInventory, seedItems } = app.api;
    await seedItems(context, createTags(600));
    await Promise.all([
      exportInventory(context, 'json'),
      exportInventory(context, 'json'),
      expect(deleteAllData(context)).rejects.toThrow('refused'),
    ]);
    const expectedTags = ['OLD', ...createTags(600)];
    expect(
      app.modules.RNShare.sharedFiles.map(({ text }) =>
        JSON.parse(text).map(({ assetTag }) => assetTag),
      ),
    ).toEqual([expectedTags, expectedTags]);
    expect(app.listFiles().filter(name => /json$/.test(name))).toHaveLength(2);
  });
});
