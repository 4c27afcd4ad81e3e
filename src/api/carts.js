import { selectRecentBorrowers } from '../db/borrowers';
import {
  deleteCartRows,
  deleteCart,
  replaceCartDetails,
  selectCartDetails,
  selectCartRows,
  updateCartRows,
} from '../db/carts';
import { countRemainingLoans } from '../db/loans';
import { AppError } from '../domain/AppError';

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

/** Runs `task(execute, rows)` and empties the cart in one database transaction. */
export async function commitCart(context, cartType, task) {
  // A scan that is still queued has not started its location request yet.
  await context.database.runQuery(() => {});
  await context.locationTracker.waitForRequest();
  return context.database.runTransaction(async execute => {
    const rows = await selectCartRows(execute, cartType);
    if (rows.length === 0) {
      throw new AppError(
        `Cart is empty: cartType=${cartType}`,
        'Scan or pick at least one item first.',
      );
    }
    const result = await task(execute, rows);
    await deleteCart(execute, cartType);
    return result;
  });
}
