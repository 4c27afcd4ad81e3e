import { selectRecentBorrowers } from '../../db/borrowers';
import {
  deleteCartRows,
  deleteUnchangedCartDetails,
  replaceCartDetails,
  selectCartDetails,
  selectCartItemIds,
  selectCartRows,
  updateCartRows,
} from '../../db/carts';
import { countRemainingLoans } from '../../db/remainingLoans';
import { AppError } from '../../domain/AppError';
import { getIds } from '../../utils/arrays';

export function getCartRows({ database }, cartType) {
  return database.runQuery(execute => selectCartRows(execute, cartType));
}

export function getCartDetails({ database }, cartType) {
  return database.runQuery(execute => selectCartDetails(execute, cartType));
}

/** Stores the form as typed. `dueDate` is null unless the custodian chose one. */
export function saveCartDetails({ database }, { cartType, details }) {
  return database.runTransaction(execute =>
    replaceCartDetails(execute, cartType, details),
  );
}

export async function removeCartItems({ database }, { cartType, itemIds }) {
  await database.runTransaction(execute =>
    deleteCartRows(execute, cartType, itemIds),
  );
}

/** Stores the given fields of a return row as typed; `checkInItems` validates them. */
export async function updateReturnRow(
  { database },
  { itemId, condition, note },
) {
  const changes = Object.fromEntries(
    Object.entries({ condition, note }).filter(
      ([, value]) => value !== undefined,
    ),
  );
  await database.runTransaction(execute =>
    updateCartRows(execute, 'check_in', [itemId], changes),
  );
}

export function getRecentBorrowers({ database }, typedText) {
  return database.runQuery(execute =>
    selectRecentBorrowers(execute, typedText),
  );
}

/** What the borrowers on the return list have out besides. */
export function getRemainingLoans({ database }) {
  return database.runQuery(countRemainingLoans);
}

/**
 * Runs `task(execute, rows)` and removes those rows in one database transaction.
 * Rows and details entered while it waits for a location belong to the next
 * commit, and stay in the cart.
 */
export async function commitCart(context, cartType, task) {
  // Queued behind any scan, which has then started its location request.
  const snapshot = await context.database.runQuery(async execute => ({
    itemIds: new Set(await selectCartItemIds(execute, cartType)),
    details: await selectCartDetails(execute, cartType),
  }));
  await context.locationTracker.waitForRequest();
  return context.database.runTransaction(async execute => {
    const currentRows = await selectCartRows(execute, cartType);
    const rows = currentRows.filter(row => snapshot.itemIds.has(row.id));
    if (rows.length === 0) {
      throw new AppError(
        `Cart is empty: cartType=${cartType}`,
        'Scan or pick at least one item first.',
      );
    }
    const result = await task(execute, rows);
    await deleteCartRows(execute, cartType, getIds(rows));
    await deleteUnchangedCartDetails(execute, cartType, snapshot.details);
    return result;
  });
}
