import { CART_STEPS } from './carts';
import { CORRECTION_STEPS } from './corrections';
import { LIST_STEPS } from './lists';
import { LOOKUP_STEPS } from './lookups';
import { SHEET_STEPS } from './sheets';

export const VERSION_2 = [
  `CREATE TABLE properties (
    name TEXT NOT NULL PRIMARY KEY,
    value TEXT NOT NULL
  )`,
  ...LOOKUP_STEPS,
  ...CORRECTION_STEPS,
  ...SHEET_STEPS,
  ...CART_STEPS,
  ...LIST_STEPS,
];
