import { formatRFC3339 } from 'date-fns/formatRFC3339';
import Papa from 'papaparse';
import { formatDueAt } from '../../domain/dueDates';
import { ITEM_FIELDS } from '../../domain/schemas';
import { STATE_FIELDS } from './columns';
import { ESCAPE_PATTERN } from './formulaEscape';

const EXPORT_FIELDS = [...ITEM_FIELDS, ...STATE_FIELDS];

// Quoting every cell also protects semicolons and tabs, at which some
// spreadsheets split a row.
const UNPARSE_OPTIONS = { quotes: true, escapeFormulae: ESCAPE_PATTERN };

export const JSON_ARRAY_FORMAT = {
  extension: 'json',
  mimeType: 'application/json',
  header: '[\n',
  separator: ',\n',
  footer: '\n]\n',
};

function toExportRecord(item) {
  const record = {};
  for (const field of EXPORT_FIELDS) {
    record[field] = item[field] || null;
  }
  if (item.status === 'checked_out') {
    record.checkedOutAt = formatRFC3339(item.checkedOutAt, {
      fractionDigits: 3,
    });
    record.dueAt = formatDueAt(item.dueDate);
  }
  return record;
}

function formatCsvRow(item) {
  const cells = Object.values(toExportRecord(item));
  return Papa.unparse([cells], UNPARSE_OPTIONS);
}

function formatJsonRow(item) {
  return JSON.stringify(toExportRecord(item));
}

/** A file is `header + items.map(formatRow).join(separator) + footer`. */
export function createInventoryWriter(format) {
  switch (format) {
    case 'csv':
      return {
        extension: 'csv',
        mimeType: 'text/csv',
        header: `\uFEFF${EXPORT_FIELDS.join(',')}\r\n`,
        separator: '\r\n',
        footer: '\r\n',
        formatRow: formatCsvRow,
      };
    case 'json':
      return { ...JSON_ARRAY_FORMAT, formatRow: formatJsonRow };
    default:
      throw new Error(`Unknown inventory format: format=${format}`);
  }
}
