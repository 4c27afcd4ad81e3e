import { groupValues } from '../utils/arrays';
import { SHEET_NUMBER } from './sheetView';

const SELECT_TRANSACTIONS = `SELECT records.sequence AS sequence, records.id AS id,
      commit_id AS commitId, item_id AS itemId, item_name AS itemName,
      asset_tag AS assetTag, type, records.due_date AS dueDate, at, lat, lng,
      COALESCE(borrowers.name, records.borrower) AS borrower,
      records.location_text AS locationText, condition, note,
      sheet_id AS sheetId, ${SHEET_NUMBER} AS sheetNumber,
      (SELECT corrections.at FROM corrections
        WHERE transaction_sequence = records.sequence
          AND corrections.type = 'undo') AS undoneAt
    FROM item_transactions records
    LEFT JOIN borrowers ON borrowers.borrower_key = records.borrower_key
    LEFT JOIN approval_sheets sheets ON sheets.id = records.sheet_id`;

const SELECT_CORRECTIONS = `SELECT 'correction-' || corrections.sequence AS id,
    after_sequence AS sequence, corrections.sequence AS correctionSequence,
    transaction_sequence AS transactionSequence, type, at,
    previous_value AS previousValue, value, note
  FROM corrections`;

/**
 * One page of an item's transactions and corrections, newest first. `before` is
 * the previous page's last row. An undo is `undoneAt` on its transaction.
 */
export async function selectHistoryPage(execute, itemId, before, rowCount) {
  const { sequence = Number.MAX_SAFE_INTEGER, correctionSequence = 0 } =
    before ?? {};
  const itemTransactions = await execute(
    `${SELECT_TRANSACTIONS} WHERE item_id = ? AND records.sequence <= ?
      ORDER BY records.sequence DESC LIMIT ${rowCount}`,
    [itemId, correctionSequence ? sequence : sequence - 1],
  );
  const corrections = await execute(
    `${SELECT_CORRECTIONS} WHERE item_id = ? AND type <> 'undo'
        AND (after_sequence < ? OR corrections.sequence < ?)
      ORDER BY corrections.sequence DESC LIMIT ${rowCount}`,
    [itemId, sequence, correctionSequence],
  );
  return [...corrections, ...itemTransactions]
    .sort(
      (left, right) =>
        right.sequence - left.sequence ||
        (right.correctionSequence ?? 0) - (left.correctionSequence ?? 0),
    )
    .slice(0, rowCount);
}

/** Valid transactions, oldest first, each with its `corrections`. */
export async function selectTransactionsForExport(
  execute,
  afterSequence,
  rowCount,
) {
  const rows = await execute(
    `${SELECT_TRANSACTIONS} WHERE records.sequence > ? AND undoneAt IS NULL
      ORDER BY records.sequence LIMIT ${rowCount}`,
    [afterSequence],
  );
  const corrections = await execute(
    `${SELECT_CORRECTIONS} INDEXED BY corrections_by_transaction
      WHERE transaction_sequence > ? AND transaction_sequence <= ?
      ORDER BY corrections.sequence`,
    [afterSequence, rows.at(-1)?.sequence ?? afterSequence],
  );
  const groups = groupValues(corrections, row => row.transactionSequence);
  return rows.map(row =>
    Object.assign(row, { corrections: groups.get(row.sequence) ?? [] }),
  );
}
