import { toBorrowerKey } from '../domain/textKeys';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_TABLES } from './itemView';
import { toPositionColumns } from './positions';
import { executeWhereIn, insertRows } from './statements';

/** Joins `latest`, each item's newest transaction that is not undone. */
const LATEST_TRANSACTION_JOIN = `CROSS JOIN item_transactions latest
  ON latest.sequence = (SELECT sequence FROM valid_transactions
    WHERE item_id = items.id ORDER BY sequence DESC LIMIT 1)`;

export function insertItemTransactions(execute, type, itemTransactions) {
  const rows = itemTransactions.map(({ item, ...itemTransaction }) => ({
    id: itemTransaction.id,
    commit_id: itemTransaction.commitId,
    item_id: item.id,
    item_name: item.name,
    asset_tag: item.assetTag,
    type,
    borrower: itemTransaction.borrower,
    borrower_key: toBorrowerKey(itemTransaction.borrower),
    due_date: itemTransaction.dueDate,
    at: itemTransaction.at,
    location_text: itemTransaction.locationText,
    condition: item.condition,
    condition_note: item.conditionNote,
    sheet_id: itemTransaction.sheetId,
    note: itemTransaction.note,
    ...toPositionColumns(item),
  }));
  return insertRows(execute, 'item_transactions', rows);
}

/**
 * Each item's newest valid transaction, under its borrower's current spelling.
 * `reportedCondition` and `reportedNote` are of the last change of condition since.
 */
export function selectLatestTransactions(execute, itemIds) {
  return executeWhereIn(
    execute,
    `SELECT items.id AS itemId, latest.sequence AS sequence,
        borrowers.name AS borrower, latest.location_text AS locationText,
        COALESCE(latest.condition, 'ok') AS condition,
        latest.condition_note AS conditionNote,
        report.value AS reportedCondition, report.note AS reportedNote
      FROM items ${LATEST_TRANSACTION_JOIN}
      CROSS JOIN borrowers ON borrowers.borrower_key = latest.borrower_key
      LEFT JOIN corrections report ON report.sequence =
        (SELECT MAX(sequence) FROM corrections WHERE item_id = items.id
          AND type = 'condition' AND after_sequence >= latest.sequence)
      WHERE items.id IN`,
    itemIds,
  );
}

/**
 * Views of the items that have a valid transaction in the commit. `returnedBy`
 * is the borrower of the check-in in the item's latest commit, if that has one.
 */
export function selectCommitItems(execute, commitId) {
  return execute(
    `SELECT ${ITEM_VIEW_COLUMNS}, latest.sequence AS latestSequence,
        latest.type AS latestType, latest.commit_id AS latestCommitId,
        (SELECT borrower FROM valid_transactions WHERE item_id = items.id
          AND +commit_id = latest.commit_id AND type = 'check_in') AS returnedBy
      FROM ${ITEM_VIEW_TABLES} ${LATEST_TRANSACTION_JOIN}
      WHERE items.id IN
        (SELECT item_id FROM valid_transactions WHERE commit_id = ?)`,
    [commitId],
  );
}
