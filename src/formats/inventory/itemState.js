import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { CONDITION_LABELS } from '../../domain/conditions';
import { isCalendarDate } from '../../domain/dueDates';
import { checkoutSchema, parseValues } from '../../domain/schemas';
import { createCellError } from './cells';
import { toHeaderKey } from './columns';

// Sheets are not part of an export, so nothing would reserve a pending item.
const RESTORED_STATUSES = new Map([
  ['available', 'available'],
  ['pending', 'available'],
  ['checkedout', 'checked_out'],
  ['retired', 'retired'],
]);

const CONDITIONS = new Map(
  Object.keys(CONDITION_LABELS).map(name => [toHeaderKey(name), name]),
);

// parseISO alone accepts "2027" and reads a malformed offset as UTC.
const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)(?:[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d(?::?\d\d)?)?)?$/;

const loanSchema = checkoutSchema.pick(['borrower', 'locationText', 'purpose']);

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

function parseLoan({ loanLocation, loanPurpose, ...values }) {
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
    ...parseValues(loanSchema, {
      borrower: values.borrower,
      locationText: loanLocation,
      purpose: loanPurpose,
    }),
    checkedOutAt: instant.toISOString(),
    dueDate: parseTimestamp('dueAt', values.dueAt).calendarDate,
  };
}

function parseStatus(text, loanValues) {
  // A row that was added to the export by hand has only the item's columns.
  if (text === '' && !Object.values(loanValues).some(Boolean)) {
    return 'available';
  }
  const status = RESTORED_STATUSES.get(toHeaderKey(text));
  if (!status) {
    const problem = text ? "isn't known" : 'is missing';
    throw createCellError(
      'status',
      text,
      `${problem}. Use available, pending, checked_out or retired.`,
    );
  }
  return status;
}

function parseCondition(text) {
  const condition = CONDITIONS.get(toHeaderKey(text || 'ok'));
  if (!condition) {
    throw createCellError(
      'condition',
      text,
      "isn't known. Use ok, damaged or missing_part.",
    );
  }
  return condition;
}

/** Converts the text of STATE_FIELDS to `{ status, condition, loan }`. */
export function parseItemState({ status, condition, ...loanValues }) {
  const state = {
    status: parseStatus(status, loanValues),
    condition: parseCondition(condition),
  };
  return state.status === 'checked_out'
    ? { ...state, loan: parseLoan(loanValues) }
    : state;
}

/** True if `cells`, valid or not, is a checked-out row of an inventory export. */
export function isLoanRow({ stateMapping }, cells) {
  const status = String(cells[stateMapping?.status] ?? '');
  return RESTORED_STATUSES.get(toHeaderKey(status)) === 'checked_out';
}
