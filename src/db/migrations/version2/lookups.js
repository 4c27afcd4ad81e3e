import { toBareKey, toUnpaddedKey } from '../../../domain/textKeys';
import { updateRows } from '../../statements';

/** Adds `column`, which holds `createVariant(sourceColumn)` where that differs. */
function createVariantSteps(column, sourceColumn, createVariant) {
  return [
    `ALTER TABLE items ADD COLUMN ${column} TEXT`,
    async execute => {
      const items = await execute(
        `SELECT id, ${sourceColumn} AS sourceKey FROM items
          WHERE ${sourceColumn} GLOB '[0*(]*' OR instr(${sourceColumn}, char(29))`,
      );
      const rows = items
        .filter(({ sourceKey }) => createVariant(sourceKey) !== sourceKey)
        .map(({ id, sourceKey }) => ({
          id,
          [column]: createVariant(sourceKey),
        }));
      await updateRows(execute, 'items', rows);
    },
    `CREATE INDEX items_by_${column} ON items (${column}) WHERE ${column} IS NOT NULL`,
  ];
}

export const LOOKUP_STEPS = [
  ...createVariantSteps('bare_tag_key', 'asset_tag_key', toBareKey),
  ...createVariantSteps('unpadded_serial_key', 'serial_key', toUnpaddedKey),
];
