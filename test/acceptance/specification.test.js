import { screen } from '@testing-library/react-native';
import { FAKE_SIGNATURE_PNG } from '../fakes/services';
import {
  CHECK_OUT_NOW,
  chooseImportFile,
  drawSignature,
  enterText,
  expectNoText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  runInApp,
  scanCodes,
  startApp,
} from '../support/app';
import {
  checkOutTags,
  getStatuses,
  queryRows,
  seedSheet,
} from '../support/operations';

const LAPTOP = { name: 'Laptop 14in', assetTag: 'LAP-0142' };
const TRIPOD = { name: 'Tripod', assetTag: 'SUR-0015' };
const items = [LAPTOP, TRIPOD];
const assetTags = items.map(item => item.assetTag);

const seedLoan = context => checkOutTags(context, [LAPTOP.assetTag]);

async function openPendingSheet() {
  const context = await startApp({
    items,
    seedRecords: seedContext => seedSheet(seedContext, 'pending', assetTags),
  });
  await pressControl('Requests, 1 pending', 'tab');
  await pressControl(/SH-0001/);
  return context;
}

test('1. a fresh install shows the empty Inventory with Add item and Import', async () => {
  await startApp();

  expectText('No items yet');
  expect(screen.getByRole('button', { name: 'Add item' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

test.each([
  ['LAP-0142', 'lap-0142'],
  ['ÄB-1', 'äb-1'],
])('2. after %s, the tag %s is refused', async (firstTag, secondTag) => {
  const context = await startApp();

  for (const assetTag of [firstTag, secondTag]) {
    await pressControl('Add item');
    await enterText('Name', 'Laptop 14in');
    await enterText('Asset tag', assetTag);
    await pressControl('Save');
  }

  expectText(/Asset tags must be unique/);
  expect(queryRows(context, 'SELECT asset_tag FROM items')).toEqual([
    { asset_tag: firstTag },
  ]);
});

test('3. a CSV with 3 valid rows and 1 without a name creates 3 items', async () => {
  const context = await startApp();

  await chooseImportFile(
    context,
    'name,assetTag\nDrill,T-1\nSaw,T-2\n,T-3\nLevel,T-4\n',
  );
  expectText('3 valid rows · 1 error');
  expect(queryRows(context, 'SELECT id FROM items')).toHaveLength(0);
  await pressControl('Confirm import');

  expectText('3 items created');
  expectText('Row 4: Name is required.');
  await pressControl('Done');
  expect(screen.getByRole('tab', { name: 'All, 3' })).toBeSelected();
});

test('4. with the camera denied, a manual check-out schedules a reminder', async () => {
  const context = await startApp({
    items,
    permissionStatuses: { camera: 'denied' },
  });

  await pressControl('Check out');
  expect(screen.queryByRole('tab', { name: 'Scan' })).toBeNull();
  expect(context.services.scanner.getProps()).toBeNull();
  await enterText('Borrower', 'Field team B');
  await pressControl(/Laptop 14in/, 'checkbox');
  await pressControl(CHECK_OUT_NOW);

  const fireAt = new Date('2027-01-14T09:00');
  expect(getStatuses(context, assetTags)).toEqual(['checked_out', 'available']);
  expect(queryRows(context, 'SELECT fire_at FROM reminders')).toEqual([
    { fire_at: fireAt.toISOString() },
  ]);
  expect(context.services.notifications.listScheduled()[0]).toMatchObject({
    body: 'Field team B: Laptop 14in (LAP-0142)',
    fireAt: fireAt.getTime(),
  });
});

test('5. scanning an item twice gives one row and a warning haptic', async () => {
  const context = await startApp({ items });

  await fillCart(context, 'LAP-0142', 'LAP-0142');

  expectText('Cart · 1 item');
  expectText(/is already in the cart/);
  expect(context.services.haptics.events).toEqual(['tick', 'warning']);
});

test('6. an item past its due date is under Overdue, and its reminder fired', async () => {
  const { clock, notifications } = (
    await startApp({ items, seedRecords: seedLoan })
  ).services;

  await runInApp(() => {
    clock.setTime('2027-01-15T08:00');
    notifications.deliverDueNotifications();
  });
  await pressControl('Overdue, 1', 'tab');

  expectText('Laptop 14in');
  expectNoText('Tripod');
  expect(notifications.fired).toMatchObject([
    { fireAt: new Date('2027-01-14T09:00').getTime() },
  ]);
});

test('7. a submitted sheet reserves its items and exports both tags', async () => {
  const context = await startApp({ items });

  await fillCart(context, ...assetTags);
  await pressButtons('Get approval', 'Create approval sheet');
  expect(getStatuses(context, assetTags)).toEqual(['available', 'available']);
  await pressButtons('Submit', 'Back');
  await pressControl('Requests, 1 pending', 'tab');
  expectText('Not exported yet');
  await pressControl('Export 1 pending as JSON');

  expect(getStatuses(context, assetTags)).toEqual(['pending', 'pending']);
  expect(JSON.parse(context.services.share.sharedFiles[0].text)).toMatchObject([
    { sheet: 'SH-0001', items },
  ]);
  expectText(/^Exported today 10:00/);
});

test('8. approval needs a signature and a name, and the PDF shows both', async () => {
  const context = await openPendingSheet();
  const getSheets = () =>
    queryRows(context, 'SELECT state FROM approval_sheets');

  await pressControl('Approve');
  expectText("Enter the approver's name.");
  await enterText('Approver name', 'Site supervisor');
  await drawSignature();
  await pressButtons('Clear', 'Approve');
  expectText('A signature is required to approve.');
  expect(getSheets()).toEqual([{ state: 'pending' }]);

  await drawSignature();
  await pressButtons('Approve', 'Generate PDF');

  expect(getSheets()).toEqual([{ state: 'approved' }]);
  const [{ fileName, text }] = context.services.share.sharedFiles;
  expect(fileName).toBe('SH-0001.pdf');
  for (const expectedText of [
    ...assetTags,
    'Site supervisor',
    FAKE_SIGNATURE_PNG,
  ]) {
    expect(text).toContain(expectedText);
  }
});

test('9. rejecting a sheet returns its items to available', async () => {
  const context = await openPendingSheet();

  await pressControl('Reject');
  expect(getStatuses(context, assetTags)).toEqual(['pending', 'pending']);
  await pressControl('Reject');

  expectText('Rejected');
  expect(getStatuses(context, assetTags)).toEqual(['available', 'available']);
});

test('10. a damaged return is recorded and cancels the reminder', async () => {
  const context = await startApp({ items, seedRecords: seedLoan });
  const { notifications } = context.services;
  expect(notifications.listScheduled()).not.toEqual([]);

  await pressControl('Check in');
  await scanCodes(context, 'LAP-0142');
  await pressControl('Damaged', 'radio');
  await enterText('Note for LAP-0142', 'Cracked lid');
  await pressControl('Check in 1 item');

  expectText(/^Damaged/);
  expect(getStatuses(context, assetTags)).toEqual(['available', 'available']);
  expect(
    queryRows(
      context,
      "SELECT * FROM item_transactions WHERE type = 'check_in'",
    ),
  ).toMatchObject([
    { condition: 'damaged', note: 'Cracked lid', borrower: 'Field team B' },
  ]);
  expect(queryRows(context, 'SELECT * FROM reminders')).toEqual([]);
  expect(notifications.listScheduled()).toEqual([]);
});

test('11. an exported CSV gives a fresh install the same 3 items', async () => {
  const selectItems = context =>
    queryRows(
      context,
      'SELECT name, asset_tag, category, home_location, serial, notes FROM items',
    );
  const source = await startApp({
    items: [
      ...items,
      { name: 'Cable, 3m', assetTag: '00007', notes: '"Spare"\n-20 C' },
    ],
  });
  await pressButtons('Menu', 'Export', 'Inventory as CSV');
  screen.unmount();

  const target = await startApp();
  await chooseImportFile(target, source.services.share.sharedFiles[0].text);
  expectText(/3 valid rows/);
  await pressButtons('Confirm import', 'Done');

  expectText('Cable, 3m');
  expect(selectItems(target)).toHaveLength(3);
  expect(selectItems(target)).toEqual(selectItems(source));
});

test('12. with location denied, only the typed location is saved', async () => {
  const context = await startApp({
    items,
    permissionStatuses: { location: 'denied' },
  });

  await fillCart(context, 'LAP-0142');
  expectText(/Location is off/);
  await pressControl('Details');
  await enterText('Location', 'Store B');
  await pressControl(CHECK_OUT_NOW);

  expect(
    queryRows(context, 'SELECT lat, lng, location_text FROM item_transactions'),
  ).toEqual([{ lat: null, lng: null, location_text: 'Store B' }]);
});
