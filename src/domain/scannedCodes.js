import { trimCode } from './textKeys';

// An ISO/IEC 15424 symbology identifier, which some scanners prepend.
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const SNIPE_IT_TAG_URL =
  /^https?:\/\/[^?#]+\/(?:ht|hardware\/bytag)\/([^/?#]+)\/?(?:[?#].*)?$/i;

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

function extractUrlTag(code) {
  const match = SNIPE_IT_TAG_URL.exec(code);
  try {
    return match && decodeURIComponent(match[1]);
  } catch {
    return null;
  }
}

/**
 * Returns `tagCandidates`, the tags that `rawCode` may stand for in order of
 * precedence, and `code`, the tag that a new item for this label would get.
 */
export function parseScannedCode(rawCode) {
  const trimmedCode = trimCode(rawCode);
  const payload = trimCode(trimmedCode.replace(SYMBOLOGY_PREFIX, ''));
  const urlTag = extractUrlTag(payload);
  return {
    code: urlTag || payload || trimmedCode,
    tagCandidates: [
      ...new Set([trimmedCode, payload, getEquivalentBarcode(payload), urlTag]),
    ].filter(Boolean),
  };
}
