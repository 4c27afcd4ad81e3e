import { screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  failStatements,
  pressControl,
  runInApp,
  startApp,
} from '../support/app';
import { listLogLines } from '../support/failures';
import {
  createTags,
  getItemRow,
  queryRows,
  seedSheet,
} from '../support/operations';

const items = createTags(1);

function failReads(context) {
  failStatements(context, /^SELECT/, 'disk I/O error');
}

function failReadsAfterCommit(context) {
  context.services.databaseFile.beforeExecute = sql => {
    if (sql === 'COMMIT') {
      failReads(context);
    }
  };
}

async function retryReads(context) {
  failStatements(context, null);
  await pressControl('Retry');
  expectNoText("This couldn't be loaded");
}

test('a failed read after Submit shows Retry in place of the draft', async () => {
  const context = await startApp({
    items,
    seedRecords: seedContext => seedSheet(seedContext, 'draft', items),
  });
  await pressControl(/^Requests/, 'tab');
  await pressControl(/SH-0001/);

  failReadsAfterCommit(context);
  await pressControl(/^Submit/);

  expect(queryRows(context, 'SELECT state FROM approval_sheets')).toEqual([
    { state: 'pending' },
  ]);
  expectText('SH-0001 submitted. Its items are reserved.');
  expectText("This couldn't be loaded");
  expect(screen.queryByRole('button', { name: /^Submit/ })).toBeNull();
  expect(listLogLines(context)).toContain('sheetQuery: disk I/O error');
  await retryReads(context);
  expect(screen.getByRole('button', { name: 'Reject' })).toBeOnTheScreen();
});

test('a failed read after saving an item shows Retry in place of the old name and counts', async () => {
  const context = await startApp({ items });
  await pressControl(/Item LAP-0001/);
  await enterText('Name', 'Chromebook');

  failReadsAfterCommit(context);
  await pressControl('Save');

  expectText("This couldn't be loaded");
  expectNoText('Item LAP-0001');
  expect(screen.queryByRole('tab', { name: /^All, \d/ })).toBeNull();
  await retryReads(context);
  expectText('Chromebook');
});

test('a failed refresh hides an open item, and Retry restores what was typed', async () => {
  const context = await startApp({ items });
  await pressControl(/Item LAP-0001/);
  await enterText('Name', 'Chromebook');

  failReads(context);
  await runInApp(context.services.appState.emitForeground);
  expect(screen.queryByLabelText('Name')).toBeNull();
  await retryReads(context);
  await pressControl('Save');

  expect(getItemRow(context, items[0]).name).toBe('Chromebook');
});
