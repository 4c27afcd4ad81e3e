import { recordBorrower } from '../db/borrowers';
import { deleteCartRows } from '../db/carts';
import { updateItemConditions } from '../db/items';
import { insertItemTransactions } from '../db/itemTransactions';
import { deleteLoans, insertLoans, updateLoanDueDates } from '../db/loans';
import { AppError } from '../domain/AppError';
import { formatItemLabel, requireTransition } from '../domain/itemStatus';
import {
  checkoutSchema,
  dueDateSchema,
  locationSchema,
  parseValues,
  returnNoteSchema,
} from '../domain/schemas';
import { getIds } from '../utils/arrays';
import { createId } from '../utils/ids';
import { commitCart } from './carts';
import { requireItem, transitionItems } from './itemTransitions';
import { getTimestamp, getToday } from './time';

/** Lends `items` as one check-out, through `checkOut` or `fulfill`. */
export async function startLoans(
  execute,
  transitionName,
  { items, details, sheetId, timestamp },
) {
  const { dueDate, locationText, purpose } = details;
  const borrower = await recordBorrower(execute, details.borrower);
  await transitionItems(execute, transitionName, {
    items,
    timestamp,
    searchValues: [borrower, locationText],
  });
  const checkoutId = createId();
  await insertLoans(
    execute,
    items.map(item => ({
      id: createId(),
      item,
      checkoutId,
      borrower,
      dueDate,
      at: timestamp,
      locationText,
      condition: item.condition,
      note: purpose,
      sheetId,
    })),
  );
  return { borrower, dueDate, loanCount: items.length };
}

function parseReturnNote(item) {
  try {
    return parseValues(returnNoteSchema, { note: item.returnNote }).note;
  } catch (error) {
    throw new AppError(
      `${error.message} itemId=${item.id}`,
      `${formatItemLabel(item)}: ${error.userMessage}`,
    );
  }
}

/** Returns `items`, each in its `returnCondition` or else as it went out. */
export async function endLoans(execute, { items, locationText, timestamp }) {
  await transitionItems(execute, 'checkIn', { items, timestamp });
  const checkins = items.map(item => ({
    id: createId(),
    item,
    borrower: item.borrower,
    at: timestamp,
    locationText,
    condition: item.returnCondition ?? item.condition,
    note: item.returnNote && parseReturnNote(item),
  }));
  await insertItemTransactions(execute, 'check_in', checkins);
  await updateItemConditions(
    execute,
    checkins
      .filter(({ item, condition }) => condition !== item.condition)
      .map(({ item, condition }) => ({ id: item.id, condition })),
  );
  await deleteLoans(execute, getIds(items));
  await deleteCartRows(execute, 'check_in', getIds(items));
}

export function parseCheckoutDetails(context, values) {
  return parseValues(checkoutSchema, values, { today: getToday(context) });
}

export function parseDueDate(context, dueDate) {
  return parseValues(dueDateSchema, { dueDate }, { today: getToday(context) })
    .dueDate;
}

/** Lends every item in the check-out cart, or none. */
export async function checkOutItems(context, values) {
  const details = parseCheckoutDetails(context, values);
  return commitCart(context, 'check_out', (execute, items) =>
    startLoans(execute, 'checkOut', {
      items,
      details,
      timestamp: getTimestamp(context),
    }),
  );
}

/** Takes back every item on the return list, or none. */
export async function checkInItems(context, values = {}) {
  const { locationText } = parseValues(locationSchema, values);
  return commitCart(context, 'check_in', async (execute, items) => {
    const timestamp = getTimestamp(context);
    await endLoans(execute, { items, locationText, timestamp });
    return { returnCount: items.length };
  });
}

export function changeDueDate(context, { itemId, dueDate, isWholeCheckout }) {
  return context.database.runTransaction(async execute => {
    const item = await requireItem(execute, itemId);
    requireTransition('changeDueDate', [item]);
    await updateLoanDueDates(execute, {
      item,
      isWholeCheckout,
      dueDate: parseDueDate(context, dueDate),
    });
  });
}
