import { screen } from '@testing-library/react-native';
import { retireItem } from '../../src/api/items/items';
import {
  CHECK_OUT_NOW,
  confirmPicker,
  enterText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  restartApp,
  scanCodes,
  startApp,
} from '../support/app';
import {
  checkOutTags,
  createTags,
  getItemId,
  getStatuses,
  listTransactions,
} from '../support/operations';

const items = createTags(3);
const [TAG_A, TAG_B, TAG_C] = items;
const DEFAULT_LOAN = {
  borrower: 'Team B',
  due_date: '2027-01-14',
  note: null,
  location_text: null,
};

async function enterDetails() {
  await enterText('Borrower', 'Team A');
  await pressControl(/^Due date/);
  await confirmPicker('2027-03-01T12:00');
  await pressControl('Details');
  await enterText('Purpose', 'River survey');
  await enterText('Location', 'North site');
  await pressControl('Details');
}

test('"Start new" keeps an abandoned cart and its details from the next borrower', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A, TAG_B);
  await enterDetails();
  await pressControl('Back');
  await restartApp(context);
  expectText('2 in cart');

  await pressButtons(/Item LAP-0003/, 'Check out');
  expectText(/^Item LAP-0001 and Item LAP-0002, for Team A, from today 10:00/);
  await pressControl('Start new');
  await enterText('Borrower', 'Team B');
  await pressControl('Check out now · 1');

  expect(listTransactions(context)).toMatchObject([
    { asset_tag: TAG_C, ...DEFAULT_LOAN },
  ]);
});

test('closing the question keeps the cart, and "Continue" shows all that it will store', async () => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A);
  await enterDetails();

  await pressButtons(
    'Back',
    /Item LAP-0003/,
    'Check out',
    'Close',
    'Check out',
    'Continue',
  );

  expectText('Check out now · 2');
  expectText('River survey · North site');
  expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('Team A');
});

test("an item's Check in asks before it joins another's", async () => {
  const context = await startApp({
    items,
    seedRecords: seedContext => checkOutTags(seedContext, items),
  });

  await pressButtons(/Item LAP-0001/, 'Check in', 'Back', 'Back');
  expectText('1 in list');
  await pressButtons(/Item LAP-0002/, 'Check in');
  expectText(/^Item LAP-0001, returned by Field team B/);
  await pressButtons('Start new', 'Check in 1 item');

  expect(getStatuses(context, [TAG_A, TAG_B])).toEqual([
    'checked_out',
    'available',
  ]);
});

test.each([
  ['"Discard"', ['Discard', 'Discard']],
  ['leaving an emptied cart', [/^Remove Item/, 'Back', 'Check out']],
])('%s clears the date, purpose and location', async (_, buttonNames) => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A);
  await enterDetails();

  await pressButtons(...buttonNames);
  expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('');
  await enterText('Borrower', 'Team B');
  await scanCodes(context, TAG_B);
  await pressControl(CHECK_OUT_NOW);

  expect(listTransactions(context)).toMatchObject([
    { asset_tag: TAG_B, ...DEFAULT_LOAN },
  ]);
});

test('"Discard" clears the location and the conditions of a return list', async () => {
  const context = await startApp({
    items,
    seedRecords: seedContext => checkOutTags(seedContext, [TAG_A]),
  });
  await pressButtons('Check in', 'Location');
  await enterText('Location', 'Store A');
  await scanCodes(context, TAG_A);
  await pressControl('Damaged', 'radio');

  await pressButtons('Discard', 'Discard');
  await scanCodes(context, TAG_A);
  await pressControl('Check in 1 item');

  expect(listTransactions(context)[1]).toMatchObject({
    location_text: null,
    condition: 'ok',
  });
});

test('returning from an item opened over the cart asks nothing', async () => {
  const context = await startApp({
    items,
    seedRecords: seedContext =>
      retireItem(seedContext, getItemId(seedContext, TAG_B)),
  });
  await fillCart(context, TAG_A, TAG_B);

  await pressButtons(
    'Open item',
    'Restore',
    'Back',
    'Add',
    'Check out now · 2',
  );

  expect(listTransactions(context)).toHaveLength(2);
});
