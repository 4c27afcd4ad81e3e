import * as approvals from '../../../src/api/sheets/approvals';
import * as cartAdditions from '../../../src/api/carts/cartAdditions';
import * as carts from '../../../src/api/carts/carts';
import { deleteAllData } from '../../../src/api/data/dataDeletion';
import * as draftSheets from '../../../src/api/sheets/draftSheets';
import { importItems } from '../../../src/api/data/inventoryImport';
import * as items from '../../../src/api/items/items';
import * as cartCommits from '../../../src/api/carts/cartCommits';
import * as corrections from '../../../src/api/loans/corrections';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { updateSettings } from '../../../src/api/preferences/settings';
import * as sheetExports from '../../../src/api/sheets/sheetExports';
import { DEFAULT_DETAILS, getItemId, SIGN_OFF } from '../../support/operations';
import { getSheetId } from './populatedDatabase';

const NEW_DETAILS = { ...DEFAULT_DETAILS, borrower: 'Night shift' };
const NEW_ITEM = { name: 'Projector', assetTag: 'NEW' };
const IMPORTED_ITEMS = [
  { name: 'Renamed radio', assetTag: 'LENT-1', status: 'available' },
  {
    ...NEW_ITEM,
    status: 'checked_out',
    loan: { ...NEW_DETAILS, checkedOutAt: '2027-01-02T08:00:00.000Z' },
  },
];

function createCartTarget(context, assetTag) {
  return { cartType: 'check_out', itemId: getItemId(context, assetTag) };
}

function bindItem(runOperation, assetTag) {
  return context => runOperation(context, getItemId(context, assetTag));
}

function bindSheet(runOperation, state) {
  return context => runOperation(context, getSheetId(context, state));
}

function bindDueDateChange(isWholeCheckout) {
  return context =>
    corrections.changeDueDate(context, {
      itemId: getItemId(context, 'LENT-1'),
      dueDate: '2027-02-01',
      isWholeCheckout,
    });
}

/** Each operation that writes to the database, as a call on a populated context. */
export const WRITE_OPERATIONS = Object.entries({
  'saveItem, new': context => items.saveItem(context, { values: NEW_ITEM }),
  'saveItem, on loan': context =>
    items.saveItem(context, {
      itemId: getItemId(context, 'LENT-1'),
      values: NEW_ITEM,
    }),
  'retireItem, pending sheet': bindItem(items.retireItem, 'PENDING-1'),
  'retireItem, signed sheet': bindItem(items.retireItem, 'APPROVED-1'),
  restoreItem: bindItem(items.restoreItem, 'RETIRED'),
  deleteItem: bindItem(items.deleteItem, 'DRAFT-1'),
  importItems: context =>
    importItems(context, { items: IMPORTED_ITEMS, duplicatePolicy: 'update' }),

  scanIntoCart: context =>
    cartAdditions.scanIntoCart(context, {
      cartType: 'check_in',
      code: 'overdue',
    }),
  addItemToCart: context =>
    cartAdditions.addItemToCart(context, createCartTarget(context, 'DAMAGED')),
  checkInAndAdd: context =>
    cartAdditions.checkInAndAdd(context, createCartTarget(context, 'LENT-1')),
  takeOffSheetAndAdd: context =>
    cartAdditions.takeOffSheetAndAdd(context, {
      ...createCartTarget(context, 'PENDING-1'),
      sheetId: getSheetId(context, 'pending'),
    }),
  addRemainingLoans: context =>
    cartAdditions.addRemainingLoans(context, DEFAULT_DETAILS.borrower),
  saveCartDetails: context =>
    carts.saveCartDetails(context, {
      cartType: 'check_out',
      details: NEW_DETAILS,
    }),
  removeCartItems: context =>
    carts.removeCartItems(context, {
      cartType: 'check_out',
      itemIds: [getItemId(context, 'CART')],
    }),
  updateReturnRow: context =>
    carts.updateReturnRow(context, {
      itemId: getItemId(context, 'LENT-1'),
      condition: 'ok',
      note: '',
    }),

  checkOutItems: context => cartCommits.checkOutItems(context, NEW_DETAILS),
  checkInItems: cartCommits.checkInItems,
  'changeDueDate, one item': bindDueDateChange(false),
  'changeDueDate, whole check-out': bindDueDateChange(true),

  createDraftSheet: context =>
    draftSheets.createDraftSheet(context, NEW_DETAILS),
  loadDraftIntoCart: bindSheet(draftSheets.loadDraftIntoCart, 'draft'),
  updateDraftSheet: context =>
    draftSheets.updateDraftSheet(context, {
      sheetId: getSheetId(context, 'draft'),
      values: NEW_DETAILS,
    }),
  discardDraftSheet: bindSheet(draftSheets.discardDraftSheet, 'draft'),
  submitSheet: bindSheet(draftSheets.submitSheet, 'draft'),
  removeSheetItems: context =>
    approvals.removeSheetItems(context, {
      sheetId: getSheetId(context, 'pending'),
      itemIds: ['PENDING-1', 'PENDING-2'].map(tag => getItemId(context, tag)),
    }),
  approveSheet: context =>
    approvals.approveSheet(context, {
      sheetId: getSheetId(context, 'pending'),
      values: SIGN_OFF,
    }),
  rejectSheet: bindSheet(approvals.rejectSheet, 'pending'),
  releaseSheet: bindSheet(approvals.releaseSheet, 'approved'),
  fulfillSheet: context =>
    approvals.fulfillSheet(context, {
      sheetId: getSheetId(context, 'approved'),
    }),
  exportRequests(context) {
    context.services.clock.advanceTime(1000);
    return sheetExports.exportRequests(context);
  },

  // These two report a failure in their result.
  async createRequest(context) {
    const result = await sheetExports.createRequest(context, NEW_DETAILS);
    expect(result.isExported).toBe(true);
  },
  async reconcileReminders(context) {
    await updateSettings(context, { reminderHour: 18 });
    expect(await reconcileReminders(context)).toBe(true);
  },

  deleteAllData,
});
