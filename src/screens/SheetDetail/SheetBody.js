import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { Card, LabeledValue } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Chip, SheetStateChip } from '../../components/chips';
import { Columns, Row, SplitRow } from '../../components/layout';
import { formatWeekdayDate } from '../../domain/dateLabels';
import { canApplySheetAction } from '../../domain/sheetState';

function SheetItemRow({ row, isAwaitingCheckout }) {
  return (
    <SplitRow canWrap>
      <AppText variant="strong">{row.name}</AppText>
      {isAwaitingCheckout && !row.isAssigned && (
        <Chip label="No longer reserved" tone="warning" />
      )}
      <AppText variant="detail" color="secondary">
        {row.assetTag}
      </AppText>
    </SplitRow>
  );
}

/** The sheet's summary, ending in `summaryFooter`, then its items. */
export function SheetBody({ sheet, summaryFooter, ...listProps }) {
  const isAwaitingCheckout = canApplySheetAction('fulfill', sheet);
  const rowProps = useMemo(
    () => ({ isAwaitingCheckout }),
    [isAwaitingCheckout],
  );

  const summary = (
    <Card>
      <Columns>
        <LabeledValue label="Borrower" value={sheet.borrower} />
        <LabeledValue
          label="Due date"
          value={formatWeekdayDate(sheet.dueDate)}
        />
      </Columns>
      <Columns>
        <LabeledValue label="Purpose" value={sheet.purpose ?? 'Not given'} />
        <LabeledValue label="State">
          <Row>
            <SheetStateChip state={sheet.state} />
          </Row>
        </LabeledValue>
      </Columns>
      {sheet.locationText && (
        <Columns>
          <LabeledValue label="Location" value={sheet.locationText} />
        </Columns>
      )}
      {summaryFooter}
    </Card>
  );

  return (
    <CardList
      header={summary}
      title={`Items · ${sheet.items.length}`}
      rows={sheet.items}
      RowComponent={SheetItemRow}
      rowProps={rowProps}
      emptyText="Every item has been taken off this sheet."
      {...listProps}
    />
  );
}
