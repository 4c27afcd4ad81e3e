/** The JSON value stored under `name`, or null. */
export async function selectProperty(execute, name) {
  const [row] = await execute('SELECT value FROM properties WHERE name = ?', [
    name,
  ]);
  return row ? JSON.parse(row.value) : null;
}

/** Stores `value` as JSON; null deletes the property. */
export async function replaceProperty(execute, name, value) {
  await execute('DELETE FROM properties WHERE name = ?', [name]);
  if (value !== null) {
    await execute('INSERT INTO properties (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
