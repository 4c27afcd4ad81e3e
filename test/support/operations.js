import {
  approveSheet,
  fulfillSheet,
  rejectSheet,
  releaseSheet,
} from '../../src/api/sheets/approvals';
import {
  acceptRejectedScans,
  scanIntoCart,
} from '../../src/api/carts/cartAdditions';
import { getRejectedScans, updateReturnRow } from '../../src/api/carts/carts';
import { createContext } from '../../src/api/context';
import {
  createDraftSheet,
  submitSheet,
} from '../../src/api/sheets/draftSheets';
import { importItems } from '../../src/api/data/inventoryImport';
import { checkInItems, checkOutItems } from '../../src/api/carts/cartCommits';
import { createFakeServices, FAKE_SIGNATURE_PNG } from '../fakes/services';

export const DEFAULT_DETAILS = {
  borrower: 'Field team B',
  dueDate: '2027-01-14',
};

export const SIGN_OFF = {
  approverName: 'Site supervisor',
  signaturePng: FAKE_SIGNATURE_PNG,
};

/** A context on fakes, whose clock starts at 10:00 on 2027-01-07. */
export function createTestContext(options) {
  return createContext(createFakeServices(options));
}

/** `createTags(2)` returns LAP-0001 and LAP-0002. */
export function createTags(count) {
  return Array.from(
    { length: count },
    (_, index) => `LAP-${String(index + 1).padStart(4, '0')}`,
  );
}

/** Each entry is an item's fields, or a tag for an item named "Item TAG". */
export function seedItems(context, entries) {
  const items = entries.map(entry => ({
    status: 'available',
    ...(typeof entry === 'string'
      ? { name: `Item ${entry}`, assetTag: entry }
      : entry),
  }));
  return importItems(context, { items, duplicatePolicy: 'skip' });
}

export async function createSeededContext(entries, options) {
  const context = await createTestContext(options);
  await seedItems(context, entries);
  return context;
}

export function queryRows({ services }, sql, parameters) {
  return services.databaseFile.query(sql, parameters);
}

/** The item's row in the `items` table. */
export function getItemRow(context, assetTag) {
  return queryRows(context, 'SELECT * FROM items WHERE asset_tag = ?', [
    assetTag,
  ])[0];
}

export function getItemId(context, assetTag) {
  return getItemRow(context, assetTag).id;
}

export function getStatuses(context, assetTags) {
  return assetTags.map(assetTag => getItemRow(context, assetTag).status);
}

export async function scanTags(context, cartType, assetTags) {
  for (const code of assetTags) {
    await scanIntoCart(context, { cartType, code });
  }
}

export async function checkOutTags(context, assetTags, details) {
  await scanTags(context, 'check_out', assetTags);
  return checkOutItems(context, { ...DEFAULT_DETAILS, ...details });
}

export async function checkInTags(context, assetTags) {
  await scanTags(context, 'check_in', assetTags);
  return checkInItems(context);
}

/** Puts the item on the return list in `condition`. */
export async function addReturnRow(context, assetTag, condition, note) {
  await scanTags(context, 'check_in', [assetTag]);
  await updateReturnRow(context, {
    itemId: getItemId(context, assetTag),
    condition,
    note,
  });
}

/** Scans `assetTags` into a cart and accepts whatever each rejected scan offers. */
export async function acceptTags(context, assetTags, cartType = 'check_out') {
  await scanTags(context, cartType, assetTags);
  const scans = await getRejectedScans(context, cartType);
  return acceptRejectedScans(context, {
    cartType,
    scanIds: scans.map(scan => scan.id),
  });
}

export function signSheet(context, sheetId) {
  return approveSheet(context, { sheetId, values: SIGN_OFF });
}

const OPERATIONS_BY_SHEET_STATE = {
  draft: [],
  pending: [submitSheet],
  rejected: [
    submitSheet,
    (context, sheetId) => rejectSheet(context, { sheetId }),
  ],
  approved: [submitSheet, signSheet],
  released: [submitSheet, signSheet, releaseSheet],
  fulfilled: [
    submitSheet,
    signSheet,
    (context, sheetId) => fulfillSheet(context, { sheetId }),
  ],
};

/** Creates a sheet in `state`, or a `released` one, and returns its id. */
export async function seedSheet(context, state, assetTags, details) {
  await scanTags(context, 'check_out', assetTags);
  const sheetId = await createDraftSheet(context, {
    ...DEFAULT_DETAILS,
    ...details,
  });
  for (const runOperation of OPERATIONS_BY_SHEET_STATE[state]) {
    await runOperation(context, sheetId);
  }
  return sheetId;
}

export function listTransactions(context) {
  return queryRows(context, 'SELECT * FROM item_transactions');
}
