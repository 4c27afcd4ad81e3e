import { acceptRejectedScans } from '../../../src/api/carts/cartAdditions';
import { checkInItems } from '../../../src/api/carts/cartCommits';
import { getRejectedScans } from '../../../src/api/carts/carts';
import { markItemLost } from '../../../src/api/loans/corrections';
import { removeSheetItems } from '../../../src/api/sheets/approvals';
import { OPERATIONS } from '../../../src/store/operations';
import {
  checkOutTags,
  DEFAULT_DETAILS,
  getItemId,
  scanTags,
  SIGN_OFF,
} from '../../support/operations';
import { getSheetId } from './populatedDatabase';
import { waitUntilIdle } from './runtimeDriver';

const cartType = 'check_out';
const NEW_DETAILS = { ...DEFAULT_DETAILS, borrower: 'Night shift' };
const NEW_ITEM = { name: 'Projector', assetTag: 'NEW' };

export const IMPORTED_LOAN = {
  ...NEW_ITEM,
  status: 'checked_out',
  loan: { ...NEW_DETAILS, checkedOutAt: '2027-01-02T08:00:00.000Z' },
};

/** The argument is the item's id or, with `values`, `{ itemId, ...values }`. */
function selectItem(assetTag, values) {
  return context => {
    const itemId = getItemId(context, assetTag);
    return values ? { itemId, ...values } : itemId;
  };
}

/** As `selectItem`, for the sheet in `state`. */
function selectSheet(state, values) {
  return context => {
    const sheetId = getSheetId(context, state);
    return values ? { sheetId, ...values } : sheetId;
  };
}

function selectPendingRows(...assetTags) {
  return context => ({
    sheetId: getSheetId(context, 'pending'),
    itemIds: assetTags.map(assetTag => getItemId(context, assetTag)),
  });
}

/** Scans a lent and a reserved item. Returns `{ cartType, scanIds }`. */
async function scanUnavailableItems(context, targetType = cartType) {
  await scanTags(context, targetType, ['LENT-1', 'PENDING-1']);
  const scans = await getRejectedScans(context, targetType);
  return { cartType: targetType, scanIds: [scans[0].id, scans[1].id] };
}

/** Gives the cart a handover and a sheet removal. Returns details to commit. */
async function markCartRows(context, targetType) {
  const selection = await scanUnavailableItems(context, targetType);
  await acceptRejectedScans(context, selection);
  return NEW_DETAILS;
}

async function commitHandover(context) {
  const { commitId } = await checkOutTags(
    context,
    [],
    await markCartRows(context),
  );
  return { commitId };
}

async function createLostItem(context) {
  const itemId = getItemId(context, 'OVERDUE');
  await markItemLost(context, { itemId });
  return itemId;
}

const ITEM_CASES = {
  'saveItem, new': () => ({ values: NEW_ITEM }),
  'saveItem, on loan': selectItem('OVERDUE', { values: NEW_ITEM }),
  'retireItem, pending sheet': selectItem('PENDING-1'),
  'retireItem, last row of a pending sheet': async context => {
    await removeSheetItems(context, selectPendingRows('PENDING-2')(context));
    return getItemId(context, 'PENDING-1');
  },
  'retireItem, signed sheet': selectItem('APPROVED-1'),
  'restoreItem, retired': selectItem('RETIRED'),
  'restoreItem, lost': createLostItem,
  deleteItem: selectItem('DRAFT-1'),
  importItems: () => ({
    duplicatePolicy: 'update',
    items: [
      { name: 'Renamed radio', assetTag: 'LENT-1', status: 'available' },
      IMPORTED_LOAN,
    ],
  }),
};

const CART_CASES = {
  'scanIntoCart, added': () => ({ cartType: 'check_in', code: 'overdue' }),
  'scanIntoCart, refused': () => ({ cartType, code: 'RETIRED' }),
  enterTypedCode: () => ({ cartType, code: 'DAMAGED' }),
  addItemToCart: selectItem('DAMAGED', { cartType }),
  acceptRejectedScans: scanUnavailableItems,
  dismissRejectedScans: scanUnavailableItems,
  addRemainingLoans: () => ({ borrower: DEFAULT_DETAILS.borrower }),
  copySheetToCart: selectSheet('rejected', { cartType }),
  removeCartItems: context => ({
    cartType,
    itemIds: [getItemId(context, 'CART')],
  }),
  updateReturnRow: selectItem('LENT-1', { condition: 'ok', note: '' }),
  saveCartDetails: () => ({ cartType, details: NEW_DETAILS }),
  saveInputMode: () => 'scan',
  discardCart: () => ({ cartType }),
  checkOutItems: markCartRows,
  checkInItems: () => ({ locationText: 'Counter' }),
};

const CORRECTION_CASES = {
  'undoCommit, check-out with a handover': commitHandover,
  'undoCommit, one item': async context => ({
    ...(await commitHandover(context)),
    itemIds: [getItemId(context, 'CART')],
  }),
  'undoCommit, check-in': checkInItems,
  'changeDueDate, one item': selectItem('LENT-1', { dueDate: '2027-02-01' }),
  'changeDueDate, whole check-out': selectItem('LENT-1', {
    dueDate: '2027-02-01',
    isWholeCheckout: true,
  }),
  'changeBorrower, one item': selectItem('OVERDUE', { borrower: 'Zoe' }),
  'changeBorrower, new spelling': selectItem('LENT-1', {
    borrower: 'Field Team B',
    isWholeCheckout: true,
  }),
  changeCondition: selectItem('DAMAGED', { condition: 'ok', note: 'Repaired' }),
  'markItemLost, one item': selectItem('LENT-1', {}),
  'markItemLost, whole check-out': selectItem('LENT-1', {
    isWholeCheckout: true,
  }),
  undoLoss: createLostItem,
};

const SHEET_CASES = {
  createDraftSheet: markCartRows,
  createRequest: markCartRows,
  loadDraftIntoCart: async context => {
    await scanTags(context, 'draft', ['DAMAGED']);
    return getSheetId(context, 'draft');
  },
  updateDraftSheet: async context => ({
    sheetId: getSheetId(context, 'draft'),
    values: await markCartRows(context, 'draft'),
  }),
  discardDraftSheet: selectSheet('draft'),
  submitSheet: selectSheet('draft'),
  'removeSheetItems, one row': selectPendingRows('PENDING-1'),
  'removeSheetItems, every row': selectPendingRows('PENDING-1', 'PENDING-2'),
  approveSheet: selectSheet('pending', { values: SIGN_OFF }),
  rejectSheet: selectSheet('pending', {
    values: { approverName: 'Supervisor', rejectionReason: 'Needed on site' },
  }),
  releaseSheet: selectSheet('approved'),
  fulfillSheet: selectSheet('approved', {}),
  exportRequests: ({ services }) => services.clock.advanceTime(1000),
};

/**
 * Each operation that changes records within the open database file.
 * `prepareArgument(context)` does any set-up, on a populated database of any
 * released version, and returns the argument of `runOperation(context, argument)`.
 */
export const WRITE_OPERATIONS = Object.entries({
  ...ITEM_CASES,
  ...CART_CASES,
  ...CORRECTION_CASES,
  ...SHEET_CASES,
}).map(([title, createArgument]) => {
  const [name] = title.split(',');
  return {
    title,
    name,
    runOperation: OPERATIONS[name][0],
    async prepareArgument(context) {
      const argument = await createArgument(context);
      // The position of a scan is written after the scan.
      await waitUntilIdle();
      return argument;
    },
  };
});
