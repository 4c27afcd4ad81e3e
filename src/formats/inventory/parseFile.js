import { formatExcerpt, isFilledCell } from './cells';
import { createHeaderLabels, mapItemColumns, mapStateColumns } from './columns';
import { readCsv } from './csvReader';
import { assertHasRows, assertReadableFile } from './fileChecks';
import { unescapeCell } from './formulaEscape';
import { isJsonText, readJson } from './jsonReader';

/** Each column that has a header or a value, with its first value as `sample`. */
function listColumns({ format, headerCells, rows }) {
  return createHeaderLabels(headerCells)
    .map((label, index) => {
      const row = rows.find(({ cells }) => isFilledCell(cells[index] ?? ''));
      const cell = row?.cells[index] ?? '';
      const sample = formatExcerpt(
        format === 'csv' ? unescapeCell(cell) : cell,
      );
      return { index, label, sample };
    })
    .filter(({ index, sample }) => sample || isFilledCell(headerCells[index]));
}

/**
 * Reads the result of `filePicker.pickFile` into the table that
 * `validateInventoryRows` takes, or rejects with an AppError. Each of `rows` is
 * `{ rowNumber, cells }`, and a mapping gives each field's index in `cells`.
 * `stateMapping` is null unless the file is an inventory export.
 */
export async function parseInventoryFile(file) {
  assertReadableFile(file);
  const text = file.text.replace(/^\uFEFF+/, '');
  const content = isJsonText(text) ? readJson(text) : await readCsv(text);
  const { headerCells, nestedIndexes, ...table } = content;
  assertHasRows(table.rows);
  return {
    ...table,
    columns: listColumns(content),
    columnMapping: mapItemColumns(headerCells, nestedIndexes),
    stateMapping: mapStateColumns(headerCells, nestedIndexes),
  };
}
