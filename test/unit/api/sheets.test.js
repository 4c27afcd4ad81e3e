import {
  approveSheet,
  fulfillSheet,
  rejectSheet,
  releaseSheet,
  removeSheetItems,
} from '../../../src/api/sheets/approvals';
import {
  discardDraftSheet,
  loadDraftIntoCart,
  submitSheet,
  updateDraftSheet,
} from '../../../src/api/sheets/draftSheets';
import { getItem, restoreItem, retireItem } from '../../../src/api/items/items';
import { shareSheetPdf } from '../../../src/api/sheets/sheetExports';
import { getSheet } from '../../../src/api/sheets/sheetLists';
import { MAX_SIGNATURE_LENGTH } from '../../../src/domain/signatures';
import {
  checkOutTags,
  createSeededContext,
  DEFAULT_DETAILS,
  getItemId,
  getStatuses,
  scanTags,
  seedSheet,
  SIGN_OFF,
  signSheet,
} from '../../support/operations';
import { expectRefusal, getHistory, getTags } from '../support/queries';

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
    reject: sheetId => rejectSheet(context, { sheetId }),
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
    await rejectSheet(context, { sheetId });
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
      () =>
        rejectSheet(context, {
          sheetId,
          values: { rejectionReason: 'x'.repeat(201) },
        }),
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
