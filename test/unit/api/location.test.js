import { fulfillSheet } from '../../../src/api/sheets/approvals';
import {
  addItemToCart,
  checkInAndAdd,
} from '../../../src/api/carts/cartAdditions';
import {
  loadDraftIntoCart,
  submitSheet,
  updateDraftSheet,
} from '../../../src/api/sheets/draftSheets';
import { checkInItems } from '../../../src/api/carts/cartCommits';
import { yieldToEventLoop } from '../../../src/utils/async';
import { FAKE_POSITION } from '../../fakes/services';
import {
  checkOutTags,
  createSeededContext,
  DEFAULT_DETAILS,
  getItemId,
  getStatuses,
  scanTags,
  seedSheet,
  signSheet,
} from '../../support/operations';
import { getCartTags, getHistory } from '../support/queries';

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

test('a request that never answers delays no scan, and a commit only until its 5 s end', async () => {
  delayPosition();
  await scanTags(context, 'check_out', ['A']);
  await advanceTime(3000);
  const commit = checkOutTags(context, ['B']);
  await advanceTime(1999);
  expect(await getCartTags(context)).toEqual(['A', 'B']);

  await advanceTime(1);
  expect(getStatuses(context, ['A', 'B'])).toEqual([
    'checked_out',
    'checked_out',
  ]);
  await commit;
  await expectLatestTransaction('A', NO_POSITION);

  await checkOutTags(context, ['C']);
  expect(location.requestCount).toBe(1);
});

test('a fix that arrives while the commit waits is recorded for every row', async () => {
  const answerRequest = delayPosition();
  const commit = checkOutTags(context, ['A', 'B'], { locationText: 'Dock' });
  await advanceTime(4000);
  answerRequest(EQUATOR_POSITION);
  await commit;
  await expectLatestTransaction('A', {
    ...EQUATOR_POSITION,
    locationText: 'Dock',
  });
  await expectLatestTransaction('B', EQUATOR_POSITION);
});

test('a commit made while the first scan is still being stored waits for its fix', async () => {
  const answerRequest = delayPosition();
  const operations = [
    scanTags(context, 'check_out', ['A']),
    checkOutTags(context, []),
  ];
  await advanceTime(1000);
  answerRequest(EQUATOR_POSITION);
  await Promise.all(operations);
  await expectLatestTransaction('A', EQUATOR_POSITION);
});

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

test('a check-in and "Check in and add" record their own positions', async () => {
  await checkOutTags(context, ['A', 'B']);
  await moveToEquator();
  await scanTags(context, 'check_out', ['B']);
  await checkInAndAdd(context, {
    cartType: 'check_out',
    itemId: getItemId(context, 'B'),
  });
  await scanTags(context, 'check_in', ['A']);
  await checkInItems(context, { locationText: 'Dock' });
  await expectLatestTransaction('A', {
    ...EQUATOR_POSITION,
    locationText: 'Dock',
  });
  await expectLatestTransaction('B', { ...EQUATOR_POSITION, type: 'check_in' });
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

test('a failed request saves the record without coordinates', async () => {
  location.resolvePosition = () => Promise.reject(new Error('No provider'));
  await checkOutTags(context, ['A']);
  await expectLatestTransaction('A', NO_POSITION);
});

test('the first item asks for the permission, once', async () => {
  await launchApp('undetermined');
  const { requestedNames } = context.services.permissions;
  await scanTags(context, 'check_out', ['MISSING']);
  await advanceTime(0);
  expect(requestedNames).toEqual([]);
  await checkOutTags(context, ['A', 'B']);
  expect(requestedNames).toEqual(['location']);
  await expectLatestTransaction('A', FAKE_POSITION);
});

test('a prompt that is never answered holds a commit for 5 s at most', async () => {
  await launchApp('undetermined');
  context.services.permissions.promptResults.location = new Promise(() => {});
  const commit = checkOutTags(context, ['A']);
  await advanceTime(5000);
  await expectLatestTransaction('A', NO_POSITION);
  await commit;
});
