import { NAMED_LOAN_COUNT } from '../domain/notificationPlan';
import { executeWhereIn, executeWithValues } from './statements';

/**
 * The active loans by ascending due date. A group's `fireAt` is the time on its
 * Reminder rows, or null unless every loan has a row and all rows agree.
 */
export async function selectLoanGroups(execute) {
  const groups = await execute(
    `SELECT loans.due_date AS dueDate, COUNT(*) AS loanCount,
        CASE WHEN COUNT(fire_at) = COUNT(*) AND MIN(fire_at) = MAX(fire_at)
          THEN MIN(fire_at) END AS fireAt
      FROM active_loans loans LEFT JOIN reminders USING (item_id)
      GROUP BY loans.due_date ORDER BY loans.due_date`,
  );
  const namedLoans = await execute(
    `SELECT dates.due_date AS dueDate, items.name AS name,
        items.asset_tag AS assetTag, checkouts.borrower AS borrower
      FROM (SELECT DISTINCT due_date FROM active_loans) dates
      CROSS JOIN active_loans loans ON loans.item_id IN
        (SELECT item_id FROM active_loans WHERE due_date = dates.due_date
          ORDER BY sort_key LIMIT ${NAMED_LOAN_COUNT})
      CROSS JOIN items ON items.id = loans.item_id
      CROSS JOIN item_transactions checkouts
        ON checkouts.sequence = loans.transaction_sequence
      ORDER BY loans.sort_key`,
  );
  const groupsByDate = new Map(
    groups.map(group => [group.dueDate, { ...group, namedLoans: [] }]),
  );
  namedLoans.forEach(loan =>
    groupsByDate.get(loan.dueDate).namedLoans.push(loan),
  );
  return [...groupsByDate.values()];
}

/** Rewrites the Reminder rows of each `{ dueDate, notificationId, fireAt }`. */
export async function replaceReminders(execute, schedules) {
  await executeWhereIn(
    execute,
    `DELETE FROM reminders WHERE
      (SELECT due_date FROM active_loans WHERE item_id = reminders.item_id) IN`,
    schedules.map(schedule => schedule.dueDate),
  );
  await executeWithValues(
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
      FROM schedules CROSS JOIN active_loans USING (due_date)`,
  );
}
