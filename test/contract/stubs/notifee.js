const EVENT_NAME = 'app.notifee.notification-event';
const FIRST_EXACT_ALARM_TYPE = 2;
const EXACT_ALARM_PERMISSION_API_LEVEL = 31;
const DISPLAYED_NOTIFICATION_TYPE = 1;

/** NotifeeApiModule. `triggers` and `displayed` map an id to `{ notification, trigger }`. */
export function createNotifeeStub({ platform, apiLevel, permissions }) {
  const { AppRegistry, DeviceEventEmitter } = require('react-native');
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const channelIds = new Set();

  // Android accepts both mistakes and then shows nothing.
  function assertDeliverable({ android: { channelId } }, { alarmManager }) {
    if (!channelIds.has(channelId)) {
      throw new Error(`Unknown channel: channelId=${channelId}`);
    }
    if (
      apiLevel >= EXACT_ALARM_PERMISSION_API_LEVEL &&
      alarmManager?.type >= FIRST_EXACT_ALARM_TYPE
    ) {
      throw new Error(`Exact alarm not permitted: type=${alarmManager.type}`);
    }
  }

  const stub = {
    ANDROID_API_LEVEL: apiLevel,
    triggers: new Map(),
    displayed: new Map(),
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
    getDisplayedNotifications: async () => [...stub.displayed.values()],
    cancelDisplayedNotification: async id => stub.displayed.delete(id),
    cancelTriggerNotification: async id => stub.triggers.delete(id),

    async cancelAllNotificationsWithIds(ids, type) {
      const entries =
        type === DISPLAYED_NOTIFICATION_TYPE ? stub.displayed : stub.triggers;
      ids.forEach(id => entries.delete(id));
    },

    async displayNotification(notification) {
      if (platform === 'android') {
        assertDeliverable(notification, {});
      }
      stub.displayed.set(notification.id, { notification });
    },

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
