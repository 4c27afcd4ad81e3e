import { installNativeStubs, PLATFORMS } from './nativeStubs';

const EVENT_TYPES = { dismissed: 0, press: 1, delivered: 3 };

const REMINDER = {
  id: 'reminder-2027-01-14',
  title: 'Cable <HDMI> is due',
  body: 'R&D: 2 < 3\nZoë &amp; team',
  fireAt: Date.parse('2027-01-14T09:00:00Z'),
};

test.each([
  [26, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [30, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [31, 'SET_AND_ALLOW_WHILE_IDLE'],
])(
  'Android API level %i gets the alarm type %s',
  async (apiLevel, typeName) => {
    jest.useFakeTimers({ now: Date.parse('2027-01-07T10:00:00Z') });
    const { modules } = installNativeStubs('android', { apiLevel });
    const { AlarmType } = require('@notifee/react-native');
    const { notifications } = require('../../src/device/notifications');
    await notifications.scheduleNotification(REMINDER);
    const { trigger } = modules.NotifeeApiModule.triggers.get(REMINDER.id);
    expect(trigger.alarmManager.type).toBe(AlarmType[typeName]);
  },
);

describe.each(PLATFORMS)('notifications on %s', platform => {
  let notifee, notifications, listener, notification;

  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse('2027-01-07T10:00:00Z') });
    notifee = installNativeStubs(platform).modules.NotifeeApiModule;
    ({ notifications } = require('../../src/device/notifications'));
    require('../../src/device/notificationPresses').registerNotificationHandlers();
    listener = jest.fn();
    await notifications.scheduleNotification(REMINDER);
    ({ notification } = notifee.triggers.get(REMINDER.id));
  });

  const createEvent = name => ({
    type: EVENT_TYPES[name],
    detail: { notification },
  });

  async function subscribeListener() {
    const unsubscribe = notifications.subscribeToPress(listener);
    await jest.advanceTimersByTimeAsync(0);
    return unsubscribe;
  }

  test('lists exactly what was scheduled, replaces an id and cancels it', async () => {
    expect(await notifications.getScheduledNotifications()).toEqual([REMINDER]);

    const replacement = { ...REMINDER, fireAt: REMINDER.fireAt + 3600000 };
    await notifications.scheduleNotification(replacement);
    expect(await notifications.getScheduledNotifications()).toEqual([
      replacement,
    ]);
    expect(notifee.triggers.get(REMINDER.id).trigger.timestamp).toBe(
      replacement.fireAt,
    );

    await notifications.cancelNotification(REMINDER.id);
    expect(await notifications.getScheduledNotifications()).toEqual([]);
  });

  test('displays markup characters as text', () => {
    const htmlBody = 'R&amp;D: 2 &lt; 3<br>Zoë &amp;amp; team';
    const expected = {
      ios: { title: REMINDER.title, body: REMINDER.body },
      android: {
        title: 'Cable &lt;HDMI&gt; is due',
        body: htmlBody,
        android: { style: { text: htmlBody }, pressAction: { id: 'default' } },
      },
    };
    expect(notification).toMatchObject(expected[platform]);
  });

  test('rejects a time that is not in the future', async () => {
    await expect(
      notifications.scheduleNotification({ ...REMINDER, fireAt: Date.now() }),
    ).rejects.toThrow('must be in the future');
  });

  test('replaces a delivered notification silently, and dismisses it', async () => {
    const groupSummary = {
      id: '2147483647',
      android: { group: 'ranker_group' },
    };
    notifee.displayed.set(REMINDER.id, { notification });
    notifee.displayed.set(groupSummary.id, { notification: groupSummary });
    expect(await notifications.getDeliveredNotifications()).toEqual([REMINDER]);

    const replacement = { ...REMINDER, body: 'Zoë: Tripod' };
    await notifications.replaceDeliveredNotification(replacement);
    expect(await notifications.getDeliveredNotifications()).toEqual([
      replacement,
    ]);
    const silentOptions = {
      android: { onlyAlertOnce: true },
      ios: {
        interruptionLevel: 'passive',
        foregroundPresentationOptions: {
          banner: false,
          list: true,
          sound: false,
        },
      },
    };
    expect(
      notifee.displayed.get(REMINDER.id).notification[platform],
    ).toMatchObject(silentOptions[platform]);

    await notifications.dismissDeliveredNotification(REMINDER.id);
    expect(await notifications.getDeliveredNotifications()).toEqual([]);
    expect(notifee.triggers.size).toBe(1);
  });

  test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
    'reports only a press from %s',
    async method => {
      await subscribeListener();
      await notifee[method](createEvent('delivered'));
      await notifee[method](createEvent('dismissed'));
      expect(listener).not.toHaveBeenCalled();
      await notifee[method](createEvent('press'));
      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('reports the launching press once, however often it arrives', async () => {
    notifee.launchPress = { notification };
    const unsubscribe = await subscribeListener();
    expect(listener).toHaveBeenCalledTimes(1);

    notifee.emitForegroundEvent(createEvent('press'));
    unsubscribe();
    await subscribeListener();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('holds a press until there is a subscriber', async () => {
    (await subscribeListener())();
    await notifee.emitBackgroundEvent(createEvent('press'));
    expect(listener).not.toHaveBeenCalled();
    await subscribeListener();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
