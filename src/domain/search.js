import Fuse from 'fuse.js';
import { MAX_ASSET_TAG_LENGTH } from '../config/limits';
import { groupValues } from '../utils/arrays';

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
};
const FOLDED_LETTER = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);
const APOSTROPHE = /[`´‘’‚‛′ʻʼ｀]/g;
const QUOTATION_MARK = /[“”„″]/g;
const HYPHEN = /[\p{Pd}\u2212]/gu;
// Accents, Hebrew points, Arabic vowel marks and tatweel, and invisible
// characters. The marks of other scripts distinguish letters, so they stay.
const IGNORED_CHARACTER =
  /[\u0300-\u036f\u0591-\u05c7\u0610-\u061a\u064b-\u065f\u0670\ufe00-\ufe0f\u0640\p{Cf}]/gu;
const NON_ASCII_CHARACTER = /[^\0-~]/;
const WORD_OR_SYMBOL = /[\p{L}\p{M}\p{N}]+|\S/gu;

const SORTED_NUMBER_WIDTH = 6;
const MAX_CORRECTION_COUNT = 3;
const FUSE_OPTIONS = {
  threshold: 0.34,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
};

/** Removes the differences that a search ignores. */
export function foldText(text) {
  // NFKD would split an acute accent or a double prime, so they are folded first.
  const quotedText = text.replace(APOSTROPHE, "'").replace(QUOTATION_MARK, '"');
  if (!NON_ASCII_CHARACTER.test(quotedText)) {
    return quotedText.toLowerCase();
  }
  return quotedText
    .normalize('NFKD')
    .toLowerCase()
    .replace(HYPHEN, '-')
    .replace(IGNORED_CHARACTER, '')
    .replace(FOLDED_LETTER, letter => LETTER_FOLDS[letter]);
}

// The accented letters of Latin, Greek and Cyrillic, as inclusive code point ranges.
const ACCENTED_RANGES = [
  [0xe0, 0x45f],
  [0x1e00, 0x1eff],
];
let variantsByLetter = null;

function indexLetterVariants() {
  const letters = ACCENTED_RANGES.flatMap(([start, end]) =>
    Array.from({ length: end - start + 1 }, (_, offset) =>
      String.fromCodePoint(start + offset),
    ),
  ).filter(letter => letter !== letter.toUpperCase());
  return groupValues(letters, foldText);
}

/** `character`, and the lower-case letters that differ from it only by accents. */
export function listLetterVariants(character) {
  variantsByLetter ??= indexLetterVariants();
  const baseLetter = foldText(character);
  return baseLetter.length === 1
    ? [
        ...new Set([
          character,
          baseLetter,
          ...(variantsByLetter.get(baseLetter) ?? []),
        ]),
      ]
    : [character];
}

function separateWords(foldedText) {
  return foldedText.match(WORD_OR_SYMBOL)?.join(' ') ?? '';
}

/**
 * One folded line for each of `values`, with a space on both sides of each word
 * and symbol. A phrase of whole words is therefore a substring, in this form.
 */
export function toSearchText(...values) {
  return values
    .filter(Boolean)
    .map(value => ` ${separateWords(foldText(value))} `)
    .join('\n');
}

/** As `toSearchText`, with tabs that mark both ends of a tag or a serial. */
export function toCodeSearchText(code) {
  return code ? `\t${toSearchText(code)}\t` : '';
}

/**
 * The substrings of search text that make an item match (all of `terms`), match
 * as a `phrase`, and match as an exact `code`. Null for an empty search.
 */
export function parseSearch(search) {
  const words = foldText(search.slice(0, MAX_ASSET_TAG_LENGTH)).match(/\S+/g);
  return (
    words && {
      words,
      terms: [...new Set(words.map(separateWords))],
      phrase: toSearchText(words.join(' ')),
      code: toCodeSearchText(words.join(' ')),
    }
  );
}

/** A unique key that orders items by name, with 2 before 10, then by tag. */
export function createSortKey(name, assetTagKey) {
  const paddedName = foldText(name)
    .replace(/\s+/g, ' ')
    .replace(/\d+/g, digits => digits.padStart(SORTED_NUMBER_WIDTH, '0'));
  return `${paddedName}\n${assetTagKey}`;
}

/** The distinct words in `values` that a misspelled word may be corrected to. */
export function extractWords(values) {
  const text = foldText([...new Set(values)].join(' '));
  return [...new Set(text.match(/\p{L}{3,}/gu))];
}

/** A word with a digit or punctuation may be a tag or a serial. */
export function isCorrectable(word) {
  return /^\p{L}{4,32}$/u.test(word);
}

/** The entries of `vocabulary` that are nearest to `word`, best first. */
export function rankCorrections(word, vocabulary) {
  const getLengthDifference = match =>
    Math.abs(match.item.length - word.length);
  return new Fuse(vocabulary, FUSE_OPTIONS)
    .search(word)
    .sort(
      (left, right) =>
        left.score - right.score ||
        getLengthDifference(left) - getLengthDifference(right),
    )
    .slice(0, MAX_CORRECTION_COUNT)
    .map(match => match.item);
}
