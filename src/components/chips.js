import { StyleSheet } from 'react-native';
import { STATUS_LABELS } from '../domain/itemStatus';
import { radii, spacing, tones } from '../theme';
import { mapValues } from '../utils/objects';
import { AppText } from './AppText';

export const STATUS_TONES = {
  available: 'success',
  pending: 'warning',
  checked_out: 'info',
  overdue: 'danger',
  retired: 'neutral',
  lost: 'danger',
};

export const CONDITION_TONES = {
  ok: 'success',
  damaged: 'warning',
  missing_part: 'warning',
};

export function Chip({ label, tone }) {
  return (
    <AppText
      variant="chip"
      color={tone}
      style={[styles.chip, toneBackgrounds[tone]]}
    >
      {label}
    </AppText>
  );
}

export function StatusChip({ status }) {
  return <Chip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

export const toneBackgrounds = StyleSheet.create(
  mapValues(tones, tone => ({ backgroundColor: tone.background })),
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.small,
  },
});
