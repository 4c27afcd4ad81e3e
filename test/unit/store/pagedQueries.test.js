import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { PAGE_SIZE } from '../../../src/config/limits';
import { startRuntime } from '../../../src/store/runtime';
import { useItemsInfiniteQuery } from '../../../src/store/subjects/itemLists';
import { useItemHistoryInfiniteQuery } from '../../../src/store/subjects/items';
import { useSheetsInfiniteQuery } from '../../../src/store/subjects/sheets';
import { runInApp } from '../../support/app';
import {
  checkOutTags,
  createTags,
  createTestContext,
  getItemId,
  queryRows,
  seedItems,
  seedSheet,
} from '../../support/operations';

const STORED_ROW_COUNT = 5010;

/** Copies the only row of `table` until it has STORED_ROW_COUNT. */
function duplicateRow(context, table) {
  const [row] = queryRows(context, `SELECT * FROM ${table}`);
  const columns = Object.keys(row).filter(
    name => !['id', 'sequence'].includes(name),
  );
  queryRows(
    context,
    `WITH RECURSIVE copies (number) AS (
        SELECT 2 UNION ALL SELECT number + 1 FROM copies WHERE number < ?)
      INSERT INTO ${table} (id, ${columns})
      SELECT 'copy-' || number, ${columns} FROM ${table}, copies`,
    [STORED_ROW_COUNT],
  );
}

async function seedHistory(context) {
  await seedItems(context, ['LAP-0001']);
  await checkOutTags(context, ['LAP-0001']);
  duplicateRow(context, 'item_transactions');
  return { itemId: getItemId(context, 'LAP-0001') };
}

async function seedInventory(context, itemCount = STORED_ROW_COUNT) {
  await seedItems(context, createTags(itemCount));
  return { filter: 'all', search: '' };
}

async function seedSheets(context) {
  await seedItems(context, ['LAP-0001']);
  await seedSheet(context, 'rejected', ['LAP-0001']);
  duplicateRow(context, 'approval_sheets');
}

/** Subscribes to `useQuery` with the argument that `seedRecords` returns. */
async function openList(useQuery, seedRecords) {
  const context = await createTestContext();
  const { appState, databaseFile } = context.services;
  const argument = await seedRecords(context);
  jest.useFakeTimers();
  const { store, operations } = await startRuntime(context.services);
  const { result } = renderHook(() => useQuery(argument), {
    wrapper: props => <Provider store={store} {...props} />,
  });
  await runInApp(() => {});

  const list = {
    operations,
    getRows: () => result.current.data.pages.flatMap(page => page.rows),

    async loadRows(rowCount) {
      while (result.current.hasNextPage && list.getRows().length < rowCount) {
        const previousRowCount = list.getRows().length;
        await runInApp(result.current.fetchNextPage);
        expect(list.getRows().length).toBeGreaterThan(previousRowCount);
        expect(list.getRows().length).toBeLessThanOrEqual(STORED_ROW_COUNT);
      }
    },

    async countForegroundStatements() {
      const startCount = databaseFile.callCount;
      await runInApp(appState.emitForeground);
      return databaseFile.callCount - startCount;
    },
  };
  // The first refresh also writes the reminders.
  await list.countForegroundStatements();
  return list;
}

test.each([
  ['history', useItemHistoryInfiniteQuery, seedHistory],
  ['inventory', useItemsInfiniteQuery, seedInventory],
  ['sheet', useSheetsInfiniteQuery, seedSheets],
])(
  'a refresh of 5,000 %s rows keeps them all and runs as many statements as for 200',
  async (_, useQuery, seedRecords) => {
    const list = await openList(useQuery, seedRecords);
    await list.loadRows(200);
    const expectedStatementCount = await list.countForegroundStatements();
    await list.loadRows(5000);
    const expectedRows = list.getRows();

    expect(await list.countForegroundStatements()).toBe(expectedStatementCount);

    expect(expectedRows).toHaveLength(5000);
    expect(list.getRows()).toEqual(expectedRows);
    await list.loadRows(Infinity);
    expect(list.getRows()).toHaveLength(STORED_ROW_COUNT);
    expect(new Set(list.getRows().map(row => row.id)).size).toBe(
      STORED_ROW_COUNT,
    );
  },
);

test('a list that is scrolled to its end keeps its last row when a row is added above', async () => {
  const itemCount = 2 * PAGE_SIZE + 5;
  const list = await openList(useItemsInfiniteQuery, context =>
    seedInventory(context, itemCount),
  );
  await list.loadRows(Infinity);

  await runInApp(() =>
    list.operations.saveItem({
      values: { name: 'Amplifier', assetTag: 'AMP-1' },
    }),
  );

  expect(list.getRows().map(row => row.assetTag)).toEqual([
    'AMP-1',
    ...createTags(itemCount),
  ]);
});
