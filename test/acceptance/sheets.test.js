import { screen } from '@testing-library/react-native';
import { retireItem } from '../../src/api/items/items';
import { FAKE_SIGNATURE_PNG } from '../fakes/services';
import {
  confirmPicker,
  drawSignature,
  enterText,
  expectNoText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  scanCodes,
  startApp,
} from '../support/app';
import {
  checkOutTags,
  createTags,
  getItemRow,
  queryRows,
  seedSheet,
} from '../support/operations';

const items = createTags(3);
const [TAG_A, TAG_B, TAG_C] = items;

const listSheets = context =>
  queryRows(context, 'SELECT * FROM approval_sheets');

async function openSheet(state, seedMoreRecords) {
  const context = await startApp({
    items,
    async seedRecords(device) {
      await seedSheet(device, state, [TAG_A, TAG_B]);
      await seedMoreRecords?.(device);
    },
  });
  await pressControl(/^Requests/, 'tab');
  await pressControl(/SH-0001/);
  return context;
}

test('"Create request (JSON)" keeps the cart until its file is written', async () => {
  const context = await startApp({ items });
  const { files, share } = context.services;
  await fillCart(context, TAG_A);

  files.writeError = new Error('ENOSPC');
  await pressControl('Create request (JSON)');
  expectText(/The file couldn't be written/);
  expectText('Cart · 1 item');
  expect(listSheets(context)).toEqual([]);
  files.writeError = null;
  await pressControl('Create request (JSON)');

  expect(share.sharedFiles).toMatchObject([{ fileName: 'SH-0001.json' }]);
  expectText('Field team B · SH-0001');
});

test('a request whose share sheet cannot open is shown as not exported', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A);

  context.services.share.shareError = new Error('No activity');
  await pressControl('Create request (JSON)');
  expectText('Not exported yet');
  context.services.share.shareError = null;
  await pressControl('Export as JSON');

  expectText(/^Exported today/);
});

test('a selection exports as one file per sheet', async () => {
  const { services } = await startApp({
    items,
    async seedRecords(device) {
      for (const assetTag of items) {
        await seedSheet(device, 'pending', [assetTag]);
      }
    },
  });
  await pressControl('Requests, 3 pending', 'tab');

  await pressControl('Select to export');
  await pressControl(/SH-0002/, 'checkbox');
  await pressControl('One file per sheet', 'radio');
  await pressControl('Export 2 selected');

  expect(services.share.sharedFiles.map(file => file.fileName)).toEqual([
    'SH-0001.json',
    'SH-0003.json',
  ]);
  expect(screen.getAllByText('Not exported yet')).toHaveLength(1);
});

test('with no pending sheet, the export says why it is unavailable', async () => {
  await startApp();

  await pressControl('Requests', 'tab');

  expectText('No sheet is pending, so there is nothing to export.');
  expect(screen.getByRole('button', { name: /^Export/ })).toBeDisabled();
});

test('Submit names a draft item that was lent meanwhile and offers to remove it', async () => {
  const context = await openSheet('draft', device =>
    checkOutTags(device, [TAG_B]),
  );

  await pressControl('Submit');
  expectText(/\(LAP-0002\) is checked out/);
  await pressButtons('Remove it', 'Submit');

  expectText('Items · 1');
  expect(listSheets(context)).toMatchObject([{ state: 'pending' }]);
  expect(getItemRow(context, TAG_B).status).toBe('checked_out');
});

test('a draft changes only when its edit is saved, and can be discarded', async () => {
  const context = await openSheet('draft');

  await pressControl('Edit');
  await scanCodes(context, TAG_C);
  await pressButtons('Back', 'Discard', 'Edit');
  expectText('On the sheet · 2 items');
  await scanCodes(context, TAG_C);
  await enterText('Borrower', 'Media club');
  await pressControl('Save draft');
  expectText('Items · 3');
  expectText('Media club');
  await pressButtons('Discard', 'Discard');

  expectText('No requests yet');
});

test("the borrower's signature is stored with the approval", async () => {
  const context = await openSheet('pending');

  await pressControl('Let the borrower sign too');
  await drawSignature("Borrower's signature (optional)");
  await pressButtons('Back', 'Keep editing');
  await enterText('Approver name', 'Site supervisor');
  await drawSignature();
  await pressButtons('Approve', 'Back');

  expectText('Approved · 1');
  expect(listSheets(context)).toMatchObject([
    { borrower_signature_png: FAKE_SIGNATURE_PNG },
  ]);
});

test('"Check out items" asks for a new date and names what it skips', async () => {
  const context = await openSheet('approved', async device => {
    await retireItem(device, getItemRow(device, TAG_B).id);
    device.services.clock.setTime('2027-01-20T10:00');
  });

  expectText('No longer reserved');
  await pressButtons('Check out items', 'Choose date');
  await confirmPicker('2027-01-25T12:00');

  expectText(/Skipped, as no longer reserved: Item LAP-0002/);
  expect(listSheets(context)).toMatchObject([
    { state: 'fulfilled', due_date: '2027-01-14' },
  ]);
  expect(context.services.notifications.listScheduled()[0].id).toBe(
    'reminder-2027-01-25',
  );
});

test('"Release items" frees the items and leaves only the PDF', async () => {
  const context = await openSheet('approved');

  await pressButtons('Release items', 'Release');

  expect(getItemRow(context, TAG_A).status).toBe('available');
  expectNoText('Check out items');
  expectText('Generate PDF');
});

test('a scan result and a selection do not outlive a change on another screen', async () => {
  const context = await openSheet('pending');
  await drawSignature();
  await pressButtons('Clear', 'Back', 'Select to export');
  await pressControl('Inventory', 'tab');
  await fillCart(context, TAG_A);

  await pressButtons('Open sheet', 'Reject', 'Reject', 'Done');
  expectNoText(/is pending on/);
  await scanCodes(context, TAG_A);
  await pressControl('Create request (JSON)');
  await pressControl(/^Requests/, 'tab');

  expectText('Export 1 pending as JSON');
});

test('a draft edit marks an item that is on another draft', async () => {
  const context = await openSheet('draft', device =>
    seedSheet(device, 'draft', [TAG_C]),
  );

  await pressControl('Edit');
  await scanCodes(context, TAG_C);

  expectText('On draft SH-0002');
  expectNoText('On draft SH-0001');
});
