import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ActionBar } from '../../components/ActionBar';
import { Button, ButtonRow } from '../../components/buttons';
import { CartList } from '../../components/cart/CartList';
import { CartLoader } from '../../components/cart/CartLoader';
import { CartRow } from '../../components/cart/CartRow';
import { LoanDetailsCard } from '../../components/cart/LoanDetailsCard';
import { ROUTES } from '../../config/routes';
import { describeCheckout } from '../../domain/loanLabels';
import { checkoutSchema } from '../../domain/schemas';
import { useCartCommit } from '../../hooks/useCartCommit';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useOperations } from '../../hooks/useRuntime';
import { selectToday } from '../../store/deviceSlice';
import { closeScreen, replaceScreen } from '../../shell/routing';
import { showToast } from '../../shell/toasts';

function CheckoutContent({ cart }) {
  const navigation = useNavigation();
  const operations = useOperations();
  const today = useSelector(selectToday);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { form, createHandler, isRunning, listProps, barProps } = useCartCommit(
    cart,
    checkoutSchema,
  );

  async function checkOutCart(values) {
    showToast(describeCheckout(await operations.checkOutItems(values), today));
    closeScreen(navigation);
  }

  async function createRequest(values) {
    const { sheetId, number, isExported } = await operations.createRequest(
      values,
    );
    if (isExported) {
      showToast(`Request ${number} exported. Its items are reserved.`);
      closeScreen(navigation);
    } else {
      showToast(
        `${number} is pending, but it couldn't be exported. Export it again from here.`,
        'danger',
      );
      replaceScreen(navigation, ROUTES.sheetDetail, { sheetId });
    }
  }

  async function createDraft(values) {
    const sheetId = await operations.createDraftSheet(values);
    replaceScreen(navigation, ROUTES.sheetDetail, { sheetId });
  }

  return (
    <>
      <CartList
        {...listProps}
        title="Cart"
        RowComponent={CartRow}
        summary={
          <LoanDetailsCard cartType={cart.cartType} control={form.control} />
        }
      />
      <ActionBar {...barProps}>
        <Button
          label={isRunning ? 'Saving…' : 'Check out now'}
          disabled={isRunning}
          onPress={createHandler(checkOutCart)}
        />
        {!isKeyboardVisible && (
          <ButtonRow>
            <Button
              label="Create request (JSON)"
              variant="secondary"
              isCompact
              onPress={createHandler(createRequest)}
            />
            <Button
              label="Create approval sheet"
              variant="secondary"
              isCompact
              onPress={createHandler(createDraft)}
            />
          </ButtonRow>
        )}
      </ActionBar>
    </>
  );
}

export function CheckoutScreen() {
  return (
    <CartLoader
      cartType="check_out"
      title="Check-out"
      Content={CheckoutContent}
    />
  );
}
