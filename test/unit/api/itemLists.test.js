import { getItemCounts, listItems } from '../../../src/api/items/itemLists';
import { retireItem, saveItem } from '../../../src/api/items/items';
import { getToday } from '../../../src/api/support/time';
import { PAGE_SIZE } from '../../../src/config/limits';
import { getDisplayStatus } from '../../../src/domain/itemStatus';
import {
  checkInTags,
  checkOutTags,
  createSeededContext,
  createTags,
  getItemId,
  seedSheet,
} from '../../support/operations';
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

describe('filters', () => {
  test.each([0, PAGE_SIZE, PAGE_SIZE + 1, 2 * PAGE_SIZE + 5])(
    '%i items of one name are each listed once',
    async itemCount => {
      const tags = createTags(itemCount);
      const context = await createSeededContext(
        tags.map(assetTag => ({ name: 'Latitude', assetTag })).reverse(),
      );
      for (const search of ['', 'lat', 'lattitude']) {
        expect(await listTags(context, 'all', search)).toEqual(tags);
        expect(await listTags(context, 'available', search)).toEqual(tags);
      }
    },
  );

  test('each has its rows and count, and loans are paged by due date', async () => {
    const tags = createTags(75);
    const [future, recent, oldest] = [0, 25, 50].map(index =>
      tags.slice(index, index + 25),
    );
    const context = await createSeededContext([
      ...tags,
      'AVAILABLE',
      'PENDING',
      'RETIRED',
    ]);
    await checkOutTags(context, future, { dueDate: '2027-01-20' });
    await checkOutTags(context, recent, { dueDate: '2027-01-09' });
    await checkOutTags(context, oldest, { dueDate: '2027-01-08' });
    await seedSheet(context, 'pending', ['PENDING']);
    await retireItem(context, getItemId(context, 'RETIRED'));
    context.services.clock.setTime('2027-01-10T08:00:00');

    expect(await listTags(context, 'checked_out')).toEqual([
      ...oldest,
      ...recent,
      ...future,
    ]);
    expect(await listTags(context, 'overdue', 'field')).toEqual([
      ...oldest,
      ...recent,
    ]);
    expect(await listTags(context, 'available')).toEqual(['AVAILABLE']);
    expect(await listTags(context, 'retired')).toEqual(['RETIRED']);
    expect(await getItemCounts(context)).toMatchObject({
      all: 78,
      available: 1,
      checked_out: 75,
      overdue: 50,
      retired: 1,
    });
  });

  test.each([
    ['Europe/Berlin', '2027-09-12T09:00:00', 0],
    ['Europe/Berlin', '2027-09-12T23:59:59', 0],
    ['Europe/Berlin', '2027-09-13T00:00:00', 1],
    ['America/Los_Angeles', '2027-09-12T23:59:59', 0],
    ['Pacific/Auckland', '2027-09-13T00:00:00', 1],
  ])(
    'a loan due on 12 September, viewed in %s at %s, makes %i overdue',
    async (timeZone, time, overdue) => {
      const context = await createSeededContext(['A']);
      await checkOutTags(context, ['A'], { dueDate: '2027-09-12' });
      setTimeZone(timeZone);
      context.services.clock.setTime(time);

      const { rows } = await listItems(context, { filter: 'checked_out' });
      expect(getDisplayStatus(rows[0], getToday(context))).toBe(
        overdue ? 'overdue' : 'checked_out',
      );
      expect(await listTags(context, 'overdue')).toHaveLength(overdue);
      expect(await getItemCounts(context)).toMatchObject({
        overdue,
        dueToday: 1 - overdue,
      });
    },
  );
});
