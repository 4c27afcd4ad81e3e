import { locationSchema, parseValues } from '../../domain/schemas';
import { endLoans, startLoans } from '../steps/loanTransitions';
import { commitCart } from '../support/cartCommit';
import { parseCheckoutDetails } from '../support/loanDetails';

/** Checks out every item in the check-out cart, or none. */
export async function checkOutItems(context, values) {
  const details = parseCheckoutDetails(context, values);
  return commitCart(context, 'check_out', (execute, items, commit) =>
    startLoans(execute, 'checkOut', { items, details, ...commit }),
  );
}

/** Checks in every item on the return list, or none. */
export async function checkInItems(context, values = {}) {
  const { locationText } = parseValues(locationSchema, values);
  return commitCart(context, 'check_in', async (execute, items, commit) => {
    await endLoans(execute, { items, locationText, ...commit });
    return { commitId: commit.commitId, returnCount: items.length };
  });
}
