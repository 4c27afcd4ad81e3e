import { PAGE_SIZE } from '../../config/limits';
import { selectAssignedItems, selectSheetItems } from '../../db/sheetItems';
import {
  countSheets,
  selectPendingSheets,
  selectSheet,
  selectSheetPage,
} from '../../db/sheets';
import { SHEET_STATES } from '../../domain/sheetState';
import { getIds } from '../../utils/arrays';
import { createPage } from '../support/pages';

/** The sheet with its `items`: current ones for a draft, else its own copies. */
export function getSheet({ database }, sheetId) {
  return database.runQuery(async execute => {
    const sheet = await selectSheet(execute, sheetId);
    if (!sheet) {
      return null;
    }
    const items =
      sheet.state === 'draft'
        ? await selectAssignedItems(execute, sheetId)
        : (await selectSheetItems(execute, [sheetId])).get(sheetId);
    return { ...sheet, items };
  });
}

/** One page of sheets, grouped by state and newest first within a group. */
export function listSheets({ database }, { cursor }) {
  return database.runQuery(async execute => {
    const rows = [];
    const startIndex = cursor ? SHEET_STATES.indexOf(cursor.state) : 0;
    for (const state of SHEET_STATES.slice(startIndex)) {
      if (rows.length < PAGE_SIZE) {
        const stateRows = await selectSheetPage(execute, {
          state,
          beforeSequence: state === cursor?.state ? cursor.sequence : null,
          rowCount: PAGE_SIZE - rows.length,
        });
        rows.push(...stateRows);
      }
    }
    return createPage(rows, ({ state, sequence }) => ({ state, sequence }));
  });
}

export function getSheetCounts({ database }) {
  return database.runQuery(countSheets);
}

export async function getPendingSheetIds({ database }) {
  return getIds(await database.runQuery(selectPendingSheets));
}
