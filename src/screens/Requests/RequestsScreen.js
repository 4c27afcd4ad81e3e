import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, TextButton } from '../../components/buttons';
import { CardTitle } from '../../components/Card';
import { EmptyState, QueryFallback } from '../../components/EmptyState';
import { layoutStyles, Row, SplitRow } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { ROUTES } from '../../config/routes';
import { getSheetGroup, SHEET_GROUP_LABELS } from '../../domain/sheetLabels';
import { useOpenCart } from '../../hooks/useOpenCart';
import { usePagedRows } from '../../hooks/usePagedRows';
import { usePreloadData } from '../../hooks/usePreloadData';
import { showErrorToast } from '../../shell/toasts';
import {
  usePendingSheetIdsQuery,
  useSheetCountsQuery,
  useSheetsInfiniteQuery,
} from '../../store/subjects/sheets';
import { sizes, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { ExportBar } from './ExportBar';
import { SheetCard } from './SheetCard';

const INITIAL_CARD_COUNT = 12;

function SelectionShortcuts({ selectedIds, onChange }) {
  const { data: pendingIds } = usePendingSheetIdsQuery();
  if (!pendingIds) {
    return null;
  }
  const { allIds, unexportedIds } = pendingIds;
  const isAllSelected = selectedIds.length === allIds.length;
  return (
    <Row canWrap style={styles.shortcuts}>
      <TextButton
        label="New or changed"
        aria-label="Select new or changed"
        disabled={unexportedIds.length === 0}
        onPress={() => onChange(unexportedIds)}
      />
      <TextButton
        label={isAllSelected ? 'Select none' : 'Select all'}
        onPress={() => onChange(isAllSelected ? [] : allIds)}
      />
    </Row>
  );
}

export function RequestsScreen({ navigation }) {
  const query = useSheetsInfiniteQuery();
  const { rows, pagingProps } = usePagedRows(query);
  const { data: counts } = useSheetCountsQuery();
  const openCart = useOpenCart();
  const [selectedIds, setSelectedIds] = useState(null);

  // Sheets change on other screens, so a selection ends with the visit.
  useFocusEffect(useCallback(() => () => setSelectedIds(null), []));

  const preloadData = usePreloadData();
  const openSheet = useCallback(
    async sheetId => {
      await preloadData('sheet', sheetId);
      navigation.navigate(ROUTES.sheetDetail, { sheetId });
    },
    [navigation, preloadData],
  );
  const toggleSheet = useCallback(
    sheetId =>
      setSelectedIds(ids =>
        ids.includes(sheetId)
          ? ids.filter(id => id !== sheetId)
          : [...ids, sheetId],
      ),
    [],
  );

  const selectionControl = selectedIds ? (
    <SelectionShortcuts selectedIds={selectedIds} onChange={setSelectedIds} />
  ) : (
    <TextButton label="Select to export" onPress={() => setSelectedIds([])} />
  );

  function renderSheet({ item: sheet, index }) {
    const group = getSheetGroup(sheet);
    const isSelectable = selectedIds !== null && group === 'pending';
    return (
      <>
        {(index === 0 || group !== getSheetGroup(rows[index - 1])) && (
          <SplitRow canWrap style={styles.groupHeader}>
            <CardTitle>
              {joinDetails([SHEET_GROUP_LABELS[group], counts?.[group]])}
            </CardTitle>
            {group === 'pending' && selectionControl}
          </SplitRow>
        )}
        <SheetCard
          sheet={sheet}
          isChecked={isSelectable ? selectedIds.includes(sheet.id) : undefined}
          onPress={isSelectable ? toggleSheet : openSheet}
        />
      </>
    );
  }

  const emptyState = (
    <EmptyState
      icon="ClipboardList"
      title="No requests yet"
      message="When a loan needs a signature, fill a cart in Check-out and create a request or an approval sheet."
    >
      <Button
        label="Go to Check-out"
        variant="secondary"
        onPress={() => openCart('check_out').catch(showErrorToast)}
      />
    </EmptyState>
  );

  return (
    <Screen title="Requests" isTab>
      <FlatList
        data={rows}
        renderItem={renderSheet}
        windowSize={3}
        {...pagingProps}
        initialNumToRender={INITIAL_CARD_COUNT}
        contentContainerStyle={layoutStyles.content}
        ListEmptyComponent={
          query.data ? emptyState : <QueryFallback query={query} />
        }
      />
      {counts && (
        <ExportBar
          pendingCount={counts.pending}
          selectedIds={selectedIds}
          onSelectionEnd={() => setSelectedIds(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupHeader: { minHeight: sizes.listRow },
  shortcuts: { flexShrink: 1, columnGap: spacing.lg },
});
