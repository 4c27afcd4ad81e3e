import { createContext } from '../../../src/api/context';
import { saveItem } from '../../../src/api/items/items';
import { changeDueDate } from '../../../src/api/loans/corrections';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { updateSettings } from '../../../src/api/preferences/settings';
import { addCalendarDays, toCalendarDate } from '../../../src/domain/dueDates';
import { getNextReminderTime } from '../../../src/domain/notificationPlan';
import {
  checkInTags,
  checkOutTags,
  createSeededContext,
  createTags,
  getItemId,
  getStatuses,
  queryRows,
  seedItems,
} from '../../support/operations';
import { shiftDate } from '../model/reminderModel';

const DEFAULT_TIMES = ['2027-01-14T09:00', '2027-01-15T09:00'];

let context;
let clock;
let notifications;

beforeEach(async () => {
  context = await createSeededContext(['A', 'B']);
  ({ clock, notifications } = context.services);
});

const getReminderRows = () => queryRows(context, 'SELECT * FROM reminders');

/** Reconciles, then asserts the scheduled local times. Returns the notifications. */
async function expectSchedule(expectedTimes) {
  expect(await reconcileReminders(context)).toBe(true);
  const scheduled = notifications.listScheduled();
  expect(scheduled.map(({ fireAt }) => new Date(fireAt))).toEqual(
    expectedTimes.map(time => new Date(time)),
  );
  return scheduled;
}

async function lendAndSchedule(assetTags) {
  await checkOutTags(context, assetTags);
  return expectSchedule(DEFAULT_TIMES);
}

function deliverUntil(time) {
  clock.setTime(time);
  notifications.deliverDueNotifications();
  return notifications.fired.map(notification => notification.title);
}

describe('the schedule', () => {
  test('a loan has one Reminder row, a notification on its due date and one the day after', async () => {
    const [due, overdue] = await lendAndSchedule(['A']);
    expect([due.title, overdue.title]).toEqual([
      '1 item due today',
      '1 item overdue',
    ]);
    expect(due.body).toMatch(/Item A.*Field team B/);
    expect(getReminderRows()).toMatchObject([
      { notification_id: due.id, fire_at: '2027-01-14T08:00:00.000Z' },
    ]);
  });

  test('100 items share one notification, which names the last one out and goes with it', async () => {
    const tags = createTags(100);
    await seedItems(context, tags);
    expect((await lendAndSchedule(tags))[0].title).toBe('100 items due today');
    expect(getReminderRows()).toHaveLength(100);

    await checkInTags(context, tags.slice(0, 99));
    for (const { body } of await expectSchedule(DEFAULT_TIMES)) {
      expect(body).toBe('Item LAP-0100 · LAP-0100 · Field team B');
    }

    await checkInTags(context, ['LAP-0100']);
    await expectSchedule([]);
    expect(getReminderRows()).toEqual([]);
  });

  test('of 80 due dates the earliest 50 are scheduled, and a later run adds the rest', async () => {
    const tags = createTags(80);
    const dates = Array.from({ length: 81 }, (_, index) =>
      shiftDate('2027-01-08', index),
    );
    await seedItems(context, tags);
    for (const [index, tag] of tags.entries()) {
      await checkOutTags(context, [tag], { dueDate: dates[79 - index] });
    }
    const times = dates.map(date => `${date}T09:00`);
    await expectSchedule(times.slice(0, 50));
    deliverUntil(times[39]);
    await expectSchedule(times.slice(40));
  });

  test('a loan due today, made after the reminder hour, is announced as overdue tomorrow', async () => {
    await checkOutTags(context, ['A'], { dueDate: '2027-01-07' });
    expect(await expectSchedule(['2027-01-08T09:00'])).toMatchObject([
      { title: '1 item overdue' },
    ]);
  });

  test('an overdue loan always has the next reminder hour', async () => {
    await lendAndSchedule(['A']);
    deliverUntil('2027-01-20T08:00');
    await expectSchedule(['2027-01-20T09:00']);
    deliverUntil('2027-01-20T09:00');
    await expectSchedule(['2027-01-21T09:00']);
  });

  test('a day with due and overdue loans has one notification', async () => {
    await checkOutTags(context, ['A'], { dueDate: '2027-01-13' });
    await checkOutTags(context, ['B']);
    const scheduled = await expectSchedule([
      '2027-01-13T09:00',
      ...DEFAULT_TIMES,
    ]);
    expect(scheduled[1].title).toBe('1 item due today, 1 overdue');
  });

  test('seven days from 23:30 fires at 09:00 local time across a clock change', async () => {
    setTimeZone('America/New_York');
    clock.setTime('2027-03-10T23:30-05:00');
    await checkOutTags(context, ['A'], {
      dueDate: addCalendarDays(toCalendarDate(clock.getTime()), 7),
    });
    await expectSchedule(['2027-03-17T09:00-04:00', '2027-03-18T09:00-04:00']);
  });

  test('a new due date, hour or time zone leaves nothing at the old time', async () => {
    await lendAndSchedule(['A']);
    await changeDueDate(context, {
      itemId: getItemId(context, 'A'),
      dueDate: '2027-02-01',
    });
    await expectSchedule(['2027-02-01T09:00', '2027-02-02T09:00']);
    await updateSettings(context, { reminderHour: 0 });
    await expectSchedule(['2027-02-01T00:00', '2027-02-02T00:00']);
    setTimeZone('Asia/Tokyo');
    await expectSchedule(['2027-02-01T00:00+09:00', '2027-02-02T00:00+09:00']);
    expect(getReminderRows()).toMatchObject([
      { fire_at: '2027-01-31T15:00:00.000Z' },
    ]);
  });

  test('renaming an item rewrites its notification', async () => {
    await lendAndSchedule(['A']);
    await saveItem(context, {
      itemId: getItemId(context, 'A'),
      values: { name: 'Projector', assetTag: 'A' },
    });
    expect((await expectSchedule(DEFAULT_TIMES))[0].body).toContain(
      'Projector',
    );
  });

  test('concurrent and repeated runs schedule each notification once', async () => {
    const scheduleNotification = jest.spyOn(
      notifications,
      'scheduleNotification',
    );
    await checkOutTags(context, ['A']);
    await Promise.all([1, 2, 3].map(() => expectSchedule(DEFAULT_TIMES)));
    expect(scheduleNotification).toHaveBeenCalledTimes(2);
    expect(notifications.cancelledIds).toEqual([]);
  });

  test('a delivered notification stays in the tray until its last item is back', async () => {
    await lendAndSchedule(['A']);
    deliverUntil('2027-01-14T10:00');
    await expectSchedule(['2027-01-15T09:00']);
    expect(notifications.tray).toHaveLength(1);
    await checkInTags(context, ['A']);
    await expectSchedule([]);
    expect(notifications.tray).toEqual([]);
  });

  test.each([
    ['2027-01-14T08:59', '2027-01-14T09:00'],
    ['2027-01-14T09:00', '2027-01-15T09:00'],
    ['2027-01-20T08:00', '2027-01-20T09:00'],
    ['2027-01-20T10:00', '2027-01-21T09:00'],
  ])(
    'at %s, the next reminder of a loan due on 14 January is at %s',
    (now, expectedTime) => {
      expect(
        getNextReminderTime('2027-01-14', { reminderHour: 9 }, Date.parse(now)),
      ).toBe(Date.parse(expectedTime));
    },
  );
});

describe('late delivery', () => {
  beforeEach(async () => {
    await lendAndSchedule(['A', 'B']);
    clock.setTime('2027-01-14T09:02');
    context = await createContext(context.services);
  });

  function expectOnlyItemB() {
    expect(deliverUntil('2027-01-14T09:05')).toEqual(['1 item due today']);
    expect(notifications.fired[0].body).toMatch(/^Item B[^\n]*$/);
  }

  test('a launch at 09:02 leaves the undelivered 09:00 notification alone', async () => {
    await expectSchedule(DEFAULT_TIMES);
    expect(deliverUntil('2027-01-14T09:05')).toEqual(['2 items due today']);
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
    await expectSchedule([]);
  });
});

describe('recovery', () => {
  test('a failed cancellation keeps the return, and a relaunch cancels the orphan', async () => {
    await lendAndSchedule(['A']);
    notifications.cancelError = new Error('Cancellation failed');
    await checkInTags(context, ['A']);
    expect(await reconcileReminders(context)).toBe(false);

    notifications.cancelError = null;
    context = await createContext(context.services);
    await expectSchedule([]);
    expect(getStatuses(context, ['A'])).toEqual(['available']);
  });

  test('a scheduling failure is reported until the next run repairs it', async () => {
    notifications.scheduleError = new Error('Scheduling failed');
    await checkOutTags(context, ['A']);
    await reconcileReminders(context);
    expect(context.state.haveRemindersFailed).toBe(true);

    notifications.scheduleError = null;
    await expectSchedule(DEFAULT_TIMES);
    expect(context.state.haveRemindersFailed).toBe(false);
  });

  test('alarms that the system dropped but still lists fire after a relaunch', async () => {
    await lendAndSchedule(['A']);
    notifications.dropAlarms();
    await reconcileReminders(await createContext(context.services));
    expect(deliverUntil('2027-01-16T00:00')).toEqual([
      '1 item due today',
      '1 item overdue',
    ]);
  });

  test('a permission granted in the system settings schedules every loan', async () => {
    const { statuses, requestedNames } = context.services.permissions;
    statuses.notifications = 'denied';
    await checkOutTags(context, ['A']);
    await expectSchedule([]);
    expect(context.state.permissions.notifications).toBe('denied');

    statuses.notifications = 'granted';
    await expectSchedule(DEFAULT_TIMES);
    expect(requestedNames).toEqual([]);
  });

  test('a permission status that cannot be read is a failure and cancels nothing', async () => {
    const scheduled = await lendAndSchedule(['A']);
    context.services.permissions.getStatus = () =>
      Promise.reject(new Error('No activity'));
    expect(
      await reconcileReminders(await createContext(context.services)),
    ).toBe(false);
    expect(notifications.listScheduled()).toEqual(scheduled);
  });
});
