import { MAX_REJECTED_SCAN_COUNT } from '../config/limits';
import { toComparisonKey } from '../domain/textKeys';
import { createId } from '../utils/ids';
import { ITEM_VIEW_COLUMNS, ITEM_VIEW_JOINS } from './itemView';
import { listPositionColumns, toPositionColumns } from './positions';
import { executeWhereIn, insertRows } from './statements';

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

/** Newest first. An unknown code has an `item` once one is saved with that tag. */
export async function selectRejectedScans(execute, cartType) {
  const rows = await execute(
    `SELECT ${ITEM_VIEW_COLUMNS}, ${listPositionColumns('scans')},
        scans.id AS scanId, scans.code AS code, scans.added_at AS addedAt,
        suggested.id AS suggestedId, suggested.name AS suggestedName,
        suggested.asset_tag AS suggestedTag
      FROM rejected_scans scans
      LEFT JOIN items suggested ON suggested.id = scans.suggested_item_id
      LEFT JOIN items tagged ON tagged.asset_tag_key = scans.code_key
      LEFT JOIN items ON items.id = COALESCE(scans.item_id, tagged.id)
      LEFT JOIN active_loans loans ON loans.item_id = items.id ${ITEM_VIEW_JOINS}
      WHERE scans.cart_type = ? ORDER BY scans.sequence DESC`,
    [cartType],
  );
  return rows.map(toRejectedScan);
}

/** Stores `scans`, oldest first, and drops the oldest beyond the limit. */
export async function insertRejectedScans(execute, cartType, scans, timestamp) {
  if (scans.length === 0) {
    return;
  }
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
  await insertRows(execute, 'rejected_scans', rows);
  await execute(
    `DELETE FROM rejected_scans WHERE sequence IN
      (SELECT sequence FROM rejected_scans WHERE cart_type = ?
        ORDER BY sequence DESC LIMIT -1 OFFSET ${MAX_REJECTED_SCAN_COUNT})`,
    [cartType],
  );
}

export function deleteRejectedScans(execute, scanIds) {
  return executeWhereIn(
    execute,
    'DELETE FROM rejected_scans WHERE id IN',
    scanIds,
  );
}
