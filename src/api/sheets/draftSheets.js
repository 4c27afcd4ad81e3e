import { recordBorrower } from '../../db/borrowers';
import { deleteCart, insertCartRows, replaceCartDetails } from '../../db/carts';
import { replaceSheetItems, selectAssignedItems } from '../../db/sheetItems';
import { deleteSheet, insertSheet } from '../../db/sheets';
import { AppError } from '../../domain/AppError';
import { isOverdue } from '../../domain/dueDates';
import { formatItemLabel, requireTransition } from '../../domain/itemStatus';
import { getIds } from '../../utils/arrays';
import { createId } from '../../utils/ids';
import { formatList } from '../../utils/text';
import { commitCart } from '../carts/carts';
import { transitionItems } from '../steps/itemTransitions';
import { parseCheckoutDetails } from '../support/loanDetails';
import { requireSheet, transitionSheet } from '../steps/sheetTransitions';
import { getTimestamp, getToday } from '../support/time';

function assertAssignable(items, sheetId) {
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
  await replaceSheetItems(execute, sheetId, items);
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

/** Turns the check-out cart into a draft. Returns the sheet's id. */
export async function createDraftSheet(context, values) {
  const details = parseCheckoutDetails(context, values);
  return commitCart(context, 'check_out', (execute, items) =>
    insertDraft(context, execute, { items, details }),
  );
}

/** Copies the draft into the `draft` cart, where it is edited. */
export function loadDraftIntoCart({ database }, sheetId) {
  return database.runTransaction(async execute => {
    const sheet = await requireSheet(execute, sheetId, 'edit');
    await deleteCart(execute, 'draft');
    await replaceCartDetails(execute, 'draft', sheet);
    const items = await selectAssignedItems(execute, sheetId);
    await insertCartRows(execute, 'draft', items);
  });
}

/** Replaces the draft's details with `values` and its rows with the `draft` cart. */
export async function updateDraftSheet(context, { sheetId, values }) {
  const details = parseCheckoutDetails(context, values);
  await commitCart(context, 'draft', async (execute, items) => {
    await transitionSheet(execute, sheetId, 'edit', {
      ...details,
      borrower: await recordBorrower(execute, details.borrower),
    });
    assertAssignable(items, sheetId);
    await replaceSheetItems(execute, sheetId, items);
  });
}

export function discardDraftSheet({ database }, sheetId) {
  return database.runTransaction(async execute => {
    await requireSheet(execute, sheetId, 'discard');
    await deleteSheet(execute, sheetId);
  });
}

export async function submitSheet(context, sheetId) {
  await context.database.runTransaction(execute =>
    submitDraft(context, execute, sheetId),
  );
}
