import { fulfillSheet } from '../../../src/api/sheets/approvals';
import { addItemToCart } from '../../../src/api/carts/cartAdditions';
import {
  loadDraftIntoCart,
  submitSheet,
  updateDraftSheet,
} from '../../../src/api/sheets/draftSheets';
import { checkInItems } from '../../../src/api/carts/cartCommits';
import { yieldToEventLoop } from '../../../src/utils/async';
import { FAKE_POSITION } from '../../fakes/services';
import {
  acceptTags,
  checkOutTags,
  createSeededContext,
  DEFAULT_DETAILS,
  getItemId,
  scanTags,
  seedSheet,
  signSheet,
} from '../../support/operations';
import { getHistory } from '../support/queries';

const NO_POSITION = { lat: null, lng: null };
const EQUATOR_POSITION = { lat: 0, lng: -78.5 };

let context;
let clock;
let location;

async function launchApp(locationStatus) {
  context = await createSeededContext(['A', 'B', 'C'], {
    permissionStatuses: { location: locationStatus },
  });
  ({ clock, location } = context.services);
}

beforeEach(() => launchApp('granted'));

async function expectLatestTransaction(assetTag, expectedFields) {
  expect((await getHistory(context, assetTag))[0]).toMatchObject(
    expectedFields,
  );
}

async function advanceTime(durationMs) {
  await yieldToEventLoop();
  clock.advanceTime(durationMs);
  await yieldToEventLoop();
}

async function moveToEquator(elapsedMs = 60000) {
  await advanceTime(elapsedMs);
  location.resolvePosition = async () => EQUATOR_POSITION;
}

/** Returns a function that answers the next location request. */
function delayPosition() {
  let resolvePosition;
  location.resolvePosition = () =>
    new Promise(resolve => {
      resolvePosition = resolve;
    });
  return position => resolvePosition(position);
}

test('a fix is reused for 60 s, and each row keeps the fix of its scan or pick', async () => {
  await scanTags(context, 'check_out', ['A']);
  await moveToEquator(59999);
  await scanTags(context, 'check_out', ['B']);
  await advanceTime(1);
  await addItemToCart(context, {
    cartType: 'check_out',
    itemId: getItemId(context, 'C'),
  });
  await checkOutTags(context, []);

  expect(location.requestCount).toBe(2);
  await expectLatestTransaction('B', FAKE_POSITION);
  await expectLatestTransaction('C', EQUATOR_POSITION);
});

test('the position of a scan follows the item through an edited, approved sheet', async () => {
  const sheetId = await seedSheet(context, 'draft', ['A']);
  await moveToEquator();
  await loadDraftIntoCart(context, sheetId);
  await scanTags(context, 'draft', ['B']);
  await updateDraftSheet(context, {
    sheetId,
    values: { ...DEFAULT_DETAILS, locationText: 'Dock' },
  });
  await submitSheet(context, sheetId);
  await signSheet(context, sheetId);
  await fulfillSheet(context, { sheetId });
  await expectLatestTransaction('A', {
    ...FAKE_POSITION,
    sheetId,
    locationText: 'Dock',
  });
  await expectLatestTransaction('B', { ...EQUATOR_POSITION, sheetId });
});

test('with the permission denied, only the text is stored', async () => {
  await launchApp('denied');
  await checkOutTags(context, ['A'], { locationText: 'Store B' });
  await expectLatestTransaction('A', {
    ...NO_POSITION,
    locationText: 'Store B',
  });
  expect(location.requestCount).toBe(0);
  expect(context.services.permissions.requestedNames).toEqual([]);
});

test('a fix that arrives 3 s after the commit reaches its transactions, and no others', async () => {
  location.resolvePosition = () => Promise.reject(new Error('No provider'));
  await checkOutTags(context, ['A', 'C']);
  const answerRequest = delayPosition();
  await acceptTags(context, ['A', 'B']);
  await checkOutTags(context, []);
  await expectLatestTransaction('B', NO_POSITION);

  await advanceTime(3000);
  answerRequest(EQUATOR_POSITION);
  await advanceTime(0);
  expect(await getHistory(context, 'A')).toMatchObject([
    EQUATOR_POSITION,
    EQUATOR_POSITION,
    NO_POSITION,
  ]);
  await expectLatestTransaction('B', EQUATOR_POSITION);
  await expectLatestTransaction('C', NO_POSITION);
});

test('a late fix reaches a sheet, a cart row and a rejected scan', async () => {
  await checkOutTags(context, ['C']);
  await advanceTime(60000);
  const answerRequest = delayPosition();
  const sheetId = await seedSheet(context, 'approved', ['A']);
  await scanTags(context, 'check_out', ['B', 'C']);
  answerRequest(EQUATOR_POSITION);
  await advanceTime(60000);
  location.resolvePosition = async () => FAKE_POSITION;

  await fulfillSheet(context, { sheetId });
  await acceptTags(context, []);
  await checkOutTags(context, []);
  for (const assetTag of ['A', 'B', 'C']) {
    await expectLatestTransaction(assetTag, EQUATOR_POSITION);
  }
});

test('a fix that takes more than 5 s is neither stored nor cached', async () => {
  const answerRequest = delayPosition();
  await checkOutTags(context, ['A']);
  await advanceTime(5000);
  answerRequest(FAKE_POSITION);
  await moveToEquator(0);
  await checkOutTags(context, ['B']);
  await expectLatestTransaction('A', NO_POSITION);
  await expectLatestTransaction('B', EQUATOR_POSITION);
});

test('a scan 10 s after a failed request has coordinates', async () => {
  location.resolvePosition = () => Promise.reject(new Error('No provider'));
  await checkOutTags(context, ['A']);
  await expectLatestTransaction('A', NO_POSITION);
  await moveToEquator(10000);
  await scanTags(context, 'check_in', ['A']);
  await checkInItems(context, { locationText: 'Dock' });
  await expectLatestTransaction('A', {
    ...EQUATOR_POSITION,
    locationText: 'Dock',
  });
});

test('an open permission prompt holds no commit, is shown once, and leaves the request its 5 s', async () => {
  await launchApp('undetermined');
  const { permissions } = context.services;
  let answerPrompt;
  permissions.promptResults.location = new Promise(resolve => {
    answerPrompt = resolve;
  });
  await checkOutTags(context, ['A', 'B']);
  await expectLatestTransaction('A', NO_POSITION);

  await advanceTime(20000);
  answerPrompt('granted');
  await advanceTime(0);
  expect(permissions.requestedNames).toEqual(['location']);
  await expectLatestTransaction('A', FAKE_POSITION);
});
