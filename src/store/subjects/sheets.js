import * as approvals from '../../api/sheets/approvals';
import * as draftSheets from '../../api/sheets/draftSheets';
import * as sheetExports from '../../api/sheets/sheetExports';
import * as sheetLists from '../../api/sheets/sheetLists';
import {
  invalidateRecords,
  requestNotificationPermission,
  updateReminders,
} from '../effects';
import { definePagedQuery, defineQuery, DETAIL_TAG, queries } from '../queries';

// Saving a cart as a sheet applies its handovers, which end loans.
const CART_COMMIT_EFFECTS = [invalidateRecords, updateReminders];

export const SHEET_OPERATIONS = {
  createDraftSheet: [draftSheets.createDraftSheet, ...CART_COMMIT_EFFECTS],
  loadDraftIntoCart: [draftSheets.loadDraftIntoCart],
  updateDraftSheet: [draftSheets.updateDraftSheet, ...CART_COMMIT_EFFECTS],
  discardDraftSheet: [draftSheets.discardDraftSheet, invalidateRecords],
  submitSheet: [draftSheets.submitSheet, invalidateRecords],
  removeSheetItems: [approvals.removeSheetItems, invalidateRecords],
  approveSheet: [approvals.approveSheet, invalidateRecords],
  rejectSheet: [
    (context, { sheetId, values }) =>
      approvals.rejectSheet(context, sheetId, values),
    invalidateRecords,
  ],
  releaseSheet: [approvals.releaseSheet, invalidateRecords],
  fulfillSheet: [
    approvals.fulfillSheet,
    invalidateRecords,
    updateReminders,
    requestNotificationPermission,
  ],
  createRequest: [sheetExports.createRequest, ...CART_COMMIT_EFFECTS],
  exportRequests: [sheetExports.exportRequests, invalidateRecords],
  shareSheetPdf: [sheetExports.shareSheetPdf],
};

export const {
  useSheetsInfiniteQuery,
  useSheetCountsQuery,
  useSheetQuery,
  usePendingSheetIdsQuery,
} = queries.injectEndpoints({
  endpoints: build => ({
    sheets: definePagedQuery(build, sheetLists.listSheets),
    sheetCounts: defineQuery(build, sheetLists.getSheetCounts),
    sheet: defineQuery(build, sheetLists.getSheet, [DETAIL_TAG]),
    pendingSheetIds: defineQuery(build, sheetLists.getPendingSheetIds),
  }),
});
