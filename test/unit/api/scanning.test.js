import { scanIntoCart } from '../../../src/api/carts/cartAdditions';
import { retireItem } from '../../../src/api/items/items';
import { lookUpCode } from '../../../src/api/items/scanning';
import { updateSettings } from '../../../src/api/preferences/settings';
import { createFrameFilter } from '../../../src/domain/frameFilter';
import {
  checkOutTags,
  createSeededContext,
  getItemId,
  scanTags,
  seedSheet,
} from '../../support/operations';
import { getCartTags } from '../support/queries';

test.each([
  [' dr5951\r\n', ['DR5951'], 'DR5951'],
  ['\u0002DR5951\u001d', ['DR5951'], 'DR5951'],
  ['a\u0308b-1', ['ÄB-1'], 'ÄB-1'],
  [']C1DR5951', ['DR5951'], 'DR5951'],
  [']C1DR5951', ['DR5951', ']C1DR5951'], ']C1DR5951'],
  ['0050000463916', ['050000463916'], '050000463916'],
  ['050000463916', ['0050000463916'], '0050000463916'],
  [']E00050000463916', ['050000463916'], '050000463916'],
  ['050000463916', ['0050000463916', '050000463916'], '050000463916'],
  ['0050000463916', ['050000463916', '0050000463916'], '0050000463916'],
  ['http://example.com/ht/TDA00005', ['TDA00005'], 'TDA00005'],
  ['https://example.com/it/hardware/bytag/A%2F1?x=1', ['A/1'], 'A/1'],
  ['https://assets.example.org/ht/IT/2024/007', ['IT/2024/007'], 'IT/2024/007'],
  ['https://example.org/ht/50%', ['50%'], '50%'],
  [']C180040614141777', ['(8004)0614141777'], '(8004)0614141777'],
  ['(8004)0614141777', ['80040614141777'], '80040614141777'],
  [']d210LOT7\u001d21A9', ['(10)LOT7(21)A9'], '(10)LOT7(21)A9'],
  ['STAR-1', ['*STAR-1*'], '*STAR-1*'],
  ['*STAR-1*', ['STAR-1'], 'STAR-1'],
  ['STAR-1', ['*STAR-1*', 'STAR-1'], 'STAR-1'],
  ['1234', ['(12)34', '(123)4'], undefined],
  ['KIT12', ['KIT(12)'], undefined],
  ['Line 1\r\nLine 2', ['Line 1\nLine 2'], 'Line 1\nLine 2'],
  ['http://example.com/hardware/28', ['28'], undefined],
  ['http://example.com/?next=/ht/28', ['28'], undefined],
  ['http://example.com/ht/%E0%A4%A', ['28'], undefined],
  ['0050000463917', ['050000463917'], undefined],
  ['LAP-9142', ['LAP-0142'], undefined],
  ['LAP-%', ['LAP-0142'], undefined],
  [' \n', ['LAP-0142'], undefined],
])(
  'the code %j among the tags %j resolves to %j',
  async (code, tags, expectedTag) => {
    const context = await createSeededContext(tags);
    const { item } = await lookUpCode(context, code);
    expect(item?.assetTag).toBe(expectedTag);
    expect(context.services.haptics.events).toEqual([
      expectedTag ? 'tick' : 'error',
    ]);
  },
);

test.each([
  ['12345', '012345'],
  ['0012345', '012345'],
  ['sn-1', 'A'],
  ['77', 'D'],
  ['https://box.example.org/a/000-066', '000-066'],
  ['https://example.org/find?assetTag=LAP-0142', 'LAP-0142'],
  ['https://example.org/find?x=1&serial=DMPQ1234ABCD#top', 'RAD1002'],
  ['~RAD1002', 'RAD1002'],
  ['RAD1002K', 'RAD1002'],
  ['ARAD1002B', 'RAD1002'],
  ['SDMPQ1234ABCD', 'RAD1002'],
  ['~~RAD1002', undefined],
  ['X12345', undefined],
  ['https://example.org/000-066?tag=LAP-0142', undefined],
  ['SHARED', undefined],
])(
  'the unknown code %s suggests %s and adds nothing',
  async (code, expectedTag) => {
    const serials = {
      A: 'SN-1',
      B: 'SHARED',
      C: 'SHARED',
      D: '0077',
      '012345': '',
      '000-066': '',
      'LAP-0142': '',
      RAD1002: 'DMPQ1234ABCD',
    };
    const context = await createSeededContext(
      Object.entries(serials).map(([assetTag, serial]) => ({
        name: 'Drill',
        assetTag,
        serial,
      })),
    );
    const result = await scanIntoCart(context, { cartType: 'check_out', code });
    expect(result).toMatchObject({ outcome: 'unknown', code, item: null });
    expect(result.suggestion?.assetTag).toBe(expectedTag);
    expect(await getCartTags(context)).toEqual([]);
  },
);

test.each([
  ['check_out', 'AVAILABLE', 'added', 'tick', { status: 'available' }],
  [
    'check_out',
    'LENT',
    'unavailable',
    'warning',
    { borrower: 'Field team B', dueDate: '2027-01-14' },
  ],
  [
    'check_out',
    'PENDING',
    'unavailable',
    'warning',
    { sheetNumber: 'SH-0001', sheetBorrower: 'Ana' },
  ],
  ['check_out', 'RETIRED', 'unavailable', 'warning', { status: 'retired' }],
  ['check_out', 'MISSING', 'unknown', 'error', null],
  ['check_in', 'AVAILABLE', 'unavailable', 'warning', { status: 'available' }],
  ['check_in', 'LENT', 'added', 'tick', { status: 'checked_out' }],
  ['check_in', 'PENDING', 'unavailable', 'warning', { status: 'pending' }],
  ['check_in', 'RETIRED', 'unavailable', 'warning', { status: 'retired' }],
  ['check_in', 'MISSING', 'unknown', 'error', null],
])(
  'a %s scan of %s is %s and plays %s',
  async (cartType, code, outcome, haptic, item) => {
    const context = await createSeededContext([
      'AVAILABLE',
      'LENT',
      'PENDING',
      'RETIRED',
    ]);
    await checkOutTags(context, ['LENT']);
    await seedSheet(context, 'pending', ['PENDING'], { borrower: 'Ana' });
    await retireItem(context, getItemId(context, 'RETIRED'));
    const { events } = context.services.haptics;
    events.length = 0;

    expect(await scanIntoCart(context, { cartType, code })).toMatchObject({
      outcome,
      item,
    });
    expect(events).toEqual([haptic]);
    expect(await getCartTags(context, cartType)).toEqual(
      outcome === 'added' ? [code] : [],
    );
  },
);

test('frames of A ten times, B, then A after 4 s give two rows and one warning', async () => {
  const context = await createSeededContext(['A', 'B']);
  const isNewRead = createFrameFilter();
  const reads = [...'AAAAAAAAAABA'].filter((code, index) =>
    isNewRead(code, index === 11 ? 5000 : index * 100),
  );
  await scanTags(context, 'check_out', reads);
  expect(await getCartTags(context)).toEqual(['A', 'B']);
  expect(context.services.haptics.events).toEqual(['tick', 'tick', 'warning']);
});

test('no scan plays a haptic when the setting is off', async () => {
  const context = await createSeededContext(['A']);
  await updateSettings(context, { haptics: false });
  await scanTags(context, 'check_out', ['A', 'A', 'B']);
  await lookUpCode(context, 'A');
  expect(context.services.haptics.events).toEqual([]);
});

test('a scan that cannot be stored plays the error haptic', async () => {
  const context = await createSeededContext(['A']);
  context.services.databaseFile.beforeExecute = sql =>
    sql === 'COMMIT' && Promise.reject(new Error('disk is full'));
  await expect(scanTags(context, 'check_out', ['A'])).rejects.toThrow(
    'disk is full',
  );
  expect(context.services.haptics.events).toEqual(['error']);
});

test('an unknown code is looked up through indexes alone', async () => {
  const context = await createSeededContext(['A']);
  const { databaseFile } = context.services;
  const plans = [];
  databaseFile.beforeExecute = (sql, parameters) => {
    plans.push(...databaseFile.query(`EXPLAIN QUERY PLAN ${sql}`, parameters));
  };
  await lookUpCode(context, 'https://example.org/a/b?c=d');
  const details = plans.map(plan => plan.detail);
  expect(details).toContainEqual(
    expect.stringContaining('items_by_bare_tag_key'),
  );
  expect(details.filter(detail => detail.startsWith('SCAN'))).toEqual([]);
});
