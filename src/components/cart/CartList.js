import { memo } from 'react';
import { listSheetRemovals } from '../../domain/carts';
import { isLastSheetItem } from '../../domain/sheetLabels';
import { useDialogs } from '../../hooks/useDialogs';
import { formatCount } from '../../utils/text';
import { TextButton } from '../buttons';
import { SegmentHeading } from '../CardSegment';
import { useCartEditor } from './CartContext';
import { listRejectedSegments } from './RejectedScans';
import { MessageRow, SegmentList } from './SegmentList';

function CartHeading({ title, rowCount, rejectedCount }) {
  const { sheetId, editCart } = useCartEditor();
  const { confirmAction } = useDialogs();
  const scanCount = rowCount + rejectedCount;

  async function discardCart() {
    const isConfirmed =
      scanCount === 0 ||
      (await confirmAction({
        title: `Discard ${formatCount(scanCount, 'item')}?`,
        message:
          'This clears the list and everything entered with it. No item, loan or sheet changes.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await editCart('discardCart');
    }
  }

  // Back discards the edit of a draft.
  return (
    <SegmentHeading title={`${title} · ${formatCount(rowCount, 'item')}`}>
      {!sheetId && <TextButton label="Discard" onPress={discardCart} />}
    </SegmentHeading>
  );
}

const EMPTY_SEGMENT = {
  key: 'empty',
  Component: MessageRow,
  message: 'Items that you scan or pick appear here.',
};

/** The scans that were not added, the cart's rows, newest first, and `extraCards`. */
export const CartList = memo(function CartList({
  cart,
  title,
  RowComponent,
  extraCards = [],
}) {
  const { rows, rejectedScans } = cart;
  const removedRows = listSheetRemovals(cart);
  const cartCard = [
    ...listRejectedSegments(cart),
    {
      key: 'cart',
      Component: CartHeading,
      title,
      rowCount: rows.length,
      rejectedCount: rejectedScans.length,
    },
    ...rows
      .map(row => ({
        key: row.id,
        Component: RowComponent,
        row,
        isSheetClosing:
          removedRows.includes(row) && isLastSheetItem(row, removedRows),
      }))
      .reverse(),
    ...(rows.length === 0 ? [EMPTY_SEGMENT] : []),
  ];
  return (
    <SegmentList
      scrollKey={rejectedScans[0]?.id}
      cards={[cartCard, ...extraCards]}
    />
  );
});
