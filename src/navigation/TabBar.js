import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { ROUTES } from '../config/routes';
import { useSheetCountsQuery } from '../store/subjects/sheets';
import { colors, radii, sizes, spacing } from '../theme';

const TAB_ICONS = {
  [ROUTES.inventory]: 'Boxes',
  [ROUTES.requests]: 'ClipboardList',
};

function Tab({ name, isSelected, pendingCount, onPress }) {
  const color = isSelected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={pendingCount > 0 ? `${name}, ${pendingCount} pending` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} color={color} size={sizes.largeIcon} />
      <AppText variant={isSelected ? 'chip' : 'label'} color={color}>
        {name}
      </AppText>
      {pendingCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="chip" color="onPrimary">
            {pendingCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

/** Grows with the font size, which the navigator's fixed-height bar does not. */
export function TabBar({ state, navigation, insets }) {
  const { data: sheetCounts } = useSheetCountsQuery();

  function selectTab({ key, name }, isSelected) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          pendingCount={
            route.name === ROUTES.requests ? sheetCounts?.pending : 0
          }
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopWidth: sizes.border,
  },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
});
