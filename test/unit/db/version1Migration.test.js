import { getRemainingLoans } from '../../../src/api/carts/carts';
import { getItem } from '../../../src/api/items/items';
import { lookUpCode } from '../../../src/api/items/scanning';
import { getBorrowerHints } from '../../../src/api/loans/borrowers';
import { listUndoableItems, undoCommit } from '../../../src/api/loans/undo';
import { createFakeDatabaseFile } from '../../fakes/database';
import {
  createTestContext,
  getItemId,
  getStatuses,
  queryRows,
} from '../../support/operations';
import { readFixture } from '../support/fixtures';
import { createPopulatedContext } from '../support/populatedDatabase';
import { getHistory, getTags, listTags } from '../support/queries';

/** Opens the version 1 fixture after `statements` have changed it. */
async function migrateFixture(...statements) {
  const databaseFile = createFakeDatabaseFile({ bytes: readFixture(1) });
  await databaseFile.openDatabase();
  statements.forEach(sql => databaseFile.query(sql));
  return createTestContext({ databaseFile });
}

async function getLatestCommit(context, assetTag) {
  const history = await getHistory(context, assetTag);
  return { commitId: history.find(row => !row.undoneAt).commitId };
}

/** The statements that give the loan of `assetTag` to a new version 1 borrower. */
function reassignLoan(assetTag, name) {
  const [nameText, keyText] = [name, name.toLowerCase()].map(
    text => `'${text.replaceAll("'", "''")}'`,
  );
  const condition = `item_id = (SELECT id FROM items WHERE asset_tag = '${assetTag}')`;
  return [
    `INSERT INTO borrowers (borrower_key, name) VALUES (${keyText}, ${nameText})`,
    `UPDATE item_transactions SET borrower = ${nameText} WHERE ${condition}`,
    `UPDATE active_loans SET borrower_key = ${keyText} WHERE ${condition}`,
  ];
}

test('an old check-in is undone, and then its check-out', async () => {
  const context = await migrateFixture();
  await undoCommit(context, await getLatestCommit(context, 'DAMAGED'));
  expect(await getItem(context, getItemId(context, 'DAMAGED'))).toMatchObject({
    status: 'checked_out',
    borrower: 'Zoë',
    checkedOutAt: '2027-01-04T09:00:00.000Z',
    dueDate: '2027-01-05',
    loanLocationText: 'Dock',
    condition: 'ok',
    conditionNote: null,
  });
  await undoCommit(context, await getLatestCommit(context, 'DAMAGED'));
  expect(getStatuses(context, ['DAMAGED', 'OVERDUE'])).toEqual([
    'available',
    'checked_out',
  ]);
});

test('old check-ins of one return are undone one at a time', async () => {
  const tags = ['FULFILLED-1', 'FULFILLED-2'];
  const context = await migrateFixture(
    `INSERT INTO item_transactions
      (id, item_id, item_name, asset_tag, type, borrower, at, condition)
      SELECT 'in-' || id, item_id, item_name, asset_tag, 'check_in', borrower, at, 'ok'
      FROM item_transactions WHERE sheet_id IS NOT NULL`,
    `DELETE FROM active_loans WHERE item_id IN
      (SELECT item_id FROM item_transactions WHERE sheet_id IS NOT NULL)`,
    'DELETE FROM reminders WHERE item_id NOT IN (SELECT item_id FROM active_loans)',
    "UPDATE items SET status = 'available' WHERE asset_tag LIKE 'FULFILLED-%'",
  );
  await undoCommit(context, await getLatestCommit(context, tags[0]));
  expect(getStatuses(context, tags)).toEqual(['checked_out', 'available']);
  await undoCommit(context, await getLatestCommit(context, tags[1]));
  expect(getStatuses(context, tags)).toEqual(['checked_out', 'checked_out']);
});

test('the active loans of an old check-out stay one commit', async () => {
  const context = await migrateFixture();
  const { commitId } = await getLatestCommit(context, 'LENT-1');
  const items = await listUndoableItems(context, commitId);
  expect(getTags(items).sort()).toEqual(['LENT-1', 'LENT-2']);
});

test.each([
  ["Director's office", 'Director’s  office'],
  ['İzmir depo', 'İZMİR DEPO'],
])('%s and %s become one borrower with both loans', async (name, newerName) => {
  const context = await migrateFixture(
    ...reassignLoan('OVERDUE', name),
    ...reassignLoan('LENT-1', newerName),
  );
  expect(await getBorrowerHints(context, name)).toEqual({
    names: [newerName],
    overdueCount: 1,
  });
  // LENT-1 is on the fixture's return list.
  expect(await getRemainingLoans(context)).toMatchObject([
    {
      borrower: newerName,
      items: [{ assetTag: 'OVERDUE', borrower: newerName }],
    },
  ]);
  expect(await listTags(context, 'all', name)).toEqual(['LENT-1', 'OVERDUE']);
});

test('a name with no transaction and no sheet is no longer suggested', async () => {
  const context = await migrateFixture(
    "INSERT INTO borrowers (borrower_key, name) VALUES ('wrokshop', 'Wrokshop'), ('workshop', 'Workshop')",
    "UPDATE approval_sheets SET borrower = 'Workshop' WHERE state = 'draft'",
  );
  expect((await getBorrowerHints(context, 'shop')).names).toEqual(['Workshop']);
});

test('the search text is what this version writes for the same items', async () => {
  const readSearchText = context =>
    queryRows(
      context,
      `SELECT asset_tag, sort_key, search_text, borrower_search_text,
        condition_search_text FROM items`,
    );
  const context = await migrateFixture();
  expect(readSearchText(await createPopulatedContext())).toEqual(
    expect.arrayContaining(readSearchText(context)),
  );
  expect(await listTags(context, 'all', 'cracked line two')).toEqual([
    'DAMAGED',
  ]);
  expect(await listTags(context, 'all', 'zoe dock')).toEqual(['OVERDUE']);
});

test('old tags and serials are found and suggested in their other forms', async () => {
  const context = await migrateFixture(
    `UPDATE items SET asset_tag = '*CART*', asset_tag_key = '*cart*',
      unpadded_tag_key = '*cart*' WHERE asset_tag = 'CART'`,
  );
  expect((await lookUpCode(context, 'CART')).item.assetTag).toBe('*CART*');
  const { suggestion } = await lookUpCode(context, '8939010102358478435');
  expect(suggestion.assetTag).toBe('DAMAGED');
});
