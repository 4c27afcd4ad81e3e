/**
 * Runs `createSql(bind)`. `bind(value)` returns a numbered placeholder, so a
 * fragment of SQL can appear anywhere in the statement, and more than once.
 */
export function executeWithBinder(execute, createSql) {
  const parameters = [];
  const sql = createSql(value => `?${parameters.push(value)}`);
  return execute(sql, parameters);
}
