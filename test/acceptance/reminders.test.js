import { screen } from '@testing-library/react-native';
import {
  CHECK_OUT_NOW,
  confirmPicker,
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
import { getHeadings, getListedTags } from '../support/inventory';
import { checkOutTags, createTags, getItemRow } from '../support/operations';

const items = createTags(2);
const seedRecords = context => checkOutTags(context, [items[0]]);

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
  expect(services.notifications.listScheduled()[0].title).toBe(
    '1 item overdue',
  );
});

test('a scheduler failure keeps the loan, shows the banner and is repaired', async () => {
  const context = await startApp({ items });
  const { appState, notifications } = context.services;
  notifications.scheduleError = new Error('Scheduler is unavailable');

  await fillCart(context, items[0]);
  await pressControl(CHECK_OUT_NOW);
  expect(getItemRow(context, items[0]).status).toBe('checked_out');
  expectText(/Reminders could not be set/);
  notifications.scheduleError = null;
  await runInApp(appState.emitForeground);

  expectNoText(/Reminders could not be set/);
  expect(notifications.listScheduled()).toHaveLength(20);
});

test('a notification that launches the app opens Overdue', async () => {
  await startApp({
    items,
    async seedRecords(context) {
      await seedRecords(context);
      context.services.clock.setTime('2027-01-15T09:05');
      context.services.notifications.pressNotification();
    },
  });

  expect(screen.getByRole('tab', { name: 'Overdue, 1' })).toBeSelected();
});

test('on a due date, each notification tap opens Checked out with no search', async () => {
  const { services } = await startApp({ items, seedRecords });
  await runInApp(() => services.clock.setTime('2027-01-14T09:05'));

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
  expect(services.notifications.listScheduled()).toHaveLength(20);
});

test('renaming a lent item rewrites its notification', async () => {
  const { services } = await startApp({ items, seedRecords });

  await pressControl(/Item LAP-0001/);
  await enterText('Name', 'Chromebook');
  await pressControl('Save');

  expect(services.notifications.listScheduled()[0].body).toContain(
    'Chromebook',
  );
});

test('a notification tap closes an open confirmation', async () => {
  const { services } = await startApp({ items, seedRecords });
  await pressButtons(/Item LAP-0002/, 'More', 'Delete');

  await runInApp(services.notifications.pressNotification);

  expectNoText('Delete this item?');
  expect(screen.getByRole('tab', { name: 'All, 2' })).toBeVisible();
});

describe('with 20 items overdue and 3 due today', () => {
  const tags = createTags(23);
  const options = {
    items: tags,
    async seedRecords(context) {
      await checkOutTags(context, tags.slice(0, 20), { dueDate: '2027-01-08' });
      await checkOutTags(context, tags.slice(20));
      context.services.clock.setTime('2027-01-14T09:05');
    },
  };

  function expectDueItemsFirst() {
    expect(getHeadings()).toEqual(['Due today · 3', 'Overdue · 20']);
    expect(getListedTags().slice(0, 4)).toEqual([...tags.slice(20), tags[0]]);
  }

  test('a notification tap lists those due today first', async () => {
    const { services } = await startApp(options);
    await runInApp(services.notifications.pressNotification);
    expectDueItemsFirst();
  });

  test('the banner lists those due today first', async () => {
    await startApp({
      ...options,
      permissionStatuses: { notifications: 'denied' },
    });
    await pressControl(/3 items due today/);
    expectDueItemsFirst();
  });
});

describe('after the notification of a due date is delivered', () => {
  let context;

  beforeEach(async () => {
    context = await startApp({
      items,
      seedRecords: seededContext => checkOutTags(seededContext, items),
    });
    const { clock, notifications } = context.services;
    await runInApp(() => clock.setTime('2027-01-14T08:00'));
    clock.setTime('2027-01-14T10:00');
    notifications.deliverDueNotifications();
  });

  test('a later reminder hour makes the next reminder tomorrow', async () => {
    await pressButtons('Menu', 'Settings', /^Reminder time/);
    await confirmPicker('2027-01-14T15:00');
    await pressButtons('Save', /Item LAP-0001/);

    expectText(/^Next reminder tomorrow (15|3):00/);
  });

  test('a check-in removes its item from the notification', async () => {
    await pressControl('Check in');
    await scanCodes(context, items[0]);
    await pressControl(/^Check in.* 1\b/);

    expect(context.services.notifications.tray).toMatchObject([
      { body: 'Field team B: Item LAP-0002 (LAP-0002)' },
    ]);
  });
});
