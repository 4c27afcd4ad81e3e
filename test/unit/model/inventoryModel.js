// The rules for items, loans and history over plain objects, written without any
// code from src/. A status is derived from loans and sheets here; the app stores it.

/** The spellings in one row are one borrower. Accents distinguish names. */
export const BORROWER_SPELLINGS = [
  ['Workshop', 'WORKSHOP', 'Ｗorkshop'],
  ["Director's office", 'Director’s office'],
  ['İzmir depo', 'İZMİR DEPO', 'ızmır depo'],
  ['Zoë'],
  ['Zoe'],
];

export function createCart() {
  return {
    rows: [],
    rejectedScans: [],
    details: { borrower: '', dueDate: null, purpose: '', locationText: '' },
  };
}

/** Everything that a backup holds. */
export function createModel() {
  return {
    items: [],
    sheets: [],
    history: [],
    carts: {
      check_out: createCart(),
      check_in: createCart(),
      draft: createCart(),
    },
    borrowerNames: {},
    positionsByRequest: {},
    lastSheetNumber: 0,
    lastBackupAt: null,
    reminderHour: 9,
  };
}

export function addItem(model, fields) {
  const item = {
    condition: 'ok',
    conditionNote: null,
    isRetired: false,
    loss: null,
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

export const isAvailable = item => getStatus(item) === 'available';

export const isLent = item => item.loan !== null;

export function getBorrowerId(name) {
  return BORROWER_SPELLINGS.findIndex(names => names.includes(name.trim()));
}

/** Returns the borrower's id. Only a correction replaces the first spelling. */
export function recordBorrower(model, typedName) {
  const borrowerId = getBorrowerId(typedName);
  model.borrowerNames[borrowerId] ??= typedName.trim();
  return borrowerId;
}

export function correctBorrower(model, typedName, previousName) {
  const name = typedName.trim();
  const borrowerId = recordBorrower(model, name);
  if (borrowerId === getBorrowerId(previousName) && name !== previousName) {
    model.borrowerNames[borrowerId] = name;
  }
  return borrowerId;
}

/** The check-outs and check-ins that are not undone, oldest first. */
export function listValidTransactions(model, isIncluded = () => true) {
  return model.history.filter(
    entry => entry.commitId && !entry.undoneAt && isIncluded(entry),
  );
}

export function findLatestTransaction(model, item) {
  return listValidTransactions(model, entry => entry.item === item).at(-1);
}

export function deleteUnusedBorrowers(model) {
  const usedIds = [
    ...listValidTransactions(model).map(entry => entry.borrowerId),
    ...model.sheets.map(sheet => getBorrowerId(sheet.borrower)),
  ];
  model.borrowerNames = Object.fromEntries(
    usedIds.map(borrowerId => [borrowerId, model.borrowerNames[borrowerId]]),
  );
}

function addTransaction(model, item, fields) {
  const entry = {
    item,
    itemName: item.name,
    assetTag: item.assetTag,
    condition: item.condition,
    conditionNote: item.conditionNote,
    dueDate: null,
    sheetId: null,
    undoneAt: null,
    ...fields,
  };
  model.history.push(entry);
  return entry;
}

export function addCorrection(model, item, fields) {
  model.history.push({ item, value: null, note: null, ...fields });
}

/** A defect that is reported again without a note keeps its note. */
export function reportCondition(item, condition, note) {
  if (note || condition !== item.condition) {
    item.conditionNote = (condition !== 'ok' && note) || null;
  }
  item.condition = condition;
}

/** `rows` are `{ item, position }`, and `commit` is `{ commitId, at }`. */
export function lendItems(model, rows, details, commit) {
  const borrowerId = recordBorrower(model, details.borrower);
  for (const { item, position } of rows) {
    item.loan = addTransaction(model, item, {
      ...commit,
      type: 'check_out',
      borrowerId,
      position,
      dueDate: details.dueDate,
      locationText: details.locationText || null,
      note: details.purpose || null,
      sheetId: details.sheetId ?? null,
      lostAt: null,
      changes: [],
    });
  }
}

export function findCartRow(model, cartType, item) {
  return model.carts[cartType].rows.find(row => row.item === item);
}

export function removeFromCart(model, cartType, item) {
  const cart = model.carts[cartType];
  cart.rows = cart.rows.filter(row => row.item !== item);
}

export function endLoan(model, item) {
  item.loan = null;
  removeFromCart(model, 'check_in', item);
}

export function returnItem(model, { item, position }, locationText, commit) {
  const { condition = item.condition, note } =
    findCartRow(model, 'check_in', item) ?? {};
  reportCondition(item, condition, note);
  addTransaction(model, item, {
    ...commit,
    type: 'check_in',
    checkout: item.loan,
    borrowerId: item.loan.borrowerId,
    position,
    locationText: locationText || null,
    note: note || null,
  });
  endLoan(model, item);
}

export function canUndo(model, item, commitId) {
  const latest = findLatestTransaction(model, item);
  return (
    latest !== undefined &&
    latest.commitId === commitId &&
    (latest.type === 'check_out' ? item.loan === latest : isAvailable(item))
  );
}
