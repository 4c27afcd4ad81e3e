import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Stack } from '../../components/layout';
import { colors, radii, sizes } from '../../theme';

/** `ref.setFraction` moves the bar without re-rendering the screen around it. */
export function ProgressBar({ ref, label }) {
  const [fraction, setFraction] = useState(0);
  useImperativeHandle(ref, () => ({ setFraction }), []);
  const percent = Math.round(fraction * 100);
  return (
    <Stack
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="detailStrong" color="primary">
        {label}… {percent}%
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.button, justifyContent: 'center' },
  track: {
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  bar: { height: sizes.progressBar, backgroundColor: colors.primary },
});
