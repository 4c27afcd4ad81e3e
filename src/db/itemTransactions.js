import { PAGE_SIZE } from '../config/limits';
import { SHEET_NUMBER } from './sheetView';
import { insertRows } from './statements';

const SELECT_TRANSACTIONS = `SELECT records.sequence AS sequence,
    records.id AS id, item_id AS itemId, item_name AS itemName,
    asset_tag AS assetTag, type, records.borrower AS borrower,
    records.due_date AS dueDate, at, lat, lng,
    records.location_text AS locationText, condition, note,
    sheet_id AS sheetId, ${SHEET_NUMBER} AS sheetNumber
  FROM item_transactions records
  LEFT JOIN approval_sheets sheets ON sheets.id = records.sheet_id`;

export function insertItemTransactions(execute, type, itemTransactions) {
  const rows = itemTransactions.map(itemTransaction => ({
    id: itemTransaction.id,
    item_id: itemTransaction.item.id,
    item_name: itemTransaction.item.name,
    asset_tag: itemTransaction.item.assetTag,
    type,
    borrower: itemTransaction.borrower,
    due_date: itemTransaction.dueDate,
    at: itemTransaction.at,
    lat: itemTransaction.item.lat,
    lng: itemTransaction.item.lng,
    location_text: itemTransaction.locationText,
    condition: itemTransaction.condition,
    sheet_id: itemTransaction.sheetId,
    note: itemTransaction.note,
  }));
  return insertRows(execute, 'item_transactions', rows);
}

/** One page of an item's history, newest first. */
export function selectHistoryPage(execute, itemId, beforeSequence) {
  return execute(
    `${SELECT_TRANSACTIONS} WHERE item_id = ? AND records.sequence < ?
      ORDER BY records.sequence DESC LIMIT ${PAGE_SIZE}`,
    [itemId, beforeSequence ?? Number.MAX_SAFE_INTEGER],
  );
}

export function selectTransactionsForExport(execute, afterSequence, rowCount) {
  return execute(
    `${SELECT_TRANSACTIONS} WHERE records.sequence > ?
      ORDER BY records.sequence LIMIT ${rowCount}`,
    [afterSequence],
  );
}
