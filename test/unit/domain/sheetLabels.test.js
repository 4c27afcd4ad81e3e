import {
  describeReservation,
  describeSheetRemoval,
} from '../../../src/domain/sheetLabels';

const ITEM = {
  id: 'tripod',
  sheetId: 'sheet-7',
  sheetNumber: 'SH-0007',
  sheetState: 'pending',
  sheetBorrower: 'Ana',
  sheetExportedAt: null,
  sheetAssignedCount: 2,
};

test.each([
  ['draft', 'on draft SH-0007 for Ana'],
  ['pending', 'pending on SH-0007 for Ana'],
  ['approved', 'approved on SH-0007 for Ana'],
])('an item of a sheet that is %s is "%s"', (sheetState, expected) => {
  expect(describeReservation({ ...ITEM, sheetState })).toBe(expected);
});

test.each([
  [{}, /^It will be taken off SH-0007\.$/],
  [{ sheetExportedAt: '2027-01-07T09:00:00.000Z' }, /need exporting again/],
  [{ sheetAssignedCount: 1 }, /closes the sheet/],
  [{ sheetState: 'approved' }, /stays signed/],
  [{ sheetState: 'approved', sheetAssignedCount: 1 }, /closes the sheet/],
  [{ sheetState: 'draft', sheetAssignedCount: 1 }, /taken off draft/],
])('the removal of an item with %j matches %s', (changes, pattern) => {
  expect(describeSheetRemoval({ ...ITEM, ...changes })).toMatch(pattern);
});

test('a removal counts the other items that leave the same sheet', () => {
  const sibling = { ...ITEM, id: 'lamp' };
  const unrelatedItem = { ...sibling, sheetId: 'sheet-8' };
  expect(describeSheetRemoval(ITEM, [ITEM, sibling])).toMatch(/closes/);
  expect(describeSheetRemoval(ITEM, [ITEM, unrelatedItem])).not.toMatch(
    /closes/,
  );
});
