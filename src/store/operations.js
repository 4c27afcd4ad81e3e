import { attemptTask } from '../utils/async';
import { CART_OPERATIONS } from './subjects/carts';
import { DATA_OPERATIONS } from './subjects/data';
import { ITEM_LIST_OPERATIONS } from './subjects/itemLists';
import { ITEM_OPERATIONS } from './subjects/items';
import { PREFERENCE_OPERATIONS } from './subjects/preferences';
import { SHEET_OPERATIONS } from './subjects/sheets';

/** Each operation that a screen may call, as `[operation, ...effects]`. */
export const OPERATIONS = {
  ...CART_OPERATIONS,
  ...DATA_OPERATIONS,
  ...ITEM_LIST_OPERATIONS,
  ...ITEM_OPERATIONS,
  ...PREFERENCE_OPERATIONS,
  ...SHEET_OPERATIONS,
};

/**
 * Returns OPERATIONS as async functions of one argument. The error of an
 * operation or of one of its effects is logged under the operation's name.
 */
export function bindOperations(context, dispatch) {
  const { logger } = context.services;

  function bindOperation(name, [operation, ...effects]) {
    return async argument => {
      const call = { dispatch, context, argument, hasSucceeded: false };
      try {
        call.result = await operation(context, argument);
        call.hasSucceeded = true;
        return call.result;
      } catch (error) {
        logger.logError(name, error);
        throw error;
      } finally {
        effects.forEach(runEffect =>
          attemptTask(logger, name, () => runEffect(call)),
        );
      }
    };
  }

  return Object.fromEntries(
    Object.entries(OPERATIONS).map(([name, entry]) => [
      name,
      bindOperation(name, entry),
    ]),
  );
}
