import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { BorrowerChips } from '../../components/BorrowerChips';
import { Button, ButtonRow } from '../../components/buttons';
import { CONDITION_TONES } from '../../components/chips';
import { DialogFrame } from '../../components/dialogs/DialogFrame';
import { FormTextField } from '../../components/fields';
import { Stack } from '../../components/layout';
import { OptionGroup } from '../../components/OptionGroup';
import { withForm } from '../../components/withForm';
import { CONDITION_LABELS } from '../../domain/conditions';
import { borrowerSchema, conditionSchema } from '../../domain/schemas';
import { useBorrowerHintsQuery } from '../../store/subjects/carts';
import { spacing } from '../../theme';

/** Closes with the validated values of `form`, or with null. */
function FormDialog({ title, form, onClose, children }) {
  const cancelDialog = () => onClose(null);
  return (
    <DialogFrame title={title} hasInput onDismiss={cancelDialog}>
      <Stack style={styles.body}>
        {children}
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={cancelDialog} />
          <Button label="Save" onPress={form.handleSubmit(onClose)} />
        </ButtonRow>
      </Stack>
    </DialogFrame>
  );
}

function useBorrowerForm({ borrower }) {
  return useForm({
    defaultValues: { borrower },
    resolver: yupResolver(borrowerSchema),
  });
}

function BorrowerForm({ borrower, form, onClose }) {
  const typedName = useWatch({ control: form.control, name: 'borrower' });
  const { names = [] } =
    useBorrowerHintsQuery(typedName === borrower ? '' : typedName).data ?? {};
  return (
    <FormDialog title="Change borrower" form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="borrower"
        label="Borrower"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => form.handleSubmit(onClose)()}
      />
      <BorrowerChips
        names={names.filter(name => name !== borrower && name !== typedName)}
        onSelect={name =>
          form.setValue('borrower', name, { shouldValidate: true })
        }
      />
    </FormDialog>
  );
}

export const BorrowerDialog = withForm(useBorrowerForm, BorrowerForm);

function useConditionForm({ condition }) {
  return useForm({
    defaultValues: { condition, note: '' },
    resolver: yupResolver(conditionSchema),
  });
}

function ConditionForm({ form, onClose }) {
  return (
    <FormDialog title="Change condition" form={form} onClose={onClose}>
      <OptionGroup
        label="Condition"
        labels={CONDITION_LABELS}
        optionTones={CONDITION_TONES}
        value={useWatch({ control: form.control, name: 'condition' })}
        onChange={value => form.setValue('condition', value)}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Optional"
        multiline
      />
    </FormDialog>
  );
}

export const ConditionDialog = withForm(useConditionForm, ConditionForm);

const styles = StyleSheet.create({ body: { padding: spacing.lg } });
