import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import App from '../../App';
import { SQL_TIMEOUT_MS } from '../../src/config/timing';
import { createFakeDatabaseFile } from '../fakes/database';
import { createFakeServices } from '../fakes/services';
import {
  createAppContext,
  enterText,
  expectNoText,
  expectText,
  failStatements,
  launchApp,
  pressButtons,
  pressControl,
  runInApp,
  startApp,
} from '../support/app';
import { createPendingPromise, listLogLines } from '../support/failures';
import { createTags, queryRows } from '../support/operations';

const items = createTags(1);
const CORRUPTION_MESSAGE = 'database disk image is malformed';

test('a database that cannot open blocks the app until Retry succeeds', async () => {
  const context = await createAppContext({ items });
  const { databaseFile } = context.services;
  databaseFile.openError = new Error('unable to open database file');
  await launchApp(context);

  await pressControl('Retry');
  expectText("Your records couldn't be opened");
  expectNoText('Start again');
  databaseFile.openError = null;
  await pressControl('Retry');

  expectText('Item LAP-0001');
});

test('a database from a newer release asks for an update', async () => {
  await startApp({
    items,
    seedRecords: seedContext =>
      queryRows(seedContext, 'PRAGMA user_version = 99'),
  });

  expectText('LendTag needs an update');
  expectNoText('Start again');
});

test('corruption found by a later query offers a confirmed "Start again" that keeps the file', async () => {
  const context = await startApp({ items });
  const { databaseFile } = context.services;
  failStatements(context, /^SELECT/, CORRUPTION_MESSAGE);
  await enterText('Search', 'lap');
  failStatements(context, null);

  await pressButtons('Start again', 'Cancel');
  expect(databaseFile.archives).toHaveLength(0);
  await pressButtons('Start again', 'Start again');

  expectText('No items yet');
  expect(databaseFile.archives).toHaveLength(1);
});

test('a render of App after "Start again" does not archive the new database', async () => {
  const databaseFile = createFakeDatabaseFile({
    bytes: new Uint8Array(4096).fill(1),
  });
  const services = createFakeServices({ databaseFile });
  await launchApp({ services });
  await pressButtons('Start again', 'Start again');

  await runInApp(() => screen.rerender(<App services={services} />));

  expectText('No items yet');
  expect(databaseFile.archives).toHaveLength(1);
});

test('a commit that never answers is not reported as having changed nothing', async () => {
  const context = await startApp({ items });
  const { clock, databaseFile } = context.services;
  await pressControl(/Item LAP-0001/);
  await enterText('Name', 'Chromebook');
  databaseFile.beforeExecute = sql =>
    sql === 'COMMIT' && createPendingPromise();

  await pressControl('Save');
  await runInApp(() => clock.advanceTime(SQL_TIMEOUT_MS));

  expectText(/may or may not have been saved/);
  expectNoText(/nothing was changed/);
  expect(
    listLogLines(context).filter(line => line.includes('call=execute')),
  ).toEqual([expect.stringMatching(/^saveItem: /)]);
});

test('a failed read shows Retry and no stale rows', async () => {
  const context = await startApp({ items });

  failStatements(context, /^SELECT/, 'disk I/O error');
  await pressControl('Available, 1', 'tab');
  expectNoText('Item LAP-0001');
  failStatements(context, null);
  await pressControl('Retry');

  expectText('Item LAP-0001');
});

test('a rendering error shows a screen with Retry', async () => {
  const { services } = await startApp({ items });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services.Scanner = () => {
    throw new Error('Render failed');
  };

  await pressControl('Check out');
  expectText("This screen couldn't be shown");
  await pressControl('Retry');

  expectText('Item LAP-0001');
});

test("Android's Back button closes a dialog first, then asks about a changed form", async () => {
  const handlers = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  const pressBackButton = () =>
    runInApp(() => [...handlers].findLast(handler => handler()));
  await startApp();
  await pressControl('Add item');
  await enterText('Name', 'Drill');
  await pressControl('Menu');

  await pressBackButton();
  expectNoText('Settings');
  expectText('New item');
  await pressBackButton();

  expectText('Discard changes?');
});
