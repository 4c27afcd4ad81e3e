import {
  ITEM_VIEW_COLUMNS,
  ITEM_VIEW_JOINS,
  ITEM_VIEW_TABLES,
  LOAN_JOIN,
} from './itemView';
import { listPositionColumns, toPositionColumns } from './positions';
import { executeWhereIn, insertRows } from './statements';

/** Adds copies of `items` as the sheet's rows, and assigns those items to it. */
export async function insertSheetItems(execute, sheetId, items) {
  await insertRows(
    execute,
    'sheet_items',
    items.map(item => ({
      sheet_id: sheetId,
      item_id: item.id,
      item_name: item.name,
      asset_tag: item.assetTag,
      ...toPositionColumns(item),
    })),
  );
  await insertRows(
    execute,
    'sheet_assignments',
    items.map(item => ({ item_id: item.id, sheet_id: sheetId })),
  );
}

export async function replaceSheetItems(execute, sheetId, items) {
  await execute('DELETE FROM sheet_items WHERE sheet_id = ?', [sheetId]);
  await insertSheetItems(execute, sheetId, items);
}

export function deleteSheetItems(execute, sheetId, itemIds) {
  return executeWhereIn(
    execute,
    'DELETE FROM sheet_items WHERE sheet_id = ? AND item_id IN',
    itemIds,
    [sheetId],
  );
}

/** Frees the items for other sheets and keeps their rows on this one. */
export function deleteAssignments(execute, itemIds) {
  return executeWhereIn(
    execute,
    'DELETE FROM sheet_assignments WHERE item_id IN',
    itemIds,
  );
}

/** A Map from each of `sheetIds` to its own copies of its items, in order. */
export async function selectSheetItems(execute, sheetIds) {
  const rows = await executeWhereIn(
    execute,
    `SELECT sequence, sheet_items.sheet_id AS sheetId,
        sheet_items.item_id AS id, item_name AS name, asset_tag AS assetTag,
        assignments.item_id IS NOT NULL AS isAssigned
      FROM sheet_items LEFT JOIN sheet_assignments assignments
        USING (sheet_id, item_id)
      WHERE sheet_items.sheet_id IN`,
    sheetIds,
  );
  const rowsBySheetId = new Map(sheetIds.map(sheetId => [sheetId, []]));
  rows
    .sort((left, right) => left.sequence - right.sequence)
    .forEach(row => rowsBySheetId.get(row.sheetId).push(row));
  return rowsBySheetId;
}

/** Current views of the items assigned to the sheet, with their scan positions. */
export function selectAssignedItems(execute, sheetId) {
  return execute(
    `SELECT ${ITEM_VIEW_COLUMNS}, ${listPositionColumns('sheet_items')}
      FROM sheet_items CROSS JOIN ${ITEM_VIEW_TABLES}
      WHERE sheet_items.sheet_id = ? AND items.id = sheet_items.item_id
        AND assignments.sheet_id = sheet_items.sheet_id
      ORDER BY sheet_items.sequence`,
    [sheetId],
  );
}

/** The sheet's rows in order, each with the view of its `item`, or null if deleted. */
export async function selectSheetRows(execute, sheetId) {
  const rows = await execute(
    `SELECT sheet_items.item_id AS listedId, sheet_items.item_name AS listedName,
        sheet_items.asset_tag AS listedTag,
        assignments.sheet_id IS sheet_items.sheet_id AS isAssigned,
        ${ITEM_VIEW_COLUMNS}
      FROM sheet_items LEFT JOIN items ON items.id = sheet_items.item_id
        ${LOAN_JOIN} ${ITEM_VIEW_JOINS}
      WHERE sheet_items.sheet_id = ? ORDER BY sheet_items.sequence`,
    [sheetId],
  );
  return rows.map(
    ({ listedId, listedName, listedTag, isAssigned, ...item }) => ({
      id: listedId,
      name: listedName,
      assetTag: listedTag,
      isAssigned,
      item: item.id && item,
    }),
  );
}

/** The sheet's check-outs that have not been undone, with their item's `id`. */
export function selectSheetCheckouts(execute, sheetId) {
  return execute(
    `SELECT item_id AS id, borrower, due_date AS dueDate FROM valid_transactions
      WHERE sheet_id = ? AND type = 'check_out'`,
    [sheetId],
  );
}
