import { AppError } from '../../domain/AppError';
import { listUnmappedFields } from '../../domain/itemFields';
import { ITEM_FIELDS, itemSchema, parseValues } from '../../domain/schemas';
import { toComparisonKey } from '../../domain/textKeys';
import { splitIntoChunks } from '../../utils/arrays';
import { yieldToEventLoop } from '../../utils/async';
import { parseBackupState } from './backupState';
import { createCellError, readFields } from './cells';
import { BACKUP_FIELDS, FIELD_LABELS } from './columns';

const CHUNK_ROW_COUNT = 50;
const TOTAL_LABEL_PATTERN = /^(?:grand |sub)?total(?: items)?:?$/i;

function assertRequiredColumns({ headers }, columnMapping) {
  const missingFields = listUnmappedFields(columnMapping);
  if (missingFields.length > 0) {
    const labels = missingFields
      .map(field => `the ${FIELD_LABELS[field].toLowerCase()}`)
      .join(' and for ');
    throw new AppError(
      `Required fields have no column: fields=${missingFields}`,
      `Choose a column for ${labels}.`,
      { field: missingFields[0] },
    );
  }
}

function isTotalRow({ name, assetTag }) {
  return TOTAL_LABEL_PATTERN.test(name) && /^\d+$/.test(assetTag);
}

function parseRow(table, { rowNumber, cells, isMisaligned }, columnMapping) {
  if (isMisaligned) {
    throw new AppError(
      `Too many cells: rowNumber=${rowNumber} cellCount=${cells.length}`,
      'This row has more cells than the header. Put quotes around any text that holds a comma or a semicolon, or add the missing header.',
    );
  }
  const values = readFields(table, cells, ITEM_FIELDS, columnMapping);
  const item = parseValues(itemSchema, values);
  if (!table.isBackup && isTotalRow(item)) {
    throw createCellError(
      'name',
      item.name,
      'marks a total, not an item. If it is an item, give it a fuller name.',
    );
  }
  const state = table.isBackup
    ? parseBackupState(
        readFields(table, cells, BACKUP_FIELDS, table.backupMapping),
      )
    : { status: 'available' };
  // `values` fixes the key order, which yup reverses.
  return { ...values, ...item, ...state };
}

/**
 * Resolves to `{ items, errors }`, with one entry in either for each row of
 * `table`. The result is partial if `signal` was aborted.
 */
export async function validateInventoryRows(
  table,
  columnMapping,
  { onProgress, signal } = {},
) {
  assertRequiredColumns(table, columnMapping);
  const items = [];
  const errors = [];
  const rowNumberByTagKey = new Map();

  function registerAssetTag(assetTag, rowNumber) {
    const assetTagKey = toComparisonKey(assetTag);
    const firstRowNumber = rowNumberByTagKey.get(assetTagKey);
    if (firstRowNumber) {
      throw createCellError(
        'assetTag',
        assetTag,
        `is already used in row ${firstRowNumber}. Give each item its own tag.`,
      );
    }
    rowNumberByTagKey.set(assetTagKey, rowNumber);
  }

  function validateRow(row) {
    try {
      const item = parseRow(table, row, columnMapping);
      registerAssetTag(item.assetTag, row.rowNumber);
      items.push(item);
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      errors.push({ rowNumber: row.rowNumber, message: error.userMessage });
    }
  }

  for (const rows of splitIntoChunks(table.rows, CHUNK_ROW_COUNT)) {
    await yieldToEventLoop();
    if (signal?.aborted) {
      break;
    }
    rows.forEach(validateRow);
    onProgress?.((items.length + errors.length) / table.rows.length);
  }
  return { items, errors };
}
