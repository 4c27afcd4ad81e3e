import { updateSettings } from '../../../src/api/preferences/settings';
import { selectNavigationKey } from '../../../src/store/deviceSlice';
import { queries } from '../../../src/store/queries';
import { FAKE_POSITION } from '../../fakes/services';
import { createPopulatedBackup, selectBackupFile } from '../../support/backups';
import { replaceMember } from '../../support/failures';
import {
  createSeededContext,
  DEFAULT_DETAILS,
  getItemId,
  queryRows,
  scanTags,
  seedSheet,
} from '../../support/operations';
import { waitUntilIdle, launchRuntime } from '../support/runtimeDriver';
import { openScreens } from '../support/screenQueries';
import {
  createPopulatedContext,
  getSheetId,
} from '../support/populatedDatabase';
import { IMPORTED_LOAN, WRITE_OPERATIONS } from '../support/writeOperations';

/** Launches the app over `context`, with every screen open. */
async function launchApp(context, { itemId, sheetId } = {}) {
  const runtime = await launchRuntime(context.services);
  const screens = openScreens(runtime);
  screens.openItem(itemId ?? 'none');
  screens.openSheet(sheetId ?? 'none');
  await waitUntilIdle();
  return {
    screens,
    getNavigationKey: () => selectNavigationKey(runtime.store.getState()),
    async runOperation(name, argument) {
      await runtime.operations[name](argument);
      await waitUntilIdle();
    },
  };
}

/** A cart's form holds its own details and input mode once it has read them. */
function getShownData({ name, getCachedData }) {
  const data = getCachedData();
  return { [name]: name === 'cart' ? [data.rows, data.rejectedScans] : data };
}

function readVisibleState(context, { screens }) {
  return {
    queries: screens.listSubscriptions().map(getShownData),
    notifications: context.services.notifications.listScheduled(),
    reminders: queryRows(context, 'SELECT * FROM reminders'),
  };
}

/** A launch rereads and reconciles everything, so it reveals a missing effect. */
async function expectStateOfFreshLaunch(context, app, openRecords) {
  const state = readVisibleState(context, app);
  const restartedApp = await launchApp(context, openRecords);
  expect(state).toEqual(readVisibleState(context, restartedApp));
}

async function chooseBackup(context) {
  selectBackupFile(context, (await createPopulatedBackup()).bytes);
  return () => true;
}

const FILE_REPLACEMENTS = [
  { name: 'restoreBackup', prepareArgument: chooseBackup },
  { name: 'deleteAllData' },
];

const OTHER_OPERATIONS = [
  ...FILE_REPLACEMENTS,
  { name: 'createBackup' },
  { name: 'updateSettings', prepareArgument: () => ({ reminderHour: 18 }) },
].map(operation => ({ ...operation, title: operation.name }));

test('these tests subscribe to every query', async () => {
  const { screens } = await launchApp(await createSeededContext([]));
  expect(new Set(screens.listSubscriptions().map(({ name }) => name))).toEqual(
    new Set(Object.keys(queries.endpoints)),
  );
});

test.each([...WRITE_OPERATIONS, ...OTHER_OPERATIONS])(
  '$title leaves the screens and the reminders as a restart would',
  async ({ name, prepareArgument }) => {
    // No cart shows a position, so its cached rows do not receive a late one.
    const context = await createPopulatedContext({
      permissionStatuses: { location: 'denied' },
    });
    const openRecords = {
      itemId: getItemId(context, 'LENT-1'),
      sheetId: getSheetId(context, 'pending'),
    };
    const argument = await prepareArgument?.(context);
    const app = await launchApp(context, openRecords);
    await app.runOperation(name, argument);
    if (name === 'loadDraftIntoCart') {
      // The screen of this cart opens only after the operation.
      app.screens.openCart('draft');
      await waitUntilIdle();
    }
    await expectStateOfFreshLaunch(context, app, openRecords);
  },
);

test("a fix that arrives after the commit reaches the item's open screen", async () => {
  const context = await createSeededContext(['A']);
  let deliverFix;
  context.services.location.resolvePosition = () =>
    new Promise(resolve => {
      deliverFix = resolve;
    });
  const app = await launchApp(context);
  const [itemQuery] = app.screens.openItem(getItemId(context, 'A'));
  await app.runOperation('scanIntoCart', { cartType: 'check_out', code: 'A' });
  await app.runOperation('checkOutItems', DEFAULT_DETAILS);
  expect(itemQuery.getCachedData().lastLocation).toBeNull();
  deliverFix(FAKE_POSITION);
  await waitUntilIdle();
  expect(itemQuery.getCachedData().lastLocation).toMatchObject(FAKE_POSITION);
});

test('settings that load on a retry move the reminders to their hour', async () => {
  const context = await createPopulatedContext();
  const { notifications, settingsStorage } = context.services;
  const getReminderHour = () =>
    new Date(notifications.listScheduled().at(-1).fireAt).getHours();
  await updateSettings(context, { reminderHour: 18 });
  const restoreStorage = replaceMember(settingsStorage, 'getItem', () =>
    Promise.reject(new Error('Storage is unavailable')),
  );
  const app = await launchApp(context);
  expect(getReminderHour()).toBe(9);
  restoreStorage();
  await app.runOperation('retrySettingsLoad');
  expect(getReminderHour()).toBe(18);
});

test("a restore does not count the other phone's notification as delivered on this one", async () => {
  // The backup has a notification scheduled for 18:00 today.
  const context = await createSeededContext([], {
    startTime: '2027-01-07T19:00',
  });
  const app = await launchApp(context);
  await app.runOperation('restoreBackup', await chooseBackup(context));
  await app.runOperation('updateSettings', { reminderHour: 20 });
  expect(context.services.notifications.listScheduled()[0].fireAt).toBe(
    Date.parse('2027-01-07T20:00'),
  );
});

test.each(FILE_REPLACEMENTS)(
  '$name closes the screens of the earlier records',
  async ({ name, prepareArgument }) => {
    const context = await createPopulatedContext();
    const app = await launchApp(context);
    const initialKey = app.getNavigationKey();
    await app.runOperation(name, await prepareArgument?.(context));
    expect(app.getNavigationKey()).not.toBe(initialKey);
  },
);

test.each(
  Object.entries({
    async checkOutItems(context) {
      await scanTags(context, 'check_out', ['A']);
      return DEFAULT_DETAILS;
    },
    fulfillSheet: async context => ({
      sheetId: await seedSheet(context, 'approved', ['A']),
    }),
    importItems: () => ({ items: [IMPORTED_LOAN], duplicatePolicy: 'skip' }),
    restoreBackup: chooseBackup,
  }),
)(
  '%s asks for notifications with the first loan, then schedules them',
  async (name, prepareArgument) => {
    const context = await createSeededContext(['A'], {
      permissionStatuses: { notifications: 'undetermined' },
    });
    const { notifications, permissions } = context.services;
    const argument = await prepareArgument(context);
    const app = await launchApp(context);
    expect(permissions.requestedNames).toEqual([]);
    await app.runOperation(name, argument);
    expect(permissions.requestedNames).toEqual(['notifications']);
    expect(notifications.listScheduled().map(({ id }) => id)).toContain(
      'reminder-2027-01-14',
    );
  },
);

test.each([
  ['busy', false],
  ['idle', true],
])(
  'a commit rereads the open item with the thread %s, and the lists in the next idle period',
  async (_, isIdleDuringRead) => {
    const context = await createSeededContext(['A']);
    await scanTags(context, 'check_out', ['A']);
    const { screens, runOperation } = await launchApp(context);
    const [itemQuery] = screens.openItem(getItemId(context, 'A'));
    const [listQuery] = screens.openList('checked_out', '');
    const listRows = () => listQuery.getCachedData().pages[0].rows;
    await waitUntilIdle();
    let resolveIdle;
    const idlePromise = new Promise(resolve => {
      resolveIdle = resolve;
    });
    let isIdle = isIdleDuringRead;
    context.services.clock.waitUntilIdle = async () => {
      await (isIdle || idlePromise);
      isIdle = false;
    };

    await runOperation('checkOutItems', DEFAULT_DETAILS);
    expect(itemQuery.getCachedData().status).toBe('checked_out');
    expect(listRows()).toEqual([]);

    resolveIdle();
    await waitUntilIdle();
    expect(listRows()).toMatchObject([{ assetTag: 'A' }]);
    expect(context.services.notifications.listScheduled()).not.toEqual([]);
  },
);
