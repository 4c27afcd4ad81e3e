import {
  DATABASE_COPY_TIMEOUT_MS,
  FILE_TIMEOUT_MS,
  NOTIFICATION_TIMEOUT_MS,
  PDF_TIMEOUT_MS,
  PREFERENCE_TIMEOUT_MS,
  SIGNATURE_TIMEOUT_MS,
  SQL_TIMEOUT_MS,
} from '../../config/timing';
import { DATABASE_FILE_NAME } from '../../db/databaseFiles';
import { guardLogger, recordErrorInput, toError } from '../../utils/errorLog';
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
  // The location tracker has its own deadline, and nothing awaits a position.
  location: { getPosition: NO_TIMEOUT },
  // These wait for the user.
  filePicker: {
    pickFile: NO_TIMEOUT,
    pickFileCopy: NO_TIMEOUT,
    saveFile: NO_TIMEOUT,
  },
  share: { shareFiles: NO_TIMEOUT, shareText: NO_TIMEOUT },
};

const guardsByServices = new WeakMap();

/** Awaits `startCall()`. `input` is what its error must not bring to the log. */
function callDevice({ clock }, { name, timeoutMs, input }, startCall) {
  const call = new Promise(resolve => resolve(startCall())).catch(failure => {
    const error = toError(failure);
    recordErrorInput(error, input);
    throw error;
  });
  return timeoutMs === NO_TIMEOUT
    ? call
    : applyTimeout(clock, call, name, timeoutMs);
}

function guardConnection(services, connection, isLiveDatabase) {
  let hasUnansweredStatement = false;

  async function execute(sql, parameters) {
    if (hasUnansweredStatement) {
      throw Object.assign(new Error('An earlier statement timed out'), {
        isOutcomeUnknown: true,
      });
    }
    const timeoutMs = isLiveDatabase
      ? SQL_TIMEOUT_MS
      : DATABASE_COPY_TIMEOUT_MS;
    try {
      return await callDevice(
        services,
        { name: 'execute', timeoutMs, input: parameters },
        () => connection.execute(sql, parameters),
      );
    } catch (error) {
      // The statement may still complete, so no other may follow it.
      if (error instanceof TimeoutError) {
        error.isOutcomeUnknown = true;
        hasUnansweredStatement = true;
      }
      throw error;
    }
  }

  const close = () =>
    callDevice(services, { name: 'close', timeoutMs: SQL_TIMEOUT_MS }, () =>
      connection.close(),
    );

  return { execute, close };
}

async function openGuardedDatabase(services, openDatabase, fileName) {
  const connection = await callDevice(
    services,
    { name: 'openDatabase', timeoutMs: SQL_TIMEOUT_MS },
    () => openDatabase(fileName),
  );
  return guardConnection(services, connection, fileName === DATABASE_FILE_NAME);
}

function guardService(services, serviceName, service) {
  if (serviceName === 'logger') {
    return guardLogger(service);
  }
  if (serviceName === 'openDatabase') {
    return fileName => openGuardedDatabase(services, service, fileName);
  }
  const timeoutsMs = TIMEOUTS_MS[serviceName];
  return new Proxy(service, {
    get(target, memberName) {
      const member = target[memberName];
      if (!Object.hasOwn(timeoutsMs, memberName)) {
        return member;
      }
      const name = `${serviceName}.${memberName}`;
      const timeoutMs = timeoutsMs[memberName];
      return new Proxy(member, {
        apply: (method, receiver, input) =>
          callDevice(services, { name, timeoutMs, input }, () =>
            method.apply(target, input),
          ),
      });
    },
  });
}

/**
 * Returns a live view of `services` in which each device call has its timeout
 * and the logger receives only redacted errors. Guarding the same services, or
 * their view, again returns the same view.
 */
export function guardServices(services) {
  if (!guardsByServices.has(services)) {
    const guardedNames = new Set([
      'logger',
      'openDatabase',
      ...Object.keys(TIMEOUTS_MS),
    ]);
    const guards = new WeakMap();
    const view = new Proxy(services, {
      get(target, name) {
        const service = target[name];
        if (guardedNames.has(name) && !guards.has(service)) {
          guards.set(service, guardService(services, name, service));
        }
        return guards.get(service) ?? service;
      },
    });
    guardsByServices.set(services, view).set(view, view);
  }
  return guardsByServices.get(services);
}

/** Reads the ref of a SignaturePad, the one device call that is not a service's. */
export function readSignature({ services }, signaturePad) {
  return callDevice(
    services,
    { name: 'readSignature', timeoutMs: SIGNATURE_TIMEOUT_MS },
    () => signaturePad.readSignature(),
  );
}
