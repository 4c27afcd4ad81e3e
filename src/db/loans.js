import { toComparisonKey } from '../domain/textKeys';
import { insertItemTransactions } from './itemTransactions';
import { executeWhereIn, executeWithValues } from './statements';

/** Stores `checkouts`, which are item transactions with a `checkoutId`. */
export async function insertLoans(execute, checkouts) {
  await insertItemTransactions(execute, 'check_out', checkouts);
  await executeWithValues(
    execute,
    checkouts.map(checkout => ({
      item_id: checkout.item.id,
      transaction_id: checkout.id,
      checkout_id: checkout.checkoutId,
      borrower_key: toComparisonKey(checkout.borrower),
      due_date: checkout.dueDate,
    })),
    (columnList, values) => `INSERT INTO active_loans
        (item_id, transaction_id, checkout_id, borrower_key, due_date, sort_key,
          transaction_sequence)
      WITH loans ${columnList} AS (${values})
      SELECT loans.*, (SELECT sort_key FROM items WHERE id = loans.item_id),
        (SELECT MAX(sequence) FROM item_transactions WHERE item_id = loans.item_id)
      FROM loans`,
  );
}

export function deleteLoans(execute, itemIds) {
  return executeWhereIn(
    execute,
    'DELETE FROM active_loans WHERE item_id IN',
    itemIds,
  );
}

/** Updates the loan of `item`, or every active loan of its check-out. */
export async function updateLoanDueDates(
  execute,
  { item, isWholeCheckout, dueDate },
) {
  const [column, value] = isWholeCheckout
    ? ['checkout_id', item.checkoutId]
    : ['item_id', item.id];
  await execute(`UPDATE active_loans SET due_date = ? WHERE ${column} = ?`, [
    dueDate,
    value,
  ]);
  await execute(
    `UPDATE item_transactions SET due_date = ? WHERE sequence IN
      (SELECT transaction_sequence FROM active_loans WHERE ${column} = ?)`,
    [dueDate, value],
  );
}
