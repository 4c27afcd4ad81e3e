import Papa from 'papaparse';
import { MAX_IMPORT_BYTES } from '../../../src/config/limits';
import { parseInventoryFile } from '../../../src/formats/inventory';
import {
  createItem,
  createRecords,
  formatCsv,
  parseContent,
  readVersion1Export,
  validateContent,
} from '../support/inventoryFiles';

function createRefusal(text) {
  return { name: 'AppError', userMessage: expect.stringContaining(text) };
}

describe('refusals', () => {
  const text = 'name,assetTag\nMünchen,1\n';

  test.each([
    ['Windows-1252', Buffer.from(text, 'latin1'), 'save it as CSV UTF-8'],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le'), 'save it as CSV UTF-8'],
    ['UTF-16 with no BOM', Buffer.from('a,b\nc,d', 'utf16le'), 'CSV UTF-8'],
    ['an .xlsx', 'PK\x03\x04\x14\0[Content_Types].xml', 'save it as CSV UTF-8'],
    [
      'an unclosed quote',
      `${text}"Saw,2\nDrill,3`,
      'row 3 starts with a quote',
    ],
    ['text after a quote', `${text}"Big" saw,2\n"Drill",3`, 'row 3 starts'],
    ['an unclosed quote in the header', `"${text}`, 'row 1 starts'],
    ['a NUL', `${text}Saw\0,2`, 'has NUL characters'],
    ['an empty file', '', 'no items'],
    ['only delimiters', ';;\n;;\n', 'no items'],
    ['only a header', 'name,assetTag\n', 'no items'],
    ['no header', 'Laptop,LAP-0142\nCamera,CAM-0007', 'no header row'],
    ['one column', 'name tag\nSaw 1', 'only one column'],
    ['a trailing comma in JSON', '[{"name":"Saw"},]', "isn't valid JSON"],
    ['a comment above JSON', '// Kit\n[{"name":"Saw"}]', "isn't valid JSON"],
    ['an empty array', '[]', 'no items'],
    ['an array of strings', '["Saw"]', 'Entry 1'],
    ['an object with no array', '{"name":"Saw"}', 'no list of items'],
    ['an object with two arrays', '{"a":[{}],"b":[{}]}', 'several lists'],
  ])('refuses %s', async (_, content, expectedText) => {
    await expect(parseContent(content)).rejects.toMatchObject(
      createRefusal(expectedText),
    );
  });

  test('accepts exactly 5 MB and refuses an unread larger file', async () => {
    const file = {
      name: 'inventory.csv',
      size: MAX_IMPORT_BYTES,
      header: '',
      text,
    };
    expect((await parseInventoryFile(file)).rows).toHaveLength(1);
    await expect(
      parseInventoryFile({ ...file, size: file.size + 1, text: null }),
    ).rejects.toMatchObject(createRefusal('larger than 5 MB'));
  });

  test.each([
    ['CSV', formatCsv],
    ['JSON', JSON.stringify],
  ])('imports 5,000 rows of %s and refuses 5,001', async (_, formatFile) => {
    const records = createRecords(5000);
    const { items } = await validateContent(`${formatFile(records)}\n\n`);
    expect(items).toEqual(records.map(createItem));
    await expect(
      parseContent(formatFile(createRecords(5001))),
    ).rejects.toMatchObject(createRefusal('more than 5,000 rows'));
  });

  test.each([
    ['CSV', Papa.unparse],
    ['JSON', JSON.stringify],
  ])('reads 500 columns of %s and refuses 501', async (_, formatFile) => {
    const record = { name: 'Saw', assetTag: 'T-1' };
    for (let number = 3; number <= 500; number += 1) {
      record[`field${number}`] = 'x';
    }
    const { columns } = await parseContent(formatFile([record]));
    expect(columns).toHaveLength(500);
    await expect(
      parseContent(formatFile([{ ...record, field501: 'x' }])),
    ).rejects.toMatchObject(createRefusal('more than 500 columns'));
  });

  test('does not count the blank cells that pad each row as columns', async () => {
    const content = text.replaceAll('\n', `${','.repeat(16382)}\n`);
    expect(await validateContent(content)).toEqual({
      items: [createItem({ name: 'München', assetTag: '1' })],
      errors: [],
    });
  });

  test('names the row of an unclosed quote in a later chunk', async () => {
    await expect(
      parseContent(`${formatCsv(createRecords(4500))}\n"Saw,1`),
    ).rejects.toMatchObject(createRefusal('row 4502 '));
  });

  test.each([
    ['inch marks', 'Monitor 24" wide,M-1\n'],
    ['doubled quotes', 'Monitor 24"" wide,M-1\n'],
    ['no other quote', 'Monitor 24in wide,M-1\n'],
  ])(
    'parses an unclosed quote before 4.5 MB with %s in linear time',
    async (_, line) => {
      const content = `${text}"Saw,2\n${line.repeat(4.5e6 / line.length)}`;
      const parseSpy = jest.spyOn(Papa, 'parse');
      await expect(parseContent(content)).rejects.toMatchObject(
        createRefusal('row 3 starts with a quote'),
      );
      const parsedLength = parseSpy.mock.calls.reduce(
        (sum, [input]) => sum + input.length,
        0,
      );
      parseSpy.mockRestore();
      expect(parsedLength).toBeLessThan(4 * content.length);
    },
  );

  test.each([
    ['invalid UTF-8', Buffer.from('secret\xff', 'latin1')],
    ['invalid JSON', '[{"name": secret}]'],
    ['an unclosed quote', 'name,tag\n"secret,1'],
  ])(
    'logs neither the name nor the text of a file with %s',
    async (_, content) => {
      await expect(parseContent(content, 'secret.csv')).rejects.toMatchObject({
        message: expect.not.stringContaining('secret'),
        cause: undefined,
      });
    },
  );
});

describe("the app's other files", () => {
  test.each([
    ['history.json', /history export.*lendtag-inventory/],
    ['SH-0001.json', /check-out request.*lendtag-inventory/],
    ['pending-requests.json', /check-out request.*lendtag-inventory/],
    ['../version-1.sqlite', /a backup.*Restore a backup/],
  ])('%s is refused by its content', async (fileName, expectedPattern) => {
    await expect(
      parseContent(readVersion1Export(fileName)),
    ).rejects.toMatchObject({
      userMessage: expect.stringMatching(expectedPattern),
    });
  });

  test('a history of over 5,000 records is refused as a history', async () => {
    const [record] = JSON.parse(readVersion1Export('history.json'));
    await expect(
      parseContent(JSON.stringify(Array(5001).fill(record))),
    ).rejects.toMatchObject(createRefusal('history export'));
  });

  test.each([
    ['lendtag-history-2027-01-07.json', 'history export'],
    ['lendtag-backup-2027-01-07.lendtag (1)', 'Tap Restore a backup'],
    ['Old phone.lendtag', 'Tap Restore a backup'],
    ['Old phone', 'If it is a backup, use Restore a backup'],
  ])(
    '%s is refused by its name when it is over 5 MB',
    async (name, expectedText) => {
      const file = { name, size: MAX_IMPORT_BYTES + 1, header: '', text: null };
      await expect(parseInventoryFile(file)).rejects.toMatchObject(
        createRefusal(expectedText),
      );
    },
  );
});
