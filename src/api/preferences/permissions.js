import { attemptTask } from '../../utils/async';

/** A status is `unknown` until the device has reported it. */
export const UNKNOWN_PERMISSIONS = {
  camera: 'unknown',
  location: 'unknown',
  notifications: 'unknown',
};

function setStatus(context, name, status) {
  const { permissions } = context.state;
  if (permissions[name] !== status) {
    context.updateState({ permissions: { ...permissions, [name]: status } });
  }
}

/** Rejects, and keeps the last known status, when the status cannot be read. */
export async function refreshPermission(context, name) {
  const status = await context.services.permissions.getStatus(name);
  setStatus(context, name, status);
  return status;
}

export function refreshPermissions(context) {
  return Promise.all(
    Object.keys(UNKNOWN_PERMISSIONS).map(name =>
      attemptTask(context.services.logger, 'refreshPermission', () =>
        refreshPermission(context, name),
      ),
    ),
  );
}

/** Prompts if `name` was never asked, one prompt at a time; true if granted. */
export async function ensurePermission(context, name) {
  if (context.state.permissions[name] === 'granted') {
    return true;
  }
  const { logger, permissions } = context.services;
  return context.permissionMutex.runExclusive(async () => {
    let status = 'unknown';
    await attemptTask(logger, 'ensurePermission', async () => {
      const currentStatus = await refreshPermission(context, name);
      status =
        currentStatus === 'undetermined'
          ? await permissions.requestPermission(name)
          : currentStatus;
    });
    setStatus(context, name, status);
    return status === 'granted';
  });
}

export function openSystemSettings({ services }) {
  return services.permissions.openSettings();
}
