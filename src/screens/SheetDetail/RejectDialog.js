import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionError } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/buttons';
import { DialogFrame } from '../../components/dialogs/DialogFrame';
import { FormTextField } from '../../components/fields';
import { Stack } from '../../components/layout';
import { rejectionSchema } from '../../domain/sheetSchemas';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme';

/**
 * Stays open until `onReject(values)` succeeds. `valuesRef` keeps what was typed
 * after a dismissal.
 */
export function RejectDialog({ number, valuesRef, onReject, onClose }) {
  const action = useAction();
  const form = useForm({
    defaultValues: valuesRef.current,
    resolver: yupResolver(rejectionSchema),
  });

  function closeDialog() {
    valuesRef.current = form.getValues();
    onClose(null);
  }

  const submitForm = form.handleSubmit(async values => {
    await onReject(values);
    closeDialog();
  });

  return (
    <DialogFrame title={`Reject ${number}?`} hasInput onDismiss={closeDialog}>
      <Stack style={styles.body}>
        <AppText>
          Its items become available again. This can't be undone.
        </AppText>
        <FormTextField
          control={form.control}
          name="approverName"
          label="Rejected by (optional)"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={form.control}
          name="rejectionReason"
          label="Reason (optional)"
          multiline
        />
        <ActionError action={action} />
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={closeDialog} />
          <Button
            label="Reject"
            variant="danger"
            isBusy={action.isBusy}
            onPress={() => action.runTask(submitForm)}
          />
        </ButtonRow>
      </Stack>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, gap: spacing.md },
});
