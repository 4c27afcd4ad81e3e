import Papa from 'papaparse';
import { yieldToEventLoop } from '../../utils/async';
import { getFilledWidth, toFilledRows } from './cells';
import { detectCsvLayout } from './csvLayout';
import {
  assertColumnLimit,
  assertRowLimit,
  assertValidQuotes,
  MAX_COLUMN_COUNT,
} from './fileChecks';

const CHUNK_LENGTH = 128 * 1024;

// Excel reads a first line of "sep=;" as an option and does not number it.
const SEPARATOR_LINE_PATTERN = /^sep=.\n/i;

/**
 * Calls `onRows` with each chunk's non-blank rows. A chunk that ends inside
 * quotes is doubled, so an unclosed quote takes linear time; papaparse's own
 * chunks have a fixed size, which makes it quadratic.
 */
async function parseInChunks(text, delimiter, onRows) {
  let startIndex = 0;
  let rowNumber = 1;
  let chunkLength = CHUNK_LENGTH;
  while (startIndex < text.length) {
    const endIndex =
      text.indexOf('\n', startIndex + chunkLength) + 1 || text.length;
    const { data, errors } = Papa.parse(text.slice(startIndex, endIndex), {
      delimiter,
      newline: '\n',
    });
    if (errors[0]?.code === 'MissingQuotes' && endIndex < text.length) {
      chunkLength *= 2;
    } else {
      assertValidQuotes(errors, rowNumber);
      onRows(toFilledRows(data, rowNumber));
      startIndex = endIndex;
      // The chunk's final line break adds an empty record.
      rowNumber += data.length - 1;
      chunkLength = CHUNK_LENGTH;
    }
    await yieldToEventLoop();
  }
}

/** papaparse recognizes an opening quote only directly after a delimiter. */
function removeSpacesBeforeQuotes(text, delimiter) {
  const quotedCell = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm');
  return new RegExp(`[${delimiter}] +"`).test(text)
    ? text.replace(quotedCell, '$1$2')
    : text;
}

function isRepeatedHeader(cells, headerCells) {
  return headerCells.every(
    (header, index) => header.trim() === (cells[index] ?? '').trim(),
  );
}

/** `titleCount` counts the rows above the header and those that repeat it. */
export async function readCsv(fileText) {
  // papaparse accepts one line ending per file, and guesses it slowly on Hermes.
  const text = fileText
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .replace(SEPARATOR_LINE_PATTERN, '')
    .trimEnd();
  const { delimiter, headerRowNumber } = detectCsvLayout(text);
  const rows = [];
  let headerCells;
  let headerCellCount;
  let titleCount = 0;

  function addRow({ rowNumber, cells }) {
    assertColumnLimit(getFilledWidth(cells));
    if (rowNumber === headerRowNumber) {
      // A spreadsheet can pad every row with thousands of blank cells.
      headerCells = cells.slice(0, MAX_COLUMN_COUNT);
      headerCellCount = cells.length;
    } else if (!headerCells || isRepeatedHeader(cells, headerCells)) {
      titleCount += 1;
    } else {
      // An unquoted delimiter has split a value: Cable 1,5m,CAB-1.
      const isMisaligned = cells.length > headerCellCount;
      assertRowLimit(rows.push({ rowNumber, cells, isMisaligned }));
    }
  }

  await parseInChunks(
    removeSpacesBeforeQuotes(text, delimiter),
    delimiter,
    chunkRows => chunkRows.forEach(addRow),
  );
  return { format: 'csv', headerCells, rows, titleCount };
}
