import { yupResolver } from '@hookform/resolvers/yup';
import { memo, useImperativeHandle, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { TextButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/fields';
import { Notice } from '../../components/Notice';
import { describeDamagedRows } from '../../domain/sheetLabels';
import { signOffSchema } from '../../domain/sheetSchemas';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { SignatureField } from './SignatureField';

const SignOffFields = memo(function SignOffFields({
  ref,
  form,
  hasName,
  signatureError,
  borrowerSignatureError,
  damageWarning,
  onDrawingChange,
}) {
  const approverFieldRef = useRef(null);
  const borrowerFieldRef = useRef(null);
  const [hasBorrowerPad, setHasBorrowerPad] = useState(false);
  const [signedFields, setSignedFields] = useState({});
  const { allowExit } = useUnsavedChangesGuard(
    hasName || Object.values(signedFields).includes(true),
  );

  useImperativeHandle(ref, () => ({
    getApproverName: () => form.getValues('approverName'),
    // A pad can lose its drawing without an event, so it is read only now.
    async submitForm(onValid, onInvalid) {
      form.setValue('signaturePng', await approverFieldRef.current.readPng());
      form.setValue(
        'borrowerSignaturePng',
        await borrowerFieldRef.current?.readPng(),
      );
      return form.handleSubmit(async values => {
        await onValid(values);
        allowExit();
        return true;
      }, onInvalid)();
    },
  }));

  function getSignatureProps(fieldName) {
    function setIsSigned(isSigned) {
      setSignedFields(fields => ({ ...fields, [fieldName]: isSigned }));
      form.clearErrors(fieldName);
    }

    return {
      // A pad that restarts during a stroke never reports that stroke's end.
      onClear() {
        onDrawingChange(false);
        setIsSigned(false);
      },
      onStrokeStart: () => onDrawingChange(true),
      onStrokeEnd() {
        onDrawingChange(false);
        setIsSigned(true);
      },
    };
  }

  return (
    <Card>
      {damageWarning && <Notice tone="warning" message={damageWarning} />}
      <FormTextField
        control={form.control}
        name="approverName"
        label="Approver name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SignatureField
        ref={approverFieldRef}
        label="Signature"
        errorMessage={signatureError}
        {...getSignatureProps('signaturePng')}
      />
      {hasBorrowerPad ? (
        <SignatureField
          ref={borrowerFieldRef}
          label="Borrower's signature (optional)"
          activateLabel="Tap to sign as the borrower"
          clearLabel="Clear borrower's signature"
          errorMessage={borrowerSignatureError}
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
});

/**
 * The approver's name and the signatures. `ref.submitForm(onValid, onInvalid)`
 * reads the pads, validates, and resolves to true once `onValid` has saved them.
 * `ref.getApproverName()` gives what is typed.
 */
export function SignOffCard({ sheet, ...props }) {
  const form = useForm({
    defaultValues: { approverName: '' },
    resolver: yupResolver(signOffSchema, undefined, { mode: 'sync' }),
    shouldFocusError: false,
  });
  const { dirtyFields, errors } = form.formState;
  return (
    <SignOffFields
      form={form}
      hasName={Boolean(dirtyFields.approverName)}
      signatureError={errors.signaturePng?.message}
      borrowerSignatureError={errors.borrowerSignaturePng?.message}
      damageWarning={describeDamagedRows(sheet.items)}
      {...props}
    />
  );
}
