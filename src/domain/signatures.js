// In points. A narrower stroke is a dot, a speck or a vertical swipe.
const MIN_STROKE_WIDTH = 10;
const MIN_SIGNATURE_WIDTH = 30;

/** Two such base64 strings and a sheet's text fit Android's 2 MB row limit. */
export const MAX_SIGNATURE_LENGTH = 900000;

/** A pad's image has no more pixels, so it fits that length even uncompressed. */
export const MAX_SIGNATURE_PIXEL_COUNT = 160000;

function getStrokeWidth({ points }) {
  let left = Infinity;
  let right = -Infinity;
  for (const { x } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
  }
  return right - left;
}

/** Whether `strokes`, each `{ points: [{ x, y }] }`, are more than stray marks. */
export function isSignature(strokes) {
  const totalWidth = strokes
    .map(getStrokeWidth)
    .filter(width => width >= MIN_STROKE_WIDTH)
    .reduce((sum, width) => sum + width, 0);
  return totalWidth >= MIN_SIGNATURE_WIDTH;
}
