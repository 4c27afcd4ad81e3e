import { createFakeClock } from './clock';
import { createFakeDatabaseFile } from './database';
import { createFakeFileServices } from './files';
import { createFakeLogger } from './logger';
import { createFakeNotifications } from './notifications';
import { createFakeShare } from './share';

export const FAKE_POSITION = { lat: 52.5163, lng: 13.3777 };

/** A 1 by 1 pixel PNG. */
export const FAKE_SIGNATURE_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

function createFakeSettingsStorage() {
  const storage = {
    values: new Map(),
    writeError: null,
    getItem: async key => storage.values.get(key) ?? null,
    async setItem(key, text) {
      if (storage.writeError) {
        throw storage.writeError;
      }
      storage.values.set(key, text);
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
  };
  return storage;
}

function createFakeAppState() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitForeground: () => listeners.forEach(listener => listener()),
  };
}

function createFakePermissions(initialStatuses) {
  const permissions = {
    statuses: {
      camera: 'granted',
      location: 'granted',
      notifications: 'granted',
      ...initialStatuses,
    },
    /** The answer to each prompt, by name; the default is `granted`. */
    promptResults: {},
    requestedNames: [],
    openSettingsCount: 0,
    getStatus: async name => permissions.statuses[name],
    async requestPermission(name) {
      permissions.requestedNames.push(name);
      if (permissions.statuses[name] === 'undetermined') {
        permissions.statuses[name] =
          (await permissions.promptResults[name]) ?? 'granted';
      }
      return permissions.statuses[name];
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}

function createFakeLocation(permissions) {
  const location = {
    requestCount: 0,
    /** Tests replace this to model a timeout, a late fix or no answer. */
    resolvePosition: async () => FAKE_POSITION,
    async getPosition() {
      location.requestCount += 1;
      if (permissions.statuses.location !== 'granted') {
        throw new Error('Location permission is not granted');
      }
      return location.resolvePosition();
    },
  };
  return location;
}

function createFakeHaptics() {
  const events = [];
  return {
    events,
    playHaptic(type) {
      if (!['tick', 'warning', 'error'].includes(type)) {
        throw new Error(`Unknown haptic: type=${type}`);
      }
      events.push(type);
    },
  };
}

/** Every service but the three components, which are in ./components. */
export function createFakeServices({
  startTime = '2027-01-07T10:00:00',
  permissionStatuses,
  databaseFile = createFakeDatabaseFile(),
} = {}) {
  const clock = createFakeClock(startTime);
  const permissions = createFakePermissions(permissionStatuses);
  const fileServices = createFakeFileServices(clock);
  return {
    databaseFile,
    openDatabase: databaseFile.openDatabase,
    databaseFiles: databaseFile.createFileService(fileServices.files),
    settingsStorage: createFakeSettingsStorage(),
    clock,
    appState: createFakeAppState(),
    permissions,
    location: createFakeLocation(permissions),
    notifications: createFakeNotifications(clock),
    haptics: createFakeHaptics(),
    logger: createFakeLogger(),
    share: createFakeShare(fileServices.files),
    ...fileServices,
  };
}
