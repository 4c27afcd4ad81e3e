import {
  deleteUnusedBorrower,
  recordCorrectedBorrower,
} from '../../db/borrowers';
import { deleteCart, insertCartRows, replaceCartDetails } from '../../db/carts';
import { replaceSheetItems, selectAssignedItems } from '../../db/sheetItems';
import { deleteSheet } from '../../db/sheets';
import { assertAssignable, insertDraft, submitDraft } from '../steps/drafts';
import { requireSheet, transitionSheet } from '../steps/sheetTransitions';
import { commitCart } from '../support/cartCommit';
import { parseCheckoutDetails } from '../support/loanDetails';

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
    const { borrower } = await requireSheet(execute, sheetId, 'edit');
    await transitionSheet(execute, sheetId, 'edit', {
      ...details,
      borrower: await recordCorrectedBorrower(
        execute,
        details.borrower,
        borrower,
      ),
    });
    assertAssignable(items, sheetId);
    await replaceSheetItems(execute, sheetId, items);
    await deleteUnusedBorrower(execute, borrower);
  });
}

export function discardDraftSheet({ database }, sheetId) {
  return database.runTransaction(async execute => {
    const { borrower } = await requireSheet(execute, sheetId, 'discard');
    await deleteSheet(execute, sheetId);
    await deleteUnusedBorrower(execute, borrower);
  });
}

export async function submitSheet(context, sheetId) {
  await context.database.runTransaction(execute =>
    submitDraft(context, execute, sheetId),
  );
}
