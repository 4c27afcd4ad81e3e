import { fireEvent, screen } from '@testing-library/react-native';
import { retireItem } from '../../src/api/items/items';
import { changeCondition, markItemLost } from '../../src/api/loans/corrections';
import {
  enterText,
  expectNoText,
  expectText,
  pressButtons,
  pressControl,
  runInApp,
  startApp,
} from '../support/app';
import { getHeadings, getListedTags } from '../support/inventory';
import {
  checkOutTags,
  createTags,
  getItemId,
  seedSheet,
} from '../support/operations';

async function searchTags(search) {
  await enterText('Search', search);
  return getListedTags();
}

describe('search', () => {
  test('the loans of Field team A precede those of Field team B', async () => {
    const items = createTags(3);
    await startApp({
      items,
      async seedRecords(context) {
        await checkOutTags(context, items.slice(0, 2));
        await checkOutTags(context, [items[2]], { borrower: 'Field team A' });
      },
    });

    expect(await searchTags('Field team A')).toEqual([
      items[2],
      items[0],
      items[1],
    ]);
    expectText('3 results');
    expect(getHeadings()).toEqual(['Other matches · 2']);
  });

  test('Room 1 precedes Rooms 10 to 12', async () => {
    const items = Array.from({ length: 12 }, (_, index) => ({
      name: `Chair ${'zyxwvutsrqpo'[index]}`,
      assetTag: `C-${index + 1}`,
      homeLocation: `Room ${index + 1}`,
    }));
    await startApp({ items });

    expect(await searchTags('Room 1')).toEqual(['C-1', 'C-12', 'C-11', 'C-10']);
    expect(getHeadings()).toEqual(['Other matches · 3']);
  });

  test('an exact tag is first', async () => {
    await startApp({
      items: ['A-1222', 'A-1297', { name: 'Zoom lens', assetTag: 'A-12' }],
    });

    expect(await searchTags('A-12')).toEqual(['A-12', 'A-1222', 'A-1297']);
  });

  test('it covers the condition, its note, a loss and the notes', async () => {
    await startApp({
      items: [
        'A-1',
        'A-2',
        { name: 'Tripod', assetTag: 'A-3', notes: 'One leg is broken.' },
      ],
      async seedRecords(context) {
        await changeCondition(context, {
          itemId: getItemId(context, 'A-1'),
          condition: 'damaged',
          note: 'Cracked hood',
        });
        await checkOutTags(context, ['A-2']);
        await markItemLost(context, { itemId: getItemId(context, 'A-2') });
      },
    });

    expect(await searchTags('damaged')).toEqual(['A-1']);
    expectText('Damaged: Cracked hood');
    expect(await searchTags('lost')).toEqual(['A-2']);
    expectText('A-2 · Last with Field team B');
    expect(await searchTags('lost field team')).toEqual(['A-2']);
    expect(await searchTags('broken')).toEqual(['A-3']);
    expect(await searchTags('cracked')).toEqual(['A-1']);
  });

  test('it ignores character width, the kind of hyphen and vowel marks', async () => {
    await startApp({
      items: [
        { name: 'ノートＰＣ', assetTag: 'A-1' },
        { name: 'Wi\u2011Fi', assetTag: 'A-2' },
        { name: 'آلة', assetTag: 'A-3' },
      ],
    });

    expect(await searchTags('PC')).toEqual(['A-1']);
    expect(await searchTags('wi-fi')).toEqual(['A-2']);
    expect(await searchTags('الة')).toEqual(['A-3']);
  });

  test('a corrected spelling is stated', async () => {
    await startApp({ items: [{ name: 'Dell Latitude', assetTag: 'A-1' }] });

    expect(await searchTags('lattitude')).toEqual(['A-1']);
    expectText('No exact match. Showing 1 result for “latitude”.');
    await pressControl('Clear text');
    expectNoText(/result/);
  });

  test('a search that is superseded while it waits runs no statement', async () => {
    const { services } = await startApp({ items: ['A-1', 'A-12', 'A-123'] });
    const parameters = [];
    let resumeDatabase;
    const databaseDelay = new Promise(resolve => (resumeDatabase = resolve));
    services.databaseFile.beforeExecute = (sql, values) => {
      parameters.push(...values);
      return databaseDelay;
    };

    for (const search of ['1', '12', '123']) {
      await enterText('Search', search);
    }
    await runInApp(resumeDatabase);

    expect(getListedTags()).toEqual(['A-123']);
    expect(parameters).toContain('*123*');
    expect(parameters).not.toContain('*12*');
  });
});

test('a row shows its borrower, due date and location, or its sheet', async () => {
  await startApp({
    items: createTags(3).map(assetTag => ({
      name: 'Laptop',
      assetTag,
      homeLocation: 'Store A',
    })),
    async seedRecords(context) {
      await checkOutTags(context, ['LAP-0001'], {
        dueDate: '2027-01-08',
        locationText: 'North site',
      });
      await seedSheet(context, 'pending', ['LAP-0002']);
    },
  });

  expectText('LAP-0001 · Field team B · North site');
  expectText('Due tomorrow');
  expectText('LAP-0002 · SH-0001 · Field team B');
  expectText('LAP-0003 · Store A');
});

describe('20 overdue items with eight borrowers', () => {
  const items = createTags(21);
  let services;

  beforeEach(async () => {
    ({ services } = await startApp({
      items,
      async seedRecords(context) {
        for (const [index, assetTag] of items.slice(0, 20).entries()) {
          await checkOutTags(context, [assetTag], {
            borrower: `Team ${8 - (index % 8)}`,
            dueDate: `2027-01-${10 + index}`,
          });
        }
        await checkOutTags(context, [items[20]], {
          borrower: 'Team 8',
          dueDate: '2027-02-01',
        });
        context.services.clock.setTime('2027-02-01T10:00');
      },
    }));
    await pressControl('Overdue, 20', 'tab');
  });

  const getFirstShareButton = () =>
    screen.getAllByRole('button', { name: 'Share reminder' })[0];

  test("Share reminder lists only that borrower's overdue items, once for a double tap", async () => {
    expect(getHeadings().slice(0, 2)).toEqual(['Team 8 · 3', 'Team 7 · 3']);
    const button = getFirstShareButton();
    await runInApp(() =>
      [button, button].forEach(control => fireEvent.press(control)),
    );

    expect(services.share.sharedTexts).toHaveLength(1);
    const [{ message }] = services.share.sharedTexts;
    expect(message).toMatch(
      /^Hello Team 8,[^]*Item LAP-0001 \(LAP-0001\), due .*10/,
    );
    expect(message.match(/\(LAP-\d+\)/g)).toEqual([
      '(LAP-0001)',
      '(LAP-0009)',
      '(LAP-0017)',
    ]);
  });

  test('a share sheet that cannot open is reported', async () => {
    jest
      .spyOn(services.share, 'shareText')
      .mockRejectedValue(new Error('No activity'));
    await runInApp(() => fireEvent.press(getFirstShareButton()));

    expectText("The reminder couldn't be shared. Try again.");
  });
});

test.each([[[]], [['A-2']]])(
  'an item added after the last retired one is deleted is listed beside %j',
  async otherTags => {
    await startApp({
      items: ['A-1', ...otherTags],
      seedRecords: context => retireItem(context, getItemId(context, 'A-1')),
    });
    await pressControl('Retired, 1', 'tab');
    await pressButtons(/Item A-1/, 'More', 'Delete', 'Delete', 'Add item');
    await enterText('Name', 'Tripod');
    await enterText('Asset tag', 'A-3');
    await pressControl('Save');

    expect(getListedTags()).toEqual([...otherTags, 'A-3']);
  },
);
