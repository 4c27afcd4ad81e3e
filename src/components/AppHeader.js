import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUTES } from '../config/routes';
import { useDialogs } from '../hooks/useDialogs';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { closeScreen } from '../shell/routing';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './buttons';
import { Icon } from './Icon';
import { Row } from './layout';

const MENU_OPTIONS = [
  { label: 'Import', icon: 'FileDown', value: ROUTES.import },
  { label: 'Export', icon: 'FileUp', value: ROUTES.export },
  { label: 'Settings', icon: 'Settings', value: ROUTES.settings },
];

/** The navy row under the status bar. Collapsed, it keeps only that inset. */
export function BrandRow({ isCollapsed, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.brand, { paddingTop: insets.top }]}>
      {!isCollapsed && (
        <Row style={styles.row}>
          <Icon name="Tag" color="onPrimary" size={sizes.largeIcon} />
          <AppText variant="brand" color="onPrimary" style={styles.title}>
            LendTag
          </AppText>
          {children}
        </Row>
      )}
    </View>
  );
}

function TitleRow({
  title,
  variant = 'title',
  hasBackButton,
  style,
  children,
}) {
  const navigation = useNavigation();
  return (
    <Row style={[styles.row, style]}>
      {hasBackButton && (
        <IconButton
          label="Back"
          icon="ArrowLeft"
          color="onPrimary"
          onPress={() => closeScreen(navigation)}
          style={styles.back}
        />
      )}
      <AppText
        role="heading"
        variant={variant}
        color="onPrimary"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

/** One navy row, which leaves a cart screen's height to its list. */
export function CompactHeader({ title, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.brand, { paddingTop: insets.top }]}>
      <TitleRow title={title} variant="heading" hasBackButton>
        {children}
      </TitleRow>
    </View>
  );
}

export const AppHeader = memo(function AppHeader({ title, hasBackButton }) {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const isKeyboardVisible = useIsKeyboardVisible();

  async function openMenu() {
    const routeName = await chooseOption({
      title: 'Menu',
      options: MENU_OPTIONS,
      isAnchored: true,
    });
    if (routeName) {
      navigation.navigate(routeName, undefined, { pop: true });
    }
  }

  return (
    <>
      <BrandRow isCollapsed={isKeyboardVisible && Boolean(title)}>
        <IconButton
          label="Menu"
          icon="Menu"
          color="onPrimary"
          size={sizes.largeIcon}
          onPress={openMenu}
        />
      </BrandRow>
      {title && (
        <TitleRow
          title={title}
          hasBackButton={hasBackButton}
          style={styles.titleRow}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  brand: { backgroundColor: colors.primary },
  row: {
    minHeight: sizes.headerRow,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  titleRow: { minHeight: sizes.button, backgroundColor: colors.titleRow },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
