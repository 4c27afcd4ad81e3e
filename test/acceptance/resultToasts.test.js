import { screen } from '@testing-library/react-native';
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
      await enterText('Approver name', 'Stores manager');
      await drawSignature();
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
