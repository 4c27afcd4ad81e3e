import {
  getSheet,
  getSheetCounts,
  listSheets,
} from '../../../src/api/sheets/sheetLists';
import {
  getDueDateRemark,
  listRowRemarks,
} from '../../../src/domain/sheetLabels';
import { mapValues } from '../../../src/utils/objects';
import {
  createSeededContext,
  createTags,
  getItemId,
  queryRows,
  seedItems,
  seedSheet,
} from '../../support/operations';
import { readAllPages } from '../support/queries';

let context;

beforeEach(async () => {
  context = await createSeededContext(['A', 'B', 'C']);
});

test('sheets are paged in groups, newest first, and counted', async () => {
  const states = [
    'pending',
    'approved',
    'draft',
    'fulfilled',
    'rejected',
    'released',
  ];
  const idsByGroup = {
    pending: [],
    approved: [],
    draft: [],
    fulfilled: [],
    closed: [],
  };
  const tags = createTags(54);
  await seedItems(context, tags);
  for (const [index, tag] of tags.entries()) {
    const state = states[index % states.length];
    const groupIds = idsByGroup[state] ?? idsByGroup.closed;
    groupIds.unshift(await seedSheet(context, state, [tag]));
  }
  const expectedRows = Object.values(idsByGroup)
    .flat()
    .map(id => ({ id, itemCount: 1 }));

  expect(await readAllPages(context, listSheets)).toMatchObject(expectedRows);
  expect(await listSheets(context, { rowCount: 60 })).toMatchObject({
    rows: expectedRows,
    nextCursor: null,
  });
  expect(await getSheetCounts(context)).toEqual(
    mapValues(idsByGroup, ids => ids.length),
  );
});

test('a fulfilled sheet gives a due date per row once its loans differ', async () => {
  const sheetId = await seedSheet(context, 'fulfilled', ['A', 'B']);
  queryRows(
    context,
    "UPDATE item_transactions SET due_date = '2027-02-03', borrower = 'Ana' WHERE item_id = ?",
    [getItemId(context, 'B')],
  );
  const sheet = await getSheet(context, sheetId);
  const today = '2027-01-20';

  expect(getDueDateRemark(sheet, today)).toBeNull();
  expect(sheet.items.map(row => listRowRemarks(sheet, row, today))).toEqual([
    [],
    [
      { text: expect.stringMatching(/^Now due .*3/) },
      { text: 'Borrower changed to Ana' },
    ],
  ]);
});
