import { memo, useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { usePagedRows } from '../../hooks/usePagedRows';
import { useOperations } from '../../hooks/useRuntime';
import { useCodeInput } from '../../hooks/useCodeInput';
import { useCartRowsQuery } from '../../store/subjects/carts';
import { useItemsInfiniteQuery } from '../../store/subjects/itemLists';
import { colors, sizes, spacing } from '../../theme';
import { getIds } from '../../utils/arrays';
import { showErrorToast } from '../../shell/toasts';
import { AppText } from '../AppText';
import { cardStyles } from '../Card';
import { Checkbox } from '../Checkbox';
import { ConditionWarningChip } from '../chips';
import { hasResult, QueryFallback } from '../EmptyState';
import { Fill } from '../layout';
import { RowSummary } from '../RowSummary';
import { SearchField } from '../SearchField';
import { Touchable } from '../Touchable';

const ChecklistRow = memo(function ChecklistRow({ item, isChecked, onToggle }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onToggle(item.id, isChecked)}
      style={styles.row}
    >
      <Checkbox isChecked={isChecked} />
      <Fill>
        <RowSummary
          title={item.name}
          details={[item.assetTag, item.borrower ?? item.homeLocation]}
        >
          <ConditionWarningChip condition={item.condition} />
        </RowSummary>
      </Fill>
    </Touchable>
  );
});

/** Manual mode: the items that the cart accepts, under a search field. */
export function Checklist({ cartType, onRead, onKeyboardShow }) {
  const { addItemToCart, removeCartItems } = useOperations();
  const input = useCodeInput(onRead);
  const filter = cartType === 'check_in' ? 'checked_out' : 'available';
  const statusLabel = filter === 'available' ? 'available' : 'checked-out';
  const query = useItemsInfiniteQuery({ filter, search: input.value });
  const { rows, loadNextPage } = usePagedRows(query);
  const cartItemIds = new Set(getIds(useCartRowsQuery(cartType).data ?? []));
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollTo({ y: 0, animated: false });
  }, [input.value]);

  useEffect(() => {
    if (isKeyboardVisible && input.ref.current.isFocused()) {
      onKeyboardShow();
    }
  }, [isKeyboardVisible, input.ref, onKeyboardShow]);

  const toggleItem = useCallback(
    (itemId, isChecked) => {
      const change = isChecked
        ? removeCartItems({ cartType, itemIds: [itemId] })
        : addItemToCart({ cartType, itemId });
      change.catch(showErrorToast);
    },
    [addItemToCart, removeCartItems, cartType],
  );

  function handleScroll({ nativeEvent: { contentOffset, contentSize } }) {
    if (contentSize.height - contentOffset.y < 2 * sizes.checklist) {
      loadNextPage();
    }
  }

  // A fixed height keeps the cart in reach, and keeps rows still between taps.
  return (
    <>
      <SearchField
        query={query}
        placeholder={`Search ${statusLabel} items`}
        {...input}
      />
      <ScrollView
        ref={listRef}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        scrollEventThrottle={100}
        style={[cardStyles.surface, styles.list]}
      >
        {!hasResult(query) && <QueryFallback query={query} />}
        {hasResult(query) && rows.length === 0 && (
          <AppText color="secondary" style={styles.emptyText}>
            {input.value
              ? `No ${statusLabel} item matches. Try fewer words.`
              : `There are no ${statusLabel} items.`}
          </AppText>
        )}
        {rows.map(item => (
          <ChecklistRow
            key={item.id}
            item={item}
            isChecked={cartItemIds.has(item.id)}
            onToggle={toggleItem}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { height: sizes.checklist, flexGrow: 0 },
  emptyText: { padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderColor: colors.border,
    borderBottomWidth: sizes.border,
  },
});
