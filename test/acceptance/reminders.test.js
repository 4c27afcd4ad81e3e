import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  runInApp,
  startApp,
} from '../support/app';
import { checkOutTags, createTags, getItemRow } from '../support/operations';

const items = createTags(2);
const seedRecords = device => checkOutTags(device, [items[0]]);

test('a denied permission shows the banner until it is granted in system settings', async () => {
  const { services } = await startApp({
    items,
    seedRecords,
    permissionStatuses: { notifications: 'denied' },
  });
  await runInApp(() => services.clock.setTime('2027-01-16T10:00'));
  expect(services.notifications.listScheduled()).toEqual([]);

  await pressControl('1 item overdue. Reminders are off.');
  expect(screen.getByRole('tab', { name: 'Overdue, 1' })).toBeSelected();
  services.permissions.statuses.notifications = 'granted';
  await runInApp(services.appState.emitForeground);

  expectNoText(/Reminders are off/);
  expect(services.notifications.listScheduled()).toMatchObject([
    { title: '1 item overdue' },
  ]);
});

test('a scheduler failure keeps the loan, shows the banner and is repaired', async () => {
  const context = await startApp({ items });
  const { appState, notifications } = context.services;
  notifications.scheduleError = new Error('Scheduler is unavailable');

  await fillCart(context, items[0]);
  await pressControl('Check out now');
  expect(getItemRow(context, items[0]).status).toBe('checked_out');
  expectText(/Reminders could not be set/);
  notifications.scheduleError = null;
  await runInApp(appState.emitForeground);

  expectNoText(/Reminders could not be set/);
  expect(notifications.listScheduled()).toHaveLength(2);
});

test('a notification that launches the app opens Overdue', async () => {
  await startApp({
    items,
    async seedRecords(device) {
      await seedRecords(device);
      device.services.clock.setTime('2027-01-15T09:05');
      device.services.notifications.pressNotification();
    },
  });

  expect(screen.getByRole('tab', { name: 'Overdue, 1' })).toBeSelected();
});

test('with nothing overdue, each notification tap opens Checked out with no search', async () => {
  const { services } = await startApp({ items, seedRecords });

  for (const buttonName of ['Check in', 'Add item']) {
    await pressControl('All, 2', 'tab');
    await enterText('Search', 'tripod');
    await pressControl(buttonName);
    await runInApp(services.notifications.pressNotification);

    expect(screen.getByRole('tab', { name: 'Checked out, 1' })).toBeSelected();
    expectText('Item LAP-0001');
  }
});

test('loans made before the notification prompt was answered prompt at launch', async () => {
  const { services } = await startApp({
    items,
    seedRecords,
    permissionStatuses: { notifications: 'undetermined' },
  });

  expect(services.permissions.requestedNames).toEqual(['notifications']);
  expect(services.notifications.listScheduled()).toHaveLength(2);
});

test('renaming a lent item rewrites its notification', async () => {
  const { services } = await startApp({ items, seedRecords });

  await pressControl(/Item LAP-0001/);
  await enterText('Name', 'Chromebook');
  await pressControl('Save');

  expect(services.notifications.listScheduled()[0].body).toMatch(/^Chromebook/);
});

test('a notification tap closes an open confirmation', async () => {
  const { services } = await startApp({ items, seedRecords });
  await pressButtons(/Item LAP-0002/, 'More', 'Delete');

  await runInApp(services.notifications.pressNotification);

  expectNoText('Delete this item?');
  expect(screen.getByRole('tab', { name: 'All, 2' })).toBeVisible();
});
