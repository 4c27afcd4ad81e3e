import { checkInItems } from '../../../src/api/carts/cartCommits';
import { exportHistory } from '../../../src/api/data/dataExports';
import { getItem, restoreItem, retireItem } from '../../../src/api/items/items';
import {
  changeBorrower,
  changeCondition,
  changeDueDate,
  markItemLost,
  undoLoss,
} from '../../../src/api/loans/corrections';
import { listUndoableItems, undoCommit } from '../../../src/api/loans/undo';
import {
  acceptTags,
  addReturnRow,
  checkInTags,
  checkOutTags,
  createSeededContext,
  getItemId,
  getStatuses,
  queryRows,
  seedSheet,
} from '../../support/operations';
import {
  expectRefusal,
  getCartTags,
  getHistory,
  getTags,
} from '../support/queries';

let context;
let itemId;

beforeEach(async () => {
  context = await createSeededContext(['A', 'B', 'C']);
  itemId = getItemId(context, 'A');
});

async function exportRecords() {
  await exportHistory(context);
  return JSON.parse(context.services.share.sharedFiles.at(-1).text);
}

describe('undo', () => {
  test.each([
    ['lent again', () => checkOutTags(context, ['A']), /Item A.* again since/],
    [
      'reserved',
      () => seedSheet(context, 'pending', ['A']),
      /Item A.* is pending.*Take it off/,
    ],
    [
      'retired',
      () => retireItem(context, itemId),
      /Item A.* is retired.*Restore/,
    ],
  ])(
    'of a check-in is refused after the item was %s, and still applies to the others',
    async (change, changeItem, messagePattern) => {
      await checkOutTags(context, ['A', 'B']);
      const { commitId } = await checkInTags(context, ['A', 'B']);
      const [checkin] = await getHistory(context, 'A');
      await changeItem();

      await expectRefusal(
        context,
        () => undoCommit(context, { commitId }),
        messagePattern,
      );
      // Undo stays on the newest record, so that its refusal can be read.
      const { undoableTransactionId } = await getItem(context, itemId);
      expect(undoableTransactionId === checkin.id).toBe(
        change !== 'lent again',
      );
      expect(getTags(await listUndoableItems(context, commitId))).toEqual([
        'B',
      ]);
    },
  );

  test('of a handover restores the first loan exactly', async () => {
    await changeCondition(context, {
      itemId,
      condition: 'damaged',
      note: 'Dented',
    });
    await checkOutTags(context, ['A'], {
      borrower: 'Ana',
      locationText: 'Dock',
    });
    const firstLoan = await getItem(context, itemId);
    await addReturnRow(context, 'A', 'missing_part', 'No strap');
    await acceptTags(context, ['A']);

    await undoCommit(
      context,
      await checkOutTags(context, ['B'], { dueDate: '2027-03-01' }),
    );
    expect(await getItem(context, itemId)).toEqual(firstLoan);
    expect(getStatuses(context, ['B'])).toEqual(['available']);
    expect(await exportRecords()).toMatchObject([{ borrower: 'Ana' }]);
  });

  test('of a check-in keeps a condition that was reported after it', async () => {
    const report = { condition: 'damaged', conditionNote: 'Cracked screen' };
    await checkOutTags(context, ['A']);
    const checkin = await checkInTags(context, ['A']);
    await changeCondition(context, {
      itemId,
      condition: 'damaged',
      note: 'Cracked screen',
    });
    await undoCommit(context, checkin);
    expect(await getItem(context, itemId)).toMatchObject(report);

    await addReturnRow(context, 'A', 'missing_part', 'No strap');
    await undoCommit(context, await checkInItems(context));
    await markItemLost(context, { itemId });
    await undoLoss(context, itemId);
    expect(await getItem(context, itemId)).toMatchObject(report);
  });

  test('of a check-in drops its note, also after a report without one', async () => {
    await checkOutTags(context, ['A']);
    const checkin = await checkInTags(context, ['A']);
    await changeCondition(context, { itemId, condition: 'damaged' });
    await undoCommit(context, checkin);
    await addReturnRow(context, 'A', 'damaged', 'Meant for another item');
    await undoCommit(context, await checkInItems(context));
    expect(await getItem(context, itemId)).toMatchObject({
      condition: 'damaged',
      conditionNote: null,
    });
  });

  test('goes back one commit at a time, once each', async () => {
    const checkout = await checkOutTags(context, ['A']);
    const checkin = await checkInTags(context, ['A']);
    await expectRefusal(
      context,
      () => undoCommit(context, checkout),
      /later record/,
    );
    await undoCommit(context, checkin);
    await expectRefusal(
      context,
      () => undoCommit(context, checkin),
      /already been undone/,
    );
    await undoCommit(context, checkout);
    expect(await exportRecords()).toEqual([]);
  });

  test("of one item of a sheet's check-out keeps the sheet and the other loans", async () => {
    await seedSheet(context, 'fulfilled', ['A', 'B']);
    await addReturnRow(context, 'A', 'damaged');
    const sheets = queryRows(context, 'SELECT * FROM approval_sheets');
    const [{ commitId }] = await getHistory(context, 'A');
    await undoCommit(context, { commitId, itemIds: [itemId] });
    expect(getStatuses(context, ['A', 'B'])).toEqual([
      'available',
      'checked_out',
    ]);
    expect(queryRows(context, 'SELECT * FROM approval_sheets')).toEqual(sheets);
    expect(await getCartTags(context, 'check_in')).toEqual([]);
  });
});

test('the export has current values, and the earlier ones as changes', async () => {
  await checkOutTags(context, ['A'], { borrower: 'Wrokshop' });
  context.services.clock.setTime('2027-01-24T10:00');
  await changeDueDate(context, { itemId, dueDate: '2027-02-01' });
  await changeDueDate(context, { itemId, dueDate: '2027-02-01' });
  await changeBorrower(context, { itemId, borrower: 'Workshop' });
  const at = '2027-01-24T09:00:00.000Z';
  expect(await exportRecords()).toMatchObject([
    {
      borrower: 'Workshop',
      dueAt: '2027-02-01T23:59:59+01:00',
      changes: [
        {
          at,
          field: 'dueAt',
          from: '2027-01-14T23:59:59+01:00',
          to: '2027-02-01T23:59:59+01:00',
        },
        { at, field: 'borrower', from: 'Wrokshop', to: 'Workshop' },
      ],
    },
  ]);
});

test('a change for the whole check-out skips an item that now has another borrower', async () => {
  await checkOutTags(context, ['A', 'B', 'C']);
  await changeBorrower(context, {
    itemId: getItemId(context, 'C'),
    borrower: 'Ana',
  });
  expect(
    await changeDueDate(context, {
      itemId,
      dueDate: '2027-02-01',
      isWholeCheckout: true,
    }),
  ).toBe(2);
});

describe('a loss', () => {
  beforeEach(() => checkOutTags(context, ['A']));

  test('is exported on its check-out, also after the item is found', async () => {
    await markItemLost(context, { itemId });
    await restoreItem(context, itemId);
    expect(await exportRecords()).toMatchObject([
      { type: 'check_out', lostAt: '2027-01-07T09:00:00.000Z' },
    ]);
    expect(await getItem(context, itemId)).toMatchObject({
      lostBy: null,
      undoableTransactionId: null,
    });
  });

  test('that is undone restores the loan unchanged', async () => {
    const loan = await getItem(context, itemId);
    await markItemLost(context, { itemId });
    await undoLoss(context, itemId);
    expect(await getItem(context, itemId)).toEqual(loan);
    expect(await exportRecords()).toMatchObject([{ lostAt: null }]);
  });

  test('of a whole check-out leaves the loans of another', async () => {
    await checkOutTags(context, ['B', 'C']);
    await markItemLost(context, {
      itemId: getItemId(context, 'B'),
      isWholeCheckout: true,
    });
    expect(getStatuses(context, ['A', 'B', 'C'])).toEqual([
      'checked_out',
      'retired',
      'retired',
    ]);
  });

  test('allows no change of condition, which its undo would discard', async () => {
    await markItemLost(context, { itemId });
    await expectRefusal(
      context,
      () => changeCondition(context, { itemId, condition: 'damaged' }),
      /is lost.* Restore it first/,
    );
  });

  test('cannot be undone on an item that was found and then retired', async () => {
    await markItemLost(context, { itemId });
    await restoreItem(context, itemId);
    await retireItem(context, itemId);
    await expectRefusal(context, () => undoLoss(context, itemId), /is retired/);
  });
});

test('a defect keeps its note through a loan, until another report replaces it', async () => {
  const getNote = async () => (await getItem(context, itemId)).conditionNote;
  await changeCondition(context, {
    itemId,
    condition: 'damaged',
    note: 'Dented',
  });
  await checkOutTags(context, ['A']);
  await checkInTags(context, ['A']);
  expect(await getNote()).toBe('Dented');
  await checkOutTags(context, ['A']);
  await addReturnRow(context, 'A', 'missing_part');
  await checkInItems(context);
  expect(await getNote()).toBeNull();
});

test.each([
  [
    'changeBorrower',
    () => changeBorrower(context, { itemId, borrower: 'Ana' }),
  ],
  ['markItemLost', () => markItemLost(context, { itemId })],
])('%s needs a loan', (_, runOperation) =>
  expectRefusal(context, runOperation, /is available/),
);

test.each([
  ['retireItem', () => retireItem(context, itemId), /Check in or Mark as lost/],
  [
    'changeCondition',
    () => changeCondition(context, { itemId, condition: 'ok' }),
    /when you check the item in/,
  ],
])(
  '%s on a lent item names the next step',
  async (_, runOperation, messagePattern) => {
    await checkOutTags(context, ['A']);
    await expectRefusal(context, runOperation, messagePattern);
  },
);
