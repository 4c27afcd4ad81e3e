import { MAX_IMPORT_BYTES } from '../../config/limits';
import { insertBorrowers } from '../../db/borrowers';
import { createFieldLookup } from '../../db/inventoryRows';
import { insertItems, updateItemFields } from '../../db/items';
import { insertLoans } from '../../db/loans';
import { insertSearchWords } from '../../db/searchWords';
import { AppError } from '../../domain/AppError';
import { ITEM_FIELDS } from '../../domain/schemas';
import {
  parseInventoryFile,
  validateInventoryRows,
} from '../../formats/inventory';
import { splitIntoChunks } from '../../utils/arrays';
import { createId } from '../../utils/ids';
import { getTimestamp } from '../support/time';

// Five full INSERT statements of items, with little JavaScript between awaits.
const CHUNK_ITEM_COUNT = 330;

/** Returns `{ fileName, table }`, or null if the custodian cancels. */
export async function pickInventoryFile({ services }) {
  const file = await services.filePicker
    .pickFile({ maxBytes: MAX_IMPORT_BYTES })
    .catch(error => {
      throw new AppError(
        `File read failed: ${error.message}`,
        "That file couldn't be opened. Check that it is saved on this phone and isn't empty, then choose it again.",
      );
    });
  return file && { fileName: file.name, table: await parseInventoryFile(file) };
}

/** Splits `items` into those with a new tag and those merged over a stored item. */
async function matchStoredItems(execute, items) {
  const findStoredItem = await createFieldLookup(
    execute,
    items.map(item => item.assetTag),
  );
  const newItems = [];
  const mergedItems = [];
  for (const item of items) {
    const storedItem = findStoredItem(item.assetTag);
    if (storedItem) {
      ITEM_FIELDS.forEach(field => {
        storedItem[field] = item[field] || storedItem[field];
      });
      mergedItems.push(storedItem);
    } else {
      newItems.push(item);
    }
  }
  return { newItems, mergedItems };
}

function countWithStatus(items, status) {
  return items.filter(item => item.status === status).length;
}

/** Matches `items` chunk by chunk, passes each match to `onChunk`, and counts. */
async function processItems(execute, items, onChunk) {
  const counts = {
    newCount: 0,
    existingCount: 0,
    retiredCount: 0,
    loanCount: 0,
  };
  for (const chunk of splitIntoChunks(items, CHUNK_ITEM_COUNT)) {
    const match = await matchStoredItems(execute, chunk);
    counts.newCount += match.newItems.length;
    counts.existingCount += match.mergedItems.length;
    counts.retiredCount += countWithStatus(match.newItems, 'retired');
    counts.loanCount += countWithStatus(match.newItems, 'checked_out');
    const fraction = (counts.newCount + counts.existingCount) / items.length;
    await onChunk?.(match, fraction);
  }
  return counts;
}

/** Validates the table and counts what importing it would do. Writes nothing. */
export async function previewImport(
  { database },
  { table, columnMapping, onProgress, signal },
) {
  const { items, errors } = await validateInventoryRows(table, columnMapping, {
    onProgress,
    signal,
  });
  const counts = await database.runQuery(execute =>
    processItems(execute, items),
  );
  return { items, errors, ...counts };
}

/** `checkoutIds` groups the loans that one borrower took at one time. */
async function restoreLoans(execute, items, checkoutIds) {
  const checkouts = items
    .filter(item => item.loan)
    .map(item => {
      const { borrower, checkedOutAt, dueDate } = item.loan;
      const checkoutKey = `${checkedOutAt} ${borrower}`;
      if (!checkoutIds.has(checkoutKey)) {
        checkoutIds.set(checkoutKey, createId());
      }
      return {
        id: createId(),
        item,
        checkoutId: checkoutIds.get(checkoutKey),
        borrower,
        dueDate,
        at: checkedOutAt,
      };
    });
  const borrowers = [...new Set(checkouts.map(({ borrower }) => borrower))];
  await insertLoans(execute, checkouts);
  await insertBorrowers(execute, borrowers);
  await insertSearchWords(
    execute,
    checkouts.map(({ item, borrower }) => ({
      itemId: item.id,
      values: [borrower],
    })),
  );
}

/**
 * Writes the `items` of a preview in one database transaction. `duplicatePolicy`
 * is `skip` or `update`, for tags that already exist.
 */
export function importItems(context, { items, duplicatePolicy, onProgress }) {
  const timestamp = getTimestamp(context);
  const checkoutIds = new Map();
  return context.database.runTransaction(execute =>
    processItems(execute, items, async (match, fraction) => {
      const newItems = match.newItems.map(item => ({
        ...item,
        id: createId(),
      }));
      await insertItems(execute, newItems, timestamp);
      await restoreLoans(execute, newItems, checkoutIds);
      if (duplicatePolicy === 'update') {
        await updateItemFields(execute, match.mergedItems, timestamp);
      }
      onProgress?.(fraction);
    }),
  );
}

export function dismissImportSummary(context) {
  context.updateState({ importSummary: null });
}
