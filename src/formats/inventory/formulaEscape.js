const FORMULA_PREFIX = '[=+\\-@\\t\\r＝＋－＠]';
const ROUNDED_NUMBER = '\\d(?:[.,]\\d+)?[Ee]\\+\\d+$';

/** Matches a long number as a spreadsheet shortens it: 6.37702E+15. */
export const ROUNDED_NUMBER_PATTERN = new RegExp(`^${ROUNDED_NUMBER}`);

/**
 * Matches text that a CSV export prefixes with an apostrophe: a formula, or
 * text that import would reject as a rounded number. Such text is escaped again
 * if it already follows apostrophes, which keeps the escape reversible.
 */
export const ESCAPE_PATTERN = new RegExp(
  `^'*(?:${FORMULA_PREFIX}|${ROUNDED_NUMBER})`,
);

// Other programs write ="00007" to make a spreadsheet keep leading zeros.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

export function unescapeCell(text) {
  if (text.startsWith("'") && ESCAPE_PATTERN.test(text)) {
    return text.slice(1);
  }
  return TEXT_FORMULA_PATTERN.exec(text)?.[1] ?? text;
}
