import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  failStatements,
  pressButtons,
  pressControl,
  startApp,
} from '../support/app';
import { checkOutTags, getItemRow, seedSheet } from '../support/operations';

const items = [
  { name: 'Dell Latitude', assetTag: 'LAP-1', homeLocation: 'München' },
  { name: 'Tripod', assetTag: 'SUR-1' },
];

test('a corrected search says so, and an empty result leads to all items', async () => {
  await startApp({ items });

  await enterText('Search', 'lattitude munchen');
  expectText(/Showing 1 result for “latitude munchen”/);
  expectNoText('Tripod');
  await pressControl('Retired, 0', 'tab');
  expectText('No matching items');
  await pressControl('Search all items');

  expectText('Dell Latitude');
});

test('leaving a changed form asks first, and a save shows in the list', async () => {
  await startApp({ items });
  await pressControl(/Tripod/);

  await enterText('Name', 'Tripod, carbon');
  await pressButtons('Back', 'Keep editing', 'Save', /Tripod, carbon/);
  await enterText('Name', 'Monopod');
  await pressButtons('Back', 'Discard');

  expectText('Tripod, carbon');
  expectNoText('Monopod');
});

test('a failed save shows a message and keeps what was typed', async () => {
  const context = await startApp({ items });
  await pressControl(/Tripod/);
  await enterText('Notes', 'One leg sticks');

  failStatements(context, /^COMMIT/);
  await pressControl('Save');

  expectText(/couldn't be saved, so nothing was changed/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('One leg sticks');
  expect(getItemRow(context, 'SUR-1').notes).toBeNull();
});

test('Delete is blocked while the item is out, and confirmed after its return', async () => {
  const context = await startApp({
    items,
    seedRecords: seedContext => checkOutTags(seedContext, ['SUR-1']),
  });

  await pressButtons(/Tripod/, 'More', 'Delete');
  expectText(
    "Tripod (SUR-1) is checked out, so it can't be deleted. Choose Check in or Mark as lost.",
  );
  await pressButtons('Check in', 'Check in 1 item');
  expectText('Checked in from Field team B');
  expectText('Checked out to Field team B');
  await pressButtons('More', 'Delete', 'Cancel');
  expect(getItemRow(context, 'SUR-1')).toBeDefined();
  await pressButtons('More', 'Delete', 'Delete');

  expect(screen.getByRole('tab', { name: 'All, 1' })).toBeVisible();
});

test('retiring an item on a sheet names the sheet, and Restore reverses it', async () => {
  const context = await startApp({
    items,
    seedRecords: seedContext => seedSheet(seedContext, 'pending', ['SUR-1']),
  });

  await pressButtons(/Tripod/, 'More', 'Retire');
  expectText(/is pending on SH-0001 for Field team B/);
  await pressControl('Retire');
  expect(getItemRow(context, 'SUR-1').status).toBe('retired');
  await pressControl('Restore');

  expect(getItemRow(context, 'SUR-1').status).toBe('available');
});
