import { createContext } from '../../../src/api/context';
import { deleteAllData } from '../../../src/api/data/dataDeletion';
import {
  exportHistory,
  exportInventory,
} from '../../../src/api/data/dataExports';
import { updateSettings } from '../../../src/api/preferences/settings';
import { assertEqual } from '../support/assertEqual';
import { takeSharedFiles } from '../support/files';
import { createModel, getStatus } from './inventoryModel';
import { MINUTE_MS } from './reminderModel';

function assertExport(context, field, expectedRecords) {
  const summarize = records =>
    records.map(record => `${record.assetTag} ${record[field]}`).sort();
  const records = JSON.parse(takeSharedFiles(context).pop().text);
  assertEqual(summarize(records), summarize(expectedRecords));
}

export const DEVICE_COMMANDS = {
  advanceClock: ({ context: { services }, random }) => ({
    async run() {
      services.clock.advanceTime(random.getInteger(1, 2000) * MINUTE_MS);
      services.notifications.deliverDueNotifications();
    },
  }),

  restartApp: environment => ({
    async run() {
      environment.context = await createContext(environment.context.services);
    },
  }),

  updateSettings({ context, model, random }) {
    const reminderHour = random.getInteger(0, 26);
    return {
      isAllowed: reminderHour <= 23,
      run: () => updateSettings(context, { reminderHour }),
      apply: () => Object.assign(model, { reminderHour }),
    };
  },

  exportInventory: ({ context, model }) => ({
    run: () => exportInventory(context, 'json'),
    apply: () =>
      assertExport(
        context,
        'status',
        model.items.map(item => ({ ...item, status: getStatus(item) })),
      ),
  }),

  exportHistory: ({ context, model }) => ({
    run: () => exportHistory(context),
    apply: () => assertExport(context, 'type', model.history),
  }),

  // Rare, so that most sequences build up a history.
  deleteAllData: ({ context, model, random }) =>
    random.getBoolean(15) && {
      run: () => deleteAllData(context),
      apply: () => Object.assign(model, createModel()),
    },
};
