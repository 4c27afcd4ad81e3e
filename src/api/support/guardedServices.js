import {
  DATABASE_COPY_TIMEOUT_MS,
  FILE_TIMEOUT_MS,
  NOTIFICATION_TIMEOUT_MS,
  PDF_TIMEOUT_MS,
  PICKED_FILE_TIMEOUT_MS,
  PREFERENCE_TIMEOUT_MS,
  SIGNATURE_TIMEOUT_MS,
  SQL_TIMEOUT_MS,
} from '../../config/timing';
import { DATABASE_FILE_NAME } from '../../db/databaseFiles';
import { guardLogger, recordErrorInput } from '../../utils/errorLog';
import { applyTimeout, TimeoutError } from '../../utils/timeouts';

const NO_TIMEOUT = null;

/** The timeout of each asynchronous member of each service. */
const TIMEOUTS_MS = {
  databaseFiles: {
    hasFile: FILE_TIMEOUT_MS,
    deleteFile: FILE_TIMEOUT_MS,
    archiveFile: FILE_TIMEOUT_MS,
    deleteArchives: FILE_TIMEOUT_MS,
    copyFile: DATABASE_COPY_TIMEOUT_MS,
    renameFile: DATABASE_COPY_TIMEOUT_MS,
    moveFromCache: DATABASE_COPY_TIMEOUT_MS,
    moveToCache: DATABASE_COPY_TIMEOUT_MS,
  },
  settingsStorage: {
    getItem: PREFERENCE_TIMEOUT_MS,
    setItem: PREFERENCE_TIMEOUT_MS,
    removeItem: PREFERENCE_TIMEOUT_MS,
  },
  permissions: {
    getStatus: PREFERENCE_TIMEOUT_MS,
    openSettings: PREFERENCE_TIMEOUT_MS,
    requestPermission: NO_TIMEOUT, // waits for the user
  },
  notifications: {
    scheduleNotification: NOTIFICATION_TIMEOUT_MS,
    getScheduledNotifications: NOTIFICATION_TIMEOUT_MS,
    cancelNotification: NOTIFICATION_TIMEOUT_MS,
    getDeliveredNotifications: NOTIFICATION_TIMEOUT_MS,
    replaceDeliveredNotification: NOTIFICATION_TIMEOUT_MS,
    dismissDeliveredNotification: NOTIFICATION_TIMEOUT_MS,
  },
  files: {
    writeFile: FILE_TIMEOUT_MS,
    appendFile: FILE_TIMEOUT_MS,
    deleteFile: FILE_TIMEOUT_MS,
    clearCache: FILE_TIMEOUT_MS,
  },
  pdf: { createPdf: PDF_TIMEOUT_MS },
  // Nothing awaits a position. The location tracker discards a late one by the
  // wall clock, because the phone can move while the app is suspended.
  location: { getPosition: NO_TIMEOUT },
  filePicker: {
    pickFile: PICKED_FILE_TIMEOUT_MS,
    pickFileCopy: DATABASE_COPY_TIMEOUT_MS,
    saveFile: NO_TIMEOUT, // waits for the user
  },
  share: { shareFiles: NO_TIMEOUT, shareText: NO_TIMEOUT }, // wait for the user
};

/** These open a dialog first, so their timeout starts when they call `onPick`. */
const PICK_CALL_NAMES = ['filePicker.pickFile', 'filePicker.pickFileCopy'];

async function startCall(method, input) {
  try {
    return await method(...input);
  } catch (error) {
    throw recordErrorInput(error, input);
  }
}

/** Awaits `method(...input)` for at most `timeoutMs`. */
function callDevice(clock, { name, timeoutMs }, method, input = []) {
  const call = startCall(method, input);
  return timeoutMs === NO_TIMEOUT
    ? call
    : applyTimeout(clock, call, name, timeoutMs);
}

async function callPicker(clock, { name, timeoutMs }, method, [options]) {
  let call;
  await new Promise(onPick => {
    call = startCall(method, [{ ...options, onPick }]);
    call.then(onPick, onPick);
  });
  return applyTimeout(clock, call, name, timeoutMs);
}

function guardService(clock, serviceName, service) {
  const timeoutsMs = TIMEOUTS_MS[serviceName];
  return new Proxy(service, {
    get(_, memberName) {
      if (!Object.hasOwn(timeoutsMs, memberName)) {
        return service[memberName];
      }
      const name = `${serviceName}.${memberName}`;
      const limit = { name, timeoutMs: timeoutsMs[memberName] };
      const runCall = PICK_CALL_NAMES.includes(name) ? callPicker : callDevice;
      return new Proxy(service[memberName], {
        apply: (method, receiver, input) =>
          runCall(clock, limit, method.bind(service), input),
      });
    },
  });
}

async function openGuardedDatabase({ clock, openDatabase }, fileName) {
  const connection = await callDevice(
    clock,
    { name: 'openDatabase', timeoutMs: SQL_TIMEOUT_MS },
    openDatabase,
    [fileName],
  );
  // A statement on any other file checks or migrates a whole backup.
  const timeoutMs =
    fileName === DATABASE_FILE_NAME ? SQL_TIMEOUT_MS : DATABASE_COPY_TIMEOUT_MS;
  const callConnection = (name, input) =>
    callDevice(clock, { name, timeoutMs }, connection[name], input);
  let hasTimedOut = false;

  async function execute(sql, parameters) {
    try {
      // That statement may still complete, so no other may follow it.
      if (hasTimedOut) {
        throw new TimeoutError('An earlier statement timed out');
      }
      return await callConnection('execute', [sql, parameters]);
    } catch (error) {
      if (error instanceof TimeoutError) {
        error.isOutcomeUnknown = true;
        hasTimedOut = true;
      }
      // The SQL is the app's own text, so its table and column names are logged.
      throw recordErrorInput(error, parameters);
    }
  }

  return { execute, close: () => callConnection('close') };
}

/**
 * Returns `services` with a timeout on each device call, and a logger that
 * receives only redacted errors. Guarded services are returned unchanged.
 */
export function guardServices(services) {
  if (services.isGuarded) {
    return services;
  }
  const guarded = {
    ...services,
    isGuarded: true,
    logger: guardLogger(services.logger),
    openDatabase: fileName => openGuardedDatabase(services, fileName),
  };
  for (const name of Object.keys(TIMEOUTS_MS)) {
    guarded[name] &&= guardService(services.clock, name, services[name]);
  }
  return guarded;
}

/** Reads the ref of a SignaturePad, the one device call that is not a service's. */
export function readSignature({ services }, signaturePad) {
  return callDevice(
    services.clock,
    { name: 'readSignature', timeoutMs: SIGNATURE_TIMEOUT_MS },
    signaturePad.readSignature,
  );
}
