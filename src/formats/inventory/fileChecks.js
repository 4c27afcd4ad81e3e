import { BACKUP_EXTENSION } from '../../config/backup';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '../../config/limits';
import { AppError } from '../../domain/AppError';
import { formatNumber } from '../../utils/text';

// Each column is an option in the preview, and a slot in every JSON row.
export const MAX_COLUMN_COUNT = 500;

const SQLITE_SIGNATURE = 'SQLite format 3\0';
const ZIP_SIGNATURE = 'PK\x03\x04';
const SPLIT_INSTRUCTION = 'Split it into smaller files and import each one.';
const INVENTORY_FILE_INSTRUCTION =
  'To bring in items, choose the file whose name starts with lendtag-inventory. To move everything to this device, use Restore a backup.';

export const SAVE_AS_CSV_INSTRUCTION =
  'Open it in your spreadsheet app and save it as CSV UTF-8.';

const APP_FILE_MESSAGES = {
  backup:
    'This looks like a backup, not an equipment list. Tap Restore a backup and choose it there.',
  history: `This is LendTag's history export, which lists check-outs and check-ins. ${INVENTORY_FILE_INSTRUCTION}`,
  request: `This is a check-out request, for an approver to read; its sheet is on the Requests tab of the device that made it. ${INVENTORY_FILE_INSTRUCTION}`,
};

/** Refuses one of the app's other files: `backup`, `history` or `request`. */
export function createAppFileError(fileType) {
  return new AppError(
    `File is not an inventory: fileType=${fileType}`,
    APP_FILE_MESSAGES[fileType],
  );
}

/** The picker does not read a file over the limit, so only its name is known. */
function createSizeError({ name, size }) {
  const fileType = /^lendtag-(backup|history)/.exec(name)?.[1];
  if (fileType || name.endsWith(`.${BACKUP_EXTENSION}`)) {
    return createAppFileError(fileType ?? 'backup');
  }
  return new AppError(
    `File too large: size=${size} maxBytes=${MAX_IMPORT_BYTES}`,
    `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. ${SPLIT_INSTRUCTION} If it is a backup, use Restore a backup.`,
  );
}

export function assertReadableFile({ name, size, header, text }) {
  if (size > MAX_IMPORT_BYTES) {
    throw createSizeError({ name, size });
  }
  if (header === SQLITE_SIGNATURE) {
    throw createAppFileError('backup');
  }
  if (header.startsWith(ZIP_SIGNATURE)) {
    throw new AppError(
      `File is a ZIP container: size=${size}`,
      `This file is a workbook (such as .xlsx) or an archive, not CSV or JSON. ${SAVE_AS_CSV_INSTRUCTION}`,
    );
  }
  if (text === null || text.includes('\0')) {
    const instruction = /\.json$/i.test(name)
      ? 'Open it in a text editor and save it as UTF-8.'
      : SAVE_AS_CSV_INSTRUCTION;
    const problem = text ? 'has NUL characters' : "isn't UTF-8 text";
    throw new AppError(
      `File is invalid UTF-8 or contains NUL: size=${size}`,
      `This file ${problem}, so it can't be read. ${instruction}`,
    );
  }
}

/** Checks the `errors` of a papaparse result that starts at `firstRowNumber`. */
export function assertValidQuotes([error], firstRowNumber) {
  if (error) {
    const rowNumber = firstRowNumber + error.row;
    throw new AppError(
      `Invalid CSV: code=${error.code} rowNumber=${rowNumber}`,
      `A cell in row ${rowNumber} starts with a quote (") that isn't closed at the end of the cell. Close or remove that quote, and write a quote inside a cell twice ("").`,
    );
  }
}

export function assertRowLimit(rowCount) {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    const limit = formatNumber(MAX_IMPORT_ROW_COUNT);
    throw new AppError(
      `Too many rows: rowCount>=${rowCount} maxRowCount=${MAX_IMPORT_ROW_COUNT}`,
      `This file has more than ${limit} rows. ${SPLIT_INSTRUCTION}`,
    );
  }
}

export function assertColumnLimit(columnCount) {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new AppError(
      `Too many columns: columnCount>=${columnCount} maxColumnCount=${MAX_COLUMN_COUNT}`,
      `This file has more than ${MAX_COLUMN_COUNT} columns. Put each item in its own row, and remove the columns that you don't need.`,
    );
  }
}

export function assertHasRows(rows) {
  if (rows.length === 0) {
    throw new AppError(
      'File has no data: rowCount=0',
      'This file has no items in it. Choose a file that lists a name and an asset tag for each item.',
    );
  }
}
