import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { toCalendarDate, toLocalDate } from '../../domain/dueDates';
import { DialogContext } from '../../hooks/useDialogs';
import { showToast } from '../../utils/toasts';
import { Fill } from '../layout';
import { ConfirmDialog } from './ConfirmDialog';
import { OptionsDialog } from './OptionsDialog';

function PickerDialog({ DateTimePicker, onClose, ...pickerProps }) {
  function handleError() {
    showToast("The picker couldn't open. Try again.", 'danger');
    onClose(null);
  }

  return (
    <DateTimePicker
      onConfirm={onClose}
      onCancel={() => onClose(null)}
      onError={handleError}
      {...pickerProps}
    />
  );
}

function createDialogs({ DateTimePicker, clock }, openDialog) {
  const openPicker = props =>
    openDialog(PickerDialog, { DateTimePicker, ...props });
  const getToday = () => toCalendarDate(clock.getTime());

  return {
    confirmAction: props => openDialog(ConfirmDialog, props),
    chooseOption: props => openDialog(OptionsDialog, props),

    async pickDueDate(dueDate) {
      const today = getToday();
      const date = await openPicker({
        mode: 'date',
        title: 'Due date',
        value: toLocalDate(dueDate < today ? today : dueDate),
        minimumDate: toLocalDate(today, 0),
      });
      return date && toCalendarDate(date);
    },

    async pickHour(title, hour) {
      const value = toLocalDate(getToday(), hour);
      const date = await openPicker({ mode: 'time', title, value });
      return date && date.getHours();
    },
  };
}

/** Shows one dialog at a time over `children`; see `useDialogs`. */
export function DialogProvider({ services, children }) {
  const [dialog, setDialog] = useState(null);
  const latestDialog = useRef({ key: 0 });

  const dialogs = useMemo(
    () =>
      createDialogs(
        services,
        (Dialog, props) =>
          new Promise(resolve => {
            function closeDialog(result) {
              setDialog(null);
              resolve(result);
            }

            // A dialog that is replaced counts as dismissed.
            latestDialog.current.resolve?.(null);
            const key = latestDialog.current.key + 1;
            latestDialog.current = { key, resolve };
            Keyboard.dismiss();
            setDialog(<Dialog key={key} {...props} onClose={closeDialog} />);
          }),
      ),
    [services],
  );

  return (
    <DialogContext value={dialogs}>
      <Fill
        collapsable={false}
        importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Fill>
      {dialog}
    </DialogContext>
  );
}
