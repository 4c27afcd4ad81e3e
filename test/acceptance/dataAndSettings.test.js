import { screen } from '@testing-library/react-native';
import {
  chooseImportFile,
  confirmPicker,
  enterText,
  expectNoText,
  expectText,
  failStatements,
  pressButtons,
  pressControl,
  restartApp,
  startApp,
} from '../support/app';
import {
  checkOutTags,
  createTags,
  getItemRow,
  queryRows,
} from '../support/operations';

const items = createTags(2);
const seedRecords = device => checkOutTags(device, items);

test('columns that match no header are chosen by hand, and Update changes a stored item', async () => {
  const context = await startApp({ items });

  await chooseImportFile(
    context,
    'Model;Number\nChromebook;LAP-0001\nTripod;7\n',
  );
  expect(screen.getByRole('button', { name: 'Confirm import' })).toBeDisabled();
  await pressButtons(
    'Name: No column',
    'Model',
    'Asset tag: No column',
    'Number',
  );
  await pressControl('Update', 'radio');
  await pressControl('Confirm import');

  expectText('1 item created');
  expectText('1 existing item updated');
  expect(getItemRow(context, 'LAP-0001').name).toBe('Chromebook');
});

test('a file that is not UTF-8 is refused, saying how to save it', async () => {
  const context = await startApp();

  await chooseImportFile(
    context,
    Buffer.from('name,assetTag\nMünchen,1\n', 'latin1'),
  );

  expectText(/CSV UTF-8/);
  expectNoText('Confirm import');
});

test('a failed import keeps its preview for another try', async () => {
  const context = await startApp();
  await chooseImportFile(context, 'name,assetTag\nDrill,T-1\n');

  failStatements(context, /^COMMIT/);
  await pressControl('Confirm import');
  expectText(/nothing was changed/);
  failStatements(context, null);
  await pressControl('Confirm import');

  expectText('1 item created');
});

test('a failed export shows an error and shares nothing', async () => {
  const { services } = await startApp({ items, seedRecords });
  services.files.appendError = new Error('ENOSPC');

  await pressButtons('Menu', 'Export', 'History as JSON');

  expectText(/The file couldn't be written/);
  expect(services.share.sharedFiles).toEqual([]);
});

test('settings are validated, reschedule reminders and survive a restart', async () => {
  const context = await startApp({ items, seedRecords });
  await pressButtons('Menu', 'Settings', /^Reminder time/);
  await confirmPicker('2027-01-07T00:00');

  await enterText('Default loan days', '366');
  await pressControl('Save');
  expectText('Enter a whole number of days from 1 to 365.');
  await enterText('Default loan days', '14');
  await pressControl('Save');

  expect(context.services.notifications.listScheduled()[0].fireAt).toBe(
    new Date('2027-01-14T00:00').getTime(),
  );
  await restartApp(context);
  await pressControl('Check out');
  expect(screen.getByRole('button', { name: /^Due date: .*21/ })).toBeVisible();
});

test('"Delete all data" acts only after two confirmations', async () => {
  const context = await startApp({ items, seedRecords });
  await pressControl('Add item');
  await enterText('Name', 'Unsaved');
  await pressButtons('Menu', 'Settings');

  await pressButtons('Delete all data', 'Continue', 'Cancel');
  expect(queryRows(context, 'SELECT id FROM items')).toHaveLength(2);
  await pressButtons('Delete all data', 'Continue', 'Delete everything');

  expectText('No items yet');
  expect(context.services.notifications.listScheduled()).toEqual([]);
});

test('an unquoted comma is a row error even when the last cell is blank', async () => {
  const context = await startApp();

  await chooseImportFile(
    context,
    'name,assetTag,notes\nCable 1,5m,CAB-1,\nDrill,T-1,\n',
  );

  expectText('1 valid row · 1 error');
  expectText(/^Row 2: /);
});
