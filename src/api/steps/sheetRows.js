import { selectSheetCheckouts, selectSheetRows } from '../../db/sheetItems';
import { indexById } from '../../utils/arrays';

/**
 * The sheet with its rows as `items`. A row has the sheet's copy of the name
 * and tag, or the current ones on a draft; the current view of its `item`, or
 * null once that is deleted; and its `checkout`, or null.
 */
export async function attachRows(execute, sheet) {
  const rows = await selectSheetRows(execute, sheet.id);
  const checkouts = indexById(
    sheet.checkoutCount > 0
      ? await selectSheetCheckouts(execute, sheet.id)
      : [],
  );

  function completeRow(row) {
    const checkout = checkouts.get(row.id) ?? null;
    const { name, assetTag } = sheet.state === 'draft' ? row.item : row;
    return { ...row, name, assetTag, checkout };
  }

  return { ...sheet, items: rows.map(completeRow) };
}
