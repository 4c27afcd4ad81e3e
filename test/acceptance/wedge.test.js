import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  pressButtons,
  pressControl,
  restartApp,
  runInApp,
  startApp,
  typeKeys,
} from '../support/app';
import { checkOutTags, listTransactions } from '../support/operations';

const items = [
  { name: 'Drill', assetTag: 'T-1' },
  { name: 'Drill, cordless', assetTag: 'T-2' },
  { name: 'Radio', assetTag: 'RAD1001' },
  { name: 'Key', assetTag: '101' },
];

const sendBurst = (label, keys) => typeKeys(label, keys, 8);
const typeByHand = (label, keys) => typeKeys(label, keys, 110);

async function openManual(buttonName, options) {
  const context = await startApp({ items, ...options });
  await pressControl(buttonName);
  await pressControl('Manual', 'tab');
  return context;
}

function expectValue(label, text) {
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
}

test.each([0, 8, 45])(
  'a burst with %i ms between keys leaves each field as it was',
  async intervalMs => {
    const context = await openManual('Check out');
    await pressControl('Details');

    for (const [label, text, code] of [
      ['Borrower', 'Team A', 'RAD1001'],
      ['Purpose', 'River\nsurvey', 'T-1'],
      ['Search', 'dri', 'T-2'],
    ]) {
      await typeByHand(label, text);
      await typeKeys(label, `${code}\n\n`, intervalMs);
      expectValue(label, text);
    }
    await pressControl('Check out now · 3');

    expect(listTransactions(context)[0]).toMatchObject({
      borrower: 'Team A',
      note: 'River\nsurvey',
    });
  },
);

test('a burst stays out of a return note', async () => {
  const context = await openManual('Check in', {
    seedRecords: seedContext => checkOutTags(seedContext, ['T-1', 'RAD1001']),
  });
  await sendBurst('Search', 'T-1\n');
  await pressButtons('In list · 1', 'Add note to T-1');

  await typeByHand('Note for T-1', 'Dented');
  await sendBurst('Note for T-1', 'RAD1001\n');
  await pressControl('Check in 2 items');

  expect(listTransactions(context).slice(2)).toMatchObject([
    { note: 'Dented' },
    { note: null },
  ]);
});

test('a burst runs no search', async () => {
  const context = await openManual('Check out');
  const statements = [];
  context.services.databaseFile.beforeExecute = sql => statements.push(sql);
  const countSearches = () =>
    statements.filter(sql => sql.includes('search_text')).length;

  await sendBurst('Search', 'https://example.org/ht/T-1\n');
  expectText('In cart · 1');
  expect(countSearches()).toBe(0);
  await typeByHand('Search', 'd');
  expect(countSearches()).toBeGreaterThan(0);
});

test('Enter after typing by hand adds an exact tag in the search alone', async () => {
  await openManual('Check out');

  await typeByHand('Borrower', 'Room 101\n');
  await typeByHand('Search', 'drill\n');
  expectValue('Borrower', 'Room 101');
  expectValue('Search', 'drill');
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2);
  expectNoText(/Unknown code|Not added/);

  await pressControl('Clear text');
  await typeByHand('Search', '101\n');
  expectText('In cart · 1');
  expectValue('Search', '');
});

test('bursts stay apart when the phone ignores the removal of the previous one', async () => {
  await openManual('Check out');
  const field = screen.getByLabelText('Search');
  let nativeText = '';

  await runInApp(() => {
    for (const key of 'T-1\nT-2\n101\n') {
      if (key === '\n') {
        fireEvent(field, 'submitEditing');
      } else {
        nativeText += key;
        fireEvent.changeText(field, nativeText);
      }
    }
  });

  expectText('In cart · 3');
  expectValue('Search', '');
});

test.each([
  ['typing stays in its field', [0, 150, 300], '101', 0],
  ['a burst with one delayed key is a scan', [0, 400, 405], '', 1],
])(
  'behind a blocked thread, %s',
  async (_, timeStamps, expectedText, expectedRowCount) => {
    await openManual('Check out');
    const field = screen.getByLabelText('Borrower');

    await runInApp(() => {
      timeStamps.forEach((timeStamp, index) => {
        fireEvent(field, 'change', { nativeEvent: { timeStamp } });
        fireEvent.changeText(field, '101'.slice(0, index + 1));
      });
      fireEvent(field, 'submitEditing');
    });

    expectValue('Borrower', expectedText);
    expectText(`In cart · ${expectedRowCount}`);
  },
);

test('a refused burst stays one tap away from the checklist', async () => {
  await openManual('Check out');
  await sendBurst('Search', 'NEW-7\nT-1\n');
  await pressControl('Not added · 1');
  expectText('Create item');
});

test('Manual is remembered, and its code field raises no keyboard until it is tapped', async () => {
  const context = await openManual('Check out');
  await restartApp(context);
  await pressControl('Check in');

  expect(screen.getByLabelText('Search')).toHaveProp(
    'showSoftInputOnFocus',
    false,
  );
  await runInApp(() => fireEvent.press(screen.getByLabelText('Search')));
  expect(screen.getByLabelText('Search')).toHaveProp(
    'showSoftInputOnFocus',
    true,
  );
});
