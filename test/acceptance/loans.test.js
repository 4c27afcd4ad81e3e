import { fireEvent, screen, within } from '@testing-library/react-native';
import { retireItem } from '../../src/api/items/items';
import * as listRowModule from '../../src/components/ListRow';
import { FAKE_POSITION } from '../fakes/services';
import {
  CHECK_OUT_NOW,
  confirmPicker,
  enterText,
  expectNoText,
  expectText,
  failStatements,
  fillCart,
  pressButtons,
  pressControl,
  restartApp,
  runInApp,
  scanCodes,
  startApp,
} from '../support/app';
import {
  checkOutTags,
  createTags,
  getItemRow,
  listTransactions,
  queryRows,
} from '../support/operations';

const items = createTags(5);
const [TAG_A, TAG_B, TAG_C] = items;

test('five items are checked out to a recent borrower and checked in without typing', async () => {
  const context = await startApp({
    items: [...items, 'OLD-1'],
    seedRecords: seedContext => checkOutTags(seedContext, ['OLD-1']),
  });

  await pressButtons('Check out', 'Field team B');
  await scanCodes(context, ...items);
  await pressControl(CHECK_OUT_NOW);
  expect(screen.getByRole('tab', { name: 'Checked out, 6' })).toBeVisible();

  await pressControl('Check in');
  await scanCodes(context, ...items);
  await pressControl('Check in 5 items');
  expect(screen.getByRole('tab', { name: 'Available, 5' })).toBeVisible();
});

test('40 codes in one tick give 40 rows, which one commit records', async () => {
  const assetTags = createTags(40);
  const context = await startApp({ items: assetTags });

  await fillCart(context, ...assetTags);
  expectText('Cart · 40 items');
  await pressControl(CHECK_OUT_NOW);

  expect(listTransactions(context)).toMatchObject(
    assetTags.map(assetTag => ({ asset_tag: assetTag, ...FAKE_POSITION })),
  );
  expect(
    queryRows(context, 'SELECT DISTINCT checkout_id FROM active_loans'),
  ).toHaveLength(1);
});

test.each([
  ['Check out', undefined],
  ['Check in', seedContext => checkOutTags(seedContext, items)],
])('a scan in %s re-renders no other row', async (buttonName, seedRecords) => {
  const renderSpy = jest.spyOn(listRowModule, 'ListRow');
  const context = await startApp({ items, seedRecords });
  await pressControl(buttonName);
  await scanCodes(context, TAG_A, TAG_B);
  renderSpy.mockClear();

  await scanCodes(context, TAG_C);

  expect(renderSpy.mock.calls.map(([props]) => props.details[0])).toEqual([
    TAG_C,
  ]);
});

test('a double tap on "Check out now" writes once and leaves an empty cart', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A, TAG_B);
  const button = screen.getByRole('button', { name: CHECK_OUT_NOW });

  await runInApp(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listTransactions(context)).toHaveLength(2);
  expectText(/^Checked out 2 items to Field team B/);
  await pressControl('Check out');
  expectText('Cart · 0 items');
  expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('');
});

test('a check-out needs a borrower and an item', async () => {
  const context = await startApp({ items });

  await pressButtons('Check out', CHECK_OUT_NOW);
  expectText('Enter the borrower.');
  await enterText('Borrower', 'Workshop');
  await pressControl(CHECK_OUT_NOW);

  expectText('Scan or pick at least one item first.');
  expect(listTransactions(context)).toEqual([]);
});

test('an item retired while in the cart is named, and nothing is written', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A, TAG_B);
  await retireItem(context, getItemRow(context, TAG_B).id);

  await pressControl(CHECK_OUT_NOW);
  expectText(
    "Item LAP-0002 (LAP-0002) is retired, so it can't be checked out.",
  );
  expectText('Cart · 2 items');
  expect(listTransactions(context)).toEqual([]);

  await pressButtons('Remove it', CHECK_OUT_NOW);
  expect(listTransactions(context)).toMatchObject([{ asset_tag: TAG_A }]);
});

test('the cart survives Back and a restart, and its default due date follows today', async () => {
  const context = await startApp({ items });
  await fillCart(context, ...items.slice(0, 4));
  await pressButtons(
    'Remove Item LAP-0004 LAP-0004',
    'Back',
    'Check out',
    'Continue',
  );
  expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('Field team B');

  await runInApp(() => context.services.clock.setTime('2027-01-09T10:00'));
  await restartApp(context);
  await pressButtons('Check out', 'Continue');
  expectText('Cart · 3 items');
  await pressControl(CHECK_OUT_NOW);

  expect(listTransactions(context)[2]).toMatchObject({
    asset_tag: TAG_C,
    borrower: 'Field team B',
    due_date: '2027-01-16',
  });
});

test('a chosen due date is kept with the cart, and refused once it has passed', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A);
  await pressControl(/^Due date/);
  await confirmPicker('2027-01-08T12:00');

  await runInApp(() => context.services.clock.setTime('2027-01-09T10:00'));
  await restartApp(context);
  await pressButtons('Check out', 'Continue', CHECK_OUT_NOW);

  expectText('Choose today or a later date as the due date.');
  expect(listTransactions(context)).toEqual([]);
});

test('recent borrowers complete what is typed', async () => {
  await startApp({
    items,
    async seedRecords(seedContext) {
      await checkOutTags(seedContext, [TAG_A], { borrower: 'Workshop' });
      await checkOutTags(seedContext, [TAG_B], { borrower: 'Science dept' });
    },
  });
  await pressControl('Check out');

  await enterText('Borrower', 'WOR');
  expectNoText('Science dept');
  await pressControl('Workshop');

  expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('Workshop');
});

test('an open Inventory turns "Due today" into overdue at midnight', async () => {
  const { services } = await startApp({
    items,
    startTime: '2027-09-12T09:00',
    seedRecords: seedContext =>
      checkOutTags(seedContext, [TAG_A], { dueDate: '2027-09-12' }),
  });

  expectText('Due today');
  await runInApp(() => services.clock.setTime('2027-09-12T23:59'));
  expectText('Due today');
  await runInApp(() => services.clock.setTime('2027-09-13T00:00'));

  expectText('1 day overdue');
  expect(screen.getByRole('tab', { name: 'Overdue, 1' })).toBeVisible();
});

test('of a class set of 30, 28 return with one damaged, and two are extended', async () => {
  const assetTags = createTags(30);
  const context = await startApp({
    items: assetTags,
    seedRecords: seedContext => checkOutTags(seedContext, assetTags),
  });

  await pressControl('Check in');
  await scanCodes(context, 'LAP-0030');
  expectText('Field team B still has 29 items');
  await pressButtons('Add all', /^Remove .*0001$/, /^Remove .*0002$/);
  const conditions = within(screen.getByLabelText(`Condition of ${TAG_C}`));
  await runInApp(() => fireEvent.press(conditions.getByText('Damaged')));
  await restartApp(context);
  await pressButtons(
    'Check in',
    'Continue',
    'Check in 28 items',
    /Item LAP-0001/,
    'Change due date',
  );
  await confirmPicker('2027-01-21T12:00');
  await pressControl('All 2 items');

  expect(
    queryRows(context, "SELECT asset_tag FROM items WHERE condition <> 'ok'"),
  ).toEqual([{ asset_tag: TAG_C }]);
  expect(queryRows(context, 'SELECT due_date FROM active_loans')).toEqual(
    Array(2).fill({ due_date: '2027-01-21' }),
  );
  expectText(/^Next reminder .*21.* 9:00/);
  expect(context.services.notifications.listScheduled()[0]).toMatchObject({
    title: '2 items due today',
    fireAt: new Date('2027-01-21T09:00').getTime(),
  });
});

test('a condition that could not be saved is not shown as chosen', async () => {
  const context = await startApp({
    items,
    seedRecords: seedContext => checkOutTags(seedContext, [TAG_A]),
  });
  await pressControl('Check in');
  await pressControl('Manual', 'tab');
  await pressControl(/Item LAP-0001/, 'checkbox');
  await pressControl('In list · 1');

  failStatements(context, /^UPDATE cart_items/);
  await pressControl('Damaged', 'radio');

  expectText(/couldn't be saved/);
  expect(screen.getByRole('radio', { name: 'OK' })).toBeChecked();
});
