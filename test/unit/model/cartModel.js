// The rules for carts, written without any code from src/.
import {
  createCart,
  findCartRow,
  findItem,
  isAvailable,
  isLent,
  removeFromCart,
  returnItem,
} from './inventoryModel';
import { removeFromSheet } from './sheetModel';

/** A mark holds only for the loan or the pending sheet that the custodian saw. */
function isHandover({ item, markedLoan }) {
  return isLent(item) && item.loan === markedLoan;
}

function isSheetRemoval({ item, markedSheet }) {
  return item.sheet?.state === 'pending' && item.sheet === markedSheet;
}

/** What the commit first does with `row`, or null if it must refuse it. */
export function getPrerequisite(cartType, row) {
  if (cartType === 'check_in') {
    return isLent(row.item) ? 'none' : null;
  }
  if (isHandover(row)) {
    return 'handover';
  }
  if (isSheetRemoval(row)) {
    return 'sheetRemoval';
  }
  return isAvailable(row.item) ? 'none' : null;
}

/** The marks of "Check in and add" and "Take off the sheet and add". */
export function createMarks({ loan, sheet }) {
  return {
    markedLoan: loan,
    markedSheet: sheet?.state === 'pending' ? sheet : null,
  };
}

/** The item that was scanned or, if there is none, the one that now has the code. */
export function findScannedItem(model, { item, code }) {
  return model.items.includes(item) ? item : findItem(model, code);
}

/** Lists each item or unknown code once, and none that the cart holds. */
export function deleteResolvedScans(model) {
  const getSubject = scan =>
    findScannedItem(model, scan) ?? scan.code.toUpperCase();
  for (const [cartType, cart] of Object.entries(model.carts)) {
    const subjects = cart.rejectedScans.map(getSubject);
    cart.rejectedScans = cart.rejectedScans.filter(
      (_, index) =>
        subjects.indexOf(subjects[index]) === index &&
        !findCartRow(model, cartType, subjects[index]),
    );
  }
}

/** Returns the outcome that the app must report. */
export function addScan(model, cartType, { code, suggestion, ...row }) {
  const cart = model.carts[cartType];
  const { item, position } = row;
  const storedRow = findCartRow(model, cartType, item);
  if (item && getPrerequisite(cartType, storedRow ?? row)) {
    if (!storedRow) {
      cart.rows.push(row);
    }
    return storedRow ? 'duplicate' : 'added';
  }
  removeFromCart(model, cartType, item);
  cart.rejectedScans.unshift({
    code: code ?? item.assetTag,
    item,
    suggestion,
    position,
  });
  return item ? 'unavailable' : 'unknown';
}

export function canCommitCart(model, cartType) {
  const { rows } = model.carts[cartType];
  return rows.length > 0 && rows.every(row => getPrerequisite(cartType, row));
}

/** Whether no row is on a sheet other than `sheet` once the marks are applied. */
export function canAssignCart(model, cartType, sheet = null) {
  return (
    canCommitCart(model, cartType) &&
    model.carts[cartType].rows.every(
      row => isSheetRemoval(row) || [null, sheet].includes(row.item.sheet),
    )
  );
}

/** Applies the marks and empties the cart. Returns its rows. */
export function commitCart(model, cartType, commit) {
  const { rows } = model.carts[cartType];
  const listRows = prerequisite =>
    rows.filter(row => getPrerequisite(cartType, row) === prerequisite);
  const removedItems = listRows('sheetRemoval').map(row => row.item);
  listRows('handover').forEach(row => returnItem(model, row, null, commit));
  for (const sheet of new Set(removedItems.map(item => item.sheet))) {
    removeFromSheet(
      sheet,
      removedItems.filter(item => item.sheet === sheet),
    );
  }
  discardCart(model, cartType);
  return rows;
}

export function discardCart(model, cartType) {
  model.carts[cartType] = createCart();
}
