import { useMemo, useState } from 'react';
import {
  toCalendarDate,
  toLocalDate,
  toTimeOfDay,
} from '../../domain/dueDates';
import { DialogContext, DialogOpenContext } from '../../hooks/useDialogs';
import { hideKeyboard } from '../../hooks/useIsKeyboardVisible';
import { showToast } from '../../shell/toasts';
import { Fill } from '../layout';
import { ConfirmDialog } from './ConfirmDialog';
import { OptionsDialog } from './OptionsDialog';

function PickerDialog({ DateTimePicker, logger, onClose, ...pickerProps }) {
  function handleError(error) {
    logger.logError('openPicker', error);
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

function createDialogs({ DateTimePicker, clock, logger }, setDialog) {
  let dialogCount = 0;
  let resolveDialog = null;

  function closeDialog(result) {
    setDialog(null);
    resolveDialog?.(result);
  }

  function openDialog(Dialog, props) {
    closeDialog(null);
    hideKeyboard();
    dialogCount += 1;
    setDialog(<Dialog key={dialogCount} {...props} onClose={closeDialog} />);
    return new Promise(resolve => {
      resolveDialog = resolve;
    });
  }

  const openPicker = props =>
    openDialog(PickerDialog, { DateTimePicker, logger, ...props });

  return {
    openDialog,
    dismissDialog: () => closeDialog(null),
    confirmAction: props => openDialog(ConfirmDialog, props),
    chooseOption: props => openDialog(OptionsDialog, props),

    async pickDueDate(dueDate) {
      const today = toCalendarDate(clock.getTime());
      const date = await openPicker({
        mode: 'date',
        title: 'Due date',
        value: toLocalDate(dueDate < today ? today : dueDate),
        minimumDate: toLocalDate(today, 0),
      });
      return date && toCalendarDate(date);
    },

    async pickHour(title, hour) {
      const value = toTimeOfDay(hour);
      const date = await openPicker({ mode: 'time', title, value });
      return date && date.getHours();
    },
  };
}

/** Shows one dialog at a time over `children`; see `useDialogs`. */
export function DialogProvider({ services, children }) {
  const [dialog, setDialog] = useState(null);
  const dialogs = useMemo(() => createDialogs(services, setDialog), [services]);

  return (
    <DialogContext value={dialogs}>
      <Fill
        collapsable={false}
        importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'}
      >
        <DialogOpenContext value={dialog !== null}>
          {children}
        </DialogOpenContext>
      </Fill>
      {dialog}
    </DialogContext>
  );
}
