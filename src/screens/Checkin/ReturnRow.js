import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/buttons';
import { useRowProps } from '../../components/cart/CartItemRow';
import { CONDITION_TONES } from '../../components/chips';
import { TextField } from '../../components/fields';
import { ListRow } from '../../components/ListRow';
import { OptionGroup } from '../../components/OptionGroup';
import { describeRowSource, formatNotesPreview } from '../../domain/cartLabels';
import { CONDITION_LABELS } from '../../domain/conditions';
import { describeDueDate } from '../../domain/dateLabels';
import { getDisplayStatus } from '../../domain/itemStatus';
import { findValidationMessage, returnNoteSchema } from '../../domain/schemas';
import { useOperations } from '../../hooks/useRuntime';
import { showErrorToast } from '../../shell/toasts';
import { selectToday } from '../../store/deviceSlice';
import { spacing } from '../../theme';

export function ReturnRow({ row }) {
  const { updateReturnRow } = useOperations();
  const today = useSelector(selectToday);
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
    <>
      <ListRow
        {...useRowProps(row)}
        details={[row.assetTag, row.borrower, formatNotesPreview(row)]}
        highlights={[
          describeRowSource('check_in', row),
          getDisplayStatus(row, today) === 'overdue' && {
            tone: 'danger',
            text: describeDueDate(row.dueDate, today),
          },
        ]}
      >
        <IconButton
          label={`Add note to ${row.assetTag}`}
          icon="MessageSquarePlus"
          color="secondary"
          disabled={hasNoteField}
          onPress={() => setIsNoteOpen(true)}
        />
      </ListRow>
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
    </>
  );
}

const styles = StyleSheet.create({
  segment: { gap: spacing.xs, paddingBottom: spacing.sm },
});

ReturnRow.segmentStyle = styles.segment;
