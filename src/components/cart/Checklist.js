import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { describeRowDefect, formatNotesPreview } from '../../domain/cartLabels';
import { getSourceStatus } from '../../domain/carts';
import { STATUS_LABELS } from '../../domain/itemStatus';
import { usePagedRows } from '../../hooks/usePagedRows';
import { useItemsInfiniteQuery } from '../../store/subjects/itemLists';
import { spacing } from '../../theme';
import { indexById } from '../../utils/arrays';
import { Checkbox } from '../Checkbox';
import { QueryFallback } from '../EmptyState';
import { ListRow } from '../ListRow';
import { SearchSummary } from '../SearchSummary';
import { SectionTitle } from '../SectionTitle';
import { useCartEditor } from './CartContext';
import { MessageRow, SegmentList } from './SegmentList';

function ChecklistRow({ item, cartRow }) {
  const { editCart } = useCartEditor();
  const isChecked = Boolean(cartRow);
  return (
    <ListRow
      pressProps={{
        role: 'checkbox',
        'aria-checked': isChecked,
        onPress: () =>
          isChecked
            ? editCart('removeCartItems', { itemIds: [item.id] })
            : editCart('addItemToCart', { itemId: item.id }),
      }}
      mark={<Checkbox isChecked={isChecked} />}
      title={item.name}
      details={[
        item.assetTag,
        item.borrower ?? item.homeLocation,
        formatNotesPreview(item),
      ]}
      highlights={[
        { tone: 'warning', text: describeRowDefect(cartRow ?? item) },
      ]}
    />
  );
}

/** The items that the cart accepts and that match `search`. */
export const Checklist = memo(function Checklist({ cart, search }) {
  const filter = getSourceStatus(cart.cartType);
  const statusLabel = STATUS_LABELS[filter].toLowerCase();
  const query = useItemsInfiniteQuery({ filter, search });
  const { rows, pagingProps } = usePagedRows(query);
  const cartRowsById = indexById(cart.rows);

  const segments = rows.flatMap((item, index) => [
    ...(search && item.isSectionStart && item.section.title
      ? [
          {
            key: `section-${item.id}`,
            Component: SectionTitle,
            section: item.section,
          },
        ]
      : []),
    {
      // Another search then updates the mounted rows instead of replacing them.
      key: String(index),
      Component: ChecklistRow,
      item,
      cartRow: cartRowsById.get(item.id),
    },
  ]);
  const emptyMessage = search
    ? `Nothing that is ${statusLabel} matches. Try fewer words.`
    : `Nothing is ${statusLabel}.`;

  return (
    <SegmentList
      scrollKey={search}
      cards={[segments]}
      {...pagingProps}
      ListHeaderComponent={
        <SearchSummary query={query} style={styles.summary} />
      }
      ListEmptyComponent={
        query.data ? (
          <MessageRow message={emptyMessage} />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.xs },
});
