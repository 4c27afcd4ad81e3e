import { Mutex } from 'async-mutex';
import { connectDatabase } from '../db/database';
import { settingsSchema } from '../domain/schemas';
import {
  refreshPermissions,
  UNKNOWN_PERMISSIONS,
} from './preferences/permissions';
import { applyBackupSettings, retrySettingsLoad } from './preferences/settings';
import { guardServices } from './support/guardedServices';
import { createLocationTracker } from './support/locationTracker';

export { getDatabaseErrorType } from '../db/database';

/**
 * Opens the database and returns the context that every operation takes as its
 * first parameter. `context.state` is what operations know about the device;
 * `context.onStateChange` receives each new value. `context.onRecordsChange`
 * reports a write that no operation awaited.
 */
export async function createContext(deviceServices, onFatalError) {
  const services = guardServices(deviceServices);
  const context = {
    services,
    database: await connectDatabase(services, onFatalError),
    dataMutex: new Mutex(),
    permissionMutex: new Mutex(),
    reminderMutex: new Mutex(),
    settingsMutex: new Mutex(),
    // A force-stop drops alarms that stay listed, so each launch recreates them.
    areAlarmsTrusted: false,
    hasBackupSettings: false,
    spellingCorrections: new Map(),
    state: {
      settings: settingsSchema.getDefault(),
      areSettingsLoaded: false,
      permissions: UNKNOWN_PERMISSIONS,
      haveRemindersFailed: false,
      lastDeliveredId: undefined,
      importSummary: null,
    },
    onStateChange: null,
    onRecordsChange: null,
    updateState(changes) {
      context.state = { ...context.state, ...changes };
      context.onStateChange?.(context.state);
    },
  };
  context.locationTracker = createLocationTracker(context);
  await Promise.all([
    retrySettingsLoad(context).then(() => applyBackupSettings(context)),
    refreshPermissions(context),
  ]);
  return context;
}
