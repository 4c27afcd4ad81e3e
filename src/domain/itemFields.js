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
