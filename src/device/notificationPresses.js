import notifee, { EventType } from '@notifee/react-native';
import { attemptTask } from '../utils/async';
import { guardLogger } from '../utils/errorLog';
import { logger } from './logger';

const listeners = new Set();
const reportedKeys = new Set();
let hasPendingPress = false;

function deliverPendingPress() {
  if (hasPendingPress && listeners.size > 0) {
    hasPendingPress = false;
    listeners.forEach(listener => listener());
  }
}

// One tap can arrive as an event and, repeatedly, as the initial notification.
// A tap removes its notification, so a repeated key is never a second tap.
function reportPress({ id, data }) {
  const key = `${id}@${data.fireAt}`;
  if (!reportedKeys.has(key)) {
    reportedKeys.add(key);
    hasPendingPress = true;
    deliverPendingPress();
  }
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

/** Called from the entry point, because a tap can arrive before App mounts. */
export function registerNotificationHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

async function reportLaunchPress() {
  const launchPress = await notifee.getInitialNotification();
  if (launchPress) {
    reportPress(launchPress.notification);
  }
}

export function subscribeToPress(listener) {
  listeners.add(listener);
  attemptTask(guardLogger(logger), 'reportLaunchPress', reportLaunchPress).then(
    deliverPendingPress,
  );
  return () => {
    listeners.delete(listener);
  };
}
