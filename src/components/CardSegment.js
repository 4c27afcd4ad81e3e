import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { CardTitle } from './Card';
import { toneBackgrounds } from './chips';
import { SplitRow } from './layout';

/**
 * One row of a card that a virtualized list draws row by row. `style` is the
 * `segmentStyle` of the row's component, which then needs no view of its own.
 */
export function CardSegment({ isFirst, isLast, tone, style, children }) {
  return (
    <View
      style={[
        styles.segment,
        toneBackgrounds[tone],
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
    </View>
  );
}

/** The content of a card's heading segment: `title`, then its buttons. */
export function SegmentHeading({ title, tone, children }) {
  return (
    <SplitRow canWrap style={styles.heading}>
      <CardTitle color={tone} style={styles.title}>
        {title}
      </CardTitle>
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  segment: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  title: { paddingVertical: spacing.sm },
  heading: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs - spacing.xxs,
  },
});
