import { formatCount } from '../utils/text';
import { countCalendarDays, toCalendarDate, toLocalDate } from './dueDates';

const MINUTE_MS = 60000;
const DAY_AND_MONTH = { day: 'numeric', month: 'short' };
const FORMAT_OPTIONS = {
  date: DAY_AND_MONTH,
  dateWithYear: { ...DAY_AND_MONTH, year: 'numeric' },
  weekday: { ...DAY_AND_MONTH, weekday: 'short' },
  weekdayWithYear: { ...DAY_AND_MONTH, weekday: 'short', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
};

const formatters = {};
const dateLabels = {};

// A formatter is slow to create and keeps the time zone that it was created
// in, so each is cached in UTC and given the local wall-clock time.
function formatLocalTime(formatName, date) {
  formatters[formatName] ??= new Intl.DateTimeFormat(undefined, {
    ...FORMAT_OPTIONS[formatName],
    timeZone: 'UTC',
  });
  return formatters[formatName].format(
    date.getTime() - date.getTimezoneOffset() * MINUTE_MS,
  );
}

function formatCalendarDate(formatName, calendarDate, today) {
  const isSameYear = calendarDate.slice(0, 4) === today?.slice(0, 4);
  const fullFormatName = isSameYear ? formatName : `${formatName}WithYear`;
  const key = `${fullFormatName} ${calendarDate}`;
  dateLabels[key] ??= formatLocalTime(
    fullFormatName,
    toLocalDate(calendarDate),
  );
  return dateLabels[key];
}

/** "14 Jan" in the device's locale, with the year unless it is `today`'s. */
export function formatDate(calendarDate, today) {
  return formatCalendarDate('date', calendarDate, today);
}

/** As `formatDate`, with the weekday: "Thu 14 Jan". */
export function formatWeekdayDate(calendarDate, today) {
  return formatCalendarDate('weekday', calendarDate, today);
}

export function formatTime(time) {
  return formatLocalTime('time', new Date(time));
}

const RELATIVE_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function formatRelativeDate(calendarDate, today) {
  return (
    RELATIVE_DAYS[countCalendarDays(today, calendarDate)] ??
    formatDate(calendarDate, today)
  );
}

/** "today 9:12" or "28 Dec 8:05". */
export function formatDateTime(time, today) {
  const calendarDate = toCalendarDate(new Date(time));
  return `${formatRelativeDate(calendarDate, today)} ${formatTime(time)}`;
}

/** "Due tomorrow", "Due 21 Jan" or "3 days overdue". */
export function describeDueDate(dueDate, today) {
  const overdueDayCount = countCalendarDays(dueDate, today);
  return overdueDayCount > 0
    ? `${formatCount(overdueDayCount, 'day')} overdue`
    : `Due ${formatRelativeDate(dueDate, today)}`;
}
