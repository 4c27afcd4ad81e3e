import { AppError } from '../../domain/AppError';
import { truncateText } from '../../utils/text';
import { FIELD_LABELS } from './columns';
import { ROUNDED_NUMBER_PATTERN, unescapeCell } from './formulaEscape';

const IDENTIFIER_FIELDS = ['assetTag', 'serial'];
const MAX_EXCERPT_LENGTH = 40;

export function isFilledCell(cell) {
  return typeof cell === 'string' ? cell.trim() !== '' : cell !== null;
}

/** The number of cells up to and including the last non-blank one. */
export function getFilledWidth(cells) {
  return cells.findLastIndex(isFilledCell) + 1;
}

/** Numbers `records` from `firstRowNumber` and drops the blank ones. */
export function toFilledRows(records, firstRowNumber) {
  return records
    .map((cells, index) => ({ rowNumber: firstRowNumber + index, cells }))
    .filter(({ cells }) => cells.some(isFilledCell));
}

/** A short single-line form of a cell, to show to the custodian. */
export function formatExcerpt(cell) {
  const text = typeof cell === 'string' ? cell.trim() : JSON.stringify(cell);
  return truncateText(text, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
}

/**
 * A row error that reads: label, quoted `text` unless blank, `problem`.
 * `details.groupMessage` omits the text, so rows with one cause share it.
 */
export function createCellError(field, text, problem) {
  const label = FIELD_LABELS[field];
  return new AppError(
    `Invalid cell: field=${field}`,
    `${label}${text && ` "${formatExcerpt(text)}"`} ${problem}`,
    { groupMessage: `${label} ${problem}` },
  );
}

function convertJsonValue(field, value) {
  if (typeof value === 'object') {
    throw createCellError(
      field,
      '',
      'holds a list or a group of values. Write it as one text in quotes.',
    );
  }
  // JSON.parse rounds integers above 2^53 and reads the tag 1.10 as 1.1.
  const mayHaveLostDigits =
    typeof value === 'number' &&
    (Math.abs(value) > Number.MAX_SAFE_INTEGER ||
      (IDENTIFIER_FIELDS.includes(field) && !Number.isInteger(value)));
  if (mayHaveLostDigits) {
    throw createCellError(
      field,
      '',
      "is written as a number whose digits can't all be kept. Put it in quotes.",
    );
  }
  return String(value);
}

function readCell({ format, stateMapping }, field, cell) {
  if (typeof cell !== 'string') {
    return convertJsonValue(field, cell);
  }
  const text = cell.trim();
  // A JSON export has no escapes and has not passed through a spreadsheet.
  if (format === 'json' && stateMapping) {
    return text;
  }
  if (IDENTIFIER_FIELDS.includes(field) && ROUNDED_NUMBER_PATTERN.test(text)) {
    throw createCellError(
      field,
      text,
      'was rounded by a spreadsheet. Format the column as Text and enter the full number again.',
    );
  }
  return format === 'csv' ? unescapeCell(text) : text;
}

/** Returns the text of each field of `mapping`; an absent cell gives ''. */
export function readFields(table, cells, mapping) {
  const values = {};
  for (const field of Object.keys(mapping)) {
    values[field] = readCell(table, field, cells[mapping[field]] ?? '');
  }
  return values;
}
