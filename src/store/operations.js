import { mapValues } from '../utils/objects';
import { CART_OPERATIONS } from './subjects/carts';
import { DATA_OPERATIONS } from './subjects/data';
import { ITEM_LIST_OPERATIONS } from './subjects/itemLists';
import { ITEM_OPERATIONS } from './subjects/items';
import { PREFERENCE_OPERATIONS } from './subjects/preferences';
import { SHEET_OPERATIONS } from './subjects/sheets';

/** Each operation that a screen may call, as `[operation, ...effects]`. */
const OPERATIONS = {
  ...CART_OPERATIONS,
  ...DATA_OPERATIONS,
  ...ITEM_LIST_OPERATIONS,
  ...ITEM_OPERATIONS,
  ...PREFERENCE_OPERATIONS,
  ...SHEET_OPERATIONS,
};

/** Returns OPERATIONS as async functions of one argument. */
export function bindOperations(context, dispatch) {
  function bindOperation([operation, ...effects]) {
    return async argument => {
      const call = { dispatch, context, argument, hasSucceeded: false };
      try {
        call.result = await operation(context, argument);
        call.hasSucceeded = true;
        return call.result;
      } finally {
        effects.forEach(runEffect => runEffect(call));
      }
    };
  }

  return mapValues(OPERATIONS, bindOperation);
}
