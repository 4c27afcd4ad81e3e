const PLATFORM_LIMIT = 50;

/**
 * As strict as notifee: a past `fireAt` throws and 50 are held. Nothing fires
 * until `deliverDueNotifications`, so a test can model late delivery.
 */
export function createFakeNotifications(clock) {
  const scheduled = new Map();
  const droppedIds = new Set();
  let pressListener = null;
  let hasLaunchPress = false;

  const listOtherDelivered = id => fake.tray.filter(entry => entry.id !== id);

  const fake = {
    scheduleError: null,
    cancelError: null,
    cancelledIds: [],
    fired: [],
    tray: [],

    async scheduleNotification({ id, title, body, fireAt }) {
      if (fake.scheduleError) {
        throw fake.scheduleError;
      }
      if (!(fireAt > clock.getTime())) {
        throw new Error(`fireAt must be in the future: fireAt=${fireAt}`);
      }
      if (!scheduled.has(id) && scheduled.size >= PLATFORM_LIMIT) {
        throw new Error(`Notification limit exceeded: id=${id}`);
      }
      droppedIds.delete(id);
      scheduled.set(id, { id, title, body, fireAt });
    },

    async getScheduledNotifications() {
      return fake.listScheduled();
    },

    async cancelNotification(id) {
      if (fake.cancelError) {
        throw fake.cancelError;
      }
      scheduled.delete(id);
      fake.cancelledIds.push(id);
    },

    async getDeliveredNotifications() {
      return [...fake.tray];
    },

    async replaceDeliveredNotification({ id, title, body, fireAt }) {
      fake.tray = [...listOtherDelivered(id), { id, title, body, fireAt }];
    },

    async dismissDeliveredNotification(id) {
      fake.tray = listOtherDelivered(id);
    },

    subscribeToPress(listener) {
      pressListener = listener;
      if (hasLaunchPress) {
        hasLaunchPress = false;
        Promise.resolve().then(listener);
      }
      return () => {
        pressListener = null;
      };
    },

    listScheduled: () =>
      [...scheduled.values()].sort((left, right) => left.fireAt - right.fireAt),

    deliverDueNotifications() {
      for (const notification of fake.listScheduled()) {
        const { id, fireAt } = notification;
        if (fireAt <= clock.getTime() && !droppedIds.has(id)) {
          scheduled.delete(id);
          fake.fired.push(notification);
          fake.tray = [...listOtherDelivered(id), notification];
        }
      }
    },

    /** Models a force-stop: the ids stay listed, but none will fire. */
    dropAlarms: () => scheduled.forEach(({ id }) => droppedIds.add(id)),

    /** Without a subscriber, the press is the one that launches the app. */
    pressNotification() {
      hasLaunchPress = !pressListener;
      pressListener?.();
    },
  };
  return fake;
}
