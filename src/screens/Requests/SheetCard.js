import { memo } from 'react';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Fill, Row, SplitRow } from '../../components/layout';
import { SheetRemark, SheetStateChip } from '../../components/sheetStatus';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/dateLabels';
import {
  describeItemCount,
  getDueDateRemark,
  getProgressRemark,
} from '../../domain/sheetLabels';
import { usePreloadData } from '../../hooks/usePreloadData';
import { selectToday } from '../../store/deviceSlice';

/** A button that opens the sheet or, when `isChecked` is defined, a checkbox. */
export const SheetCard = memo(function SheetCard({
  sheet,
  isChecked,
  onPress,
}) {
  const today = useSelector(selectToday);
  const preloadData = usePreloadData();
  const isSelectable = isChecked !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPressIn={() => !isSelectable && preloadData('sheet', sheet.id)}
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
        <SheetStateChip sheet={sheet} />
      </Row>
      <SplitRow canWrap>
        <AppText variant="detail" color="secondary">
          {describeItemCount(sheet)} · Due {formatDate(sheet.dueDate, today)}
        </AppText>
        <SheetRemark remark={getProgressRemark(sheet, today)} />
      </SplitRow>
      <SheetRemark remark={getDueDateRemark(sheet, today)} />
    </Touchable>
  );
});
