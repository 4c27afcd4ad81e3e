import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../theme';

export function Row({ canWrap, style, ...props }) {
  return (
    <View style={[styles.row, canWrap && styles.wrap, style]} {...props} />
  );
}

/** A row with its first child at the start and its last at the end. */
export function SplitRow({ style, ...props }) {
  return <Row style={[styles.split, style]} {...props} />;
}

export function Stack({ style, ...props }) {
  return <View style={[layoutStyles.stack, style]} {...props} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

/** Lays out its Column children side by side while they fit. */
export function Columns(props) {
  return <View style={styles.columns} {...props} />;
}

export function Column({ weight = 1, minWidth = sizes.column, children }) {
  const { fontScale } = useWindowDimensions();
  const flexStyle = { flexGrow: weight, flexBasis: minWidth * fontScale };
  return <View style={[styles.column, flexStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
  split: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexShrink: 1, gap: spacing.xxs },
});

export const layoutStyles = StyleSheet.create({
  /** Keeps content at a readable width on a tablet. */
  content: {
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  stack: { gap: spacing.sm },
  page: { paddingVertical: spacing.sm },
});
