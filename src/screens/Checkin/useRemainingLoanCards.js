import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { TextButton } from '../../components/buttons';
import { SegmentHeading } from '../../components/CardSegment';
import { useCartEditor } from '../../components/cart/CartContext';
import { MessageRow } from '../../components/cart/SegmentList';
import { ListRow } from '../../components/ListRow';
import { describeDueDate } from '../../domain/dateLabels';
import { isOverdue } from '../../domain/dueDates';
import { selectToday } from '../../store/deviceSlice';
import { selectScreenState } from '../../store/queries';
import { useRemainingLoansQuery } from '../../store/subjects/carts';
import { formatCount, formatNumber } from '../../utils/text';

const ERROR_CARD = [
  {
    key: 'error',
    Component: MessageRow,
    message: "What else is still out couldn't be loaded.",
  },
];

function BorrowerHeading({ borrower, loanCount, hasAddAll }) {
  const { editCart } = useCartEditor();
  return (
    <SegmentHeading
      tone="info"
      title={`${borrower} still has ${formatCount(loanCount, 'item')}`}
    >
      {hasAddAll && (
        <TextButton
          label="Add all"
          onPress={() => editCart('addRemainingLoans', { borrower })}
        />
      )}
    </SegmentHeading>
  );
}

function RemainingLoanRow({ id, name, assetTag, dueDate }) {
  const { editCart } = useCartEditor();
  const today = useSelector(selectToday);
  const dueLabel = describeDueDate(dueDate, today);
  const isLate = isOverdue(dueDate, today);
  return (
    <ListRow
      title={name}
      details={[assetTag, !isLate && dueLabel]}
      highlights={[isLate && { tone: 'danger', text: dueLabel }]}
    >
      <TextButton
        label="Add"
        aria-label={`Add ${name} ${assetTag}`}
        onPress={() => editCart('addItemToCart', { itemId: id })}
      />
    </ListRow>
  );
}

function createCard({ borrowerKey, borrower, loanCount, items }) {
  const unnamedCount = loanCount - items.length;
  return [
    {
      key: `borrower-${borrowerKey}`,
      Component: BorrowerHeading,
      tone: 'info',
      borrower,
      loanCount,
      hasAddAll: items.length !== 1,
    },
    ...items.map(({ id, name, assetTag, dueDate }) => ({
      key: `loan-${id}`,
      Component: RemainingLoanRow,
      id,
      name,
      assetTag,
      dueDate,
    })),
    items.length > 0 &&
      unnamedCount > 0 && {
        key: `unnamed-${borrowerKey}`,
        Component: MessageRow,
        message: `and ${formatNumber(unnamedCount)} more`,
      },
  ].filter(Boolean);
}

/** `data` would keep the previous list's borrowers through a skip. */
function selectCurrentState(query) {
  return selectScreenState({ ...query, data: query.currentData });
}

/** For a SegmentList: a card of what else each borrower on the return list has out. */
export function useRemainingLoanCards(hasRows) {
  const { data: borrowers, isError } = useRemainingLoansQuery(undefined, {
    skip: !hasRows,
    selectFromResult: selectCurrentState,
  });
  return useMemo(
    () => (isError ? [ERROR_CARD] : borrowers?.map(createCard)),
    [borrowers, isError],
  );
}
