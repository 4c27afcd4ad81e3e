import { replaceReminders, selectLoanGroups } from '../../db/reminders';
import {
  getNotificationSlot,
  planSchedulerChanges,
} from '../../domain/notificationPlan';
import { attemptTask } from '../../utils/async';
import { refreshPermission } from '../preferences/permissions';
import { getToday } from '../support/time';

/** Runs every task even if one fails, then throws the first error. */
async function runAllTasks(tasks) {
  const errors = [];
  for (const task of tasks) {
    await task().catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function updateReminderRows({ database }, loanGroups, settings) {
  const staleSchedules = loanGroups.flatMap(group => {
    const slot = getNotificationSlot(group.dueDate, settings);
    const fireAt = new Date(slot.fireAt).toISOString();
    return fireAt === group.fireAt
      ? []
      : [{ dueDate: group.dueDate, notificationId: slot.id, fireAt }];
  });
  if (staleSchedules.length > 0) {
    await database.runTransaction(execute =>
      replaceReminders(execute, staleSchedules),
    );
  }
}

/** Returns false if the time of a notification passed before it was scheduled. */
async function applyPlan(context, loanGroups, settings) {
  const { clock, notifications } = context.services;
  const { obsoleteIds, missingNotifications } = planSchedulerChanges({
    scheduled: await notifications.getScheduledNotifications(),
    loanGroups,
    settings,
    now: clock.getTime(),
    areAlarmsTrusted: context.areAlarmsTrusted,
  });
  let isComplete = true;
  await runAllTasks([
    ...obsoleteIds.map(id => () => notifications.cancelNotification(id)),
    ...missingNotifications.map(notification => async () => {
      if (notification.fireAt > clock.getTime()) {
        await notifications.scheduleNotification(notification);
      } else {
        isComplete = false;
      }
    }),
  ]);
  context.areAlarmsTrusted = true;
  return isComplete;
}

async function updateNotifications(context, loanGroups, settings) {
  const status = await refreshPermission(context, 'notifications');
  const notifiedGroups = status === 'granted' ? loanGroups : [];
  if (!(await applyPlan(context, notifiedGroups, settings))) {
    // The second plan treats that notification as late, and rewrites it.
    await applyPlan(context, notifiedGroups, settings);
  }
  const today = getToday(context);
  if (loanGroups.every(group => group.dueDate > today)) {
    await context.services.notifications.dismissDeliveredNotifications();
  }
}

/**
 * Makes the Reminder table and the system's notifications match the active
 * loans. Never rejects: returns whether it succeeded, and records a failure in
 * `context.state.haveRemindersFailed`.
 */
export function reconcileReminders(context) {
  return context.reminderMutex.runExclusive(async () => {
    const hasSucceeded = await attemptTask(
      context.services.logger,
      'reconcileReminders',
      async () => {
        const loanGroups = await context.database.runQuery(selectLoanGroups);
        const { settings } = context.state;
        await runAllTasks([
          () => updateReminderRows(context, loanGroups, settings),
          () => updateNotifications(context, loanGroups, settings),
        ]);
      },
    );
    context.updateState({ haveRemindersFailed: !hasSucceeded });
    return hasSucceeded;
  });
}
