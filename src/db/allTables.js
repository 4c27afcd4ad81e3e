/** Empties every table, including the counter of sheet numbers. */
export async function deleteAllRows(execute) {
  // Newest first: a table is created after the tables that it references.
  const tables = await execute(
    `SELECT name FROM sqlite_master WHERE type = 'table'
      AND name <> 'android_metadata' ORDER BY rowid DESC`,
  );
  for (const { name } of tables) {
    await execute(`DELETE FROM ${name}`);
  }
}
