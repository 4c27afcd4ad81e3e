import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/buttons';
import { CartBody } from '../../components/cart/CartBody';
import { CartScreen } from '../../components/cart/CartScreen';
import { CommitButton } from '../../components/cart/CommitButton';
import {
  LocationField,
  useLocationHint,
} from '../../components/cart/LocationField';
import { IconText } from '../../components/IconText';
import { locationSchema } from '../../domain/schemas';
import { useOperations } from '../../hooks/useRuntime';
import { closeScreen } from '../../shell/routing';
import { showUndoToast } from '../../shell/toasts';
import { formatCount, truncateText } from '../../utils/text';
import { ReturnRow } from './ReturnRow';
import { useRemainingLoanCards } from './useRemainingLoanCards';

const MAX_BUTTON_LOCATION_LENGTH = 10;

function CheckinContent({ session }) {
  const navigation = useNavigation();
  const operations = useOperations();
  const { control } = session.form;
  const rowCount = session.cart.rows.length;
  const remainingLoanCards = useRemainingLoanCards(rowCount > 0);
  const [isLocationOpen, setIsLocationOpen] = useState(false);
  const locationText = useWatch({ control, name: 'locationText' }).trim();
  const locationLabel = truncateText(locationText, MAX_BUTTON_LOCATION_LENGTH);
  const hint = useLocationHint(locationText);
  // A location that the button shortens is also shown whole.
  const locationLine = locationLabel === locationText ? hint : locationText;
  const hasField = isLocationOpen || session.hasDetailError;

  async function checkInList(values) {
    const { commitId, returnCount } = await operations.checkInItems(values);
    closeScreen(navigation);
    showUndoToast(`Checked in ${formatCount(returnCount, 'item')}`, () =>
      operations.undoCommit({ commitId }),
    );
  }

  return (
    <CartBody
      session={session}
      title="Returning"
      RowComponent={ReturnRow}
      extraCards={remainingLoanCards}
      details={
        hasField ? (
          <LocationField control={control} autoFocus />
        ) : (
          locationLine && <IconText icon="MapPin">{locationLine}</IconText>
        )
      }
    >
      <Button
        label={locationLabel || 'Location'}
        variant="secondary"
        icon="MapPin"
        isCompact
        aria-expanded={hasField}
        onPress={() => setIsLocationOpen(!isLocationOpen)}
      />
      <CommitButton
        label={`Check in ${
          rowCount > 0 ? formatCount(rowCount, 'item') : 'items'
        }`}
        session={session}
        task={checkInList}
      />
    </CartBody>
  );
}

export function CheckinScreen() {
  return (
    <CartScreen
      cartType="check_in"
      title="Check-in"
      schema={locationSchema}
      Content={CheckinContent}
    />
  );
}
