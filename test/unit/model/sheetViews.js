import { getProgressRemark } from '../../../src/domain/sheetLabels';
import * as sheetState from '../../../src/domain/sheetState';
import { listValidTransactions } from './inventoryModel';
import { getExpectedItem } from './itemViews';
import { listPageRows, sortRecords } from './matching';
import { getDisplayState } from './sheetModel';

const STATES_BY_GROUP = {
  pending: ['pending'],
  approved: ['approved'],
  draft: ['draft'],
  fulfilled: ['fulfilled'],
  closed: ['rejected', 'withdrawn', 'released'],
};

const DETAIL_FIELDS = [
  'purpose',
  'locationText',
  'approverName',
  'signaturePng',
  'signedAt',
  'rejectedAt',
  'rejectionReason',
];

function addLabels(sheet) {
  const { text = '' } = getProgressRemark(sheet, sheet.dueDate) ?? {};
  return {
    ...sheet,
    displayState: sheetState.getDisplayState(sheet),
    isChangedSinceExport: text === 'Changed since export',
  };
}

function listCheckouts(model, sheet) {
  return listValidTransactions(model, entry => entry.sheetId === sheet.id);
}

function getExpectedSummary(model, sheet) {
  const { id, number, state, borrower, dueDate, exportedAt = null } = sheet;
  return {
    id,
    number,
    state,
    borrower,
    dueDate,
    exportedAt,
    releasedAt: sheet.releasedAt ?? null,
    displayState: getDisplayState(sheet),
    isChangedSinceExport:
      state === 'pending' && exportedAt !== null && !sheet.isExportCurrent,
    itemCount: sheet.rows.length,
    checkoutCount: listCheckouts(model, sheet).length,
  };
}

function getExpectedRow(model, sheet, row) {
  const { item } = row;
  const { name, assetTag } = sheet.state === 'draft' ? item : row;
  const checkout = listCheckouts(model, sheet).find(
    entry => entry.item === item,
  );
  return {
    name,
    assetTag,
    isAssigned: Number(item.sheet === sheet),
    item: model.items.includes(item) ? getExpectedItem(model, item) : null,
    checkout: checkout ? { dueDate: checkout.dueDate } : null,
  };
}

/** In the form of ITEM_VIEWS. */
export const SHEET_VIEWS = {
  sheets: {
    getActual: data => sortRecords(listPageRows(data)).map(addLabels),
    getExpected: model =>
      sortRecords(model.sheets).map(sheet => getExpectedSummary(model, sheet)),
  },

  sheetCounts: {
    getExpected: ({ sheets }) =>
      Object.fromEntries(
        Object.entries(STATES_BY_GROUP).map(([group, states]) => [
          group,
          sheets.filter(sheet => states.includes(getDisplayState(sheet)))
            .length,
        ]),
      ),
  },

  sheet: {
    getActual: sheet => sheet && addLabels(sheet),
    getExpected(model, sheetId) {
      const sheet = model.sheets.find(({ id }) => id === sheetId);
      if (!sheet) {
        return null;
      }
      return {
        ...getExpectedSummary(model, sheet),
        ...Object.fromEntries(
          DETAIL_FIELDS.map(field => [field, sheet[field] || null]),
        ),
        items: sheet.rows.map(row => getExpectedRow(model, sheet, row)),
      };
    },
  },

  pendingSheetIds: {
    getExpected({ sheets }) {
      const pendingSheets = sheets.filter(sheet => sheet.state === 'pending');
      return {
        allIds: pendingSheets.map(sheet => sheet.id),
        unexportedIds: pendingSheets
          .filter(sheet => !sheet.isExportCurrent)
          .map(sheet => sheet.id),
      };
    },
  },
};
