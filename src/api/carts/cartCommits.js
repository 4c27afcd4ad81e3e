import { locationSchema, parseValues } from '../../domain/schemas';
import { createId } from '../../utils/ids';
import { endLoans, startLoans } from '../steps/loanTransitions';
import { parseCheckoutDetails } from '../support/loanDetails';
import { getTimestamp } from '../support/time';
import { commitCart } from './carts';

/** Lends every item in the check-out cart, or none. */
export async function checkOutItems(context, values) {
  const details = parseCheckoutDetails(context, values);
  return commitCart(context, 'check_out', (execute, items) =>
    startLoans(execute, 'checkOut', {
      items,
      details,
      timestamp: getTimestamp(context),
    }),
  );
}

/** Takes back every item on the return list, or none. */
export async function checkInItems(context, values = {}) {
  const { locationText } = parseValues(locationSchema, values);
  return commitCart(context, 'check_in', async (execute, items) => {
    const timestamp = getTimestamp(context);
    await endLoans(execute, {
      items,
      locationText,
      timestamp,
      commitId: createId(),
    });
    return { returnCount: items.length };
  });
}
