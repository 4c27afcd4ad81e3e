import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment, SegmentHeading } from '../../components/CardSegment';
import { StatusChip } from '../../components/chips';
import { layoutStyles } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { describeDefect } from '../../domain/conditions';
import { describeDueDate } from '../../domain/dateLabels';
import { formatSectionTitle } from '../../domain/itemSections';
import { getDisplayStatus } from '../../domain/itemStatus';
import { usePreloadData } from '../../hooks/usePreloadData';
import { spacing } from '../../theme';
import { truncateText } from '../../utils/text';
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

function truncateDetail(detail) {
  return detail && truncateText(detail, MAX_DETAIL_LENGTH);
}

function ItemSummary({ item, today, ...pressProps }) {
  const status = getDisplayStatus(item, today);
  return (
    <ListRow
      pressProps={pressProps}
      title={item.name}
      details={[item.assetTag, ...listDetails(item)].map(truncateDetail)}
      highlights={[
        { tone: 'warning', text: truncateDetail(describeDefect(item)) },
      ]}
    >
      <View style={styles.status}>
        {!item.section.borrowerKey && <StatusChip status={status} />}
        {item.status === 'checked_out' && (
          <AppText
            variant="detailStrong"
            color={status === 'overdue' ? 'danger' : 'secondary'}
          >
            {describeDueDate(item.dueDate, today)}
          </AppText>
        )}
      </View>
    </ListRow>
  );
}

/** The list's own view around each ItemRow, which sets the row's width. */
export function ItemCell({ onLayout, onFocusCapture, children }) {
  return (
    <View
      onLayout={onLayout}
      onFocusCapture={onFocusCapture}
      style={layoutStyles.content}
    >
      {children}
    </View>
  );
}

/** One row of a section's card. The first also draws the heading. */
export const ItemRow = memo(function ItemRow({
  item,
  isSectionEnd,
  today,
  onOpen,
}) {
  const preloadData = usePreloadData();
  const { section, isSectionStart } = item;
  const hasHeading = isSectionStart && Boolean(section.title);
  return (
    <>
      {hasHeading && (
        <CardSegment isFirst>
          <SegmentHeading title={formatSectionTitle(section)}>
            {section.borrowerKey && <ShareReminderButton section={section} />}
          </SegmentHeading>
        </CardSegment>
      )}
      <CardSegment
        isFirst={isSectionStart && !hasHeading}
        isLast={isSectionEnd}
      >
        <ItemSummary
          item={item}
          today={today}
          onPressIn={() => preloadData('item', item.id)}
          onPress={() => onOpen(item.id)}
        />
      </CardSegment>
    </>
  );
});

const styles = StyleSheet.create({
  status: {
    maxWidth: '100%',
    marginLeft: 'auto',
    alignItems: 'flex-end',
    paddingVertical: spacing.xs,
  },
});
