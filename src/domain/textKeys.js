/** The form in which asset tags, serials and borrowers are compared. */
export function toComparisonKey(text) {
  return text.trim().normalize('NFC').toLowerCase();
}

/** An `assetTagKey` without its leading zeros. */
export function toUnpaddedKey(assetTagKey) {
  return assetTagKey.replace(/^0+(?=.)/, '');
}

const VISIBLE_RANGE = /[^\s\p{Cc}\p{Cf}](?:[^]*[^\s\p{Cc}\p{Cf}])?/u;

/** Removes surrounding white space, control and zero-width characters. */
export function trimCode(code) {
  return VISIBLE_RANGE.exec(code)?.[0] ?? '';
}
