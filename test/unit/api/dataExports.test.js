import {
  exportHistory,
  exportInventory,
} from '../../../src/api/data/dataExports';
import { getItemCounts } from '../../../src/api/items/itemLists';
import { getItem, retireItem } from '../../../src/api/items/items';
import { reconcileReminders } from '../../../src/api/loans/reminders';
import { FAKE_POSITION } from '../../fakes/services';
import {
  checkInTags,
  checkOutTags,
  createSeededContext,
  createTags,
  createTestContext,
  getItemId,
  getStatuses,
  seedItems,
  seedSheet,
} from '../../support/operations';
import { importText, takeSharedFiles } from '../support/files';
import { expectRefusal, getTags, listTags } from '../support/queries';

async function exportFiles(context, format) {
  await exportInventory(context, format);
  return takeSharedFiles(context);
}

async function importIntoFreshInstall(files, options) {
  const context = await createTestContext(options);
  for (const { text } of files) {
    expect((await importText(context, text)).errors).toEqual([]);
  }
  return context;
}

describe.each(['csv', 'json'])('an inventory exported as %s', format => {
  test('comes back with identical text', async () => {
    const items = [
      {
        name: '=1+1',
        assetTag: '00007',
        serial: '8939010102358478435',
        notes: '-20 C freezer',
      },
      {
        name: 'Cable <3m>, "spare"; 🔧',
        assetTag: '+7',
        category: '@home',
        notes: "'quoted",
      },
      {
        name: "'=1+1",
        assetTag: '6.37702E+15',
        homeLocation: '王小明 / محمد',
        notes: 'One\n\nTwo',
      },
    ];
    const restored = await importIntoFreshInstall(
      await exportFiles(await createSeededContext(items), format),
    );
    for (const item of items) {
      expect(
        await getItem(restored, getItemId(restored, item.assetTag)),
      ).toMatchObject(item);
    }
  });

  test('restores retired items and loans, with reminders, in another time zone', async () => {
    const tags = ['AVAILABLE', 'PENDING', 'RETIRED', 'LENT', 'OVERDUE'];
    const context = await createSeededContext(tags);
    await retireItem(context, getItemId(context, 'RETIRED'));
    await checkOutTags(context, ['OVERDUE'], { dueDate: '2027-01-07' });
    await seedSheet(context, 'pending', ['PENDING']);
    await checkOutTags(context, ['LENT'], { borrower: '=Zoë' });
    const files = await exportFiles(context, format);

    setTimeZone('Pacific/Auckland');
    const restored = await importIntoFreshInstall(files, {
      startTime: '2027-01-10T12:00',
    });
    expect(getStatuses(restored, tags)).toEqual([
      'available',
      'available',
      'retired',
      'checked_out',
      'checked_out',
    ]);
    expect(await getItem(restored, getItemId(restored, 'LENT'))).toMatchObject({
      borrower: '=Zoë',
      dueDate: '2027-01-14',
      checkedOutAt: '2027-01-07T09:00:00.000Z',
    });
    expect(await listTags(restored, 'overdue', 'field team')).toEqual([
      'OVERDUE',
    ]);
    await reconcileReminders(restored);
    const scheduled = restored.services.notifications.listScheduled();
    // Daily from the next morning until 7 days after the later due date.
    expect(
      scheduled.slice(0, 11).map(({ fireAt }) => new Date(fireAt).getDate()),
    ).toEqual([11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21]);
    expect(scheduled[0].body).toContain('Item OVERDUE');
    expect(scheduled.findIndex(({ body }) => body.includes('=Zoë'))).toBe(3);
    expect(await checkInTags(restored, tags)).toEqual({
      commitId: expect.any(String),
      returnCount: 2,
    });
  });

  test('is split at 5 MB into files that can each be imported', async () => {
    const notes = '王'.repeat(5000);
    const context = await createSeededContext(
      createTags(360).map(assetTag => ({ name: 'Laptop', assetTag, notes })),
    );
    const files = await exportFiles(context, format);
    expect(files.map(file => file.fileName)).toEqual([
      `lendtag-inventory-2027-01-07.${format}`,
      `lendtag-inventory-2027-01-07-part2.${format}`,
    ]);
    expect((await getItemCounts(await importIntoFreshInstall(files))).all).toBe(
      360,
    );
  });
});

test('5,000 items are one file, and the next item starts another', async () => {
  const tags = createTags(5000);
  const context = await createSeededContext(tags);
  const exportTags = async () =>
    (await exportFiles(context, 'json')).map(file =>
      getTags(JSON.parse(file.text)),
    );
  expect(await exportTags()).toEqual([tags]);
  await seedItems(context, ['ZZ-EXTRA']);
  expect(await exportTags()).toEqual([tags, ['ZZ-EXTRA']]);
});

test.each([
  ['inventory', 'writeError', exportInventory],
  ['inventory', 'appendError', exportInventory],
  ['history', 'writeError', exportHistory],
])(
  'the %s export shares nothing and leaves no file after %s',
  async (_, errorName, runExport) => {
    const context = await createSeededContext(createTags(1200));
    context.services.files[errorName] = new Error('ENOSPC');
    await expectRefusal(
      context,
      () => runExport(context, 'csv'),
      /couldn't be written/,
    );
    expect(takeSharedFiles(context)).toEqual([]);
    expect(context.services.files.contents.size).toBe(0);
  },
);

describe('the history export', () => {
  async function exportRecords(context) {
    await exportHistory(context);
    const [file] = takeSharedFiles(context);
    expect(file.fileName).toBe('lendtag-history-2027-01-07.json');
    return JSON.parse(file.text);
  }

  test('is an empty array before any loan', async () => {
    expect(await exportRecords(await createTestContext())).toEqual([]);
  });

  test('has every transaction once, oldest first, with all its fields', async () => {
    const tags = createTags(260);
    const context = await createSeededContext(tags);
    const sheetId = await seedSheet(context, 'fulfilled', tags, {
      purpose: 'Survey',
      locationText: 'Dock',
    });
    await checkInTags(context, tags);

    const records = await exportRecords(context);
    expect(getTags(records)).toEqual([...tags, ...tags]);
    expect(records[0]).toEqual({
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      itemId: getItemId(context, 'LAP-0001'),
      itemName: 'Item LAP-0001',
      assetTag: 'LAP-0001',
      type: 'check_out',
      borrower: 'Field team B',
      dueAt: '2027-01-14T23:59:59+01:00',
      lostAt: null,
      changes: [],
      at: '2027-01-07T09:00:00.000Z',
      ...FAKE_POSITION,
      locationText: 'Dock',
      condition: 'ok',
      note: 'Survey',
      sheetId,
      sheetNumber: 'SH-0001',
    });
    expect(records[260]).toMatchObject({ type: 'check_in', dueAt: null });
  });
});
