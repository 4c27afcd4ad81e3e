import { saveItem } from '../../../src/api/items/items';
import { discardDraftSheet } from '../../../src/api/sheets/draftSheets';
import {
  createRequest,
  exportRequests,
} from '../../../src/api/sheets/sheetExports';
import { getSheet } from '../../../src/api/sheets/sheetLists';
import {
  createSeededContext,
  DEFAULT_DETAILS,
  getItemId,
  getStatuses,
  queryRows,
  scanTags,
  seedSheet,
} from '../../support/operations';
import { takeSharedFiles } from '../support/files';
import { expectRefusal, getCartTags } from '../support/queries';

let context;

beforeEach(async () => {
  context = await createSeededContext([...'ABC']);
  await seedSheet(context, 'rejected', ['C']);
  await discardDraftSheet(context, await seedSheet(context, 'draft', ['C']));
  await scanTags(context, 'check_out', ['B', 'A']);
});

test('the cart is submitted and shared as the file that a later export gives', async () => {
  const { sheetId, ...result } = await createRequest(context, {
    ...DEFAULT_DETAILS,
    borrower: 'field  TEAM b',
  });

  expect(result).toEqual({
    number: 'SH-0003',
    isExported: true,
    isCancelled: false,
  });
  expect((await getSheet(context, sheetId)).exportedItemCount).toBe(2);
  expect(getStatuses(context, ['A', 'B'])).toEqual(['pending', 'pending']);
  expect(await getCartTags(context)).toEqual([]);
  const createdFiles = takeSharedFiles(context);
  expect(createdFiles[0].text).toContain('"borrower": "Field team B"');
  await exportRequests(context, { layout: 'separate' });
  expect(takeSharedFiles(context)).toEqual(createdFiles);
});

test('a failed write creates no sheet and keeps the cart', async () => {
  context.services.files.writeError = new Error('ENOSPC');
  await expectRefusal(
    context,
    () => createRequest(context, DEFAULT_DETAILS),
    /couldn't be written/,
  );
  expect(await getCartTags(context)).toEqual(['B', 'A']);
});

test.each([
  ['a scan', () => scanTags(context, 'check_out', ['C'])],
  [
    'a rename',
    () =>
      saveItem(context, {
        itemId: getItemId(context, 'A'),
        values: { name: 'Saw', assetTag: 'A' },
      }),
  ],
])(
  '%s during the write is not blocked, and the stale file is not shared',
  async (description, changeRecords) => {
    const { files } = context.services;
    files.writeFile = async () => {
      await changeRecords();
      return '/cache/SH-0003.json';
    };

    await expect(createRequest(context, DEFAULT_DETAILS)).rejects.toMatchObject(
      {
        userMessage: expect.stringMatching(/The cart changed/),
      },
    );

    expect(takeSharedFiles(context)).toEqual([]);
    expect(queryRows(context, 'SELECT state FROM approval_sheets')).toEqual([
      { state: 'rejected' },
    ]);
    expect((await getCartTags(context)).slice(0, 2)).toEqual(['B', 'A']);
  },
);

test.each([
  ['cannot open', { shareError: new Error('No activity'), isCancelled: false }],
  ['is cancelled', { isCancelled: true }],
])(
  'the sheet is kept, not exported, when the share sheet %s',
  async (description, shareState) => {
    Object.assign(context.services.share, shareState);
    const { sheetId, ...result } = await createRequest(
      context,
      DEFAULT_DETAILS,
    );

    expect(result).toMatchObject({
      isExported: false,
      isCancelled: shareState.isCancelled,
    });
    expect(await getSheet(context, sheetId)).toMatchObject({
      state: 'pending',
      exportedAt: null,
    });
  },
);
