import { useId } from 'react';
import { PERMISSION_STATUSES } from '../services/permissions';
import { useStoreValue } from '../utils/valueStore';

const LABELS = {
  camera: 'Camera',
  location: 'GPS',
  notifications: 'Notifications',
  undetermined: 'Undetermined',
  granted: 'Granted',
  denied: 'Denied',
};

export function PermissionControls({ devApi, permissions }) {
  const idPrefix = useId();
  const statuses = useStoreValue(permissions.statusStore);
  return Object.entries(statuses).map(([name, status]) => (
    <div key={name} className="preview-row">
      <label htmlFor={idPrefix + name}>{LABELS[name]}</label>
      <select
        id={idPrefix + name}
        value={status}
        onChange={event => devApi.setPermission(name, event.target.value)}
      >
        {PERMISSION_STATUSES.map(option => (
          <option key={option} value={option}>
            {LABELS[option]}
          </option>
        ))}
      </select>
    </div>
  ));
}
