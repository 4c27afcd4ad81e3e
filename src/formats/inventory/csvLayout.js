import Papa from 'papaparse';
import { AppError } from '../../domain/AppError';
import { REQUIRED_FIELDS } from '../../domain/itemFields';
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

function findMatchedFields(cells) {
  const mapping = mapItemColumns(
    cells.filter(
      cell => isFilledCell(cell) && cell.trim().length <= MAX_ALIAS_CELL_LENGTH,
    ),
  );
  return Object.keys(mapping).filter(field => mapping[field] !== null);
}

/**
 * A point for each matched field and another for each required one. One match
 * scores nothing, because a value such as "Equipment" can equal an alias.
 */
function scoreHeader(cells) {
  const fields = findMatchedFields(cells);
  const required = fields.filter(field => REQUIRED_FIELDS.includes(field));
  return fields.length < MIN_COLUMN_COUNT ? 0 : fields.length + required.length;
}

function getMedian(numbers) {
  return [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)];
}

/** The first row that spans the table, which a title does not. */
function findFirstWideRow(rows) {
  const tableWidth = getMedian(rows.map(({ cells }) => getFilledWidth(cells)));
  return rows.find(({ cells }) => {
    const filledCount = cells.filter(isFilledCell).length;
    return (
      filledCount >= MIN_COLUMN_COUNT &&
      (getFilledWidth(cells) >= tableWidth || filledCount > 0.7 * tableWidth)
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

  const scores = rows.map(({ cells }) => scoreHeader(cells));
  const score = Math.max(...scores);
  const headerRow = score
    ? rows[scores.indexOf(score)]
    : findFirstWideRow(rows);
  if (!headerRow) {
    return null;
  }
  const sampleRows = rows.slice(rows.indexOf(headerRow) + 1);
  const alignedRowCount = sampleRows.filter(
    ({ cells }) => cells.length === headerRow.cells.length,
  ).length;
  return { delimiter, headerRow, sampleRows, score, alignedRowCount };
}

/** "LAP-0142" and "CAM-0007" both give "A-0000". */
function toCharacterClasses(text) {
  return text
    .trim()
    .replace(/\p{L}+/gu, 'A')
    .replace(/\d/g, '0');
}

/** True if `cells` has no alias, and a code shaped like the one below it. */
function isDataRow(cells, nextCells = []) {
  return (
    findMatchedFields(cells).length === 0 &&
    cells.some(
      (cell, index) =>
        /\d/.test(cell) &&
        toCharacterClasses(cell) === toCharacterClasses(nextCells[index] ?? ''),
    )
  );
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
    .sort((a, b) => b.score - a.score || b.alignedRowCount - a.alignedRowCount);
  if (!layout) {
    // An unclosed quote in or above the header also leaves a single column.
    assertValidQuotes(parseSample(text, ',', SAMPLE_ROW_COUNT), 1);
    throw new AppError(
      `No delimiter found: candidates=${JSON.stringify(DELIMITERS)}`,
      `This file has only one column, and the name and the asset tag each need their own. ${SAVE_AS_CSV_INSTRUCTION}`,
    );
  }
  const { headerRow, sampleRows } = layout;
  if (isDataRow(headerRow.cells, sampleRows[0]?.cells)) {
    throw new AppError(
      `No header row: firstDataRowNumber=${headerRow.rowNumber}`,
      `This file has no header row. Add a row above row ${headerRow.rowNumber} that names the columns, such as Name and Asset Tag.`,
    );
  }
  return layout;
}
