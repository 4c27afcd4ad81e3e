import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { Chip, CONDITION_TONES } from '../../components/chips';
import { RowSummary } from '../../components/RowSummary';
import { CONDITION_LABELS } from '../../domain/conditions';
import { formatDate, formatDateTime } from '../../domain/dateLabels';
import { usePagedRows } from '../../hooks/usePagedRows';
import { selectToday } from '../../store/deviceSlice';
import { useItemHistoryInfiniteQuery } from '../../store/subjects/items';
import { capitalizeText } from '../../utils/text';

const COORDINATE_DIGIT_COUNT = 4;

function describeLocation({ locationText, lat, lng }) {
  if (locationText || lat === null) {
    return locationText;
  }
  return [lat, lng]
    .map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT))
    .join(', ');
}

function HistoryRow({ row }) {
  const today = useSelector(selectToday);
  const isCheckin = row.type === 'check_in';
  return (
    <>
      <RowSummary
        title={`${isCheckin ? 'Checked in from' : 'Checked out to'} ${
          row.borrower
        }`}
        details={[
          capitalizeText(formatDateTime(row.at, today)),
          describeLocation(row),
          row.dueDate && `Due ${formatDate(row.dueDate, today)}`,
          row.sheetNumber,
        ]}
      >
        {row.condition && (isCheckin || row.condition !== 'ok') && (
          <Chip
            label={CONDITION_LABELS[row.condition]}
            tone={CONDITION_TONES[row.condition]}
          />
        )}
      </RowSummary>
      {row.note && <AppText variant="detail">{row.note}</AppText>}
    </>
  );
}

function getEmptyText({ isLoading, isError }) {
  if (isError) {
    return "The history couldn't be loaded. Open the item again.";
  }
  return isLoading ? 'Loading…' : 'This item has not been checked out yet.';
}

/** `header`, then the item's transactions, newest first. */
export function HistoryList({ itemId, header }) {
  const query = useItemHistoryInfiniteQuery({ itemId });
  const { rows, pagingProps } = usePagedRows(query);
  return (
    <CardList
      header={header}
      title="History"
      rows={rows}
      RowComponent={HistoryRow}
      {...pagingProps}
      emptyText={getEmptyText(query)}
    />
  );
}
