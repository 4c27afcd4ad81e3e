import { memo } from 'react';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { SheetStateChip } from '../../components/chips';
import { Fill, Row, SplitRow } from '../../components/layout';
import { SheetProgress } from '../../components/SheetProgress';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/dateLabels';
import { selectToday } from '../../store/deviceSlice';
import { formatCount } from '../../utils/text';

/** A button that opens the sheet or, when `isChecked` is defined, a checkbox. */
export const SheetCard = memo(function SheetCard({
  sheet,
  isChecked,
  onPress,
}) {
  const today = useSelector(selectToday);
  const isSelectable = isChecked !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={() => onPress(sheet.id)}
      style={[cardStyles.surface, cardStyles.listRow]}
    >
      <Row>
        {isSelectable && <Checkbox isChecked={isChecked} />}
        <Fill>
          <AppText variant="title" numberOfLines={2}>
            {sheet.number} · {sheet.borrower}
          </AppText>
        </Fill>
        <SheetStateChip state={sheet.state} />
      </Row>
      <SplitRow canWrap>
        <AppText variant="detail" color="secondary">
          {formatCount(sheet.itemCount, 'item')} · Due{' '}
          {formatDate(sheet.dueDate, today)}
        </AppText>
        <SheetProgress sheet={sheet} />
      </SplitRow>
    </Touchable>
  );
});
