import { useSelector } from 'react-redux';
import { formatDateTime } from '../domain/dateLabels';
import { selectToday } from '../store/deviceSlice';
import { useLastBackupAtQuery } from '../store/subjects/data';

function describeResult({ data: lastBackupAt, isError }, today) {
  if (isError) {
    return "couldn't be read";
  }
  if (lastBackupAt === undefined) {
    return '…';
  }
  return lastBackupAt ? formatDateTime(lastBackupAt, today) : 'never';
}

export function useLastBackupLabel() {
  const today = useSelector(selectToday);
  return `Last backup: ${describeResult(useLastBackupAtQuery(), today)}`;
}
