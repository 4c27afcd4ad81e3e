import fc from 'fast-check';
import Papa from 'papaparse';
import { itemSchema, parseValues } from '../../../src/domain/schemas';
import { toComparisonKey, trimCode } from '../../../src/domain/textKeys';
import { createInventoryWriter } from '../../../src/formats/inventory';
import { validateContent } from '../support/inventoryFiles';

const TIME_ZONES = [
  'UTC',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const ITEM = {
  name: '=1+1',
  assetTag: '00007',
  category: "'quoted",
  homeLocation: '',
  serial: '8939010102358478435',
  notes: '-20 C freezer',
  status: 'available',
  condition: 'damaged',
};
const LOAN = {
  borrower: 'Field team B',
  checkedOutAt: '2027-01-02T08:30:15.250Z',
  dueDate: '2027-07-01',
  locationText: 'North site',
  purpose: 'Survey',
};
const CHECKED_OUT_ITEM = { ...ITEM, status: 'checked_out', loan: LOAN };

function exportItems(format, items) {
  const { header, formatRow, separator, footer } =
    createInventoryWriter(format);
  const rows = items.map(({ loan, ...item }) => ({
    ...item,
    ...loan,
    loanLocation: loan?.locationText,
    loanPurpose: loan?.purpose,
  }));
  return header + rows.map(formatRow).join(separator) + footer;
}

async function importItems(text) {
  const { items, errors } = await validateContent(text);
  expect(errors).toEqual([]);
  return items;
}

const textArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...'=+-@＝\'",;|\t\n \uFEFF'),
      fc.constantFrom('="7"', '6.37702E+15', '007', ', "', '\n{"a":', '👩‍🔧'),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    ),
    { maxLength: 6 },
  )
  .map(parts => parts.join('').replaceAll('\uFFFD', '').trim());
const instantArbitrary = fc
  .integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) })
  .map(time => new Date(time).toISOString());
const itemArbitrary = fc
  .record({
    name: textArbitrary.filter(Boolean),
    assetTag: textArbitrary.map(trimCode).filter(Boolean),
    category: textArbitrary,
    homeLocation: textArbitrary,
    serial: textArbitrary,
    notes: textArbitrary,
    status: fc.constantFrom('available', 'retired', 'checked_out'),
    condition: fc.constantFrom('ok', 'damaged', 'missing_part'),
    loan: fc.record({
      locationText: textArbitrary,
      purpose: textArbitrary,
      borrower: textArbitrary.filter(Boolean),
      checkedOutAt: instantArbitrary,
      dueDate: instantArbitrary.map(instant => instant.slice(0, 10)),
    }),
  })
  .map(({ loan, ...item }) =>
    item.status === 'checked_out' ? { ...item, loan } : item,
  );
const itemsArbitrary = fc.uniqueArray(itemArbitrary, {
  minLength: 1,
  maxLength: 5,
  selector: item => toComparisonKey(item.assetTag),
});
const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 150 };

describe.each(['csv', 'json'])('%s round trip', format => {
  test('returns identical text', async () => {
    const items = [
      ITEM,
      { ...ITEM, assetTag: '6.37702E+15', notes: "'quoted" },
      { ...ITEM, assetTag: "'=A1", notes: '=SUM(A1)\n"two"; lines' },
    ];
    expect(await importItems(exportItems(format, items))).toEqual(items);
  });

  test('restores each status, and pending as available', async () => {
    const items = [
      CHECKED_OUT_ITEM,
      { ...ITEM, assetTag: 'A' },
      { ...ITEM, assetTag: 'R', status: 'retired' },
    ];
    const pendingItem = { ...ITEM, assetTag: 'P', status: 'pending' };
    const text = exportItems(format, [...items, pendingItem]);
    expect(await importItems(text)).toEqual([
      ...items,
      { ...pendingItem, status: 'available' },
    ]);
  });

  test('the item schema admits no text that a round trip would change', async () => {
    const parseNotes = text =>
      parseValues(itemSchema, { ...ITEM, notes: text }).notes;
    const notes = parseNotes('Store A\r\nStore B\rStore C');
    const [item] = await importItems(exportItems(format, [{ ...ITEM, notes }]));
    expect(item.notes).toBe(notes);
    expect(() => parseNotes('M\uFFFDnchen')).toThrow('field=notes');
    expect(() => parseNotes('Lone \uD83D')).toThrow('field=notes');
  });

  test('preserves arbitrary items between any two time zones', async () => {
    const zoneArbitrary = fc.constantFrom(...TIME_ZONES);
    const property = fc.asyncProperty(
      itemsArbitrary,
      zoneArbitrary,
      zoneArbitrary,
      async (items, exportZone, importZone) => {
        setTimeZone(exportZone);
        const text = exportItems(format, items);
        setTimeZone(importZone);
        expect(await importItems(text)).toEqual(items);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('CSV export', () => {
  test('has a BOM and the header even with no items', () => {
    expect(exportItems('csv', []).trimEnd()).toBe(
      '\uFEFFname,assetTag,category,homeLocation,serial,notes,status,borrower,checkedOutAt,dueAt,condition,loanLocation,loanPurpose',
    );
  });

  test('has no cell that a spreadsheet would evaluate', () => {
    const property = fc.property(itemsArbitrary, items => {
      const text = exportItems('csv', [ITEM, ...items]);
      const cells = Papa.parse(text, { delimiter: ',' }).data.flat();
      expect(cells).toContain("'=1+1");
      expect(cells.filter(cell => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('JSON export', () => {
  test('is an empty array with no items', () => {
    expect(JSON.parse(exportItems('json', []))).toEqual([]);
  });

  test('writes unescaped text, null for blanks and local offsets', () => {
    setTimeZone('America/St_Johns');
    expect(JSON.parse(exportItems('json', [CHECKED_OUT_ITEM]))).toEqual([
      {
        ...ITEM,
        homeLocation: null,
        status: 'checked_out',
        borrower: 'Field team B',
        checkedOutAt: '2027-01-02T05:00:15.250-03:30',
        dueAt: '2027-07-01T23:59:59-02:30',
        loanLocation: 'North site',
        loanPurpose: 'Survey',
      },
    ]);
  });
});
