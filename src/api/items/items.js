import { selectItemByTags } from '../../db/itemLookups';
import {
  deleteItemRow,
  insertItems,
  selectItem,
  updateItemFields,
} from '../../db/items';
import { selectHistoryPage } from '../../db/itemTransactions';
import { AppError } from '../../domain/AppError';
import { formatItemLabel, requireTransition } from '../../domain/itemStatus';
import { itemSchema, parseValues } from '../../domain/schemas';
import { createId } from '../../utils/ids';
import { requireItem, transitionItems } from '../steps/itemTransitions';
import { createPage } from '../support/pages';
import { unassignItem } from '../steps/sheetTransitions';
import { getTimestamp } from '../support/time';

export function getItem({ database }, itemId) {
  return database.runQuery(execute => selectItem(execute, itemId));
}

export async function listItemHistory({ database }, { itemId, cursor }) {
  const rows = await database.runQuery(execute =>
    selectHistoryPage(execute, itemId, cursor),
  );
  return createPage(rows, row => row.sequence);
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
    } else {
      await insertItems(execute, [{ ...item, status: 'available' }], timestamp);
    }
    return item.id;
  });
}

function runItemTransaction(context, itemId, task) {
  return context.database.runTransaction(async execute => {
    const item = await requireItem(execute, itemId);
    await task(execute, item, getTimestamp(context));
  });
}

export function retireItem(context, itemId) {
  return runItemTransaction(
    context,
    itemId,
    async (execute, item, timestamp) => {
      await transitionItems(execute, 'retire', { items: [item], timestamp });
      await unassignItem(execute, item);
    },
  );
}

export function restoreItem(context, itemId) {
  return runItemTransaction(context, itemId, (execute, item, timestamp) =>
    transitionItems(execute, 'restore', { items: [item], timestamp }),
  );
}

export function deleteItem(context, itemId) {
  return runItemTransaction(context, itemId, async (execute, item) => {
    requireTransition('delete', [item]);
    await unassignItem(execute, item);
    await deleteItemRow(execute, itemId);
  });
}
