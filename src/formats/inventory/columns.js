import { ITEM_FIELD_LABELS, REQUIRED_FIELDS } from '../../domain/itemFields';
import { ITEM_FIELDS } from '../../domain/schemas';

/** Every release exports these; a file that has them all is an inventory export. */
const REQUIRED_STATE_FIELDS = ['status', 'borrower', 'checkedOutAt', 'dueAt'];

/** The columns that an inventory export adds after ITEM_FIELDS. */
export const STATE_FIELDS = [
  ...REQUIRED_STATE_FIELDS,
  'condition',
  'loanLocation',
  'loanPurpose',
];

export const FIELD_LABELS = {
  ...ITEM_FIELD_LABELS,
  status: 'Status',
  borrower: 'Borrower',
  checkedOutAt: 'Check-out date',
  dueAt: 'Due date',
  condition: 'Condition',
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
    'title',
    'item',
    'equipment',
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
};

/**
 * Removes case, character width, spaces and punctuation. A trailing "#" or
 * "No." becomes "number", so that "Item #" does not match the alias "item".
 */
export function toHeaderKey(header) {
  return header
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(/(?:#|no\.?)$/, 'number')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/**
 * Maps each of `fields` to a column index or null. An optional field takes none
 * of `nestedIndexes`, the columns whose values would invalidate their rows.
 */
function mapColumns(fields, headerCells, nestedIndexes) {
  const headerKeys = headerCells.map(toHeaderKey);
  const mapping = {};
  for (const field of fields) {
    const isUsable = index =>
      REQUIRED_FIELDS.includes(field) || !nestedIndexes?.has(index);
    mapping[field] =
      (HEADER_ALIASES[field] ?? [toHeaderKey(field)])
        .map(alias => headerKeys.indexOf(alias))
        .find(index => index !== -1 && isUsable(index)) ?? null;
  }
  return mapping;
}

export function mapItemColumns(headerCells, nestedIndexes) {
  return mapColumns(ITEM_FIELDS, headerCells, nestedIndexes);
}

/** Returns null unless the file is an inventory export. */
export function mapStateColumns(headerCells, nestedIndexes) {
  const mapping = mapColumns(STATE_FIELDS, headerCells, nestedIndexes);
  return REQUIRED_STATE_FIELDS.every(field => mapping[field] !== null)
    ? mapping
    : null;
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
