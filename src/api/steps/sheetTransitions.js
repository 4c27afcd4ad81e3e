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
  const state = requireSheetAction(actionName, sheet);
  await updateSheets(execute, [{ id: sheetId, ...changes, state }]);
  return sheet;
}

/** Returns the items that the sheet still reserves to available. */
export async function releaseReservedItems(execute, sheetId, timestamp) {
  const items = await selectAssignedItems(execute, sheetId);
  await transitionItems(execute, 'release', { items, timestamp });
  await deleteAssignments(execute, getIds(items));
}

/** Deletes rows of an unsigned sheet. A withdrawn sheet keeps its last rows. */
async function removeUnsignedRows(execute, sheet, itemIds) {
  if (
    itemIds.length === sheet.assignedCount &&
    canApplySheetAction('withdraw', sheet)
  ) {
    await transitionSheet(execute, sheet.id, 'withdraw', { isWithdrawn: 1 });
    await deleteAssignments(execute, itemIds);
  } else {
    await deleteSheetItems(execute, sheet.id, itemIds);
  }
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
  await removeUnsignedRows(execute, sheet, getIds(items));
}

/** Ends the sheet assignment of an item that is being retired or deleted. */
export async function unassignItem(execute, item) {
  if (!item.sheetId) {
    return;
  }
  const sheet = await selectSheet(execute, item.sheetId);
  await (canApplySheetAction('removeItems', sheet)
    ? removeUnsignedRows(execute, sheet, [item.id])
    : deleteAssignments(execute, [item.id]));
}
