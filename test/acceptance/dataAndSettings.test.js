import { screen } from '@testing-library/react-native';
import {
  confirmPicker,
  enterText,
  expectText,
  pressButtons,
  pressControl,
  restartApp,
  startApp,
} from '../support/app';
import { checkOutTags, createTags, queryRows } from '../support/operations';

const items = createTags(2);
const seedRecords = seedContext => checkOutTags(seedContext, items);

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
