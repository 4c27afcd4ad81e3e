import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { STATUS_TONES } from '../../components/chips';
import { UnderlineTab } from '../../components/UnderlineTab';
import { STATUS_LABELS } from '../../domain/itemStatus';
import { useItemCountsQuery } from '../../store/subjects/itemLists';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/text';

const FILTERS = ['all', 'available', 'checked_out', 'overdue', 'retired'];

const FilterTab = memo(function FilterTab({
  filter,
  count,
  isSelected,
  onPressIn,
  onChange,
}) {
  const label = STATUS_LABELS[filter] ?? 'All';
  const countLabel = formatNumber(count);
  return (
    <UnderlineTab
      aria-label={`${label}, ${countLabel}`}
      isSelected={isSelected}
      onPressIn={() => onPressIn?.(filter)}
      onPress={() => onChange(filter)}
      style={styles.tab}
    >
      <AppText variant="heading" color={STATUS_TONES[filter] ?? 'primary'}>
        {countLabel}
      </AppText>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
    </UnderlineTab>
  );
});

export const FilterTabs = memo(function FilterTabs({
  selectedFilter,
  ...tabProps
}) {
  const { data: counts } = useItemCountsQuery();
  return (
    counts && (
      <View role="tablist" style={[cardStyles.surface, styles.tabs]}>
        {FILTERS.map(filter => (
          <FilterTab
            key={filter}
            filter={filter}
            count={counts[filter]}
            isSelected={filter === selectedFilter}
            {...tabProps}
          />
        ))}
      </View>
    )
  );
});

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
  tab: { paddingTop: spacing.xs + spacing.xxs },
});
