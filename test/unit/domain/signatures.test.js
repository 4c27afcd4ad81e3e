import { MAX_LONG_TEXT_LENGTH } from '../../../src/config/limits';
import {
  isSignature,
  MAX_SIGNATURE_LENGTH,
} from '../../../src/domain/signatures';

const ANDROID_ROW_BYTE_LIMIT = 2000000;

function createStroke(...coordinates) {
  return { points: coordinates.map(([x, y]) => ({ x, y })) };
}

const createSpeck = x => createStroke([x, 50], [x + 6, 56], [x, 56]);

test.each([
  ['no stroke', []],
  ['a stroke with no point', [createStroke()]],
  ['a dot', [createStroke([50, 50])]],
  ['two distant dots', [createStroke([10, 20]), createStroke([280, 120])]],
  ['a row of specks', [20, 60, 100, 140, 180, 220].map(createSpeck)],
  ['a vertical swipe', [createStroke([150, 140], [158, 60], [171, -90])]],
])('%s is not a signature', (description, strokes) => {
  expect(isSignature(strokes)).toBe(false);
});

test.each([
  ['one long stroke', [createStroke([30, 90], [90, 40], [180, 100])]],
  [
    'a small X',
    [createStroke([40, 40], [58, 60]), createStroke([58, 40], [40, 60])],
  ],
  ['a stroke from right to left', [createStroke([200, 80], [120, 70])]],
])('%s is a signature', (description, strokes) => {
  expect(isSignature(strokes)).toBe(true);
});

test("two signatures and a sheet's text fit in an Android row", () => {
  const maxTextBytes = 2 * 4 * MAX_LONG_TEXT_LENGTH;
  expect(2 * MAX_SIGNATURE_LENGTH + maxTextBytes).toBeLessThan(
    ANDROID_ROW_BYTE_LIMIT,
  );
});
