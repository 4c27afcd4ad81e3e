const PERMISSION_NAMES = ['camera', 'location', 'notifications'];

/** Calls a member of the permissions service. A failure is recorded as a denial. */
async function updatePermission(context, name, methodName) {
  let status = 'denied';
  try {
    status = await context.services.permissions[methodName](name);
    return status;
  } finally {
    const { permissions } = context.state;
    if (permissions[name] !== status) {
      context.updateState({ permissions: { ...permissions, [name]: status } });
    }
  }
}

function updatePermissionOrDeny(context, name, methodName) {
  return updatePermission(context, name, methodName).catch(() => 'denied');
}

/** Rejects when the status cannot be read. */
export function refreshPermission(context, name) {
  return updatePermission(context, name, 'getStatus');
}

export function refreshPermissions(context) {
  return Promise.all(
    PERMISSION_NAMES.map(name =>
      updatePermissionOrDeny(context, name, 'getStatus'),
    ),
  );
}

/** Prompts if `name` was never asked, one prompt at a time; true if granted. */
export async function ensurePermission(context, name) {
  if (context.state.permissions[name] === 'granted') {
    return true;
  }
  return context.permissionMutex.runExclusive(async () => {
    let status = await updatePermissionOrDeny(context, name, 'getStatus');
    if (status === 'undetermined') {
      status = await updatePermissionOrDeny(context, name, 'requestPermission');
    }
    return status === 'granted';
  });
}

export function openSystemSettings({ services }) {
  return services.permissions.openSettings();
}
