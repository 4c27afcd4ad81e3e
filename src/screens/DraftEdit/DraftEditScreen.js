import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { CartBody } from '../../components/cart/CartBody';
import { useCartEditor } from '../../components/cart/CartContext';
import { CartItemRow } from '../../components/cart/CartItemRow';
import { CartScreen } from '../../components/cart/CartScreen';
import { CommitButton } from '../../components/cart/CommitButton';
import { LoanDetailsCard } from '../../components/cart/LoanDetailsCard';
import { checkoutSchema } from '../../domain/schemas';
import { useOperations } from '../../hooks/useRuntime';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { showToast } from '../../shell/toasts';
import { getIds } from '../../utils/arrays';
import { joinDetails } from '../../utils/text';

function DraftEditContent({ session }) {
  const { rows, rejectedScans } = session.cart;
  const { sheetId } = useCartEditor();
  const { updateDraftSheet } = useOperations();
  const { control } = session.form;
  const { isDirty } = useFormState({ control });
  const idList = getIds([...rows, ...rejectedScans]).join();
  const [savedIdList] = useState(idList);
  const { exitScreen } = useUnsavedChangesGuard(
    isDirty || idList !== savedIdList,
  );

  async function saveDraft(values) {
    await updateDraftSheet({ sheetId, values });
    showToast('Draft saved.');
    exitScreen();
  }

  return (
    <CartBody
      session={session}
      title="On the sheet"
      RowComponent={CartItemRow}
      details={
        <LoanDetailsCard
          control={control}
          hasDetailError={session.hasDetailError}
        />
      }
    >
      <CommitButton
        label={joinDetails(['Save draft', rows.length])}
        session={session}
        task={saveDraft}
      />
    </CartBody>
  );
}

/** Edits the draft that `loadDraftIntoCart` has copied into the `draft` cart. */
export function DraftEditScreen({ route }) {
  const { sheetId, number } = route.params;
  return (
    <CartScreen
      cartType="draft"
      sheetId={sheetId}
      title={`Edit ${number}`}
      schema={checkoutSchema}
      Content={DraftEditContent}
    />
  );
}
