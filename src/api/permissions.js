const PERMISSION_NAMES = ['camera', 'location', 'notifications'];

/** Calls a member of the permissions service; a failure counts as a denial. */
async function updatePermission(context, name, methodName) {
  const status = await context.services.permissions[methodName](name).catch(
    () => 'denied',
  );
  const { permissions } = context.state;
  if (permissions[name] !== status) {
    context.updateState({ permissions: { ...permissions, [name]: status } });
  }
  return status;
}

export function refreshPermission(context, name) {
  return updatePermission(context, name, 'getStatus');
}

export function refreshPermissions(context) {
  return Promise.all(
    PERMISSION_NAMES.map(name => refreshPermission(context, name)),
  );
}

/** Prompts if `name` was never asked, one prompt at a time; true if granted. */
export async function ensurePermission(context, name) {
  if (context.state.permissions[name] === 'granted') {
    return true;
  }
  return context.permissionMutex.runExclusive(async () => {
    let status = await refreshPermission(context, name);
    if (status === 'undetermined') {
      status = await updatePermission(context, name, 'requestPermission');
    }
    return status === 'granted';
  });
}

export function openSystemSettings({ services }) {
  return services.permissions.openSettings();
}
