import { AppError } from '../../domain/AppError';
import { toFilledRows } from './cells';
import { toHeaderKey } from './columns';
import {
  assertColumnLimit,
  assertRowLimit,
  createAppFileError,
} from './fileChecks';

// A CSV file can also start with a bracket: "[Name],[Asset Tag]".
const JSON_START_PATTERN = /^\s*(?:\{|\[\s*(?:[{["\]/]|null|\d+\s*,|$))/;

// Finds JSON below a comment or a heading. CSV would have doubled the quotes.
const OBJECT_LINE_PATTERN = /^[ \t[]*\{\s*"\w[^"\n]*"\s*:/m;
const SAMPLE_LENGTH = 1024;

const FILE_TYPE_BY_RECORD_TYPE = new Map([
  ['check_out', 'history'],
  ['check_in', 'history'],
  ['checkout_request', 'request'],
]);

const LIST_INSTRUCTION =
  'It needs one list, like [{"name": "Laptop", "assetTag": "LAP-0142"}].';

export function isJsonText(text) {
  return (
    JSON_START_PATTERN.test(text) ||
    OBJECT_LINE_PATTERN.test(text.slice(0, SAMPLE_LENGTH))
  );
}

function isRecord(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes the file, so it is not kept as the cause.
    throw new AppError(
      `Invalid JSON: length=${text.length}`,
      "This file isn't valid JSON. Remove any comments or text around the list, and look for a missing or extra comma, quote or bracket.",
    );
  }
}

function assertNotAppFile(document) {
  const record = Array.isArray(document) ? document[0] : document;
  const fileType = FILE_TYPE_BY_RECORD_TYPE.get(record?.type);
  if (fileType) {
    throw createAppFileError(fileType);
  }
}

/** Accepts an array, or an object that wraps one: {"items": [...]}. */
function findRecords(document) {
  assertNotAppFile(document);
  const lists = Array.isArray(document)
    ? [document]
    : Object.values(document).filter(
        value => Array.isArray(value) && value.some(isRecord),
      );
  if (lists.length !== 1) {
    throw new AppError(
      `Expected one array of objects: arrayCount=${lists.length}`,
      `This JSON file has ${
        lists.length ? 'several lists' : 'no list of items'
      }. ${LIST_INSTRUCTION}`,
    );
  }
  const [records] = lists;
  assertRowLimit(records.length);
  const index = records.findIndex(value => value !== null && !isRecord(value));
  if (index !== -1) {
    throw new AppError(
      `Array element is not an object: index=${index}`,
      `Entry ${index + 1} of this JSON file isn't an item. ${LIST_INSTRUCTION}`,
    );
  }
  return records;
}

export function readJson(text) {
  const headerCells = [];
  const nestedIndexes = new Set();
  const spellingByProperty = new Map();
  const spellingByHeaderKey = new Map();
  const indexByHeader = new Map();

  function getFirstSpelling(property) {
    if (!spellingByProperty.has(property)) {
      const headerKey = toHeaderKey(property);
      const spelling = spellingByHeaderKey.get(headerKey) ?? property;
      spellingByHeaderKey.set(headerKey, spelling);
      spellingByProperty.set(property, spelling);
    }
    return spellingByProperty.get(property);
  }

  // "assetTag" and "Asset Tag" share a column, except in a record with both.
  function getColumnIndex(property, record) {
    const spelling = getFirstSpelling(property);
    const header = spelling in record ? property : spelling;
    if (!indexByHeader.has(header)) {
      indexByHeader.set(header, headerCells.length);
      assertColumnLimit(headerCells.push(header));
    }
    return indexByHeader.get(header);
  }

  const cellArrays = findRecords(parseJson(text)).map(record => {
    const cells = [];
    for (const property of Object.keys(record ?? {})) {
      const index = getColumnIndex(property, record);
      cells[index] = record[property];
      if (typeof cells[index] === 'object' && cells[index] !== null) {
        nestedIndexes.add(index);
      }
    }
    return cells;
  });
  const rows = toFilledRows(cellArrays, 1);
  return { format: 'json', headerCells, nestedIndexes, rows, titleCount: 0 };
}
