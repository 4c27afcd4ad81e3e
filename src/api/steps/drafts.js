import { recordBorrower } from '../../db/borrowers';
import {
  insertSheetItems,
  replaceSheetItems,
  selectAssignedItems,
} from '../../db/sheetItems';
import { insertSheet } from '../../db/sheets';
import { AppError } from '../../domain/AppError';
import { isOverdue } from '../../domain/dueDates';
import { formatItemLabel, requireTransition } from '../../domain/itemStatus';
import { getIds } from '../../utils/arrays';
import { createId } from '../../utils/ids';
import { formatList } from '../../utils/text';
import { getTimestamp, getToday } from '../support/time';
import { transitionItems } from './itemTransitions';
import { transitionSheet } from './sheetTransitions';

export function assertAssignable(items, sheetId) {
  const conflicts = items.filter(
    item => item.sheetId && item.sheetId !== sheetId,
  );
  if (conflicts.length > 0) {
    const causes = conflicts.map(
      item => `${formatItemLabel(item)} is already on ${item.sheetNumber}`,
    );
    throw new AppError(
      `Item is assigned to another sheet: itemId=${conflicts[0].id} sheetId=${conflicts[0].sheetId}`,
      `${formatList(causes)}. An item can be on only one open sheet.`,
      { itemIds: getIds(conflicts) },
    );
  }
  requireTransition('reserve', items);
}

/** Stores a new draft and returns its id. */
export async function insertDraft(context, execute, { items, details }) {
  const sheetId = createId();
  assertAssignable(items, sheetId);
  await insertSheet(execute, {
    ...details,
    id: sheetId,
    state: 'draft',
    borrower: await recordBorrower(execute, details.borrower),
    createdAt: getTimestamp(context),
  });
  await insertSheetItems(execute, sheetId, items);
  return sheetId;
}

/** Reserves the draft's items and fixes the sheet's copies of their names. */
export async function submitDraft(context, execute, sheetId) {
  const sheet = await transitionSheet(execute, sheetId, 'submit');
  const items = await selectAssignedItems(execute, sheetId);
  if (items.length === 0) {
    throw new AppError(
      `Sheet has no items: sheetId=${sheetId}`,
      `${sheet.number} has no items. Edit it to add some.`,
    );
  }
  if (isOverdue(sheet.dueDate, getToday(context))) {
    throw new AppError(
      `Sheet due date is in the past: sheetId=${sheetId} dueDate=${sheet.dueDate}`,
      `The due date of ${sheet.number} has passed. Edit it to choose a new one.`,
    );
  }
  await transitionItems(execute, 'reserve', {
    items,
    timestamp: getTimestamp(context),
    searchValues: [sheet.borrower, sheet.number],
  });
  await replaceSheetItems(execute, sheetId, items);
  return { ...sheet, items };
}
