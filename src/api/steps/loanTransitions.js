import { recordBorrower } from '../../db/borrowers';
import { deleteCartRows } from '../../db/carts';
import { updateItemConditions } from '../../db/items';
import {
  insertItemTransactions,
  selectLatestTransactions,
} from '../../db/itemTransactions';
import { deleteLoans, insertLoans, reinsertLoans } from '../../db/loans';
import { AppError } from '../../domain/AppError';
import { applyConditionReport } from '../../domain/conditions';
import { formatItemLabel } from '../../domain/itemStatus';
import { parseValues, returnNoteSchema } from '../../domain/schemas';
import { getIds, groupValues, indexById } from '../../utils/arrays';
import { createId } from '../../utils/ids';
import { transitionItems } from './itemTransitions';

/** Lends `items` as one check-out, through `checkOut` or `fulfill`. */
export async function startLoans(
  execute,
  transitionName,
  { items, details, sheetId, timestamp, commitId = createId() },
) {
  const { dueDate, locationText, purpose } = details;
  const borrower = await recordBorrower(execute, details.borrower);
  await transitionItems(execute, transitionName, {
    items,
    timestamp,
    searchValues: [borrower, locationText],
  });
  await insertLoans(
    execute,
    items.map(item => ({
      id: createId(),
      item,
      commitId,
      borrower,
      dueDate,
      at: timestamp,
      locationText,
      note: purpose,
      sheetId,
    })),
  );
  return { commitId, borrower, dueDate, loanCount: items.length };
}

/** Ends the loans of `items` without a check-in. `options` go to `transitionItems`. */
export async function closeLoans(execute, transitionName, options) {
  const itemIds = getIds(options.items);
  await transitionItems(execute, transitionName, options);
  await deleteLoans(execute, itemIds);
  await deleteCartRows(execute, 'check_in', itemIds);
}

function parseReturnNote(item) {
  try {
    return parseValues(returnNoteSchema, { note: item.returnNote }).note;
  } catch (error) {
    throw new AppError(
      `Invalid return note: itemId=${item.id}`,
      `${formatItemLabel(item)}: ${error.userMessage}`,
      { cause: error },
    );
  }
}

/** Checks in `items`, each in its `returnCondition` or else its `condition`. */
export async function endLoans(
  execute,
  { items, locationText, timestamp, commitId },
) {
  await closeLoans(execute, 'checkIn', { items, timestamp });
  const checkins = items.map(item => {
    const note = item.returnNote && parseReturnNote(item);
    const condition = item.returnCondition ?? item.condition;
    return {
      id: createId(),
      commitId,
      item: { ...item, ...applyConditionReport(item, condition, note) },
      borrower: item.borrower,
      at: timestamp,
      locationText,
      note,
    };
  });
  await insertItemTransactions(execute, 'check_in', checkins);
  await updateItemConditions(
    execute,
    checkins
      .map(checkin => checkin.item)
      .filter(item => item.returnCondition || item.returnNote),
  );
}

/** Applies a transition after which each item is with its own `borrower`. */
export async function transitionLentItems(
  execute,
  transitionName,
  { items, timestamp },
) {
  const getSearchValues = item => [item.borrower, item.loanLocationText];
  const groups = groupValues(items, item =>
    JSON.stringify(getSearchValues(item)),
  );
  for (const group of groups.values()) {
    await transitionItems(execute, transitionName, {
      items: group,
      timestamp,
      searchValues: getSearchValues(group[0]),
    });
  }
}

/**
 * Puts each item back on the check-out that is its newest valid transaction, in
 * the condition that it went out in, unless Change condition has set one since.
 */
export async function reopenLoans(
  execute,
  transitionName,
  { items, timestamp },
) {
  const itemsById = indexById(items);
  const checkouts = await selectLatestTransactions(execute, getIds(items));
  const lentItems = checkouts.map(checkout => {
    const { condition, conditionNote, reportedCondition, reportedNote } =
      checkout;
    return {
      ...itemsById.get(checkout.itemId),
      borrower: checkout.borrower,
      loanLocationText: checkout.locationText,
      ...(reportedCondition
        ? applyConditionReport({}, reportedCondition, reportedNote)
        : { condition, conditionNote }),
    };
  });
  await transitionLentItems(execute, transitionName, {
    items: lentItems,
    timestamp,
  });
  await updateItemConditions(execute, lentItems);
  await reinsertLoans(
    execute,
    checkouts.map(checkout => checkout.sequence),
  );
}
