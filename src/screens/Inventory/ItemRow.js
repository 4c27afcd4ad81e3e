import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConditionWarningChip, StatusChip } from '../../components/chips';
import { layoutStyles } from '../../components/layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { describeDueDate } from '../../domain/dateLabels';
import { getDisplayStatus } from '../../domain/itemStatus';
import { colors, radii, sizes, spacing } from '../../theme';
import { joinDetails, truncateText } from '../../utils/text';
import { ShareReminderButton } from './ShareReminderButton';

const MAX_DETAIL_LENGTH = 48;

/** Who has the item and where it is. A borrower's own section omits the name. */
function listDetails(item) {
  if (item.status === 'checked_out') {
    return [!item.section.borrowerKey && item.borrower, item.loanLocationText];
  }
  if (item.status === 'pending') {
    return [item.sheetNumber, item.sheetBorrower];
  }
  return [item.lostBy && `Last with ${item.lostBy}`, item.homeLocation];
}

function ItemSummary({ item, today }) {
  const status = getDisplayStatus(item, today);
  const details = [item.assetTag, ...listDetails(item)].map(
    detail => detail && truncateText(detail, MAX_DETAIL_LENGTH),
  );
  return (
    <>
      <View style={styles.description}>
        <AppText variant="strong" numberOfLines={2} style={styles.text}>
          {item.name}
        </AppText>
        <AppText variant="detail" color="secondary" style={styles.text}>
          {joinDetails(details)}
        </AppText>
        <ConditionWarningChip condition={item.condition} />
      </View>
      <View style={styles.status}>
        {!item.section.borrowerKey && <StatusChip status={status} />}
        {item.status === 'checked_out' && (
          <AppText
            variant="detailStrong"
            color={status === 'overdue' ? 'danger' : 'secondary'}
            style={styles.dueDate}
          >
            {describeDueDate(item.dueDate, today)}
          </AppText>
        )}
      </View>
    </>
  );
}

/** One row of a section's card. The first also draws the heading. */
export const ItemRow = memo(function ItemRow({
  item,
  isSectionEnd,
  today,
  onOpen,
}) {
  const { section, isSectionStart } = item;
  return (
    <View style={layoutStyles.content}>
      <View
        style={[
          styles.card,
          isSectionStart && styles.cardStart,
          isSectionEnd && styles.cardEnd,
        ]}
      >
        {isSectionStart && section.title && (
          <View style={[styles.line, styles.heading]}>
            <SectionTitle section={section} style={styles.title} />
            {section.borrowerKey && <ShareReminderButton section={section} />}
          </View>
        )}
        <Touchable
          onPress={() => onOpen(item.id)}
          style={[styles.line, styles.row]}
        >
          <ItemSummary item={item} today={today} />
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderTopWidth: 0,
  },
  cardStart: {
    marginTop: spacing.sm,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardEnd: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
  heading: {
    flexWrap: 'wrap',
    borderColor: colors.border,
    borderBottomWidth: sizes.border,
  },
  title: { paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.xs + sizes.border },
  description: { flex: 1, alignItems: 'flex-start' },
  text: { alignSelf: 'stretch' },
  status: { maxWidth: '45%', alignItems: 'flex-end' },
  dueDate: { textAlign: 'right' },
});
