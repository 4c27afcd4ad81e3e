import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  CHECK_OUT_NOW,
  enterText,
  expectNoText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  runInApp,
  scanCodes,
  startApp,
  submitText,
} from '../support/app';
import { createTags, getItemRow, seedSheet } from '../support/operations';

const items = createTags(3);
const [TAG_A, TAG_B] = items;

test('a label held in view counts once, and again after it has left the view', async () => {
  const context = await startApp({ items });
  const { clock, haptics, scanner } = context.services;
  await fillCart(context);

  for (const code of [...Array(10).fill(TAG_A), TAG_B]) {
    clock.advanceTime(200);
    await runInApp(() => scanner.emitFrame(code));
  }
  clock.advanceTime(4000);
  await runInApp(() => scanner.emitFrame(TAG_A));

  expectText('Cart · 2 items');
  expect(haptics.events).toEqual(['tick', 'tick', 'warning']);
});

test('with haptics off, every read is still shown and announced', async () => {
  const context = await startApp({ items });
  await pressButtons('Menu', 'Settings');
  await pressControl('Haptics', 'switch');
  await pressControl('Save');
  await fillCart(context, TAG_A);
  AccessibilityInfo.announceForAccessibility.mockClear();

  await scanCodes(context, TAG_A);
  await scanCodes(context, TAG_A);

  const expectedMessage = 'Item LAP-0001 · LAP-0001 is already in the cart';
  expectText(expectedMessage);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expectedMessage],
    [expectedMessage],
  ]);
  expect(context.services.haptics.events).toEqual([]);
});

test('"Create item" releases the camera, and the saved item joins the kept cart', async () => {
  const context = await startApp({ items });
  const { haptics, scanner } = context.services;
  await fillCart(context, TAG_A, ']C1NEW-7');
  expectText('Unknown code NEW-7');

  await pressControl('Create item');
  expect(scanner.getProps()).toBeNull();
  expect(screen.getByLabelText('Asset tag')).toHaveDisplayValue('NEW-7');
  await enterText('Name', 'Spirit level');
  await pressControl('Save');

  expectText('Spirit level');
  expectNoText(/^Not added/);
  expectText('Cart · 2 items');
  expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('Field team B');
  expect(haptics.events).toEqual(['tick', 'error', 'tick']);
  await pressControl('Torch', 'switch');
  expect(scanner.getProps().isTorchOn).toBe(true);
});

test("an item's serial is offered as a suggestion and not accepted silently", async () => {
  const context = await startApp({
    items: [{ name: 'Drill', assetTag: 'T-1', serial: 'DX88213' }],
  });

  await fillCart(context, 'DX88213');
  expectText('Cart · 0 items');
  await pressControl('Use Drill (T-1)');

  expectText('Cart · 1 item');
});

test('a pending item can be taken off an unsigned sheet only', async () => {
  const context = await startApp({
    items,
    async seedRecords(seedContext) {
      await seedSheet(seedContext, 'approved', [TAG_A]);
      await seedSheet(seedContext, 'pending', [TAG_B]);
    },
  });

  await fillCart(context, TAG_A);
  expectText(/is approved on SH-0001 for Field team B/);
  expectNoText('Take off the sheet and add');
  await pressControl('Open sheet');
  expectText('Sheet SH-0001');
  await pressControl('Back');
  await scanCodes(context, TAG_B);
  await pressButtons('Take off the sheet and add', 'Take off and add');

  expectText('Cart · 1 item');
  expect(getItemRow(context, TAG_B).status).toBe('pending');
});

test('Check-in explains an available item and an unknown code', async () => {
  const context = await startApp({ items });
  await pressControl('Check in');

  await scanCodes(context, TAG_A);
  expectText(/LAP-0001 is not checked out/);
  await scanCodes(context, 'NEW-7');

  expectText('Unknown code NEW-7');
  expectNoText('Create item');
  expect(context.services.haptics.events).toEqual(['warning', 'error']);
});

test('lookup opens the item with its next action one tap away', async () => {
  const context = await startApp({ items });

  await pressControl('Scan item');
  await scanCodes(context, TAG_B, TAG_A);
  expect(screen.getByLabelText('Asset tag')).toHaveDisplayValue(TAG_B);
  await pressControl('Check out');

  expectText('Cart · 1 item');
});

test('with the camera denied, lookup takes a typed tag and offers "Create item"', async () => {
  await startApp({ items, permissionStatuses: { camera: 'denied' } });

  await pressControl('Scan item');
  await submitText('Asset tag', 'NEW-7');
  await pressControl('Create item');

  expectText('New item');
  expect(screen.getByLabelText('Asset tag')).toHaveDisplayValue('NEW-7');
});

test('the tag field is filled by a scan', async () => {
  const context = await startApp();

  await pressButtons('Add item', 'Scan tag');
  await scanCodes(context, 'http://example.com/ht/TDA00005');

  expect(screen.getByLabelText('Asset tag')).toHaveDisplayValue('TDA00005');
  expect(context.services.scanner.getProps()).toBeNull();
});

test('a camera failure is explained and can be retried', async () => {
  const context = await startApp({ items });
  await fillCart(context);

  await runInApp(() =>
    context.services.scanner.getProps().onError(new Error('Camera is in use')),
  );
  expectText(/The camera couldn't start/);
  await pressControl('Retry');
  await scanCodes(context, TAG_A);

  expectText('Cart · 1 item');
});

test('each permission is requested when it is first needed', async () => {
  const context = await startApp({
    items,
    permissionStatuses: {
      camera: 'undetermined',
      location: 'undetermined',
      notifications: 'undetermined',
    },
  });
  const { notifications, permissions } = context.services;
  expect(permissions.requestedNames).toEqual([]);

  await fillCart(context);
  expect(permissions.requestedNames).toEqual(['camera']);
  await scanCodes(context, TAG_A, TAG_B);
  expect(permissions.requestedNames).toEqual(['camera', 'location']);
  await pressControl(CHECK_OUT_NOW);

  expect(permissions.requestedNames).toEqual([
    'camera',
    'location',
    'notifications',
  ]);
  expect(notifications.listScheduled()[0].title).toBe('2 items due today');
});

test('a code with CRLF inside finds the item that was created from it', async () => {
  const context = await startApp({ items });
  await fillCart(context, 'Drill\r\nStore A');
  await pressControl('Create item');
  await enterText('Name', 'Drill');
  await pressButtons('Save', /^Remove Drill/);

  await scanCodes(context, 'Drill\r\nStore A');

  expectText('Cart · 1 item');
});
