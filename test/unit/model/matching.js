import { assertEqual } from '../support/assertEqual';

/** `actual` with only the keys that `expected` has, at every depth. */
function pickExpectedKeys(actual, expected) {
  if (!actual || !expected || typeof expected !== 'object') {
    return actual;
  }
  if (Array.isArray(actual)) {
    return actual.map((value, index) =>
      pickExpectedKeys(value, expected[index]),
    );
  }
  const picked = {};
  for (const key in expected) {
    picked[key] = pickExpectedKeys(actual[key], expected[key]);
  }
  return picked;
}

/** `toMatchObject`, with a fast path for the many comparisons that pass. */
export function assertMatches(actual, expected) {
  assertEqual(pickExpectedKeys(actual, expected), expected);
}

/** A stable sort, which keeps the order of the records that share a `field`. */
export function sortRecords(records, field = 'id') {
  return [...records].sort(
    (left, right) =>
      Number(left[field] > right[field]) - Number(left[field] < right[field]),
  );
}

export function listPageRows({ pages }) {
  return pages.flatMap(page => page.rows);
}
