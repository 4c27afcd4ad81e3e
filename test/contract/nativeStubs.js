import fs from 'fs';
import os from 'os';
import path from 'path';
import { name as appName } from '../../app.json';
import {
  createDocumentPickerStub,
  createPdfStub,
  createShareStub,
} from './stubs/documents';
import { createFileSystemStub } from './stubs/fileSystem';
import { createGeolocationStub } from './stubs/geolocation';
import { createNotifeeStub } from './stubs/notifee';
import { createPermissionsStub } from './stubs/permissions';
import { selectPlatform } from './stubs/platform';
import { createSqliteStub } from './stubs/sqlite';

export const PLATFORMS = ['android', 'ios'];

const teardownCallbacks = [];

afterEach(async () => {
  while (teardownCallbacks.length > 0) {
    await teardownCallbacks.pop()();
  }
  jest.useRealTimers();
});

function createAsyncStorageStub() {
  const values = new Map();
  return {
    legacy_multiGet: async keys =>
      keys.map(key => [key, values.get(key) ?? null]),
    legacy_multiSet: async pairs => pairs.forEach(pair => values.set(...pair)),
    legacy_multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
}

/** An Android picker dialog, open until a test calls `resolveDialog`. */
function createDialogStub() {
  const stub = {
    open: jest.fn(
      () =>
        new Promise(resolve => {
          stub.resolveDialog = resolve;
        }),
    ),
    dismiss: jest.fn(async () =>
      stub.resolveDialog({ action: 'dismissedAction' }),
    ),
  };
  return stub;
}

function createNativeModules(options) {
  const fileSystem = createFileSystemStub(options);
  const permissions = createPermissionsStub(options);
  const context = {
    ...options,
    permissions,
    directories: fileSystem.getConstants(),
  };
  return {
    HtmlToPdf: createPdfStub(context),
    NotifeeApiModule: createNotifeeStub(context),
    ReactNativeFs: fileSystem,
    RNAsyncStorage: createAsyncStorageStub(),
    RNCameraKitModule: {},
    RNCDatePicker: createDialogStub(),
    RNCGeolocation: createGeolocationStub(context),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: createDialogStub(),
    RNCWebViewModule: {},
    RNDocumentPicker: createDocumentPickerStub(context),
    RNHapticFeedback: { trigger: jest.fn() },
    RNPermissions: permissions,
    RNShare: createShareStub(context),
    SQLite: createSqliteStub(context),
    PlatformConstants: {
      getConstants: () => ({
        isTesting: true,
        Version: options.apiLevel,
        osVersion: '18.0',
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      }),
    },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          frame: { x: 0, y: 0, width: 390, height: 844 },
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
        },
      }),
    },
  };
}

/**
 * Starts a new module registry as `platform`, with stubs for the native
 * modules. Libraries, adapters and React must be required after this call.
 */
export function installNativeStubs(platform, { apiLevel = 36 } = {}) {
  selectPlatform(platform);
  // The space exercises the percent-encoding of file URLs.
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lendtag app-'));
  teardownCallbacks.push(() => fs.rmSync(rootDirectory, { recursive: true }));

  const { AppRegistry, AppState, NativeModules } = require('react-native');
  const modules = createNativeModules({ platform, apiLevel, rootDirectory });
  Object.assign(NativeModules, modules);
  // React Native installs this from a C++ module, which its Jest preset omits.
  global.requestIdleCallback = callback => setTimeout(callback);

  const nativeStubs = {
    modules,

    /** The paths of all files in the app's container, relative to it. */
    listFiles: () =>
      fs
        .readdirSync(rootDirectory, { recursive: true })
        .filter(name => fs.statSync(path.join(rootDirectory, name)).isFile())
        .sort(),

    /** Runs index.js and returns the component that it registers. */
    loadApp() {
      const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
      require('../../index');
      return new Map(registerComponent.mock.calls).get(appName)();
    },

    /** The Testing Library instance that shares this registry's React. */
    loadTestingLibrary() {
      const testingLibrary = require('@testing-library/react-native/pure');
      teardownCallbacks.push(testingLibrary.cleanupAsync);
      return testingLibrary;
    },

    /** Waits for the mounted native view `viewName`. */
    findNativeView(viewName) {
      const { screen, waitFor } = nativeStubs.loadTestingLibrary();
      return waitFor(() => screen.UNSAFE_getByType(viewName));
    },

    async emitViewEvent(viewName, propName, nativeEvent) {
      const view = await nativeStubs.findNativeView(viewName);
      const { act } = nativeStubs.loadTestingLibrary();
      act(() => view.props[propName]({ nativeEvent }));
    },

    /** One decoded camera frame. */
    emitCameraRead: code =>
      nativeStubs.emitViewEvent('CKCamera', 'onReadCode', {
        codeStringValue: code,
        codeFormat: 'code-128',
      }),

    emitAppState(state) {
      const { calls, results } = AppState.addEventListener.mock;
      calls.forEach(([eventName, listener], index) => {
        const isRemoved = results[index].value.remove.mock.calls.length > 0;
        if (eventName === 'change' && !isRemoved) {
          listener(state);
        }
      });
    },
  };
  return nativeStubs;
}

/** Advances fake timers and returns the rejection of `promise`, or null. */
export async function getRejectionAfter(durationMs, promise) {
  let rejection = null;
  promise.catch(error => {
    rejection = error;
  });
  await jest.advanceTimersByTimeAsync(durationMs);
  return rejection;
}
