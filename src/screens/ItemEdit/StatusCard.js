import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button, ButtonRow } from '../../components/buttons';
import { Card, LabeledValue } from '../../components/Card';
import { ConditionWarningChip, StatusChip } from '../../components/chips';
import { IconText } from '../../components/IconText';
import { Columns, Fill, Row } from '../../components/layout';
import { ROUTES } from '../../config/routes';
import {
  describeDueDate,
  formatDateTime,
  formatWeekdayDate,
} from '../../domain/dateLabels';
import { getDisplayStatus } from '../../domain/itemStatus';
import { selectToday } from '../../store/deviceSlice';
import { NextReminder } from './NextReminder';

function listFacts(item, today) {
  switch (item.status) {
    case 'checked_out':
      return {
        Borrower: item.borrower,
        'Due date': formatWeekdayDate(item.dueDate, today),
      };
    case 'pending':
      return { 'Reserved for': item.sheetBorrower, Sheet: item.sheetNumber };
    case 'retired':
      return { Status: 'No longer lent' };
    default:
      return {
        Status: item.sheetId ? `On draft ${item.sheetNumber}` : 'Ready to lend',
      };
  }
}

/** Who has the item, since and until when, with its next actions. */
export function StatusCard({ item, itemActions }) {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const { status, sheetId } = item;
  const isCheckedOut = status === 'checked_out';

  const pressHandlers = {
    'Change due date': isCheckedOut && itemActions.changeDueDate,
    'Check in': isCheckedOut && itemActions.startCheckin,
    'Open sheet':
      sheetId && (() => navigation.navigate(ROUTES.sheetDetail, { sheetId })),
    'Check out': status === 'available' && itemActions.startCheckout,
    Restore: status === 'retired' && itemActions.restoreItem,
  };

  return (
    <Card>
      <Row>
        <Fill>
          <Columns>
            {Object.entries(listFacts(item, today)).map(([label, value]) => (
              <LabeledValue key={label} label={label} value={value} />
            ))}
          </Columns>
        </Fill>
        <StatusChip status={getDisplayStatus(item, today)} />
      </Row>
      {item.condition !== 'ok' && (
        <Row>
          <ConditionWarningChip condition={item.condition} />
        </Row>
      )}
      {isCheckedOut && (
        <>
          <IconText icon="Clock">
            Out since {formatDateTime(item.checkedOutAt, today)} ·{' '}
            {describeDueDate(item.dueDate, today)}
          </IconText>
          <NextReminder dueDate={item.dueDate} />
        </>
      )}
      <ButtonRow>
        {Object.entries(pressHandlers).map(
          ([label, onPress]) =>
            onPress && (
              <Button
                key={label}
                label={label}
                variant="secondary"
                isCompact
                onPress={onPress}
              />
            ),
        )}
      </ButtonRow>
    </Card>
  );
}
