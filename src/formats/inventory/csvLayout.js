import Papa from 'papaparse';
import { AppError } from '../../domain/AppError';
import { listUnmappedFields } from '../../domain/itemFields';
import { getFilledWidth, isFilledCell, toFilledRows } from './cells';
import { mapItemColumns } from './columns';
import {
  assertHasRows,
  assertValidQuotes,
  SAVE_AS_CSV_INSTRUCTION,
} from './fileChecks';

// In descending priority: a comma is the likeliest to be part of a value.
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 30;
const SAMPLE_LINE_COUNT = 500;
const MAX_ALIAS_CELL_LENGTH = 40;
const MIN_COLUMN_COUNT = 2;

function countFilledCells({ cells }) {
  return cells.filter(isFilledCell).length;
}

function hasRequiredHeaders({ cells }) {
  const shortCells = cells.filter(
    cell => isFilledCell(cell) && cell.trim().length <= MAX_ALIAS_CELL_LENGTH,
  );
  return listUnmappedFields(mapItemColumns(shortCells)).length === 0;
}

/** "LAP-0142" and "CAM-0007" both give "A-0000". */
function toCharacterClasses(text) {
  return text
    .trim()
    .replace(/\p{L}+/gu, 'A')
    .replace(/\d/g, '0');
}

/** True if `cells` has a code shaped like the one in its column of `otherCells`. */
function isDataRow(cells, otherCells = []) {
  return cells.some(
    (cell, index) =>
      /\d/.test(cell) &&
      toCharacterClasses(cell) === toCharacterClasses(otherCells[index] ?? ''),
  );
}

/**
 * The first row that names both required columns. Values can equal aliases
 * ("Equipment", "Barcode"), so it must not continue a table that is above it.
 * Pairs such as "Site,North" are details, not a table.
 */
function findNamedRow(rows) {
  const index = rows.findIndex(hasRequiredHeaders);
  if (index === -1) {
    return undefined;
  }
  const cellCount = countFilledCells(rows[index]);
  const tableRows = rows
    .slice(0, index)
    .filter(row => cellCount > 2 && countFilledCells(row) === cellCount);
  const isTableRow =
    tableRows.length >= 2 ||
    [rows[index - 1], rows[index + 1]].some(adjacentRow =>
      isDataRow(rows[index].cells, adjacentRow?.cells),
    );
  return isTableRow ? undefined : rows[index];
}

function getMedian(numbers) {
  return [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];
}

/** The first row that spans the table, which a title does not. */
function findFirstWideRow(rows) {
  const tableWidth = getMedian(rows.map(({ cells }) => getFilledWidth(cells)));
  return rows.find(row => {
    const cellCount = countFilledCells(row);
    return (
      cellCount >= MIN_COLUMN_COUNT &&
      (getFilledWidth(row.cells) >= tableWidth || cellCount > 0.7 * tableWidth)
    );
  });
}

function parseSample(text, delimiter, lineCount) {
  return Papa.parse(text.slice(0, SAMPLE_LENGTH), {
    delimiter,
    newline: '\n',
    preview: lineCount,
  });
}

function evaluateDelimiter(text, delimiter) {
  const { data } = parseSample(text, delimiter, SAMPLE_LINE_COUNT);
  const rows = toFilledRows(data, 1).slice(0, SAMPLE_ROW_COUNT);
  assertHasRows(rows);

  const headerRow = findNamedRow(rows) ?? findFirstWideRow(rows);
  if (!headerRow) {
    return null;
  }
  const sampleRows = rows.slice(rows.indexOf(headerRow) + 1);
  const alignedRowCount = sampleRows.filter(
    ({ cells }) => cells.length === headerRow.cells.length,
  ).length;
  const isNamed = hasRequiredHeaders(headerRow);
  return { delimiter, headerRow, sampleRows, isNamed, alignedRowCount };
}

/**
 * Finds the delimiter and the header row together, because a title above the
 * header defeats papaparse's own delimiter detection. `text` has LF endings.
 */
export function detectCsvLayout(text) {
  const [layout] = DELIMITERS.map(delimiter =>
    evaluateDelimiter(text, delimiter),
  )
    .filter(Boolean)
    .sort(
      (a, b) => b.isNamed - a.isNamed || b.alignedRowCount - a.alignedRowCount,
    );
  if (!layout) {
    // An unclosed quote in or above the header also leaves a single column.
    assertValidQuotes(parseSample(text, ',', SAMPLE_ROW_COUNT).errors, 1);
    throw new AppError(
      `No delimiter found: candidates=${JSON.stringify(DELIMITERS)}`,
      `This file has only one column, and the name and the asset tag each need their own. ${SAVE_AS_CSV_INSTRUCTION}`,
    );
  }
  const { delimiter, headerRow, sampleRows, isNamed } = layout;
  if (!isNamed && isDataRow(headerRow.cells, sampleRows[0]?.cells)) {
    throw new AppError(
      `No header row: firstDataRowNumber=${headerRow.rowNumber}`,
      `This file has no header row. Add a row above row ${headerRow.rowNumber} that names the columns, such as Name and Asset Tag.`,
    );
  }
  return { delimiter, headerRowNumber: headerRow.rowNumber };
}
