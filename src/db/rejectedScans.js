import { MAX_REJECTED_SCAN_COUNT } from '../config/limits';
import { toComparisonKey } from '../domain/textKeys';
import { createId } from '../utils/ids';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_JOINS } from './itemView';
import { listPositionColumns, toPositionColumns } from './positions';
import { executeWhereIn, insertRows } from './statements';

// An unknown code has an item once one is saved with that tag.
const SCAN_TABLES = `rejected_scans scans
  LEFT JOIN items tagged ON tagged.asset_tag_key = scans.code_key`;
const SCANNED_ITEM_ID = 'COALESCE(scans.item_id, tagged.id)';

function toRejectedScan({
  scanId,
  code,
  addedAt,
  suggestedId,
  suggestedName,
  suggestedTag,
  lat,
  lng,
  positionRequestId,
  ...item
}) {
  return {
    id: scanId,
    code: code ?? '',
    addedAt,
    position: { lat, lng, positionRequestId },
    item: item.id && item,
    suggestion: suggestedId && {
      id: suggestedId,
      name: suggestedName,
      assetTag: suggestedTag,
    },
  };
}

/** Newest first. */
export async function selectRejectedScans(execute, cartType) {
  const rows = await execute(
    `SELECT ${ITEM_VIEW_COLUMNS}, ${listPositionColumns('scans')},
        scans.id AS scanId, scans.code AS code, scans.added_at AS addedAt,
        suggested.id AS suggestedId, suggested.name AS suggestedName,
        suggested.asset_tag AS suggestedTag
      FROM ${SCAN_TABLES}
      LEFT JOIN items suggested ON suggested.id = scans.suggested_item_id
      LEFT JOIN items ON items.id = ${SCANNED_ITEM_ID}
      LEFT JOIN active_loans loans ON loans.item_id = items.id ${ITEM_VIEW_JOINS}
      WHERE scans.cart_type = ? ORDER BY scans.sequence DESC`,
    [cartType],
  );
  return rows.map(toRejectedScan);
}

/** `scans` are oldest first. */
export function insertRejectedScans(execute, cartType, scans, timestamp) {
  const rows = scans.map(({ code, item, suggestion, position }) => ({
    id: createId(),
    cart_type: cartType,
    code,
    code_key: toComparisonKey(code),
    item_id: item?.id,
    suggested_item_id: suggestion?.id,
    added_at: timestamp,
    ...toPositionColumns(position),
  }));
  return insertRows(execute, 'rejected_scans', rows);
}

/**
 * Keeps the newest scan of each item or unknown code that the cart does not
 * hold, up to the limit.
 */
export function pruneRejectedScans(execute, cartType) {
  return execute(
    `DELETE FROM rejected_scans WHERE cart_type = ?1 AND sequence NOT IN
      (SELECT MAX(scans.sequence) FROM ${SCAN_TABLES}
        WHERE scans.cart_type = ?1 AND NOT EXISTS (SELECT 1 FROM cart_items
          WHERE cart_type = ?1 AND item_id = ${SCANNED_ITEM_ID})
        GROUP BY COALESCE(${SCANNED_ITEM_ID}, 'code:' || scans.code_key)
        ORDER BY 1 DESC LIMIT ${MAX_REJECTED_SCAN_COUNT})`,
    [cartType],
  );
}

/** For a write that changes which item a code finds. */
export async function pruneAllRejectedScans(execute) {
  const carts = await execute('SELECT DISTINCT cart_type FROM rejected_scans');
  for (const cart of carts) {
    await pruneRejectedScans(execute, cart.cart_type);
  }
}

export function deleteRejectedScans(execute, scanIds) {
  return executeWhereIn(
    execute,
    'DELETE FROM rejected_scans WHERE id IN',
    scanIds,
  );
}
