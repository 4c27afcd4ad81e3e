import {
  approveSheet,
  fulfillSheet,
  rejectSheet,
  releaseSheet,
  removeSheetItems,
} from '../../../src/api/sheets/approvals';
import {
  createDraftSheet,
  discardDraftSheet,
  loadDraftIntoCart,
  submitSheet,
  updateDraftSheet,
} from '../../../src/api/sheets/draftSheets';
import { getItem, restoreItem, retireItem } from '../../../src/api/items/items';
import {
  createRequest,
  shareSheetPdf,
} from '../../../src/api/sheets/sheetExports';
import {
  getSheet,
  getSheetCounts,
  listSheets,
} from '../../../src/api/sheets/sheetLists';
import {
  getDueDateRemark,
  listRowRemarks,
} from '../../../src/domain/sheetLabels';
import { MAX_SIGNATURE_LENGTH } from '../../../src/domain/signatures';
import { mapValues } from '../../../src/utils/objects';
import {
  checkOutTags,
  createSeededContext,
  createTags,
  DEFAULT_DETAILS,
  getItemId,
  getStatuses,
  queryRows,
  scanTags,
  seedItems,
  seedSheet,
  SIGN_OFF,
  signSheet,
} from '../../support/operations';
import {
  expectRefusal,
  getHistory,
  getTags,
  readAllPages,
} from '../support/queries';

let context;
let itemId;

beforeEach(async () => {
  context = await createSeededContext(['A', 'B', 'C']);
  itemId = getItemId(context, 'B');
});

describe('state transitions', () => {
  const ACTIONS = {
    load: sheetId => loadDraftIntoCart(context, sheetId),
    update: sheetId =>
      updateDraftSheet(context, { sheetId, values: DEFAULT_DETAILS }),
    discard: sheetId => discardDraftSheet(context, sheetId),
    remove: sheetId =>
      removeSheetItems(context, { sheetId, itemIds: [itemId] }),
    submit: sheetId => submitSheet(context, sheetId),
    approve: sheetId => signSheet(context, sheetId),
    reject: sheetId => rejectSheet(context, sheetId),
    fulfill: sheetId => fulfillSheet(context, { sheetId }),
    release: sheetId => releaseSheet(context, sheetId),
    print: sheetId => shareSheetPdf(context, sheetId),
  };

  test.each([
    ['draft', ['load', 'update', 'discard', 'remove', 'submit']],
    ['pending', ['remove', 'approve', 'reject']],
    ['approved', ['fulfill', 'release', 'print']],
    ['released', ['print']],
    ['fulfilled', ['print']],
    ['rejected', []],
  ])(
    'a sheet that is %s refuses every action but %j',
    async (state, allowedActions) => {
      const sheetId = await seedSheet(context, state, ['A', 'B']);
      await scanTags(context, 'draft', ['C']);
      for (const [name, runAction] of Object.entries(ACTIONS)) {
        if (!allowedActions.includes(name)) {
          await expectRefusal(context, () => runAction(sheetId), /SH-0001 is/);
        }
      }
    },
  );
});

describe('drafts', () => {
  test('items stay available until Submit reserves them', async () => {
    const sheetId = await seedSheet(context, 'draft', ['A', 'B']);
    expect(getStatuses(context, ['A', 'B'])).toEqual([
      'available',
      'available',
    ]);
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
    expect(getStatuses(context, ['A', 'B'])).toEqual([
      'pending',
      'checked_out',
    ]);
  });

  test('the number of a discarded draft is not reused', async () => {
    const discardedId = await seedSheet(context, 'draft', ['A']);
    await discardDraftSheet(context, discardedId);
    expect(await getSheet(context, discardedId)).toBeNull();
    expect(
      (await getSheet(context, await seedSheet(context, 'draft', ['A'])))
        .number,
    ).toBe('SH-0002');
  });
});

describe('a pending sheet of A and B', () => {
  let sheetId;

  beforeEach(async () => {
    sheetId = await seedSheet(context, 'pending', ['A', 'B']);
  });

  test.each([
    ['no signature', { signaturePng: null }, /signature is required/],
    ['an empty signature', { signaturePng: '' }, /signature is required/],
    ['an invalid signature', { signaturePng: 'not a PNG' }, /sign again/],
    [
      'an oversized signature',
      {
        borrowerSignaturePng: 'iVBORw0KGgo'.padEnd(
          MAX_SIGNATURE_LENGTH + 1,
          'A',
        ),
      },
      /sign again/,
    ],
    ['a blank name', { approverName: ' ' }, /approver's name/],
  ])('is not approved with %s', (description, changes, messagePattern) =>
    expectRefusal(
      context,
      () =>
        approveSheet(context, { sheetId, values: { ...SIGN_OFF, ...changes } }),
      messagePattern,
    ),
  );

  test('stores the sign-off and keeps its items reserved when approved', async () => {
    await signSheet(context, sheetId);
    expect(await getSheet(context, sheetId)).toMatchObject({
      ...SIGN_OFF,
      state: 'approved',
      signedAt: '2027-01-07T09:00:00.000Z',
    });
    expect(getStatuses(context, ['A', 'B'])).toEqual(['pending', 'pending']);
  });

  test('frees A but not a retired B when rejected', async () => {
    await retireItem(context, itemId);
    await rejectSheet(context, sheetId);
    expect(getStatuses(context, ['A', 'B'])).toEqual(['available', 'retired']);
  });

  test('loses a removed row, but is withdrawn with its last one', async () => {
    await removeSheetItems(context, { sheetId, itemIds: [itemId] });
    expect(await getSheet(context, sheetId)).toMatchObject({
      state: 'pending',
      items: [{ assetTag: 'A' }],
    });

    await retireItem(context, getItemId(context, 'A'));
    expect(await getSheet(context, sheetId)).toMatchObject({
      state: 'rejected',
      isWithdrawn: 1,
      rejectedAt: null,
      items: [{ assetTag: 'A' }],
    });
  });

  test('keeps both rows when they are removed together, and frees them for another sheet', async () => {
    const itemIds = [getItemId(context, 'A'), itemId];
    await removeSheetItems(context, { sheetId, itemIds });
    await seedSheet(context, 'pending', ['A', 'B']);
    expect(await getSheet(context, sheetId)).toMatchObject({
      isWithdrawn: 1,
      itemCount: 2,
      assignedCount: 0,
    });
  });

  test('is not rejected with a reason over the limit', () =>
    expectRefusal(
      context,
      () => rejectSheet(context, sheetId, { rejectionReason: 'x'.repeat(201) }),
      /reason can be at most 200/,
    ));
});

describe('an approved sheet of A and B', () => {
  let sheetId;

  beforeEach(async () => {
    sheetId = await seedSheet(context, 'approved', ['A', 'B']);
  });

  async function lendItemElsewhere() {
    await retireItem(context, itemId);
    await restoreItem(context, itemId);
    await checkOutTags(context, ['B'], {
      borrower: 'Ana',
      dueDate: '2027-03-01',
    });
    return getItem(context, itemId);
  }

  test('is released without touching a later loan of B or what was signed', async () => {
    const lentItem = await lendItemElsewhere();
    await releaseSheet(context, sheetId);
    expect(getStatuses(context, ['A'])).toEqual(['available']);
    expect(await getItem(context, itemId)).toEqual(lentItem);
    const sheet = await getSheet(context, sheetId);
    expect(sheet).toMatchObject({
      ...SIGN_OFF,
      state: 'approved',
      releasedAt: expect.any(String),
    });
    expect(getTags(sheet.items)).toEqual(['A', 'B']);
  });

  test('is fulfilled without touching a later loan of B, which it names', async () => {
    const lentItem = await lendItemElsewhere();
    expect(await fulfillSheet(context, { sheetId })).toMatchObject({
      loanCount: 1,
      skippedItems: [{ name: 'Item B' }],
    });
    expect(await getItem(context, itemId)).toEqual(lentItem);
    expect(getStatuses(context, ['A'])).toEqual(['checked_out']);
  });

  test('needs a new due date once its own has passed, and keeps the signed one', async () => {
    context.services.clock.setTime('2027-01-15T00:00');
    const error = await expectRefusal(
      context,
      () => fulfillSheet(context, { sheetId }),
      /due date/,
    );
    expect(error.details.field).toBe('dueDate');
    await fulfillSheet(context, { sheetId, dueDate: '2027-01-22' });
    expect(await getHistory(context, 'A')).toMatchObject([
      { dueDate: '2027-01-22', sheetNumber: 'SH-0001' },
    ]);
    expect((await getSheet(context, sheetId)).dueDate).toBe('2027-01-14');
  });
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
    [itemId],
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
