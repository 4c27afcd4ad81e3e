import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/buttons';
import { CartList } from '../../components/cart/CartList';
import { CartLoader } from '../../components/cart/CartLoader';
import { LocationHint } from '../../components/cart/LocationHint';
import { FormTextField } from '../../components/fields';
import { Notice } from '../../components/Notice';
import { locationSchema } from '../../domain/schemas';
import { toComparisonKey } from '../../domain/textKeys';
import { useCartCommit } from '../../hooks/useCartCommit';
import { useOperations } from '../../hooks/useRuntime';
import { useRemainingLoansQuery } from '../../store/subjects/carts';
import { closeScreen } from '../../shell/routing';
import { formatCount } from '../../utils/text';
import { showErrorToast, showToast } from '../../shell/toasts';
import { ReturnRow } from './ReturnRow';

/** What else is out with the most recently scanned borrower who has more. */
function RemainingLoansNotice({ rows }) {
  const { addRemainingLoans } = useOperations();
  const { data: remainingLoans = [] } = useRemainingLoansQuery();
  const loanCounts = new Map(
    remainingLoans.map(entry => [
      toComparisonKey(entry.borrower),
      entry.loanCount,
    ]),
  );
  const getLoanCount = row => loanCounts.get(toComparisonKey(row.borrower));
  const row = rows.findLast(getLoanCount);
  if (!row) {
    return null;
  }
  const loanCount = getLoanCount(row);
  return (
    <Notice
      tone="info"
      icon="User"
      message={`${row.borrower} still has ${formatCount(loanCount, 'item')}`}
      actions={[
        {
          label: loanCount === 1 ? 'Add it' : 'Add them',
          onPress: () => addRemainingLoans(row.borrower).catch(showErrorToast),
        },
      ]}
    />
  );
}

function CheckinContent({ cart }) {
  const navigation = useNavigation();
  const { checkInItems } = useOperations();
  const { form, createHandler, isRunning, listProps, barProps } = useCartCommit(
    cart,
    locationSchema,
  );
  const countLabel =
    cart.rows.length > 0 ? formatCount(cart.rows.length, 'item') : 'items';

  async function checkInList(values) {
    const { returnCount } = await checkInItems(values);
    showToast(`Checked in ${formatCount(returnCount, 'item')}.`);
    closeScreen(navigation);
  }

  return (
    <>
      <CartList
        {...listProps}
        title="Returning"
        RowComponent={ReturnRow}
        notices={<RemainingLoansNotice rows={cart.rows} />}
        panel={
          <>
            <FormTextField
              control={form.control}
              name="locationText"
              label="Location"
              icon="MapPin"
              placeholder="Where they came back (optional)"
            />
            <LocationHint cartType={cart.cartType} />
          </>
        }
      />
      <ActionBar {...barProps}>
        <Button
          label={isRunning ? 'Saving…' : `Check in ${countLabel}`}
          disabled={isRunning}
          onPress={createHandler(checkInList)}
        />
      </ActionBar>
    </>
  );
}

export function CheckinScreen() {
  return (
    <CartLoader cartType="check_in" title="Check-in" Content={CheckinContent} />
  );
}
