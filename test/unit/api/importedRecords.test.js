import { exportInventory } from '../../../src/api/data/dataExports';
import { getItem, restoreItem } from '../../../src/api/items/items';
import {
  changeBorrower,
  changeCondition,
  changeDueDate,
  markItemLost,
  undoLoss,
} from '../../../src/api/loans/corrections';
import { listUndoableItems, undoCommit } from '../../../src/api/loans/undo';
import {
  addReturnRow,
  checkInTags,
  createTestContext,
  getItemId,
  getStatuses,
  queryRows,
} from '../../support/operations';
import { importText, takeSharedFiles } from '../support/files';
import { getHistory, getTags, listTags } from '../support/queries';

// The drill and the saw are one check-out, which is overdue on 2027-01-07.
const INVENTORY_CSV = `name,assetTag,category,homeLocation,serial,notes,status,borrower,checkedOutAt,dueAt,condition,loanLocation,loanPurpose
Drill,T-1,,,,,checked_out,media club,2027-01-02T09:30,2027-01-03,missing_part,North bridge,Survey
Saw,T-2,,,,,checked_out,MEDIA CLUB,2027-01-02T09:30,2027-01-03,ok,North bridge,Survey
Tripod,T-3,,,,,checked_out,media club,2027-01-05T14:00,2027-01-20,ok,,
Vise,T-4,Clamps,Büro 2,SN-77,Keep greased,available,,,,damaged,,
Winch,T-5,,,,,retired,,,,ok,,`;

let context;

const getId = assetTag => getItemId(context, assetTag);
const readItem = assetTag => getItem(context, getId(assetTag));
const searchTags = search => listTags(context, 'all', search);

async function getLatestCommitId(assetTag) {
  const [itemTransaction] = await getHistory(context, assetTag);
  return itemTransaction.commitId;
}

beforeEach(async () => {
  context = await createTestContext();
  await importText(context, INVENTORY_CSV);
});

describe('search', () => {
  test.each([
    ['vise t-4 clamps buro sn-77 greased', ['T-4']],
    ['damaged', ['T-4']],
    ['missing part', ['T-1']],
    ['media club', ['T-1', 'T-2', 'T-3']],
    ['north bridge', ['T-1', 'T-2']],
    ['tripd', ['T-3']],
    ['brldge', ['T-1', 'T-2']],
    ['medja', ['T-1', 'T-2', 'T-3']],
  ])('"%s" finds the imported %j', async (search, expectedTags) => {
    expect(await searchTags(search)).toEqual(expectedTags);
  });

  test('follows an update, and keeps the loan and the condition', async () => {
    await importText(context, 'name,assetTag\nHammer,T-1', 'update');

    expect(await searchTags('hammer north missing')).toEqual(['T-1']);
    expect(await searchTags('drill')).toEqual([]);
  });
});

describe('undo', () => {
  test('applies to the loans that one borrower took at one time', async () => {
    const commitId = await getLatestCommitId('T-1');
    const items = await listUndoableItems(context, commitId);
    expect(getTags(items).sort()).toEqual(['T-1', 'T-2']);

    await undoCommit(context, { commitId });

    expect(await listTags(context, 'checked_out')).toEqual(['T-3']);
    expect(await searchTags('north')).toEqual([]);
    expect(await readItem('T-1')).toMatchObject({
      status: 'available',
      condition: 'missing_part',
    });
    expect(await getHistory(context, 'T-1')).toMatchObject([
      { type: 'check_out', undoneAt: expect.any(String) },
    ]);
  });

  test('of a check-in restores the imported loan and condition', async () => {
    const importedItem = await readItem('T-1');
    await addReturnRow(context, 'T-1', 'damaged', 'Cracked');
    await checkInTags(context, []);

    await undoCommit(context, { commitId: await getLatestCommitId('T-1') });

    expect(await readItem('T-1')).toEqual(importedItem);
    expect(await listTags(context, 'overdue', 'north missing')).toEqual([
      'T-1',
    ]);
  });

  test('of a loss restores the imported loan', async () => {
    const importedItem = await readItem('T-2');
    await markItemLost(context, { itemId: getId('T-2') });
    expect(await listTags(context, 'retired', 'lost media')).toEqual(['T-2']);

    await undoLoss(context, getId('T-2'));

    expect(await readItem('T-2')).toEqual(importedItem);
  });
});

describe('corrections', () => {
  test('change the borrower and due date of a whole imported check-out', async () => {
    const target = { itemId: getId('T-1'), isWholeCheckout: true };

    await changeBorrower(context, { ...target, borrower: 'Workshop' });
    await changeDueDate(context, { ...target, dueDate: '2027-01-10' });

    expect(await searchTags('workshop north')).toEqual(['T-1', 'T-2']);
    expect(await listTags(context, 'overdue')).toEqual([]);
    expect(await readItem('T-3')).toMatchObject({
      borrower: 'media club',
      dueDate: '2027-01-20',
    });
  });

  test('repair a damaged item and restore a retired one, with no loan', async () => {
    await changeCondition(context, { itemId: getId('T-4'), condition: 'ok' });
    await restoreItem(context, getId('T-5'));

    expect(await searchTags('damaged')).toEqual([]);
    expect(getStatuses(context, ['T-5'])).toEqual(['available']);
    expect(queryRows(context, 'SELECT id FROM item_transactions')).toHaveLength(
      3,
    );
  });

  test("of a borrower's spelling reach all of that borrower's loans in an export", async () => {
    await changeBorrower(context, {
      itemId: getId('T-3'),
      borrower: 'Media Club',
    });

    await exportInventory(context, 'json');

    const records = JSON.parse(takeSharedFiles(context)[0].text);
    expect(records.map(record => record.borrower)).toEqual([
      ...Array(3).fill('Media Club'),
      null,
      null,
    ]);
  });
});
