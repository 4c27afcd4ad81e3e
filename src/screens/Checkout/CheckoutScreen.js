import { useNavigation } from '@react-navigation/native';
import { CartBody } from '../../components/cart/CartBody';
import { CartItemRow } from '../../components/cart/CartItemRow';
import { CartScreen } from '../../components/cart/CartScreen';
import { CommitButton } from '../../components/cart/CommitButton';
import { LoanDetailsCard } from '../../components/cart/LoanDetailsCard';
import { ROUTES } from '../../config/routes';
import { checkoutSchema } from '../../domain/schemas';
import { useDialogs } from '../../hooks/useDialogs';
import { usePreloadData } from '../../hooks/usePreloadData';
import { useOperations } from '../../hooks/useRuntime';
import { closeScreen, replaceScreen } from '../../shell/routing';
import { showToast, showUndoToast } from '../../shell/toasts';
import { formatCount, joinDetails } from '../../utils/text';

const APPROVAL_OPTIONS = [
  {
    value: 'sheet',
    label: 'Create approval sheet',
    icon: 'ClipboardList',
    detail: 'Saves a draft to submit and have signed on this device.',
  },
  {
    value: 'request',
    label: 'Create request (JSON)',
    icon: 'Share2',
    detail: 'Reserves the items and shares a request file.',
  },
];

function CheckoutContent({ session }) {
  const navigation = useNavigation();
  const operations = useOperations();
  const preloadData = usePreloadData();
  const { chooseOption } = useDialogs();

  async function checkOutCart(values) {
    const { commitId, loanCount, borrower } = await operations.checkOutItems(
      values,
    );
    closeScreen(navigation);
    showUndoToast(
      `Checked out ${formatCount(loanCount, 'item')} to ${borrower}`,
      () => operations.undoCommit({ commitId }),
    );
  }

  async function openSheet(sheetId) {
    await preloadData('sheet', sheetId);
    replaceScreen(navigation, ROUTES.sheetDetail, { sheetId });
  }

  async function createRequest(values) {
    const { sheetId, number, isExported, isCancelled } =
      await operations.createRequest(values);
    if (isExported) {
      showToast(`Request ${number} exported. Its items are reserved.`);
      closeScreen(navigation);
      return;
    }
    if (isCancelled) {
      showToast(`${number} is pending and not exported yet.`, 'neutral');
    } else {
      showToast(
        `${number} is pending, but it couldn't be exported. Export it again from here.`,
        'danger',
      );
    }
    await openSheet(sheetId);
  }

  async function createDraft(values) {
    await openSheet(await operations.createDraftSheet(values));
  }

  function chooseApproval() {
    return chooseOption({ title: 'Get approval', options: APPROVAL_OPTIONS });
  }

  function requestApproval(values, choice) {
    return choice === 'request' ? createRequest(values) : createDraft(values);
  }

  return (
    <CartBody
      session={session}
      title="Cart"
      RowComponent={CartItemRow}
      details={
        <LoanDetailsCard
          control={session.form.control}
          hasDetailError={session.hasDetailError}
        />
      }
    >
      <CommitButton
        label="Get approval"
        variant="secondary"
        isCompact
        session={session}
        prompt={chooseApproval}
        task={requestApproval}
      />
      <CommitButton
        label={joinDetails(['Check out now', session.cart.rows.length])}
        session={session}
        task={checkOutCart}
      />
    </CartBody>
  );
}

export function CheckoutScreen() {
  return (
    <CartScreen
      cartType="check_out"
      title="Check-out"
      schema={checkoutSchema}
      Content={CheckoutContent}
    />
  );
}
