import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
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

async function getStatus(name) {
  const status = await HANDLERS[name].readStatus();
  if (!(await settingsStorage.getItem(getRefusalKey(name)))) {
    return status;
  }
  if (status !== 'granted') {
    return 'denied';
  }
  await settingsStorage.removeItem(getRefusalKey(name));
  return status;
}

export const permissions = {
  getStatus,

  async requestPermission(name) {
    await HANDLERS[name].showPrompt();
    if ((await getStatus(name)) === 'granted') {
      return 'granted';
    }
    if (IS_ANDROID) {
      await settingsStorage.setItem(getRefusalKey(name), 'true');
    }
    return 'denied';
  },

  openSettings: () => openSettings(),
};
