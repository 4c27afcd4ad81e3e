import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { colors } from '../theme';
import { subscribeToPress } from './notificationPresses';

const ANDROID_12_API_LEVEL = 31;

export const REMINDER_CHANNEL = {
  id: 'reminders',
  name: 'Due and overdue items',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

// notifee parses a title and a body as HTML on Android.
function encodeText(text) {
  return Platform.OS === 'android'
    ? escapeHtml(text).replaceAll('\n', '<br>')
    : text;
}

function toNativeNotification({ id, title, body, fireAt }) {
  const encodedBody = encodeText(body);
  return {
    id,
    title: encodeText(title),
    body: encodedBody,
    data: { title, body, fireAt: String(fireAt) },
    android: {
      channelId: REMINDER_CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.primary,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: encodedBody },
    },
    ios: { sound: 'default' },
  };
}

// Android also lists the summary that it adds to a group, which has no `data`.
function parseEntries(entries) {
  return entries
    .filter(({ notification }) => notification.data?.fireAt)
    .map(({ notification: { id, data } }) => ({
      id,
      title: data.title,
      body: data.body,
      fireAt: Number(data.fireAt),
    }));
}

// Both types fire in Doze. An exact alarm needs a permission from Android 12,
// which is also the first version to deliver an inexact one within an hour.
function getAlarmType() {
  return Platform.OS === 'android' && Platform.Version < ANDROID_12_API_LEVEL
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export const notifications = {
  async scheduleNotification(notification) {
    await notifee.createChannel(REMINDER_CHANNEL);
    await notifee.createTriggerNotification(
      toNativeNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAt,
        alarmManager: { type: getAlarmType() },
      },
    );
  },

  getScheduledNotifications: async () =>
    parseEntries(await notifee.getTriggerNotifications()),

  cancelNotification: id => notifee.cancelTriggerNotification(id),

  getDeliveredNotifications: async () =>
    parseEntries(await notifee.getDisplayedNotifications()),

  async replaceDeliveredNotification(notification) {
    await notifee.displayNotification({
      ...toNativeNotification(notification),
      ios: {
        interruptionLevel: 'passive',
        foregroundPresentationOptions: { banner: false, sound: false },
      },
    });
  },

  dismissDeliveredNotification: id => notifee.cancelDisplayedNotification(id),

  subscribeToPress,
};
