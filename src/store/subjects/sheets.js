import * as approvals from '../../api/sheets/approvals';
import * as draftSheets from '../../api/sheets/draftSheets';
import * as sheetExports from '../../api/sheets/sheetExports';
import * as sheetLists from '../../api/sheets/sheetLists';
import {
  refreshQueries,
  LOAN_CHANGE_EFFECTS,
  LOAN_START_EFFECTS,
} from '../effects';
import { definePagedQuery, defineQuery, DETAIL_TAG, queries } from '../queries';

// Saving a cart as a sheet applies its handovers, which end loans.
export const SHEET_OPERATIONS = {
  createDraftSheet: [draftSheets.createDraftSheet, ...LOAN_CHANGE_EFFECTS],
  loadDraftIntoCart: [draftSheets.loadDraftIntoCart],
  updateDraftSheet: [draftSheets.updateDraftSheet, ...LOAN_CHANGE_EFFECTS],
  discardDraftSheet: [draftSheets.discardDraftSheet, refreshQueries],
  submitSheet: [draftSheets.submitSheet, refreshQueries],
  removeSheetItems: [approvals.removeSheetItems, refreshQueries],
  approveSheet: [approvals.approveSheet, refreshQueries],
  rejectSheet: [approvals.rejectSheet, refreshQueries],
  releaseSheet: [approvals.releaseSheet, refreshQueries],
  fulfillSheet: [approvals.fulfillSheet, ...LOAN_START_EFFECTS],
  createRequest: [sheetExports.createRequest, ...LOAN_CHANGE_EFFECTS],
  exportRequests: [sheetExports.exportRequests, refreshQueries],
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
