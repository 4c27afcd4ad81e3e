import { isDeepStrictEqual } from 'util';

/** `toEqual`, with a fast path for the many comparisons that pass. */
export function assertEqual(actual, expected) {
  if (!isDeepStrictEqual(actual, expected)) {
    expect(actual).toEqual(expected);
  }
}
