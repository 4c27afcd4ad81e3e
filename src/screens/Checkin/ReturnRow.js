import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/buttons';
import { CONDITION_TONES, StatusChip } from '../../components/chips';
import { TextField } from '../../components/fields';
import { Stack } from '../../components/layout';
import { OptionGroup } from '../../components/OptionGroup';
import { RowSummary } from '../../components/RowSummary';
import { CONDITION_LABELS } from '../../domain/conditions';
import { getDisplayStatus } from '../../domain/itemStatus';
import { findValidationMessage, returnNoteSchema } from '../../domain/schemas';
import { useOperations } from '../../hooks/useRuntime';
import { selectToday } from '../../store/deviceSlice';
import { spacing } from '../../theme';
import { showErrorToast } from '../../shell/toasts';

export function ReturnRow({ row, onRemove }) {
  const { updateReturnRow } = useOperations();
  const status = getDisplayStatus(row, useSelector(selectToday));
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  // Shown until its write ends, so a failed edit falls back to what is stored.
  const [pendingEdit, setPendingEdit] = useState(null);
  const { condition, note } = pendingEdit ?? {
    condition: row.returnCondition ?? row.condition,
    note: row.returnNote ?? '',
  };
  const hasNoteField = isNoteOpen || condition !== 'ok' || note !== '';

  async function saveEdit(changes) {
    const edit = { itemId: row.id, condition, note, ...changes };
    setPendingEdit(edit);
    await updateReturnRow(edit).catch(showErrorToast);
    setPendingEdit(latestEdit => (latestEdit === edit ? null : latestEdit));
  }

  function changeNote(text) {
    setIsNoteOpen(true);
    saveEdit({ note: text });
  }

  return (
    <Stack style={styles.row}>
      <RowSummary
        title={row.name}
        details={[row.assetTag, row.borrower]}
        onRemove={() => onRemove(row.id)}
        accessory={
          !hasNoteField && (
            <IconButton
              label={`Add note to ${row.assetTag}`}
              icon="MessageSquarePlus"
              color="secondary"
              onPress={() => setIsNoteOpen(true)}
            />
          )
        }
      >
        {status !== 'checked_out' && <StatusChip status={status} />}
      </RowSummary>
      <OptionGroup
        label={`Condition of ${row.assetTag}`}
        labels={CONDITION_LABELS}
        optionTones={CONDITION_TONES}
        value={condition}
        onChange={value => saveEdit({ condition: value })}
      />
      {hasNoteField && (
        <TextField
          label={`Note for ${row.assetTag}`}
          isLabelHidden
          placeholder="Note (optional)"
          autoFocus={isNoteOpen}
          value={note}
          onChangeText={changeNote}
          errorMessage={findValidationMessage(returnNoteSchema, { note })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.xs },
});
