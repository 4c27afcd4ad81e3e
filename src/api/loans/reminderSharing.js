import { selectOverdueLoans } from '../../db/itemLists';
import { AppError } from '../../domain/AppError';
import { createReminderMessage } from '../../formats/reminderMessage';
import { getToday } from '../support/time';

/** Opens the share sheet on a message that lists one borrower's overdue items. */
export async function shareReminder(context, borrowerKey) {
  const today = getToday(context);
  const loans = await context.database.runQuery(execute =>
    selectOverdueLoans(execute, borrowerKey, today),
  );
  if (loans.length === 0) {
    throw new AppError(
      'Nothing to share: overdueCount=0',
      'This borrower has nothing overdue any more.',
    );
  }
  try {
    await context.services.share.shareText(createReminderMessage(loans, today));
  } catch (error) {
    throw new AppError(
      `Sharing a reminder failed: overdueCount=${loans.length}`,
      "The reminder couldn't be shared. Try again.",
      { cause: error },
    );
  }
}
