import { MAX_NOTIFICATION_COUNT } from '../../src/config/limits';
import { createEmitter } from '../utils/emitter';
import { createPersistentStore } from '../utils/valueStore';

function listOthers(store, id) {
  return store.getValue().filter(notification => notification.id !== id);
}

/** Delivers by the preview's clock. Both stores are in `fireAt` order. */
export function createNotifications(clock, permissions) {
  const scheduledStore = createPersistentStore('scheduledNotifications', []);
  const deliveredStore = createPersistentStore('deliveredNotifications', []);
  const pressEmitter = createEmitter();
  let hasLaunchPress = false;
  let cancelDelivery;

  function removeScheduled(id) {
    scheduledStore.setValue(listOthers(scheduledStore, id));
  }

  function dismissNotification(id) {
    deliveredStore.setValue(listOthers(deliveredStore, id));
  }

  function displayNotification(notification) {
    deliveredStore.setValue([
      ...listOthers(deliveredStore, notification.id),
      notification,
    ]);
  }

  function deliverDueNotifications() {
    const dueNotifications = scheduledStore
      .getValue()
      .filter(({ fireAt }) => fireAt <= clock.getTime());
    for (const notification of dueNotifications) {
      removeScheduled(notification.id);
      // A phone discards a notification that fires without the permission.
      if (permissions.readStatus('notifications') === 'granted') {
        displayNotification(notification);
      }
    }
  }

  function scheduleNextDelivery() {
    cancelDelivery?.();
    const [next] = scheduledStore.getValue();
    cancelDelivery =
      next && clock.scheduleCallback(next.fireAt, deliverDueNotifications);
  }

  function emitPress() {
    hasLaunchPress = !pressEmitter.emit();
  }

  scheduledStore.subscribe(scheduleNextDelivery);
  deliverDueNotifications();
  scheduleNextDelivery();

  return {
    scheduledStore,
    deliveredStore,

    pressNotification(id) {
      dismissNotification(id);
      emitPress();
    },

    async scheduleNotification({ id, title, body, fireAt }) {
      const others = listOthers(scheduledStore, id);
      if (!Number.isFinite(fireAt) || fireAt <= clock.getTime()) {
        throw new Error(`fireAt must be in the future: fireAt=${fireAt}`);
      }
      if (others.length >= MAX_NOTIFICATION_COUNT) {
        throw new Error(
          `Notification limit exceeded: id=${id} limit=${MAX_NOTIFICATION_COUNT}`,
        );
      }
      scheduledStore.setValue(
        [...others, { id, title, body, fireAt }].sort(
          (left, right) => left.fireAt - right.fireAt,
        ),
      );
    },

    getScheduledNotifications: async () =>
      structuredClone(scheduledStore.getValue()),

    cancelNotification: async id => removeScheduled(id),

    getDeliveredNotifications: async () =>
      structuredClone(deliveredStore.getValue()),

    replaceDeliveredNotification: async notification =>
      displayNotification(notification),

    dismissDeliveredNotification: async id => dismissNotification(id),

    subscribeToPress(listener) {
      if (hasLaunchPress) {
        hasLaunchPress = false;
        queueMicrotask(emitPress);
      }
      return pressEmitter.subscribe(listener);
    },
  };
}
