import { MAX_NAMED_COUNT } from '../domain/notificationText';
import { executeWhereIn, executeWithValues } from './statements';

// COUNT(*) of a whole table reads its pages, not its rows.
const MISSING_REMINDER_COUNT = `(SELECT COUNT(*) FROM active_loans)
  - (SELECT COUNT(*) FROM reminders)`;

/**
 * The active loans by ascending due date. A group's `fireAt` is the time that
 * all of its Reminder rows share, or null if it has none.
 */
export function selectLoanGroups(execute) {
  return execute(
    `SELECT due_date AS dueDate, COUNT(*) AS loanCount,
        (SELECT fire_at FROM active_loans loans CROSS JOIN reminders USING (item_id)
          WHERE loans.due_date = grouped.due_date LIMIT 1) AS fireAt
      FROM active_loans grouped GROUP BY due_date ORDER BY due_date`,
  );
}

export async function countMissingReminders(execute) {
  const [{ count }] = await execute(
    `SELECT ${MISSING_REMINDER_COUNT} AS count`,
  );
  return count;
}

export function deleteReminders(execute, dueDates) {
  return executeWhereIn(
    execute,
    `DELETE FROM reminders WHERE
      (SELECT due_date FROM active_loans WHERE item_id = reminders.item_id) IN`,
    dueDates,
  );
}

/** `schedules` has a `{ dueDate, notificationId, fireAt }` for each due date. */
export function insertMissingReminders(execute, schedules) {
  // New loans have the highest rowids, so LIMIT ends the scan after them.
  return executeWithValues(
    execute,
    schedules.map(schedule => ({
      due_date: schedule.dueDate,
      notification_id: schedule.notificationId,
      fire_at: schedule.fireAt,
    })),
    (columnList, values) => `INSERT INTO reminders
        (item_id, transaction_id, notification_id, fire_at)
      WITH schedules ${columnList} AS (${values})
      SELECT item_id, transaction_id, notification_id, fire_at
      FROM (SELECT item_id, transaction_id, due_date FROM active_loans loans
        WHERE NOT EXISTS (SELECT 1 FROM reminders WHERE item_id = loans.item_id)
        ORDER BY rowid DESC LIMIT ${MISSING_REMINDER_COUNT})
      JOIN schedules USING (due_date)`,
  );
}

/** Runs `sql` with `dates` as the table `days (date)`. */
async function selectForDates(execute, dates, sql) {
  return dates.length === 0
    ? []
    : execute(
        `WITH days (date) AS (VALUES ${dates.map(() => '(?)')}) ${sql}`,
        dates,
      );
}

/**
 * For each of `dates`, the borrowers whose loans came due most recently, as
 * `{ date, name, loanCount }`, where `loanCount` is their loans due by `date`.
 */
export function selectDueBorrowers(execute, dates) {
  const dueLoans = `FROM active_loans
    WHERE borrower_key = borrowers.borrower_key AND due_date <= days.date`;
  return selectForDates(
    execute,
    dates,
    `SELECT date, name, (SELECT COUNT(*) ${dueLoans}) AS loanCount
      FROM days CROSS JOIN borrowers ON borrowers.borrower_key IN
        (SELECT DISTINCT borrower_key
          FROM active_loans INDEXED BY active_loans_by_due_date
          WHERE due_date <= days.date
          ORDER BY due_date DESC LIMIT ${MAX_NAMED_COUNT})
      ORDER BY (SELECT MAX(due_date) ${dueLoans}) DESC, loanCount DESC,
        borrowers.borrower_key`,
  );
}

/** As `selectDueBorrowers`, for items: `{ date, name, assetTag }`. */
export function selectDueItems(execute, dates) {
  return selectForDates(
    execute,
    dates,
    `SELECT date, name, asset_tag AS assetTag
      FROM days CROSS JOIN active_loans loans ON loans.item_id IN
        (SELECT item_id FROM active_loans WHERE due_date <= days.date
          ORDER BY due_date DESC, sort_key LIMIT ${MAX_NAMED_COUNT})
      CROSS JOIN items ON items.id = loans.item_id
      ORDER BY loans.due_date DESC, loans.sort_key`,
  );
}
