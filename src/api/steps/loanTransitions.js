import { recordBorrower } from '../../db/borrowers';
import { deleteCartRows } from '../../db/carts';
import { updateItemConditions } from '../../db/items';
import { insertItemTransactions } from '../../db/itemTransactions';
import { deleteLoans, insertLoans } from '../../db/loans';
import { AppError } from '../../domain/AppError';
import { formatItemLabel } from '../../domain/itemStatus';
import { parseValues, returnNoteSchema } from '../../domain/schemas';
import { getIds } from '../../utils/arrays';
import { createId } from '../../utils/ids';
import { transitionItems } from './itemTransitions';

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
