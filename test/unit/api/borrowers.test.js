import { getItem } from '../../../src/api/items/items';
import { getBorrowerHints } from '../../../src/api/loans/borrowers';
import { changeBorrower } from '../../../src/api/loans/corrections';
import { undoCommit } from '../../../src/api/loans/undo';
import { discardDraftSheet } from '../../../src/api/sheets/draftSheets';
import {
  checkOutTags,
  createSeededContext,
  getItemId,
  seedSheet,
} from '../../support/operations';

let context;

beforeEach(async () => {
  context = await createSeededContext(['A', 'B', 'C']);
});

async function listNames(typedText = '') {
  return (await getBorrowerHints(context, typedText)).names;
}

test.each([
  ["Director's office", 'Director’s  office', 1],
  ['İzmir depo', 'İZMİR DEPO', 1],
  ['Işık', 'IŞIK', 1],
  ['Lab 2', 'Ｌａｂ　２', 1],
  ['Straße', 'STRASSE', 1],
  ['Οδός', 'ΟΔΌΣ', 1],
  ['Zoë', 'Zoe\u0308', 1],
  ['Zoë', 'Zoe', 2],
])('%s and %s are %i borrower(s)', async (firstName, secondName, count) => {
  await checkOutTags(context, ['A'], { borrower: firstName });
  await checkOutTags(context, ['B'], { borrower: secondName });
  expect(await listNames()).toEqual([secondName, firstName].slice(-count));
});

test('borrowers are listed most recent first, and matched as plain text', async () => {
  await checkOutTags(context, ['A'], { borrower: 'Zoë Smith' });
  await checkOutTags(context, ['B'], { borrower: 'Ben' });
  await checkOutTags(context, ['C'], { borrower: '  ZOË smith ' });
  expect(await listNames()).toEqual(['Zoë Smith', 'Ben']);
  expect(await listNames('SMI')).toEqual(['Zoë Smith']);
  for (const typedText of ['%', '*', '?', '[a-z]', 'o'.repeat(5000)]) {
    expect(await listNames(typedText)).toEqual([]);
  }
});

test.each([
  ['ayse c', 'Ayşe Çelik'],
  ['isik', 'İsmail Işık'],
  ['nguyen', 'Nguyễn lab'],
  ['Zoë', 'Zoe'],
  ['οδος', 'Οδός'],
  ['o [2]* - b', 'Studio [2]* - B'],
  ['倉庫', '第2倉庫'],
])('typing %s suggests %s', async (typedText, borrower) => {
  await checkOutTags(context, ['A'], { borrower });
  await checkOutTags(context, ['B'], { borrower: 'Ben' });
  expect(await listNames(typedText)).toEqual([borrower]);
});

test('a name with a word that starts with the typed text comes before a more recent one', async () => {
  await checkOutTags(context, ['A'], { borrower: 'Media club' });
  await checkOutTags(context, ['B'], { borrower: 'Site manager' });
  await checkOutTags(context, ['C'], { borrower: 'Field team B' });
  expect(await listNames('M')).toEqual([
    'Site manager',
    'Media club',
    'Field team B',
  ]);
});

test("a new spelling shows on all of the borrower's loans; another borrower keeps theirs", async () => {
  const getBorrower = async assetTag =>
    (await getItem(context, getItemId(context, assetTag))).borrower;
  await checkOutTags(context, ['A'], { borrower: 'media club' });
  await checkOutTags(context, ['B'], { borrower: 'media club' });
  await checkOutTags(context, ['C'], { borrower: 'Meida club' });
  await changeBorrower(context, {
    itemId: getItemId(context, 'A'),
    borrower: 'Media Club',
  });
  await changeBorrower(context, {
    itemId: getItemId(context, 'C'),
    borrower: 'MEDIA CLUB',
  });
  expect(await Promise.all(['A', 'B', 'C'].map(getBorrower))).toEqual(
    Array(3).fill('Media Club'),
  );
  expect(await listNames()).toEqual(['Media Club']);
});

test('a name is suggested only while a transaction or a sheet has it', async () => {
  const sheetId = await seedSheet(context, 'draft', ['A']);
  await undoCommit(context, await checkOutTags(context, ['B']));
  expect(await listNames()).toEqual(['Field team B']);
  await discardDraftSheet(context, sheetId);
  expect(await listNames()).toEqual([]);
});
