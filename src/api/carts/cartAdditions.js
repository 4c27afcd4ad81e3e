import { MAX_CART_ITEM_COUNT } from '../../config/limits';
import {
  countCartRows,
  replaceCartDetails,
  selectCartDetails,
} from '../../db/carts';
import { selectItemViews } from '../../db/items';
import {
  deleteRejectedScans,
  selectRejectedScans,
} from '../../db/rejectedScans';
import { selectRemainingLoans } from '../../db/remainingLoans';
import { selectSheetItems } from '../../db/sheetItems';
import { selectSheet } from '../../db/sheets';
import { acceptPrerequisite, SCAN_OUTCOME_HAPTICS } from '../../domain/carts';
import { toBorrowerKey } from '../../domain/textKeys';
import { getIds, indexById } from '../../utils/arrays';
import { storeScans } from '../steps/cartEdits';
import { resolveScannedCode } from '../steps/codeResolution';
import { requireItem } from '../steps/itemTransitions';
import { playHaptic } from '../support/haptics';
import { getTimestamp } from '../support/time';

/**
 * Stores the scans of `listScans(execute)`, with the current position unless one
 * has its own. The result's `outcome` is `added`, `duplicate`, `unavailable`,
 * `full` or `unknown`; see `storeScans`.
 */
async function runAddition(context, cartType, listScans) {
  let hapticType = 'error';
  try {
    const result = await context.locationTracker.runWithPosition(
      async (execute, position) =>
        storeScans(execute, {
          cartType,
          scans: (
            await listScans(execute)
          ).map(scan => ({ position, ...scan })),
          timestamp: getTimestamp(context),
        }),
    );
    hapticType = SCAN_OUTCOME_HAPTICS[result.outcome];
    return result;
  } finally {
    if (hapticType) {
      playHaptic(context, hapticType);
    }
  }
}

/** Deletes the rejected scans `scanIds`, and returns them oldest first. */
async function takeRejectedScans(execute, cartType, scanIds) {
  const scans = await selectRejectedScans(execute, cartType);
  await deleteRejectedScans(execute, scanIds);
  return scans.filter(scan => scanIds.includes(scan.id)).reverse();
}

export function scanIntoCart(context, { cartType, code }) {
  return runAddition(context, cartType, async execute => [
    await resolveScannedCode(execute, code),
  ]);
}

/** As `scanIntoCart`, but returns null and stores nothing if `code` finds no item. */
export async function enterTypedCode(context, { cartType, code }) {
  const { item } = await context.database.runQuery(execute =>
    resolveScannedCode(execute, code),
  );
  return item && scanIntoCart(context, { cartType, code });
}

/** `scanId` is the rejected scan that the item was created for, if any. */
export function addItemToCart(context, { cartType, itemId, scanId }) {
  return runAddition(context, cartType, async execute => {
    const [scan] = scanId
      ? await takeRejectedScans(execute, cartType, [scanId])
      : [];
    return [{ ...scan, item: await requireItem(execute, itemId) }];
  });
}

/**
 * Does what each rejected scan offers: adds its item, marked to be taken from
 * its loan or sheet by the commit, or scans its suggestion.
 */
export function acceptRejectedScans(context, { cartType, scanIds }) {
  return runAddition(context, cartType, async execute => {
    const scans = await takeRejectedScans(execute, cartType, scanIds);
    for (const scan of scans) {
      scan.item = scan.item
        ? acceptPrerequisite(scan.item)
        : scan.suggestion && (await requireItem(execute, scan.suggestion.id));
    }
    return scans;
  });
}

/** Adds as many of the borrower's other loans as the return list can hold. */
export function addRemainingLoans(context, { borrower }) {
  return runAddition(context, 'check_in', async execute => {
    const { rowCount } = await countCartRows(execute, 'check_in');
    const items = await selectRemainingLoans(execute, [
      // A full list is offered one item, so that it reports the limit.
      {
        borrowerKey: toBorrowerKey(borrower),
        rowCount: Math.max(MAX_CART_ITEM_COUNT - rowCount, 1),
      },
    ]);
    return items.reverse().map(item => ({ item }));
  });
}

/** Adds a sheet's items, and its borrower and purpose unless the cart has a borrower. */
export function copySheetToCart(context, { cartType, sheetId }) {
  return runAddition(context, cartType, async execute => {
    const details = await selectCartDetails(execute, cartType);
    if (!details.borrower) {
      const { borrower, purpose } = await selectSheet(execute, sheetId);
      await replaceCartDetails(execute, cartType, {
        ...details,
        borrower,
        purpose: details.purpose || purpose,
      });
    }
    const sheetItems = (await selectSheetItems(execute, [sheetId])).get(
      sheetId,
    );
    const items = await selectItemViews(execute, getIds(sheetItems));
    const itemsById = indexById(items);
    return sheetItems.map(({ id, assetTag }) => ({
      code: assetTag,
      item: itemsById.get(id),
    }));
  });
}
