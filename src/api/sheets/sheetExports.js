import { selectBorrowerName } from '../../db/borrowers';
import { selectCartRows } from '../../db/carts';
import { selectSheetItems } from '../../db/sheetItems';
import {
  selectNextSheetNumber,
  selectPendingSheets,
  updateSheets,
} from '../../db/sheets';
import { AppError } from '../../domain/AppError';
import {
  formatRequestFile,
  formatRequestFiles,
  formatRequestSubject,
} from '../../formats/checkoutRequest';
import { formatSheetHtml, formatSheetTitle } from '../../formats/sheetHtml';
import { getIds } from '../../utils/arrays';
import { attemptTask } from '../../utils/async';
import { commitCart } from '../support/cartCommit';
import { insertDraft, submitDraft } from '../steps/drafts';
import { attachRows } from '../steps/sheetRows';
import { requireSheet } from '../steps/sheetTransitions';
import { runFileWrite, shareFiles } from '../support/fileSharing';
import { parseCheckoutDetails } from '../support/loanDetails';
import { getTimestamp } from '../support/time';

function writeFiles({ services }, files) {
  return runFileWrite(async () => {
    const paths = [];
    for (const { fileName, text } of files) {
      paths.push(await services.files.writeFile(fileName, text));
    }
    return paths;
  });
}

/** Marks `sheets` as exported unless the share is cancelled. */
async function shareRequests(context, sheets, paths) {
  const subject = formatRequestSubject(sheets);
  const result = await shareFiles(context, paths, 'application/json', subject);
  if (!result.isCancelled) {
    const changes = sheets.map(({ id, items }) => ({
      id,
      exportedAt: getTimestamp(context),
      exportedItemCount: items.length,
    }));
    await context.database.runTransaction(execute =>
      updateSheets(execute, changes),
    );
  }
  return result;
}

async function requirePendingSheets(execute, sheetIds) {
  const pendingSheets = await selectPendingSheets(execute);
  const selectedIds = new Set(sheetIds ?? getIds(pendingSheets));
  const sheets = pendingSheets.filter(sheet => selectedIds.has(sheet.id));
  if (sheets.length === 0) {
    throw new AppError(
      `No pending sheet to export: selectedCount=${selectedIds.size}`,
      'There are no pending sheets to export.',
    );
  }
  const sheetItems = await selectSheetItems(execute, getIds(sheets));
  return sheets.map(sheet => ({ ...sheet, items: sheetItems.get(sheet.id) }));
}

/**
 * Shares the pending sheets among `sheetIds`, or all pending sheets, in the
 * `array` or `separate` layout. Returns how many were exported, which is 0
 * after a cancelled share.
 */
export function exportRequests(context, { sheetIds, layout = 'array' } = {}) {
  return context.dataMutex.runExclusive(async () => {
    const sheets = await context.database.runQuery(execute =>
      requirePendingSheets(execute, sheetIds),
    );
    const paths = await writeFiles(context, formatRequestFiles(sheets, layout));
    const { isCancelled } = await shareRequests(context, sheets, paths);
    return isCancelled ? 0 : sheets.length;
  });
}

/** The request file that the check-out cart would give if it were submitted now. */
function readCartRequestFile({ database }, details) {
  return database.runQuery(async execute =>
    formatRequestFile({
      number: await selectNextSheetNumber(execute),
      borrower: await selectBorrowerName(execute, details.borrower),
      dueDate: details.dueDate,
      items: await selectCartRows(execute, 'check_out'),
    }),
  );
}

/** Commits the cart as a pending sheet, provided that its request is `file`. */
function submitCart(context, details, file) {
  return commitCart(context, 'check_out', async (execute, items) => {
    const sheetId = await insertDraft(context, execute, { items, details });
    const sheet = await submitDraft(context, execute, sheetId);
    if (formatRequestFile(sheet).text !== file.text) {
      throw new AppError(
        `Request file differs from the sheet: itemCount=${items.length}`,
        'The cart changed while its request was being written, so no sheet was created. Check the cart and try again.',
      );
    }
    return sheet;
  });
}

/**
 * Turns the check-out cart into a pending sheet and shares its request. The
 * file is written first and outside the database transaction, so a write that
 * fails creates no sheet and one that never answers blocks no other operation.
 */
export async function createRequest(context, values) {
  const details = parseCheckoutDetails(context, values);
  const file = await readCartRequestFile(context, details);
  const paths = await writeFiles(context, [file]);
  const sheet = await submitCart(context, details, file);

  let outcome = { isExported: false, isCancelled: false };
  await attemptTask(context.services.logger, 'shareRequests', async () => {
    const { isCancelled } = await shareRequests(context, [sheet], paths);
    outcome = { isExported: !isCancelled, isCancelled };
  });
  return { sheetId: sheet.id, number: sheet.number, ...outcome };
}

export function shareSheetPdf(context, sheetId) {
  return context.dataMutex.runExclusive(async () => {
    const sheet = await context.database.runQuery(async execute =>
      attachRows(execute, await requireSheet(execute, sheetId, 'print')),
    );
    // The mutex also keeps conversions from overlapping, which the library forbids.
    const path = await runFileWrite(() =>
      context.services.pdf.createPdf({
        html: formatSheetHtml(sheet),
        fileName: `${sheet.number}.pdf`,
      }),
    );
    const subject = formatSheetTitle(sheet);
    await shareFiles(context, [path], 'application/pdf', subject);
  });
}
