export const VERSION_1 = [
  `CREATE TABLE items (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      name TEXT NOT NULL,
      asset_tag TEXT NOT NULL,
      asset_tag_key TEXT NOT NULL UNIQUE,
      unpadded_tag_key TEXT NOT NULL,
      category TEXT,
      home_location TEXT,
      serial TEXT,
      serial_key TEXT,
      status TEXT NOT NULL
        CHECK (status IN ('available', 'pending', 'checked_out', 'retired')),
      condition TEXT NOT NULL DEFAULT 'ok'
        CHECK (condition IN ('ok', 'damaged', 'missing_part')),
      sort_key TEXT NOT NULL,
      search_text TEXT NOT NULL,
      borrower_search_text TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      notes TEXT
    )`,
  'CREATE INDEX items_by_status ON items (status, sort_key)',
  `CREATE INDEX items_for_search
      ON items (sort_key, status, search_text, borrower_search_text)`,
  'CREATE INDEX items_by_unpadded_tag ON items (unpadded_tag_key)',
  'CREATE INDEX items_by_serial ON items (serial_key)',

  // item_id is one item that had the word, and may no longer have it.
  `CREATE TABLE search_words (
      word TEXT NOT NULL PRIMARY KEY,
      item_id TEXT NOT NULL
    ) WITHOUT ROWID`,

  `CREATE TABLE borrowers (
      sequence INTEGER PRIMARY KEY,
      borrower_key TEXT NOT NULL UNIQUE,
      name TEXT NOT NULL
    )`,

  `CREATE TABLE approval_sheets (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      state TEXT NOT NULL CHECK
        (state IN ('draft', 'pending', 'approved', 'rejected', 'fulfilled')),
      borrower TEXT NOT NULL,
      due_date TEXT NOT NULL,
      location_text TEXT,
      approver_name TEXT,
      created_at TEXT NOT NULL,
      exported_at TEXT,
      signed_at TEXT,
      released_at TEXT CHECK (released_at IS NULL OR state = 'approved'),
      purpose TEXT,
      signature_png TEXT,
      borrower_signature_png TEXT,
      CHECK ((state IN ('approved', 'fulfilled')) = (approver_name IS NOT NULL
        AND signature_png IS NOT NULL AND signed_at IS NOT NULL))
    )`,
  'CREATE INDEX approval_sheets_by_state ON approval_sheets (state)',

  // item_id is not a foreign key here or in item_transactions: both outlive the item.
  `CREATE TABLE sheet_items (
      sequence INTEGER PRIMARY KEY,
      sheet_id TEXT NOT NULL REFERENCES approval_sheets (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL,
      item_name TEXT NOT NULL,
      asset_tag TEXT NOT NULL,
      lat REAL,
      lng REAL,
      UNIQUE (sheet_id, item_id)
    )`,

  // The one sheet that lists an item as a draft or reserves it.
  `CREATE TABLE sheet_assignments (
      item_id TEXT NOT NULL PRIMARY KEY REFERENCES items (id),
      sheet_id TEXT NOT NULL,
      FOREIGN KEY (sheet_id, item_id)
        REFERENCES sheet_items (sheet_id, item_id) ON DELETE CASCADE
    )`,
  `CREATE INDEX sheet_assignments_by_sheet
      ON sheet_assignments (sheet_id, item_id)`,

  // Rows are joined by sequence: an index on the random id would cost each
  // row of a commit one more page write.
  `CREATE TABLE item_transactions (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL,
      item_id TEXT NOT NULL,
      item_name TEXT NOT NULL,
      asset_tag TEXT NOT NULL,
      type TEXT NOT NULL CHECK (type IN ('check_out', 'check_in')),
      borrower TEXT NOT NULL,
      due_date TEXT,
      at TEXT NOT NULL,
      lat REAL,
      lng REAL,
      location_text TEXT,
      condition TEXT CHECK (condition IN ('ok', 'damaged', 'missing_part')),
      sheet_id TEXT REFERENCES approval_sheets (id),
      note TEXT
    )`,
  'CREATE INDEX item_transactions_by_item ON item_transactions (item_id)',
  'CREATE INDEX item_transactions_by_sheet ON item_transactions (sheet_id)',

  `CREATE TABLE active_loans (
      item_id TEXT NOT NULL PRIMARY KEY REFERENCES items (id),
      transaction_sequence INTEGER NOT NULL UNIQUE
        REFERENCES item_transactions (sequence),
      transaction_id TEXT NOT NULL,
      checkout_id TEXT NOT NULL,
      borrower_key TEXT NOT NULL,
      due_date TEXT NOT NULL,
      sort_key TEXT NOT NULL
    )`,
  `CREATE INDEX active_loans_by_due_date
      ON active_loans (due_date, sort_key, item_id)`,
  'CREATE INDEX active_loans_by_checkout ON active_loans (checkout_id)',
  'CREATE INDEX active_loans_by_borrower ON active_loans (borrower_key)',

  // The copy lets one index order loans by due date, then by name.
  `CREATE TRIGGER copy_sort_key AFTER UPDATE OF sort_key ON items BEGIN
      UPDATE active_loans SET sort_key = NEW.sort_key WHERE item_id = NEW.id;
    END`,

  `CREATE TABLE reminders (
      item_id TEXT NOT NULL PRIMARY KEY
        REFERENCES active_loans (item_id) ON DELETE CASCADE,
      transaction_id TEXT NOT NULL,
      notification_id TEXT NOT NULL,
      fire_at TEXT NOT NULL
    )`,

  `CREATE TABLE cart_details (
      cart_type TEXT NOT NULL PRIMARY KEY
        CHECK (cart_type IN ('check_out', 'check_in', 'draft')),
      borrower TEXT,
      due_date TEXT,
      location_text TEXT,
      purpose TEXT
    )`,

  `CREATE TABLE cart_items (
      sequence INTEGER PRIMARY KEY,
      cart_type TEXT NOT NULL
        CHECK (cart_type IN ('check_out', 'check_in', 'draft')),
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      lat REAL,
      lng REAL,
      condition TEXT CHECK (condition IN ('ok', 'damaged', 'missing_part')),
      note TEXT,
      UNIQUE (cart_type, item_id)
    )`,
];
