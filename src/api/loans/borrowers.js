import { countOverdueLoans, selectRecentBorrowers } from '../../db/borrowers';
import { getToday } from '../support/time';

/** The recent `names` that contain `typedText`, and that borrower's `overdueCount`. */
export function getBorrowerHints(context, typedText) {
  return context.database.runQuery(async execute => ({
    names: await selectRecentBorrowers(execute, typedText),
    overdueCount: await countOverdueLoans(
      execute,
      typedText,
      getToday(context),
    ),
  }));
}
