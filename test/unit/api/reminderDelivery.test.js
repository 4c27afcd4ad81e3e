import { createContext } from '../../../src/api/context';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { updateSettings } from '../../../src/api/preferences/settings';
import { restoreBytes, saveBackup } from '../../support/backups';
import {
  checkInTags,
  checkOutTags,
  createSeededContext,
  getStatuses,
} from '../../support/operations';
import {
  DEFAULT_TIMES,
  deliverUntil,
  expectSchedule,
  scheduleLoanReminders,
} from '../support/reminders';

let context;
let clock;
let notifications;

beforeEach(async () => {
  context = await createSeededContext(['A', 'B']);
  ({ clock, notifications } = context.services);
});

describe('late delivery', () => {
  beforeEach(async () => {
    await scheduleLoanReminders(context, ['A', 'B']);
    clock.setTime('2027-01-14T09:02');
  });

  function expectOnlyItemB() {
    expect(deliverUntil(context, '2027-01-14T09:05')).toEqual([
      '1 item due today',
    ]);
    expect(notifications.fired[0].body).toBe('Field team B: Item B (B)');
  }

  test('a run at 09:02 leaves the undelivered 09:00 notification alone', async () => {
    await expectSchedule(context, DEFAULT_TIMES);
    expect(deliverUntil(context, '2027-01-14T09:05')).toEqual([
      '2 items due today',
    ]);
  });

  test.each([
    ['a force-stop', () => notifications.dropAlarms()],
    ['an ordinary exit', () => {}],
  ])('it fires once when the app is launched after %s', async (_, stopApp) => {
    stopApp();
    context = await createContext(context.services);
    await reconcileReminders(context);
    expect(deliverUntil(context, '2027-01-14T09:03')).toEqual([
      '2 items due today',
    ]);

    await reconcileReminders(await createContext(context.services));
    expect(deliverUntil(context, '2027-01-14T23:59')).toHaveLength(1);
  });

  test('it is rewritten when one of its items comes back', async () => {
    await checkInTags(context, ['A']);
    await reconcileReminders(context);
    await reconcileReminders(context);
    expectOnlyItemB();
  });

  test('it is rewritten when the reminder hour arrives during the run', async () => {
    clock.setTime('2027-01-14T08:59:59.999');
    await checkInTags(context, ['A']);
    await notifications.scheduleNotification({
      id: 'orphan',
      fireAt: Date.parse('2027-02-01'),
    });
    const { cancelNotification } = notifications;
    notifications.cancelNotification = id => {
      clock.advanceTime(5);
      return cancelNotification(id);
    };
    expect(await reconcileReminders(context)).toBe(true);
    expectOnlyItemB();
  });

  test('it is cancelled when all of them come back', async () => {
    await checkInTags(context, ['A', 'B']);
    await expectSchedule(context, []);
  });
});

test.each([
  [17, 9, '2027-01-14T10:00:10'],
  [9, 15, '2027-01-14T09:00:00'],
  [17, 15, '2027-01-14T15:00:00'],
])(
  'moving the hour from %i to %i at 10:00 on a due date gives one notification, at %s',
  async (previousHour, reminderHour, expectedTime) => {
    await updateSettings(context, { reminderHour: previousHour });
    await checkOutTags(context, ['A']);
    await reconcileReminders(context);
    deliverUntil(context, '2027-01-14T10:00');
    notifications.tray = [];

    await updateSettings(context, { reminderHour });
    await reconcileReminders(context);
    await reconcileReminders(await createContext(context.services));

    deliverUntil(context, '2027-01-14T23:59');
    expect(notifications.fired).toMatchObject([
      { fireAt: Date.parse(expectedTime) },
    ]);
  },
);

describe('the tray', () => {
  test('a delivered notification stops naming an item that is checked in', async () => {
    await scheduleLoanReminders(context, ['A', 'B']);
    deliverUntil(context, '2027-01-14T10:00');
    const [delivered] = notifications.tray;
    await reconcileReminders(context);
    expect(notifications.tray).toEqual([delivered]);

    await checkInTags(context, ['A']);
    await reconcileReminders(context);
    expect(notifications.tray).toMatchObject([
      { title: '1 item due today', body: 'Field team B: Item B (B)' },
    ]);
    expect(deliverUntil(context, '2027-01-14T23:59')).toHaveLength(1);

    await checkInTags(context, ['B']);
    await reconcileReminders(context);
    expect(notifications.tray).toEqual([]);
  });

  test('the notifications of several days become one that is current', async () => {
    await scheduleLoanReminders(context, ['A', 'B']);
    deliverUntil(context, '2027-01-23T10:00');
    expect(notifications.tray).toHaveLength(8);
    await checkInTags(context, ['B']);
    await reconcileReminders(context);
    expect(notifications.tray).toMatchObject([
      { title: '1 item overdue', body: 'Field team B: Item A (A)' },
    ]);
  });
});

describe('recovery', () => {
  test('a run ends at the first call that the scheduler does not answer', async () => {
    const scheduleNotification = jest.fn(() => {
      setTimeout(() => clock.advanceTime(60000));
      return new Promise(() => {});
    });
    notifications.scheduleNotification = scheduleNotification;
    await checkOutTags(context, ['A']);
    expect(await reconcileReminders(context)).toBe(false);
    expect(scheduleNotification).toHaveBeenCalledTimes(1);
    expect(context.services.logger.entries).toMatchObject([
      { operationName: 'reconcileReminders', error: { name: 'TimeoutError' } },
    ]);
  });

  test('a failed cancellation keeps the return, and a relaunch cancels the orphan', async () => {
    await scheduleLoanReminders(context, ['A']);
    notifications.cancelError = new Error('Cancellation failed');
    await checkInTags(context, ['A']);
    expect(await reconcileReminders(context)).toBe(false);

    notifications.cancelError = null;
    context = await createContext(context.services);
    await expectSchedule(context, []);
    expect(getStatuses(context, ['A'])).toEqual(['available']);
  });

  test('a scheduling failure is reported until the next run repairs it', async () => {
    notifications.scheduleError = new Error('Scheduling failed');
    await checkOutTags(context, ['A']);
    await reconcileReminders(context);
    expect(context.state.haveRemindersFailed).toBe(true);

    notifications.scheduleError = null;
    await expectSchedule(context, DEFAULT_TIMES);
    expect(context.state.haveRemindersFailed).toBe(false);
  });

  test('alarms that the system dropped but still lists fire after a relaunch', async () => {
    await scheduleLoanReminders(context, ['A']);
    notifications.dropAlarms();
    await reconcileReminders(await createContext(context.services));
    expect(deliverUntil(context, '2027-01-16T00:00')).toEqual([
      '1 item due today',
      '1 item overdue',
    ]);
  });

  test('a permission granted in the system settings schedules every loan', async () => {
    const { statuses, requestedNames } = context.services.permissions;
    statuses.notifications = 'denied';
    await checkOutTags(context, ['A']);
    await expectSchedule(context, []);
    expect(context.state.permissions.notifications).toBe('denied');

    statuses.notifications = 'granted';
    await expectSchedule(context, DEFAULT_TIMES);
    expect(requestedNames).toEqual([]);
  });

  test('a permission status that cannot be read is a failure and cancels nothing', async () => {
    const scheduled = await scheduleLoanReminders(context, ['A']);
    context.services.permissions.getStatus = () =>
      Promise.reject(new Error('No activity'));
    expect(
      await reconcileReminders(await createContext(context.services)),
    ).toBe(false);
    expect(notifications.listScheduled()).toEqual(scheduled);
  });
});

test("a restore does not repeat today's delivered notification", async () => {
  await scheduleLoanReminders(context, ['A']);
  deliverUntil(context, '2027-01-14T10:00');
  await updateSettings(context, {
    ...context.state.settings,
    reminderHour: 20,
  });
  await reconcileReminders(context);
  await restoreBytes(context, await saveBackup(context));
  await reconcileReminders(context);
  expect(deliverUntil(context, '2027-01-14T23:59')).toEqual([
    '1 item due today',
  ]);
});
