import { toComparisonKey, toUnpaddedKey } from '../domain/textKeys';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_TABLES } from './itemView';
import { executeWhereIn } from './statements';

/** The indexed columns by which a code finds or suggests `item`. */
export function toLookupColumns({ assetTag, serial }) {
  const assetTagKey = toComparisonKey(assetTag);
  return {
    asset_tag_key: assetTagKey,
    unpadded_tag_key: toUnpaddedKey(assetTagKey),
    serial_key: serial && toComparisonKey(serial),
  };
}

/** Returns `findItem(assetTag)` over the items that have one of `assetTags`. */
export async function createTagLookup(execute, columns, tables, assetTags) {
  const items = await executeWhereIn(
    execute,
    `SELECT ${columns} FROM ${tables} WHERE items.asset_tag_key IN`,
    assetTags.map(toComparisonKey),
  );
  const itemsByKey = new Map(
    items.map(item => [toComparisonKey(item.assetTag), item]),
  );
  return assetTag => itemsByKey.get(toComparisonKey(assetTag));
}

/** The item view of the first of `assetTags` that exists, or null. */
export async function selectItemByTags(execute, assetTags) {
  const findItem = await createTagLookup(
    execute,
    ITEM_VIEW_COLUMNS,
    ITEM_VIEW_TABLES,
    assetTags,
  );
  return assetTags.map(findItem).find(Boolean) ?? null;
}

/** Up to two items whose serial, or tag but for leading zeros, is `code`. */
export function selectSimilarItems(execute, code) {
  const key = toComparisonKey(code);
  return execute(
    `SELECT id, name, asset_tag AS assetTag FROM items
      WHERE serial_key = ? OR unpadded_tag_key = ? LIMIT 2`,
    [key, toUnpaddedKey(key)],
  );
}
