import { createSortKey, toSearchText } from '../domain/search';
import { toComparisonKey, toUnpaddedKey } from '../domain/textKeys';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_TABLES } from './itemView';
import { insertSearchWords } from './searchWords';
import { executeWhereIn, insertRows, updateRows } from './statements';

const FIELD_COLUMNS = `items.name AS name, items.asset_tag AS assetTag,
  items.category AS category, items.home_location AS homeLocation,
  items.serial AS serial, items.notes AS notes`;

function toFieldRow(item, timestamp) {
  const { name, assetTag, category, homeLocation, serial } = item;
  const assetTagKey = toComparisonKey(assetTag);
  return {
    id: item.id,
    name,
    asset_tag: assetTag,
    asset_tag_key: assetTagKey,
    unpadded_tag_key: toUnpaddedKey(assetTagKey),
    category,
    home_location: homeLocation,
    serial,
    serial_key: serial && toComparisonKey(serial),
    notes: item.notes,
    sort_key: createSortKey(name, assetTagKey),
    search_text: toSearchText(name, assetTag, serial, category, homeLocation),
    updated_at: timestamp,
  };
}

// Tags and serials are left out, so that a search is never corrected to one.
function insertItemWords(execute, items) {
  return insertSearchWords(
    execute,
    items.map(item => ({
      itemId: item.id,
      values: [item.name, item.category, item.homeLocation],
    })),
  );
}

/** An item restored from a backup has `loan`, which the caller also inserts. */
export async function insertItems(execute, items, timestamp) {
  const rows = items.map(item =>
    Object.assign(toFieldRow(item, timestamp), {
      status: item.status,
      borrower_search_text: item.loan && toSearchText(item.loan.borrower),
      created_at: timestamp,
    }),
  );
  await insertRows(execute, 'items', rows);
  await insertItemWords(execute, items);
}

export async function updateItemFields(execute, items, timestamp) {
  const rows = items.map(item => toFieldRow(item, timestamp));
  await updateRows(execute, 'items', rows);
  await insertItemWords(execute, items);
}

/** `searchValues` is the text of the loan or sheet that now holds the items. */
export async function updateItemStatuses(
  execute,
  itemIds,
  { status, searchValues, timestamp },
) {
  await executeWhereIn(
    execute,
    `UPDATE items SET status = ?, borrower_search_text = ?, updated_at = ?
      WHERE id IN`,
    itemIds,
    [status, toSearchText(...searchValues), timestamp],
  );
  await insertSearchWords(execute, [
    { itemId: itemIds[0], values: searchValues },
  ]);
}

export function updateItemConditions(execute, items) {
  const rows = items.map(({ id, condition }) => ({ id, condition }));
  return updateRows(execute, 'items', rows);
}

export function deleteItemRow(execute, itemId) {
  return execute('DELETE FROM items WHERE id = ?', [itemId]);
}

/** The item view with every field, or null. */
export async function selectItem(execute, itemId) {
  const [item = null] = await execute(
    `SELECT ${ITEM_VIEW_COLUMNS}, items.category AS category,
        items.serial AS serial, items.notes AS notes,
        checkouts.at AS checkedOutAt, loans.checkout_id AS checkoutId,
        (SELECT COUNT(*) FROM active_loans
          WHERE checkout_id = loans.checkout_id) AS checkoutLoanCount
      FROM ${ITEM_VIEW_TABLES} WHERE items.id = ?`,
    [itemId],
  );
  return item;
}

/** Returns `findItem(assetTag)` over the items that have one of `assetTags`. */
async function createTagLookup(execute, columns, tables, assetTags) {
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

/** Returns `findItem(assetTag)`, which gives an item's id and six fields. */
export function createFieldLookup(execute, assetTags) {
  return createTagLookup(execute, `id, ${FIELD_COLUMNS}`, 'items', assetTags);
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

export function selectItemsForExport(execute, afterSequence, rowCount) {
  return execute(
    `SELECT items.sequence AS sequence, ${FIELD_COLUMNS},
        items.status AS status, checkouts.borrower AS borrower,
        checkouts.at AS checkedOutAt, loans.due_date AS dueDate
      FROM ${ITEM_VIEW_TABLES} WHERE items.sequence > ?
      ORDER BY items.sequence LIMIT ${rowCount}`,
    [afterSequence],
  );
}
