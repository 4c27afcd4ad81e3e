import {
  describeRowDefect,
  describeRowSource,
  formatNotesPreview,
} from '../../domain/cartLabels';
import { ListRow } from '../ListRow';
import { useCartEditor } from './CartContext';

/** The ListRow props that name a cart's `row` and remove it. */
export function useRowProps(row) {
  const { editCart } = useCartEditor();
  return {
    title: row.name,
    removeLabel: `Remove ${row.name} ${row.assetTag}`,
    onRemove: () => editCart('removeCartItems', { itemIds: [row.id] }),
  };
}

/** An item that is about to be lent or put on a sheet. */
export function CartItemRow({ row, isSheetClosing }) {
  const { cartType, sheetId } = useCartEditor();
  const isOnOtherDraft = row.sheetState === 'draft' && row.sheetId !== sheetId;
  return (
    <ListRow
      {...useRowProps(row)}
      details={[row.assetTag, formatNotesPreview(row)]}
      highlights={[
        describeRowSource(cartType, row),
        isSheetClosing && { tone: 'warning', text: 'Closes that sheet' },
        { tone: 'warning', text: describeRowDefect(row) },
        isOnOtherDraft && {
          tone: 'neutral',
          text: `On draft ${row.sheetNumber}`,
        },
      ]}
    />
  );
}
