import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { changeCondition } from '../../src/api/loans/corrections';
import { FAKE_POSITION } from '../fakes/services';
import {
  CHECK_OUT_NOW,
  expectNoText,
  expectText,
  failStatements,
  fillCart,
  pressButtons,
  pressControl,
  queryBusyButton,
  restartApp,
  runInApp,
  scanCodes,
  startApp,
} from '../support/app';
import {
  checkOutTags,
  createTags,
  getItemId,
  getStatuses,
  listTransactions,
  queryRows,
  seedSheet,
} from '../support/operations';

const items = createTags(5);
const [TAG_A, TAG_B, TAG_C] = items;

function startWithLoans(assetTags) {
  return startApp({
    items,
    seedRecords: context =>
      checkOutTags(context, assetTags, { borrower: 'Team A' }),
  });
}

test('refused scans stay after a restart, and the commit asks about them first', async () => {
  const context = await startWithLoans([TAG_B]);
  await fillCart(context, TAG_A, TAG_B, 'NEW-7', TAG_C);
  expectText('Not added · 2');

  await restartApp(context);
  await pressButtons('Check out', 'Continue');
  expectText('Not added · 2');
  await pressControl('Check out now · 2');
  expectText("NEW-7 and Item LAP-0002 (LAP-0002) won't be recorded.");
  await pressControl('Go back');
  expect(listTransactions(context)).toHaveLength(1);

  await pressButtons(CHECK_OUT_NOW, 'Leave them out', 'Check out');
  expect(listTransactions(context)).toHaveLength(3);
  expectNoText(/^Not added/);
});

test('a commit asks about a refused scan that is not on screen yet', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A);
  await runInApp(() => {
    context.services.scanner.emitCode('NEW-7');
    fireEvent.press(screen.getByRole('button', { name: CHECK_OUT_NOW }));
  });
  expectText("NEW-7 won't be recorded.");
  expect(context.services.scanner.getProps().isPaused).toBe(true);
});

test('dismissed scans are not asked about', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A, 'NEW-7', 'NEW-8', 'NEW-9');
  await pressControl('Dismiss NEW-8');
  expectText('Not added · 2');
  await pressButtons('Dismiss all', CHECK_OUT_NOW);
  expect(listTransactions(context)).toHaveLength(1);
});

test('one tap accepts five handovers, and the commit writes both halves of each', async () => {
  const context = await startWithLoans(items);
  await fillCart(context, ...items);
  expectText(/LAP-0005 is with Team A · Due .*14/);

  await pressControl('Check in and add all · 5');
  expect(screen.getAllByText('Handed over by Team A')).toHaveLength(5);
  await pressControl('Check out now · 5');

  expect(listTransactions(context).slice(5)).toMatchObject([
    ...Array(5).fill({ type: 'check_in', borrower: 'Team A' }),
    ...Array(5).fill({ type: 'check_out', borrower: 'Field team B' }),
  ]);
});

describe('marked rows change no loan or sheet', () => {
  let context;

  beforeEach(async () => {
    context = await startApp({
      items,
      async seedRecords(seedContext) {
        await checkOutTags(seedContext, [TAG_A]);
        await seedSheet(seedContext, 'pending', [TAG_B, TAG_C]);
        await seedSheet(seedContext, 'draft', [items[3]]);
      },
    });
  });

  async function markRows() {
    await scanCodes(context, TAG_A, TAG_B);
    await pressButtons('Check in and add', 'Take off the sheet and add');
    expectText('Comes off SH-0001');
  }

  function expectUnchangedRecords() {
    expect(getStatuses(context, [TAG_A, TAG_B])).toEqual([
      'checked_out',
      'pending',
    ]);
    expect(listTransactions(context)).toHaveLength(1);
    expect(queryRows(context, 'SELECT * FROM sheet_items')).toHaveLength(3);
  }

  test('once they are removed', async () => {
    await fillCart(context);
    await markRows();
    await pressButtons(/^Remove .*0001$/, /^Remove .*0002$/);
    expectUnchangedRecords();
  });

  test('once the edit of a draft is discarded', async () => {
    await pressControl(/^Requests/, 'tab');
    await pressButtons(/SH-0002/, 'Edit');
    await markRows();
    await pressButtons('Back', 'Discard');
    expectUnchangedRecords();
  });
});

test('a handover commits at once with no position, and the late fix reaches both halves', async () => {
  const context = await startWithLoans([TAG_A]);
  let resolvePosition;
  context.services.location.resolvePosition = () =>
    new Promise(resolve => {
      resolvePosition = resolve;
    });
  await fillCart(context, TAG_B, TAG_A);

  await runInApp(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Check in and add' }));
    fireEvent.press(screen.getByRole('button', { name: CHECK_OUT_NOW }));
  });
  expectText('Checked out 2 items to Field team B');
  context.services.clock.advanceTime(3000);
  await runInApp(() => resolvePosition(FAKE_POSITION));

  expect(listTransactions(context).slice(1)).toMatchObject(
    Array(3).fill(FAKE_POSITION),
  );
});

test("the counter shows a borrower's overdue count, an item's notes and its damage", async () => {
  const context = await startApp({
    items: [
      ...items,
      { name: 'Drill', assetTag: 'T-1', notes: 'Broken\nBought used' },
    ],
    async seedRecords(seedContext) {
      await checkOutTags(seedContext, [TAG_A, TAG_B]);
      await changeCondition(seedContext, {
        itemId: getItemId(seedContext, TAG_C),
        condition: 'damaged',
        note: 'cracked hood',
      });
      seedContext.services.clock.setTime('2027-01-20T10:00');
    },
  });

  await fillCart(context, 'T-1', TAG_C);

  expectText('2 overdue');
  expectText('T-1 · Broken');
  expectText('Added Item LAP-0003 · LAP-0003 · Damaged: cracked hood');
  await pressControl(CHECK_OUT_NOW);
  expect(listTransactions(context)).toHaveLength(4);
});

test('Check-in names what each of its borrowers still has', async () => {
  const context = await startWithLoans([TAG_A, TAG_B]);
  await checkOutTags(context, items.slice(2));
  await pressControl('Check in');

  await scanCodes(context, TAG_A, TAG_C);
  expectText('Team A still has 1 item');
  expectText('Field team B still has 2 items');
  await pressButtons(
    'Add Item LAP-0002 LAP-0002',
    'Add all',
    'Check in 5 items',
  );

  expect(getStatuses(context, items)).toEqual(Array(5).fill('available'));
});

test('a scan that cannot be stored says so in place of the previous result', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A);
  failStatements(context, /^COMMIT/);
  await scanCodes(context, TAG_B);
  expectText(/couldn't be saved/);
  expectNoText(/^Added/);
});

test('the camera is collapsed and paused while the keyboard is open', async () => {
  const context = await startApp({ items });
  const emitKeyboardEvent = (eventName, height) =>
    runInApp(() =>
      DeviceEventEmitter.emit(eventName, {
        endCoordinates: { screenY: 844 - height, height },
      }),
    );
  const isCameraPaused = () => context.services.scanner.getProps().isPaused;
  await fillCart(context, TAG_A);

  await emitKeyboardEvent('keyboardDidShow', 55);
  expect(isCameraPaused()).toBe(false);
  await emitKeyboardEvent('keyboardDidShow', 300);
  expect(isCameraPaused()).toBe(true);
  expectText('Check out now · 1');
  await emitKeyboardEvent('keyboardDidHide', 0);
  expect(isCameraPaused()).toBe(false);
});

test.each([
  ['Get approval', [], 'Create approval sheet'],
  [CHECK_OUT_NOW, ['UNKNOWN-1'], '1 scan was not added'],
])(
  '%s is not busy while its dialog is open',
  async (buttonName, codes, dialogText) => {
    const context = await startApp({ items });
    await fillCart(context, TAG_A, ...codes);

    await pressControl(buttonName);

    expectText(dialogText);
    expect(queryBusyButton()).toBeNull();
  },
);

test.each([
  ['Get approval', ['Create approval sheet']],
  [CHECK_OUT_NOW, []],
])(
  'only %s is busy until its commit fails',
  async (buttonName, optionNames) => {
    const context = await startApp({ items });
    const { databaseFile } = context.services;
    await fillCart(context, TAG_A);
    let rejectStatement;
    databaseFile.beforeExecute = () =>
      new Promise((_, reject) => {
        databaseFile.beforeExecute = null;
        rejectStatement = reject;
      });

    await pressButtons(buttonName, ...optionNames);
    expect(queryBusyButton()).toHaveTextContent(buttonName);
    await runInApp(() => rejectStatement(new Error('disk I/O error')));

    expect(queryBusyButton()).toBeNull();
    expectText('Cart · 1 item');
  },
);

test('the camera adds nothing under a question about the cart', async () => {
  const context = await startApp({ items: ['T-1', 'T-2'] });
  await fillCart(context, 'T-1');
  await pressControl('Discard');

  await scanCodes(context, 'T-2');

  expectText('Discard 1 item?');
  expect(queryRows(context, 'SELECT * FROM cart_items')).toHaveLength(1);
});

test('a cart with only refused scans asks for an item, not about them', async () => {
  const context = await startApp({ items: ['T-1'] });
  await fillCart(context, 'UNKNOWN');

  await pressControl('Check out now');

  expectText('Scan or pick at least one item first.');
  expectText('Not added · 1');
});
