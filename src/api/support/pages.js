import { PAGE_SIZE } from '../../config/limits';

/** A page of at most `rowCount` rows. `nextCursor` is null on the last page. */
export function createPage(rows, createCursor, rowCount = PAGE_SIZE) {
  return {
    rows,
    nextCursor:
      rows.length === rowCount ? createCursor(rows[rowCount - 1]) : null,
  };
}
