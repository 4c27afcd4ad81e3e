import { SHEET_STATES } from '../domain/sheetState';
import { SHEET_NUMBER } from './sheetView';
import {
  executeWhereIn,
  insertRows,
  toCountsByName,
  updateRows,
} from './statements';

const COLUMNS_BY_FIELD = {
  id: 'id',
  state: 'state',
  borrower: 'borrower',
  dueDate: 'due_date',
  exportedAt: 'exported_at',
  releasedAt: 'released_at',
  purpose: 'purpose',
  locationText: 'location_text',
  createdAt: 'created_at',
  approverName: 'approver_name',
  signedAt: 'signed_at',
  signaturePng: 'signature_png',
  borrowerSignaturePng: 'borrower_signature_png',
};

function createColumnList(fields) {
  return [
    'sequence',
    `${SHEET_NUMBER} AS number`,
    ...fields.map(field => `${COLUMNS_BY_FIELD[field]} AS ${field}`),
  ].join(', ');
}

const ALL_COLUMNS = createColumnList(Object.keys(COLUMNS_BY_FIELD));
const SUMMARY_COLUMNS = createColumnList([
  'id',
  'state',
  'borrower',
  'dueDate',
  'exportedAt',
  'releasedAt',
]);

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

export function updateSheets(execute, sheetIds, changes) {
  const rows = sheetIds.map(id => toRow({ id, ...changes }));
  return updateRows(execute, 'approval_sheets', rows);
}

export function deleteSheet(execute, sheetId) {
  return execute('DELETE FROM approval_sheets WHERE id = ?', [sheetId]);
}

export async function selectSheet(execute, sheetId) {
  const [sheet = null] = await execute(
    `SELECT ${ALL_COLUMNS} FROM approval_sheets sheets WHERE id = ?`,
    [sheetId],
  );
  return sheet;
}

/** Summaries of `sheetIds`, in number order. */
export async function selectSheetSummaries(execute, sheetIds) {
  const sheets = await executeWhereIn(
    execute,
    `SELECT ${SUMMARY_COLUMNS} FROM approval_sheets sheets WHERE id IN`,
    sheetIds,
  );
  return sheets.sort((left, right) => left.sequence - right.sequence);
}

export function selectPendingSheets(execute) {
  return execute(
    "SELECT id FROM approval_sheets WHERE state = 'pending' ORDER BY sequence",
  );
}

/** Summaries of the sheets in `state`, newest first. */
export function selectSheetPage(execute, { state, beforeSequence, rowCount }) {
  return execute(
    `SELECT ${SUMMARY_COLUMNS}, (SELECT COUNT(*) FROM sheet_items
        WHERE sheet_id = sheets.id) AS itemCount
      FROM approval_sheets sheets WHERE state = ? AND sequence < ?
      ORDER BY sequence DESC LIMIT ${rowCount}`,
    [state, beforeSequence ?? Number.MAX_SAFE_INTEGER],
  );
}

export async function countSheets(execute) {
  const rows = await execute(
    'SELECT state AS name, COUNT(*) AS count FROM approval_sheets GROUP BY state',
  );
  return toCountsByName(SHEET_STATES, rows);
}
