import { restoreBackup } from '../../api/data/backupRestore';
import { createBackup, getLastBackupAt } from '../../api/data/backups';
import { deleteAllData } from '../../api/data/dataDeletion';
import * as dataExports from '../../api/data/dataExports';
import * as inventoryImport from '../../api/data/inventoryImport';
import {
  refreshQueries,
  LOAN_START_EFFECTS,
  requestNotificationPermission,
  resetScreens,
  updateReminders,
} from '../effects';
import { defineQuery, invalidateRecords, queries } from '../queries';

// These take `services`, because a damaged database gives no context.
export {
  archiveDamagedDatabase,
  prepareRestore,
} from '../../api/data/backupRestore';

/** Does not wait for an idle thread, since nothing on screen is stored any more. */
function invalidateQueries({ dispatch }) {
  dispatch(invalidateRecords());
}

function skipUnlessRestored(runEffect) {
  return call => call.result?.isRestored && runEffect(call);
}

export const DATA_OPERATIONS = {
  pickInventoryFile: [inventoryImport.pickInventoryFile],
  previewImport: [inventoryImport.previewImport],
  importItems: [inventoryImport.importItems, ...LOAN_START_EFFECTS],
  dismissImportSummary: [inventoryImport.dismissImportSummary],
  exportInventory: [dataExports.exportInventory],
  exportHistory: [dataExports.exportHistory],
  deleteOldExports: [dataExports.deleteOldExports],
  createBackup: [createBackup, refreshQueries],
  restoreBackup: [
    restoreBackup,
    ...[
      invalidateQueries,
      resetScreens,
      updateReminders,
      requestNotificationPermission,
    ].map(skipUnlessRestored),
  ],
  deleteAllData: [deleteAllData, invalidateQueries, resetScreens],
};

export const { useLastBackupAtQuery } = queries.injectEndpoints({
  endpoints: build => ({ lastBackupAt: defineQuery(build, getLastBackupAt) }),
});
