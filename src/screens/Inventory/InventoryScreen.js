import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { QueryFallback } from '../../components/EmptyState';
import { layoutStyles, Stack } from '../../components/layout';
import { Screen, ScrollBody } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SearchSummary } from '../../components/SearchSummary';
import { ROUTES } from '../../config/routes';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { usePagedRows } from '../../hooks/usePagedRows';
import { usePreloadData } from '../../hooks/usePreloadData';
import { selectToday } from '../../store/deviceSlice';
import { selectScreenState } from '../../store/queries';
import {
  useItemCountsQuery,
  useItemsInfiniteQuery,
} from '../../store/subjects/itemLists';
import { sizes, spacing } from '../../theme';
import { ActionCards } from './ActionCards';
import { EmptyInventory, EmptyResults } from './EmptyInventory';
import { FilterTabs } from './FilterTabs';
import { ItemCell, ItemRow } from './ItemRow';
import { OverdueBanner } from './OverdueBanner';
import { ScanButton } from './ScanButton';

// Another filter or search then updates the mounted rows instead of replacing them.
const getIndexKey = (item, index) => String(index);

/** A loan changes only the other counts, and so does not render the list. */
function selectItemCount(query) {
  const { data, isError } = selectScreenState(query);
  return { itemCount: data?.all, isError };
}

export function InventoryScreen({ navigation, route }) {
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const today = useSelector(selectToday);
  const query = useItemsInfiniteQuery({ filter, search });
  const countQuery = useItemCountsQuery(undefined, {
    selectFromResult: selectItemCount,
  });
  const { itemCount } = countQuery;
  const { rows, pagingProps } = usePagedRows(query);
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const showWholeFilter = useCallback(nextFilter => {
    setFilter(nextFilter);
    setSearch('');
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, []);

  useEffect(() => {
    if (route.params) {
      showWholeFilter(route.params.filter);
    }
  }, [route.params, showWholeFilter]);

  // A new item is available, and no other filter or earlier search may hide it.
  const previousItemCount = useRef(itemCount);
  useEffect(() => {
    if (itemCount > previousItemCount.current) {
      showWholeFilter(filter === 'available' ? filter : 'all');
    }
    previousItemCount.current = itemCount ?? previousItemCount.current;
  }, [itemCount, filter, showWholeFilter]);

  const preloadData = usePreloadData();
  const preloadFilter = useCallback(
    nextFilter => preloadData('items', { filter: nextFilter, search: '' }),
    [preloadData],
  );
  const openItem = useCallback(
    async itemId => {
      await preloadData('item', itemId);
      navigation.navigate(ROUTES.itemEdit, { itemId });
    },
    [navigation, preloadData],
  );
  const renderItem = useCallback(
    ({ item, index }) => (
      <ItemRow
        item={item}
        isSectionEnd={rows[index + 1]?.isSectionStart ?? true}
        today={today}
        onOpen={openItem}
      />
    ),
    [rows, today, openItem],
  );

  if (!itemCount) {
    return (
      <Screen isTab>
        <ScrollBody isCentered>
          {itemCount === 0 ? (
            <EmptyInventory />
          ) : (
            <QueryFallback query={countQuery} />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const header = (
    <>
      {!isKeyboardVisible && <ActionCards />}
      <Stack style={[layoutStyles.content, styles.controls]}>
        <OverdueBanner onSelectFilter={showWholeFilter} />
        <FilterTabs
          selectedFilter={filter}
          onPressIn={search ? undefined : preloadFilter}
          onChange={setFilter}
        />
        <SearchField
          placeholder="Search name, tag or borrower"
          value={search}
          onChangeText={setSearch}
        />
        <SearchSummary query={query} />
      </Stack>
    </>
  );

  return (
    <Screen isTab>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderItem}
        CellRendererComponent={ItemCell}
        keyExtractor={getIndexKey}
        strictMode
        windowSize={3}
        {...pagingProps}
        keyboardShouldPersistTaps="handled"
        // Clipping would detach the focused search field on Android.
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? (
            <EmptyResults
              filter={filter}
              search={search}
              onShowAll={() => setFilter('all')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
      {!isKeyboardVisible && <ScanButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: spacing.sm },
  list: { paddingBottom: sizes.floatingButton + 2 * spacing.lg },
});
