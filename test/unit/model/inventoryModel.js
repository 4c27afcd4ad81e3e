// The lending rules over plain objects, written without any code from src/.
// A status is derived from loans and sheets here; the app stores it.

export function createModel() {
  return {
    items: [],
    sheets: [],
    history: [],
    carts: { check_out: [], check_in: [] },
    borrowers: [],
    lastSheetNumber: 0,
    reminderHour: 9,
  };
}

export function addItem(model, fields) {
  const item = {
    condition: 'ok',
    isRetired: false,
    loan: null,
    sheet: null,
    ...fields,
  };
  model.items.push(item);
  return item;
}

export function findItem(model, assetTag) {
  return model.items.find(
    item => item.assetTag.toUpperCase() === assetTag.toUpperCase(),
  );
}

export function getStatus(item) {
  if (item.isRetired) {
    return 'retired';
  }
  if (item.loan) {
    return 'checked_out';
  }
  return item.sheet && item.sheet.state !== 'draft' ? 'pending' : 'available';
}

export function isAvailable(item) {
  return getStatus(item) === 'available';
}

/** The first spelling of a borrower's name is the one that is kept. */
export function resolveBorrower(model, typedName) {
  const name = typedName.trim();
  model.borrowers.push(name);
  return model.borrowers.find(
    known => known.toUpperCase() === name.toUpperCase(),
  );
}

export function copyItem({ id, name, assetTag }) {
  return { itemId: id, name, assetTag };
}

export function lendItems(
  model,
  items,
  { borrower, dueDate, purpose = null, sheetId = null },
) {
  const checkout = {};
  for (const item of items) {
    const record = {
      ...copyItem(item),
      type: 'check_out',
      borrower,
      dueDate,
      condition: null,
      note: purpose,
      sheetId,
    };
    model.history.push(record);
    item.loan = { record, checkout };
  }
}

export function removeFromCart(model, cartType, item) {
  model.carts[cartType] = model.carts[cartType].filter(
    row => row.item !== item,
  );
}

export function findCartRow(model, cartType, item) {
  return model.carts[cartType].find(row => row.item === item);
}

/** Returns the outcome that the app must report. */
export function addToCart(model, cartType, item) {
  if (!item) {
    return 'unknown';
  }
  if (cartType === 'check_in' ? !item.loan : !isAvailable(item)) {
    return 'unavailable';
  }
  if (findCartRow(model, cartType, item)) {
    return 'duplicate';
  }
  model.carts[cartType].push({ item });
  return 'added';
}

export function returnItem(model, item) {
  const row = findCartRow(model, 'check_in', item);
  item.condition = row?.condition ?? item.condition;
  model.history.push({
    ...copyItem(item),
    type: 'check_in',
    borrower: item.loan.record.borrower,
    dueDate: null,
    condition: item.condition,
    note: row?.note ?? null,
    sheetId: null,
  });
  item.loan = null;
  removeFromCart(model, 'check_in', item);
}

export function getAssignedItems(model, sheet) {
  return sheet.rows
    .map(row => model.items.find(item => item.id === row.itemId))
    .filter(item => item?.sheet === sheet);
}

export function unassignItems(model, sheet) {
  for (const item of getAssignedItems(model, sheet)) {
    item.sheet = null;
  }
}

export function assignItems(model, sheet, items) {
  unassignItems(model, sheet);
  sheet.rows = items.map(copyItem);
  for (const item of items) {
    item.sheet = sheet;
  }
}

export function isUnsignedOpen(sheet) {
  return sheet.state === 'draft' || sheet.state === 'pending';
}

export function takeOffSheet(item) {
  const { sheet } = item;
  item.sheet = null;
  if (sheet && isUnsignedOpen(sheet)) {
    sheet.rows = sheet.rows.filter(row => row.itemId !== item.id);
    sheet.isExported = false;
    if (sheet.state === 'pending' && sheet.rows.length === 0) {
      sheet.state = 'rejected';
    }
  }
}
