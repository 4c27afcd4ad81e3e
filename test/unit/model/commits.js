import { queryRows } from '../../support/operations';

/**
 * The `{ commitId, at }` of the commit that was just written, for `item` if one
 * is given. Ids are random, so the model adopts the app's.
 */
export function readCommit(environment, item) {
  const [row] = queryRows(
    environment,
    `SELECT commit_id FROM item_transactions WHERE item_id = COALESCE(?, item_id)
      ORDER BY sequence DESC LIMIT 1`,
    [item?.id ?? null],
  );
  return { commitId: row?.commit_id, at: environment.inputs.getTimestamp() };
}
