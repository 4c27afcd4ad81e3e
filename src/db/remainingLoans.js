import { ITEM_VIEW_COLUMNS, ITEM_VIEW_JOINS } from './itemView';

const IS_NOT_ON_RETURN_LIST = `item_id NOT IN
  (SELECT item_id FROM cart_items WHERE cart_type = 'check_in')`;

/**
 * The return list's borrowers who have other loans, with the count of those,
 * most recently scanned first.
 */
export async function countRemainingLoans(execute) {
  const borrowers = await execute(
    `SELECT borrowers.borrower_key AS borrowerKey, borrowers.name AS borrower,
        (SELECT COUNT(*) FROM active_loans
          WHERE borrower_key = borrowers.borrower_key) - COUNT(*) AS loanCount
      FROM cart_items cart
      CROSS JOIN active_loans loans ON loans.item_id = cart.item_id
      CROSS JOIN borrowers ON borrowers.borrower_key = loans.borrower_key
      WHERE cart.cart_type = 'check_in'
      GROUP BY borrowers.borrower_key ORDER BY MAX(cart.sequence) DESC`,
  );
  return borrowers.filter(({ loanCount }) => loanCount > 0);
}

/**
 * Views of up to `rowCount` loans that are not on the return list, for each
 * `{ borrowerKey, rowCount }`, earliest due first.
 */
export async function selectRemainingLoans(execute, requests) {
  if (requests.length === 0) {
    return [];
  }
  const selections = requests.map(
    ({ rowCount }) => `SELECT item_id FROM (SELECT item_id FROM active_loans
      WHERE borrower_key = ? AND ${IS_NOT_ON_RETURN_LIST}
      ORDER BY due_date, sort_key LIMIT ${rowCount})`,
  );
  return execute(
    `SELECT ${ITEM_VIEW_COLUMNS} FROM active_loans loans
      CROSS JOIN items ON items.id = loans.item_id ${ITEM_VIEW_JOINS}
      WHERE loans.item_id IN (${selections.join(' UNION ALL ')})
      ORDER BY +loans.due_date, loans.sort_key`,
    requests.map(({ borrowerKey }) => borrowerKey),
  );
}
