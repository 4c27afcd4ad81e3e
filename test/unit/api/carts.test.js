import {
  addRemainingLoans,
  copySheetToCart,
  enterTypedCode,
  scanIntoCart,
} from '../../../src/api/carts/cartAdditions';
import { checkInItems } from '../../../src/api/carts/cartCommits';
import {
  discardCart,
  getCart,
  getRejectedScans,
  getRemainingLoans,
  removeCartItems,
  saveCartDetails,
  updateReturnRow,
} from '../../../src/api/carts/carts';
import { createContext } from '../../../src/api/context';
import { deleteItem, saveItem } from '../../../src/api/items/items';
import {
  acceptTags,
  checkInTags,
  checkOutTags,
  createSeededContext,
  createTags,
  getItemId,
  getStatuses,
  scanTags,
  seedItems,
  seedSheet,
  signSheet,
} from '../../support/operations';
import {
  dumpDatabase,
  expectRefusal,
  getCartRows,
  getCartTags,
  getHistory,
  getTags,
} from '../support/queries';

const cartType = 'check_out';
const DAMAGE = { condition: 'damaged', note: 'Cracked' };

/** Item D is on the return list, marked as damaged. */
async function createReturnList() {
  const context = await createSeededContext(['A', 'B', 'C', 'D']);
  await checkOutTags(context, ['D']);
  await scanTags(context, 'check_in', ['D']);
  const itemId = getItemId(context, 'D');
  await updateReturnRow(context, { itemId, ...DAMAGE });
  return { context, itemId };
}

test('the cart, its borrower and the return list survive a restart', async () => {
  const { context } = await createReturnList();
  const details = {
    borrower: 'Ana',
    dueDate: null,
    purpose: '',
    locationText: 'Store B',
  };
  await scanTags(context, 'check_out', ['C', 'A', 'B']);
  await saveCartDetails(context, { cartType: 'check_out', details });

  const relaunched = await createContext(context.services);
  expect(await getCartTags(relaunched)).toEqual(['C', 'A', 'B']);
  expect((await getCart(relaunched, cartType)).details).toEqual(details);
  expect(await getCartRows(relaunched, 'check_in')).toMatchObject([
    { assetTag: 'D', returnCondition: 'damaged', returnNote: 'Cracked' },
  ]);
});

test.each([
  [{ condition: 'missing_part' }, 'missing_part', 'Cracked'],
  [{ note: 'Hinge' }, 'damaged', 'Hinge'],
  [{ note: '' }, 'damaged', null],
])(
  'changing %j on a return row keeps its other field',
  async (changes, returnCondition, returnNote) => {
    const { context, itemId } = await createReturnList();
    await updateReturnRow(context, { itemId, ...changes });
    expect(await getCartRows(context, 'check_in')).toMatchObject([
      { returnCondition, returnNote },
    ]);
  },
);

async function listRejectedCodes(context) {
  return (await getRejectedScans(context, cartType)).map(scan => scan.code);
}

describe('a row that is marked to leave its loan or sheet', () => {
  let context;
  let sheetId;

  beforeEach(async () => {
    ({ context } = await createReturnList());
    sheetId = await seedSheet(context, 'pending', ['A', 'B']);
  });

  test('changes nothing until the commit', async () => {
    const initialTables = dumpDatabase(context);
    await acceptTags(context, ['A', 'D']);
    expect(await getCartTags(context)).toEqual(['A', 'D']);
    await discardCart(context, { cartType });
    expect(dumpDatabase(context)).toEqual(initialTables);
  });

  test('leaves at the commit, in the condition noted on the return list', async () => {
    await acceptTags(context, ['A', 'D']);
    await checkOutTags(context, [], { borrower: 'Ana', locationText: 'Dock' });
    expect(getStatuses(context, ['A', 'B'])).toEqual([
      'checked_out',
      'pending',
    ]);
    expect(await getHistory(context, 'D')).toMatchObject([
      {
        type: 'check_out',
        borrower: 'Ana',
        locationText: 'Dock',
        condition: 'damaged',
      },
      {
        type: 'check_in',
        borrower: 'Field team B',
        locationText: null,
        ...DAMAGE,
      },
      { type: 'check_out' },
    ]);
    expect(await getCartTags(context, 'check_in')).toEqual([]);
  });

  test('is not taken off a sheet that has been signed since', async () => {
    await acceptTags(context, ['A', 'D']);
    await signSheet(context, sheetId);
    await expectRefusal(
      context,
      () => checkOutTags(context, []),
      /^Item A .* is pending/,
    );
  });

  test('is not taken from a later loan, and a new scan offers that one', async () => {
    await acceptTags(context, ['D'], 'draft');
    await checkInItems(context);
    await checkOutTags(context, ['D'], { borrower: 'Ana' });
    const result = await scanIntoCart(context, {
      cartType: 'draft',
      code: 'D',
    });
    expect(result.change).toMatchObject({
      rows: [],
      rejectedScans: [{ item: { borrower: 'Ana' } }],
    });
  });

  test('writes no second check-in if the item has come back since', async () => {
    await acceptTags(context, ['D']);
    await checkInItems(context);
    await checkOutTags(context, []);
    expect(await getHistory(context, 'D')).toHaveLength(3);
  });
});

describe('rejected scans', () => {
  test('are listed once each, newest first, without duplicates of cart rows', async () => {
    const { context } = await createReturnList();
    await scanTags(context, cartType, [
      'A',
      'D',
      'new-1',
      'A',
      ']C1D',
      'NEW-1',
    ]);
    expect(await listRejectedCodes(context)).toEqual(['NEW-1', 'D']);
  });

  test('keep the newest 50', async () => {
    const context = await createSeededContext([]);
    await scanTags(context, cartType, createTags(53));
    expect(await listRejectedCodes(context)).toEqual(
      createTags(53).slice(3).reverse(),
    );
  });

  test('follow their items, and end when the item is added', async () => {
    const { context } = await createReturnList();
    await scanTags(context, cartType, ['D', 'NEW-1']);
    await checkInTags(context, []);
    await seedItems(context, ['new-1']);
    expect(await getRejectedScans(context, cartType)).toMatchObject([
      { item: { assetTag: 'new-1' } },
      { item: { status: 'available' } },
    ]);
    await scanTags(context, cartType, ['D', 'NEW-1']);
    expect(await listRejectedCodes(context)).toEqual([]);
  });

  test('never name an item twice, or one in the cart, after a change of tag', async () => {
    const context = await createSeededContext(['CART', 'LENT']);
    await checkOutTags(context, ['LENT']);
    await scanTags(context, cartType, ['NEW-CART', 'NEW-LENT', 'CART', 'LENT']);
    for (const assetTag of ['CART', 'LENT']) {
      await saveItem(context, {
        itemId: getItemId(context, assetTag),
        values: { name: 'Radio', assetTag: `NEW-${assetTag}` },
      });
    }
    expect(await getRejectedScans(context, cartType)).toMatchObject([
      { item: { assetTag: 'NEW-LENT' } },
    ]);
  });

  test('that suggest the same item add it once', async () => {
    const context = await createSeededContext(['LAP-7']);
    await acceptTags(context, ['LAP-7X', 'XLAP-7']);
    expect(await getCartTags(context)).toEqual(['LAP-7']);
  });

  test('do not include a search that was typed by hand', async () => {
    const context = await createSeededContext(['A']);
    expect(
      await enterTypedCode(context, { cartType, code: 'drill' }),
    ).toBeNull();
    expect(await listRejectedCodes(context)).toEqual([]);
    expect(context.services.haptics.events).toEqual([]);
  });
});

test('a copied sheet gives its borrower, purpose and items, and lists those that are gone', async () => {
  const context = await createSeededContext(['A', 'B', 'C']);
  const sheetId = await seedSheet(context, 'rejected', ['A', 'B', 'C'], {
    purpose: 'Survey',
    locationText: 'Dock',
  });
  await checkOutTags(context, ['B']);
  await deleteItem(context, getItemId(context, 'C'));
  await copySheetToCart(context, { cartType, sheetId });
  expect(await getCart(context, cartType)).toMatchObject({
    rows: [{ assetTag: 'A' }],
    rejectedScans: [{ code: 'C', item: null }, { code: 'B' }],
    details: {
      borrower: 'Field team B',
      purpose: 'Survey',
      dueDate: null,
      locationText: '',
    },
  });
});

test('the return list names and adds what else its borrower has out', async () => {
  const { context } = await createReturnList();
  await checkOutTags(context, ['A', 'B'], { borrower: 'FIELD TEAM B' });
  await checkOutTags(context, ['C'], { borrower: 'Ana' });
  const [{ items, ...borrower }, ...others] = await getRemainingLoans(context);
  expect(borrower).toMatchObject({ borrower: 'Field team B', loanCount: 2 });
  expect([getTags(items), others]).toEqual([['A', 'B'], []]);

  await addRemainingLoans(context, borrower);
  expect(await getCartTags(context, 'check_in')).toEqual(['D', 'B', 'A']);
  expect(await getRemainingLoans(context)).toEqual([]);
});

describe('a list of 500 items', () => {
  let context;

  beforeEach(async () => {
    context = await createSeededContext([...createTags(500), 'EXTRA', 'LENT']);
    await checkOutTags(context, ['LENT']);
    await scanTags(context, cartType, createTags(500));
  });

  test('lists further scans as not added until a row is removed', async () => {
    expect((await acceptTags(context, ['EXTRA', 'LENT'])).outcome).toBe('full');
    expect(await listRejectedCodes(context)).toEqual(['LENT', 'EXTRA']);
    await removeCartItems(context, {
      cartType,
      itemIds: [getItemId(context, 'LAP-0001')],
    });
    await acceptTags(context, []);
    expect(await listRejectedCodes(context)).toEqual(['LENT']);
  });

  test('is lent and returned whole, and remaining loans stop at the limit', async () => {
    expect((await checkOutTags(context, [])).loanCount).toBe(500);
    const addLoans = () =>
      addRemainingLoans(context, { borrower: 'Field team B' });
    await addLoans();
    expect((await addLoans()).outcome).toBe('full');
    expect((await checkInItems(context)).returnCount).toBe(500);
  });
});
