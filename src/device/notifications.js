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

export const notifications = {
  async scheduleNotification({ id, title, body, fireAt }) {
    const encodedBody = encodeText(body);
    await notifee.createChannel(REMINDER_CHANNEL);
    await notifee.createTriggerNotification(
      {
        id,
        title: encodeText(title),
        body: encodedBody,
        data: { title, body, fireAt: String(fireAt) },
        android: {
          channelId: REMINDER_CHANNEL.id,
          smallIcon: 'ic_notification',
          color: colors.primary,
          pressAction: { id: 'default' },
          style: { type: AndroidStyle.BIGTEXT, text: encodedBody },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        // An inexact alarm needs no permission, and this type fires in Doze.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  async getScheduledNotifications() {
    const entries = await notifee.getTriggerNotifications();
    return entries.map(({ notification: { id, data } }) => ({
      id,
      title: data.title,
      body: data.body,
      fireAt: Number(data.fireAt),
    }));
  },

  cancelNotification: id => notifee.cancelTriggerNotification(id),

  dismissDeliveredNotifications: () => notifee.cancelDisplayedNotifications(),

  subscribeToPress,
};
