import { useOperations } from '../hooks/useRuntime';
import { showErrorToast } from '../shell/toasts';
import { Notice } from './Notice';

const NOTICES = {
  camera: { icon: 'CameraOff', message: 'Camera is off. Type instead.' },
  notifications: { icon: 'BellOff', message: 'Reminders are off.' },
};

/** Says that the permission `name` is denied, and leads to the system settings. */
export function PermissionNotice({ name }) {
  const { openSystemSettings } = useOperations();
  const onPress = () => openSystemSettings().catch(showErrorToast);
  return (
    <Notice
      tone="neutral"
      actions={[{ label: 'Turn on', onPress }]}
      {...NOTICES[name]}
    />
  );
}
