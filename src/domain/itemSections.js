import { formatNumber, joinDetails } from '../utils/text';
import { addCalendarDays } from './dueDates';

const UPCOMING_DAY_COUNT = 7;

export const UNTITLED_SECTION = { key: 'untitled' };

export function isLoanFilter(filter) {
  return filter === 'checked_out' || filter === 'overdue';
}

/** The filter whose first screen has what a notification or the banner names. */
export function getReminderFilter(counts) {
  return counts.dueToday > 0 ? 'checked_out' : 'overdue';
}

/** The sections of Checked out. Each has the due dates `after` to `before`, exclusive. */
export function listDueSections(today) {
  const getDate = dayCount => addCalendarDays(today, dayCount);
  return [
    {
      key: 'today',
      title: 'Due today',
      after: getDate(-1),
      before: getDate(1),
    },
    { key: 'overdue', title: 'Overdue', before: today },
    {
      key: 'upcoming',
      title: `Next ${UPCOMING_DAY_COUNT} days`,
      after: today,
      before: getDate(UPCOMING_DAY_COUNT + 1),
    },
    { key: 'later', title: 'Later', after: getDate(UPCOMING_DAY_COUNT) },
  ];
}

/** Partial matches need a heading only if better ones precede them. */
export function getMatchSection(rank, sectionIndex) {
  return rank === 'partial' && sectionIndex > 0
    ? { key: 'other', title: 'Other matches' }
    : UNTITLED_SECTION;
}

/** "Due today · 3". */
export function formatSectionTitle({ title, rowCount }) {
  return joinDetails([title, formatNumber(rowCount)]);
}
