import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Gloss } from '../../components/Gloss';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../config/routes';
import { colors, shadows, sizes, spacing } from '../../theme';

export const ScanButton = memo(function ScanButton() {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Scan item"
      onPress={() => navigation.navigate(ROUTES.lookup)}
      style={[styles.button, styles.round]}
    >
      <Gloss variant="primary" style={styles.round} />
      <Icon name="ScanBarcode" color="onPrimary" size={sizes.featureIcon} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  round: { borderRadius: sizes.floatingButton / 2 },
});
