import {
  countCartRows,
  deleteCartRows,
  insertCartRows,
  selectCartRowsByItem,
} from '../../db/carts';
import {
  insertRejectedScans,
  pruneRejectedScans,
  selectRejectedScans,
} from '../../db/rejectedScans';
import { getScanOutcome } from '../../domain/carts';
import { indexById } from '../../utils/arrays';

/** What the store needs to update a cached cart after an edit of `itemIds`. */
export async function readCartChange(
  execute,
  cartType,
  itemIds,
  { hasRejectedScans = true } = {},
) {
  return {
    cartType,
    itemIds,
    rows: await selectCartRowsByItem(execute, cartType, itemIds),
    rejectedScans: hasRejectedScans
      ? await selectRejectedScans(execute, cartType)
      : [],
  };
}

/**
 * Puts each of `scans`, `{ item, code, suggestion, position }`, either in the
 * cart or among its rejected scans, once. Returns the last scan with its
 * `outcome`, and the cart's `change`.
 */
export async function storeScans(execute, { cartType, scans, timestamp }) {
  const itemIds = scans.flatMap(({ item }) => item?.id ?? []);
  const cartRows = await selectCartRowsByItem(execute, cartType, itemIds);
  const cartRowsById = indexById(cartRows);
  const { rowCount, rejectedCount } = await countCartRows(execute, cartType);
  const addedItems = [];
  const rejectedScans = [];
  const evictedIds = [];
  let result = {};
  for (const { item, code = item.assetTag, suggestion, position } of scans) {
    const cartRow = cartRowsById.get(item?.id);
    const outcome = getScanOutcome({
      cartType,
      item,
      cartRow,
      rowCount: rowCount + addedItems.length,
    });
    if (outcome === 'added') {
      addedItems.push({ ...item, ...position });
      cartRowsById.set(item.id, item);
    } else if (outcome !== 'duplicate') {
      rejectedScans.push({ item, code, suggestion, position });
      // The item has changed status while it waited in the cart.
      if (cartRow) {
        evictedIds.push(item.id);
      }
    }
    result = { outcome, item, code, suggestion };
  }
  await deleteCartRows(execute, cartType, evictedIds);
  await insertCartRows(execute, cartType, addedItems, timestamp);
  await insertRejectedScans(execute, cartType, rejectedScans, timestamp);
  const hasRejectedScans = rejectedCount + rejectedScans.length > 0;
  if (hasRejectedScans) {
    await pruneRejectedScans(execute, cartType);
  }
  return {
    ...result,
    addedCount: addedItems.length,
    change: await readCartChange(execute, cartType, itemIds, {
      hasRejectedScans,
    }),
  };
}
