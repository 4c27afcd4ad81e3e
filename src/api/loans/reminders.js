import {
  countMissingReminders,
  deleteReminders,
  insertMissingReminders,
  selectDueBorrowers,
  selectDueItems,
  selectLoanGroups,
} from '../../db/reminders';
import {
  DETAILED_DAY_COUNT,
  getNotificationSlot,
  listReminderDays,
} from '../../domain/notificationPlan';
import { attemptTask } from '../../utils/async';
import { refreshPermission } from '../preferences/permissions';
import { updateScheduler, updateTray } from '../support/notificationScheduler';
import { getToday } from '../support/time';

/** Adds `borrowers` to each day and, where it has only one, that one's `items`. */
async function readDayDetails(execute, days) {
  const getDayRows = (rows, day) => rows.filter(row => row.date === day.date);
  const borrowers = await selectDueBorrowers(
    execute,
    days.map(day => day.date),
  );
  const items = await selectDueItems(
    execute,
    days
      .filter(day => getDayRows(borrowers, day).length === 1)
      .map(day => day.date),
  );
  return days.map(day => ({
    ...day,
    borrowers: getDayRows(borrowers, day),
    items: getDayRows(items, day),
  }));
}

function readLoans(context) {
  return context.database.runQuery(async execute => {
    const loanGroups = await selectLoanGroups(execute);
    const days = listReminderDays(loanGroups, getToday(context));
    return {
      loanGroups,
      missingReminderCount: await countMissingReminders(execute),
      reminderDays: [
        ...(await readDayDetails(execute, days.slice(0, DETAILED_DAY_COUNT))),
        ...days.slice(DETAILED_DAY_COUNT),
      ],
    };
  });
}

async function updateReminderRows(
  { database, state },
  { loanGroups, missingReminderCount },
) {
  const schedules = loanGroups.map(({ dueDate, fireAt: storedFireAt }) => {
    const slot = getNotificationSlot(dueDate, state.settings);
    const fireAt = new Date(slot.fireAt).toISOString();
    const isStale = storedFireAt !== null && storedFireAt !== fireAt;
    return { dueDate, notificationId: slot.id, fireAt, isStale };
  });
  const staleDates = schedules
    .filter(schedule => schedule.isStale)
    .map(schedule => schedule.dueDate);
  if (staleDates.length > 0 || missingReminderCount > 0) {
    await database.runTransaction(async execute => {
      await deleteReminders(execute, staleDates);
      await insertMissingReminders(execute, schedules);
    });
  }
}

/**
 * Makes the Reminder table, the scheduler and the tray match the active loans.
 * Never rejects: returns whether it succeeded, and records a failure in
 * `context.state.haveRemindersFailed`.
 */
export function reconcileReminders(context) {
  return context.reminderMutex.runExclusive(async () => {
    let hasSucceeded = true;

    async function attemptStep(step) {
      const { logger } = context.services;
      if (!(await attemptTask(logger, 'reconcileReminders', step))) {
        hasSucceeded = false;
      }
    }

    await attemptStep(async () => {
      const loans = await readLoans(context);
      await attemptStep(() => updateReminderRows(context, loans));
      const status = await refreshPermission(context, 'notifications');
      const reminderDays = status === 'granted' ? loans.reminderDays : [];
      await attemptStep(() => updateScheduler(context, reminderDays));
      await updateTray(context, reminderDays);
    });
    context.updateState({ haveRemindersFailed: !hasSucceeded });
    return hasSucceeded;
  });
}
