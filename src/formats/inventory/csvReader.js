import Papa from 'papaparse';
import { AppError } from '../../domain/AppError';
import { yieldToEventLoop } from '../../utils/async';
import { getFilledWidth, toFilledRows } from './cells';
import { detectCsvLayout } from './csvLayout';
import { assertRowLimit } from './fileChecks';

const CHUNK_LENGTH = 32 * 1024;

// Excel reads a first line of "sep=;" as an option and does not number it.
const SEPARATOR_LINE_PATTERN = /^sep=.\n/i;

function assertValidQuotes({ data, errors }, firstRowNumber) {
  // An error past `data` is in a partial row, which the next chunk parses again.
  const error = errors.find(({ row }) => row < data.length);
  if (error) {
    const rowNumber = firstRowNumber + error.row;
    throw new AppError(
      `Invalid CSV: code=${error.code} rowNumber=${rowNumber}`,
      `A cell in row ${rowNumber} starts with a quote (") that isn't closed at the end of the cell. Close or remove that quote, and write a quote inside a cell twice ("").`,
    );
  }
}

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

/**
 * True if an unquoted delimiter has split one of the row's values. Surplus cells
 * that are blank are only trailing delimiters, unless a cell starts with a space
 * that the header's cells lack, as the second half of "Laptop, 14in" does.
 */
function hasSurplusCells(cells, headerCells) {
  const hasLeadingSpace = cell => /^ +\S/.test(cell);
  return (
    cells.length > headerCells.length &&
    (getFilledWidth(cells) > getFilledWidth(headerCells) ||
      (cells.some(hasLeadingSpace) && !headerCells.some(hasLeadingSpace)))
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
  const rows = [];
  let headerCells;

  await parseInChunks(
    removeSpacesBeforeQuotes(text, layout),
    layout.delimiter,
    chunkRows => {
      for (const { rowNumber, cells } of chunkRows) {
        if (rowNumber <= layout.headerRow.rowNumber) {
          headerCells = cells;
        } else if (!isRepeatedHeader(cells, headerCells)) {
          const isMisaligned = hasSurplusCells(cells, headerCells);
          rows.push({ rowNumber, cells, isMisaligned });
        }
      }
      assertRowLimit(rows.length);
    },
  );
  return { format: 'csv', headerCells, rows };
}
