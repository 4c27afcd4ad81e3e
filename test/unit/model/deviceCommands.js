import { deserialize, serialize } from 'v8';
import { assertEqual } from '../support/assertEqual';
import { takeSharedFiles } from '../support/files';
import { waitUntilIdle } from '../support/runtimeDriver';
import { launchApp } from './environment';
import {
  createModel,
  getStatus,
  listValidTransactions,
} from './inventoryModel';
import { getExpectedTransaction } from './itemViews';
import { assertMatches, sortRecords } from './matching';
import { MINUTE_MS } from './reminderModel';

const EXPORTED_FIELDS = { due_date: 'dueAt', borrower: 'borrower' };

/** The last shared file, with each `dueAt` reduced to its calendar date. */
function readExport(environment) {
  const { text } = takeSharedFiles(environment).pop();
  return JSON.parse(text.replace(/T23:59:59(\.999)?\+0[12]:00/g, ''));
}

function getExportedTransaction(model, entry) {
  const { dueDate, ...record } = getExpectedTransaction(model, entry);
  return {
    ...record,
    dueAt: dueDate,
    lostAt: entry.lostAt,
    changes: entry.changes?.map(({ at, type, previousValue, value }) => ({
      at,
      field: EXPORTED_FIELDS[type],
      from: previousValue,
      to: value,
    })),
  };
}

/** The app is in the background for `durationMs`. */
async function advanceTime({ appState, clock, notifications }, durationMs) {
  clock.advanceTime(durationMs);
  notifications.deliverDueNotifications();
  appState.emitForeground();
  await waitUntilIdle();
}

export const DEVICE_COMMANDS = {
  advanceClock: ({ services, random }) => ({
    runOperation: () =>
      advanceTime(
        services,
        random.getBoolean()
          ? random.getInteger(1, 4000) * MINUTE_MS
          : random.getInteger(1, 120) * 1000,
      ),
  }),

  deliverFix: ({ services, location, random }) =>
    location.hasUnansweredRequest() && {
      async runOperation() {
        await advanceTime(services, random.getInteger(1, 6) * 1000);
        location.deliverFix(
          random.getBoolean(80)
            ? { lat: random.getInteger(-9, 9), lng: random.getInteger(-9, 9) }
            : null,
        );
      },
    },

  restartApp: environment => ({
    async runOperation() {
      await environment.runtime.stopRuntime();
      await launchApp(environment);
    },
  }),

  updateSettings({ model, random }) {
    const reminderHour = random.getInteger(0, 26);
    return {
      argument: { reminderHour },
      isAllowed: reminderHour <= 23,
      updateModel: () => Object.assign(model, { reminderHour }),
    };
  },

  exportInventory: environment => ({
    argument: 'json',
    updateModel() {
      const { items, borrowerNames } = environment.model;
      const expectedRecords = items.map(item => ({
        assetTag: item.assetTag,
        name: item.name,
        status: getStatus(item),
        condition: item.condition,
        ...(item.loan && {
          borrower: borrowerNames[item.loan.borrowerId],
          dueAt: item.loan.dueDate,
        }),
      }));
      assertMatches(
        sortRecords(readExport(environment), 'assetTag'),
        sortRecords(expectedRecords, 'assetTag'),
      );
    },
  }),

  exportHistory: environment => ({
    updateModel() {
      const expectedRecords = listValidTransactions(environment.model).map(
        entry => getExportedTransaction(environment.model, entry),
      );
      assertMatches(
        sortRecords(readExport(environment), 'itemId'),
        sortRecords(expectedRecords, 'itemId'),
      );
    },
  }),

  // These three are rare, so that most sequences build up a history.
  createBackup: environment =>
    environment.random.getBoolean(40) && {
      updateModel() {
        const { model, inputs, services } = environment;
        model.lastBackupAt = inputs.getTimestamp();
        environment.backup = {
          file: services.filePicker.savedFiles.pop(),
          serializedModel: serialize(model),
        };
      },
    },

  restoreBackup: ({ backup, model, random, runtime, services }) =>
    backup &&
    random.getBoolean(40) && {
      runOperation() {
        services.filePicker.nextFile = backup.file;
        return runtime.operations.restoreBackup(() => true);
      },
      updateModel({ isRestored }) {
        assertEqual(isRestored, true);
        Object.assign(model, deserialize(backup.serializedModel));
      },
    },

  deleteAllData: ({ model, random }) =>
    random.getBoolean(10) && {
      updateModel: () => Object.assign(model, createModel()),
    },
};
