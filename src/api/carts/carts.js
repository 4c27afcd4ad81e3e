import {
  countCartRows,
  deleteCart,
  deleteCartRows,
  replaceCartDetails,
  selectCartDetails,
  selectCartRows,
  updateCartRows,
} from '../../db/carts';
import { replaceProperty, selectProperty } from '../../db/properties';
import {
  deleteRejectedScans,
  selectRejectedScans,
} from '../../db/rejectedScans';
import {
  countRemainingLoans,
  selectRemainingLoans,
} from '../../db/remainingLoans';
import { groupValues } from '../../utils/arrays';
import { readCartChange } from '../steps/cartEdits';

const INPUT_MODE_PROPERTY = 'inputMode';
const MAX_NAMED_LOAN_COUNT = 100;
const MIN_NAMED_LOAN_COUNT = 5;

export function getCart({ database }, cartType) {
  return database.runQuery(async execute => ({
    cartType,
    rows: await selectCartRows(execute, cartType),
    rejectedScans: await selectRejectedScans(execute, cartType),
    details: await selectCartDetails(execute, cartType),
    inputMode: (await selectProperty(execute, INPUT_MODE_PROPERTY)) ?? 'scan',
  }));
}

export function getCartCounts({ database }, cartType) {
  return database.runQuery(execute => countCartRows(execute, cartType));
}

export function getRejectedScans({ database }, cartType) {
  return database.runQuery(execute => selectRejectedScans(execute, cartType));
}

/**
 * The other active loans of each borrower on the return list: `{ borrower,
 * loanCount, items }`, with at most MAX_NAMED_LOAN_COUNT `items` in total.
 */
export function getRemainingLoans({ database }) {
  return database.runQuery(async execute => {
    const borrowers = await countRemainingLoans(execute);
    const namedBorrowers = borrowers.slice(
      0,
      MAX_NAMED_LOAN_COUNT / MIN_NAMED_LOAN_COUNT,
    );
    const rowCount = Math.floor(MAX_NAMED_LOAN_COUNT / namedBorrowers.length);
    const items = await selectRemainingLoans(
      execute,
      namedBorrowers.map(({ borrowerKey }) => ({ borrowerKey, rowCount })),
    );
    const itemsByKey = groupValues(items, item => item.borrowerKey);
    return borrowers.map(borrower => ({
      ...borrower,
      items: itemsByKey.get(borrower.borrowerKey) ?? [],
    }));
  });
}

/** Stores the form as typed. `dueDate` is null unless the custodian chose one. */
export function saveCartDetails({ database }, { cartType, details }) {
  return database.runTransaction(execute =>
    replaceCartDetails(execute, cartType, details),
  );
}

/** Remembers `scan` or `manual` for every cart. */
export function saveInputMode({ database }, inputMode) {
  return database.runTransaction(execute =>
    replaceProperty(execute, INPUT_MODE_PROPERTY, inputMode),
  );
}

/** Deletes the rows, the rejected scans and the details. */
export function discardCart({ database }, { cartType }) {
  return database.runTransaction(execute => deleteCart(execute, cartType));
}

function runCartEdit({ database }, cartType, itemIds, task) {
  return database.runTransaction(async execute => {
    await task(execute);
    return { change: await readCartChange(execute, cartType, itemIds) };
  });
}

export function removeCartItems(context, { cartType, itemIds }) {
  return runCartEdit(context, cartType, itemIds, execute =>
    deleteCartRows(execute, cartType, itemIds),
  );
}

export function dismissRejectedScans(context, { cartType, scanIds }) {
  return runCartEdit(context, cartType, [], execute =>
    deleteRejectedScans(execute, scanIds),
  );
}

/** Stores the given fields of a return row as typed; `checkInItems` validates them. */
export function updateReturnRow(context, { itemId, condition, note }) {
  const changes = Object.fromEntries(
    Object.entries({ condition, note }).filter(
      ([, value]) => value !== undefined,
    ),
  );
  return runCartEdit(context, 'check_in', [itemId], execute =>
    updateCartRows(execute, 'check_in', [itemId], changes),
  );
}
