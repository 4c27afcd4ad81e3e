import { screen } from '@testing-library/react-native';
import { saveCartDetails } from '../../src/api/carts/carts';
import { deleteItem, restoreItem, retireItem } from '../../src/api/items/items';
import {
  expectNoText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  startApp,
} from '../support/app';
import {
  checkInTags,
  checkOutTags,
  getItemId,
  getStatuses,
  listTransactions,
  scanTags,
} from '../support/operations';
import {
  getSheetCard,
  listSheetRows,
  openSheet,
  startWithSheet,
  TAGS,
} from '../support/sheets';

const [TAG_A, TAG_B, TAG_C] = TAGS;

const options = { tags: [TAG_A], details: { purpose: 'River survey' } };

async function expectReleasedAndCopied(context) {
  expectText('Released');
  expectNoText(/^(Approved|Ready to check out|Check out items)$/);
  await pressControl('Back');
  expectText('Closed · 1');
  expect(getSheetCard()).toHaveTextContent(/Released/);

  await pressButtons(/SH-0001/, 'Copy to cart');
  await pressButtons('Get approval', 'Create request (JSON)');

  expect(listSheetRows(context)).toMatchObject([
    { state: 'approved' },
    { state: 'pending', borrower: 'Field team B', purpose: 'River survey' },
  ]);
  expect(getStatuses(context, [TAG_A])).toEqual(['pending']);
}

test('a closed sheet results from "Release items", and is copied to the cart without a scan', async () => {
  const context = await openSheet('approved', options);
  await pressButtons('Release items', 'Release');
  expectText(/^Items released today/);
  await expectReleasedAndCopied(context);
});

test('a closed sheet results from retiring the only reserved item, even once it is restored', async () => {
  const context = await openSheet('approved', {
    ...options,
    async seedRecords(seedContext) {
      await retireItem(seedContext, getItemId(seedContext, TAG_A));
      await restoreItem(seedContext, getItemId(seedContext, TAG_A));
    },
  });
  await expectReleasedAndCopied(context);
});

test('a closed sheet keeps the row of a deleted item, which opens nothing', async () => {
  await openSheet('rejected', {
    seedRecords: context => deleteItem(context, getItemId(context, TAG_A)),
  });

  expectText(`Item ${TAG_A}`);
  expectText('Deleted from the inventory');
  expect(screen.queryByRole('button', { name: /LAP-0001/ })).toBeNull();
});

test('copying a rejected sheet lists its unavailable items under "Not added"', async () => {
  const context = await openSheet('rejected', {
    tags: [TAG_A, TAG_B, TAG_C],
    async seedRecords(seedContext) {
      await checkOutTags(seedContext, [TAG_B], { borrower: 'Media club' });
      await deleteItem(seedContext, getItemId(seedContext, TAG_C));
    },
  });

  await pressControl('Copy to cart');
  expectText('Not added · 2');
  expectText(/With Media club/);
  expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('Field team B');
  await pressButtons('Check out now · 1', 'Leave them out');

  expect(getStatuses(context, [TAG_A])).toEqual(['checked_out']);
  expect(listSheetRows(context)).toMatchObject([{ state: 'rejected' }]);
});

test('a fulfilled sheet whose items are back is copied for the next loan', async () => {
  await openSheet('fulfilled', {
    seedRecords: context => checkInTags(context, [TAG_A, TAG_B]),
  });

  await pressControl('Copy to cart');

  expectText('Check out now · 2');
});

describe('with a waiting cart', () => {
  async function seedWaitingCart(context) {
    await scanTags(context, 'check_out', [TAG_C]);
    await saveCartDetails(context, {
      cartType: 'check_out',
      details: { borrower: 'Media club' },
    });
  }

  test.each([
    ['Continue', 'Media club', 3],
    ['Start new', 'Field team B', 2],
  ])(
    '"Copy to cart", then "%s", lends to %s',
    async (answer, borrower, rowCount) => {
      await openSheet('rejected', { seedRecords: seedWaitingCart });

      await pressButtons('Copy to cart', answer);

      expect(screen.getByLabelText('Borrower')).toHaveDisplayValue(borrower);
      expectText(`Check out now · ${rowCount}`);
    },
  );

  test('"Go to Check-out" on the empty Requests tab asks first', async () => {
    await startApp({ items: TAGS, seedRecords: seedWaitingCart });

    await pressControl('Requests', 'tab');
    await pressControl('Go to Check-out');

    expectText(/^Item LAP-0003, for Media club/);
  });

  test('a sheet that is opened over the cart, released and copied fills that cart', async () => {
    const context = await startWithSheet('approved', {
      details: { borrower: 'Survey unit' },
    });
    await fillCart(context, TAG_A);

    await pressButtons('Open sheet', 'Release items', 'Release');
    await pressButtons('Copy to cart', 'Start new', 'Check out now · 2');

    expect(listTransactions(context)).toMatchObject([
      { borrower: 'Survey unit' },
      { borrower: 'Survey unit' },
    ]);
  });
});
