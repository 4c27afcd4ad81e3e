import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { TextButton } from '../../components/buttons';
import { CardList } from '../../components/CardList';
import { Chip, CONDITION_TONES } from '../../components/chips';
import { QueryFallback } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { CONDITION_LABELS } from '../../domain/conditions';
import { formatDateTime } from '../../domain/dateLabels';
import { describeHistoryRow } from '../../domain/historyLabels';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { usePagedRows } from '../../hooks/usePagedRows';
import { selectToday } from '../../store/deviceSlice';
import { useItemHistoryInfiniteQuery } from '../../store/subjects/items';
import { colors } from '../../theme';
import { capitalizeText } from '../../utils/text';
import { useUndo } from './useUndo';

function UndoButton({ row, runTask }) {
  const undoTransaction = useUndo();
  return (
    <TextButton
      label="Undo"
      onPress={() => runTask(() => undoTransaction(row))}
    />
  );
}

function HistoryRow({ row, runTask }) {
  const today = useSelector(selectToday);
  const { title, details, condition, lateness } = describeHistoryRow(
    row,
    today,
  );
  return (
    <ListRow
      title={title}
      titleStyle={row.undoneAt && styles.undone}
      details={[capitalizeText(formatDateTime(row.at, today)), ...details]}
      highlights={[{ tone: 'danger', text: lateness }]}
    >
      {row.undoneAt && <Chip label="Undone" tone="neutral" />}
      {!row.undoneAt && condition && (
        <Chip
          label={CONDITION_LABELS[condition]}
          tone={CONDITION_TONES[condition]}
        />
      )}
      {row.isUndoable && <UndoButton row={row} runTask={runTask} />}
    </ListRow>
  );
}

/** `header`, then the item's transactions and corrections, newest first. */
export function HistoryList({ item, header, runTask }) {
  const skip = useIsFirstFrame();
  const query = useItemHistoryInfiniteQuery({ itemId: item.id }, { skip });
  const { rows, pagingProps } = usePagedRows(query);
  const undoableId = item.undoableTransactionId;
  const markedRows = useMemo(
    () =>
      rows.map(row =>
        row.id === undoableId ? { ...row, isUndoable: true } : row,
      ),
    [rows, undoableId],
  );
  const rowProps = useMemo(() => ({ runTask }), [runTask]);
  return (
    <CardList
      header={header}
      title="History"
      rows={markedRows}
      RowComponent={HistoryRow}
      rowProps={rowProps}
      {...pagingProps}
      emptyText="This item has not been checked out yet."
      emptyContent={query.data ? null : <QueryFallback query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  undone: { color: colors.secondaryText, textDecorationLine: 'line-through' },
});
