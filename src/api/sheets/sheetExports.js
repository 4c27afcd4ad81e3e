import { selectSheetItems } from '../../db/sheetItems';
import { selectSheetSummaries, updateSheets } from '../../db/sheets';
import { AppError } from '../../domain/AppError';
import { canApplySheetAction } from '../../domain/sheetState';
import { formatRequestFiles } from '../../formats/checkoutRequest';
import { formatSheetHtml } from '../../formats/sheetHtml';
import { getIds } from '../../utils/arrays';
import { attemptTask } from '../../utils/async';
import { commitCart } from '../carts/carts';
import { insertDraft, submitDraft } from '../steps/drafts';
import { runFileWrite, shareFiles } from '../support/fileSharing';
import { parseCheckoutDetails } from '../support/loanDetails';
import { getPendingSheetIds } from './sheetLists';
import { requireSheet } from '../steps/sheetTransitions';
import { getTimestamp } from '../support/time';

async function attachItems(execute, sheets) {
  const sheetItems = await selectSheetItems(execute, getIds(sheets));
  return sheets.map(sheet => ({ ...sheet, items: sheetItems.get(sheet.id) }));
}

async function readExportableSheets(execute, sheetIds) {
  const sheets = await selectSheetSummaries(execute, sheetIds);
  return attachItems(
    execute,
    sheets.filter(sheet => canApplySheetAction('export', sheet)),
  );
}

function writeRequestFiles({ services }, sheets, layout) {
  return runFileWrite(async () => {
    const paths = [];
    for (const { fileName, text } of formatRequestFiles(sheets, layout)) {
      paths.push(await services.files.writeFile(fileName, text));
    }
    return paths;
  });
}

/** Sets `exportedAt`, except on a sheet that has lost a row since it was read. */
function markExported(context, sheets) {
  const itemCounts = new Map(sheets.map(({ id, items }) => [id, items.length]));
  return context.database.runTransaction(async execute => {
    const currentSheets = await readExportableSheets(execute, getIds(sheets));
    const unchangedSheets = currentSheets.filter(
      ({ id, items }) => items.length === itemCounts.get(id),
    );
    await updateSheets(execute, getIds(unchangedSheets), {
      exportedAt: getTimestamp(context),
    });
  });
}

async function shareRequestFiles(context, sheets, paths) {
  await shareFiles(context, paths, 'application/json');
  await markExported(context, sheets);
}

/**
 * Shares the pending sheets among `sheetIds`, or all pending sheets, in the
 * `array` or `separate` layout. Returns how many were exported.
 */
export async function exportRequests(
  context,
  { sheetIds, layout = 'array' } = {},
) {
  const selectedIds = sheetIds ?? (await getPendingSheetIds(context));
  const sheets = await context.database.runQuery(execute =>
    readExportableSheets(execute, selectedIds),
  );
  if (sheets.length === 0) {
    throw new AppError(
      `No pending sheet to export: selectedCount=${selectedIds.length}`,
      'There are no pending sheets to export.',
    );
  }
  const paths = await writeRequestFiles(context, sheets, layout);
  await shareRequestFiles(context, sheets, paths);
  return sheets.length;
}

/**
 * Turns the check-out cart into a pending sheet and shares its request. The
 * file is written before the commit, so a failed write creates no sheet.
 */
export async function createRequest(context, values) {
  const details = parseCheckoutDetails(context, values);
  const [sheet, paths] = await commitCart(
    context,
    'check_out',
    async (execute, items) => {
      const sheetId = await insertDraft(context, execute, { items, details });
      const submittedSheet = await submitDraft(context, execute, sheetId);
      return [
        submittedSheet,
        await writeRequestFiles(context, [submittedSheet], 'separate'),
      ];
    },
  );
  const isExported = await attemptTask(
    context.services.logger,
    'shareRequestFiles',
    () => shareRequestFiles(context, [sheet], paths),
  );
  return { sheetId: sheet.id, number: sheet.number, isExported };
}

export async function shareSheetPdf(context, sheetId) {
  const [sheet] = await context.database.runQuery(async execute =>
    attachItems(execute, [await requireSheet(execute, sheetId, 'print')]),
  );
  const path = await runFileWrite(() =>
    context.services.pdf.createPdf({
      html: formatSheetHtml(sheet),
      fileName: `${sheet.number}.pdf`,
    }),
  );
  await shareFiles(context, [path], 'application/pdf');
}
