import { AppError } from '../../domain/AppError';
import { itemSchema, parseValues } from '../../domain/schemas';
import { toComparisonKey } from '../../domain/textKeys';
import { splitIntoChunks } from '../../utils/arrays';
import { yieldToEventLoop } from '../../utils/async';
import { createCellError, formatExcerpt, readFields } from './cells';
import { isLoanRow, parseItemState } from './itemState';

const CHUNK_ROW_COUNT = 50;
const TOTAL_LABEL_PATTERN = /^(?:grand |sub)?total(?: items)?:?$/i;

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
  const values = readFields(table, cells, columnMapping);
  const item = parseValues(itemSchema, values);
  if (!table.stateMapping && isTotalRow(item)) {
    throw createCellError(
      'name',
      item.name,
      'marks a total, not an item. If it is an item, give it a fuller name.',
    );
  }
  const state = table.stateMapping
    ? parseItemState(readFields(table, cells, table.stateMapping))
    : { status: 'available' };
  // `values` fixes the key order, which yup reverses.
  return { ...values, ...item, ...state };
}

/**
 * Resolves to `{ items, errors }`, with one entry in either for each row of
 * `table`. Errors with one cause have the same `groupMessage`. The result is
 * partial if `signal` was aborted.
 */
export async function validateInventoryRows(
  table,
  columnMapping,
  { onProgress, signal } = {},
) {
  const items = [];
  const errors = [];
  const rowNumberByTagKey = new Map();

  function registerAssetTag(assetTag, rowNumber) {
    const assetTagKey = toComparisonKey(assetTag);
    const firstRowNumber = rowNumberByTagKey.get(assetTagKey);
    if (firstRowNumber) {
      const excerpt = formatExcerpt(assetTag);
      throw new AppError(
        `Repeated tag: rowNumber=${rowNumber} firstRowNumber=${firstRowNumber}`,
        `Asset tag "${excerpt}" is already used in row ${firstRowNumber}. Give each item its own tag.`,
        {
          groupMessage:
            'Asset tag is already used in an earlier row. Give each item its own tag.',
        },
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
      errors.push({
        rowNumber: row.rowNumber,
        message: error.userMessage,
        groupMessage: error.details.groupMessage ?? error.userMessage,
        hasLoan: isLoanRow(table, row.cells),
      });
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
