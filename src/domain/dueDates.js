import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** The local calendar date, YYYY-MM-DD, of a Date or epoch milliseconds. */
export function toCalendarDate(time) {
  return formatISO(time, { representation: 'date' });
}

/** The Date at `hour` local time on `calendarDate`. */
export function toLocalDate(calendarDate, hour = 12) {
  const [year, month, day] = calendarDate.split('-').map(Number);
  return new Date(year, month - 1, day, hour);
}

/** A Date that stands for `hour` alone, on a day without a clock change. */
export function toTimeOfDay(hour) {
  return toLocalDate('2024-07-01', hour);
}

export function isCalendarDate(text) {
  return (
    CALENDAR_DATE_PATTERN.test(text) &&
    toCalendarDate(toLocalDate(text)) === text
  );
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(toLocalDate(calendarDate), dayCount));
}

export function countCalendarDays(startDate, endDate) {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** The last instant of `dueDate` in the device's time zone, as a Date. */
export function getDueAt(dueDate) {
  // A clock change can skip or repeat 23:59, so count back from midnight.
  return new Date(toLocalDate(dueDate, 24).getTime() - 1);
}

/** `dueAt` as files state it: ISO 8601 with the local offset. */
export function formatDueAt(dueDate) {
  return formatISO(getDueAt(dueDate));
}

export function isOverdue(dueDate, today) {
  return dueDate < today;
}
