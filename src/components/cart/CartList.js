import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { getIds } from '../../utils/arrays';
import { formatCount } from '../../utils/text';
import { showErrorToast } from '../../shell/toasts';
import { TextButton } from '../buttons';
import { CardList } from '../CardList';
import { ItemPicker } from './ItemPicker';
import { usePickerScroll } from './usePickerScroll';

/** The body of a cart screen: `summary`, the picker, `notices`, then the rows. */
export function CartList({
  cartType,
  title,
  rows,
  summary,
  notices,
  isSaving,
  sheetId,
  ...listProps
}) {
  const { removeCartItems } = useOperations();
  const { confirmAction } = useDialogs();
  const scroll = usePickerScroll();
  const newestFirstRows = useMemo(() => rows.toReversed(), [rows]);
  const countLabel = formatCount(rows.length, 'item');

  const removeItems = useCallback(
    itemIds => removeCartItems({ cartType, itemIds }).catch(showErrorToast),
    [removeCartItems, cartType],
  );
  const rowProps = useMemo(
    () => ({ sheetId, onRemove: itemId => removeItems([itemId]) }),
    [sheetId, removeItems],
  );

  async function removeAllItems() {
    const isConfirmed = await confirmAction({
      title: `Remove ${countLabel}?`,
      message: 'This empties the list. No status or loan changes.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeItems(getIds(rows));
    }
  }

  return (
    <CardList
      {...scroll.listProps}
      style={isSaving && styles.locked}
      header={
        <>
          {summary}
          <ItemPicker
            cartType={cartType}
            isSaving={isSaving}
            {...scroll.pickerProps}
          />
          {notices}
        </>
      }
      title={`${title} · ${countLabel}`}
      titleAction={
        rows.length > 1 && (
          <TextButton label="Clear all" onPress={removeAllItems} />
        )
      }
      rows={newestFirstRows}
      rowProps={rowProps}
      emptyText="Items that you scan or pick appear here."
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
