import { createEmitter } from '../utils/emitter';
import { createPersistentStore } from '../utils/valueStore';
import { hasWebcam } from './webcam';

export const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

async function isBlockedByBrowser(name) {
  const { state } = await navigator.permissions.query({ name });
  return state === 'denied';
}

const DENIAL_CHECKS = {
  camera: async () => (await hasWebcam()) && isBlockedByBrowser('camera'),
  location: () => isBlockedByBrowser('geolocation'),
  notifications: () => false,
};

/**
 * A request is granted unless the browser blocks the device. The browser's own
 * prompt, which may never be answered, comes with the device's first use.
 */
export function createPermissions() {
  const statusStore = createPersistentStore('permissions', {
    camera: 'undetermined',
    location: 'undetermined',
    notifications: 'undetermined',
  });
  const settingsEmitter = createEmitter();

  function readStatus(name) {
    const status = statusStore.getValue()[name];
    if (!status) {
      throw new Error(`Unknown permission: name=${name}`);
    }
    return status;
  }

  function setStatus(name, status) {
    if (!PERMISSION_STATUSES.includes(status)) {
      throw new Error(`Unknown permission status: status=${status}`);
    }
    if (readStatus(name) !== status) {
      statusStore.setValue({ ...statusStore.getValue(), [name]: status });
    }
  }

  return {
    statusStore,
    readStatus,
    setStatus,
    subscribeToOpenSettings: settingsEmitter.subscribe,

    getStatus: async name => readStatus(name),

    async requestPermission(name) {
      if (readStatus(name) === 'undetermined') {
        setStatus(name, (await DENIAL_CHECKS[name]()) ? 'denied' : 'granted');
      }
      return readStatus(name);
    },

    async openSettings() {
      settingsEmitter.emit();
    },
  };
}
