import { memo, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { formatWeekdayDate } from '../../domain/dateLabels';
import { toComparisonKey } from '../../domain/textKeys';
import { useDialogs } from '../../hooks/useDialogs';
import { selectDefaultDueDate, selectToday } from '../../store/deviceSlice';
import { useRecentBorrowersQuery } from '../../store/subjects/carts';
import { spacing } from '../../theme';
import { truncateText } from '../../utils/text';
import { TextButton } from '../buttons';
import { Card } from '../Card';
import { Chip } from '../chips';
import { FormTextField, PickerField } from '../fields';
import { Column, Columns, SplitRow, Stack } from '../layout';
import { Touchable } from '../Touchable';
import { LocationHint } from './LocationHint';

const MAX_CHIP_LENGTH = 28;

/** Completions of a partly typed borrower; otherwise the most recent ones. */
function BorrowerChips({ control }) {
  const { field } = useController({ control, name: 'borrower' });
  const { data: recentNames = [] } = useRecentBorrowersQuery('');
  const { data: matchingNames = [] } = useRecentBorrowersQuery(field.value);
  const isEntered = name =>
    toComparisonKey(name) === toComparisonKey(field.value);
  const names = matchingNames.some(isEntered)
    ? [...new Set([...recentNames, ...matchingNames])]
    : matchingNames;

  function selectName(name) {
    field.onChange(name);
    Keyboard.dismiss();
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {names.map(name => (
        <Touchable
          key={name}
          aria-label={name}
          onPress={() => selectName(name)}
        >
          <Chip
            label={truncateText(name, MAX_CHIP_LENGTH)}
            tone={isEntered(name) ? 'info' : 'neutral'}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}

function DueDateField({ control }) {
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const { pickDueDate } = useDialogs();
  const today = useSelector(selectToday);
  const defaultDueDate = useSelector(selectDefaultDueDate);
  const dueDate = field.value ?? defaultDueDate;

  async function changeDueDate() {
    const pickedDate = await pickDueDate(dueDate);
    if (pickedDate) {
      field.onChange(pickedDate);
    }
  }

  return (
    <PickerField
      label="Due date"
      icon="Calendar"
      value={formatWeekdayDate(dueDate, today)}
      errorMessage={fieldState.error?.message}
      onPress={changeDueDate}
    />
  );
}

/** The borrower, due date, purpose and location of a check-out or a draft. */
export const LoanDetailsCard = memo(function LoanDetailsCard({
  cartType,
  control,
}) {
  const { defaultValues, errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(
    Boolean(defaultValues.purpose || defaultValues.locationText),
  );
  const areDetailsVisible =
    isExpanded || Boolean(errors.purpose || errors.locationText);

  return (
    <Card style={styles.card}>
      <Columns>
        <Column weight={8}>
          <FormTextField
            control={control}
            name="borrower"
            label="Borrower"
            placeholder="Person or team"
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Column>
        <Column>
          <DueDateField control={control} />
        </Column>
      </Columns>
      <BorrowerChips control={control} />
      <SplitRow canWrap>
        <LocationHint cartType={cartType} />
        <TextButton
          label="Purpose and location"
          icon={areDetailsVisible ? 'ChevronUp' : 'ChevronDown'}
          aria-expanded={areDetailsVisible}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </SplitRow>
      {areDetailsVisible && (
        <Stack style={styles.details}>
          <FormTextField
            control={control}
            name="purpose"
            label="Purpose"
            multiline
          />
          <FormTextField
            control={control}
            name="locationText"
            label="Location"
            placeholder="Room, site or store"
          />
        </Stack>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  chips: { gap: spacing.xs, minHeight: spacing.sm },
  details: { paddingBottom: spacing.md },
});
