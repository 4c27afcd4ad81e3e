import { deleteCart, selectCartRows } from '../../db/carts';
import { AppError } from '../../domain/AppError';
import { getAcceptedPrerequisite } from '../../domain/carts';
import { getIds, groupValues } from '../../utils/arrays';
import { createId } from '../../utils/ids';
import { endLoans } from '../steps/loanTransitions';
import { removeItemsFromSheet } from '../steps/sheetTransitions';
import { getTimestamp } from './time';

/** Takes marked rows from their loans and sheets; returns whether there were any. */
async function applyPrerequisites(
  execute,
  { cartType, rows, commitId, timestamp },
) {
  const groups = groupValues(rows, row =>
    getAcceptedPrerequisite(cartType, row),
  );
  const handovers = groups.get('handover') ?? [];
  const sheetRows = groups.get('sheetRemoval') ?? [];
  await endLoans(execute, { items: handovers, timestamp, commitId });
  for (const [sheetId, items] of groupValues(sheetRows, row => row.sheetId)) {
    await removeItemsFromSheet(execute, {
      sheetId,
      itemIds: getIds(items),
      timestamp,
    });
  }
  return handovers.length + sheetRows.length > 0;
}

/**
 * In one database transaction: applies the cart's handovers and sheet removals,
 * runs `task(execute, rows, { commitId, timestamp })` and empties the cart.
 */
export function commitCart(context, cartType, task) {
  return context.database.runTransaction(async execute => {
    let rows = await selectCartRows(execute, cartType);
    if (rows.length === 0) {
      throw new AppError(
        `Cart is empty: cartType=${cartType}`,
        'Scan or pick at least one item first.',
      );
    }
    const commit = { commitId: createId(), timestamp: getTimestamp(context) };
    if (await applyPrerequisites(execute, { cartType, rows, ...commit })) {
      rows = await selectCartRows(execute, cartType);
    }
    const result = await task(execute, rows, commit);
    await deleteCart(execute, cartType);
    return result;
  });
}
