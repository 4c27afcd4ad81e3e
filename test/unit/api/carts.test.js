import {
  addRemainingLoans,
  checkInAndAdd,
  scanIntoCart,
  takeOffSheetAndAdd,
} from '../../../src/api/carts/cartAdditions';
import {
  getCartDetails,
  getCartRows,
  getRecentBorrowers,
  getRemainingLoans,
  removeCartItems,
  saveCartDetails,
  updateReturnRow,
} from '../../../src/api/carts/carts';
import { createContext } from '../../../src/api/context';
import { checkInItems } from '../../../src/api/carts/cartCommits';
import {
  checkOutTags,
  createSeededContext,
  createTags,
  getItemId,
  getItemRow,
  getStatuses,
  scanTags,
  seedSheet,
} from '../../support/operations';
import { expectRefusal, getCartTags, getHistory } from '../support/queries';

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
  expect(await getCartDetails(relaunched, 'check_out')).toEqual(details);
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

test('"Check in and add" records the condition and note already on the return list', async () => {
  const { context, itemId } = await createReturnList();
  const result = await checkInAndAdd(context, {
    cartType: 'check_out',
    itemId,
  });
  expect(result).toMatchObject({
    outcome: 'added',
    item: { status: 'available', condition: 'damaged' },
  });
  expect((await getHistory(context, 'D'))[0]).toMatchObject({
    type: 'check_in',
    ...DAMAGE,
  });
  expect(await getCartTags(context, 'check_in')).toEqual([]);
  expect(await getCartTags(context)).toEqual(['D']);
});

test('borrowers are trimmed, matched without case and listed most recent first', async () => {
  const context = await createSeededContext(['A', 'B', 'C']);
  await checkOutTags(context, ['A'], { borrower: 'Zoë Smith' });
  await checkOutTags(context, ['B'], { borrower: 'Ben' });
  await checkOutTags(context, ['C'], { borrower: '  ZOË smith ' });
  expect(await getRecentBorrowers(context, '')).toEqual(['Zoë Smith', 'Ben']);
  expect(await getRecentBorrowers(context, 'SMI')).toEqual(['Zoë Smith']);
  expect(await getRecentBorrowers(context, '%')).toEqual([]);
});

test('the return list offers and adds what else its borrower has out', async () => {
  const { context } = await createReturnList();
  await checkOutTags(context, ['A', 'B'], { borrower: 'FIELD TEAM B' });
  await checkOutTags(context, ['C'], { borrower: 'Ana' });
  expect(await getRemainingLoans(context)).toEqual([
    { borrower: 'Field team B', loanCount: 2 },
  ]);

  await addRemainingLoans(context, 'Field team B');
  expect((await getCartTags(context, 'check_in')).sort()).toEqual([
    'A',
    'B',
    'D',
  ]);
  expect(await getRemainingLoans(context)).toEqual([]);
});

describe('a list of 500 items', () => {
  const cartType = 'check_out';
  let context;
  let sheetId;

  beforeEach(async () => {
    context = await createSeededContext([
      ...createTags(500),
      'EXTRA',
      'LENT',
      'PENDING',
    ]);
    await checkOutTags(context, ['LENT']);
    sheetId = await seedSheet(context, 'pending', ['PENDING']);
    await scanTags(context, cartType, createTags(500));
  });

  test('takes another only after a row is removed', async () => {
    const scanExtraItem = () =>
      scanIntoCart(context, { cartType, code: 'EXTRA' });
    expect((await scanExtraItem()).outcome).toBe('full');
    await removeCartItems(context, {
      cartType,
      itemIds: [getItemId(context, 'LAP-0001')],
    });
    expect((await scanExtraItem()).outcome).toBe('added');
  });

  test.each([
    ['LENT', checkInAndAdd],
    ['PENDING', takeOffSheetAndAdd],
  ])(
    'leaves the %s item as it is when it cannot be added',
    async (assetTag, addItem) => {
      const { id: itemId, status } = getItemRow(context, assetTag);
      expect(
        (await addItem(context, { cartType, itemId, sheetId })).outcome,
      ).toBe('full');
      expect(getStatuses(context, [assetTag])).toEqual([status]);
    },
  );

  test('is lent and returned whole, and remaining loans stop at the limit', async () => {
    expect((await checkOutTags(context, [])).loanCount).toBe(500);
    const addLoans = () => addRemainingLoans(context, 'Field team B');
    await addLoans();
    await expectRefusal(context, addLoans, /500 items/);
    expect(await checkInItems(context)).toEqual({ returnCount: 500 });
  });
});
