import { PAGE_SIZE } from '../../config/limits';
import {
  countSheets,
  selectPendingSheets,
  selectSheet,
  selectSheetPage,
} from '../../db/sheets';
import { getSheetGroup, SHEET_GROUP_LABELS } from '../../domain/sheetLabels';
import { isExportCurrent } from '../../domain/sheetState';
import { getIds } from '../../utils/arrays';
import { attachRows } from '../steps/sheetRows';
import { createPage } from '../support/pages';

const SHEET_GROUPS = Object.keys(SHEET_GROUP_LABELS);

/** The sheet with its rows (see `attachRows`), or null. */
export function getSheet({ database }, sheetId) {
  return database.runQuery(async execute => {
    const sheet = await selectSheet(execute, sheetId);
    return sheet && attachRows(execute, sheet);
  });
}

function createCursor(sheet) {
  return { group: getSheetGroup(sheet), sequence: sheet.sequence };
}

/** One page of sheets, by group and newest first within a group. */
export function listSheets({ database }, { cursor, rowCount = PAGE_SIZE }) {
  return database.runQuery(async execute => {
    const rows = [];
    const startIndex = cursor ? SHEET_GROUPS.indexOf(cursor.group) : 0;
    for (const group of SHEET_GROUPS.slice(startIndex)) {
      if (rows.length < rowCount) {
        const groupRows = await selectSheetPage(execute, {
          group,
          beforeSequence: group === cursor?.group ? cursor.sequence : null,
          rowCount: rowCount - rows.length,
        });
        rows.push(...groupRows);
      }
    }
    return createPage(rows, createCursor, rowCount);
  });
}

export function getSheetCounts({ database }) {
  return database.runQuery(countSheets);
}

/** The ids of all pending sheets, and of those with no export or a stale one. */
export async function getPendingSheetIds({ database }) {
  const sheets = await database.runQuery(selectPendingSheets);
  return {
    allIds: getIds(sheets),
    unexportedIds: getIds(sheets.filter(sheet => !isExportCurrent(sheet))),
  };
}
