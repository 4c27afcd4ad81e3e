export const LOCATION_TIMEOUT_MS = 5000;
export const LOCATION_MAX_AGE_MS = 60000;

// A code counts again after it has been absent from the frames for this long.
export const SCAN_REPEAT_INTERVAL_MS = 1500;
