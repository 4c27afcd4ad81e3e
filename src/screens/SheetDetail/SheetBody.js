import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card, LabeledValue } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Columns, Row, SplitRow } from '../../components/layout';
import { SheetRemark, SheetStateChip } from '../../components/sheetStatus';
import { formatWeekdayDate } from '../../domain/dateLabels';
import {
  describeItemCount,
  getDueDateRemark,
  getProgressRemark,
} from '../../domain/sheetLabels';
import { isPartlyFulfilled } from '../../domain/sheetState';
import { selectToday } from '../../store/deviceSlice';
import { SheetRow } from './SheetRow';

// Two lines of a half-width column.
const MAX_COLUMN_TEXT_LENGTH = 36;

/** Text of any length, as body text at the card's full width. */
export function LabeledParagraph({ label, text }) {
  return (
    text && (
      <Columns>
        <LabeledValue label={label}>
          <AppText>{text}</AppText>
        </LabeledValue>
      </Columns>
    )
  );
}

function SummaryCard({ sheet, today, progressAction, children }) {
  const progressRemark = getProgressRemark(sheet, today);
  const isPurposeLong = sheet.purpose?.length > MAX_COLUMN_TEXT_LENGTH;
  const location = sheet.locationText && (
    <LabeledValue label="Location" value={sheet.locationText} />
  );
  return (
    <Card>
      <Columns>
        <LabeledValue label="Borrower" value={sheet.borrower} />
        <LabeledValue label="Due date">
          <AppText variant="strong">{formatWeekdayDate(sheet.dueDate)}</AppText>
          <SheetRemark remark={getDueDateRemark(sheet, today)} />
        </LabeledValue>
      </Columns>
      <Columns>
        {isPurposeLong ? (
          location
        ) : (
          <LabeledValue label="Purpose" value={sheet.purpose ?? 'Not given'} />
        )}
        <LabeledValue label="State">
          <Row>
            <SheetStateChip sheet={sheet} />
          </Row>
          {isPartlyFulfilled(sheet) && (
            <AppText variant="detailStrong" color="warning">
              {describeItemCount(sheet)}
            </AppText>
          )}
        </LabeledValue>
      </Columns>
      {isPurposeLong ? (
        <LabeledParagraph label="Purpose" text={sheet.purpose} />
      ) : (
        location && <Columns>{location}</Columns>
      )}
      {progressRemark && (
        <SplitRow canWrap>
          <SheetRemark remark={progressRemark} />
          {progressAction}
        </SplitRow>
      )}
      {children}
    </Card>
  );
}

/**
 * The sheet's summary, then its rows. The control `progressAction` and any
 * `children` end the summary. With `onRemoveRow`, each row has a remove button.
 */
export function SheetBody({
  sheet,
  progressAction,
  onRemoveRow,
  children,
  ...listProps
}) {
  const today = useSelector(selectToday);
  const rowProps = useMemo(
    () => ({ sheet, today, onRemove: onRemoveRow }),
    [sheet, today, onRemoveRow],
  );
  return (
    <CardList
      header={
        <SummaryCard
          sheet={sheet}
          today={today}
          progressAction={progressAction}
        >
          {children}
        </SummaryCard>
      }
      title={`Items · ${sheet.items.length}`}
      rows={sheet.items}
      RowComponent={SheetRow}
      rowProps={rowProps}
      emptyText="Every item has been taken off this sheet."
      {...listProps}
    />
  );
}
