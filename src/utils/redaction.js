const REDACTED = '***';
const MAX_MESSAGE_LENGTH = 500;

const WORD_PATTERN = /([\p{L}\p{M}\p{N}]+)/u;
const BASE64_PATTERN = /(?=[A-Za-z+/]{0,23}\d)[A-Za-z\d+/]{24,}=*/g;

// Forms in which a message can hold a value that was not the call's input.
const VALUE_PATTERNS = [
  /(["“„«]|\B['‘])([^]*["“”»'’](?!\w)|[^]*)/g, // quoted text
  /\b(content|data|file|https?):\S+/g, // a URI, which can name a file
  BASE64_PATTERN,
  /\B\/[^\n:]*\/[^\n:]*/g, // a path, which can contain spaces
  /-?\d+\.\d{3,}/g, // a coordinate
];

function listTexts(value) {
  return typeof value === 'object'
    ? Object.values(value ?? {}).flatMap(listTexts)
    : [String(value)];
}

/**
 * Replaces each word of `message` that comes from `input`. A library's own
 * sentence shares plain lower-case words with any long input, so such a word
 * counts only as a whole value or beside its neighbor in the input.
 */
function redactInput(message, input) {
  const inputTexts = listTexts(input);
  const inputText = inputTexts.join('\n').replace(BASE64_PATTERN, '');
  // Words are at the odd indexes, between their separators.
  const parts = message.split(WORD_PATTERN);

  function isPairInInput(index) {
    const pair = parts.slice(index, index + 3);
    return index > 0 && pair.length === 3 && inputText.includes(pair.join(''));
  }

  function isWordInInput(word) {
    if (/^[a-z]+$/.test(word)) {
      return inputTexts.includes(word);
    }
    return /^\w+$/.test(word)
      ? new RegExp(`(^|[^A-Za-z\\d])${word}(?![A-Za-z\\d])`).test(inputText)
      : inputText.includes(word);
  }

  return parts
    .map((part, index) =>
      index % 2 === 1 &&
      (isWordInInput(part) || isPairInInput(index) || isPairInInput(index - 2))
        ? REDACTED
        : part,
    )
    .join('');
}

/** An error's `message` without the values that it quotes, from `input` or elsewhere. */
export function redactMessage(message, input) {
  const text = VALUE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REDACTED),
    message,
  );
  return redactInput(text.slice(0, MAX_MESSAGE_LENGTH), input);
}
