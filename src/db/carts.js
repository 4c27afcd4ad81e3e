import { ITEM_VIEW_COLUMNS, ITEM_VIEW_TABLES } from './itemView';
import { listPositionColumns, toPositionColumns } from './positions';
import { executeWhereIn, insertRows } from './statements';

// A handover takes its condition and note from the return list, if it is on it.
const SELECT_CART_ROWS = `SELECT ${ITEM_VIEW_COLUMNS}, ${listPositionColumns(
  'cart',
)},
    cart.sequence AS cartSequence, cart.added_at AS addedAt,
    cart.source_loan_sequence AS sourceLoanSequence,
    cart.source_sheet_id AS sourceSheetId,
    returns.condition AS returnCondition, returns.note AS returnNote
  FROM cart_items cart CROSS JOIN ${ITEM_VIEW_TABLES}
  LEFT JOIN cart_items returns
    ON returns.cart_type = 'check_in' AND returns.item_id = cart.item_id
  WHERE cart.cart_type = ? AND items.id = cart.item_id`;

/** Item views with their cart columns, oldest first. */
export function selectCartRows(execute, cartType) {
  return execute(`${SELECT_CART_ROWS} ORDER BY cart.sequence`, [cartType]);
}

export function selectCartRowsByItem(execute, cartType, itemIds) {
  return executeWhereIn(
    execute,
    `${SELECT_CART_ROWS} AND cart.item_id IN`,
    itemIds,
    [cartType],
  );
}

export function insertCartRows(execute, cartType, items, timestamp) {
  const rows = items.map(item => ({
    cart_type: cartType,
    item_id: item.id,
    added_at: timestamp,
    source_loan_sequence: item.sourceLoanSequence,
    source_sheet_id: item.sourceSheetId,
    ...toPositionColumns(item),
  }));
  return insertRows(execute, 'cart_items', rows);
}

/** `changes` has column names as keys. */
export function updateCartRows(execute, cartType, itemIds, changes) {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  return executeWhereIn(
    execute,
    `UPDATE cart_items SET ${assignments.join(', ')}
      WHERE cart_type = ? AND item_id IN`,
    itemIds,
    [...Object.values(changes), cartType],
  );
}

export function deleteCartRows(execute, cartType, itemIds) {
  return executeWhereIn(
    execute,
    'DELETE FROM cart_items WHERE cart_type = ? AND item_id IN',
    itemIds,
    [cartType],
  );
}

export async function selectCartDetails(execute, cartType) {
  const [details] = await execute(
    `SELECT borrower, due_date AS dueDate, purpose,
      location_text AS locationText FROM cart_details WHERE cart_type = ?`,
    [cartType],
  );
  return {
    borrower: details?.borrower ?? '',
    dueDate: details?.dueDate ?? null,
    purpose: details?.purpose ?? '',
    locationText: details?.locationText ?? '',
  };
}

function deleteCartDetails(execute, cartType) {
  return execute('DELETE FROM cart_details WHERE cart_type = ?', [cartType]);
}

export async function replaceCartDetails(execute, cartType, details) {
  await deleteCartDetails(execute, cartType);
  await insertRows(execute, 'cart_details', [
    {
      cart_type: cartType,
      borrower: details.borrower,
      due_date: details.dueDate,
      purpose: details.purpose,
      location_text: details.locationText,
    },
  ]);
}

export async function countCartRows(execute, cartType) {
  const [counts] = await execute(
    `SELECT (SELECT COUNT(*) FROM cart_items WHERE cart_type = ?1) AS rowCount,
      (SELECT COUNT(*) FROM rejected_scans WHERE cart_type = ?1) AS rejectedCount`,
    [cartType],
  );
  return counts;
}

export async function deleteCart(execute, cartType) {
  await execute('DELETE FROM cart_items WHERE cart_type = ?', [cartType]);
  await execute('DELETE FROM rejected_scans WHERE cart_type = ?', [cartType]);
  await deleteCartDetails(execute, cartType);
}
