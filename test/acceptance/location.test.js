import { FAKE_POSITION } from '../fakes/services';
import {
  enterText,
  expectText,
  fillCart,
  pressButtons,
  pressControl,
  restartApp,
  runInApp,
  scanCodes,
  startApp,
} from '../support/app';
import {
  checkOutTags,
  createTags,
  listTransactions,
} from '../support/operations';

const items = createTags(2);
const [TAG_A, TAG_B] = items;

test('a location request that never answers delays only the commit, by 5 s at most', async () => {
  const context = await startApp({ items });
  const { clock, location } = context.services;
  location.resolvePosition = () => new Promise(() => {});

  await fillCart(context, TAG_A, TAG_B);
  expectText('Cart · 2 items');
  clock.advanceTime(3000);
  await pressControl('Check out now');
  expect(listTransactions(context)).toEqual([]);
  await runInApp(() => clock.advanceTime(2000));

  expect(listTransactions(context)).toMatchObject([
    { lat: null },
    { lat: null },
  ]);
});

describe('while a commit waits for a location', () => {
  async function startCommit() {
    const context = await startApp({ items });
    context.services.location.resolvePosition = () => new Promise(() => {});
    await fillCart(context, TAG_A);
    await pressControl('Check out now');
    return context;
  }

  test('a scan on its screen is refused with a warning', async () => {
    const context = await startCommit();

    await scanCodes(context, TAG_B);
    expectText(/^Still saving/);
    await runInApp(() => context.services.clock.advanceTime(5000));

    expect(context.services.haptics.events).toEqual(['tick', 'warning']);
    expect(listTransactions(context)).toMatchObject([{ asset_tag: TAG_A }]);
  });

  test("the next borrower's cart stays out of it", async () => {
    const context = await startCommit();

    await pressButtons('Back', 'Check out');
    await enterText('Borrower', 'Workshop');
    await scanCodes(context, TAG_B);
    await runInApp(() => context.services.clock.advanceTime(5000));
    await restartApp(context);
    await pressButtons('Check out', 'Check out now');

    expect(listTransactions(context)).toMatchObject([
      { asset_tag: TAG_A, borrower: 'Field team B' },
      { asset_tag: TAG_B, borrower: 'Workshop' },
    ]);
  });
});

test('"Location recorded" shows only when every row has coordinates', async () => {
  const context = await startApp({ items });
  const { clock, location } = context.services;
  location.resolvePosition = () => Promise.reject(new Error('No fix'));
  await fillCart(context, TAG_A);
  expectText(/^No GPS fix/);

  clock.advanceTime(120000);
  location.resolvePosition = () =>
    new Promise(resolve => setTimeout(resolve, 60, FAKE_POSITION));
  await scanCodes(context, TAG_B);
  expectText('Some have no GPS fix.');
  await pressControl(/^Remove .*0001$/);

  expectText('Location recorded');
});

test('"Check in and add" records the typed location', async () => {
  const context = await startApp({
    items,
    seedRecords: device => checkOutTags(device, [TAG_A]),
  });

  await fillCart(context, TAG_A);
  await pressControl('Purpose and location');
  await enterText('Location', 'Store B');
  await pressControl('Check in and add');

  expect(listTransactions(context)[1]).toMatchObject({
    type: 'check_in',
    location_text: 'Store B',
  });
});

test('a fix that arrives after "Add them" shows as recorded for every row', async () => {
  const context = await startApp({
    items,
    seedRecords: device => checkOutTags(device, items),
  });
  let resolvePosition;
  context.services.location.resolvePosition = () =>
    new Promise(resolve => {
      resolvePosition = resolve;
    });
  await pressControl('Check in');
  await scanCodes(context, TAG_A);
  await pressControl('Add it');

  await runInApp(() => resolvePosition(FAKE_POSITION));

  expectText('Location recorded');
});
