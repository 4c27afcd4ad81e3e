import { useEffect, useState } from 'react';
import { PermissionControls } from './PermissionControls';
import { PreviewDialog } from './PreviewDialog';

/** What `permissions.openSettings()` opens, with or without the side panel. */
export function SystemSettingsDialog({ devApi, permissions }) {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(
    () => permissions.subscribeToOpenSettings(() => setIsOpen(true)),
    [permissions],
  );
  return (
    isOpen && (
      <PreviewDialog title="System settings" onDone={() => setIsOpen(false)}>
        <PermissionControls devApi={devApi} permissions={permissions} />
      </PreviewDialog>
    )
  );
}
