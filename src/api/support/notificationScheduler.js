import {
  replaceNotificationSlots,
  selectNotificationSlots,
} from '../../db/notificationSlots';
import {
  findLastDelivered,
  planSchedulerChanges,
  planTrayChanges,
} from '../../domain/notificationPlan';

async function recordSlots({ database }, fireTimesById, previousSlots) {
  const slots = [...fireTimesById.keys()]
    .sort()
    .map(id => ({ id, fireAt: fireTimesById.get(id) }));
  if (JSON.stringify(slots) !== JSON.stringify(previousSlots)) {
    await database.runTransaction(execute =>
      replaceNotificationSlots(execute, slots),
    );
  }
}

/** Returns false if the time of a notification passed before it was scheduled. */
async function applyPlan(context, reminderDays) {
  const { clock, notifications } = context.services;
  const recordedSlots = await context.database.runQuery(
    selectNotificationSlots,
  );
  const scheduled = await notifications.getScheduledNotifications();
  const now = clock.getTime();
  const lastDelivered = findLastDelivered(recordedSlots, scheduled, now);
  context.updateState({ lastDeliveredId: lastDelivered?.id });
  const { obsoleteIds, missingNotifications } = planSchedulerChanges({
    reminderDays,
    scheduled,
    settings: context.state.settings,
    now,
    lastDeliveredId: lastDelivered?.id,
    areAlarmsTrusted: context.areAlarmsTrusted,
  });
  const fireTimesById = new Map(
    [lastDelivered, ...scheduled]
      .filter(Boolean)
      .map(({ id, fireAt }) => [id, fireAt]),
  );
  // The first failure ends the run: each further call could wait for a timeout.
  try {
    for (const id of obsoleteIds) {
      await notifications.cancelNotification(id);
      fireTimesById.delete(id);
    }
    for (const notification of missingNotifications) {
      if (notification.fireAt <= clock.getTime()) {
        return false;
      }
      await notifications.scheduleNotification(notification);
      fireTimesById.set(notification.id, notification.fireAt);
    }
  } finally {
    await recordSlots(context, fireTimesById, recordedSlots);
  }
  context.areAlarmsTrusted = true;
  return true;
}

export async function updateScheduler(context, reminderDays) {
  if (!(await applyPlan(context, reminderDays))) {
    // The second plan treats that notification as late.
    await applyPlan(context, reminderDays);
  }
}

export async function updateTray({ services }, reminderDays) {
  const { clock, notifications } = services;
  const { obsoleteIds, replacement } = planTrayChanges({
    delivered: await notifications.getDeliveredNotifications(),
    reminderDays,
    now: clock.getTime(),
  });
  for (const id of obsoleteIds) {
    await notifications.dismissDeliveredNotification(id);
  }
  if (replacement) {
    await notifications.replaceDeliveredNotification(replacement);
  }
}
