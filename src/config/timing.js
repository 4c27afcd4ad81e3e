export const LOCATION_TIMEOUT_MS = 5000;
export const LOCATION_MAX_AGE_MS = 60000;

// A code counts again after it has been absent from the frames for this long.
export const SCAN_REPEAT_INTERVAL_MS = 1500;

export const PREFERENCE_TIMEOUT_MS = 5000;
export const SIGNATURE_TIMEOUT_MS = 5000;
export const NOTIFICATION_TIMEOUT_MS = 10000;
export const FILE_TIMEOUT_MS = 20000;
// A provider may first have to download the file that was picked.
export const PICKED_FILE_TIMEOUT_MS = 60000;
// Longer than Android's own 30 s timeout, which resets its converter.
export const PDF_TIMEOUT_MS = 35000;
export const SQL_TIMEOUT_MS = 60000;
// For copying, checking or rewriting a whole database file of up to 1 GB.
export const DATABASE_COPY_TIMEOUT_MS = 600000;

// A task that ends sooner shows no spinner, which saves two renders and a flicker.
export const BUSY_DELAY_MS = 100;
