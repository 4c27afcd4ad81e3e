import { createPopulatedBackup } from '../support/backups';
import { installApp, readData } from './installation';
import { PLATFORMS } from './nativeStubs';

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

    test('of a backup changes no record, and never reports a save that failed', async () => {
      const savedFileCounts = [];
      const outcomes = await runAtEachFailure(({ api, modules }, context) =>
        api
          .createBackup(context)
          .finally(() =>
            savedFileCounts.push(
              modules.RNDocumentPicker.savedFiles.splice(0).length,
            ),
          ),
      );
      expect(outcomes.length).toBeGreaterThan(20);
      expect(savedFileCounts).toEqual(
        outcomes.map(({ error }) => (error ? 0 : 1)),
      );
      expect(
        outcomes.filter(({ error, isUnchanged }) => error && !isUnchanged),
      ).toEqual([]);
    }, 120000);
  });
});
