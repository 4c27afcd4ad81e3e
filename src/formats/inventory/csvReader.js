import Papa from 'papaparse';
import { yieldToEventLoop } from '../../utils/async';
import { getFilledWidth, toFilledRows } from './cells';
import { detectCsvLayout } from './csvLayout';
import { assertRowLimit, assertValidQuotes } from './fileChecks';

const CHUNK_LENGTH = 32 * 1024;

// Excel reads a first line of "sep=;" as an option and does not number it.
const SEPARATOR_LINE_PATTERN = /^sep=.\n/i;

/** Calls `onRows` with each chunk's non-blank rows; a throw stops parsing. */
function parseInChunks(text, delimiter, onRows) {
  let nextRowNumber = 1;
  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: async (results, parser) => {
        parser.pause();
        try {
          assertValidQuotes(results, nextRowNumber);
          onRows(toFilledRows(results.data, nextRowNumber));
          nextRowNumber += results.data.length;
          await yieldToEventLoop();
          parser.resume();
        } catch (error) {
          reject(error);
        }
      },
      complete: resolve,
    });
  });
}

/** papaparse recognizes an opening quote only directly after a delimiter. */
function removeSpacesBeforeQuotes(text, { delimiter, headerRow, sampleRows }) {
  const hasPaddedQuote = [headerRow, ...sampleRows].some(({ cells }) =>
    cells.some(cell => /^ +"/.test(cell)),
  );
  const pattern = new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm');
  return hasPaddedQuote ? text.replace(pattern, '$1$2') : text;
}

function isRepeatedHeader(cells, headerCells) {
  return headerCells.every(
    (header, index) => header.trim() === (cells[index] ?? '').trim(),
  );
}

function hasLeadingSpace(cells) {
  return cells.some(cell => /^ +\S/.test(cell));
}

/**
 * True if an unquoted delimiter may have split a value: Cable 1,5m,CAB-1.
 * Cells that every row has beyond the header, up to `commonCellCount`, may be a
 * trailing delimiter instead, so those take a second sign.
 */
function hasSplitValue(cells, headerCells, commonCellCount) {
  const signs = [
    cells.length > headerCells.length,
    getFilledWidth(cells) > getFilledWidth(headerCells),
    hasLeadingSpace(cells) && !hasLeadingSpace(headerCells),
  ];
  return (
    cells.length > Math.max(headerCells.length, commonCellCount) ||
    signs.filter(Boolean).length >= 2
  );
}

export async function readCsv(fileText) {
  // papaparse accepts one line ending a file, and guesses it slowly on Hermes.
  const text = fileText
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .replace(SEPARATOR_LINE_PATTERN, '')
    .trimEnd();
  const layout = detectCsvLayout(text);
  const commonCellCount = Math.min(
    ...layout.sampleRows.map(({ cells }) => cells.length),
  );
  const rows = [];
  let headerCells;
  let columnCount;

  await parseInChunks(
    removeSpacesBeforeQuotes(text, layout),
    layout.delimiter,
    chunkRows => {
      for (const { rowNumber, cells } of chunkRows) {
        if (rowNumber <= layout.headerRow.rowNumber) {
          headerCells = cells;
          columnCount = getFilledWidth(cells);
        } else if (!isRepeatedHeader(cells, headerCells)) {
          const isMisaligned = hasSplitValue(
            cells,
            headerCells,
            commonCellCount,
          );
          rows.push({ rowNumber, cells, isMisaligned });
          columnCount = Math.max(columnCount, getFilledWidth(cells));
        }
      }
      assertRowLimit(rows.length);
    },
  );
  return {
    format: 'csv',
    headerCells: headerCells.slice(0, columnCount),
    rows,
  };
}
