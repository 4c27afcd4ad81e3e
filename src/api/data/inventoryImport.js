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

// Limits the JavaScript that runs between two awaits.
const CHUNK_ITEM_COUNT = 330;

// A matching tag can differ only in spelling, and the stored one is kept.
const UPDATABLE_FIELDS = ITEM_FIELDS.filter(field => field !== 'assetTag');

/** Returns `{ fileName, table }`, or null if the custodian cancels. */
export async function pickInventoryFile({ services }) {
  const file = await services.filePicker
    .pickFile({ maxBytes: MAX_IMPORT_BYTES })
    .catch(error => {
      throw new AppError(
        `File read failed: maxBytes=${MAX_IMPORT_BYTES}`,
        "That file couldn't be opened. Check that it is saved on this device and isn't empty, then choose it again.",
        { cause: error },
      );
    });
  return file && { fileName: file.name, table: await parseInventoryFile(file) };
}

/** Returns `storedItem` with the filled fields of `item`, or null if none differs. */
function mergeItem(storedItem, item) {
  let mergedItem = null;
  for (const field of UPDATABLE_FIELDS) {
    if (item[field] && item[field] !== storedItem[field]) {
      mergedItem ??= { ...storedItem };
      mergedItem[field] = item[field];
    }
  }
  return mergedItem;
}

/** Splits `items` by whether the tag is stored. `changedItems` are for "update". */
async function matchStoredItems(execute, items) {
  const findStoredItem = await createFieldLookup(
    execute,
    items.map(item => item.assetTag),
  );
  const newItems = [];
  const existingItems = [];
  const mergedItems = [];
  for (const item of items) {
    const storedItem = findStoredItem(item.assetTag);
    if (storedItem) {
      existingItems.push(item);
      mergedItems.push(mergeItem(storedItem, item));
    } else {
      newItems.push(item);
    }
  }
  return { newItems, existingItems, changedItems: mergedItems.filter(Boolean) };
}

function countWithStatus(items, status) {
  return items.filter(item => item.status === status).length;
}

/** Matches `items` chunk by chunk, passes each match to `onChunk`, and counts. */
async function processItems(execute, items, onChunk) {
  const counts = {
    newCount: 0,
    retiredCount: 0,
    loanCount: 0,
    existingCount: 0,
    changedCount: 0,
    existingLoanCount: 0,
  };
  for (const chunk of splitIntoChunks(items, CHUNK_ITEM_COUNT)) {
    const match = await matchStoredItems(execute, chunk);
    const { newItems, existingItems, changedItems } = match;
    counts.newCount += newItems.length;
    counts.retiredCount += countWithStatus(newItems, 'retired');
    counts.loanCount += countWithStatus(newItems, 'checked_out');
    counts.existingCount += existingItems.length;
    counts.changedCount += changedItems.length;
    counts.existingLoanCount += countWithStatus(existingItems, 'checked_out');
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

/** `commitIds` groups the loans that one borrower took at one time. */
async function restoreLoans(execute, items, commitIds) {
  const findStoredName = await insertBorrowers(execute, [
    ...new Set(items.map(({ loan }) => loan.borrower)),
  ]);
  const checkouts = items.map(item => {
    const { checkedOutAt, dueDate, locationText, purpose } = item.loan;
    const borrower = findStoredName(item.loan.borrower);
    const checkoutKey = `${checkedOutAt} ${borrower}`;
    if (!commitIds.has(checkoutKey)) {
      commitIds.set(checkoutKey, createId());
    }
    return {
      id: createId(),
      item,
      commitId: commitIds.get(checkoutKey),
      borrower,
      dueDate,
      at: checkedOutAt,
      locationText,
      note: purpose,
    };
  });
  await insertLoans(execute, checkouts);
  await insertSearchWords(
    execute,
    checkouts.map(({ item, borrower, locationText }) => ({
      itemId: item.id,
      values: [borrower, locationText],
    })),
  );
}

function writeItems(context, { items, duplicatePolicy, onProgress }) {
  const timestamp = getTimestamp(context);
  const commitIds = new Map();
  return context.database.runTransaction(execute =>
    processItems(execute, items, async (match, fraction) => {
      const newItems = match.newItems.map(item => ({
        ...item,
        id: createId(),
      }));
      const lentItems = newItems.filter(item => item.loan);
      await insertItems(execute, newItems, timestamp);
      await restoreLoans(execute, lentItems, commitIds);
      if (duplicatePolicy === 'update') {
        await updateItemFields(execute, match.changedItems, timestamp);
      }
      onProgress?.(fraction);
    }),
  );
}

/**
 * Writes the `items` of a preview in one database transaction. `duplicatePolicy`
 * is `skip` or `update`, for tags that already exist. With `source`, which
 * describes the file, the counts stay in `context.state.importSummary` until
 * they are dismissed, because an import can outlast its screen.
 */
export function importItems(context, { source, ...options }) {
  return context.dataMutex.runExclusive(async () => {
    const counts = await writeItems(context, options);
    if (source) {
      const { duplicatePolicy } = options;
      context.updateState({
        importSummary: { ...source, ...counts, duplicatePolicy },
      });
    }
    return counts;
  });
}

export function dismissImportSummary(context) {
  context.updateState({ importSummary: null });
}
