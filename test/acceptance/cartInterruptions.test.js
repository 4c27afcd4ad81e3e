import { screen } from '@testing-library/react-native';
import { markItemLost } from '../../src/api/loans/corrections';
import {
  enterText,
  expectNoText,
  expectText,
  pressButtons,
  pressControl,
  runInApp,
  scanCodes,
  startApp,
} from '../support/app';
import { checkOutTags, getItemId, seedSheet } from '../support/operations';

test('a second draft cannot be edited over an open editor', async () => {
  const context = await startApp({
    items: ['A', 'B'],
    async seedRecords(seedContext) {
      await seedSheet(seedContext, 'draft', ['A'], { borrower: 'First' });
      await seedSheet(seedContext, 'draft', ['B'], { borrower: 'Second' });
      await checkOutTags(seedContext, ['B']);
      await markItemLost(seedContext, { itemId: getItemId(seedContext, 'B') });
    },
  });
  await pressControl(/^Requests/, 'tab');
  await pressButtons(/SH-0001/, 'Edit');
  await scanCodes(context, 'B');
  await pressButtons('Open item', 'Open SH-0002', 'Edit');

  expectText('Go back and finish editing SH-0001 first.');
  expectNoText('Edit SH-0002');
});

test('text typed while the cart is reread stays in the form', async () => {
  const { services } = await startApp({ items: ['A'] });
  await pressControl('Check out');
  await enterText('Borrower', 'An');
  let resumeStatements;
  const pause = new Promise(resolve => {
    resumeStatements = resolve;
  });
  services.databaseFile.beforeExecute = () => pause;

  await runInApp(services.appState.emitForeground);
  await enterText('Borrower', 'Anna');
  await runInApp(resumeStatements);

  expect(screen.getByLabelText('Borrower')).toHaveDisplayValue('Anna');
});

test('a field error stays when the cart is reread', async () => {
  const context = await startApp({ items: ['A'] });
  await pressControl('Check out');
  await scanCodes(context, 'A');
  await pressControl('Check out now · 1');

  await runInApp(context.services.appState.emitForeground);

  expectText('Enter the borrower.');
});

test('a marked row warns once it has become the last item of its sheet', async () => {
  const context = await startApp({
    items: ['A', 'B'],
    seedRecords: seedContext => seedSheet(seedContext, 'pending', ['A', 'B']),
  });
  await pressControl('Check out');
  await scanCodes(context, 'A');
  await pressControl('Take off the sheet and add');
  expectNoText('Closes that sheet');

  await scanCodes(context, 'B');
  await pressButtons('Open sheet', 'Remove Item B', 'Back');

  expectText('Closes that sheet');
});
