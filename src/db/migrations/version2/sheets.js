export const SHEET_STEPS = [
  // A pending sheet can only lose rows, so a count identifies what was exported.
  'ALTER TABLE approval_sheets ADD COLUMN exported_item_count INTEGER',
  `UPDATE approval_sheets SET exported_item_count =
      (SELECT COUNT(*) FROM sheet_items WHERE sheet_id = approval_sheets.id)
    WHERE exported_at IS NOT NULL`,

  // A rejection stores its name in approver_name.
  'ALTER TABLE approval_sheets ADD COLUMN rejected_at TEXT',
  'ALTER TABLE approval_sheets ADD COLUMN rejection_reason TEXT',

  // Version 1 deleted a withdrawn sheet's last row; a rejection kept its rows.
  `ALTER TABLE approval_sheets ADD COLUMN is_withdrawn INTEGER NOT NULL DEFAULT 0
    CHECK (is_withdrawn = 0 OR state = 'rejected')`,
  `UPDATE approval_sheets SET is_withdrawn = 1 WHERE state = 'rejected'
    AND NOT EXISTS (SELECT 1 FROM sheet_items WHERE sheet_id = approval_sheets.id)`,
];
