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
  queryRows,
  seedItems,
} from '../../support/operations';
import { shiftDate } from '../model/reminderModel';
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

const getReminderRows = () => queryRows(context, 'SELECT * FROM reminders');

describe('the schedule', () => {
  test('a loan has one Reminder row, for the notification of its due date', async () => {
    const [due, overdue] = await scheduleLoanReminders(context, ['A']);
    expect([due.title, overdue.title]).toEqual([
      '1 item due today',
      '1 item overdue',
    ]);
    expect(due.body).toBe('Field team B: Item A (A)');
    expect(getReminderRows()).toMatchObject([
      { notification_id: due.id, fire_at: '2027-01-14T08:00:00.000Z' },
    ]);
  });

  test('with the app closed for 100 days, a loan is notified on its due date, 7 days and 12 weeks', async () => {
    await scheduleLoanReminders(context, ['A']);
    deliverUntil(context, '2027-04-24T10:00');
    const dayCounts = [0, 1, 2, 3, 4, 5, 6];
    for (let weekCount = 1; weekCount <= 13; weekCount += 1) {
      dayCounts.push(7 * weekCount);
    }
    expect(notifications.fired.map(({ fireAt }) => new Date(fireAt))).toEqual(
      dayCounts.map(
        count => new Date(`${shiftDate('2027-01-14', count)}T09:00`),
      ),
    );

    await checkInTags(context, ['A']);
    await reconcileReminders(context);
    expect(deliverUntil(context, '2028-01-01')).toHaveLength(20);
  });

  test('100 items share one notification, which is cancelled when the last is checked in', async () => {
    const tags = createTags(100);
    await seedItems(context, tags);
    expect((await scheduleLoanReminders(context, tags))[0].title).toBe(
      '100 items due today',
    );
    expect(getReminderRows()).toHaveLength(100);

    await checkInTags(context, tags.slice(0, 99));
    const [{ body }] = await expectSchedule(context, DEFAULT_TIMES);
    expect(body).toBe('Field team B: Item LAP-0100 (LAP-0100)');

    await checkInTags(context, ['LAP-0100']);
    await expectSchedule(context, []);
    expect(getReminderRows()).toEqual([]);
  });

  test('of 120 due dates the earliest 50 are scheduled, and a check-out rewrites only 10', async () => {
    const tags = createTags(120);
    const dates = tags.map((_, index) => shiftDate('2027-01-08', index));
    await seedItems(context, tags);
    for (const [index, tag] of tags.entries()) {
      await checkOutTags(context, [tag], { dueDate: dates[119 - index] });
    }
    const times = dates.map(date => `${date}T09:00`);
    const scheduled = await expectSchedule(context, times.slice(0, 50));
    expect(scheduled[9].title).toBe('1 item due today, 9 overdue');
    expect(scheduled[49].body).toMatch(/^Open LendTag/);

    await checkOutTags(context, ['A'], { dueDate: dates[0] });
    const rescheduled = await expectSchedule(context, times.slice(0, 50));
    expect(
      rescheduled.filter(entry => !scheduled.includes(entry)),
    ).toHaveLength(10);
    expect(notifications.cancelledIds).toEqual([]);

    deliverUntil(context, times[39]);
    await expectSchedule(context, times.slice(40, 90));
  });

  test.each([
    [
      'Team',
      'Team 6 (4), Team 5 (3), Team 3 (2), Team 4 (2), Team 1 (1), Team 2 (1)',
    ],
    [
      'Department of Earth Sciences, survey',
      expect.stringMatching(
        /^D.* 6 \(4\), D.* 5 \(3\), D.* 3 \(2\) and 4 more items$/,
      ),
    ],
  ])(
    '13 items with six borrowers named %j list as many borrowers as fit',
    async (name, body) => {
      const tags = createTags(13);
      await seedItems(context, tags);
      for (const [index, itemCount] of [1, 1, 2, 2, 3, 4].entries()) {
        await checkOutTags(context, tags.splice(0, itemCount), {
          borrower: `${name} ${index + 1}`,
        });
      }
      const [notification] = await expectSchedule(context, DEFAULT_TIMES);
      expect(notification).toMatchObject({ title: '13 items due today', body });
    },
  );

  test('a loan due today, made after the reminder hour, is announced as overdue tomorrow', async () => {
    await checkOutTags(context, ['A'], { dueDate: '2027-01-07' });
    const [{ title }] = await expectSchedule(context, ['2027-01-08T09:00']);
    expect(title).toBe('1 item overdue');
  });

  test('each use of the app starts the repeats of an overdue loan again', async () => {
    await scheduleLoanReminders(context, ['A']);
    deliverUntil(context, '2027-01-20T08:00');
    await expectSchedule(context, ['2027-01-20T09:00']);
    deliverUntil(context, '2027-01-20T09:00');
    expect(
      await expectSchedule(context, ['2027-01-21T09:00', '2027-01-22T09:00']),
    ).toHaveLength(19);
  });

  test('a day with due and overdue loans has one notification', async () => {
    await checkOutTags(context, ['A'], { dueDate: '2027-01-13' });
    await checkOutTags(context, ['B']);
    const scheduled = await expectSchedule(context, [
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
    await expectSchedule(context, [
      '2027-03-17T09:00-04:00',
      '2027-03-18T09:00-04:00',
    ]);
  });

  test('a new due date, hour or time zone leaves nothing at the old time', async () => {
    await scheduleLoanReminders(context, ['A']);
    await changeDueDate(context, {
      itemId: getItemId(context, 'A'),
      dueDate: '2027-02-01',
    });
    await expectSchedule(context, ['2027-02-01T09:00', '2027-02-02T09:00']);
    await updateSettings(context, { reminderHour: 0 });
    await expectSchedule(context, ['2027-02-01T00:00', '2027-02-02T00:00']);
    setTimeZone('Asia/Tokyo');
    await expectSchedule(context, [
      '2027-02-01T00:00+09:00',
      '2027-02-02T00:00+09:00',
    ]);
    expect(getReminderRows()).toMatchObject([
      { fire_at: '2027-01-31T15:00:00.000Z' },
    ]);
  });

  test('renaming an item rewrites its notification', async () => {
    await scheduleLoanReminders(context, ['A']);
    await saveItem(context, {
      itemId: getItemId(context, 'A'),
      values: { name: 'Projector', assetTag: 'A' },
    });
    expect((await expectSchedule(context, DEFAULT_TIMES))[0].body).toContain(
      'Projector',
    );
  });

  test('concurrent and repeated runs schedule each notification once', async () => {
    const scheduleNotification = jest.spyOn(
      notifications,
      'scheduleNotification',
    );
    await checkOutTags(context, ['A']);
    await Promise.all(
      [1, 2, 3].map(() => expectSchedule(context, DEFAULT_TIMES)),
    );
    expect(scheduleNotification).toHaveBeenCalledTimes(20);
    expect(notifications.cancelledIds).toEqual([]);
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
        getNextReminderTime('2027-01-14', {
          settings: { reminderHour: 9 },
          now: Date.parse(now),
        }),
      ).toBe(Date.parse(expectedTime));
    },
  );
});
