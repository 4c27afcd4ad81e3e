import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button, ButtonRow, TextButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/fields';
import { SplitRow } from '../../components/layout';
import { SheetProgress } from '../../components/SheetProgress';
import { signOffSchema } from '../../domain/schemas';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { spacing } from '../../theme';
import { showToast } from '../../shell/toasts';
import { SheetBody } from './SheetBody';
import { SignatureField } from './SignatureField';

/** Signing mode. */
export function PendingSheet({ sheet }) {
  const operations = useOperations();
  const { confirmAction } = useDialogs();
  const action = useAction();
  const listRef = useRef(null);
  const approverPadRef = useRef(null);
  const borrowerPadRef = useRef(null);
  const [hasBorrowerPad, setHasBorrowerPad] = useState(false);
  const [isDrawing, setIsDrawing] = useState(false);
  const [signedFields, setSignedFields] = useState({});
  const form = useForm({
    defaultValues: { approverName: '' },
    resolver: yupResolver(signOffSchema),
    shouldFocusError: false,
  });
  const { dirtyFields, errors } = form.formState;
  useUnsavedChangesGuard(
    Boolean(dirtyFields.approverName) ||
      Object.values(signedFields).includes(true),
  );

  function getSignatureProps(fieldName) {
    const setIsSigned = isSigned =>
      setSignedFields(fields => ({ ...fields, [fieldName]: isSigned }));
    return {
      errorMessage: errors[fieldName]?.message,
      onClear: () => setIsSigned(false),
      onStrokeStart: () => setIsDrawing(true),
      onStrokeEnd() {
        setIsDrawing(false);
        setIsSigned(true);
        form.clearErrors(fieldName);
      },
    };
  }

  async function saveApproval(values) {
    await operations.approveSheet({ sheetId: sheet.id, values });
    showToast(`${sheet.number} approved.`);
  }

  // A pad can lose its drawing without an event, so it is read only now.
  async function approveSheet() {
    form.setValue('signaturePng', await approverPadRef.current.readSignature());
    form.setValue(
      'borrowerSignaturePng',
      await borrowerPadRef.current?.readSignature(),
    );
    await form.handleSubmit(saveApproval, () => {
      showToast("To approve, enter the approver's name and sign.", 'warning');
      listRef.current.scrollToPanel();
    })();
  }

  async function rejectSheet() {
    const isConfirmed = await confirmAction({
      title: `Reject ${sheet.number}?`,
      message: "Its items become available again. This can't be undone.",
      confirmLabel: 'Reject',
      isDestructive: true,
    });
    if (isConfirmed) {
      await operations.rejectSheet(sheet.id);
      showToast(`${sheet.number} rejected. Its items are available.`);
    }
  }

  async function exportRequest() {
    await operations.exportRequests({
      sheetIds: [sheet.id],
      layout: 'separate',
    });
    showToast(`Request ${sheet.number} exported.`);
  }

  const exportRow = (
    <SplitRow canWrap style={styles.exportRow}>
      <SheetProgress sheet={sheet} />
      <TextButton
        label="Export as JSON"
        icon="Share2"
        onPress={() => action.runTask(exportRequest)}
      />
    </SplitRow>
  );

  const signOffCard = (
    <Card>
      <FormTextField
        control={form.control}
        name="approverName"
        label="Approver name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SignatureField
        padRef={approverPadRef}
        label="Signature"
        {...getSignatureProps('signaturePng')}
      />
      {hasBorrowerPad ? (
        <SignatureField
          padRef={borrowerPadRef}
          label="Borrower's signature (optional)"
          clearLabel="Clear borrower's signature"
          {...getSignatureProps('borrowerSignaturePng')}
        />
      ) : (
        <TextButton
          label="Let the borrower sign too"
          onPress={() => setHasBorrowerPad(true)}
        />
      )}
    </Card>
  );

  return (
    <>
      <SheetBody
        ref={listRef}
        sheet={sheet}
        summaryFooter={exportRow}
        panel={signOffCard}
        scrollEnabled={!isDrawing}
      />
      <ActionBar action={action}>
        <ButtonRow>
          <Button
            label="Reject"
            variant="secondary"
            onPress={() => action.runTask(rejectSheet)}
          />
          <Button
            label="Approve"
            onPress={() => action.runTask(approveSheet)}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  exportRow: { marginVertical: -spacing.sm },
});
