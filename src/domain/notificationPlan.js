import { MAX_NOTIFICATION_COUNT } from '../config/limits';
import {
  addCalendarDays,
  countCalendarDays,
  isOverdue,
  toCalendarDate,
  toLocalDate,
} from './dueDates';
import {
  createContent,
  FIXED_CONTENT,
  hasSameContent,
} from './notificationText';

const DAILY_REPEAT_COUNT = 7;
const WEEKLY_REPEAT_COUNT = 12;

// Days after the due date on which an unreturned loan is notified.
const REPEAT_OFFSETS = [
  ...Array.from({ length: DAILY_REPEAT_COUNT + 1 }, (_, index) => index),
  ...Array.from(
    { length: WEEKLY_REPEAT_COUNT },
    (_, index) => DAILY_REPEAT_COUNT + 7 * (index + 1),
  ),
];

const DETAILED_NOTIFICATION_COUNT = 10;

// Today's notification may have been delivered and, after travel, tomorrow's.
const SPARE_DAY_COUNT = 2;

/** How many reminder days need their `borrowers` and `items`. */
export const DETAILED_DAY_COUNT = DETAILED_NOTIFICATION_COUNT + SPARE_DAY_COUNT;

// A late notification needs a time that is still in the future when it reaches
// the scheduler.
const LATE_DELAY_MS = 10000;

/** The id and time that all reminders of `calendarDate` share. Ids sort by date. */
export function getNotificationSlot(calendarDate, { reminderHour }) {
  return {
    id: `reminder-${calendarDate}`,
    fireAt: toLocalDate(calendarDate, reminderHour).getTime(),
  };
}

/** The repeats of an overdue loan start again from `today`. */
function listReminderDates(dueDates, today) {
  const startOffsets = new Set(
    dueDates.map(dueDate =>
      isOverdue(dueDate, today) ? 0 : countCalendarDays(today, dueDate),
    ),
  );
  const offsets = new Set(
    [...startOffsets].flatMap(start =>
      REPEAT_OFFSETS.map(offset => start + offset),
    ),
  );
  return [...offsets]
    .sort((left, right) => left - right)
    .slice(0, MAX_NOTIFICATION_COUNT + SPARE_DAY_COUNT)
    .map(offset => addCalendarDays(today, offset));
}

/**
 * The earliest days, from `today`, that have a notification, as
 * `{ date, dueCount, overdueCount }`. `loanGroups` is the active loans by
 * ascending due date: `{ dueDate, loanCount }`.
 */
export function listReminderDays(loanGroups, today) {
  const dueDates = loanGroups.map(group => group.dueDate);
  let groupIndex = 0;
  let overdueCount = 0;
  return listReminderDates(dueDates, today).map(date => {
    while (groupIndex < dueDates.length && dueDates[groupIndex] < date) {
      overdueCount += loanGroups[groupIndex].loanCount;
      groupIndex += 1;
    }
    const dueCount =
      dueDates[groupIndex] === date ? loanGroups[groupIndex].loanCount : 0;
    return { date, dueCount, overdueCount };
  });
}

/** False once the slot's day has been notified, even at another hour. */
function isUpcoming({ id, fireAt }, { now, lastDeliveredId = '' }) {
  return fireAt > now && id > lastDeliveredId;
}

/** `inputs` is `{ settings, now, lastDeliveredId }`. */
export function getNextReminderTime(dueDate, inputs) {
  return listReminderDates([dueDate], toCalendarDate(inputs.now))
    .map(date => getNotificationSlot(date, inputs.settings))
    .find(slot => isUpcoming(slot, inputs)).fireAt;
}

/** The latest of the `recorded` slots that came due and left the scheduler. */
export function findLastDelivered(recorded, scheduled, now) {
  return recorded.findLast(
    ({ id, fireAt }) =>
      fireAt <= now && !scheduled.some(existing => existing.id === id),
  );
}

/**
 * Returns the earliest notifications, at most one per day. Today's has a past
 * `fireAt` if its hour has come while the system still holds it in `scheduled`.
 */
function planNotifications({ reminderDays, scheduled, ...inputs }) {
  const today = toCalendarDate(inputs.now);
  return reminderDays
    .map(day => ({ day, slot: getNotificationSlot(day.date, inputs.settings) }))
    .filter(
      ({ day, slot }) =>
        isUpcoming(slot, inputs) ||
        (day.date === today && scheduled.some(({ id }) => id === slot.id)),
    )
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map(({ day, slot }, index) => ({
      ...slot,
      ...(index < DETAILED_NOTIFICATION_COUNT
        ? createContent(day)
        : FIXED_CONTENT),
    }));
}

/**
 * Compares the plan with the `scheduled` notifications. `areAlarmsTrusted` is
 * false when the system may list alarms that it has dropped.
 */
export function planSchedulerChanges({ areAlarmsTrusted, ...inputs }) {
  const { scheduled, now } = inputs;
  const unplannedById = new Map(scheduled.map(entry => [entry.id, entry]));
  const missingNotifications = planNotifications(inputs).flatMap(planned => {
    const existing = unplannedById.get(planned.id);
    unplannedById.delete(planned.id);
    const isLate = planned.fireAt <= now;
    const fireAt = isLate ? now + LATE_DELAY_MS : planned.fireAt;
    const isScheduled =
      areAlarmsTrusted &&
      existing &&
      hasSameContent(existing, planned) &&
      (isLate ? existing.fireAt <= fireAt : existing.fireAt === fireAt);
    return isScheduled ? [] : [{ ...planned, fireAt }];
  });
  return { obsoleteIds: [...unplannedById.keys()], missingNotifications };
}

/**
 * Leaves at most the newest of the `delivered` notifications in the tray, with
 * the text that is true at `now`.
 */
export function planTrayChanges({ delivered, reminderDays, now }) {
  const today = toCalendarDate(now);
  const day = reminderDays.find(({ date }) => date === today);
  const obsoleteIds = delivered.map(({ id }) => id).sort();
  if (!day || delivered.length === 0) {
    return { obsoleteIds, replacement: null };
  }
  const current = { id: obsoleteIds.pop(), fireAt: now, ...createContent(day) };
  const newest = delivered.find(({ id }) => id === current.id);
  return {
    obsoleteIds,
    replacement: hasSameContent(newest, current) ? null : current,
  };
}
