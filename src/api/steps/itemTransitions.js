import { selectItem, updateItemStatuses } from '../../db/items';
import { AppError } from '../../domain/AppError';
import { requireTransition } from '../../domain/itemStatus';
import { getIds } from '../../utils/arrays';

export async function requireItem(execute, itemId) {
  const item = await selectItem(execute, itemId);
  if (!item) {
    throw new AppError(
      `Item not found: itemId=${itemId}`,
      'That item has been deleted.',
    );
  }
  return item;
}

/**
 * The only code that changes a stored status. `items` must have been read in
 * the same database transaction.
 */
export function transitionItems(
  execute,
  transitionName,
  { items, timestamp, searchValues = [], lostBy },
) {
  return updateItemStatuses(execute, getIds(items), {
    status: requireTransition(transitionName, items),
    searchValues,
    lostBy,
    timestamp,
  });
}
