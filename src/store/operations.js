import * as approvals from '../api/approvals';
import * as cartAdditions from '../api/cartAdditions';
import * as carts from '../api/carts';
import { deleteAllData } from '../api/dataDeletion';
import * as dataExports from '../api/dataExports';
import * as draftSheets from '../api/draftSheets';
import { playHaptic } from '../api/haptics';
import * as inventoryImport from '../api/inventoryImport';
import { getItemCounts } from '../api/itemLists';
import * as items from '../api/items';
import * as loans from '../api/loans';
import * as permissions from '../api/permissions';
import { lookUpCode } from '../api/scanning';
import { updateSettings } from '../api/settings';
import * as sheetExports from '../api/sheetExports';
import { mapValues } from '../utils/objects';
import {
  applyCartAddition,
  applyCartRemoval,
  applyReturnRowUpdate,
  clearFailedScan,
  rereadAfterLocation,
  rereadRecords,
  resetScreens,
  updateReminders,
} from './effects';

/** Each operation that a screen may call, followed by its effects. */
const OPERATIONS = {
  saveItem: [items.saveItem, rereadRecords, updateReminders],
  retireItem: [items.retireItem, rereadRecords],
  restoreItem: [items.restoreItem, rereadRecords],
  deleteItem: [items.deleteItem, rereadRecords],
  getItemCounts: [getItemCounts],
  lookUpCode: [lookUpCode],

  scanIntoCart: [
    cartAdditions.scanIntoCart,
    applyCartAddition,
    clearFailedScan,
  ],
  addItemToCart: [cartAdditions.addItemToCart, applyCartAddition],
  checkInAndAdd: [
    cartAdditions.checkInAndAdd,
    applyCartAddition,
    rereadRecords,
    updateReminders,
  ],
  takeOffSheetAndAdd: [
    cartAdditions.takeOffSheetAndAdd,
    applyCartAddition,
    rereadRecords,
  ],
  addRemainingLoans: [
    cartAdditions.addRemainingLoans,
    rereadRecords,
    rereadAfterLocation,
  ],
  removeCartItems: [carts.removeCartItems, applyCartRemoval],
  updateReturnRow: [carts.updateReturnRow, applyReturnRowUpdate],
  saveCartDetails: [carts.saveCartDetails],

  checkOutItems: [loans.checkOutItems, rereadRecords, updateReminders],
  checkInItems: [loans.checkInItems, rereadRecords, updateReminders],
  changeDueDate: [loans.changeDueDate, rereadRecords, updateReminders],

  createDraftSheet: [draftSheets.createDraftSheet, rereadRecords],
  loadDraftIntoCart: [draftSheets.loadDraftIntoCart],
  updateDraftSheet: [draftSheets.updateDraftSheet, rereadRecords],
  discardDraftSheet: [draftSheets.discardDraftSheet, rereadRecords],
  submitSheet: [draftSheets.submitSheet, rereadRecords],
  removeSheetItems: [approvals.removeSheetItems, rereadRecords],
  approveSheet: [approvals.approveSheet, rereadRecords],
  rejectSheet: [approvals.rejectSheet, rereadRecords],
  releaseSheet: [approvals.releaseSheet, rereadRecords],
  fulfillSheet: [approvals.fulfillSheet, rereadRecords, updateReminders],
  createRequest: [sheetExports.createRequest, rereadRecords],
  exportRequests: [sheetExports.exportRequests, rereadRecords],
  shareSheetPdf: [sheetExports.shareSheetPdf],

  pickInventoryFile: [inventoryImport.pickInventoryFile],
  previewImport: [inventoryImport.previewImport],
  importItems: [inventoryImport.importItems, rereadRecords, updateReminders],
  exportInventory: [dataExports.exportInventory],
  exportHistory: [dataExports.exportHistory],

  updateSettings: [updateSettings, updateReminders],
  deleteAllData: [deleteAllData, rereadRecords, resetScreens],
  ensurePermission: [permissions.ensurePermission],
  openSystemSettings: [permissions.openSystemSettings],
  playHaptic: [playHaptic],
};

/** Returns OPERATIONS as async functions of one argument. */
export function bindOperations(context, dispatch) {
  function bindOperation([operation, ...effects]) {
    return async argument => {
      const call = { dispatch, context, argument, hasSucceeded: false };
      try {
        call.result = await operation(context, argument);
        call.hasSucceeded = true;
        return call.result;
      } finally {
        effects.forEach(runEffect => runEffect(call));
      }
    };
  }

  return mapValues(OPERATIONS, bindOperation);
}
