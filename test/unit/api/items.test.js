import {
  deleteItem,
  getItem,
  listItemHistory,
  restoreItem,
  retireItem,
  saveItem,
} from '../../../src/api/items/items';
import {
  checkInTags,
  checkOutTags,
  createSeededContext,
  getItemId,
  seedSheet,
} from '../../support/operations';
import { expectRefusal, getHistory } from '../support/queries';

let context;
let itemId;

beforeEach(async () => {
  context = await createSeededContext(['A', 'ÄB-1', '012345']);
  itemId = getItemId(context, 'A');
});

function createItem(values) {
  return saveItem(context, {
    values: { name: 'Drill', assetTag: 'NEW', ...values },
  });
}

test.each(['äb-1', ' A\u0308B-1 ', 'a'])(
  'the tag %j is refused as a duplicate',
  async assetTag => {
    const error = await expectRefusal(
      context,
      () => createItem({ assetTag }),
      /unique/,
    );
    expect(error.details).toEqual({ field: 'assetTag' });
  },
);

test('leading zeros make a different tag', async () => {
  const item = await getItem(context, await createItem({ assetTag: '12345' }));
  expect(item).toMatchObject({ assetTag: '12345', status: 'available' });
});

test('an edit may change the case of its own tag and clear a field, but not take a tag', async () => {
  const editItem = values =>
    saveItem(context, { itemId, values: { name: 'Saw', ...values } });
  await editItem({ assetTag: 'A', serial: 'SN-1' });
  await editItem({ assetTag: 'a', serial: '' });
  expect(await getItem(context, itemId)).toMatchObject({
    name: 'Saw',
    assetTag: 'a',
    serial: null,
  });
  await expectRefusal(
    context,
    () => editItem({ assetTag: '012345' }),
    /unique/,
  );
});

test.each(['name', 'assetTag'])('%s is required', field =>
  expectRefusal(context, () => createItem({ [field]: '  ' }), /required/),
);

test.each(
  Object.entries({
    name: 120,
    assetTag: 256,
    category: 200,
    homeLocation: 200,
    serial: 200,
    notes: 5000,
  }),
)('%s holds %i characters', async (field, maxLength) => {
  const text = '🔧'.repeat(maxLength);
  await expectRefusal(
    context,
    () => createItem({ [field]: `${text}x` }),
    /at most/,
  );
  const item = await getItem(context, await createItem({ [field]: text }));
  expect(item[field]).toBe(text);
});

test('a checked-out item cannot be deleted, retired or restored', async () => {
  await checkOutTags(context, ['A']);
  for (const runOperation of [deleteItem, retireItem, restoreItem]) {
    await expectRefusal(
      context,
      () => runOperation(context, itemId),
      /Item A.* is checked out/,
    );
  }
});

test.each(['pending', 'approved'])(
  'an item reserved by a sheet that is %s cannot be deleted',
  async state => {
    await seedSheet(context, state, ['A']);
    await expectRefusal(
      context,
      () => deleteItem(context, itemId),
      /is pending/,
    );
  },
);

test('a deleted item keeps its history and cannot be saved again', async () => {
  await checkOutTags(context, ['A']);
  await checkInTags(context, ['A']);
  await deleteItem(context, itemId);
  expect(await getItem(context, itemId)).toBeNull();
  expect((await listItemHistory(context, { itemId })).rows).toHaveLength(2);
  const values = { name: 'Saw', assetTag: 'A' };
  await expectRefusal(
    context,
    () => saveItem(context, { itemId, values }),
    /deleted/,
  );
});

test('the history is paged newest first, even when the clock has moved back', async () => {
  const expectedEntries = [];
  for (let index = 0; index < 25; index += 1) {
    const borrower = `Borrower ${index}`;
    await checkOutTags(context, ['A', 'ÄB-1'], { borrower });
    await checkInTags(context, ['A', 'ÄB-1']);
    expectedEntries.unshift(
      { type: 'check_in', borrower },
      { type: 'check_out', borrower },
    );
    context.services.clock.advanceTime(-1000);
  }
  expect(await getHistory(context, 'A')).toMatchObject(expectedEntries);
});
