import { splitIntoChunks } from '../utils/arrays';

const MAX_VARIABLE_COUNT = 999;
// Before SQLite 3.8.8, a VALUES list counts against the compound SELECT limit.
const MAX_VALUES_ROW_COUNT = 500;

/** Absent and empty text are both stored as NULL. */
function toParameter(value) {
  return value === '' || value === undefined ? null : value;
}

function createPlaceholders(count) {
  return `(${Array(count).fill('?').join(',')})`;
}

/** Runs `createSql(columns, rowCount)` over `rows` in as few calls as possible. */
async function executeForRows(execute, rows, createSql) {
  const columns = Object.keys(rows[0] ?? {});
  const chunkSize = Math.min(
    MAX_VALUES_ROW_COUNT,
    Math.floor(MAX_VARIABLE_COUNT / columns.length),
  );
  for (const chunk of splitIntoChunks(rows, chunkSize)) {
    const parameters = [];
    for (const row of chunk) {
      columns.forEach(column => parameters.push(toParameter(row[column])));
    }
    await execute(createSql(columns, chunk.length), parameters);
  }
}

/** Runs `createSql(columnList, valuesClause)` with `rows` as its VALUES. */
export function executeWithValues(execute, rows, createSql) {
  return executeForRows(execute, rows, (columns, rowCount) => {
    const tuples = Array(rowCount).fill(createPlaceholders(columns.length));
    return createSql(`(${columns.join(', ')})`, `VALUES ${tuples.join(',')}`);
  });
}

/** `rows` are objects that have the same column names as keys. */
export function insertRows(execute, table, rows, verb = 'INSERT') {
  return executeWithValues(
    execute,
    rows,
    (columnList, values) => `${verb} INTO ${table} ${columnList} ${values}`,
  );
}

/** Gives each row its own values. The first key of a row identifies it. */
export function updateRows(execute, table, rows) {
  return executeForRows(execute, rows, (columns, rowCount) => {
    const [keyColumn, ...valueColumns] = columns;
    const keyIndexes = Array.from(
      { length: rowCount },
      (_, rowIndex) => rowIndex * columns.length + 1,
    );
    const assignments = valueColumns.map((column, columnIndex) => {
      const branches = keyIndexes.map(
        index => `WHEN ?${index} THEN ?${index + columnIndex + 1}`,
      );
      return `${column} = CASE ${keyColumn} ${branches.join(' ')} END`;
    });
    return `UPDATE ${table} SET ${assignments.join(', ')}
      WHERE ${keyColumn} IN (?${keyIndexes.join(', ?')})`;
  });
}

/** Runs `sql`, which ends in IN, for all of `values`, and returns its rows. */
export async function executeWhereIn(execute, sql, values, parameters = []) {
  const rows = [];
  const chunkSize = MAX_VARIABLE_COUNT - parameters.length;
  for (const chunk of splitIntoChunks(values, chunkSize)) {
    const chunkRows = await execute(
      `${sql} ${createPlaceholders(chunk.length)}`,
      [...parameters.map(toParameter), ...chunk],
    );
    rows.push(...chunkRows);
  }
  return rows;
}
