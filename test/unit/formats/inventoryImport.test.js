import { MAX_IMPORT_BYTES } from '../../../src/config/limits';
import {
  parseInventoryFile,
  validateInventoryRows,
} from '../../../src/formats/inventory';

function createItem(values) {
  const blanks = { category: '', homeLocation: '', serial: '', notes: '' };
  return { ...blanks, status: 'available', ...values };
}

/** `content` is a string or a Buffer, decoded as the file picker decodes it. */
function parseContent(content, name = 'inventory.csv') {
  const bytes = Buffer.from(content);
  return parseInventoryFile({ name, size: bytes.length, text: `${bytes}` });
}

async function importContent(content, overrides) {
  const table = await parseContent(content);
  return validateInventoryRows(table, { ...table.columnMapping, ...overrides });
}

function createRefusal(text) {
  return { name: 'AppError', userMessage: expect.stringContaining(text) };
}

function createRowError(rowNumber, text) {
  return { rowNumber, message: expect.stringContaining(text) };
}

function createRecords(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    name: `Radio, "${index}"\nspare`,
    assetTag: `RAD-${index}`,
  }));
}

function formatCsv(records) {
  const lines = records.map(
    ({ name, assetTag }) => `"${name.replaceAll('"', '""')}" ,"${assetTag}"`,
  );
  return ['name,assetTag', ...lines].join('\r\n');
}

describe('file layout', () => {
  const expectedItems = [
    createItem({ name: 'Laptop, 14in', assetTag: '00007', serial: 'S1' }),
    createItem({ name: 'Monitor 24"', assetTag: 'M-2' }),
  ];
  const header = 'name,assetTag,serial\n';
  const laptop = '"Laptop, 14in",00007,S1\n';
  const body = `${laptop}Monitor 24",M-2,\n`;
  const records = [
    { name: 'Laptop, 14in', assetTag: '00007', serial: 'S1' },
    { Name: 'Monitor 24"', asset_tag: 'M-2', serial: null, owner: { id: 1 } },
  ];

  test.each(
    Object.entries({
      'a clean CSV': header + body,
      'aliases, a BOM, semicolons, a title, empty rows and mixed line endings':
        '\uFEFFKit list, January\r\n\nItem Name;Asset Tag;Serial Number\r\nLaptop, 14in;00007;S1\r;;\n \nMonitor 24";M-2;\r\n',
      tabs: 'NAME\tASSET_TAG\tS/N\nLaptop, 14in\t00007\tS1\nMonitor 24"\tM-2',
      'details above the header': `Name:,Jo,Room:,4,Type:,IT\n${header}${body}`,
      'spaces after delimiters':
        'Tag #, Item, Serial No.\n"00007", "Laptop, 14in", "S1"\nM-2, "Monitor 24"""',
      'trailing delimiters': header + body.replaceAll('\n', ',\n'),
      'a repeated header': `${header}${laptop}${header}Monitor 24",M-2`,
      'a text formula': header + body.replace('00007', '="00007"'),
      'a header in brackets': `[Name],[Asset Tag],[Serial]\n${body}`,
      'JSON with a BOM and varying keys': `\uFEFF${JSON.stringify(records)}`,
      'JSON inside an object': JSON.stringify({ total: 2, rows: records }),
    }),
  )('reads %s', async (_, content) => {
    expect(await importContent(content)).toEqual({
      items: expectedItems,
      errors: [],
    });
  });

  test.each([
    ['Barcode,Name,Asset Tag,Item Name', { name: 3, assetTag: 2 }],
    ['Item #,Description,Barcode', { name: 1, assetTag: 2, notes: null }],
    ['Description,Name,Tag,Location', { name: 1, notes: 0, homeLocation: 3 }],
  ])('ranks the aliases in %s', async (headerLine, expectedMapping) => {
    const { columnMapping } = await parseContent(`${headerLine}\na,b,c`);
    expect(columnMapping).toMatchObject(expectedMapping);
  });

  test('labels blank and repeated headers, and omits unused columns', async () => {
    const { headers } = await parseContent('Name,Tag,Tag,,,\nSaw,1,2,3,,');
    expect(headers).toEqual(['Name', 'Tag', 'Tag (column 3)', 'Column 4']);
  });

  test('finds a header with no alias and accepts chosen columns', async () => {
    const content = 'Lager, Nord;;\nStand;2027\nGerät;Nr;Art\nSäge;7;Equipment';
    const { headers } = await parseContent(content);
    expect(headers).toEqual(['Gerät', 'Nr', 'Art']);
    await expect(importContent(content, { name: 0 })).rejects.toMatchObject(
      createRefusal('Choose a column for the asset tag.'),
    );
    const { items } = await importContent(content, { name: 0, assetTag: 1 });
    expect(items).toEqual([createItem({ name: 'Säge', assetTag: '7' })]);
  });
});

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
    const file = { name: 'inventory.csv', size: MAX_IMPORT_BYTES, text };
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
    const { items } = await importContent(`${formatFile(records)}\n\n`);
    expect(items).toEqual(records.map(createItem));
    await expect(
      parseContent(formatFile(createRecords(5001))),
    ).rejects.toMatchObject(createRefusal('more than 5,000 rows'));
  });

  test('names the row of an unclosed quote in a later chunk', async () => {
    await expect(
      parseContent(`${formatCsv(createRecords(2000))}\n"Saw,1`),
    ).rejects.toMatchObject(createRefusal('row 2002 '));
  });
});

describe('row errors', () => {
  test.each([
    [',D-4,', 'Name is required.'],
    [',,S4', 'Name is required. Asset tag is required.'],
    [`${'x'.repeat(121)},D-4,`, 'at most 120 characters'],
    ['Drill, e\u0301-1 ,', 'is already used in row 2'],
    ['Drill,6.37702E+15,', 'Asset tag "6.37702E+15" was rounded'],
    ['Drill,D-4,"8,93901E+18"', 'Serial number "8,93901E+18" was rounded'],
    ['Cable 1,5m,D-4,S4', 'more cells than the header'],
    ['Drill, cordless,D-4,', 'more cells than the header'],
    ['Total,3,', 'marks a total'],
  ])('keeps 3 valid rows and lists %s', async (line, expectedText) => {
    const { items, errors } = await importContent(
      `name,assetTag,serial\nSaw,É-1,\nAxe,012,\nPump,12,1E5\n${line}\n`,
    );
    expect(items.map(item => item.assetTag)).toEqual(['É-1', '012', '12']);
    expect(errors).toEqual([createRowError(5, expectedText)]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { errors } = await importContent(
      'sep=;\nKit\n\nname;tag\n"Two\nlines";1\n\n;2',
    );
    expect(errors).toEqual([createRowError(6, 'Name is required.')]);
  });

  test.each([
    ['8939010102358478435', 'Put it in quotes'],
    ['1.10', 'Put it in quotes'],
    ['{"id": 1}', 'a list or a group'],
    ['null', 'Asset tag is required'],
  ])('lists the JSON tag %s', async (value, expectedText) => {
    const content = `[{"name":"Saw","tag":0},{"name":"Axe","tag":${value}}]`;
    expect(await importContent(content)).toEqual({
      items: [createItem({ name: 'Saw', assetTag: '0' })],
      errors: [createRowError(2, expectedText)],
    });
  });
});

describe('backup columns', () => {
  const prefix = 'name,assetTag,status,borrower,checkedOutAt,dueAt\nSaw,1,';
  const loan = {
    borrower: 'Jo',
    checkedOutAt: '2027-01-02T08:30:00.000Z',
    dueDate: '2027-02-01',
  };

  test.each([
    ['Checked Out,Jo,2027-01-02 09:30,2027-02-01', 'checked_out', loan],
    ['available,Jo,2027-01-02,2027-02-01', 'available', undefined],
    [',,,', 'available', undefined],
  ])('reads %s as %s', async (cells, status, expectedLoan) => {
    expect((await importContent(prefix + cells)).items).toEqual([
      createItem({ name: 'Saw', assetTag: '1', status, loan: expectedLoan }),
    ]);
  });

  test.each([
    ['checked_out,Jo,2027-01-02,01/02/2027', 'Due date "01/02/2027"'],
    ['checked_out,Jo,2027-01-02,2027-02-30', 'year-month-day'],
    ['checked_out,Jo,46389.4,2027-02-01', 'Check-out date "46389.4"'],
    ['checked_out,Jo,2027-01-02T25:00,2027-02-01', 'checkedOutAt column'],
    ['checked_out,,2027-01-02,2027-02-01', 'Borrower is required'],
    [',Jo,2027-01-02,2027-02-01', 'Status is missing'],
    ['lost,,,', 'Status "lost"'],
  ])('lists %s as an error', async (cells, expectedText) => {
    expect(await importContent(prefix + cells)).toEqual({
      items: [],
      errors: [createRowError(2, expectedText)],
    });
  });

  test('restores nothing unless all four are present', async () => {
    const content = 'name,assetTag,status,borrower,dueAt\nSaw,1,retired,,';
    expect((await parseContent(content)).isBackup).toBe(false);
    expect((await importContent(content)).items[0].status).toBe('available');
  });
});

describe('progress', () => {
  let table;
  beforeAll(async () => {
    table = await parseContent(formatCsv(createRecords(200)));
  });

  test('rises to 1', async () => {
    const onProgress = jest.fn();
    await validateInventoryRows(table, table.columnMapping, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('stops when a timer aborts the signal', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));
    await validateInventoryRows(table, table.columnMapping, {
      onProgress,
      signal: controller.signal,
    });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
