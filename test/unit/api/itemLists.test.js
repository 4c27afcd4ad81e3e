import { getItemCounts, listItems } from '../../../src/api/items/itemLists';
import { retireItem } from '../../../src/api/items/items';
import { getToday } from '../../../src/api/support/time';
import { PAGE_SIZE } from '../../../src/config/limits';
import { getDisplayStatus } from '../../../src/domain/itemStatus';
import {
  checkOutTags,
  createSeededContext,
  createTags,
  getItemId,
  seedSheet,
} from '../../support/operations';
import { listSections } from '../support/itemSections';
import { listTags } from '../support/queries';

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

describe.each([1, 3, PAGE_SIZE])('sections, in pages of %i', rowCount => {
  let context;

  beforeEach(async () => {
    const loans = [
      ['A', 'Ana', '2027-01-19'],
      ['B', 'Ana B', '2027-01-10'],
      ['C', 'Zoë', '2027-01-19'],
      ['D', 'Zoë', '2027-01-08'],
      ['E', 'Ana', '2027-01-12'],
      ['F', 'Ana', '2027-01-20'],
      ['G', 'Ana', '2027-01-27'],
      ['H', 'Ana', '2027-01-21'],
      ['I', 'Ana', '2027-01-28'],
      ['J', 'Diana', '2027-01-11'],
    ];
    context = await createSeededContext(loans.map(([assetTag]) => assetTag));
    for (const [assetTag, borrower, dueDate] of loans) {
      await checkOutTags(context, [assetTag], { borrower, dueDate });
    }
    context.services.clock.setTime('2027-01-20T10:00');
  });

  test('Checked out is divided by due date', async () => {
    expect(
      await listSections(context, { filter: 'checked_out', rowCount }),
    ).toEqual([
      ['Due today · 1', ['F']],
      ['Overdue · 6', ['D', 'B', 'J', 'E', 'A', 'C']],
      ['Next 7 days · 2', ['H', 'G']],
      ['Later · 1', ['I']],
    ]);
  });

  test('Overdue is grouped by borrower, longest overdue first', async () => {
    expect(
      await listSections(context, { filter: 'overdue', rowCount }),
    ).toEqual([
      ['Zoë · 2', ['D', 'C']],
      ['Ana B · 1', ['B']],
      ['Diana · 1', ['J']],
      ['Ana · 2', ['E', 'A']],
    ]);
  });

  test('a search of Overdue keeps the groups of its best matches', async () => {
    expect(
      await listSections(context, {
        filter: 'overdue',
        search: 'ana',
        rowCount,
      }),
    ).toEqual([
      ['Ana B · 1', ['B']],
      ['Ana · 2', ['E', 'A']],
      ['Other matches · 1', ['J']],
    ]);
  });
});

test('20 interleaved overdue items of eight borrowers form eight groups', async () => {
  const tags = createTags(20);
  const context = await createSeededContext(tags);
  for (const [index, assetTag] of tags.entries()) {
    await checkOutTags(context, [assetTag], {
      borrower: `Team ${8 - (index % 8)}`,
      dueDate: `2027-01-${10 + index}`,
    });
  }
  context.services.clock.setTime('2027-02-01T10:00');

  expect(
    await listSections(context, { filter: 'overdue', rowCount: 7 }),
  ).toEqual(
    [3, 3, 3, 3, 2, 2, 2, 2].map((rowCount, groupIndex) => [
      `Team ${8 - groupIndex} · ${rowCount}`,
      tags.filter((_, index) => index % 8 === groupIndex),
    ]),
  );
});
