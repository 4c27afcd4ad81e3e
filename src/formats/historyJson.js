import { formatISO } from 'date-fns/formatISO';
import { getDueAt } from '../domain/dueDates';
import { JSON_ARRAY_FORMAT } from './inventory';

export function createHistoryWriter() {
  const dueAtByDate = {};

  function formatDueAt(dueDate) {
    dueAtByDate[dueDate] ??= formatISO(getDueAt(dueDate));
    return dueAtByDate[dueDate];
  }

  return {
    ...JSON_ARRAY_FORMAT,
    formatRow: itemTransaction =>
      JSON.stringify({
        id: itemTransaction.id,
        itemId: itemTransaction.itemId,
        itemName: itemTransaction.itemName,
        assetTag: itemTransaction.assetTag,
        type: itemTransaction.type,
        borrower: itemTransaction.borrower,
        dueAt: itemTransaction.dueDate && formatDueAt(itemTransaction.dueDate),
        at: itemTransaction.at,
        lat: itemTransaction.lat,
        lng: itemTransaction.lng,
        locationText: itemTransaction.locationText,
        condition: itemTransaction.condition,
        note: itemTransaction.note,
        sheetId: itemTransaction.sheetId,
        sheetNumber: itemTransaction.sheetNumber,
      }),
  };
}
