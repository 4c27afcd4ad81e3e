import { createPendingPromise } from '../support/failures';
import {
  getRejectionAfter,
  installNativeStubs,
  PLATFORMS,
} from './nativeStubs';

const PERMISSION_NAMES = ['camera', 'location', 'notifications'];
const ONE_HOUR_MS = 3600000;

const rejectCall = () => Promise.reject(new Error('Storage is locked'));

let consoleSpy;

beforeEach(() => {
  consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  consoleSpy.mockRestore();
});

function replaceSettingsStorage({ modules }, replacement) {
  for (const methodName of Object.keys(modules.RNAsyncStorage)) {
    modules.RNAsyncStorage[methodName] = replacement;
  }
}

function loadGuardedServices(nativeStubs) {
  const { guardServices } = require('../../src/api/support/guardedServices');
  return guardServices(nativeStubs.loadApp()().props.services);
}

describe.each(PLATFORMS)('on %s', platform => {
  describe.each([
    ['keeps failing', rejectCall],
    ['never answers', createPendingPromise],
  ])('while the settings storage %s', (_, replacement) => {
    let system, permissions;

    beforeEach(() => {
      const nativeStubs = installNativeStubs(platform);
      replaceSettingsStorage(nativeStubs, replacement);
      system = nativeStubs.modules.RNPermissions;
      ({ permissions } = require('../../src/device/permissions'));
    });

    test('granted permissions read as granted', async () => {
      for (const name of PERMISSION_NAMES) {
        system.states[name] = 'granted';
        expect(await permissions.getStatus(name)).toBe('granted');
      }
    });

    test('a refusal is remembered, so the prompt is not repeated', async () => {
      system.promptResults.camera = 'refused';
      expect(await permissions.requestPermission('camera')).toBe('denied');
      expect(await permissions.getStatus('camera')).toBe('denied');
    });
  });

  test('a permission that was never asked stays so while the settings storage fails', async () => {
    replaceSettingsStorage(installNativeStubs(platform), rejectCall);
    const { permissions } = require('../../src/device/permissions');
    expect(await permissions.getStatus('camera')).toBe('undetermined');
  });
});

test('a refusal on Android is read from the storage after a relaunch', async () => {
  const { modules } = installNativeStubs('android');
  modules.RNPermissions.promptResults.camera = 'refused';
  await require('../../src/device/permissions').permissions.requestPermission(
    'camera',
  );

  const relaunchedPhone = installNativeStubs('android');
  Object.assign(relaunchedPhone.modules.RNAsyncStorage, modules.RNAsyncStorage);

  const { permissions } = require('../../src/device/permissions');
  expect(await permissions.getStatus('camera')).toBe('denied');
});

test('a picked file whose provider never delivers it times out', async () => {
  const nativeStubs = installNativeStubs('android');
  Object.assign(nativeStubs.modules.RNDocumentPicker, {
    pick: async () => [{ uri: 'content://drive/1', name: 'items.csv' }],
    keepLocalCopy: createPendingPromise,
  });
  const { filePicker } = loadGuardedServices(nativeStubs);
  jest.useFakeTimers();

  const call = filePicker.pickFile({ maxBytes: 100 });

  expect(await getRejectionAfter(60000, call)).toMatchObject({
    name: 'TimeoutError',
  });
});

describe("index.js's services, guarded", () => {
  let services;

  beforeEach(() => {
    services = loadGuardedServices(installNativeStubs('ios'));
    jest.useFakeTimers();
  });

  test('write an error to the console at the level that iOS stores', () => {
    services.logger.logError('shareFiles', new Error('No activity'));
    expect(consoleSpy.mock.calls).toEqual([
      [
        expect.stringMatching(
          /^LendTag shareFiles failed: Error: No activity\n/,
        ),
      ],
    ]);
  });

  test('time out, except for members that are synchronous or wait for the user', async () => {
    const members = Object.entries(services)
      .filter(
        ([name, service]) =>
          typeof service === 'object' &&
          !['clock', 'logger'].includes(name) &&
          !service.$$typeof,
      )
      .flatMap(([serviceName, service]) =>
        Object.keys(service).map(memberName => [serviceName, memberName]),
      );
    const untimedNames = [];

    for (const [serviceName, memberName] of members) {
      services[serviceName][memberName] = options => {
        options?.onPick();
        return createPendingPromise();
      };
      const call = services[serviceName][memberName]();
      if (!(await getRejectionAfter(ONE_HOUR_MS, call))) {
        untimedNames.push(`${serviceName}.${memberName}`);
      }
    }

    expect(untimedNames.sort()).toEqual([
      'appState.subscribeToForeground',
      'filePicker.saveFile',
      'haptics.playHaptic',
      'location.getPosition',
      'notifications.subscribeToPress',
      'permissions.requestPermission',
      'share.shareFiles',
      'share.shareText',
    ]);
  });

  test('do not count the time for which the app was suspended', async () => {
    const setIntervalSpy = jest.spyOn(global, 'setInterval');
    services.settingsStorage.getItem = createPendingPromise;
    const call = services.settingsStorage.getItem('settings');

    // On resume, the system clock has moved and an overdue timer fires once.
    jest.setSystemTime(Date.now() + ONE_HOUR_MS);
    setIntervalSpy.mock.lastCall[0]();
    setIntervalSpy.mockRestore();

    expect(await getRejectionAfter(3000, call)).toBeNull();
    expect(await getRejectionAfter(1000, call)).toMatchObject({
      name: 'TimeoutError',
    });
  });
});
