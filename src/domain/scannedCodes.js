import { trimCode } from './textKeys';

// An ISO/IEC 15424 symbology identifier, which some scanners prepend.
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const MAX_QUERY_VALUE_COUNT = 50;
const URL_PARTS = /^https?:\/\/[^/?#]+([^?#]*)(?:\?([^#]*))?/i;
const SNIPE_IT_TAG_PATH = /\/(?:ht|hardware\/bytag)\/(.+?)\/?$/i;

function hasValidCheckDigit(digits) {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + digit * (index % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** The EAN-13 form of a UPC-A code, or the reverse. */
function getEquivalentBarcode(code) {
  if (!/^0?\d{12}$/.test(code) || !hasValidCheckDigit(code)) {
    return null;
  }
  return code.length === 12 ? `0${code}` : code.slice(1);
}

function decodeUrlPart(text = '') {
  try {
    return decodeURIComponent(text);
  } catch {
    // A percent sign that starts no escape is part of the tag.
    return text;
  }
}

/** A Snipe-IT `tag`, and the `values` of the last path segment and the query. */
function parseUrl(code) {
  const [, path = '', query = ''] = URL_PARTS.exec(code) ?? [];
  const queryValues = query
    .split('&', MAX_QUERY_VALUE_COUNT)
    .map(pair => pair.slice(pair.indexOf('=') + 1).replaceAll('+', ' '));
  return {
    tag: decodeUrlPart(SNIPE_IT_TAG_PATH.exec(path)?.[1]),
    values: [path.split('/').findLast(Boolean), ...queryValues].map(
      decodeUrlPart,
    ),
  };
}

function listDistinctCodes(codes) {
  return [...new Set(codes)].filter(Boolean);
}

/**
 * Interprets a read. `tagCandidates` are the tags that it finds, in order of
 * precedence. `code` is the tag that a new item for this label would get.
 * `suggestionTiers` are the other tags or serials that it resembles, closest first.
 */
export function parseScannedCode(rawCode) {
  const trimmedCode = trimCode(rawCode).replace(/\r\n?/g, '\n');
  const payload = trimCode(trimmedCode.replace(SYMBOLOGY_PREFIX, ''));
  const url = parseUrl(payload);
  const code = trimCode(url.tag) || payload || trimmedCode;
  return {
    code,
    tagCandidates: listDistinctCodes([
      trimmedCode,
      payload,
      getEquivalentBarcode(payload),
      code,
    ]),
    suggestionTiers: [
      [code.slice(1), code.slice(0, -1)],
      [code.slice(1, -1)],
      url.values,
    ].map(listDistinctCodes),
  };
}
