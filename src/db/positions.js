/** The columns that carry a scan's position from one table to the next. */
export function toPositionColumns({ lat, lng }) {
  return { lat, lng };
}

export function listPositionColumns(table) {
  return `${table}.lat AS lat, ${table}.lng AS lng`;
}
