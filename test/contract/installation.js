import { createFakeLogger } from '../fakes/logger';
import { dumpDatabase } from '../unit/support/queries';
import { installNativeStubs } from './nativeStubs';

/** An installation on index.js's services. */
export function installApp(platform) {
  const nativeStubs = installNativeStubs(platform);
  const { modules } = nativeStubs;
  const { services } = nativeStubs.loadApp()().props;
  const api = {
    ...require('../../src/api/context'),
    ...require('../../src/api/data/backupRestore'),
    ...require('../../src/api/data/backups'),
    ...require('../../src/api/data/dataDeletion'),
    ...require('../../src/api/data/dataExports'),
    ...require('../../src/api/loans/reminders'),
    ...require('../../src/api/sheets/sheetLists'),
    ...require('../support/operations'),
  };
  return {
    ...nativeStubs,
    api,
    services,
    /** As a new process, which has none of the last one's connections. */
    launchApp() {
      let driver;
      modules.SQLite.closeFiles();
      jest.isolateModules(() => {
        require('react-native').NativeModules.SQLite = modules.SQLite;
        driver = require('../../src/device/database');
      });
      return api.createContext({
        ...services,
        ...driver,
        logger: createFakeLogger(),
      });
    },
    restoreBytes(context, content) {
      modules.RNDocumentPicker.nextFile = { name: 'Store B (1).bin', content };
      return api.restoreBackup(context, () => true);
    },
    async saveBackup(context) {
      await api.createBackup(context);
      return modules.RNDocumentPicker.savedFiles.pop();
    },
    readData: context =>
      readData({ ...context, services: { databaseFile: modules.SQLite } }),
  };
}

/** Every table and the settings, as comparable text. */
export function readData(context) {
  const tables = dumpDatabase(context);
  delete tables.android_metadata;
  // A restore deletes this property, which describes one phone's scheduler.
  tables.properties = tables.properties.filter(
    ({ name }) => name !== 'notificationSlots',
  );
  const settings = Object.entries(context.state.settings).sort();
  return JSON.stringify({ tables, settings }, null, 1);
}
