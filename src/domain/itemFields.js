export const ITEM_FIELD_LABELS = {
  name: 'Name',
  assetTag: 'Asset tag',
  category: 'Category',
  homeLocation: 'Home location',
  serial: 'Serial number',
  notes: 'Notes',
};

export const REQUIRED_FIELDS = ['name', 'assetTag'];

/** The required fields that an import's `columnMapping` leaves without a column. */
export function listUnmappedFields(columnMapping) {
  return REQUIRED_FIELDS.filter(
    field => !Number.isInteger(columnMapping[field]),
  );
}

/**
 * Returns `columnMapping` with the column `index` feeding `field`. A serial can
 * also be the tag, but notes that repeat another field lose their column.
 */
export function assignColumn(columnMapping, field, index) {
  const notes = columnMapping.notes === index ? null : columnMapping.notes;
  return { ...columnMapping, notes, [field]: index };
}
