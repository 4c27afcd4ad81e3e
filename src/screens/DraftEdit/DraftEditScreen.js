import { useState } from 'react';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/buttons';
import { CartList } from '../../components/cart/CartList';
import { CartLoader } from '../../components/cart/CartLoader';
import { CartRow } from '../../components/cart/CartRow';
import { LoanDetailsCard } from '../../components/cart/LoanDetailsCard';
import { checkoutSchema } from '../../domain/schemas';
import { useCartCommit } from '../../hooks/useCartCommit';
import { useOperations } from '../../hooks/useRuntime';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getIds } from '../../utils/arrays';
import { showToast } from '../../shell/toasts';

function DraftEditContent({ cart, sheetId }) {
  const { updateDraftSheet } = useOperations();
  const { form, createHandler, isRunning, listProps, barProps } = useCartCommit(
    cart,
    checkoutSchema,
  );
  const itemIdList = getIds(cart.rows).join();
  const [savedItemIdList] = useState(itemIdList);
  const exitScreen = useUnsavedChangesGuard(
    form.formState.isDirty || itemIdList !== savedItemIdList,
  );

  async function saveDraft(values) {
    await updateDraftSheet({ sheetId, values });
    showToast('Draft saved.');
    exitScreen();
  }

  return (
    <>
      <CartList
        {...listProps}
        title="On the sheet"
        sheetId={sheetId}
        RowComponent={CartRow}
        summary={
          <LoanDetailsCard cartType={cart.cartType} control={form.control} />
        }
      />
      <ActionBar {...barProps}>
        <Button
          label="Save draft"
          disabled={isRunning}
          onPress={createHandler(saveDraft)}
        />
      </ActionBar>
    </>
  );
}

/** Edits the draft that `loadDraftIntoCart` has copied into the `draft` cart. */
export function DraftEditScreen({ route }) {
  const { sheetId, number } = route.params;
  return (
    <CartLoader
      cartType="draft"
      title={`Edit ${number}`}
      Content={DraftEditContent}
      sheetId={sheetId}
    />
  );
}
