import { ITEM_FIELD_LABELS } from '../../domain/itemFields';
import { ITEM_FIELDS } from '../../domain/schemas';

/** The columns that an export adds after ITEM_FIELDS. */
export const BACKUP_FIELDS = ['status', 'borrower', 'checkedOutAt', 'dueAt'];

export const FIELD_LABELS = {
  ...ITEM_FIELD_LABELS,
  status: 'Status',
  borrower: 'Borrower',
  checkedOutAt: 'Check-out date',
  dueAt: 'Due date',
};

// Header keys in descending priority. "Item Name" outranks "Name", which is a
// person's name in the files that have both.
const HEADER_ALIASES = {
  name: [
    'itemname',
    'assetname',
    'equipmentname',
    'devicename',
    'productname',
    'name',
    'item',
    'equipment',
    'itemdescription',
    'description',
  ],
  assetTag: [
    'assettag',
    'assettagnumber',
    'assettagid',
    'assettagbarcode',
    'tagnumber',
    'tag',
    'barcode',
    'barcodenumber',
    'assetnumber',
    'assetid',
    'inventorynumber',
  ],
  category: ['category', 'assettype', 'itemtype', 'equipmenttype', 'type'],
  homeLocation: [
    'homelocation',
    'defaultlocation',
    'storagelocation',
    'location',
    'room',
  ],
  serial: ['serialnumber', 'serial', 'sn'],
  notes: [
    'notes',
    'assetnotes',
    'note',
    'comments',
    'comment',
    'remarks',
    'description',
  ],
  status: ['status'],
  borrower: ['borrower'],
  checkedOutAt: ['checkedoutat'],
  dueAt: ['dueat'],
};

/**
 * Removes case, spaces and punctuation. A trailing "#" or "No." becomes
 * "number", so that "Item #" does not match the alias "item".
 */
export function toHeaderKey(header) {
  return header
    .trim()
    .toLowerCase()
    .replace(/(?:#|no\.?)$/, 'number')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Maps each field to a column index or null. A column feeds one field. */
function mapColumns(fields, headerCells) {
  const headerKeys = headerCells.map(toHeaderKey);
  const mapping = {};
  for (const field of fields) {
    const usedIndexes = Object.values(mapping);
    mapping[field] =
      HEADER_ALIASES[field]
        .map(alias => headerKeys.indexOf(alias))
        .find(index => index !== -1 && !usedIndexes.includes(index)) ?? null;
  }
  return mapping;
}

export function mapItemColumns(headerCells) {
  return mapColumns(ITEM_FIELDS, headerCells);
}

/** Returns null unless every one of BACKUP_FIELDS has a column. */
export function mapBackupColumns(headerCells) {
  const mapping = mapColumns(BACKUP_FIELDS, headerCells);
  return Object.values(mapping).includes(null) ? null : mapping;
}

/** Returns a distinct, non-blank, single-line label for each column. */
export function createHeaderLabels(headerCells) {
  const labels = new Set();
  headerCells.forEach((cell, index) => {
    let label = cell.trim().replace(/\s+/g, ' ') || `Column ${index + 1}`;
    while (labels.has(label)) {
      label += ` (column ${index + 1})`;
    }
    labels.add(label);
  });
  return [...labels];
}
