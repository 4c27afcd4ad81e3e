import { memo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatWeekdayDate } from '../../domain/dateLabels';
import { toBorrowerKey } from '../../domain/textKeys';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { hideKeyboard } from '../../hooks/useIsKeyboardVisible';
import { selectDefaultDueDate, selectToday } from '../../store/deviceSlice';
import { useBorrowerHintsQuery } from '../../store/subjects/carts';
import { spacing } from '../../theme';
import { formatNumber, joinDetails, truncateText } from '../../utils/text';
import { AppText } from '../AppText';
import { BorrowerChips } from '../BorrowerChips';
import { IconButton, TextButton } from '../buttons';
import { Card } from '../Card';
import { Chip } from '../chips';
import { FormTextField, PickerField } from '../fields';
import { Column, Columns, Row, Stack } from '../layout';
import { LocationField, useLocationHint } from './LocationField';

const MAX_SUMMARY_PURPOSE_LENGTH = 80;
// The longest name that the borrower field shows whole on a narrow phone.
const MAX_FIELD_NAME_LENGTH = 12;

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
      isLabelHidden
      icon="Calendar"
      value={formatWeekdayDate(dueDate, today)}
      errorMessage={fieldState.error?.message}
      onPress={changeDueDate}
    />
  );
}

/** What a commit stores and the card's fields do not show. */
function useDetailsSummary(control, isExpanded) {
  const [borrower, purpose, locationText] = useWatch({
    control,
    name: ['borrower', 'purpose', 'locationText'],
  });
  const purposeLine = purpose.trim().replace(/\s+/g, ' ');
  return joinDetails([
    borrower.length > MAX_FIELD_NAME_LENGTH && borrower,
    !isExpanded && truncateText(purposeLine, MAX_SUMMARY_PURPOSE_LENGTH),
    !isExpanded && locationText.trim(),
    useLocationHint(locationText),
  ]);
}

/** The borrower, due date, purpose and location of a check-out or a draft. */
export const LoanDetailsCard = memo(function LoanDetailsCard({
  control,
  hasDetailError,
}) {
  const { field: borrower } = useController({ control, name: 'borrower' });
  const skip = useIsFirstFrame();
  const { names = [], overdueCount } =
    useBorrowerHintsQuery(borrower.value, { skip }).data ?? {};
  const [isOpened, setIsOpened] = useState(false);
  const isExpanded = isOpened || hasDetailError;
  const borrowerKey = toBorrowerKey(borrower.value);
  const hasChips =
    names.length > 0 &&
    !names.some(name => toBorrowerKey(name) === borrowerKey);
  const summaryText = useDetailsSummary(control, isExpanded);
  const summary = summaryText !== '' && (
    <AppText variant="detail" color="secondary" style={styles.summary}>
      {summaryText}
    </AppText>
  );

  function selectName(name) {
    borrower.onChange(name);
    hideKeyboard();
  }

  return (
    <Card style={styles.card}>
      <Columns>
        <Column weight={20}>
          <FormTextField
            control={control}
            name="borrower"
            label="Borrower"
            isLabelHidden
            isStrong={borrower.value !== ''}
            placeholder="Borrower"
            autoCapitalize="words"
            accessory={
              borrower.value !== '' && (
                <IconButton
                  label="Clear borrower"
                  icon="X"
                  color="secondary"
                  onPress={() => borrower.onChange('')}
                  style={styles.clear}
                />
              )
            }
          />
        </Column>
        <View style={styles.dueDate}>
          <DueDateField control={control} />
        </View>
      </Columns>
      <Row>
        <Row canWrap={!hasChips} style={styles.hints}>
          {hasChips && <BorrowerChips names={names} onSelect={selectName} />}
          {!hasChips && overdueCount > 0 && (
            <Chip
              label={`${formatNumber(overdueCount)} overdue`}
              tone="danger"
            />
          )}
          {!hasChips && summary}
        </Row>
        <TextButton
          label="Details"
          icon={isExpanded ? 'ChevronUp' : 'ChevronDown'}
          aria-expanded={isExpanded}
          onPress={() => setIsOpened(!isOpened)}
        />
      </Row>
      {hasChips && !isExpanded && summary}
      {isExpanded && (
        <Stack style={styles.details}>
          <FormTextField
            control={control}
            name="purpose"
            label="Purpose"
            isLabelHidden
            icon="ClipboardList"
            placeholder="Purpose"
            multiline
          />
          <LocationField
            control={control}
            isLabelHidden
            placeholder="Location"
          />
        </Stack>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: 0,
    paddingTop: spacing.sm,
    paddingBottom: 0,
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
  // Sized by its text, whose width depends on the date and the locale.
  dueDate: { flexGrow: 1, flexShrink: 1 },
  clear: { marginLeft: -spacing.md },
  hints: { flex: 1 },
  summary: { paddingVertical: spacing.xs },
  details: { paddingBottom: spacing.md },
});
