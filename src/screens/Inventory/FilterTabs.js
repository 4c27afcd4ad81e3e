import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { STATUS_TONES } from '../../components/chips';
import { UnderlineTab } from '../../components/UnderlineTab';
import { STATUS_LABELS } from '../../domain/itemStatus';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/text';

const FILTERS = ['all', 'available', 'checked_out', 'overdue', 'retired'];

export const FilterTabs = memo(function FilterTabs({
  counts,
  selectedFilter,
  onPressIn,
  onChange,
}) {
  return (
    <View role="tablist" style={[cardStyles.surface, styles.tabs]}>
      {FILTERS.map(filter => {
        const label = STATUS_LABELS[filter] ?? 'All';
        const countLabel = formatNumber(counts[filter]);
        return (
          <UnderlineTab
            key={filter}
            aria-label={`${label}, ${countLabel}`}
            isSelected={filter === selectedFilter}
            onPressIn={() => onPressIn?.(filter)}
            onPress={() => onChange(filter)}
            style={styles.tab}
          >
            <AppText
              variant="heading"
              color={STATUS_TONES[filter] ?? 'primary'}
            >
              {countLabel}
            </AppText>
            <AppText variant="label" color="secondary">
              {label}
            </AppText>
          </UnderlineTab>
        );
      })}
    </View>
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
