import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, TextButton } from '../../components/buttons';
import { CardTitle } from '../../components/Card';
import {
  EmptyState,
  hasResult,
  QueryFallback,
} from '../../components/EmptyState';
import { layoutStyles, SplitRow } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { ROUTES } from '../../config/routes';
import { SHEET_STATE_LABELS } from '../../domain/sheetState';
import { usePagedRows } from '../../hooks/usePagedRows';
import {
  usePendingSheetIdsQuery,
  useSheetCountsQuery,
  useSheetsInfiniteQuery,
} from '../../store/subjects/sheets';
import { sizes } from '../../theme';
import { joinDetails } from '../../utils/text';
import { ExportBar } from './ExportBar';
import { SheetCard } from './SheetCard';

function SelectionButton({ pendingIds, selectedIds, onChange }) {
  if (selectedIds?.length === pendingIds.length) {
    return <TextButton label="Select none" onPress={() => onChange([])} />;
  }
  return (
    <TextButton
      label={selectedIds ? 'Select all' : 'Select to export'}
      onPress={() => onChange(pendingIds)}
    />
  );
}

export function RequestsScreen({ navigation }) {
  const query = useSheetsInfiniteQuery();
  const { rows, pagingProps } = usePagedRows(query);
  const { data: counts } = useSheetCountsQuery();
  const { data: pendingIds = [] } = usePendingSheetIdsQuery();
  const [selectedIds, setSelectedIds] = useState(null);

  // Sheets change on other screens, so a selection ends with the visit.
  useFocusEffect(useCallback(() => () => setSelectedIds(null), []));

  const openSheet = useCallback(
    sheetId => navigation.navigate(ROUTES.sheetDetail, { sheetId }),
    [navigation],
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

  function renderSheet({ item: sheet, index }) {
    const { state } = sheet;
    const isSelectable = selectedIds !== null && state === 'pending';
    return (
      <>
        {state !== rows[index - 1]?.state && (
          <SplitRow style={styles.groupHeader}>
            <CardTitle>
              {joinDetails([SHEET_STATE_LABELS[state], counts?.[state]])}
            </CardTitle>
            {state === 'pending' && (
              <SelectionButton
                pendingIds={pendingIds}
                selectedIds={selectedIds}
                onChange={setSelectedIds}
              />
            )}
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
        onPress={() => navigation.navigate(ROUTES.checkout)}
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
        contentContainerStyle={layoutStyles.content}
        ListEmptyComponent={
          hasResult(query) ? emptyState : <QueryFallback query={query} />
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
});
