import { formatDate } from '../domain/dateLabels';
import { formatItemLabel } from '../domain/itemStatus';
import { formatNumber } from '../utils/text';

/** A plain-text request to return `loans`, which are one borrower's overdue items. */
export function createReminderMessage(loans, today) {
  const [introduction, pronoun] =
    loans.length === 1
      ? ['this item is', 'it']
      : [`these ${formatNumber(loans.length)} items are`, 'them'];
  const lines = loans.map(
    loan =>
      `- ${formatItemLabel(loan)}, due ${formatDate(loan.dueDate, today)}`,
  );
  return {
    subject: 'Reminder: overdue equipment',
    message: [
      `Hello ${loans[0].borrower},`,
      `A reminder that ${introduction} overdue:\n${lines.join('\n')}`,
      `Please return ${pronoun} soon, or let me know if you need more time. Thank you.`,
    ].join('\n\n'),
  };
}
