import {
  findLatestTransaction,
  getBorrowerId,
  getStatus,
  listValidTransactions,
} from './inventoryModel';
import { getCoordinates } from './locationModel';
import { listPageRows, sortRecords } from './matching';

function getHolderId(item) {
  return getStatus(item) === 'pending'
    ? getBorrowerId(item.sheet.borrower)
    : (item.loan ?? item.loss?.loan)?.borrowerId;
}

/** The items that each search finds. */
export const SEARCHES = {
  '': () => true,
  workshop: item => getHolderId(item) === getBorrowerId('Workshop'),
  izmir: item => getHolderId(item) === getBorrowerId('İzmir depo'),
  gate: item => item.loan?.locationText === 'Gate 4',
  damaged: item => item.condition === 'damaged',
  cracked: item => item.conditionNote === 'Cracked',
  cable: item => item.name.startsWith('Câble'),
};

export const FILTERS = {
  all: () => true,
  available: item => getStatus(item) === 'available',
  checked_out: item => getStatus(item) === 'checked_out',
  overdue: (item, today) => item.loan?.dueDate < today,
  retired: item => getStatus(item) === 'retired',
};

/** What a list, a cart and a sheet show of an item. */
export function getExpectedItem(model, item) {
  const { id, name, assetTag, condition, conditionNote, loan } = item;
  return {
    id,
    name,
    assetTag,
    condition,
    conditionNote,
    status: getStatus(item),
    lostBy: item.loss?.borrower ?? null,
    borrower: loan && model.borrowerNames[loan.borrowerId],
    dueDate: loan && loan.dueDate,
    loanLocationText: loan && loan.locationText,
    sheetNumber: item.sheet?.number ?? null,
    sheetState: item.sheet?.state ?? null,
  };
}

export function getExpectedTransaction(model, entry) {
  return {
    type: entry.type,
    at: entry.at,
    itemId: entry.item.id,
    itemName: entry.itemName,
    assetTag: entry.assetTag,
    dueDate: entry.dueDate,
    condition: entry.condition,
    note: entry.note,
    sheetId: entry.sheetId,
    locationText: entry.locationText,
    ...getCoordinates(model, entry.position),
    // An undone record can outlive its borrower, and then keeps any spelling.
    ...(entry.borrowerId in model.borrowerNames && {
      borrower: model.borrowerNames[entry.borrowerId],
    }),
  };
}

function getExpectedHistoryRow(model, entry) {
  const { type, at, previousValue, value, note, commitId, undoneAt } = entry;
  return commitId
    ? { ...getExpectedTransaction(model, entry), commitId, undoneAt }
    : { type, at, previousValue, value, note };
}

function findLastLocation(model, item) {
  return listValidTransactions(model, entry => entry.item === item)
    .map(({ at, locationText, position }) => ({
      at,
      locationText,
      ...getCoordinates(model, position),
    }))
    .findLast(({ locationText, lat }) => locationText || lat !== null);
}

/**
 * By query: `getExpected(model, argument, today)`, and the optional
 * `getActual(data, argument)`, which puts the cached result in the same form.
 */
export const ITEM_VIEWS = {
  items: {
    // A search is corrected only if it finds nothing.
    getActual: data =>
      data.pages[0].correctedSearch ? [] : sortRecords(listPageRows(data)),
    getExpected: (model, { filter, search }, today) =>
      sortRecords(model.items)
        .filter(item => FILTERS[filter](item, today) && SEARCHES[search](item))
        .map(item => getExpectedItem(model, item)),
  },

  itemCounts: {
    getExpected: ({ items }, _, today) =>
      Object.fromEntries(
        Object.entries(FILTERS).map(([filter, isListed]) => [
          filter,
          items.filter(item => isListed(item, today)).length,
        ]),
      ),
  },

  item: {
    getActual: data =>
      data && { ...data, isUndoOffered: data.undoableTransactionId !== null },
    getExpected(model, itemId) {
      const item = model.items.find(({ id }) => id === itemId);
      if (!item) {
        return null;
      }
      const latest = findLatestTransaction(model, item);
      return {
        ...getExpectedItem(model, item),
        checkedOutAt: item.loan && item.loan.at,
        isUndoOffered: latest?.type === 'check_in' || latest === item.loan,
        lastLocation: findLastLocation(model, item) ?? null,
      };
    },
  },

  itemHistory: {
    getActual: data => listPageRows(data).slice(0, 50),
    getExpected: (model, { itemId }) =>
      model.history
        .filter(entry => entry.item.id === itemId)
        .slice(-50)
        .reverse()
        .map(entry => getExpectedHistoryRow(model, entry)),
  },

  lastBackupAt: { getExpected: model => model.lastBackupAt },
};
