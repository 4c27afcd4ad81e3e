import { act, fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { updateSettings } from '../../src/api/preferences/settings';
import {
  FILE_TIMEOUT_MS,
  NOTIFICATION_TIMEOUT_MS,
  PREFERENCE_TIMEOUT_MS,
  SQL_TIMEOUT_MS,
} from '../../src/config/timing';
import { createFakeDatabaseFile } from '../fakes/database';
import {
  CHECK_OUT_NOW,
  createAppContext,
  expectNoText,
  expectText,
  fillCart,
  launchApp,
  pressButtons,
  pressControl,
  runInApp,
  startApp,
} from '../support/app';
import {
  createPendingPromise,
  listLogLines,
  replaceMember,
} from '../support/failures';
import {
  checkOutTags,
  createTags,
  getItemRow,
  queryRows,
} from '../support/operations';

const items = createTags(2);
const STORED_SETTINGS = { defaultLoanDays: 30, reminderHour: 17 };

const rejectRead = () => Promise.reject(new Error('Storage is locked'));

async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await runInApp(() => {});
}

function getStoredSettings({ services }) {
  return JSON.parse(services.settingsStorage.values.get('settings'));
}

describe('settings', () => {
  let context, settingsStorage;

  beforeEach(async () => {
    context = await createAppContext({ items });
    ({ settingsStorage } = context.services);
    await updateSettings(context, STORED_SETTINGS);
    await checkOutTags(context, [items[0]]);
  });

  async function switchHapticsOff() {
    await pressButtons('Menu', 'Settings');
    await runInApp(() =>
      fireEvent(screen.UNSAFE_getByType(Switch), 'valueChange', false),
    );
    expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
    await pressControl('Save');
  }

  test('survive one failed read at launch and a change of haptics', async () => {
    const restoreRead = replaceMember(settingsStorage, 'getItem', () => {
      restoreRead();
      return rejectRead();
    });
    await launchApp(context);
    const [{ fireAt }] = context.services.notifications.listScheduled();

    await switchHapticsOff();

    expect(new Date(fireAt).getHours()).toBe(17);
    expect(getStoredSettings(context)).toMatchObject({
      ...STORED_SETTINGS,
      haptics: false,
    });
    expect(listLogLines(context)).toEqual(['loadSettings: Storage is locked']);
  });

  test('are not overwritten while they cannot be read, and then gain only the change', async () => {
    const restoreRead = replaceMember(settingsStorage, 'getItem', rejectRead);
    await launchApp(context);

    await switchHapticsOff();
    expectText(/Your settings couldn't be read/);
    expectText(/Something went wrong/);
    expect(screen.getAllByText('Allowed')).toHaveLength(3);
    expect(getStoredSettings(context)).toMatchObject({
      ...STORED_SETTINGS,
      haptics: true,
    });
    restoreRead();
    await pressControl('Save');

    expect(getStoredSettings(context)).toMatchObject({
      ...STORED_SETTINGS,
      haptics: false,
    });
  });

  test('that load on Retry keep an unsaved change', async () => {
    const restoreRead = replaceMember(settingsStorage, 'getItem', rejectRead);
    await launchApp(context);
    await switchHapticsOff();

    restoreRead();
    await pressButtons('Retry', 'Save');

    expect(getStoredSettings(context)).toEqual({
      ...STORED_SETTINGS,
      haptics: false,
    });
  });

  test('that never answer at launch let the app start, and load on Retry', async () => {
    const restoreRead = replaceMember(
      settingsStorage,
      'getItem',
      createPendingPromise,
    );
    await launchApp(context);
    await advanceTimers(PREFERENCE_TIMEOUT_MS);
    expectText('Item LAP-0002');

    await advanceTimers(PREFERENCE_TIMEOUT_MS);
    restoreRead();
    await pressButtons('Menu', 'Settings', 'Retry');

    expectNoText(/Your settings couldn't be read/);
    expect(screen.getByLabelText('Default loan days')).toHaveDisplayValue('30');
  });
});

test('permissions that never answer at launch let the app start, and are not shown as denied', async () => {
  const context = await createAppContext({ items });
  const { appState, clock, permissions } = context.services;
  const restoreRead = replaceMember(
    permissions,
    'getStatus',
    createPendingPromise,
  );
  await launchApp(context);
  await runInApp(() => clock.advanceTime(PREFERENCE_TIMEOUT_MS));

  await pressButtons('Menu', 'Settings');
  expect(screen.getAllByText("Couldn't check")).toHaveLength(3);
  restoreRead();
  await runInApp(appState.emitForeground);

  expect(screen.getAllByText('Allowed')).toHaveLength(3);
});

test('a database that never opens shows Retry', async () => {
  const databaseFile = createFakeDatabaseFile();
  const openSpy = jest.spyOn(databaseFile, 'openDatabase');
  const context = await createAppContext({ items, databaseFile });
  openSpy.mockImplementationOnce(createPendingPromise);
  await launchApp(context);
  await advanceTimers(SQL_TIMEOUT_MS);
  expectNoText(/free storage/);

  await pressControl('Retry');

  expectText('Item LAP-0001');
  expect(listLogLines(context)).toEqual([
    expect.stringMatching(/^startRuntime: .*call=openDatabase/),
  ]);
});

describe('a scheduleNotification that never answers', () => {
  let context, restoreScheduler;

  beforeEach(async () => {
    context = await startApp({ items });
    restoreScheduler = replaceMember(
      context.services.notifications,
      'scheduleNotification',
      createPendingPromise,
    );
    await fillCart(context, items[0]);
    await pressControl(CHECK_OUT_NOW);
  });

  test('shows the banner after one timeout, and the next run sets the reminders', async () => {
    const { appState, notifications } = context.services;
    await advanceTimers(NOTIFICATION_TIMEOUT_MS);
    expect(getItemRow(context, items[0]).status).toBe('checked_out');
    expectText(/Reminders could not be set/);

    restoreScheduler();
    await runInApp(appState.emitForeground);

    expectNoText(/Reminders could not be set/);
    expect(notifications.listScheduled()[0].fireAt).toBe(
      new Date('2027-01-14T09:00').getTime(),
    );
  });

  test('does not stop Delete all data', async () => {
    await pressButtons(
      'Menu',
      'Settings',
      'Delete all data',
      'Continue',
      'Delete everything',
    );
    await advanceTimers(NOTIFICATION_TIMEOUT_MS - 1000);

    expectText('All data deleted.');
    expect(queryRows(context, 'SELECT * FROM items')).toEqual([]);
  });
});

test('a request whose file write never answers leaves the database free, then shows an error and keeps the cart', async () => {
  const context = await startApp({ items });
  const { files, share } = context.services;
  const restoreWrite = replaceMember(files, 'writeFile', createPendingPromise);
  await fillCart(context, items[0]);

  await pressButtons('Get approval', /^Create request/);
  expect(() => queryRows(context, 'ROLLBACK')).toThrow(
    'no transaction is active',
  );
  await advanceTimers(FILE_TIMEOUT_MS);

  expectText(/The file couldn't be written/);
  expectNoText(/storage/);
  expectText('Cart · 1 item');
  expect(queryRows(context, 'SELECT * FROM approval_sheets')).toEqual([]);
  restoreWrite();
  await pressButtons('Get approval', /^Create request/);
  expect(share.sharedFiles).toMatchObject([{ fileName: 'SH-0001.json' }]);
});
