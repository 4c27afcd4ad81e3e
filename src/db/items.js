import { ITEM_FIELDS } from '../domain/schemas';
import { toSearchText } from '../domain/search';
import { toLookupColumns } from './itemLookups';
import {
  insertItemWords,
  toBorrowerSearchText,
  toSearchColumns,
} from './itemSearch';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_TABLES } from './itemView';
import { insertSearchWords } from './searchWords';
import { executeWhereIn, insertRows, updateRows } from './statements';

// `[field, column]` for each field of `itemSchema`; a column is its field in snake case.
const FIELD_MAPPINGS = ITEM_FIELDS.map(field => [
  field,
  field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
]);

export const FIELD_COLUMNS = FIELD_MAPPINGS.map(
  ([field, column]) => `items.${column} AS ${field}`,
).join(', ');

function toFieldRow(item, timestamp) {
  const row = { id: item.id, updated_at: timestamp };
  FIELD_MAPPINGS.forEach(([field, column]) => {
    row[column] = item[field];
  });
  return Object.assign(row, toLookupColumns(item), toSearchColumns(item));
}

/** An item restored from an export has `loan`, which the caller also inserts. */
export async function insertItems(execute, items, timestamp) {
  const rows = items.map(item =>
    Object.assign(toFieldRow(item, timestamp), {
      status: item.status,
      condition: item.condition ?? 'ok',
      borrower_search_text:
        item.loan &&
        toBorrowerSearchText([item.loan.borrower, item.loan.locationText]),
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
  { status, searchValues, lostBy, timestamp },
) {
  await executeWhereIn(
    execute,
    `UPDATE items SET status = ?, borrower_search_text = ?, lost_by = ?,
      updated_at = ? WHERE id IN`,
    itemIds,
    [status, toBorrowerSearchText(searchValues), lostBy, timestamp],
  );
  await insertSearchWords(execute, [
    { itemId: itemIds[0], values: searchValues },
  ]);
}

export async function updateItemConditions(execute, items) {
  const rows = items.map(({ id, condition, conditionNote }) => ({
    id,
    condition,
    condition_note: conditionNote,
    condition_search_text: toSearchText(conditionNote),
  }));
  await updateRows(execute, 'items', rows);
  await insertItemWords(
    execute,
    items.filter(item => item.conditionNote),
  );
}

export function deleteItemRow(execute, itemId) {
  return execute('DELETE FROM items WHERE id = ?', [itemId]);
}

const ITEM_COLUMNS = `${ITEM_VIEW_COLUMNS}, ${FIELD_COLUMNS},
  checkouts.at AS checkedOutAt, loans.checkout_id AS checkoutId,
  (SELECT COUNT(*) FROM active_loans INDEXED BY active_loans_by_checkout
    WHERE checkout_id = loans.checkout_id
      AND borrower_key = loans.borrower_key) AS checkoutLoanCount`;

/** The item view with every field, or null. */
export async function selectItem(execute, itemId) {
  const [item = null] = await execute(
    `SELECT ${ITEM_COLUMNS} FROM ${ITEM_VIEW_TABLES} WHERE items.id = ?`,
    [itemId],
  );
  return item;
}

/**
 * As `selectItem`, with `latest`, its newest valid transaction, and
 * `lastLocation`, the newest that has a location. Either can be null.
 */
export async function selectItemDetails(execute, itemId) {
  const [row] = await execute(
    `SELECT ${ITEM_COLUMNS}, latest.id AS latestId, latest.type AS latestType,
        located.sequence AS sequence, located.at AS at, located.lat AS lat,
        located.lng AS lng, located.location_text AS locationText
      FROM ${ITEM_VIEW_TABLES}
      LEFT JOIN item_transactions latest ON latest.sequence =
        (SELECT sequence FROM valid_transactions WHERE item_id = ?1
          ORDER BY sequence DESC LIMIT 1)
      LEFT JOIN item_transactions located ON located.sequence =
        (SELECT sequence FROM valid_transactions WHERE item_id = ?1
            AND (lat IS NOT NULL OR location_text IS NOT NULL)
          ORDER BY sequence DESC LIMIT 1)
      WHERE items.id = ?1`,
    [itemId],
  );
  if (!row) {
    return null;
  }
  const {
    latestId,
    latestType,
    sequence,
    at,
    lat,
    lng,
    locationText,
    ...item
  } = row;
  return {
    ...item,
    latest: latestId && { id: latestId, type: latestType },
    lastLocation: sequence && { sequence, at, lat, lng, locationText },
  };
}

export function selectItemViews(execute, itemIds) {
  return executeWhereIn(
    execute,
    `SELECT ${ITEM_VIEW_COLUMNS} FROM ${ITEM_VIEW_TABLES} WHERE items.id IN`,
    itemIds,
  );
}
