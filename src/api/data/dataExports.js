import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../../config/limits';
import { selectTransactionsForExport } from '../../db/history';
import { selectItemsForExport } from '../../db/inventoryRows';
import { createHistoryWriter } from '../../formats/historyJson';
import { createInventoryWriter } from '../../formats/inventory';
import { attemptTask } from '../../utils/async';
import { createFileSeries } from '../support/fileSeries';
import { shareFiles } from '../support/fileSharing';
import { getToday } from '../support/time';

const EXPORT_PAGE_SIZE = 250;

// The receiving app may read a file well after the share sheet has closed.
const EXPORT_MAX_AGE_MS = 60 * 60 * 1000;

/** Deletes cached files older than EXPORT_MAX_AGE_MS. Never rejects. */
export async function deleteOldExports({ services }) {
  const { clock, files, logger } = services;
  await attemptTask(logger, 'deleteOldExports', () =>
    files.clearCache(clock.getTime() - EXPORT_MAX_AGE_MS),
  );
}

/** Writes every row of `selectPage`, one page at a time, then shares the files. */
async function shareRows(context, { subject, selectPage, writer, limits }) {
  const series = createFileSeries(context.services, {
    baseName: `lendtag-${subject}-${getToday(context)}`,
    writer,
    limits,
  });
  let rowCount = 0;
  try {
    let rows = [];
    do {
      const afterSequence = rows[rows.length - 1]?.sequence ?? 0;
      rows = await context.database.runQuery(execute =>
        selectPage(execute, afterSequence, EXPORT_PAGE_SIZE),
      );
      await series.writeRows(rows);
      rowCount += rows.length;
    } while (rows.length === EXPORT_PAGE_SIZE);
    await series.closeFile();
  } catch (error) {
    await series.deleteFiles();
    throw error;
  }
  const { isCancelled } = await shareFiles(
    context,
    series.paths,
    writer.mimeType,
    `LendTag ${subject}`,
  );
  return { rowCount, fileCount: series.paths.length, isCancelled };
}

function exportRows(context, options) {
  return context.dataMutex.runExclusive(async () => {
    await deleteOldExports(context);
    return shareRows(context, options);
  });
}

/** `format` is `csv` or `json`. Each file stays within the import limits. */
export function exportInventory(context, format) {
  return exportRows(context, {
    subject: 'inventory',
    selectPage: selectItemsForExport,
    writer: createInventoryWriter(format),
    limits: { rowCount: MAX_IMPORT_ROW_COUNT, byteCount: MAX_IMPORT_BYTES },
  });
}

export function exportHistory(context) {
  return exportRows(context, {
    subject: 'history',
    selectPage: selectTransactionsForExport,
    writer: createHistoryWriter(),
  });
}
