import { formatDueAt } from '../domain/dueDates';
import { JSON_ARRAY_FORMAT } from './inventory';

// The export's key for each type of correction that changes a value.
const CHANGED_FIELDS = {
  due_date: { field: 'dueAt', formatValue: formatDueAt },
  borrower: { field: 'borrower', formatValue: name => name },
};

function toCorrectionFields(corrections) {
  const loss = corrections.findLast(
    ({ type }) => type === 'lost' || type === 'loss_undone',
  );
  return {
    lostAt: loss?.type === 'lost' ? loss.at : null,
    changes: corrections
      .filter(({ type }) => CHANGED_FIELDS[type])
      .map(({ type, at, previousValue, value }) => {
        const { field, formatValue } = CHANGED_FIELDS[type];
        return {
          at,
          field,
          from: formatValue(previousValue),
          to: formatValue(value),
        };
      }),
  };
}

export function createHistoryWriter() {
  const dueAtByDate = {};

  function formatRow(row) {
    const { dueDate } = row;
    const record = {
      id: row.id,
      itemId: row.itemId,
      itemName: row.itemName,
      assetTag: row.assetTag,
      type: row.type,
      borrower: row.borrower,
      dueAt: dueDate && (dueAtByDate[dueDate] ??= formatDueAt(dueDate)),
      at: row.at,
      lat: row.lat,
      lng: row.lng,
      locationText: row.locationText,
      condition: row.condition,
      note: row.note,
      sheetId: row.sheetId,
      sheetNumber: row.sheetNumber,
    };
    if (row.type === 'check_out') {
      Object.assign(record, toCorrectionFields(row.corrections));
    }
    return JSON.stringify(record);
  }

  return { ...JSON_ARRAY_FORMAT, formatRow };
}
