import { screen } from '@testing-library/react-native';
import { showToast } from '../../src/shell/toasts';
import {
  drawSignature,
  enterText,
  expectNoText,
  expectText,
  pressButtons,
  pressControl,
  queryBusyButton,
  runInApp,
  startApp,
} from '../support/app';
import { checkOutTags, createTags } from '../support/operations';
import { listSheetRows, openSheet } from '../support/sheets';

/** Blocks the statements after the next COMMIT until the returned function is called. */
function blockReadsAfterCommit({ services: { databaseFile } }) {
  let resumeReads;
  const resumption = new Promise(resolve => {
    resumeReads = resolve;
  });
  databaseFile.beforeExecute = sql => {
    if (sql === 'COMMIT') {
      databaseFile.beforeExecute = () => resumption;
    }
  };
  return resumeReads;
}

async function signSheet() {
  await enterText('Approver name', 'Stores manager');
  await drawSignature();
}

test.each([
  ['Submit', 'draft', 'pending', /submitted/, 'Approve'],
  ['Approve', 'pending', 'approved', /approved\./, 'Approved by'],
  [
    'Check out items',
    'approved',
    'fulfilled',
    /^Checked out 2 items/,
    'Copy to cart',
  ],
])(
  '%s stays busy, with no toast, until the sheet shows its result',
  async (label, state, nextState, message, nextText) => {
    const context = await openSheet(state);
    if (state === 'pending') {
      await signSheet();
    }
    const resumeReads = blockReadsAfterCommit(context);

    await pressControl(label);
    expect(listSheetRows(context)).toMatchObject([{ state: nextState }]);
    expect(queryBusyButton()).toHaveTextContent(label);
    expectNoText(message);
    await runInApp(resumeReads);

    expectText(message);
    expectText(nextText);
    expect(queryBusyButton()).toBeNull();
  },
);

test('Mark as lost shows no toast while the screen still shows the loan', async () => {
  const items = createTags(1);
  const context = await startApp({
    items,
    seedRecords: seedContext => checkOutTags(seedContext, items),
  });
  await pressButtons(/Item LAP-0001/, 'More', 'Mark as lost');
  const resumeReads = blockReadsAfterCommit(context);

  await pressControl('Mark as lost');
  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  expectNoText('Marked Item LAP-0001 as lost.');
  await runInApp(resumeReads);

  expectText('Marked Item LAP-0001 as lost.');
  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
});

test('a tap on the last row before the reread does not close the sheet unwarned', async () => {
  const context = await openSheet('pending');
  const resumeReads = blockReadsAfterCommit(context);

  await pressButtons('Remove Item LAP-0001', 'Remove Item LAP-0002');
  await runInApp(resumeReads);
  expect(listSheetRows(context)).toMatchObject([{ state: 'pending' }]);
  await pressControl('Remove Item LAP-0002');

  expectText(/this closes the sheet/);
});

test('Reject offers no Cancel once it has committed', async () => {
  const context = await openSheet('pending');
  const resumeReads = blockReadsAfterCommit(context);

  await pressButtons('Reject', 'Reject');
  expectNoText('Cancel');
  await runInApp(resumeReads);

  expectText('SH-0001 rejected. Its items are available.');
});

test('Back does not call a committed approval unsaved', async () => {
  const context = await openSheet('pending');
  await signSheet();
  const resumeReads = blockReadsAfterCommit(context);

  await pressButtons('Approve', 'Back');
  expectNoText('Discard changes?');
  expectNoText('Sheet SH-0001');
  await runInApp(resumeReads);

  expectText('SH-0001 approved.');
});

test("the previous toast's timeout does not hide one that has yet to render", async () => {
  await startApp();
  await runInApp(() => showToast('Saved.'));

  await runInApp(() => {
    showToast('Checked in 1 item');
    jest.advanceTimersByTime(2500);
  });

  expectText('Checked in 1 item');
});
