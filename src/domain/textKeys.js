/** The form in which asset tags and serials are compared. */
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

/**
 * The form in which borrowers are compared: without case, character width,
 * inner spacing or the kind of apostrophe, but with accents.
 */
export function toBorrowerKey(name) {
  return (
    name
      .replace(/[‘’‛ʼʻ′`´｀]/g, "'")
      .normalize('NFKC')
      // The round trip folds ı and ß; lower-casing İ leaves a combining dot.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replaceAll('i\u0307', 'i')
      .replaceAll('ς', 'σ')
      .replace(/\s+/g, ' ')
      .trim()
      .normalize('NFC')
  );
}

const GS1_IDENTIFIER = /\((\d{2,4})\)/g;
const GS1_SEPARATOR = '\u001d';

/** An `assetTagKey` without Code 39 asterisks, or GS1 brackets and separators. */
export function toBareKey(assetTagKey) {
  const key = assetTagKey
    .replace(/^\*(.+)\*$/, '$1')
    .replaceAll(GS1_SEPARATOR, '');
  return key.search(GS1_IDENTIFIER) === 0
    ? key.replace(GS1_IDENTIFIER, '$1')
    : key;
}
