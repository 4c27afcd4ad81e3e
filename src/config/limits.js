export const MAX_NAME_LENGTH = 120;
export const MAX_ASSET_TAG_LENGTH = 256;
export const MAX_LONG_TEXT_LENGTH = 5000;
export const MAX_TEXT_LENGTH = 200;
export const MAX_CART_ITEM_COUNT = 500;
export const MAX_REJECTED_SCAN_COUNT = 50;
export const MAX_LOAN_DAYS = 365;

export const MAX_IMPORT_ROW_COUNT = 5000;
export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

// Android keeps 50 scheduled notifications and iOS keeps 64.
export const MAX_NOTIFICATION_COUNT = 50;

export const PAGE_SIZE = 20;
