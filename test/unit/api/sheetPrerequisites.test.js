import { retireItem } from '../../../src/api/items/items';
import {
  createDraftSheet,
  loadDraftIntoCart,
  updateDraftSheet,
} from '../../../src/api/sheets/draftSheets';
import {
  createRequest,
  exportRequests,
} from '../../../src/api/sheets/sheetExports';
import { getSheet } from '../../../src/api/sheets/sheetLists';
import { getProgressRemark } from '../../../src/domain/sheetLabels';
import { getDisplayState } from '../../../src/domain/sheetState';
import {
  acceptTags,
  checkOutTags,
  createSeededContext,
  DEFAULT_DETAILS,
  getItemId,
  getStatuses,
  seedSheet,
  signSheet,
} from '../../support/operations';
import { takeSharedFiles } from '../support/files';
import { expectRefusal, getHistory, getTags } from '../support/queries';

const DETAILS = { ...DEFAULT_DETAILS, borrower: 'Media club' };
const CART_TAGS = ['LENT', 'FREE', 'TAKEN'];

let context;
let sourceSheetId;

beforeEach(async () => {
  context = await createSeededContext([...CART_TAGS, 'KEPT']);
  await checkOutTags(context, ['LENT']);
  sourceSheetId = await seedSheet(context, 'pending', ['TAKEN', 'KEPT']);
  await exportRequests(context);
  takeSharedFiles(context);
});

async function expectPrerequisitesApplied(expectedStatus) {
  const sourceSheet = await getSheet(context, sourceSheetId);
  expect(getTags(sourceSheet.items)).toEqual(['KEPT']);
  expect(getProgressRemark(sourceSheet).text).toBe('Changed since export');
  expect(await getHistory(context, 'LENT')).toMatchObject([
    { type: 'check_in', borrower: 'Field team B' },
    { type: 'check_out' },
  ]);
  expect(getStatuses(context, CART_TAGS)).toEqual(
    CART_TAGS.map(() => expectedStatus),
  );
}

describe('a cart with a handover and a row from a pending sheet', () => {
  beforeEach(() => acceptTags(context, CART_TAGS));

  test('becomes a draft whose items are available', async () => {
    const sheetId = await createDraftSheet(context, DETAILS);

    await expectPrerequisitesApplied('available');
    expect((await getSheet(context, sheetId)).assignedCount).toBe(3);
  });

  test('becomes a request whose file holds the committed rows', async () => {
    const { sheetId } = await createRequest(context, DETAILS);

    await expectPrerequisitesApplied('pending');
    const files = takeSharedFiles(context);
    expect(JSON.parse(files[0].text)).toEqual({
      type: 'checkout_request',
      sheet: 'SH-0002',
      borrower: 'Media club',
      due: '2027-01-14',
      items: ['FREE', 'LENT', 'TAKEN'].map(assetTag => ({
        assetTag,
        name: `Item ${assetTag}`,
      })),
    });
    await exportRequests(context, { sheetIds: [sheetId], layout: 'separate' });
    expect(takeSharedFiles(context)).toEqual(files);
  });

  test('withdraws the pending sheet when a request takes all of its rows', async () => {
    await acceptTags(context, ['KEPT']);

    const { sheetId } = await createRequest(context, DETAILS);

    const sourceSheet = await getSheet(context, sourceSheetId);
    expect(getDisplayState(sourceSheet)).toBe('withdrawn');
    expect(getTags(sourceSheet.items)).toEqual(['TAKEN', 'KEPT']);
    expect((await getSheet(context, sheetId)).assignedCount).toBe(4);
  });

  test('keeps the loan and the pending sheet when the request cannot be written', async () => {
    context.services.files.writeError = new Error('ENOSPC');

    await expectRefusal(
      context,
      () => createRequest(context, DETAILS),
      /couldn't be written/,
    );
  });

  describe.each([
    ['a draft', createDraftSheet],
    ['a request', createRequest],
  ])('does not become %s, and changes nothing,', (_, createSheet) => {
    test.each([
      [
        'the pending sheet is signed',
        () => signSheet(context, sourceSheetId),
        /Item TAKEN.*SH-0001/,
      ],
      [
        'another row is retired',
        () => retireItem(context, getItemId(context, 'FREE')),
        /Item FREE.* is retired/,
      ],
    ])('once %s', async (description, changeRecords, messagePattern) => {
      await changeRecords();

      await expectRefusal(
        context,
        () => createSheet(context, DETAILS),
        messagePattern,
      );
      expect(takeSharedFiles(context)).toEqual([]);
    });
  });
});

test('an edited draft applies its marked rows only when it is saved', async () => {
  const sheetId = await seedSheet(context, 'draft', ['FREE']);
  await loadDraftIntoCart(context, sheetId);

  await acceptTags(context, ['LENT', 'TAKEN'], 'draft');
  expect(getStatuses(context, ['LENT', 'TAKEN'])).toEqual([
    'checked_out',
    'pending',
  ]);
  await updateDraftSheet(context, { sheetId, values: DETAILS });

  await expectPrerequisitesApplied('available');
  expect((await getSheet(context, sheetId)).assignedCount).toBe(3);
});
