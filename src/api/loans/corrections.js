import {
  deleteUnusedBorrower,
  recordCorrectedBorrower,
} from '../../db/borrowers';
import { updateItemConditions } from '../../db/items';
import { selectLatestTransactions } from '../../db/itemTransactions';
import {
  selectCheckoutItems,
  updateLoanBorrowers,
  updateLoanDueDates,
} from '../../db/loans';
import { applyConditionReport } from '../../domain/conditions';
import {
  borrowerSchema,
  conditionSchema,
  parseValues,
} from '../../domain/schemas';
import { recordCorrection } from '../steps/corrections';
import {
  closeLoans,
  reopenLoans,
  transitionLentItems,
} from '../steps/loanTransitions';
import { runItemWrite } from '../support/itemWrites';
import { parseDueDate } from '../support/loanDetails';

/** `item`, or all that its borrower still has from the same check-out. */
async function selectScope(execute, item, isWholeCheckout) {
  return isWholeCheckout && item.checkoutId
    ? selectCheckoutItems(execute, item)
    : [item];
}

/** Returns how many loans had another due date. */
export function changeDueDate(context, { itemId, dueDate, isWholeCheckout }) {
  return runItemWrite(context, itemId, async (execute, item, timestamp) => {
    const value = parseDueDate(context, dueDate);
    const scope = await selectScope(execute, item, isWholeCheckout);
    const items = scope.filter(lentItem => lentItem.dueDate !== value);
    await recordCorrection(execute, 'changeDueDate', {
      items,
      timestamp,
      value,
    });
    await updateLoanDueDates(execute, items, value);
    return items.length;
  });
}

/** Returns the borrower's stored spelling. */
export function changeBorrower(context, { itemId, borrower, isWholeCheckout }) {
  return runItemWrite(context, itemId, async (execute, item, timestamp) => {
    const scope = await selectScope(execute, item, isWholeCheckout);
    const value = await recordCorrectedBorrower(
      execute,
      parseValues(borrowerSchema, { borrower }).borrower,
      item.borrower ?? '',
    );
    const items = scope.filter(lentItem => lentItem.borrower !== value);
    await recordCorrection(execute, 'changeBorrower', {
      items,
      timestamp,
      value,
    });
    await transitionLentItems(execute, 'changeBorrower', {
      items: items.map(lentItem => ({ ...lentItem, borrower: value })),
      timestamp,
    });
    await updateLoanBorrowers(execute, items, value);
    await deleteUnusedBorrower(execute, item.borrower);
    return value;
  });
}

export function changeCondition(context, { itemId, ...values }) {
  return runItemWrite(context, itemId, async (execute, item, timestamp) => {
    const { condition, note } = parseValues(conditionSchema, values);
    await recordCorrection(execute, 'changeCondition', {
      items: [item],
      timestamp,
      value: condition,
      note,
    });
    await updateItemConditions(execute, [
      { id: itemId, ...applyConditionReport(item, condition, note) },
    ]);
  });
}

/** Ends each loan with no check-in, and retires its item as lost. */
export function markItemLost(context, { itemId, isWholeCheckout }) {
  return runItemWrite(context, itemId, async (execute, item, timestamp) => {
    const items = await selectScope(execute, item, isWholeCheckout);
    const change = { items, timestamp };
    await recordCorrection(execute, 'markLost', change);
    await closeLoans(execute, 'markLost', {
      ...change,
      lostBy: item.borrower,
      searchValues: [item.borrower],
    });
  });
}

/** Puts an item that was marked as lost by mistake back on its loan. */
export function undoLoss(context, itemId) {
  return runItemWrite(context, itemId, async (execute, item, timestamp) => {
    const [checkout] = await selectLatestTransactions(execute, [itemId]);
    const items = [{ ...item, latestSequence: checkout?.sequence }];
    await recordCorrection(execute, 'undoLoss', { items, timestamp });
    await reopenLoans(execute, 'undoLoss', { items, timestamp });
  });
}
