import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { CardTitle } from './Card';
import { toneBackgrounds } from './chips';
import { SplitRow } from './layout';

/** One row of a card that a virtualized list draws row by row. */
export function CardSegment({ isFirst, isLast, tone, children }) {
  return (
    <View
      style={[
        styles.segment,
        toneBackgrounds[tone],
        isFirst && styles.first,
        isLast && styles.last,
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
      <View style={styles.title}>
        <CardTitle color={tone}>{title}</CardTitle>
      </View>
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
  title: { flexShrink: 1, paddingVertical: spacing.sm },
  heading: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs - spacing.xxs,
  },
});
