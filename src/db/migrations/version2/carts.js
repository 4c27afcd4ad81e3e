export const CART_STEPS = [
  'ALTER TABLE cart_items ADD COLUMN added_at TEXT',
  // The loan or the sheet that the custodian agreed to take the item from.
  'ALTER TABLE cart_items ADD COLUMN source_loan_sequence INTEGER',
  'ALTER TABLE cart_items ADD COLUMN source_sheet_id TEXT',

  `CREATE TABLE rejected_scans (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    cart_type TEXT NOT NULL
      CHECK (cart_type IN ('check_out', 'check_in', 'draft')),
    code TEXT,
    code_key TEXT,
    item_id TEXT REFERENCES items (id) ON DELETE SET NULL,
    suggested_item_id TEXT REFERENCES items (id) ON DELETE SET NULL,
    lat REAL,
    lng REAL,
    position_request_id TEXT,
    added_at TEXT NOT NULL
  )`,

  'ALTER TABLE cart_items ADD COLUMN position_request_id TEXT',
  ...['sheet_items', 'item_transactions'].flatMap(table => [
    `ALTER TABLE ${table} ADD COLUMN position_request_id TEXT`,
    `CREATE INDEX ${table}_by_position_request ON ${table} (position_request_id)
      WHERE position_request_id IS NOT NULL`,
  ]),
];
