const EVENT_NAME = 'app.notifee.notification-event';
const FIRST_EXACT_ALARM_TYPE = 2;

/** NotifeeApiModule. `triggers` maps an id to `{ notification, trigger }`. */
export function createNotifeeStub({ platform, apiLevel, permissions }) {
  const { AppRegistry, DeviceEventEmitter } = require('react-native');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const channelIds = new Set();

  // Android accepts both mistakes and then shows nothing.
  function assertDeliverable({ android: { channelId } }, { alarmManager }) {
    if (!channelIds.has(channelId)) {
      throw new Error(`Unknown channel: channelId=${channelId}`);
    }
    if (alarmManager?.type >= FIRST_EXACT_ALARM_TYPE) {
      throw new Error(`Exact alarm not permitted: type=${alarmManager.type}`);
    }
  }

  const stub = {
    ANDROID_API_LEVEL: apiLevel,
    triggers: new Map(),
    launchPress: null,
    blockedChannelIds: [],

    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),

    async emitBackgroundEvent(event) {
      if (platform === 'ios') {
        DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
      } else {
        const createTask = new Map(registerTask.mock.calls).get(EVENT_NAME);
        await createTask()(event);
      }
    },

    addListener() {},
    removeListeners() {},
    createChannel: async ({ id }) => channelIds.add(id),
    isChannelBlocked: async id => stub.blockedChannelIds.includes(id),
    getInitialNotification: async () => stub.launchPress,
    getTriggerNotifications: async () => [...stub.triggers.values()],
    cancelDisplayedNotifications: jest.fn(async () => {}),
    cancelTriggerNotification: async id => stub.triggers.delete(id),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => stub.triggers.delete(id)),

    async createTriggerNotification(notification, trigger) {
      if (platform === 'android') {
        assertDeliverable(notification, trigger);
      }
      stub.triggers.set(notification.id, { notification, trigger });
    },

    async getNotificationSettings() {
      const status = { granted: 1, refused: 0 }[
        permissions.states.notifications
      ];
      return { authorizationStatus: status ?? (platform === 'ios' ? -1 : 0) };
    },

    requestPermission() {
      permissions.showPrompt('notifications');
      return stub.getNotificationSettings();
    },
  };
  return stub;
}
