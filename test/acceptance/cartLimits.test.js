import { screen } from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  fillCart,
  pressButtons,
  scanCodes,
  startApp,
} from '../support/app';
import { createTags, scanTags } from '../support/operations';

test('"Not added" says when it may have dropped earlier scans', async () => {
  const context = await startApp({ items: ['A'] });
  await fillCart(context, ...createTags(49));
  expectNoText(/Only the newest 50 are kept/);
  await scanCodes(context, 'NEW-1', 'NEW-2');
  expectText('Not added · 50');
  expectText(/Only the newest 50 are kept/);
});

test('a scan that a full cart refused offers Add only once there is room', async () => {
  const items = createTags(501);
  await startApp({
    items,
    seedRecords: context => scanTags(context, 'check_out', items),
  });
  await pressButtons('Check out', 'Continue');
  expectText('LAP-0501 · The list is full');
  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();

  await pressButtons(/^Remove .*LAP-0500/, 'Add');
  expectText('Cart · 500 items');
  expectNoText(/^Not added/);
});
