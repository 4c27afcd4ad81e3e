import { selectItemByTags } from '../../db/itemLookups';
import { PAGE_SIZE } from '../../config/limits';
import { selectHistoryPage } from '../../db/history';
import {
  deleteItemRow,
  insertItems,
  selectItemDetails,
  updateItemFields,
} from '../../db/items';
import { pruneAllRejectedScans } from '../../db/rejectedScans';
import { AppError } from '../../domain/AppError';
import {
  canTransition,
  formatItemLabel,
  requireTransition,
} from '../../domain/itemStatus';
import { itemSchema, parseValues } from '../../domain/schemas';
import { createId } from '../../utils/ids';
import { recordCorrection } from '../steps/corrections';
import { requireItem, transitionItems } from '../steps/itemTransitions';
import { unassignItem } from '../steps/sheetTransitions';
import { runItemWrite } from '../support/itemWrites';
import { createPage } from '../support/pages';
import { getTimestamp } from '../support/time';

/**
 * The item, or null. `undoableTransactionId` is the transaction on which Undo is
 * offered. A blocked check-in has it too, since the refusal names the next step.
 */
export async function getItem({ database }, itemId) {
  const details = await database.runQuery(execute =>
    selectItemDetails(execute, itemId),
  );
  if (!details) {
    return null;
  }
  const { latest, ...item } = details;
  const hasUndo =
    latest?.type === 'check_in' || canTransition('undoCheckout', item);
  return { ...item, undoableTransactionId: hasUndo ? latest.id : null };
}

export async function listItemHistory(
  { database },
  { itemId, cursor, rowCount = PAGE_SIZE },
) {
  const rows = await database.runQuery(execute =>
    selectHistoryPage(execute, itemId, cursor, rowCount),
  );
  return createPage(
    rows,
    ({ sequence, correctionSequence }) => ({
      sequence,
      correctionSequence,
    }),
    rowCount,
  );
}

/** Creates an item, or updates `itemId`. Returns the item's id. */
export function saveItem(context, { itemId, values }) {
  return context.database.runTransaction(async execute => {
    const fields = parseValues(itemSchema, values);
    const tagOwner = await selectItemByTags(execute, [fields.assetTag]);
    if (tagOwner && tagOwner.id !== itemId) {
      const ownerLabel = formatItemLabel(tagOwner);
      throw new AppError(
        `Duplicate asset tag: existingItemId=${tagOwner.id}`,
        `Asset tags must be unique. ${ownerLabel} already has this one.`,
        { field: 'assetTag' },
      );
    }
    const item = { ...fields, id: itemId ?? createId() };
    const timestamp = getTimestamp(context);
    if (itemId) {
      await requireItem(execute, itemId);
      await updateItemFields(execute, [item], timestamp);
      await pruneAllRejectedScans(execute);
    } else {
      await insertItems(execute, [{ ...item, status: 'available' }], timestamp);
    }
    return item.id;
  });
}

export function retireItem(context, itemId) {
  return runItemWrite(context, itemId, async (execute, item, timestamp) => {
    await transitionItems(execute, 'retire', { items: [item], timestamp });
    await unassignItem(execute, item);
  });
}

/** Makes a retired item available; for a lost one, records that it was found. */
export function restoreItem(context, itemId) {
  return runItemWrite(context, itemId, async (execute, item, timestamp) => {
    const change = { items: [item], timestamp };
    if (item.lostBy) {
      await recordCorrection(execute, 'restore', change);
    }
    await transitionItems(execute, 'restore', change);
  });
}

export function deleteItem(context, itemId) {
  return runItemWrite(context, itemId, async (execute, item) => {
    requireTransition('delete', [item]);
    await unassignItem(execute, item);
    await deleteItemRow(execute, itemId);
    await pruneAllRejectedScans(execute);
  });
}
