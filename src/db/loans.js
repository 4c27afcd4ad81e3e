import { toBorrowerKey } from '../domain/textKeys';
import { insertItemTransactions } from './itemTransactions';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_JOINS } from './itemView';
import { executeWhereIn } from './statements';

const INSERT_LOANS = `INSERT INTO active_loans (item_id, transaction_sequence,
    transaction_id, checkout_id, borrower_key, due_date, sort_key)
  SELECT item_id, checkouts.sequence, checkouts.id, commit_id, borrower_key,
    due_date, sort_key
  FROM item_transactions checkouts CROSS JOIN items ON items.id = item_id`;

/** Stores `checkouts`, which are item transactions, and their active loans. */
export async function insertLoans(execute, checkouts) {
  if (checkouts.length === 0) {
    return;
  }
  await insertItemTransactions(execute, 'check_out', checkouts);
  await execute(
    `${INSERT_LOANS} WHERE checkouts.sequence >
      (SELECT MAX(sequence) FROM item_transactions) - ${checkouts.length}`,
  );
}

/** Makes the stored check-outs with `sequences` active again. */
export function reinsertLoans(execute, sequences) {
  return executeWhereIn(
    execute,
    `${INSERT_LOANS} WHERE checkouts.sequence IN`,
    sequences,
  );
}

export function deleteLoans(execute, itemIds) {
  return executeWhereIn(
    execute,
    'DELETE FROM active_loans WHERE item_id IN',
    itemIds,
  );
}

/** Views of what the borrower of `item` still has from the same check-out. */
export function selectCheckoutItems(execute, { checkoutId, borrowerKey }) {
  return execute(
    `SELECT ${ITEM_VIEW_COLUMNS}
      FROM active_loans loans INDEXED BY active_loans_by_checkout
      CROSS JOIN items ON items.id = loans.item_id ${ITEM_VIEW_JOINS}
      WHERE loans.checkout_id = ? AND loans.borrower_key = ?`,
    [checkoutId, borrowerKey],
  );
}

function updateByLoan(execute, items, sql, parameters) {
  const sequences = items.map(item => item.loanSequence);
  return executeWhereIn(execute, sql, sequences, parameters);
}

export async function updateLoanDueDates(execute, items, dueDate) {
  await updateByLoan(
    execute,
    items,
    'UPDATE active_loans SET due_date = ? WHERE transaction_sequence IN',
    [dueDate],
  );
  await updateByLoan(
    execute,
    items,
    'UPDATE item_transactions SET due_date = ? WHERE sequence IN',
    [dueDate],
  );
}

export async function updateLoanBorrowers(execute, items, borrower) {
  const key = toBorrowerKey(borrower);
  await updateByLoan(
    execute,
    items,
    'UPDATE active_loans SET borrower_key = ? WHERE transaction_sequence IN',
    [key],
  );
  await updateByLoan(
    execute,
    items,
    'UPDATE item_transactions SET borrower = ?, borrower_key = ? WHERE sequence IN',
    [borrower, key],
  );
}
