import { useEffect, useRef } from 'react';
import { useDialogs, useIsDialogOpen } from '../../hooks/useDialogs';
import { Button } from '../buttons';
import { RestoreDialog } from './RestoreDialog';

/** Runs `onRestore(confirmRestore)` as a task of `action`. */
export function RestoreButton({ action, variant, onRestore }) {
  const { openDialog } = useDialogs();
  const isDialogOpen = useIsDialogOpen();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // Leaving while the file is checked cancels the restore.
  const confirmRestore = summary =>
    isMounted.current && openDialog(RestoreDialog, summary);

  return (
    <Button
      label="Restore a backup"
      variant={variant}
      isBusy={action.isBusy && !isDialogOpen}
      onPress={() => action.runTask(() => onRestore(confirmRestore))}
    />
  );
}
