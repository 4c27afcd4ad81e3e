import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../config/routes';
import { colors, radii, sizes, spacing } from '../../theme';

const ACTIONS = [
  { label: 'Check out', icon: 'LogOut', routeName: ROUTES.checkout },
  { label: 'Check in', icon: 'LogIn', routeName: ROUTES.checkin },
  { label: 'Add item', icon: 'Plus', routeName: ROUTES.itemEdit },
];

/** Three cards that overlap the foot of the header. */
export const ActionCards = memo(function ActionCards() {
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.headerExtension} />
      <View style={[layoutStyles.content, styles.cards]}>
        {ACTIONS.map(({ label, icon, routeName }) => (
          <Touchable
            key={label}
            onPress={() => navigation.navigate(routeName)}
            style={[cardStyles.surface, styles.card]}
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
            <View style={styles.icon}>
              <Icon name={icon} size={sizes.featureIcon} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  headerExtension: {
    position: 'absolute',
    width: '100%',
    height: sizes.touchTarget,
    backgroundColor: colors.primary,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  cards: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  card: {
    flex: 1,
    minHeight: sizes.actionCard,
    justifyContent: 'space-between',
    padding: spacing.sm + spacing.xxs,
    overflow: 'hidden',
  },
  icon: { alignSelf: 'flex-end' },
});
