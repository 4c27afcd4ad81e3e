import { approveSheet, fulfillSheet } from '../../../src/api/sheets/approvals';
import { exportHistory } from '../../../src/api/data/dataExports';
import { deleteItem, retireItem, saveItem } from '../../../src/api/items/items';
import { shareSheetPdf } from '../../../src/api/sheets/sheetExports';
import { getSheet } from '../../../src/api/sheets/sheetLists';
import { formatItemLabel } from '../../../src/domain/itemStatus';
import {
  checkInTags,
  createSeededContext,
  createTags,
  getItemId,
  seedSheet,
  SIGN_OFF,
} from '../../support/operations';
import { takeSharedFiles } from '../support/files';
import { expectRefusal } from '../support/queries';

test('the PDF has every detail, row and signature, with all text escaped', async () => {
  const tags = createTags(60).map(tag => `<${tag}>`);
  const context = await createSeededContext(
    tags.map(assetTag => ({ assetTag, name: 'Cable <3m> & "spare"' })),
  );
  const sheetId = await seedSheet(context, 'pending', tags, {
    borrower: '王小明 / محمد / Zoë',
    purpose: '<b>Survey</b>',
    locationText: 'Dock <2>',
  });
  const borrowerSignaturePng = 'iVBORw0KGgoBBBB=';
  await approveSheet(context, {
    sheetId,
    values: { ...SIGN_OFF, approverName: 'R&D <lead>', borrowerSignaturePng },
  });
  await shareSheetPdf(context, sheetId);

  const [{ text, ...file }] = takeSharedFiles(context);
  expect(file).toEqual({
    fileName: 'SH-0001.pdf',
    mimeType: 'application/pdf',
  });
  const expectedFragments = [
    'SH-0001',
    '王小明 / محمد / Zoë',
    '&lt;b&gt;Survey&lt;/b&gt;',
    'Dock &lt;2&gt;',
    'R&amp;D &lt;lead&gt;',
    `data:image/png;base64,${SIGN_OFF.signaturePng}`,
    `data:image/png;base64,${borrowerSignaturePng}`,
    ...createTags(60).map(tag => `&lt;${tag}&gt;`),
  ];
  expect(
    expectedFragments.filter(fragment => !text.includes(fragment)),
  ).toEqual([]);
  expect(text.match(/Cable &lt;3m&gt; &amp; &quot;spare&quot;/g)).toHaveLength(
    60,
  );
  expect(text).toMatch(/Due date.*14.*2027.*Signed.*7.*2027.*10:00/);
});

test('the PDF states a release, and its share names the sheet', async () => {
  const context = await createSeededContext(['A']);
  await shareSheetPdf(context, await seedSheet(context, 'released', ['A']));

  expect(takeSharedFiles(context)[0].text).toMatch(
    /Released .*2027 10:00.*Nothing was checked out/,
  );
  expect(context.services.share.subjects).toEqual(['Approval sheet SH-0001']);
});

test('the PDF marks a row that did not go out, and gives both due dates', async () => {
  const context = await createSeededContext(['A', 'B']);
  const sheetId = await seedSheet(context, 'approved', ['A', 'B']);
  await retireItem(context, getItemId(context, 'B'));
  await fulfillSheet(context, { sheetId, dueDate: '2027-01-25' });
  await shareSheetPdf(context, sheetId);

  const [{ text }] = takeSharedFiles(context);
  expect(text).toMatch(/Due date.*14.*Now due.*25.*1 of 2 checked out/);
  expect(text).toMatch(/Item B.*Not checked out/);
  expect(text).not.toMatch(/Item A.*Not checked out/);
});

test('renaming and deleting an item changes neither its sheet, its PDF nor the history', async () => {
  const context = await createSeededContext(['A']);
  const itemId = getItemId(context, 'A');
  const sheetId = await seedSheet(context, 'fulfilled', ['A']);
  await checkInTags(context, ['A']);
  async function readRecords() {
    await shareSheetPdf(context, sheetId);
    await exportHistory(context);
    return [
      (await getSheet(context, sheetId)).items.map(formatItemLabel).join(),
      ...takeSharedFiles(context).map(file => file.text),
    ];
  }
  const signedRecords = await readRecords();
  expect(signedRecords).toEqual(
    Array(3).fill(expect.stringContaining('Item A')),
  );

  await saveItem(context, { itemId, values: { name: 'Saw', assetTag: 'Z' } });
  await deleteItem(context, itemId);
  expect(await readRecords()).toEqual(signedRecords);
});

test('a PDF that cannot be written is an error, and nothing is shared', async () => {
  const context = await createSeededContext(['A']);
  const sheetId = await seedSheet(context, 'approved', ['A']);
  context.services.files.writeError = new Error('ENOSPC');
  await expectRefusal(
    context,
    () => shareSheetPdf(context, sheetId),
    /couldn't be written/,
  );
  expect(takeSharedFiles(context)).toEqual([]);
});
