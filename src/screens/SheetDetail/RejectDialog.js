import { StyleSheet } from 'react-native';
import { ActionError } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/buttons';
import { DialogFrame } from '../../components/dialogs/DialogFrame';
import { FormTextField } from '../../components/fields';
import { Stack } from '../../components/layout';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme';

/**
 * Stays open until `onReject(values)` succeeds. `form` belongs to the screen,
 * so what was typed outlasts a dismissal.
 */
export function RejectDialog({ number, form, onReject, onClose }) {
  const action = useAction();
  const closeDialog = () => onClose(null);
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
            isBusy={action.isRunning}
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
