import { PAGE_SIZE } from '../../config/limits';

/** A page of a list. `nextCursor` is null on the last page. */
export function createPage(rows, createCursor) {
  return {
    rows,
    nextCursor:
      rows.length === PAGE_SIZE ? createCursor(rows[PAGE_SIZE - 1]) : null,
  };
}
