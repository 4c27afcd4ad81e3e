import { removeSheetItems } from '../../../src/api/sheets/approvals';
import {
  createDraftSheet,
  discardDraftSheet,
  submitSheet,
} from '../../../src/api/sheets/draftSheets';
import { createRequest } from '../../../src/api/sheets/sheetExports';
import { getSheet } from '../../../src/api/sheets/sheetLists';
import {
  checkOutTags,
  createSeededContext,
  DEFAULT_DETAILS,
  getStatuses,
  scanTags,
  seedSheet,
} from '../../support/operations';
import { expectRefusal } from '../support/queries';

let context;

beforeEach(async () => {
  context = await createSeededContext(['A', 'B', 'C']);
});

test('items stay available until Submit reserves them', async () => {
  const sheetId = await seedSheet(context, 'draft', ['A', 'B']);
  expect(getStatuses(context, ['A', 'B'])).toEqual(['available', 'available']);
  await submitSheet(context, sheetId);
  expect(getStatuses(context, ['A', 'B'])).toEqual(['pending', 'pending']);
});

test('an item on a draft or pending sheet is refused on another, naming that sheet', async () => {
  const sheetId = await seedSheet(context, 'draft', ['B']);
  await scanTags(context, 'check_out', ['A', 'B']);
  const expectConflict = createSheet =>
    expectRefusal(
      context,
      () => createSheet(context, DEFAULT_DETAILS),
      /Item B.*SH-0001/,
    );
  await expectConflict(createRequest);
  await submitSheet(context, sheetId);
  await expectConflict(createDraftSheet);
});

test('Submit names an item that has been checked out, and passes once it is removed', async () => {
  const sheetId = await seedSheet(context, 'draft', ['A', 'B']);
  await checkOutTags(context, ['B']);
  const { details } = await expectRefusal(
    context,
    () => submitSheet(context, sheetId),
    /Item B.* is checked out/,
  );
  await removeSheetItems(context, { sheetId, itemIds: details.itemIds });
  await submitSheet(context, sheetId);
  expect(getStatuses(context, ['A', 'B'])).toEqual(['pending', 'checked_out']);
});

test('the number of a discarded draft is not reused', async () => {
  const discardedId = await seedSheet(context, 'draft', ['A']);
  await discardDraftSheet(context, discardedId);
  expect(await getSheet(context, discardedId)).toBeNull();
  expect(
    (await getSheet(context, await seedSheet(context, 'draft', ['A']))).number,
  ).toBe('SH-0002');
});
