import { mapValues } from '../utils/objects';
import { SHEET_ASSIGNED_COUNT, SHEET_NUMBER } from './sheetView';
import { insertRows, updateRows } from './statements';

const SUMMARY_COLUMNS_BY_FIELD = {
  id: 'id',
  state: 'state',
  borrower: 'borrower',
  dueDate: 'due_date',
  exportedAt: 'exported_at',
  releasedAt: 'released_at',
};

const DETAIL_COLUMNS_BY_FIELD = {
  purpose: 'purpose',
  locationText: 'location_text',
  createdAt: 'created_at',
  approverName: 'approver_name',
  signedAt: 'signed_at',
  signaturePng: 'signature_png',
  borrowerSignaturePng: 'borrower_signature_png',
  rejectedAt: 'rejected_at',
  rejectionReason: 'rejection_reason',
};

const COLUMNS_BY_FIELD = {
  ...SUMMARY_COLUMNS_BY_FIELD,
  ...DETAIL_COLUMNS_BY_FIELD,
  exportedItemCount: 'exported_item_count',
  isWithdrawn: 'is_withdrawn',
};

function createColumnList(expressionsByField) {
  return Object.entries(expressionsByField)
    .map(([field, expression]) => `${expression} AS ${field}`)
    .join(', ');
}

const FROM_CHECKOUTS = `FROM valid_transactions checkouts
  WHERE checkouts.sheet_id = sheets.id AND checkouts.type = 'check_out'`;

const SUMMARY_COLUMNS = createColumnList({
  ...SUMMARY_COLUMNS_BY_FIELD,
  sequence: 'sequence',
  number: SHEET_NUMBER,
  // These two are stored after the signatures, which SQLite would read through.
  exportedItemCount: "CASE state WHEN 'pending' THEN exported_item_count END",
  isWithdrawn: "CASE state WHEN 'rejected' THEN is_withdrawn ELSE 0 END",
  itemCount: '(SELECT COUNT(*) FROM sheet_items WHERE sheet_id = sheets.id)',
  assignedCount: SHEET_ASSIGNED_COUNT,
  checkoutCount: `(SELECT COUNT(*) ${FROM_CHECKOUTS})`,
  // Null unless all of the sheet's check-outs have the same due date.
  loanDueDate: `(SELECT CASE COUNT(DISTINCT checkouts.due_date)
    WHEN 1 THEN MIN(checkouts.due_date) END ${FROM_CHECKOUTS})`,
});

/** Each group's disjoint conditions; one condition is one range of an index. */
const GROUP_CONDITIONS = {
  pending: ["state = 'pending'"],
  approved: [`state = 'approved' AND ${SHEET_ASSIGNED_COUNT} > 0`],
  draft: ["state = 'draft'"],
  fulfilled: ["state = 'fulfilled'"],
  closed: [
    "state = 'rejected'",
    `state = 'approved' AND ${SHEET_ASSIGNED_COUNT} = 0`,
  ],
};

function toRow(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [
      COLUMNS_BY_FIELD[field],
      value,
    ]),
  );
}

export function insertSheet(execute, fields) {
  return insertRows(execute, 'approval_sheets', [toRow(fields)]);
}

/** Each of `changes` is a sheet's `id` followed by the same fields. */
export function updateSheets(execute, changes) {
  return updateRows(execute, 'approval_sheets', changes.map(toRow));
}

export function deleteSheet(execute, sheetId) {
  return execute('DELETE FROM approval_sheets WHERE id = ?', [sheetId]);
}

export async function selectSheet(execute, sheetId) {
  const [sheet = null] = await execute(
    `SELECT ${SUMMARY_COLUMNS}, ${createColumnList(DETAIL_COLUMNS_BY_FIELD)}
      FROM approval_sheets sheets WHERE id = ?`,
    [sheetId],
  );
  return sheet;
}

/** Summaries of the pending sheets, in number order. */
export function selectPendingSheets(execute) {
  return execute(
    `SELECT ${SUMMARY_COLUMNS} FROM approval_sheets sheets
      WHERE state = 'pending' ORDER BY sequence`,
  );
}

/** The number that the next inserted sheet will have. */
export async function selectNextSheetNumber(execute) {
  const [{ number }] = await execute(
    `SELECT ${SHEET_NUMBER} AS number
      FROM (SELECT IFNULL(MAX(seq), 0) + 1 AS sequence FROM sqlite_sequence
        WHERE name = 'approval_sheets') sheets`,
  );
  return number;
}

/** Summaries of the sheets in `group`, newest first. */
export function selectSheetPage(execute, { group, beforeSequence, rowCount }) {
  const selections = GROUP_CONDITIONS[group].map(
    condition => `SELECT sequence FROM approval_sheets sheets
      WHERE ${condition} AND sequence < ?1`,
  );
  return execute(
    `SELECT ${SUMMARY_COLUMNS} FROM approval_sheets sheets WHERE sequence IN
        (${selections.join(' UNION ALL ')} ORDER BY 1 DESC LIMIT ${rowCount})
      ORDER BY sequence DESC`,
    [beforeSequence ?? Number.MAX_SAFE_INTEGER],
  );
}

/** The number of sheets in each group. */
export async function countSheets(execute) {
  const countExpressions = mapValues(GROUP_CONDITIONS, conditions =>
    conditions
      .map(
        condition =>
          `(SELECT COUNT(*) FROM approval_sheets sheets WHERE ${condition})`,
      )
      .join(' + '),
  );
  const [counts] = await execute(
    `SELECT ${createColumnList(countExpressions)}`,
  );
  return counts;
}
