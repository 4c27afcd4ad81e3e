import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import { attemptTask } from '../utils/async';
import { guardLogger } from '../utils/errorLog';
import { logger } from './logger';
import { REMINDER_CHANNEL } from './notifications';
import { settingsStorage } from './settingsStorage';

const IS_ANDROID = Platform.OS === 'android';
const NOTIFICATION_PROMPT_API_LEVEL = 33;

/** Any one of `systemPermissions` is enough for `granted`. */
function createHandler(systemPermissions) {
  return {
    showPrompt: () => requestMultiple(systemPermissions),
    async readStatus() {
      const results = Object.values(await checkMultiple(systemPermissions));
      if (results.includes(RESULTS.GRANTED)) {
        return 'granted';
      }
      // The library's DENIED means "may be requested".
      return results.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
    },
  };
}

// Through notifee: react-native-permissions would register for remote push.
const notificationsHandler = {
  showPrompt: () => notifee.requestPermission(),
  async readStatus() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      const isBlocked = await notifee.isChannelBlocked(REMINDER_CHANNEL.id);
      return isBlocked ? 'denied' : 'granted';
    }
    const canPrompt = IS_ANDROID
      ? Platform.Version >= NOTIFICATION_PROMPT_API_LEVEL
      : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return canPrompt ? 'undetermined' : 'denied';
  },
};

const { ANDROID, IOS } = PERMISSIONS;

const HANDLERS = {
  camera: createHandler([IS_ANDROID ? ANDROID.CAMERA : IOS.CAMERA]),
  location: createHandler(
    IS_ANDROID
      ? [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
      : [IOS.LOCATION_WHEN_IN_USE],
  ),
  notifications: notificationsHandler,
};

// Android reports a refused permission as it does one never requested, so a
// refusal is stored until the next grant. An expired one-time grant has none.
const getRefusalKey = name => `permissionRefused.${name}`;

// Takes precedence over the stored value, whose write may have failed.
const refusalsByName = new Map();

/** The write is not awaited, so that no status depends on the storage. */
function recordRefusal(name, isRefused) {
  if (IS_ANDROID && refusalsByName.get(name) !== isRefused) {
    refusalsByName.set(name, isRefused);
    attemptTask(guardLogger(logger), 'recordRefusal', () =>
      isRefused
        ? settingsStorage.setItem(getRefusalKey(name), 'true')
        : settingsStorage.removeItem(getRefusalKey(name)),
    );
  }
}

async function hasRefusal(name) {
  let storedText = null;
  if (IS_ANDROID && !refusalsByName.has(name)) {
    await attemptTask(guardLogger(logger), 'readRefusal', async () => {
      storedText = await settingsStorage.getItem(getRefusalKey(name));
    });
  }
  return refusalsByName.get(name) ?? storedText !== null;
}

async function getStatus(name) {
  const status = await HANDLERS[name].readStatus();
  if (status === 'granted') {
    recordRefusal(name, false);
  }
  return status === 'undetermined' && (await hasRefusal(name))
    ? 'denied'
    : status;
}

export const permissions = {
  getStatus,

  async requestPermission(name) {
    await HANDLERS[name].showPrompt();
    const isGranted = (await HANDLERS[name].readStatus()) === 'granted';
    recordRefusal(name, !isGranted);
    return isGranted ? 'granted' : 'denied';
  },

  openSettings: () => openSettings(),
};
