import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Touchable } from './Touchable';

/** A row that takes presses over its whole CardSegment, padding included. */
export function SegmentTouchable(props) {
  return <Touchable style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
