import {
  createHeaderLabels,
  mapBackupColumns,
  mapItemColumns,
} from './columns';
import { readCsv } from './csvReader';
import { assertHasRows, assertReadableFile } from './fileChecks';
import { isJsonText, readJson } from './jsonReader';

/**
 * Reads `{ name, size, text }` from `filePicker.pickFile` into the table that
 * `validateInventoryRows` takes, or rejects with an AppError. Each of `rows` is
 * `{ rowNumber, cells }`, with the file's raw values in the order of `headers`.
 */
export async function parseInventoryFile(file) {
  assertReadableFile(file);
  const text = file.text.replace(/^\uFEFF+/, '');
  const { format, headerCells, rows } = isJsonText(text)
    ? readJson(text)
    : await readCsv(text);
  assertHasRows(rows);

  const backupMapping = mapBackupColumns(headerCells);
  return {
    format,
    headers: createHeaderLabels(headerCells),
    rows,
    columnMapping: mapItemColumns(headerCells),
    backupMapping,
    isBackup: backupMapping !== null,
  };
}
