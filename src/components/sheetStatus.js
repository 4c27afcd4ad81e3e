import { getDisplayState, SHEET_STATE_LABELS } from '../domain/sheetState';
import { AppText } from './AppText';
import { Chip } from './chips';

const STATE_TONES = {
  draft: 'neutral',
  pending: 'warning',
  approved: 'success',
  fulfilled: 'info',
  rejected: 'danger',
  withdrawn: 'neutral',
  released: 'neutral',
};

export function SheetStateChip({ sheet }) {
  const state = getDisplayState(sheet);
  return <Chip label={SHEET_STATE_LABELS[state]} tone={STATE_TONES[state]} />;
}

/** Shows a remark of domain/sheetLabels.js, or nothing for null. */
export function SheetRemark({ remark, style }) {
  return (
    remark && (
      <AppText
        variant={remark.isWarning ? 'detailStrong' : 'detail'}
        color={remark.isWarning ? 'warning' : 'secondary'}
        style={style}
      >
        {remark.text}
      </AppText>
    )
  );
}
