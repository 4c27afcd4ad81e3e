import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Chip } from '../../components/chips';
import { ListRow } from '../../components/ListRow';
import { useOperations } from '../../hooks/useRuntime';
import { showErrorToast } from '../../shell/toasts';
import { selectPermissions } from '../../store/deviceSlice';

const PERMISSIONS = [
  { name: 'camera', title: 'Camera', purpose: 'Scans labels' },
  { name: 'location', title: 'Location', purpose: 'Records where you scan' },
  {
    name: 'notifications',
    title: 'Notifications',
    purpose: 'Reminds you of loans',
  },
];

const STATUS_CHIPS = {
  granted: { label: 'Allowed', tone: 'success' },
  denied: { label: 'Denied', tone: 'danger' },
  undetermined: { label: 'Not asked yet', tone: 'neutral' },
  unknown: { label: "Couldn't check", tone: 'warning' },
};

export const PermissionsCard = memo(function PermissionsCard() {
  const { openSystemSettings } = useOperations();
  const statuses = useSelector(selectPermissions);
  return (
    <Card title="Permissions">
      {PERMISSIONS.map(({ name, title, purpose }) => (
        <ListRow key={name} title={title} details={[purpose]}>
          <Chip {...STATUS_CHIPS[statuses[name]]} />
        </ListRow>
      ))}
      <Button
        label="Open system settings"
        variant="secondary"
        onPress={() => openSystemSettings().catch(showErrorToast)}
      />
    </Card>
  );
});
