// The reminder rules, written without any code from src/.
import { queryRows } from '../../support/operations';
import { assertEqual } from '../support/assertEqual';

export const MINUTE_MS = 60000;
const DAY_MS = 1440 * MINUTE_MS;

export function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function getLocalDate(time) {
  const offsetMs = new Date(time).getTimezoneOffset() * MINUTE_MS;
  return new Date(time - offsetMs).toISOString().slice(0, 10);
}

export function getLocalTime(date, hour) {
  return Date.parse(`${date}T${String(hour).padStart(2, '0')}:00:00`);
}

const REPEAT_DAYS = [
  0, 1, 2, 3, 4, 5, 6, 7, 14, 21, 28, 35, 42, 49, 56, 63, 70, 77, 84, 91,
];

function listNotifiedDates(loans, today) {
  const startDates = loans.map(({ dueDate }) =>
    dueDate < today ? today : dueDate,
  );
  const times = [...new Set(startDates)].flatMap(date =>
    REPEAT_DAYS.map(dayCount => Date.parse(date) + dayCount * DAY_MS),
  );
  return [...new Set(times)]
    .sort((left, right) => left - right)
    .slice(0, 60)
    .map(time => new Date(time).toISOString().slice(0, 10));
}

function readCount(pattern, text) {
  return Number(pattern.exec(text)?.[1] ?? 0);
}

/** How many of `loans` the body accounts for with a correct name and count. */
function countListedLoans(body, loans) {
  const borrowers = [...new Set(loans.map(loan => loan.borrower))];
  const isListed =
    borrowers.length === 1
      ? loan =>
          body.startsWith(`${loan.borrower}: `) &&
          body.includes(`(${loan.assetTag})`)
      : ({ borrower }) => {
          const { length } = loans.filter(loan => loan.borrower === borrower);
          return `, ${body}`.includes(`, ${borrower} (${length})`);
        };
  return (
    loans.filter(isListed).length + readCount(/ and (\d+) more items?$/, body)
  );
}

function assertContent({ title, body }, date, loans) {
  const coveredLoans = loans.filter(loan => loan.dueDate <= date);
  const dueCount = coveredLoans.filter(loan => loan.dueDate === date).length;
  assertEqual(
    {
      dueCount: readCount(/(\d+) items? due today/, title),
      overdueCount: readCount(/(\d+)(?: items?)? overdue/, title),
      listedCount: countListedLoans(body, coveredLoans),
      body,
    },
    {
      dueCount,
      overdueCount: coveredLoans.length - dueCount,
      listedCount: coveredLoans.length,
      body,
    },
  );
}

function assertReminderRows(context, loans, reminderHour) {
  const rows = queryRows(
    context,
    `SELECT item_id, fire_at FROM reminders
      LEFT JOIN active_loans loans USING (item_id)
      WHERE loans.transaction_id IS NULL
        OR loans.transaction_id = reminders.transaction_id`,
  );
  assertEqual(
    rows.map(row => `${row.item_id} ${Date.parse(row.fire_at)}`).sort(),
    loans
      .map(loan => `${loan.itemId} ${getLocalTime(loan.dueDate, reminderHour)}`)
      .sort(),
  );
}

/**
 * Compares the Reminder table, the scheduler and the tray with `loans`, which
 * are `{ itemId, assetTag, borrower, dueDate }`. `isPending(date)` says whether
 * the notification of `date` is still to be delivered; the default accepts
 * either answer once its hour has passed or it has fired.
 */
export function assertReminders(context, { loans, reminderHour, isPending }) {
  const { clock, notifications } = context.services;
  const now = clock.getTime();
  const today = getLocalDate(now);
  const scheduled = notifications.listScheduled();
  const hasDate = (entries, date) =>
    entries.some(({ id }) => id.includes(date));
  const isPendingByDefault = date =>
    hasDate(scheduled, date) ||
    (getLocalTime(date, reminderHour) > now &&
      !hasDate(notifications.fired, date));
  const dates = listNotifiedDates(loans, today)
    .filter(isPending ?? isPendingByDefault)
    .slice(0, 50);
  const describeTime = time => (time < now + MINUTE_MS ? 'late' : time);
  assertEqual(
    scheduled.map(({ fireAt }) => describeTime(fireAt)),
    dates.map(date => describeTime(getLocalTime(date, reminderHour))),
  );
  dates
    .slice(0, 10)
    .forEach((date, index) => assertContent(scheduled[index], date, loans));
  assertEqual(
    scheduled.slice(10).filter(({ body }) => !body.startsWith('Open LendTag')),
    [],
  );
  notifications.tray.forEach(entry => assertContent(entry, today, loans));
  assertReminderRows(context, loans, reminderHour);
}
