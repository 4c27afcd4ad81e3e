import { getSheetCounts, listSheets } from '../../../src/api/sheets/sheetLists';
import { VERSION_1 } from '../../../src/db/migrations/version1';
import { insertRows } from '../../../src/db/statements';
import { getProgressRemark } from '../../../src/domain/sheetLabels';
import { getDisplayState } from '../../../src/domain/sheetState';
import { createFakeDatabaseFile } from '../../fakes/database';
import { createTestContext, SIGN_OFF } from '../../support/operations';
import { readAllPages } from '../support/queries';

const TIMESTAMP = '2027-01-07T08:00:00.000Z';
const SIGNED_COLUMNS = {
  state: 'approved',
  approver_name: SIGN_OFF.approverName,
  signature_png: SIGN_OFF.signaturePng,
  signed_at: TIMESTAMP,
};

/** Migrates a version 1 database that holds one sheet of `rowCount` rows. */
async function migrateSheet(columns, rowCount) {
  const databaseFile = createFakeDatabaseFile();
  const { execute, close } = await databaseFile.openDatabase();
  for (const sql of [...VERSION_1, 'PRAGMA user_version = 1']) {
    await execute(sql, []);
  }
  await insertRows(execute, 'approval_sheets', [
    {
      id: 'sheet',
      borrower: 'Ana',
      due_date: '2027-01-14',
      created_at: TIMESTAMP,
      ...columns,
    },
  ]);
  await insertRows(
    execute,
    'sheet_items',
    Array.from({ length: rowCount }, (_, index) => ({
      sheet_id: 'sheet',
      item_id: `item-${index}`,
      item_name: 'Tripod',
      asset_tag: `TRI-${index}`,
    })),
  );
  await close();
  return createTestContext({ databaseFile });
}

test.each([
  ['withdrawn', { state: 'rejected' }, 0, /last item was taken off/],
  ['rejected', { state: 'rejected' }, 2, /^$/],
  ['released', SIGNED_COLUMNS, 1, /Reserves no items/],
  [
    'released',
    { ...SIGNED_COLUMNS, released_at: TIMESTAMP },
    1,
    /released today/,
  ],
  ['pending', { state: 'pending' }, 2, /Not exported yet/],
  [
    'pending',
    { state: 'pending', exported_at: TIMESTAMP },
    2,
    /^Exported today/,
  ],
])(
  'version 1 sheet %# reads as %s',
  async (expectedState, columns, rowCount, remarkPattern) => {
    const context = await migrateSheet(columns, rowCount);
    const [sheet] = await readAllPages(context, listSheets);

    expect(getDisplayState(sheet)).toBe(expectedState);
    expect(getProgressRemark(sheet, '2027-01-07')?.text ?? '').toMatch(
      remarkPattern,
    );
    expect(await getSheetCounts(context)).toMatchObject({
      approved: 0,
      closed: expectedState === 'pending' ? 0 : 1,
    });
  },
);
