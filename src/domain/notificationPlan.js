import { MAX_NOTIFICATION_COUNT } from '../config/limits';
import { formatCount, formatNumber, truncateText } from '../utils/text';
import {
  addCalendarDays,
  isOverdue,
  toCalendarDate,
  toLocalDate,
} from './dueDates';

/** How many loans a notification names before it counts the rest. */
export const NAMED_LOAN_COUNT = 3;

const MAX_NAMED_TEXT_LENGTH = 40;

// A rewritten late notification needs a time that is still in the future when
// it reaches the scheduler.
const LATE_REWRITE_DELAY_MS = 10000;

/** The id and time that all reminders of `calendarDate` share. */
export function getNotificationSlot(calendarDate, { reminderHour }) {
  return {
    id: `reminder-${calendarDate}`,
    fireAt: toLocalDate(calendarDate, reminderHour).getTime(),
  };
}

/** The dates, past ones included, whose notification covers `dueDate`. */
function getNotificationDates(dueDate, settings, now) {
  const today = toCalendarDate(now);
  if (!isOverdue(dueDate, today)) {
    return [dueDate, addCalendarDays(dueDate, 1)];
  }
  const isBeforeHour = now < getNotificationSlot(today, settings).fireAt;
  return [isBeforeHour ? today : addCalendarDays(today, 1)];
}

export function getNextReminderTime(dueDate, settings, now) {
  return getNotificationDates(dueDate, settings, now)
    .map(date => getNotificationSlot(date, settings).fireAt)
    .find(fireAt => fireAt > now);
}

function formatTitle(dueCount, overdueCount) {
  if (dueCount === 0) {
    return `${formatCount(overdueCount, 'item')} overdue`;
  }
  const dueTitle = `${formatCount(dueCount, 'item')} due today`;
  return overdueCount === 0
    ? dueTitle
    : `${dueTitle}, ${formatNumber(overdueCount)} overdue`;
}

function formatLoanLine({ name, assetTag, borrower }) {
  return [name, assetTag, borrower]
    .map(text => truncateText(text, MAX_NAMED_TEXT_LENGTH))
    .join(' · ');
}

/** The text for `calendarDate`, or null when nothing is due by then. */
function createContent(loanGroups, calendarDate) {
  const groups = loanGroups
    .filter(group => group.dueDate <= calendarDate)
    .reverse();
  if (groups.length === 0) {
    return null;
  }
  const loanCount = groups.reduce((sum, group) => sum + group.loanCount, 0);
  const dueCount = groups[0].dueDate === calendarDate ? groups[0].loanCount : 0;
  const lines = groups
    .slice(0, NAMED_LOAN_COUNT)
    .flatMap(group => group.namedLoans)
    .slice(0, NAMED_LOAN_COUNT)
    .map(formatLoanLine);
  if (loanCount > lines.length) {
    lines.push(`and ${formatNumber(loanCount - lines.length)} more`);
  }
  return {
    title: formatTitle(dueCount, loanCount - dueCount),
    body: lines.join('\n'),
  };
}

/**
 * Returns the earliest future notifications, at most one a day. `loanGroups`
 * is the active loans by ascending due date: `{ dueDate, loanCount, namedLoans }`.
 */
export function planNotifications({ loanGroups, settings, now }) {
  const dates = new Set(
    loanGroups.flatMap(group =>
      getNotificationDates(group.dueDate, settings, now),
    ),
  );
  return [...dates]
    .sort()
    .filter(date => getNotificationSlot(date, settings).fireAt > now)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map(date => ({
      ...getNotificationSlot(date, settings),
      ...createContent(loanGroups, date),
    }));
}

function hasSameContent(left, right) {
  return left.title === right.title && left.body === right.body;
}

/** Today's notification if its time has come but the system still holds it. */
function planLateNotification({ loanGroups, settings, now, scheduled }) {
  const today = toCalendarDate(now);
  const slot = getNotificationSlot(today, settings);
  const undelivered = scheduled.find(
    ({ id, fireAt }) => id === slot.id && fireAt <= now + LATE_REWRITE_DELAY_MS,
  );
  const content = createContent(loanGroups, today);
  if (!undelivered || !content || slot.fireAt > now) {
    return null;
  }
  return hasSameContent(undelivered, content)
    ? undelivered
    : { id: slot.id, fireAt: now + LATE_REWRITE_DELAY_MS, ...content };
}

/**
 * Compares the plan with the `scheduled` notifications. `areAlarmsTrusted` is
 * false when the system may list alarms that it has dropped.
 */
export function planSchedulerChanges({ areAlarmsTrusted, ...inputs }) {
  const { scheduled } = inputs;
  const planned = [planLateNotification(inputs), ...planNotifications(inputs)]
    .filter(Boolean)
    .slice(0, MAX_NOTIFICATION_COUNT);
  const isScheduled = notification =>
    scheduled.some(
      existing =>
        existing.id === notification.id &&
        existing.fireAt === notification.fireAt &&
        hasSameContent(existing, notification),
    );
  return {
    obsoleteIds: scheduled
      .map(({ id }) => id)
      .filter(id => !planned.some(notification => notification.id === id)),
    missingNotifications: planned.filter(
      notification => !areAlarmsTrusted || !isScheduled(notification),
    ),
  };
}
