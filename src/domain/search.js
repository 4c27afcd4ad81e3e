import Fuse from 'fuse.js';
import { MAX_ASSET_TAG_LENGTH } from '../config/limits';

// Letters whose accent or variant form Unicode does not decompose.
const LETTER_FOLDS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  // iOS keyboards type curly quotation marks.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTER = new RegExp(
  `[\\u0300-\\u036f]|[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);

const SORTED_NUMBER_WIDTH = 6;
const MAX_CORRECTION_COUNT = 3;
const FUSE_OPTIONS = {
  threshold: 0.34,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
};

/** Joins `values` into lower-case text without accents, on one line. */
export function toSearchText(...values) {
  return values
    .filter(Boolean)
    .join(' ')
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_CHARACTER, character => LETTER_FOLDS[character] ?? '')
    .replace(/\s+/g, ' ');
}

export function splitSearchTerms(search) {
  const terms = toSearchText(search.slice(0, MAX_ASSET_TAG_LENGTH)).split(' ');
  return [...new Set(terms)].filter(Boolean);
}

/** A unique key that orders items by name, with 2 before 10, then by tag. */
export function createSortKey(name, assetTagKey) {
  const paddedName = toSearchText(name).replace(/\d+/g, digits =>
    digits.padStart(SORTED_NUMBER_WIDTH, '0'),
  );
  return `${paddedName}\n${assetTagKey}`;
}

/** The distinct words in `values` that a misspelled term may be corrected to. */
export function extractWords(values) {
  const text = toSearchText([...new Set(values)].join(' '));
  return [...new Set(text.match(/\p{L}{3,}/gu))];
}

/** A term with a digit or punctuation may be a tag or a serial. */
export function isCorrectable(term) {
  return /^\p{L}{4,32}$/u.test(term);
}

/** The words of `vocabulary` that are nearest to `term`, best first. */
export function rankCorrections(term, vocabulary) {
  const getLengthDifference = match =>
    Math.abs(match.item.length - term.length);
  return new Fuse(vocabulary, FUSE_OPTIONS)
    .search(term)
    .sort(
      (left, right) =>
        left.score - right.score ||
        getLengthDifference(left) - getLengthDifference(right),
    )
    .slice(0, MAX_CORRECTION_COUNT)
    .map(match => match.item);
}
