import { getIds } from '../utils/arrays';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_TABLES } from './itemView';
import { executeWhereIn, insertRows } from './statements';

/** Item views with their cart columns, oldest first. */
export function selectCartRows(execute, cartType) {
  return execute(
    `SELECT ${ITEM_VIEW_COLUMNS}, cart.lat AS lat, cart.lng AS lng,
        cart.condition AS returnCondition, cart.note AS returnNote
      FROM cart_items cart CROSS JOIN ${ITEM_VIEW_TABLES}
      WHERE cart.cart_type = ? AND items.id = cart.item_id
      ORDER BY cart.sequence`,
    [cartType],
  );
}

export async function selectCartItemIds(execute, cartType) {
  const rows = await execute(
    'SELECT item_id AS id FROM cart_items WHERE cart_type = ?',
    [cartType],
  );
  return getIds(rows);
}

export async function countCartRows(execute, cartType) {
  const [{ rowCount }] = await execute(
    'SELECT COUNT(*) AS rowCount FROM cart_items WHERE cart_type = ?',
    [cartType],
  );
  return rowCount;
}

export async function hasCartRow(execute, cartType, itemId) {
  const rows = await execute(
    'SELECT 1 AS found FROM cart_items WHERE cart_type = ? AND item_id = ?',
    [cartType, itemId],
  );
  return rows.length > 0;
}

export function insertCartRows(execute, cartType, items) {
  const rows = items.map(({ id, lat, lng }) => ({
    cart_type: cartType,
    item_id: id,
    lat,
    lng,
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

export async function deleteUnchangedCartDetails(execute, cartType, details) {
  const storedDetails = await selectCartDetails(execute, cartType);
  if (JSON.stringify(storedDetails) === JSON.stringify(details)) {
    await deleteCartDetails(execute, cartType);
  }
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

export async function deleteCart(execute, cartType) {
  await execute('DELETE FROM cart_items WHERE cart_type = ?', [cartType]);
  await deleteCartDetails(execute, cartType);
}
