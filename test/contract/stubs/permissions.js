/**
 * RNPermissions, and the system's permission state that other stubs read.
 * `states` and `promptResults` map `camera`, `location`, `preciseLocation` and
 * `notifications` to `granted` or `refused`. A missing state was never asked;
 * a missing prompt result grants.
 */
export function createPermissionsStub({ platform }) {
  function getStateKey(permission) {
    if (permission.endsWith('FINE_LOCATION')) {
      return 'preciseLocation';
    }
    return permission.match(/CAMERA|LOCATION/)[0].toLowerCase();
  }

  async function mapPermissions(permissions, getResult) {
    const results = await Promise.all(permissions.map(getResult));
    return Object.fromEntries(
      permissions.map((permission, index) => [permission, results[index]]),
    );
  }

  const stub = {
    states: {},
    promptResults: {},
    openSettings: jest.fn(async () => {}),

    showPrompt(stateKey) {
      stub.states[stateKey] ??= stub.promptResults[stateKey] ?? 'granted';
    },

    async check(permission) {
      const state = stub.states[getStateKey(permission)];
      if (state === 'granted') {
        return 'granted';
      }
      return state === 'refused' && platform === 'ios' ? 'blocked' : 'denied';
    },

    request(permission) {
      stub.showPrompt(getStateKey(permission));
      return stub.check(permission);
    },

    checkMultiple: permissions => mapPermissions(permissions, stub.check),
    requestMultiple: permissions => mapPermissions(permissions, stub.request),
  };
  return stub;
}
