import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '../../config/limits';
import { AppError } from '../../domain/AppError';
import { formatNumber } from '../../utils/text';

const ZIP_SIGNATURE = 'PK\x03\x04';
const SPLIT_INSTRUCTION = 'Split it into smaller files and import each one.';

export const SAVE_AS_CSV_INSTRUCTION =
  'Open it in your spreadsheet app and save it as CSV UTF-8.';

export function assertReadableFile({ name, size, text }) {
  if (text === null || size > MAX_IMPORT_BYTES) {
    throw new AppError(
      `File too large: name=${name} size=${size} maxBytes=${MAX_IMPORT_BYTES}`,
      `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. ${SPLIT_INSTRUCTION}`,
    );
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new AppError(
      `File is a ZIP container: name=${name}`,
      `This file is a workbook (such as .xlsx) or an archive, not CSV or JSON. ${SAVE_AS_CSV_INSTRUCTION}`,
    );
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    const instruction = /\.json$/i.test(name)
      ? 'Open it in a text editor and save it as UTF-8.'
      : SAVE_AS_CSV_INSTRUCTION;
    throw new AppError(
      `Text contains U+FFFD or NUL: name=${name}`,
      `This file isn't UTF-8 text, so some characters can't be read. ${instruction}`,
    );
  }
}

/** Checks a papaparse result whose first row is `firstRowNumber`. */
export function assertValidQuotes({ data, errors }, firstRowNumber) {
  // An error past `data` is in a partial row, which the next chunk parses again.
  const error = errors.find(({ row }) => row < data.length);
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

export function assertHasRows(rows) {
  if (rows.length === 0) {
    throw new AppError(
      'File has no data: rowCount=0',
      'This file has no items in it. Choose a file that lists a name and an asset tag for each item.',
    );
  }
}
