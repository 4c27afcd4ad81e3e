// A row holds `lat` and `lng`, or the id of the request that may still supply them.
const POSITION_TABLES = [
  'cart_items',
  'rejected_scans',
  'sheet_items',
  'item_transactions',
];

/** The columns that carry a scan's position from one table to the next. */
export function toPositionColumns({ lat, lng, positionRequestId }) {
  return { lat, lng, position_request_id: positionRequestId };
}

export function listPositionColumns(table) {
  return `${table}.lat AS lat, ${table}.lng AS lng,
    ${table}.position_request_id AS positionRequestId`;
}

/**
 * Writes `position`, which may be null, to every row that awaits the request.
 * Returns whether a committed transaction gained coordinates.
 */
export async function updateRequestedPositions(execute, requestId, position) {
  const [committedRow] = await execute(
    'SELECT sequence FROM item_transactions WHERE position_request_id = ? LIMIT 1',
    [requestId],
  );
  for (const table of POSITION_TABLES) {
    await execute(
      `UPDATE ${table} SET lat = ?, lng = ?, position_request_id = NULL
        WHERE position_request_id = ?`,
      [position?.lat ?? null, position?.lng ?? null, requestId],
    );
  }
  return Boolean(position && committedRow);
}
