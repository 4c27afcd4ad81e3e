import { act, screen } from '@testing-library/react-native';
import {
  CHECK_OUT_NOW,
  confirmPicker,
  enterText,
  expectNoText,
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
  getStatuses,
  listTransactions,
  seedSheet,
} from '../support/operations';

const items = createTags(6);
const [TAG_A] = items;
const ITEM_A = /Item LAP-0001/;

/** Starts the app at `time`, with `assetTags` lent on 7 January and due on the 14th. */
function startWithLoans(assetTags, details, time = '2027-01-07T10:00') {
  return startApp({
    items,
    async seedRecords(context) {
      await checkOutTags(context, assetTags, details);
      context.services.clock.setTime(time);
    },
  });
}

function listReminders({ services }) {
  return services.notifications.listScheduled();
}

test('Undo on the toast reverts a check-out of five items', async () => {
  const context = await startApp({ items });
  await fillCart(context, ...items.slice(0, 5));

  await pressButtons(CHECK_OUT_NOW, 'Undo');

  expect(screen.getByRole('tab', { name: 'Available, 6' })).toBeVisible();
  expect(listReminders(context)).toEqual([]);
  await pressControl(ITEM_A);
  expectText('Undone');
  await pressButtons('Menu', 'Export', 'History as JSON');
  expect(JSON.parse(context.services.share.sharedFiles[0].text)).toEqual([]);
});

test.each([
  ['after 8 s', () => act(() => jest.advanceTimersByTimeAsync(1000))],
  ['when another screen opens', () => pressControl(/^Requests/, 'tab')],
])('the toast stops offering Undo %s', async (_, endToast) => {
  const context = await startApp({ items });
  await fillCart(context, TAG_A);
  await pressControl(CHECK_OUT_NOW);
  await act(() => jest.advanceTimersByTimeAsync(7000));
  expectText('Undo');
  await endToast();
  expectNoText('Undo');
});

test('a check-in of an overdue item is undone from its history after a restart', async () => {
  const context = await startWithLoans(
    [TAG_A],
    { locationText: 'North site' },
    '2027-01-18T10:00',
  );
  await pressControl('Check in');
  await scanCodes(context, TAG_A);
  await pressControl('Damaged', 'radio');
  await pressControl('Check in 1 item');
  expect(listReminders(context)).toEqual([]);
  await restartApp(context);

  await pressButtons(ITEM_A, 'Undo');
  expectText(/will be out with Field team B again/);
  await pressControl('Undo');

  expectText(/^Out since .*7.* 10:00.* · 4 days overdue$/);
  expectText('Last seen at North site');
  expectNoText(/Damaged/);
  expect(listReminders(context)[0].title).toBe('1 item overdue');
});

test("Undo in an item's history applies to that item or to its whole commit", async () => {
  const context = await startWithLoans(items.slice(0, 3));

  await pressButtons(ITEM_A, 'Undo', 'This item only', 'Back');
  expect(screen.getByRole('tab', { name: 'Checked out, 2' })).toBeVisible();
  await pressButtons(/Item LAP-0002/, 'Undo', 'All 2 items');

  expect(getStatuses(context, items)).toEqual(Array(6).fill('available'));
});

test('a misspelled borrower is corrected on all six items of a check-out', async () => {
  const context = await startWithLoans(
    items,
    { borrower: 'Wrokshop' },
    '2027-01-18T10:00',
  );
  await pressControl(ITEM_A);

  await pressControl('Change borrower');
  await enterText('Borrower', 'Workshop');
  await pressButtons('Save', 'All 6 items');

  expectText('Borrower changed to Workshop');
  expectText(/ · was Wrokshop$/);
  expect(listTransactions(context)).toMatchObject(
    Array(6).fill({
      borrower: 'Workshop',
      due_date: '2027-01-14',
      at: '2027-01-07T09:00:00.000Z',
    }),
  );
  expect(listReminders(context)[0].body).toContain('Workshop');
  await pressControl('Back');
  await pressControl('Overdue, 6', 'tab');
  expectText('Workshop · 6');
  await enterText('Search', 'workshop');
  expectText('6 results');
  await pressControl('Check out');
  expectText('Workshop');
  expectNoText('Wrokshop');
});

test('a new spelling in a draft is kept', async () => {
  await startApp({
    items,
    seedRecords: context =>
      seedSheet(context, 'draft', [TAG_A], { borrower: 'media club' }),
  });
  await pressControl(/^Requests/, 'tab');
  await pressButtons(/SH-0001/, 'Edit');

  await enterText('Borrower', 'Media Club');
  await pressControl('Save draft · 1');

  expectText('Media Club');
});

test('an extension keeps the first date and how late the loan was', async () => {
  await startWithLoans([TAG_A], {}, '2027-01-24T10:00');
  await pressButtons(ITEM_A, 'Change due date');
  await confirmPicker('2027-02-01T12:00');
  expectText(/^Due date changed to .*Feb/);
  expectText(/was .*14.* · 10 days overdue$/);
});

test('a lost item has no check-in and no reminder, and Restore records that it was found', async () => {
  const context = await startWithLoans([TAG_A]);

  await pressButtons(ITEM_A, 'More', 'Mark as lost', 'Mark as lost');
  expectText('Lost');
  expectText('Lost while with Field team B');
  expect(listTransactions(context)).toHaveLength(1);
  expect(listReminders(context)).toEqual([]);
  await pressControl('Restore');

  expectText('Available');
  expectText('Marked as lost');
  expectText('Found and restored');
});

test('the condition of an available item changes without a loan', async () => {
  const context = await startApp({ items });
  await pressButtons(ITEM_A, 'More', 'Change condition');
  await pressControl('Damaged', 'radio');
  await enterText('Note', 'Chuck is loose');
  await pressControl('Save');
  expectText('Damaged: Chuck is loose');

  await pressButtons('More', 'Change condition');
  await pressControl('OK', 'radio');
  await pressControl('Save');

  expectNoText('Damaged: Chuck is loose');
  expect(screen.getAllByText('Condition changed')).toHaveLength(2);
  expect(listTransactions(context)).toEqual([]);
});

test('all that a borrower has from one check-out is marked as lost together', async () => {
  const lostTags = ['T-1', 'T-2'];
  const context = await startApp({
    items: lostTags,
    seedRecords: seedContext => checkOutTags(seedContext, lostTags),
  });

  await pressButtons(
    /Item T-1/,
    'More',
    'Mark as lost',
    'All 2 items',
    'Mark as lost',
  );

  expectText('Lost while with Field team B');
  expect(getStatuses(context, lostTags)).toEqual(['retired', 'retired']);
});
