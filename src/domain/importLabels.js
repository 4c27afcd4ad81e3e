import { groupValues } from '../utils/arrays';
import {
  formatCount,
  formatList,
  joinDetails,
  truncateText,
} from '../utils/text';

const MAX_COLUMN_LIST_LENGTH = 1000;

function formatNonzeroCount(count, singular, plural) {
  return count > 0 && formatCount(count, singular, plural);
}

/** Accounts for every row with content: "3 valid rows · 1 error · 1 title row". */
export function describeRowCounts({ titleCount }, { items, errors }) {
  return joinDetails([
    formatCount(items.length, 'valid row'),
    formatCount(errors.length, 'error'),
    formatNonzeroCount(titleCount, 'title row'),
  ]);
}

/** "2 active loans and 1 retired item", or undefined if there are neither. */
function describeRestoredState({ loanCount, retiredCount }) {
  const phrases = [
    formatNonzeroCount(loanCount, 'active loan'),
    formatNonzeroCount(retiredCount, 'retired item'),
  ];
  return formatList(phrases.filter(Boolean));
}

/** Says in which status the new items of `preview` arrive. */
export function describeNewItems({ stateMapping }, preview) {
  const restoredState = describeRestoredState(preview);
  const statuses = restoredState
    ? `This file restores ${restoredState}. Other new items arrive as available.`
    : 'New items arrive as available.';
  return stateMapping
    ? `${statuses} Only a backup has the history, sheets and reservations.`
    : statuses;
}

/** Names the columns that feed no field, or returns null if there are none. */
export function describeUnusedColumns(
  { columns, stateMapping },
  columnMapping,
) {
  const usedIndexes = Object.values({ ...columnMapping, ...stateMapping });
  const labels = columns
    .filter(({ index }) => !usedIndexes.includes(index))
    .map(({ label }) => label);
  const labelList = truncateText(labels.join(', '), MAX_COLUMN_LIST_LENGTH);
  return labels.length > 0
    ? `${formatCount(labels.length, 'column')} left out: ${labelList}`
    : null;
}

/** A sentence for each reason why loans of a preview or summary are not restored. */
export function describeSkippedLoans({ existingLoanCount, errors }) {
  return [
    [
      existingLoanCount,
      'the tag is already in the inventory, and an import never changes the status or loan of an existing item',
    ],
    [errors.filter(error => error.hasLoan).length, 'the row has an error'],
  ]
    .filter(([count]) => count > 0)
    .map(
      ([count, reason]) =>
        `${formatCount(
          count,
          'loan is',
          'loans are',
        )} not restored: ${reason}.`,
    );
}

/** What an import did besides creating items, one line for each outcome. */
export function describeOutcomes(summary) {
  const { existingCount, changedCount, titleCount, errors } = summary;
  const isUpdate = summary.duplicatePolicy === 'update';
  const updatedCount = isUpdate ? changedCount : 0;
  const restoredState = describeRestoredState(summary);
  const lines = [
    [updatedCount, 'existing item', 'updated'],
    [
      existingCount - updatedCount,
      'existing item',
      isUpdate ? 'unchanged' : 'skipped',
    ],
    [errors.length, 'row', 'with errors left out'],
    [titleCount, 'title row', 'left out'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun, outcome]) => `${formatCount(count, noun)} ${outcome}`);
  return restoredState ? [`${restoredState} restored`, ...lines] : lines;
}

/** Ascending `rowNumbers` as `['2–5', '9']`. */
function formatRowRanges(rowNumbers) {
  const ranges = [];
  for (const rowNumber of rowNumbers) {
    if (ranges.at(-1)?.end === rowNumber - 1) {
      ranges.at(-1).end = rowNumber;
    } else {
      ranges.push({ start: rowNumber, end: rowNumber });
    }
  }
  return ranges.map(({ start, end }) =>
    start === end ? `${start}` : `${start}–${end}`,
  );
}

/**
 * Returns `{ label, message, rowRanges }` for each cause of `errors`. A cause
 * with one row quotes its value and has no `rowRanges`.
 */
export function groupRowErrors(errors) {
  const errorsByCause = groupValues(errors, error => error.groupMessage);
  return [...errorsByCause].map(([message, group]) =>
    group.length === 1
      ? { label: `Row ${group[0].rowNumber}`, message: group[0].message }
      : {
          label: formatCount(group.length, 'row'),
          message,
          rowRanges: formatRowRanges(group.map(error => error.rowNumber)),
        },
  );
}
