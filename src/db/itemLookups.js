import { toBareKey, toComparisonKey, toUnpaddedKey } from '../domain/textKeys';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_TABLES } from './itemView';
import { executeWhereIn } from './statements';

/** A variant is stored only where it differs, which keeps its index small. */
function toKeyVariant(key, createVariant) {
  const variant = createVariant(key);
  return variant === key ? null : variant;
}

/** The indexed columns by which a code finds or suggests an item. */
export function toLookupColumns({ assetTag, serial }) {
  const assetTagKey = toComparisonKey(assetTag);
  const serialKey = toComparisonKey(serial ?? '');
  return {
    asset_tag_key: assetTagKey,
    unpadded_tag_key: toUnpaddedKey(assetTagKey),
    bare_tag_key: toKeyVariant(assetTagKey, toBareKey),
    serial_key: serialKey,
    unpadded_serial_key: toKeyVariant(serialKey, toUnpaddedKey),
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

/** Views of up to two items that have one of `keys` in one of `columns`. */
async function selectItemsByKeys(execute, columns, keys) {
  if (keys.length === 0) {
    return [];
  }
  const matches = columns.flatMap(column =>
    keys.map(
      (_, index) =>
        `SELECT sequence FROM items WHERE ${column} = ?${index + 1}`,
    ),
  );
  // An item matches each column at most once, so this many rows include a second item.
  return execute(
    `SELECT ${ITEM_VIEW_COLUMNS} FROM ${ITEM_VIEW_TABLES} WHERE items.sequence IN
      (${matches.join(' UNION ALL ')} LIMIT ${columns.length + 1}) LIMIT 2`,
    keys,
  );
}

/** Up to two items whose tag is `code` but for asterisks or GS1 brackets. */
export function selectItemsByBareTag(execute, code) {
  return selectItemsByKeys(
    execute,
    ['asset_tag_key', 'bare_tag_key'],
    [toBareKey(toComparisonKey(code))],
  );
}

/** Up to two items whose tag or serial is `code` but for leading zeros. */
export function selectItemsByUnpaddedCode(execute, code) {
  return selectItemsByKeys(
    execute,
    ['unpadded_tag_key', 'serial_key', 'unpadded_serial_key'],
    [toUnpaddedKey(toComparisonKey(code))],
  );
}

/** Up to two items whose tag or serial is one of `codes`. */
export function selectItemsByCodes(execute, codes) {
  return selectItemsByKeys(
    execute,
    ['asset_tag_key', 'serial_key'],
    [...new Set(codes.map(toComparisonKey))],
  );
}
