import { formatCount, formatNumber, truncateText } from '../utils/text';
import { formatItemLabel } from './itemStatus';

/** The most borrowers or items that one notification names. */
export const MAX_NAMED_COUNT = 12;

// About the four lines that the iOS lock screen shows.
const MAX_BODY_LENGTH = 170;
const MAX_SHOWN_NAME_LENGTH = 40;

/** Independent of the loans, so that a commit never has to rewrite it. */
export const FIXED_CONTENT = {
  title: 'Items are due or overdue',
  body: 'Open LendTag to see who has what, and to keep these reminders coming.',
};

function formatTitle({ dueCount, overdueCount }) {
  if (dueCount === 0) {
    return `${formatCount(overdueCount, 'item')} overdue`;
  }
  const dueTitle = `${formatCount(dueCount, 'item')} due today`;
  return overdueCount === 0
    ? dueTitle
    : `${dueTitle}, ${formatNumber(overdueCount)} overdue`;
}

/** Lists the `{ label, loanCount }` entries that fit, and counts the other loans. */
function formatEntries(prefix, entries, loanCount) {
  let unlistedCount = loanCount;
  const labels = [];
  const bodies = entries.map(entry => {
    unlistedCount -= entry.loanCount;
    labels.push(entry.label);
    const remainder =
      unlistedCount > 0
        ? ` and ${formatCount(unlistedCount, 'more item')}`
        : '';
    return prefix + labels.join(', ') + remainder;
  });
  return bodies.findLast(body => body.length <= MAX_BODY_LENGTH) ?? bodies[0];
}

function truncateName(name) {
  return truncateText(name, MAX_SHOWN_NAME_LENGTH);
}

function formatBody({ dueCount, overdueCount, borrowers, items }) {
  if (borrowers.length === 1) {
    return formatEntries(
      `${truncateName(borrowers[0].name)}: `,
      items.map(item => ({
        label: formatItemLabel({
          name: truncateName(item.name),
          assetTag: truncateName(item.assetTag),
        }),
        loanCount: 1,
      })),
      dueCount + overdueCount,
    );
  }
  return formatEntries(
    '',
    borrowers.map(({ name, loanCount }) => ({
      label: `${truncateName(name)} (${formatNumber(loanCount)})`,
      loanCount,
    })),
    dueCount + overdueCount,
  );
}

/** The counts of a reminder day, and who has what. */
export function createContent(reminderDay) {
  return { title: formatTitle(reminderDay), body: formatBody(reminderDay) };
}

export function hasSameContent(left, right) {
  return left.title === right.title && left.body === right.body;
}
