import { screen } from '@testing-library/react-native';
import { retireItem } from '../../src/api/items/items';
import {
  confirmPicker,
  enterText,
  expectNoText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  restartApp,
  scanCodes,
} from '../support/app';
import {
  checkOutTags,
  getItemId,
  getStatuses,
  seedSheet,
} from '../support/operations';
import {
  getSheetCard,
  getSheetRow,
  listSheetRows,
  openFirstSheet,
  openSheet,
  startWithSheet,
  TAGS,
} from '../support/sheets';

const [TAG_A, TAG_B, TAG_C] = TAGS;

describe('a draft', () => {
  test('names an item that was lent meanwhile on Submit, and offers to remove it', async () => {
    const context = await openSheet('draft', {
      seedRecords: seedContext => checkOutTags(seedContext, [TAG_B]),
    });

    expect(getSheetRow(TAG_B)).toHaveTextContent(/Checked out/);
    await pressControl('Submit');
    expectText(/\(LAP-0002\) is checked out/);
    await pressButtons('Remove it', 'Submit');

    expectText('Items · 1');
    expect(listSheetRows(context)).toMatchObject([{ state: 'pending' }]);
    expect(getStatuses(context, [TAG_B])).toEqual(['checked_out']);
  });

  test('changes only when its edit is saved, and can be discarded', async () => {
    const context = await openSheet('draft');

    await pressControl('Edit');
    await scanCodes(context, TAG_C);
    await pressButtons('Back', 'Discard');
    expectText('Items · 2');
    await pressControl('Edit');
    await scanCodes(context, TAG_C);
    await enterText('Borrower', 'Media club');
    await pressControl(/^Save draft/);
    expectText('Items · 3');
    expectText('Media club');
    await pressButtons('Discard', 'Discard');

    expectText('No requests yet');
  });

  test('marks an item that is on another draft while it is edited', async () => {
    const context = await openSheet('draft', {
      seedRecords: seedContext => seedSheet(seedContext, 'draft', [TAG_C]),
    });

    await pressControl('Edit');
    await scanCodes(context, TAG_C);

    expectText('On draft SH-0002');
    expectNoText('On draft SH-0001');
  });
});

describe('a handover cancels the reminders of its loan', () => {
  async function editDraft(context, assetTag) {
    await openFirstSheet();
    await pressControl('Edit');
    await scanCodes(context, assetTag);
  }

  test.each([
    ['a new draft', fillCart, ['Get approval', 'Create approval sheet']],
    ['a request', fillCart, ['Get approval', 'Create request (JSON)']],
    ['an edited draft', editDraft, ['Save draft · 3']],
  ])('when the cart is saved as %s', async (_, scanTag, commitLabels) => {
    const context = await startWithSheet('draft', {
      seedRecords: seedContext => checkOutTags(seedContext, [TAG_C]),
    });
    const { notifications } = context.services;

    await scanTag(context, TAG_C);
    await pressControl('Check in and add');
    expect(notifications.listScheduled()).not.toEqual([]);
    await pressButtons(...commitLabels);

    expect(notifications.listScheduled()).toEqual([]);
  });
});

describe("a pending sheet's only item", () => {
  const ROUTES = {
    async lent(context, expectWarning) {
      await fillCart(context, TAG_A);
      await pressControl(/^Take off the sheet and add/);
      expectWarning();
      await pressButtons('Take off and add', 'Check out now · 1');
    },
    async retired(context, expectWarning) {
      await pressButtons(/Item LAP-0001/, 'More', 'Retire');
      expectWarning();
      await pressControl('Retire');
    },
    async removed(context, expectWarning) {
      await openFirstSheet();
      await pressControl(`Remove Item ${TAG_A}`);
      expectWarning();
      await pressControl('Remove');
    },
  };

  test.each([
    ['lent', 'checked_out'],
    ['retired', 'retired'],
    ['removed', 'available'],
  ])(
    'is %s after a warning, and the sheet is withdrawn',
    async (route, status) => {
      const context = await startWithSheet('pending', { tags: [TAG_A] });

      await ROUTES[route](context, () => {
        expectText(/this closes the sheet/);
        expect(listSheetRows(context)).toMatchObject([{ state: 'pending' }]);
      });
      await restartApp(context);
      await openFirstSheet();

      expectText('Withdrawn');
      expect(getSheetRow(TAG_A)).toBeOnTheScreen();
      expect(getStatuses(context, [TAG_A])).toEqual([status]);
      await pressControl('Back');
      expect(getSheetCard()).toHaveTextContent(/Withdrawn1 item/);
    },
  );
});

describe('an approved sheet', () => {
  test('is named, with its borrower, when its item is scanned', async () => {
    const context = await startWithSheet('approved', {
      details: { borrower: 'Survey unit' },
    });

    await fillCart(context, TAG_A);

    expectText(/approved on SH-0001 for Survey unit/i);
    expectNoText(/is pending/);
  });

  test('says what went out and when it is due, after a restart too', async () => {
    const context = await openSheet('approved', {
      tags: TAGS,
      async seedRecords(seedContext) {
        await retireItem(seedContext, getItemId(seedContext, TAG_C));
        seedContext.services.clock.setTime('2027-01-20T10:00');
      },
    });
    function expectOutcome() {
      expectText('3 of 4 checked out');
      expectText(/14.*2027/);
      expectText(/^Now due .*25/);
      expect(getSheetRow(TAG_C)).toHaveTextContent(/Not checked out/);
      expect(screen.getAllByText('Not checked out')).toHaveLength(1);
    }

    expect(getSheetRow(TAG_C)).toHaveTextContent(/No longer reserved/);
    expectText('3 of 4 still reserved');
    await pressButtons('Check out items', 'Choose date');
    await confirmPicker('2027-01-25T12:00');
    expectText(/Skipped, as no longer reserved: Item LAP-0003/);
    expectOutcome();
    await restartApp(context);
    await openFirstSheet();
    expectOutcome();
    await pressControl('Back');

    expect(getSheetCard()).toHaveTextContent(
      /3 of 4 checked out.*14.*Now due.*25/,
    );
    expect(context.services.notifications.listScheduled()[0].id).toBe(
      'reminder-2027-01-25',
    );
  });

  test('reads an undone check-out as not checked out', async () => {
    await openSheet('fulfilled', { tags: [TAG_A] });

    await pressButtons(/^Item LAP-0001/, 'Undo', 'Undo', 'Back');

    expectText('0 of 1 checked out');
    expect(getSheetRow(TAG_A)).toHaveTextContent(/Not checked out/);
  });

  test('shows "Generate PDF" alone as busy', async () => {
    const { services } = await openSheet('approved');
    services.share.shareFiles = () => new Promise(() => {});

    await pressControl('Generate PDF');

    expect(screen.getByRole('button', { busy: true })).toHaveTextContent(
      'Generate PDF',
    );
  });
});
