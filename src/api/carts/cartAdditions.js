import { MAX_CART_ITEM_COUNT } from '../../config/limits';
import {
  countCartRows,
  hasCartRow,
  insertCartRows,
  selectCartDetails,
  selectCartRows,
  updateCartRows,
} from '../../db/carts';
import { selectRemainingItemIds } from '../../db/remainingLoans';
import { AppError } from '../../domain/AppError';
import {
  CART_FULL_MESSAGE,
  getScanOutcome,
  SCAN_OUTCOME_HAPTICS,
} from '../../domain/carts';
import { getIds } from '../../utils/arrays';
import { attemptTask } from '../../utils/async';
import { playHaptic } from '../support/haptics';
import { requireItem } from '../steps/itemTransitions';
import { endLoans } from '../steps/loanTransitions';
import { resolveScannedCode } from '../steps/codeResolution';
import { removeItemsFromSheet } from '../steps/sheetTransitions';
import { getTimestamp } from '../support/time';

/**
 * Inserts `items` with the position at hand, or adds it when it arrives. That
 * update is queued before a commit that waits for the same request; if it
 * fails, the rows stay without coordinates.
 */
async function insertWithPosition(context, execute, cartType, items) {
  const { database, locationTracker } = context;
  const freshPosition = locationTracker.getFreshPosition();
  const rows = items.map(item => ({ ...item, ...freshPosition }));
  await insertCartRows(execute, cartType, rows);
  if (!freshPosition) {
    const itemIds = getIds(items);
    locationTracker.requestPosition().then(
      position =>
        position &&
        attemptTask(context.services.logger, 'storePosition', () =>
          database.runTransaction(executeUpdate =>
            updateCartRows(executeUpdate, cartType, itemIds, {
              lat: position.lat,
              lng: position.lng,
            }),
          ),
        ),
    );
  }
}

async function isCartFull(execute, cartType) {
  return (await countCartRows(execute, cartType)) >= MAX_CART_ITEM_COUNT;
}

async function addResolvedItem(context, execute, cartType, item) {
  if (!item) {
    return 'unknown';
  }
  const outcome = getScanOutcome({
    cartType,
    item,
    isInCart: await hasCartRow(execute, cartType, item.id),
    isCartFull: await isCartFull(execute, cartType),
  });
  if (outcome === 'added') {
    await insertWithPosition(context, execute, cartType, [item]);
  }
  return outcome;
}

/**
 * Adds the item that `resolveItem(execute)` finds, and returns that result with
 * its `outcome`: `added`, `duplicate`, `unavailable`, `full` or `unknown`.
 */
async function runAddition(context, cartType, resolveItem) {
  let hapticType = 'error';
  try {
    const result = await context.database.runTransaction(async execute => {
      const resolution = await resolveItem(execute);
      const outcome =
        resolution.outcome ??
        (await addResolvedItem(context, execute, cartType, resolution.item));
      return { ...resolution, outcome };
    });
    hapticType = SCAN_OUTCOME_HAPTICS[result.outcome];
    return result;
  } finally {
    playHaptic(context, hapticType);
  }
}

/**
 * Adds `itemId` after `prepareItem(execute, item)` in the same transaction. A
 * full cart leaves the item unprepared.
 */
function addPreparedItem(context, { cartType, itemId }, prepareItem) {
  return runAddition(context, cartType, async execute => {
    const item = await requireItem(execute, itemId);
    if (
      (await isCartFull(execute, cartType)) &&
      !(await hasCartRow(execute, cartType, itemId))
    ) {
      return { item, outcome: 'full' };
    }
    await prepareItem(execute, item);
    return { item: await requireItem(execute, itemId) };
  });
}

export async function scanIntoCart(context, { cartType, code }) {
  const result = await runAddition(context, cartType, execute =>
    resolveScannedCode(execute, code),
  );
  if (result.outcome === 'unavailable') {
    // "Check in and add" may follow, and records where this scan was made.
    context.locationTracker.requestPosition();
  }
  return result;
}

export function addItemToCart(context, { cartType, itemId }) {
  return runAddition(context, cartType, async execute => ({
    item: await requireItem(execute, itemId),
  }));
}

/**
 * Records the return and adds the item. The return has the condition and note
 * of the item's row on the return list, or else the condition it went out in.
 */
export async function checkInAndAdd(context, { cartType, itemId }) {
  const { locationTracker } = context;
  await locationTracker.waitForRequest();
  async function returnItem(execute, item) {
    const returnRows = await selectCartRows(execute, 'check_in');
    const row = returnRows.find(({ id }) => id === itemId) ?? item;
    const { locationText } = await selectCartDetails(execute, cartType);
    await endLoans(execute, {
      locationText: locationText.trim(),
      items: [{ ...row, ...locationTracker.getFreshPosition() }],
      timestamp: getTimestamp(context),
    });
  }
  return addPreparedItem(context, { cartType, itemId }, returnItem);
}

export function takeOffSheetAndAdd(context, { cartType, itemId, sheetId }) {
  return addPreparedItem(context, { cartType, itemId }, execute =>
    removeItemsFromSheet(execute, {
      sheetId,
      itemIds: [itemId],
      timestamp: getTimestamp(context),
    }),
  );
}

/** Adds as many of the borrower's other loans as the return list can hold. */
export async function addRemainingLoans(context, borrower) {
  await context.database.runTransaction(async execute => {
    const rowCount = await countCartRows(execute, 'check_in');
    if (rowCount >= MAX_CART_ITEM_COUNT) {
      throw new AppError(
        `Cart is full: rowCount=${rowCount}`,
        CART_FULL_MESSAGE,
      );
    }
    const itemIds = await selectRemainingItemIds(execute, borrower);
    const items = itemIds
      .slice(rowCount - MAX_CART_ITEM_COUNT)
      .map(id => ({ id }));
    await insertWithPosition(context, execute, 'check_in', items);
  });
  playHaptic(context, 'tick');
}
