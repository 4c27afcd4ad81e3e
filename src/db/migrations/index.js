import { VERSION_1 } from './version1';
import { VERSION_2 } from './version2';

/**
 * MIGRATIONS[n] takes `PRAGMA user_version` from n to n + 1. A released entry
 * is never edited. A step is one statement that runs on SQLite 3.8.7, or an
 * async function of `execute` for values that JavaScript computes.
 */
export const MIGRATIONS = [VERSION_1, VERSION_2];
