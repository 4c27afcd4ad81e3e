import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme';
import { Chip } from './chips';
import { Touchable } from './Touchable';

// About how many characters fit on the two lines of a chip of the usual width.
const CHIP_CHARACTER_COUNT = 32;

/** A long name wraps and is never shortened, so that similar ones can be told apart. */
export function BorrowerChips({ names, onSelect }) {
  const { fontScale } = useWindowDimensions();
  const getMaxWidth = name =>
    sizes.borrowerChip *
    fontScale *
    Math.max(name.length / CHIP_CHARACTER_COUNT, 1);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.chips}
    >
      {names.map(name => (
        <Touchable
          key={name}
          onPress={() => onSelect(name)}
          style={{ maxWidth: getMaxWidth(name) }}
        >
          <Chip label={name} tone="neutral" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs, minHeight: sizes.touchTarget },
});
