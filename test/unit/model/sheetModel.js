// The rules for approval sheets, written without any code from src/.

/** The rows whose item the sheet still drafts or reserves. */
export function listAssignedRows(sheet) {
  return sheet.rows.filter(row => row.item.sheet === sheet);
}

/** The state that the custodian reads. */
export function getDisplayState(sheet) {
  if (sheet.isWithdrawn) {
    return 'withdrawn';
  }
  return sheet.state === 'approved' && listAssignedRows(sheet).length === 0
    ? 'released'
    : sheet.state;
}

export function isUnsigned(sheet) {
  return sheet.state === 'draft' || sheet.state === 'pending';
}

export function unassignRows(sheet) {
  for (const { item } of listAssignedRows(sheet)) {
    item.sheet = null;
  }
}

/** Gives the sheet its own copy of each item's name and tag. */
export function assignRows(sheet, rows) {
  unassignRows(sheet);
  sheet.rows = rows.map(({ item, position }) => {
    item.sheet = sheet;
    return { item, position, name: item.name, assetTag: item.assetTag };
  });
}

/** A signed sheet keeps its rows, and so does a pending one that loses its last. */
export function removeFromSheet(sheet, items) {
  const remainingRows = sheet.rows.filter(row => !items.includes(row.item));
  for (const item of items) {
    item.sheet = null;
  }
  if (sheet.state === 'pending' && remainingRows.length === 0) {
    Object.assign(sheet, { state: 'rejected', isWithdrawn: true });
  } else if (isUnsigned(sheet)) {
    Object.assign(sheet, { rows: remainingRows, isExportCurrent: false });
  }
}
