import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { saveItem } from '../../src/api/items/items';
import { FAKE_SIGNATURE_PNG } from '../fakes/services';
import {
  drawSignature,
  enterText,
  expectNoText,
  expectText,
  failStatements,
  pressButtons,
  pressControl,
  restartApp,
  runInApp,
  scanCodes,
  startApp,
} from '../support/app';
import {
  createTags,
  getItemId,
  getStatuses,
  queryRows,
  seedSheet,
} from '../support/operations';
import {
  getSheetCard,
  getSheetRow,
  listSheetRows,
  openFirstSheet,
  openSheet,
  TAGS,
} from '../support/sheets';

const [TAG_A, TAG_B] = TAGS;

function drawStroke(label, points) {
  return runInApp(() =>
    fireEvent(screen.getByLabelText(label), 'stroke', points),
  );
}

test('a row shows the submitted name and tag, what they are now, and opens its item', async () => {
  await openSheet('pending', {
    seedRecords: context =>
      saveItem(context, {
        itemId: getItemId(context, TAG_A),
        values: { name: 'Saw', assetTag: 'SAW-1' },
      }),
  });

  expect(getSheetRow(TAG_A)).toHaveTextContent(
    /LAP-0001Renamed since: now SawRetagged since: now SAW-1/,
  );
  expect(getSheetRow(TAG_B)).not.toHaveTextContent(/since/);
  await pressControl(/^Item LAP-0001/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Saw');
});

test('a damaged item and a passed due date are shown before signing', async () => {
  await openSheet('pending', {
    seedRecords(context) {
      queryRows(
        context,
        "UPDATE items SET condition = 'damaged' WHERE asset_tag = ?",
        [TAG_B],
      );
      context.services.clock.setTime('2027-01-15T00:00');
    },
  });

  expect(getSheetRow(TAG_B)).toHaveTextContent(/damaged/i);
  expect(getSheetRow(TAG_A)).not.toHaveTextContent(/damaged/i);
  expectText('Damaged or incomplete: Item LAP-0002 (LAP-0002).');
  expectText('Due date has passed');
  await pressControl('Back');

  expect(getSheetCard()).toHaveTextContent(/Due date has passed/);
});

test.each([
  ['a dot', [{ x: 80, y: 60 }]],
  [
    'a vertical swipe',
    [
      { x: 80, y: 140 },
      { x: 92, y: 5 },
    ],
  ],
])('%s on the pad does not approve', async (description, points) => {
  const context = await openSheet('pending');
  await enterText('Approver name', 'Site supervisor');

  await pressControl('Tap to sign');
  await drawStroke('Signature', points);
  await pressControl('Approve');

  expectText(/^A signature is required/);
  expect(listSheetRows(context)).toMatchObject([{ state: 'pending' }]);
});

test("the borrower's signature is stored with the approval", async () => {
  const context = await openSheet('pending');

  await drawSignature();
  await pressButtons('Back', 'Keep editing', 'Let the borrower sign too');
  await drawSignature("Borrower's signature (optional)");
  await enterText('Approver name', 'Site supervisor');
  await pressButtons('Approve', 'Back');

  expectText('Approved · 1');
  expect(listSheetRows(context)).toMatchObject([
    { borrower_signature_png: FAKE_SIGNATURE_PNG },
  ]);
});

test("a dot on the borrower's pad is neither stored nor dropped unasked", async () => {
  const context = await openSheet('pending');
  await enterText('Approver name', 'Site supervisor');
  await drawSignature();

  await pressButtons('Let the borrower sign too', /^Tap to sign/);
  await drawStroke("Borrower's signature (optional)", [{ x: 80, y: 60 }]);
  await pressControl('Approve');
  expectText(/isn't a signature/);
  await pressButtons("Clear borrower's signature", 'Approve');

  expect(listSheetRows(context)).toMatchObject([
    { state: 'approved', borrower_signature_png: null },
  ]);
});

test('a pad that restarts during a stroke says so, unlocks scrolling and accepts a signature', async () => {
  const context = await openSheet('pending');
  const emitPadEvent = (...event) =>
    runInApp(() => fireEvent(screen.getByLabelText('Signature'), ...event));
  const isScrollEnabled = () =>
    screen.UNSAFE_getAllByType(FlatList).at(-1).props.scrollEnabled;
  await enterText('Approver name', 'Site supervisor');
  await pressControl('Tap to sign');

  await emitPadEvent('strokeStart');
  expect(isScrollEnabled()).toBe(false);
  await emitPadEvent('error', new Error('WebView render process ended'));
  expectText('The signature pad restarted. Sign again.');
  expect(isScrollEnabled()).toBe(true);
  await drawSignature();
  await pressControl('Approve');

  expect(listSheetRows(context)).toMatchObject([{ state: 'approved' }]);
});

test('the name and the signature outlast the removal of a row', async () => {
  const context = await openSheet('pending', { tags: createTags(11) });
  await enterText('Approver name', 'Site supervisor');
  await drawSignature();

  await pressButtons(`Remove Item ${TAG_B}`, 'Approve');

  expectText('Items · 10');
  expect(listSheetRows(context)).toMatchObject([{ state: 'approved' }]);
});

test('a rejection keeps its name, reason and time, and a failed one loses no text', async () => {
  const context = await openSheet('pending');
  await enterText('Approver name', 'Site supervisor');
  await pressControl('Reject');
  await enterText('Reason (optional)', 'Needed for the audit');
  await pressButtons('Cancel', 'Reject');

  failStatements(context, /^UPDATE approval_sheets/);
  await pressControl('Reject');
  expectText(/couldn't be saved/);
  failStatements(context, null);
  await pressControl('Reject');
  await restartApp(context);
  await openFirstSheet();

  expectText('Rejected');
  expectText('Site supervisor');
  expectText('Needed for the audit');
  expectText(/^Today 10:00/);
  expect(getStatuses(context, [TAG_A])).toEqual(['available']);
});

test('a rejection needs neither a name nor a reason', async () => {
  await openSheet('pending');

  await pressButtons('Reject', 'Reject');

  expectText(/^Today 10:00/);
  expectNoText('Reason');
});

test('a draft that has grown long has its sign-off above its rows after Submit', async () => {
  const items = createTags(12);
  const context = await startApp({
    items,
    seedRecords: seedContext => seedSheet(seedContext, 'draft', [items[0]]),
  });
  await openFirstSheet();
  await pressControl('Edit');
  await scanCodes(context, ...items.slice(1));
  await pressButtons(/^Save draft/, 'Submit');
  const [firstText] = screen.getAllByText(/^(Approver name|Items · 12)$/);
  expect(firstText).toHaveTextContent('Approver name');
});
