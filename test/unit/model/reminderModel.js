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

function getFutureDates(loans, reminderHour, now) {
  const isFuture = date => getLocalTime(date, reminderHour) > now;
  const today = getLocalDate(now);
  const dates = loans.flatMap(({ dueDate }) => [
    dueDate,
    shiftDate(dueDate, 1),
  ]);
  if (loans.some(({ dueDate }) => dueDate < today)) {
    dates.push(isFuture(today) ? today : shiftDate(today, 1));
  }
  return [...new Set(dates)].filter(isFuture).sort();
}

function assertContent({ title, body }, date, loans) {
  const coveredLoans = loans.filter(loan => loan.dueDate <= date);
  const dueCount = coveredLoans.filter(loan => loan.dueDate === date).length;
  const lines = body.split('\n').filter(line => !/^and \d+ more$/.test(line));
  const isCovered = line =>
    coveredLoans.some(
      loan => line.includes(loan.assetTag) && line.includes(loan.borrower),
    );
  const readCount = (pattern, text) => Number(pattern.exec(text)?.[1] ?? 0);
  assertEqual(
    {
      dueCount: readCount(/(\d+) items? due today/, title),
      overdueCount: readCount(/(\d+)(?: items?)? overdue/, title),
      listedCount: lines.length + readCount(/and (\d+) more$/, body),
      staleLines: lines.filter(line => !isCovered(line)),
    },
    {
      dueCount,
      overdueCount: coveredLoans.length - dueCount,
      listedCount: coveredLoans.length,
      staleLines: [],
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
 * Compares the Reminder table and the scheduler with `loans`, which are
 * `{ itemId, assetTag, borrower, dueDate }`. `hasLateNotification` expects
 * today's to be held although its hour has passed.
 */
export function assertReminders(
  context,
  { loans, reminderHour, hasLateNotification = false },
) {
  const now = context.services.clock.getTime();
  const scheduled = context.services.notifications.listScheduled();
  const lateDates = hasLateNotification ? [getLocalDate(now)] : [];
  const dates = [
    ...lateDates,
    ...getFutureDates(loans, reminderHour, now),
  ].slice(0, 50);
  const describeTime = time =>
    time < now + MINUTE_MS ? 'late' : new Date(time).toISOString();
  assertEqual(
    scheduled.map(({ fireAt }) => describeTime(fireAt)),
    dates.map(date => describeTime(getLocalTime(date, reminderHour))),
  );
  dates.forEach((date, index) => assertContent(scheduled[index], date, loans));
  assertReminderRows(context, loans, reminderHour);
}
