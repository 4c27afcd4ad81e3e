import { deleteAllData } from '../../api/data/dataDeletion';
import * as dataExports from '../../api/data/dataExports';
import * as inventoryImport from '../../api/data/inventoryImport';
import { invalidateRecords, resetScreens, updateReminders } from '../effects';

export const DATA_OPERATIONS = {
  pickInventoryFile: [inventoryImport.pickInventoryFile],
  previewImport: [inventoryImport.previewImport],
  importItems: [
    inventoryImport.importItems,
    invalidateRecords,
    updateReminders,
  ],
  exportInventory: [dataExports.exportInventory],
  exportHistory: [dataExports.exportHistory],
  deleteAllData: [deleteAllData, invalidateRecords, resetScreens],
};
