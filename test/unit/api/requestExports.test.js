import Ajv from 'ajv';
import requestSchema from '../../../docs/checkout-request.schema.json';
import { discardDraftSheet } from '../../../src/api/sheets/draftSheets';
import { retireItem, saveItem } from '../../../src/api/items/items';
import { exportRequests } from '../../../src/api/sheets/sheetExports';
import { getPendingSheetIds } from '../../../src/api/sheets/sheetLists';
import {
  createSeededContext,
  createTags,
  getItemId,
  queryRows,
  seedItems,
  seedSheet,
} from '../../support/operations';
import { takeSharedFiles } from '../support/files';
import { expectRefusal } from '../support/queries';

const EXAMPLE_TEXT = `{
  "type": "checkout_request",
  "sheet": "SH-0007",
  "borrower": "Field team B",
  "due": "2025-09-12",
  "items": [
    {
      "assetTag": "LAP-0142",
      "name": "Laptop 14in"
    }
  ]
}`;
const EXAMPLE = JSON.parse(EXAMPLE_TEXT);
const validateFile = new Ajv().compile(requestSchema);

let context;

beforeEach(async () => {
  context = await createSeededContext([...'ABCDE', ...EXAMPLE.items]);
});

/** The shared files, each validated against the schema, with their `content`. */
function takeRequestFiles() {
  return takeSharedFiles(context).map(file => {
    const content = JSON.parse(file.text);
    validateFile(content);
    expect(validateFile.errors).toBeNull();
    expect(file.mimeType).toBe('application/json');
    return { ...file, content };
  });
}

async function exportFiles(options) {
  await exportRequests(context, options);
  return takeRequestFiles();
}

function getExportTimes() {
  return queryRows(
    context,
    'SELECT exported_at FROM approval_sheets ORDER BY sequence',
  ).map(row => row.exported_at);
}

async function seedSheets(states) {
  const sheetIds = [];
  for (const [index, state] of states.entries()) {
    sheetIds.push(await seedSheet(context, state, ['ABCDE'[index]]));
  }
  return sheetIds;
}

describe('the schema', () => {
  test('has the example, alone and in an array', () => {
    expect(requestSchema.examples).toEqual([EXAMPLE, [EXAMPLE]]);
  });

  test.each([
    { type: 'request' },
    { sheet: 'SH-7' },
    { borrower: undefined },
    { due: '2025-09-12T23:59:59Z' },
    { items: [] },
    { items: [{ assetTag: 142, name: 'Laptop' }] },
    { purpose: 'Survey' },
  ])('refuses the example with %p', changes => {
    const request = { ...EXAMPLE, ...changes };
    expect([validateFile(request), validateFile([request])]).toEqual([
      false,
      false,
    ]);
  });
});

describe('exporting', () => {
  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'the example sheet gives the example text in %s',
    async timeZone => {
      context.services.clock.setTime('2025-09-05T23:30');
      for (let index = 0; index < 6; index += 1) {
        await discardDraftSheet(
          context,
          await seedSheet(context, 'draft', ['A']),
        );
      }
      const sheetId = await seedSheet(context, 'pending', ['LAP-0142'], {
        dueDate: '2025-09-12',
      });
      setTimeZone(timeZone);
      expect(
        await exportFiles({ sheetIds: [sheetId], layout: 'separate' }),
      ).toMatchObject([{ fileName: 'SH-0007.json', text: EXAMPLE_TEXT }]);
    },
  );

  test('of five states only the pending sheet is exported, still as an array', async () => {
    const sheetIds = await seedSheets([
      'draft',
      'approved',
      'pending',
      'rejected',
      'fulfilled',
    ]);
    for (const options of [undefined, { sheetIds }]) {
      expect(await exportFiles(options)).toMatchObject([
        { fileName: 'pending-requests.json', content: [{ sheet: 'SH-0003' }] },
      ]);
    }
    expect(getExportTimes()).toEqual([
      null,
      null,
      '2027-01-07T09:00:00.000Z',
      null,
      null,
    ]);
  });

  test('a selection is in number order in both layouts, past SH-9999 too', async () => {
    await seedSheet(context, 'pending', ['E']);
    queryRows(
      context,
      "UPDATE sqlite_sequence SET seq = 9998 WHERE name = 'approval_sheets'",
    );
    const sheetIds = (await seedSheets(['pending', 'pending'])).reverse();
    const [arrayFile] = await exportFiles({ sheetIds });
    const separateFiles = await exportFiles({ sheetIds, layout: 'separate' });
    expect(separateFiles.map(file => file.fileName)).toEqual([
      'SH-9999.json',
      'SH-10000.json',
    ]);
    expect(separateFiles.map(file => file.content)).toEqual(arrayFile.content);
    expect(getExportTimes().map(Boolean)).toEqual([false, true, true]);
  });

  test('a second export has the same bytes, even after an item is renamed', async () => {
    await seedSheets(['pending']);
    const firstFiles = await exportFiles();
    await saveItem(context, {
      itemId: getItemId(context, 'A'),
      values: { name: 'Saw', assetTag: 'Z' },
    });
    context.services.clock.setTime('2027-02-01T00:00Z');
    expect(await exportFiles()).toEqual(firstFiles);
    expect(getExportTimes()).toEqual(['2027-02-01T00:00:00.000Z']);
  });

  test('non-Latin text, markup and 60 rows are intact and in scan order', async () => {
    const borrower = '王小明 / محمد / Zoë';
    const tags = createTags(60).reverse();
    const items = tags.map(assetTag => ({
      assetTag,
      name: 'Cable <3m> & "spare"',
    }));
    await seedItems(context, items);
    await seedSheet(context, 'pending', tags, { borrower });
    expect((await exportFiles())[0].content).toMatchObject([
      { borrower, items },
    ]);
  });

  test('with nothing pending, the refusal says why', async () => {
    await seedSheets(['draft']);
    await expectRefusal(context, exportFiles, /no pending sheets/);
  });

  test.each([
    ['files', 'writeError', /couldn't be written/],
    ['share', 'shareError', /share sheet couldn't open/],
  ])(
    '%s.%s is an error and leaves exportedAt unset',
    async (serviceName, errorName, messagePattern) => {
      await seedSheets(['pending']);
      context.services[serviceName][errorName] = new Error('Device failure');
      await expectRefusal(context, exportFiles, messagePattern);
      expect(takeRequestFiles()).toEqual([]);
    },
  );

  test('a cancelled share marks nothing', async () => {
    await seedSheets(['pending']);
    context.services.share.isCancelled = true;
    expect(await exportRequests(context)).toBe(0);
    expect(getExportTimes()).toEqual([null]);
  });

  test('the subject names the sheets', async () => {
    const [sheetId] = await seedSheets(['pending', 'pending']);
    await exportRequests(context, { sheetIds: [sheetId] });
    await exportRequests(context);
    expect(context.services.share.subjects).toEqual([
      'Check-out request SH-0001',
      'Check-out requests SH-0001 and SH-0002',
    ]);
  });

  test('a sheet that loses a row while the share sheet is open counts as changed', async () => {
    const sheetId = await seedSheet(context, 'pending', ['A', 'B']);
    await seedSheet(context, 'pending', ['C']);
    context.services.share.shareFiles = async () => {
      await retireItem(context, getItemId(context, 'A'));
      return { isCancelled: false };
    };
    await exportRequests(context);
    expect((await getPendingSheetIds(context)).unexportedIds).toEqual([
      sheetId,
    ]);
  });
});
