import { saveCartDetails, saveInputMode } from '../../../src/api/carts/carts';
import { loadDraftIntoCart } from '../../../src/api/sheets/draftSheets';
import {
  deleteItem,
  restoreItem,
  retireItem,
} from '../../../src/api/items/items';
import { checkInItems } from '../../../src/api/carts/cartCommits';
import {
  changeBorrower,
  changeCondition,
  changeDueDate,
  markItemLost,
  undoLoss,
} from '../../../src/api/loans/corrections';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { undoCommit } from '../../../src/api/loans/undo';
import { exportRequests } from '../../../src/api/sheets/sheetExports';
import {
  acceptTags,
  addReturnRow,
  checkOutTags,
  createSeededContext,
  DEFAULT_DETAILS,
  getItemId,
  queryRows,
  scanTags,
  seedItems,
  seedSheet,
} from '../../support/operations';

export const DAMAGED_ITEM = {
  name: 'Dell Latitude 王',
  assetTag: 'DAMAGED',
  category: 'Computers',
  homeLocation: 'München',
  serial: '008939010102358478435',
  notes: 'Line one\nLine two',
};

const SHEET_STATES = [
  'draft',
  'pending',
  'approved',
  'released',
  'fulfilled',
  'rejected',
];

export function getSheetId(context, state) {
  return queryRows(
    context,
    'SELECT id FROM approval_sheets WHERE state = ? AND released_at IS NULL',
    [state],
  )[0].id;
}

/** Adds HANDED-OVER and LOST, which have every type of correction between them. */
async function seedCorrections(context) {
  await seedItems(context, ['HANDED-OVER', 'LOST']);
  const itemId = getItemId(context, 'HANDED-OVER');
  const lostId = getItemId(context, 'LOST');
  await undoCommit(context, await checkOutTags(context, ['LOST']));
  await checkOutTags(context, ['HANDED-OVER', 'LOST'], { borrower: 'Zoë' });
  for (const reverseLoss of [undoLoss, restoreItem]) {
    await markItemLost(context, { itemId: lostId });
    await reverseLoss(context, lostId);
  }
  await changeCondition(context, {
    itemId: lostId,
    condition: 'damaged',
    note: 'Dented',
  });
  await checkOutTags(context, ['LOST'], { borrower: 'Zoë' });
  await markItemLost(context, { itemId: lostId });

  await acceptTags(context, ['HANDED-OVER']);
  await checkOutTags(context, [], { borrower: 'Lba 2' });
  await changeBorrower(context, { itemId, borrower: 'Lab 2' });
  await changeDueDate(context, { itemId, dueDate: '2027-01-21' });
}

/** A context with rows in every table, and every item status and sheet state. */
export async function createPopulatedContext(options) {
  const context = await createSeededContext(
    [DAMAGED_ITEM, 'CART', 'DELETED', 'LENT-1', 'LENT-2', 'OVERDUE', 'RETIRED'],
    { ...options, startTime: '2027-01-04T10:00' },
  );
  await checkOutTags(context, ['DAMAGED', 'DELETED', 'OVERDUE'], {
    borrower: 'Zoë',
    dueDate: '2027-01-05',
    purpose: 'Survey',
    locationText: 'Dock',
  });
  context.services.clock.setTime('2027-01-07T10:00');
  await addReturnRow(context, 'DAMAGED', 'damaged', 'Cracked');
  await addReturnRow(context, 'DELETED', 'ok', '');
  await checkInItems(context);
  await deleteItem(context, getItemId(context, 'DELETED'));
  await retireItem(context, getItemId(context, 'RETIRED'));
  await checkOutTags(context, ['LENT-1', 'LENT-2']);

  await seedCorrections(context);

  for (const state of SHEET_STATES) {
    const tags = [1, 2].map(number => `${state.toUpperCase()}-${number}`);
    await seedItems(context, tags);
    await seedSheet(context, state, tags);
  }
  await exportRequests(context);

  await loadDraftIntoCart(context, getSheetId(context, 'draft'));
  await scanTags(context, 'check_out', [
    'CART',
    'LENT-2',
    'PENDING-2',
    'UNKNOWN',
  ]);
  await saveCartDetails(context, {
    cartType: 'check_out',
    details: DEFAULT_DETAILS,
  });
  await addReturnRow(context, 'LENT-1', 'missing_part', 'No charger');
  await saveInputMode(context, 'manual');
  await reconcileReminders(context);
  return context;
}
