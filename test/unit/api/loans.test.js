import { scanIntoCart } from '../../../src/api/carts/cartAdditions';
import {
  getCart,
  saveCartDetails,
  updateReturnRow,
} from '../../../src/api/carts/carts';
import { getItem, retireItem } from '../../../src/api/items/items';
import {
  checkInItems,
  checkOutItems,
} from '../../../src/api/carts/cartCommits';
import { changeDueDate } from '../../../src/api/loans/corrections';
import { getSheet } from '../../../src/api/sheets/sheetLists';
import {
  addReturnRow,
  checkInTags,
  checkOutTags,
  createSeededContext,
  createTags,
  DEFAULT_DETAILS,
  getItemId,
  getItemRow,
  getStatuses,
  queryRows,
  scanTags,
  seedItems,
  seedSheet,
} from '../../support/operations';
import {
  expectRefusal,
  getCartRows,
  getCartTags,
  getHistory,
} from '../support/queries';

const TAGS = ['A', 'B', 'C', 'D'];
let context;

beforeEach(async () => {
  context = await createSeededContext(TAGS);
});

function getTransactionTypes() {
  return queryRows(
    context,
    'SELECT type FROM item_transactions ORDER BY sequence',
  ).map(row => row.type);
}

async function checkInWithCondition(...returnRow) {
  await addReturnRow(context, ...returnRow);
  return checkInItems(context);
}

describe('check-out', () => {
  test('40 codes in one tick give 40 rows, and one commit 40 transactions', async () => {
    const tags = createTags(40);
    await seedItems(context, tags);
    await Promise.all(
      tags.map(code => scanIntoCart(context, { cartType: 'check_out', code })),
    );
    expect(await getCartTags(context)).toEqual(tags);
    await checkOutItems(context, DEFAULT_DETAILS);
    expect(getTransactionTypes()).toEqual(Array(40).fill('check_out'));
  });

  test('stores the purpose as the note and empties the cart and its form', async () => {
    await saveCartDetails(context, {
      cartType: 'check_out',
      details: DEFAULT_DETAILS,
    });
    await checkOutTags(context, ['A'], {
      purpose: ' Survey ',
      dueDate: '2027-01-07',
    });
    expect(await getHistory(context, 'A')).toMatchObject([
      {
        borrower: 'Field team B',
        dueDate: '2027-01-07',
        at: '2027-01-07T09:00:00.000Z',
        note: 'Survey',
        sheetId: null,
      },
    ]);
    expect(await getCartTags(context)).toEqual([]);
    expect((await getCart(context, 'check_out')).details).toMatchObject({
      borrower: '',
      dueDate: null,
    });
  });

  test('a double tap writes once, and so does one at check-in', async () => {
    for (const [cartType, commit] of [
      ['check_out', checkOutItems],
      ['check_in', checkInItems],
    ]) {
      await scanTags(context, cartType, ['A']);
      await Promise.allSettled([
        commit(context, DEFAULT_DETAILS),
        commit(context, DEFAULT_DETAILS),
      ]);
    }
    expect(getTransactionTypes()).toEqual(['check_out', 'check_in']);
  });

  test('an item retired while in the cart is named, and the cart is kept', async () => {
    await scanTags(context, 'check_out', ['A', 'B']);
    await retireItem(context, getItemId(context, 'B'));
    const error = await expectRefusal(
      context,
      () => checkOutTags(context, []),
      /Item B.* is retired/,
    );
    expect(error.details.itemIds).toEqual([getItemId(context, 'B')]);
    expect(await getCartTags(context)).toEqual(['A', 'B']);
  });

  test.each([
    ['a blank borrower', 'borrower', ' ', /borrower/],
    ['a long borrower', 'borrower', 'x'.repeat(201), /200/],
    ['a long purpose', 'purpose', 'x'.repeat(5001), /5,000/],
    ['a long location', 'locationText', 'x'.repeat(201), /200/],
    ['a past due date', 'dueDate', '2027-01-06', /today or a later/],
    ['a date that does not exist', 'dueDate', '2027-02-30', /due date/],
    ['no due date', 'dueDate', null, /due date/],
  ])('%s is refused', async (_, field, value, messagePattern) => {
    await scanTags(context, 'check_out', ['A']);
    const error = await expectRefusal(
      context,
      () => checkOutTags(context, [], { [field]: value }),
      messagePattern,
    );
    expect(error.details).toEqual({ field });
  });
});

describe('check-in', () => {
  test('a partial return copies each borrower and records a condition for each row', async () => {
    await checkOutTags(context, ['A', 'B'], { borrower: 'Ana' });
    await checkOutTags(context, ['C'], { borrower: 'Ben' });
    await scanTags(context, 'check_in', ['A']);
    await checkInWithCondition('C', 'missing_part', 'No charger');

    expect(getStatuses(context, ['A', 'B', 'C'])).toEqual([
      'available',
      'checked_out',
      'available',
    ]);
    expect((await getHistory(context, 'A'))[0]).toMatchObject({
      borrower: 'Ana',
      condition: 'ok',
      note: null,
    });
    expect((await getHistory(context, 'C'))[0]).toMatchObject({
      borrower: 'Ben',
      condition: 'missing_part',
      note: 'No charger',
    });
  });

  test('damage stays on an item until a check-in records OK', async () => {
    await checkOutTags(context, ['A']);
    await checkInWithCondition('A', 'damaged');
    await checkOutTags(context, ['A']);
    await checkInTags(context, ['A']);
    await scanTags(context, 'check_out', ['A']);
    expect(await getCartRows(context, 'check_out')).toMatchObject([
      { condition: 'damaged' },
    ]);

    await checkOutItems(context, DEFAULT_DETAILS);
    await checkInWithCondition('A', 'ok');
    expect(getItemRow(context, 'A').condition).toBe('ok');
  });

  test('a note over the limit is refused, naming its item', async () => {
    await checkOutTags(context, ['A', 'B']);
    await scanTags(context, 'check_in', ['A', 'B']);
    const itemId = getItemId(context, 'B');
    await updateReturnRow(context, { itemId, note: 'x'.repeat(5001) });
    await expectRefusal(context, () => checkInItems(context), /Item B.*5,000/);
  });
});

describe('changing the due date', () => {
  const changeDateOfA = changes =>
    changeDueDate(context, {
      itemId: getItemId(context, 'A'),
      dueDate: '2027-02-01',
      ...changes,
    });

  test.each([
    [false, ['2027-02-01', '2027-01-14', '2027-01-14', '2027-01-14']],
    [true, ['2027-02-01', '2027-02-01', '2027-01-14', '2027-01-14']],
  ])(
    'with isWholeCheckout=%s records no return',
    async (isWholeCheckout, expectedDates) => {
      await checkOutTags(context, ['A', 'B', 'C']);
      await checkInTags(context, ['C']);
      await checkOutTags(context, ['C', 'D']);
      await changeDateOfA({ isWholeCheckout });
      const items = await Promise.all(
        TAGS.map(tag => getItem(context, getItemId(context, tag))),
      );
      expect(items.map(item => item.dueDate)).toEqual(expectedDates);
      expect(getTransactionTypes()).toHaveLength(6);
    },
  );

  test('never alters the signed sheet', async () => {
    const sheetId = await seedSheet(context, 'fulfilled', ['A']);
    const readSheetTables = () =>
      ['approval_sheets', 'sheet_items'].map(table =>
        queryRows(context, `SELECT * FROM ${table}`),
      );
    const signedTables = readSheetTables();
    await changeDateOfA({ isWholeCheckout: true });
    expect(readSheetTables()).toEqual(signedTables);
    expect(await getSheet(context, sheetId)).toMatchObject({
      dueDate: '2027-01-14',
      loanDueDate: '2027-02-01',
    });
  });

  test('is refused without a loan, and for a past date', async () => {
    await expectRefusal(context, changeDateOfA, /Item A.* is available/);
    await checkOutTags(context, ['A']);
    await expectRefusal(
      context,
      () => changeDateOfA({ dueDate: '2027-01-06' }),
      /today or a later/,
    );
  });
});
