import fc from 'fast-check';
import {
  createItem,
  parseContent,
  validateContent,
} from '../support/inventoryFiles';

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
      'trailing delimiters': (header + body).replaceAll('\n', ',\n'),
      'a repeated header': `${header}${laptop}${header}Monitor 24",M-2`,
      'a text formula': header + body.replace('00007', '="00007"'),
      'full-width headers': `Ｎａｍｅ,Ｔａｇ＃,Serial №\n${body}`,
      'a header in brackets': `[Name],[Asset Tag],[Serial]\n${body}`,
      'JSON with a BOM and varying keys': `\uFEFF${JSON.stringify(records)}`,
      'JSON inside an object': JSON.stringify({ total: 2, rows: records }),
    }),
  )('reads %s', async (_, content) => {
    expect(await validateContent(content)).toEqual({
      items: expectedItems,
      errors: [],
    });
  });

  test.each([
    ['Barcode,Name,Asset Tag,Item Name', { name: 3, assetTag: 2 }],
    ['Item #,Description,Barcode', { name: null, assetTag: 2, notes: 1 }],
    ['title,description,barcode', { name: 0, notes: 1, assetTag: 2 }],
    ['Description,Name,Tag,Location', { name: 1, notes: 0, homeLocation: 3 }],
  ])('ranks the aliases in %s', async (headerLine, expectedMapping) => {
    const { columnMapping } = await parseContent(`${headerLine}\na,b,c`);
    expect(columnMapping).toMatchObject(expectedMapping);
  });

  test('labels blank and repeated headers, and omits unused columns', async () => {
    const { columns } = await parseContent(
      'Name,Tag,Tag,,Notes,\n"Saw\nblade",1,,3,,\nAxe,4,5,,,',
    );
    expect(columns).toEqual([
      { index: 0, label: 'Name', sample: 'Saw blade' },
      { index: 1, label: 'Tag', sample: '1' },
      { index: 2, label: 'Tag (column 3)', sample: '5' },
      { index: 3, label: 'Column 4', sample: '3' },
      { index: 4, label: 'Notes', sample: '' },
    ]);
  });
});

describe('the header row', () => {
  const getLabels = ({ columns }) => columns.map(({ label }) => label);

  test('needs no alias, and its columns can be chosen', async () => {
    const content = 'Lager, Nord;;\nStand;2027\nGerät;Nr;Art\nSäge;7;Equipment';
    const table = await parseContent(content);
    expect(getLabels(table)).toEqual(['Gerät', 'Nr', 'Art']);
    expect(table.titleCount).toBe(2);
    const { items } = await validateContent(content, { name: 0, assetTag: 1 });
    expect(items).toEqual([createItem({ name: 'Säge', assetTag: '7' })]);
  });

  test.each(['T-3,Mixer,Equipment,Room', 'T-3,Barcode,Equipment,Room'])(
    'is not the data row %s',
    async line => {
      const table = await parseContent(
        `Code,Model,Category,Where\nT-1,Drill,Tools,Van\nT-2,Saw,Tools,Van\n${line}\nT-4,Axe,Tools,Shed`,
      );
      expect(getLabels(table)).toEqual(['Code', 'Model', 'Category', 'Where']);
      expect(table.rows).toHaveLength(4);
    },
  );

  test.each([0, 1, 2, 3])(
    'is not a row of aliases at index %i of a table with blank cells',
    async index => {
      const lines = ['T-1,Drill,,Van', 'T-2,Saw,Tools,', 'T-3,Axe,,Shed'];
      lines.splice(index, 0, 'T-9,Barcode,Equipment,Room');
      const table = await parseContent(
        ['Code,Model,Category,Where', ...lines].join('\n'),
      );
      expect(getLabels(table)).toEqual(['Code', 'Model', 'Category', 'Where']);
      expect(table.rows).toHaveLength(4);
    },
  );

  test('can have a header that is shaped like the values below it', async () => {
    const table = await parseContent('Kit list\nName,Tag,Q1\nSaw,T-1,A4');
    expect(getLabels(table)).toEqual(['Name', 'Tag', 'Q1']);
  });

  test('follows details that are as wide as a two-column table', async () => {
    const table = await parseContent('Site,North\nBy,Jo\nName,Tag\nSaw,1');
    expect(getLabels(table)).toEqual(['Name', 'Tag']);
  });

  test('is the only row with content that is not counted', async () => {
    const cellArbitrary = fc.constantFrom(
      ...'Name,Tag,Item,Room,Saw,T-1,7,'.split(','),
    );
    const linesArbitrary = fc.array(
      fc.array(cellArbitrary, { maxLength: 4 }).map(cells => cells.join(',')),
      { maxLength: 8 },
    );
    const property = fc.asyncProperty(
      linesArbitrary,
      linesArbitrary,
      async (leadingLines, trailingLines) => {
        const lines = [
          ...leadingLines,
          'Name,Tag',
          'Axe,A-1',
          ...trailingLines,
        ];
        const table = await parseContent(lines.join('\n'));
        const { items, errors } = await validateContent(lines.join('\n'));
        expect(items.length + errors.length + table.titleCount).toBe(
          lines.filter(line => /\w/.test(line)).length - 1,
        );
      },
    );
    await fc.assert(property, { seed: 20270108, numRuns: 100 });
  });
});

test('a JSON record with two spellings of a key keeps both values', async () => {
  const content = JSON.stringify([
    { name: 'Saw', assetTag: '1' },
    { name: 'Axe', asset_tag: '2' },
    { name: 'Vise', assetTag: '3', asset_tag: 'OLD-3' },
  ]);
  const { items } = await validateContent(content);
  expect(items.map(item => item.assetTag)).toEqual(['1', '2', '3']);
  expect((await parseContent(content)).columns[2]).toEqual({
    index: 2,
    label: 'asset_tag',
    sample: 'OLD-3',
  });
});

describe('a nested JSON value in an optional column', () => {
  const content =
    '{"rows":[{"name":"Drill","asset_tag":"T-1","category":{"id":1},"notes":[],"comment":"Used"}]}';

  test('leaves the column out', async () => {
    expect(await validateContent(content)).toEqual({
      items: [createItem({ name: 'Drill', assetTag: 'T-1', notes: 'Used' })],
      errors: [],
    });
  });

  test('is a row error once the custodian chooses the column', async () => {
    const { errors } = await validateContent(content, { category: 2 });
    expect(errors[0].message).toMatch('Category holds a list or a group');
  });
});
