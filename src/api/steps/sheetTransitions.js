import {
  deleteAssignments,
  deleteSheetItems,
  selectAssignedItems,
} from '../../db/sheetItems';
import { selectSheet, updateSheets } from '../../db/sheets';
import { AppError } from '../../domain/AppError';
import {
  canApplySheetAction,
  requireSheetAction,
} from '../../domain/sheetState';
import { getIds } from '../../utils/arrays';
import { transitionItems } from './itemTransitions';

/** Reads the sheet and throws unless its state allows `actionName`. */
export async function requireSheet(execute, sheetId, actionName) {
  const sheet = await selectSheet(execute, sheetId);
  if (!sheet) {
    throw new AppError(
      `Sheet not found: sheetId=${sheetId}`,
      'That sheet no longer exists.',
    );
  }
  requireSheetAction(actionName, sheet);
  return sheet;
}

/** The only code that changes a stored state. Returns the sheet as it was. */
export async function transitionSheet(execute, sheetId, actionName, changes) {
  const sheet = await requireSheet(execute, sheetId, actionName);
  await updateSheets(execute, [sheetId], {
    ...changes,
    state: requireSheetAction(actionName, sheet),
  });
  return sheet;
}

/** Returns the items that the sheet still reserves to available. */
export async function releaseReservedItems(execute, sheetId, timestamp) {
  const items = await selectAssignedItems(execute, sheetId);
  await transitionItems(execute, 'release', { items, timestamp });
  await deleteAssignments(execute, getIds(items));
}

/** Deletes rows of an unsigned sheet, and rejects a pending one left empty. */
async function deleteUnsignedRows(execute, sheet, itemIds) {
  await deleteSheetItems(execute, sheet.id, itemIds);
  const remainingItems = await selectAssignedItems(execute, sheet.id);
  const isEmptyRequest =
    remainingItems.length === 0 && canApplySheetAction('reject', sheet);
  await transitionSheet(
    execute,
    sheet.id,
    isEmptyRequest ? 'reject' : 'removeItems',
    { exportedAt: null },
  );
}

/** Takes items off an unsigned sheet and releases those that it reserved. */
export async function removeItemsFromSheet(
  execute,
  { sheetId, itemIds, timestamp },
) {
  const sheet = await requireSheet(execute, sheetId, 'removeItems');
  const assignedItems = await selectAssignedItems(execute, sheetId);
  const items = assignedItems.filter(item => itemIds.includes(item.id));
  if (items.length === 0) {
    return;
  }
  if (sheet.state === 'pending') {
    await transitionItems(execute, 'release', { items, timestamp });
  }
  await deleteUnsignedRows(execute, sheet, getIds(items));
}

/** Ends the sheet assignment of an item that is being retired or deleted. */
export async function unassignItem(execute, item) {
  if (!item.sheetId) {
    return;
  }
  const sheet = { id: item.sheetId, state: item.sheetState };
  await (canApplySheetAction('removeItems', sheet)
    ? deleteUnsignedRows(execute, sheet, [item.id])
    : deleteAssignments(execute, [item.id]));
}
