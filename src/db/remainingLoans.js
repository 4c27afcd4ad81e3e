import { toBorrowerKey } from '../domain/textKeys';

const RETURN_LIST_ITEM_IDS = `SELECT item_id FROM cart_items
  WHERE cart_type = 'check_in'`;

/** For each borrower on the return list, how many loans are not on it. */
export function countRemainingLoans(execute) {
  return execute(
    `SELECT borrowers.name AS borrower, COUNT(*) AS loanCount
      FROM borrowers CROSS JOIN active_loans loans USING (borrower_key)
      WHERE borrowers.borrower_key IN (SELECT borrower_key FROM active_loans
          WHERE item_id IN (${RETURN_LIST_ITEM_IDS}))
        AND loans.item_id NOT IN (${RETURN_LIST_ITEM_IDS})
      GROUP BY borrowers.borrower_key`,
  );
}

export async function selectRemainingItemIds(execute, borrower) {
  const rows = await execute(
    `SELECT item_id AS itemId FROM active_loans
      WHERE borrower_key = ? AND item_id NOT IN (${RETURN_LIST_ITEM_IDS})
      ORDER BY sort_key DESC`,
    [toBorrowerKey(borrower)],
  );
  return rows.map(row => row.itemId);
}
