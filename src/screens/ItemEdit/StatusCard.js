import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card, LabeledValue } from '../../components/Card';
import { StatusChip } from '../../components/chips';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { Columns, Row, SplitRow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { describeDefect } from '../../domain/conditions';
import {
  describeDueDate,
  formatDateTime,
  formatWeekdayDate,
} from '../../domain/dateLabels';
import { describeLocation } from '../../domain/historyLabels';
import { getDisplayStatus } from '../../domain/itemStatus';
import { describeReservation } from '../../domain/sheetLabels';
import { selectToday } from '../../store/deviceSlice';
import { sizes, spacing } from '../../theme';
import { capitalizeText } from '../../utils/text';
import { NextReminder } from './NextReminder';
import { useItemActions } from './useItemActions';

/** A bold value whose touch target extends over the label above it. */
function ValueButton({ actionLabel, value, icon, onPress }) {
  return (
    <Touchable
      aria-label={actionLabel}
      accessibilityHint={value}
      onPress={onPress}
      style={styles.valueButton}
    >
      <Row>
        <AppText variant="strong">{value}</AppText>
        <Icon name={icon} size={sizes.smallIcon} />
      </Row>
    </Touchable>
  );
}

function LoanFields({ item, itemActions, today }) {
  return (
    <>
      <Columns>
        <LabeledValue label="Borrower">
          <ValueButton
            actionLabel="Change borrower"
            icon="Pencil"
            value={item.borrower}
            onPress={itemActions.changeBorrower}
          />
        </LabeledValue>
        <LabeledValue label="Due date">
          <ValueButton
            actionLabel="Change due date"
            icon="Pencil"
            value={formatWeekdayDate(item.dueDate, today)}
            onPress={itemActions.changeDueDate}
          />
        </LabeledValue>
      </Columns>
      <IconText icon="Clock">
        Out since {formatDateTime(item.checkedOutAt, today)} ·{' '}
        {describeDueDate(item.dueDate, today)}
      </IconText>
    </>
  );
}

/** The item's tag and status, who has it or reserves it, and where it was last seen. */
export const StatusCard = memo(function StatusCard({ item, runTask }) {
  const itemActions = useItemActions({ item, runTask });
  const today = useSelector(selectToday);
  const { lastLocation, loanSequence } = item;
  const defect = describeDefect(item);
  return (
    <Card style={styles.card}>
      <SplitRow canWrap>
        <AppText variant="title" selectable>
          {item.assetTag}
        </AppText>
        <StatusChip status={getDisplayStatus(item, today)} />
      </SplitRow>
      {defect && (
        <AppText variant="detailStrong" color="warning">
          {defect}
        </AppText>
      )}
      {loanSequence && (
        <LoanFields item={item} itemActions={itemActions} today={today} />
      )}
      {item.lostBy && (
        <IconText icon="User">Lost while with {item.lostBy}</IconText>
      )}
      {item.sheetId && (
        <Columns>
          <LabeledValue label="Sheet">
            <ValueButton
              actionLabel={`Open ${item.sheetNumber}`}
              icon="ChevronRight"
              value={capitalizeText(describeReservation(item))}
              onPress={itemActions.openSheet}
            />
          </LabeledValue>
        </Columns>
      )}
      {lastLocation && (
        <IconText icon="MapPin">
          Last seen at {describeLocation(lastLocation)}
          {lastLocation.sequence !== loanSequence &&
            ` · ${formatDateTime(lastLocation.at, today)}`}
        </IconText>
      )}
      {loanSequence && <NextReminder dueDate={item.dueDate} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  valueButton: {
    justifyContent: 'flex-end',
    marginTop: -spacing.xl,
    paddingTop: spacing.xl,
  },
});
