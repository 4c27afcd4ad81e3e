import {
  importItems,
  pickInventoryFile,
} from '../../../src/api/data/inventoryImport';
import { getItemCounts } from '../../../src/api/items/itemLists';
import { getItem } from '../../../src/api/items/items';
import {
  checkOutTags,
  createTags,
  createTestContext,
  getItemId,
  getStatuses,
  listTransactions,
  queryRows,
  seedItems,
} from '../../support/operations';
import { importText, previewText } from '../support/files';
import { readVersion1Export } from '../support/inventoryFiles';
import { dumpDatabase, expectRefusal, listTags } from '../support/queries';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function createCsv(rowCount) {
  return [
    'name,assetTag',
    ...createTags(rowCount).map(tag => `Laptop,${tag}`),
  ].join('\n');
}

test('valid rows are imported and the others are listed', async () => {
  const summary = await importText(context, `${createCsv(3)}\n,NO-NAME`);
  expect(summary).toMatchObject({ newCount: 3, errors: [{ rowNumber: 5 }] });
  expect(await listTags(context, 'available')).toEqual(createTags(3));
});

test('a cancelled picker gives null, and one that fails gives an error', async () => {
  expect(await pickInventoryFile(context)).toBeNull();
  context.services.filePicker.pickFile = () =>
    Promise.reject(new Error('Copy failed'));
  await expectRefusal(
    context,
    () => pickInventoryFile(context),
    /couldn't be opened/,
  );
});

describe('a row with the tag of a checked-out item', () => {
  const CSV =
    'name,assetTag,category,notes,status,borrower,checkedOutAt,dueAt\nSaw,ÄB-1,Tools,,retired,,,\nRope,NEW,,,,,,';
  const readItem = () => getItem(context, getItemId(context, 'ÄB-1'));
  let storedItem;

  beforeEach(async () => {
    await seedItems(context, [
      { name: 'Drill', assetTag: 'ÄB-1', serial: 'SN-1', notes: 'Keep dry' },
    ]);
    await checkOutTags(context, ['ÄB-1']);
    storedItem = await readItem();
  });

  test('is counted by the preview, which writes nothing', async () => {
    const tablesBefore = dumpDatabase(context);
    expect(await previewText(context, CSV.toLowerCase())).toMatchObject({
      newCount: 1,
      existingCount: 1,
      retiredCount: 0,
    });
    expect(dumpDatabase(context)).toEqual(tablesBefore);
  });

  test('is left out by "skip"', async () => {
    await importText(context, CSV, 'skip');
    expect(await readItem()).toEqual(storedItem);
    expect(await listTags(context, 'available')).toEqual(['NEW']);
  });

  test('keeps blank and absent fields, the status and the loan on "update"', async () => {
    await importText(context, CSV, 'update');
    expect(await readItem()).toEqual({
      ...storedItem,
      name: 'Saw',
      category: 'Tools',
    });
    expect(await listTags(context, 'checked_out', 'saw sn-1 field')).toEqual([
      'ÄB-1',
    ]);
  });
});

test('5,000 rows are imported, and none of them if the database fails at row 4,000', async () => {
  const { databaseFile } = context.services;
  const { items } = await previewText(context, createCsv(5000));
  const onProgress = jest.fn();
  const runImport = () =>
    importItems(context, { items, duplicatePolicy: 'skip', onProgress });
  const emptyTables = dumpDatabase(context);

  databaseFile.beforeExecute = (sql, parameters) => {
    if (sql.startsWith('INSERT') && parameters.includes('LAP-4000')) {
      throw new Error('database or disk is full');
    }
  };
  await expect(runImport()).rejects.toThrow('disk is full');
  expect(dumpDatabase(context)).toEqual(emptyTables);

  databaseFile.beforeExecute = null;
  await runImport();
  expect((await getItemCounts(context)).available).toBe(5000);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('an update of 1,200 items gives each its own values', async () => {
  const tags = createTags(1200);
  await seedItems(context, tags);
  const items = tags.map((assetTag, index) => ({
    assetTag,
    name: `Saw ${tags.length - index}`,
  }));
  await importItems(context, { items, duplicatePolicy: 'update' });
  expect(await listTags(context, 'all', 'saw')).toEqual(tags.reverse());
});

test('a file over a limit is refused, naming the limit', async () => {
  await expectRefusal(
    context,
    () => importText(context, createCsv(5001)),
    /5,000/,
  );
  await expectRefusal(
    context,
    () => importText(context, 'x'.repeat(5 * 1024 * 1024 + 1)),
    /5 MB/,
  );
});

test.each(['inventory.csv', 'inventory.json'])(
  'the %s of version 1 restores its items, statuses and loan',
  async fileName => {
    const tags = ['LAP-0142', '00007', 'CAM-0003', 'AV-0001'];
    const { errors } = await importText(context, readVersion1Export(fileName));

    expect(errors).toEqual([]);
    expect(getStatuses(context, tags)).toEqual([
      'checked_out',
      'available',
      'available',
      'retired',
    ]);
    expect(
      await getItem(context, getItemId(context, 'LAP-0142')),
    ).toMatchObject({
      name: 'Laptop 14in',
      serial: '8939010102358478435',
      notes: 'Charger, "spare"\nKeep dry',
      condition: 'ok',
      borrower: 'Field team B',
      checkedOutAt: '2027-01-07T09:00:00.000Z',
      dueDate: '2027-01-14',
    });
    expect(await getItem(context, getItemId(context, '00007'))).toMatchObject({
      name: 'Monitor 24"',
      homeLocation: 'Büro 2',
      notes: '-20 C rated',
    });
  },
);

test('imported spellings of a borrower take the stored one, or else the first', async () => {
  await seedItems(context, ['T-0']);
  await checkOutTags(context, ['T-0'], { borrower: 'Workshop' });
  const lines = ['WORKSHOP', 'Lab 2', 'LAB  2'].map(
    (borrower, index) =>
      `Saw,S-${index},checked_out,${borrower},2027-01-02,2027-02-01`,
  );

  await importText(
    context,
    ['name,assetTag,status,borrower,checkedOutAt,dueAt', ...lines].join('\n'),
  );

  expect(listTransactions(context).map(({ borrower }) => borrower)).toEqual([
    'Workshop',
    'Workshop',
    'Lab 2',
    'Lab 2',
  ]);
  expect(
    queryRows(context, 'SELECT name FROM borrowers ORDER BY name'),
  ).toEqual([{ name: 'Lab 2' }, { name: 'Workshop' }]);
});

test('an import waits for the data operation that is running', async () => {
  const releaseMutex = await context.dataMutex.acquire();
  const pendingImport = seedItems(context, ['T-1']);
  expect(await listTags(context, 'all')).toEqual([]);

  releaseMutex();
  await pendingImport;
  expect(await listTags(context, 'all')).toEqual(['T-1']);
});
