import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { getReminderFilter } from '../../domain/itemSections';
import { selectReminderProblem } from '../../store/deviceSlice';
import { useItemCountsQuery } from '../../store/subjects/itemLists';
import { formatCount } from '../../utils/text';

const PROBLEM_MESSAGES = {
  denied: 'Reminders are off.',
  failed: 'Reminders could not be set.',
};

/** Stands in for notifications while they are denied or cannot be scheduled. */
export function OverdueBanner({ onSelectFilter }) {
  const { data: counts } = useItemCountsQuery();
  const problem = useSelector(selectReminderProblem);
  if (
    !counts ||
    !problem ||
    (problem === 'denied' && counts.checked_out === 0)
  ) {
    return null;
  }
  const sentences = [
    counts.overdue > 0
      ? `${formatCount(counts.overdue, 'item')} overdue.`
      : 'Nothing overdue.',
    counts.dueToday > 0 && `${formatCount(counts.dueToday, 'item')} due today.`,
    PROBLEM_MESSAGES[problem],
  ];
  return (
    <Touchable onPress={() => onSelectFilter(getReminderFilter(counts))}>
      <Notice
        tone={counts.overdue > 0 ? 'danger' : 'warning'}
        icon="BellOff"
        message={sentences.filter(Boolean).join(' ')}
      />
    </Touchable>
  );
}
