import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../config/routes';
import { useOpenCart, usePreloadCart } from '../../hooks/useOpenCart';
import { showErrorToast } from '../../shell/toasts';
import { useCartCountsQuery } from '../../store/subjects/carts';
import { colors, radii, sizes, spacing, tones } from '../../theme';

function ActionCard({ label, icon, badge, ...pressProps }) {
  const flexBasis = sizes.actionCardWidth * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={badge}
      {...pressProps}
      style={[cardStyles.surface, styles.card, { flexBasis }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 10 10"
          preserveAspectRatio="none"
        >
          <Polygon points="0,8 10,4 10,10 0,10" fill={colors.tint} />
        </Svg>
      </View>
      <AppText variant="strong">{label}</AppText>
      <View style={styles.footer}>
        <Icon name={icon} size={sizes.largeIcon} />
        {badge && (
          <AppText variant="chip" color="warning" style={styles.badge}>
            {badge}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

function describeCartCounts({ rowCount, rejectedCount } = {}, listName) {
  if (rowCount > 0) {
    return `${rowCount} in ${listName}`;
  }
  return rejectedCount > 0 ? `${rejectedCount} waiting` : undefined;
}

function CartCard({ cartType, listName, ...cardProps }) {
  const openCart = useOpenCart();
  const preloadCart = usePreloadCart();
  const { data: counts } = useCartCountsQuery(cartType);
  return (
    <ActionCard
      {...cardProps}
      badge={describeCartCounts(counts, listName)}
      // The press itself reports a failed read.
      onPressIn={() => preloadCart(cartType).catch(() => {})}
      onPress={() => openCart(cartType).catch(showErrorToast)}
    />
  );
}

/** Three cards that overlap the foot of the header. */
export const ActionCards = memo(function ActionCards() {
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.headerExtension} />
      <View style={[layoutStyles.content, styles.cards]}>
        <CartCard
          cartType="check_out"
          listName="cart"
          label="Check out"
          icon="LogOut"
        />
        <CartCard
          cartType="check_in"
          listName="list"
          label="Check in"
          icon="LogIn"
        />
        <ActionCard
          label="Add item"
          icon="Plus"
          onPress={() => navigation.navigate(ROUTES.itemEdit)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  headerExtension: {
    position: 'absolute',
    width: '100%',
    height: sizes.actionCard / 2,
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.xxs,
  },
  card: {
    flexGrow: 1,
    minHeight: sizes.actionCard,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  footer: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  badge: {
    marginLeft: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: tones.warning.background,
  },
});
