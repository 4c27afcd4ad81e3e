import { validateInventoryRows } from '../../../src/formats/inventory';
import {
  createItem,
  createRecords,
  formatCsv,
  parseContent,
  validateContent,
} from '../support/inventoryFiles';

function createRowError(rowNumber, text) {
  return expect.objectContaining({
    rowNumber,
    message: expect.stringContaining(text),
  });
}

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
    ['M\uFFFDhle,D-4,', 'Name has a damaged character'],
    ['Total,3,', 'marks a total'],
  ])('keeps 3 valid rows and lists %s', async (line, expectedText) => {
    const { items, errors } = await validateContent(
      `name,assetTag,serial\nSaw,É-1,\nAxe,012,\nPump,12,1E5\n${line}\n`,
    );
    expect(items.map(item => item.assetTag)).toEqual(['É-1', '012', '12']);
    expect(errors).toEqual([createRowError(5, expectedText)]);
  });

  test('lists a split value when every row has one', async () => {
    expect(await validateContent('name,tag,notes\nCable 1,5m,CAB-1,')).toEqual({
      items: [],
      errors: [createRowError(2, 'more cells than the header')],
    });
  });

  test('numbers rows across chunks', async () => {
    const lines = Array.from(
      { length: 3000 },
      (_, index) => `Saw,${index},${'x'.repeat(150)}\n`,
    );
    const { errors } = await validateContent(
      ['name,tag,notes', ...lines, 'Axe'].join('\n'),
    );
    expect(errors).toEqual([createRowError(6002, 'Asset tag is required.')]);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { errors } = await validateContent(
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
    expect(await validateContent(content)).toEqual({
      items: [createItem({ name: 'Saw', assetTag: '0' })],
      errors: [createRowError(2, expectedText)],
    });
  });
});

describe('the columns of an inventory export', () => {
  const prefix = 'name,assetTag,status,borrower,checkedOutAt,dueAt\nSaw,1,';
  const loan = {
    borrower: 'Jo',
    locationText: '',
    purpose: '',
    checkedOutAt: '2027-01-02T08:30:00.000Z',
    dueDate: '2027-02-01',
  };

  test.each([
    ['Checked Out,Jo,2027-01-02 09:30,2027-02-01', 'checked_out', loan],
    ['available,Jo,2027-01-02,2027-02-01', 'available', undefined],
    [',,,', 'available', undefined],
    ['Ｒｅｔｉｒｅｄ,,,', 'retired', undefined],
  ])('reads %s as %s', async (cells, status, expectedLoan) => {
    expect((await validateContent(prefix + cells)).items).toEqual([
      createItem({
        name: 'Saw',
        assetTag: '1',
        status,
        condition: 'ok',
        loan: expectedLoan,
      }),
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
    expect(await validateContent(prefix + cells)).toEqual({
      items: [],
      errors: [createRowError(2, expectedText)],
    });
  });

  test('reads a condition by its label, and lists an unknown one', async () => {
    const { items, errors } = await validateContent(
      'name,tag,status,borrower,checkedOutAt,dueAt,condition\nSaw,1,,,,,Missing part\nAxe,2,,,,,Fair',
    );
    expect(items).toMatchObject([{ condition: 'missing_part' }]);
    expect(errors).toEqual([createRowError(3, 'Condition "Fair"')]);
  });

  test('restores nothing unless all four are present', async () => {
    const content = 'name,assetTag,status,borrower,dueAt\nSaw,1,retired,,';
    expect((await parseContent(content)).stateMapping).toBeNull();
    expect((await validateContent(content)).items[0].status).toBe('available');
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
