import { useSelector } from 'react-redux';
import { formatDateTime } from '../domain/dateLabels';
import { selectToday } from '../store/deviceSlice';
import { AppText } from './AppText';

function describeProgress({ state, exportedAt, releasedAt }, today) {
  if (state === 'pending') {
    return exportedAt
      ? `Exported ${formatDateTime(exportedAt, today)}`
      : 'Not exported yet';
  }
  if (state === 'approved') {
    return releasedAt
      ? `Items released ${formatDateTime(releasedAt, today)}`
      : 'Ready to check out';
  }
  return null;
}

/** Whether a pending sheet was exported, or an approved one released. */
export function SheetProgress({ sheet }) {
  const text = describeProgress(sheet, useSelector(selectToday));
  const needsExport = sheet.state === 'pending' && !sheet.exportedAt;
  return (
    text && (
      <AppText
        variant={needsExport ? 'detailStrong' : 'detail'}
        color={needsExport ? 'warning' : 'secondary'}
      >
        {text}
      </AppText>
    )
  );
}
