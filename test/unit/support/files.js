import {
  importItems,
  pickInventoryFile,
  previewImport,
} from '../../../src/api/data/inventoryImport';

export async function previewText(context, content) {
  context.services.filePicker.nextFile = { name: 'inventory', content };
  const { table } = await pickInventoryFile(context);
  return previewImport(context, { table, columnMapping: table.columnMapping });
}

/** Picks, previews and confirms a file. Returns the counts and the row errors. */
export async function importText(context, content, duplicatePolicy = 'skip') {
  const { items, errors } = await previewText(context, content);
  return {
    ...(await importItems(context, { items, duplicatePolicy })),
    errors,
  };
}

/** Returns the files shared since the previous call. */
export function takeSharedFiles({ services }) {
  return services.share.sharedFiles.splice(0);
}
