import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { isCalendarDate } from '../../domain/dueDates';
import { checkoutSchema, parseValues } from '../../domain/schemas';
import { createCellError } from './cells';
import { toHeaderKey } from './columns';

// Sheets are not part of a backup, so nothing would reserve a pending item.
const RESTORED_STATUSES = new Map([
  ['available', 'available'],
  ['pending', 'available'],
  ['checkedout', 'checked_out'],
  ['retired', 'retired'],
]);

// parseISO alone accepts "2027" and reads a malformed offset as UTC.
const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d(?::?\d\d)?)?)?$/;

const borrowerSchema = checkoutSchema.pick(['borrower']);

function parseTimestamp(field, text) {
  const calendarDate = TIMESTAMP_PATTERN.exec(text)?.[1] ?? '';
  const instant = parseISO(text);
  if (!isCalendarDate(calendarDate) || !isValid(instant)) {
    throw createCellError(
      field,
      text,
      `can't be read. In the ${field} column, write it as year-month-day, like 2027-01-31.`,
    );
  }
  return { calendarDate, instant };
}

function parseLoan(values) {
  const blankField = Object.keys(values).find(field => values[field] === '');
  if (blankField) {
    throw createCellError(
      blankField,
      '',
      `is required for a checked-out item. Fill in the ${blankField} column, or change the status to available.`,
    );
  }
  const { instant } = parseTimestamp('checkedOutAt', values.checkedOutAt);
  return {
    borrower: parseValues(borrowerSchema, values).borrower,
    checkedOutAt: instant.toISOString(),
    dueDate: parseTimestamp('dueAt', values.dueAt).calendarDate,
  };
}

/** Converts the text of BACKUP_FIELDS to `{ status }` or `{ status, loan }`. */
export function parseBackupState({ status: statusText, ...loanValues }) {
  // A row that was added to the backup by hand has only the item's columns.
  if (statusText === '' && !Object.values(loanValues).some(Boolean)) {
    return { status: 'available' };
  }
  const status = RESTORED_STATUSES.get(toHeaderKey(statusText));
  if (!status) {
    const problem = statusText ? "isn't known" : 'is missing';
    throw createCellError(
      'status',
      statusText,
      `${problem}. Use available, pending, checked_out or retired.`,
    );
  }
  return status === 'checked_out'
    ? { status, loan: parseLoan(loanValues) }
    : { status };
}
