import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { joinDetails } from '../utils/text';
import { AppText } from './AppText';
import { IconButton } from './buttons';
import { Row } from './layout';
import { Touchable } from './Touchable';

/**
 * The content of a CardSegment: `title` over `details` and colored `highlights`
 * (`{ text, tone }`), then the controls in `children`. Falsy entries are skipped.
 * With `pressProps`, the whole segment is one control, which `mark` precedes.
 */
export function ListRow({
  title,
  titleStyle,
  details,
  highlights = [],
  removeLabel,
  onRemove,
  pressProps,
  mark,
  children,
}) {
  const { fontScale } = useWindowDimensions();
  const detailText = joinDetails(details);
  const summary = (
    <View style={[styles.text, { flexBasis: sizes.column * fontScale }]}>
      <AppText variant="strong" style={titleStyle}>
        {title}
      </AppText>
      <AppText variant="detail" color="secondary">
        {detailText}
        {highlights
          .filter(highlight => highlight?.text)
          .map(({ text, tone }, index) => [
            (detailText || index > 0) && ' · ',
            <AppText key={text} variant="detailStrong" color={tone}>
              {text}
            </AppText>,
          ])}
      </AppText>
    </View>
  );
  if (pressProps) {
    return (
      <Touchable
        style={[styles.row, styles.control, !mark && styles.wrap]}
        {...pressProps}
      >
        {mark}
        {summary}
        {children}
      </Touchable>
    );
  }
  const content = (
    <Row canWrap style={onRemove ? styles.content : styles.row}>
      {summary}
      {children}
    </Row>
  );
  return onRemove ? (
    <Row style={[styles.row, styles.removableRow]}>
      {children ? content : summary}
      <IconButton
        label={removeLabel}
        icon="X"
        color="secondary"
        onPress={onRemove}
        style={styles.remove}
      />
    </Row>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.listRow - sizes.border,
    marginVertical: -spacing.xs,
  },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
  },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
  removableRow: { columnGap: 0 },
  content: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  remove: { marginRight: -spacing.md },
});
