import { CONDITION_LABELS } from './conditions';
import { describeDueDate, formatDate, formatDateTime } from './dateLabels';
import { isOverdue, toCalendarDate } from './dueDates';

const COORDINATE_DIGIT_COUNT = 4;

/** The typed location, or else the coordinates, or null. */
export function describeLocation({ locationText, lat, lng }) {
  if (locationText || lat === null) {
    return locationText;
  }
  return [lat, lng]
    .map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT))
    .join(', ');
}

function describeTransaction(title, row, today) {
  return {
    title: `${title} ${row.borrower}`,
    details: row.undoneAt
      ? [`undone ${formatDateTime(row.undoneAt, today)}`]
      : [
          describeLocation(row),
          row.dueDate && `Due ${formatDate(row.dueDate, today)}`,
          row.sheetNumber,
          row.note,
        ],
    condition:
      (row.type === 'check_in' || row.condition !== 'ok') && row.condition,
  };
}

function describeDueDateChange({ at, previousValue, value }, today) {
  const changeDate = toCalendarDate(new Date(at));
  return {
    title: `Due date changed to ${formatDate(value, today)}`,
    details: [`was ${formatDate(previousValue, today)}`],
    lateness:
      isOverdue(previousValue, changeDate) &&
      describeDueDate(previousValue, changeDate),
  };
}

const DESCRIBERS_BY_TYPE = {
  check_out: (row, today) => describeTransaction('Checked out to', row, today),
  check_in: (row, today) => describeTransaction('Checked in from', row, today),
  due_date: describeDueDateChange,
  borrower: row => ({
    title: `Borrower changed to ${row.value}`,
    details: [`was ${row.previousValue}`],
  }),
  condition: row => ({
    title: 'Condition changed',
    details: [`was ${CONDITION_LABELS[row.previousValue]}`, row.note],
    condition: row.value,
  }),
  lost: row => ({
    title: 'Marked as lost',
    details: [`was with ${row.previousValue}`],
  }),
  found: row => ({
    title: 'Found and restored',
    details: [`was lost with ${row.previousValue}`],
  }),
  loss_undone: row => ({
    title: `Back on loan to ${row.previousValue}`,
    details: ['was marked as lost by mistake'],
  }),
};

/**
 * A transaction or a correction as `{ title, details }`, with the `condition` that
 * it recorded and the `lateness` of an extended loan where they apply.
 */
export function describeHistoryRow(row, today) {
  return DESCRIBERS_BY_TYPE[row.type](row, today);
}
