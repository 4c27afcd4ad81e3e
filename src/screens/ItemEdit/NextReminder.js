import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { IconText } from '../../components/IconText';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { formatDateTime } from '../../domain/dateLabels';
import { getNextReminderTime } from '../../domain/notificationPlan';
import { useServices } from '../../hooks/useRuntime';
import {
  selectLastDeliveredId,
  selectReminderProblem,
  selectSettings,
  selectToday,
} from '../../store/deviceSlice';

export function NextReminder({ dueDate }) {
  const { clock } = useServices();
  const today = useSelector(selectToday);
  const settings = useSelector(selectSettings);
  const problem = useSelector(selectReminderProblem);
  const lastDeliveredId = useSelector(selectLastDeliveredId);
  const fireAt = getNextReminderTime(dueDate, {
    settings,
    now: clock.getTime(),
    lastDeliveredId,
  });
  const [, forceRender] = useReducer(count => count + 1, 0);

  useEffect(() => clock.scheduleCallback(fireAt, forceRender), [clock, fireAt]);

  if (problem === 'denied') {
    return <PermissionNotice name="notifications" />;
  }
  if (problem === 'failed') {
    return (
      <Notice
        tone="warning"
        icon="BellOff"
        message="Reminders could not be set. LendTag tries again each time you open it."
      />
    );
  }
  return (
    <IconText icon="Bell">
      Next reminder {formatDateTime(fireAt, today)}
    </IconText>
  );
}
