import { readFileSync } from 'fs';
import path from 'path';
import { listItems } from '../../../src/api/items/itemLists';
import { saveItem } from '../../../src/api/items/items';
import { changeCondition } from '../../../src/api/loans/corrections';
import { isLoanFilter } from '../../../src/domain/itemSections';
import { createFakeDatabaseFile } from '../../fakes/database';
import {
  checkInTags,
  checkOutTags,
  createSeededContext,
  createTags,
  createTestContext,
  getItemId,
} from '../../support/operations';
import { listSections } from '../support/itemSections';
import { getTags, listTags } from '../support/queries';

describe('search', () => {
  let context;

  beforeEach(async () => {
    context = await createSeededContext([
      {
        assetTag: 'LAP-0142',
        name: 'Dell Latitude 5420',
        serial: 'QWERTYU',
        category: 'Computers',
      },
      { assetTag: 'T1', name: 'Cloth 100% cotton', homeLocation: 'München' },
      { assetTag: 'T2', name: 'Cloth 1000 thread', notes: 'Confidential' },
      { assetTag: 'T3', name: 'Cable a_b' },
      { assetTag: 'ZEBRAFISH', name: 'Cable axb' },
      { assetTag: 'T5', name: "王's Проектор" },
    ]);
    await checkOutTags(context, ['T3'], {
      borrower: 'Zoë Fernández',
      locationText: 'Hangar',
    });
  });

  test.each([
    ['100%', ['T1']],
    ['a_b', ['T3']],
    ['  latitude   DELL ', ['LAP-0142']],
    ['munchen', ['T1']],
    ['lap-01', ['LAP-0142']],
    ['qwertyu computers', ['LAP-0142']],
    ['fernandez cable', ['T3']],
    ['hangar', ['T3']],
    ['王’s проектор', ['T5']],
    ['dell cotton', []],
    ['LAP-9142', []],
    ['qwertyx', []],
    ['zebrafosh', []],
    ['\\ " ( *', []],
  ])('%j finds %j without a correction', async (search, expectedTags) => {
    const page = await listItems(context, { filter: 'all', search });
    expect(getTags(page.rows)).toEqual(expectedTags);
    expect(page.correctedSearch).toBeUndefined();
  });

  test.each([
    ['all', 'lattitude', 'latitude', 'LAP-0142'],
    ['available', 'dell lattitude', 'dell latitude', 'LAP-0142'],
    ['all', 'qwertyu lattitude', 'qwertyu latitude', 'LAP-0142'],
    ['all', 'titude computors', 'titude computers', 'LAP-0142'],
    ['checked_out', 'fernandes', 'fernandez', 'T3'],
  ])(
    'in %s, %j is corrected to %j',
    async (filter, search, correctedSearch, assetTag) => {
      expect(await listItems(context, { filter, search })).toMatchObject({
        correctedSearch,
        rows: [{ assetTag }],
      });
    },
  );

  test.each(['skorched', 'damagd', 'damaged cottun'])(
    '%j is corrected with the words of a condition and its note',
    async search => {
      await changeCondition(context, {
        itemId: getItemId(context, 'T1'),
        condition: 'damaged',
        note: 'Scorched corner',
      });
      expect(await listTags(context, 'all', search)).toEqual(['T1']);
    },
  );

  test('a tag of letters that is outside the filter is not corrected', async () => {
    await saveItem(context, {
      itemId: getItemId(context, 'T3'),
      values: { name: 'Tripod', assetTag: 'LATITUDA' },
    });
    expect(await listTags(context, 'available', 'LATITUDA')).toEqual([]);
  });

  test('a former name or borrower finds nothing', async () => {
    await checkInTags(context, ['T3']);
    await saveItem(context, {
      itemId: getItemId(context, 'LAP-0142'),
      values: { name: 'Tablet', assetTag: 'T9' },
    });
    for (const search of ['fernandez', 'hangar', 'latitude', 'lattitude']) {
      expect(await listTags(context, 'all', search)).toEqual([]);
    }
    expect(await listTags(context, 'all', 'tablet')).toEqual(['T9']);
  });
});

test.each([
  ['ＰＣ', 'Desktop pc'],
  ['ぱ ノート', 'ﾉｰﾄ ぱ'],
  ['wi–fi', 'Wi-Fi'],
  ['كاميرا', 'كَامِيـرَا'],
  ['מצלמה', 'מַצְלֵמָה'],
  ["director's", 'Director´s chair'],
  ['12"', '12″ ruler'],
  ['izmir', 'İZMİR'],
  ['STRASSE', 'Straße'],
  ['theodolite', 'Theo\u00addolite'],
])('%j matches the name %j as it is spelled', async (search, name) => {
  const context = await createSeededContext([{ name, assetTag: 'A' }, 'B']);
  const page = await listItems(context, { filter: 'all', search });
  expect(page).toMatchObject({ rows: [{ name }], correctedSearch: undefined });
});

test.each([1, 2, 20])(
  'an exact code precedes a phrase, and that any other match, in pages of %i',
  async rowCount => {
    const context = await createSeededContext([
      { name: 'Adapter', assetTag: 'A-1222' },
      { name: 'Box (A-12)', assetTag: 'IN-NAME' },
      { name: 'Cable', assetTag: 'IN-NOTES', notes: 'Goes with a‑12.' },
      { name: 'Yoke', assetTag: 'BY-SERIAL', serial: 'a-12' },
      { name: 'Zoom lens', assetTag: 'A-12' },
    ]);
    const query = { filter: 'available', search: 'Ａ-12', rowCount };
    expect(await listSections(context, query)).toEqual([
      [null, ['BY-SERIAL', 'A-12', 'IN-NAME', 'IN-NOTES']],
      ['Other matches · 1', ['A-1222']],
    ]);
    expect((await listItems(context, query)).resultCount).toBe(5);
  },
);

test.each(['*', '?', '[', ']', '[a]', '[^a]'])(
  '%j matches only itself',
  async search => {
    const context = await createSeededContext([
      { name: `Case ${search}`, assetTag: 'A' },
      { name: 'Case a', assetTag: 'B' },
    ]);
    expect(await listTags(context, 'all', search)).toEqual(['A']);
  },
);

test('a phrase does not span two fields', async () => {
  const context = await createSeededContext([
    { name: 'Key of room', category: '1', assetTag: 'SPLIT' },
    { name: 'Lamp', homeLocation: 'Room 1, shelf 2', assetTag: 'WHOLE' },
  ]);
  expect(
    await listSections(context, { filter: 'all', search: 'room 1' }),
  ).toEqual([
    [null, ['WHOLE']],
    ['Other matches · 1', ['SPLIT']],
  ]);
});

test.each([
  ['line two', ['DAMAGED']],
  ['lent‑1', ['LENT-1']],
  ['zoe dock', ['OVERDUE']],
  ['SH-0002', ['PENDING-1', 'PENDING-2']],
  ['lattitude', ['DAMAGED']],
])('in a database of version 1, %j finds %j', async (search, expectedTags) => {
  const bytes = new Uint8Array(
    readFileSync(path.join(__dirname, '../../fixtures/version-1.sqlite')),
  );
  const context = await createTestContext({
    databaseFile: createFakeDatabaseFile({ bytes }),
  });
  expect(await listTags(context, 'all', search)).toEqual(expectedTags);
});

test.each([
  ['all', 3, 210],
  ['available', 210, 3],
  ['checked_out', 210, 220],
  ['overdue', 210, 220],
])(
  'in %s, %i phrase matches and %i others are each listed once',
  async (filter, phraseCount, otherCount) => {
    const tags = createTags(phraseCount + otherCount);
    const otherTags = tags.slice(phraseCount);
    const context = await createSeededContext([
      { name: 'Adapter', assetTag: 'FIRST' },
      { name: 'Zoom lens', assetTag: 'LAMP' },
      ...tags.map((assetTag, index) => ({
        name: index < phraseCount ? 'Lamp' : 'Clamp',
        assetTag,
      })),
    ]);
    if (isLoanFilter(filter)) {
      await checkOutTags(context, ['FIRST', 'LAMP', ...tags]);
      context.services.clock.setTime('2027-02-01T10:00');
    }
    const sections = await listSections(context, {
      filter,
      search: 'lamp',
      rowCount: 100,
    });
    expect(sections.pop()).toEqual([
      `Other matches · ${otherCount}`,
      otherTags,
    ]);
    expect(sections.flatMap(([, sectionTags]) => sectionTags)).toEqual([
      'LAMP',
      ...tags.slice(0, phraseCount),
    ]);
  },
);

test('an earlier correction is reused while typing, but never hides a match', async () => {
  const context = await createSeededContext([
    { name: 'Sennheiser microphone', assetTag: 'T1' },
  ]);
  const runSearch = search => listItems(context, { filter: 'all', search });
  await runSearch('senheiser');

  expect(await runSearch('senheiser micraphone')).toMatchObject({
    correctedSearch: 'sennheiser microphone',
    rows: [{ assetTag: 'T1' }],
  });
  await saveItem(context, {
    values: { name: 'Senheiser micraphone', assetTag: 'T2' },
  });
  expect(await runSearch('senheiser micraphone')).toMatchObject({
    correctedSearch: undefined,
    rows: [{ assetTag: 'T2' }],
  });
});
