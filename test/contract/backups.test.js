import { createFakeLogger } from '../fakes/logger';
import { BACKUP_SETTINGS, createPopulatedBackup } from '../support/backups';
import { dumpDatabase } from '../unit/support/queries';
import { installNativeStubs, PLATFORMS } from './phone';

const STORAGE_METHODS = {
  ReactNativeFs: ['exists', 'stat', 'unlink', 'moveFile', 'copyFile', 'mkdir'],
  RNAsyncStorage: ['legacy_multiSet', 'legacy_multiRemove'],
  RNDocumentPicker: ['keepLocalCopy', 'writeDocuments'],
  SQLite: ['open', 'close', 'backgroundExecuteSqlBatch'],
};

// A failure of one of these only rolls its transaction back.
const INNER_STATEMENT = /^\s*(CREATE|ALTER|DROP)/;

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

/** An installation on index.js's services. */
function installApp(platform) {
  const phone = installNativeStubs(platform);
  const { modules } = phone;
  const { services } = phone.loadApp()().props;
  const api = {
    ...require('../../src/api/context'),
    ...require('../../src/api/data/backupRestore'),
    ...require('../../src/api/data/backups'),
    ...require('../../src/api/data/dataDeletion'),
    ...require('../../src/api/loans/reminders'),
    ...require('../../src/api/sheets/sheetLists'),
    ...require('../support/operations'),
  };
  return {
    ...phone,
    api,
    services,
    /** As a new process, which has none of the last one's connections. */
    launchApp() {
      let driver;
      modules.SQLite.closeFiles();
      jest.isolateModules(() => {
        require('react-native').NativeModules.SQLite = modules.SQLite;
        driver = require('../../src/device/database');
      });
      return api.createContext({
        ...services,
        ...driver,
        logger: createFakeLogger(),
      });
    },
    restoreBytes(context, content) {
      modules.RNDocumentPicker.nextFile = { name: 'Store B (1).bin', content };
      return api.restoreBackup(context, () => true);
    },
    async saveBackup(context) {
      await api.createBackup(context);
      return modules.RNDocumentPicker.savedFiles.pop();
    },
    readData: context =>
      readData({ ...context, services: { databaseFile: modules.SQLite } }),
  };
}

/** Every table and the settings, as comparable text. */
function readData(context) {
  const tables = dumpDatabase(context);
  delete tables.android_metadata;
  const settings = Object.entries(context.state.settings).sort();
  return JSON.stringify({ tables, settings }, null, 1);
}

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

/**
 * Fails the native storage call at `failureIndex`. With `isKilled`, every later
 * one fails too, so storage stays as a killed process would leave it. Returns a
 * function that ends the failures and says whether there was one.
 */
function injectFailure(modules, failureIndex, isKilled) {
  let callCount = 0;
  const spies = Object.entries(STORAGE_METHODS).flatMap(([name, methods]) =>
    methods.map(method => {
      const callStub = modules[name][method];
      return jest.spyOn(modules[name], method).mockImplementation((...call) => {
        const isStep = !INNER_STATEMENT.test(call[0].executes?.[0].sql);
        const shouldFail =
          (isStep && callCount === failureIndex) ||
          (isKilled && callCount > failureIndex);
        callCount += isStep ? 1 : 0;
        if (!shouldFail) {
          return callStub(...call);
        }
        return name === 'SQLite'
          ? call[2]('disk I/O error')
          : Promise.reject(new Error('EIO'));
      });
    }),
  );
  return () => {
    spies.forEach(spy => spy.mockRestore());
    return callCount > failureIndex;
  };
}

describe.each(PLATFORMS)('on %s', platform => {
  describe.each([
    ['a failure', false],
    ['a killed process', true],
  ])('%s at each native call', (_, isKilled) => {
    /** Lists the outcome of `runOperation` at each failure, after a relaunch. */
    async function runAtEachFailure(runOperation) {
      const app = installApp(platform);
      const outcomes = [];
      let context = await app.launchApp();
      let oldData;
      for (let hasFailed = true; hasFailed; ) {
        if (app.readData(context) !== oldData) {
          await app.api.deleteAllData(context);
          await app.api.seedItems(context, ['OLD']);
          oldData = app.readData(context);
        }
        const stopFailures = injectFailure(
          app.modules,
          outcomes.length,
          isKilled,
        );
        const error = await runOperation(app, context).then(
          () => null,
          reason => reason,
        );
        hasFailed = stopFailures();
        context = await app.launchApp();
        const data = app.readData(context);
        outcomes.push({ error, data, isUnchanged: data === oldData });
        expect(app.listFiles().filter(name => /staged/.test(name))).toEqual([]);
      }
      return outcomes;
    }

    test('of a restore leaves the old data or the new, as it reported', async () => {
      const outcomes = await runAtEachFailure((app, context) =>
        app.restoreBytes(context, backup.bytes),
      );
      const newData = readData(backup.source);
      for (const { error, data, isUnchanged } of outcomes) {
        if (isUnchanged) {
          expect(error).not.toBeNull();
        } else {
          expect(data).toBe(newData);
          expect(error?.userMessage ?? '').not.toMatch(/nothing was changed/);
        }
      }
      expect(
        outcomes.map(({ isUnchanged }) => (isUnchanged ? 'old' : 'new')).join(),
      ).toMatch(/^(old,){20,}(new,){5,}new$/);
    }, 120000);
  });
});
