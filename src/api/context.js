import { Mutex } from 'async-mutex';
import { connectDatabase } from '../db/database';
import { createLocationTracker } from './support/locationTracker';
import { refreshPermissions } from './preferences/permissions';
import { loadSettings } from './preferences/settings';

export { getDatabaseErrorType } from '../db/database';

/**
 * Opens the database and returns the context that every operation takes as its
 * first parameter. `context.state` is what operations know about the device;
 * `context.onStateChange` receives each new value.
 */
export async function createContext(services, onFatalError) {
  const settings = await loadSettings(services.settingsStorage);
  const context = {
    services,
    database: await connectDatabase(services, onFatalError),
    dataMutex: new Mutex(),
    pdfMutex: new Mutex(),
    permissionMutex: new Mutex(),
    reminderMutex: new Mutex(),
    settingsMutex: new Mutex(),
    // A force-stop drops alarms that stay listed, so each launch recreates them.
    areAlarmsTrusted: false,
    state: {
      settings,
      permissions: {},
      isLocating: false,
      haveRemindersFailed: false,
    },
    onStateChange: null,
    updateState(changes) {
      context.state = { ...context.state, ...changes };
      context.onStateChange?.(context.state);
    },
  };
  context.locationTracker = createLocationTracker(context);
  await refreshPermissions(context);
  return context;
}
