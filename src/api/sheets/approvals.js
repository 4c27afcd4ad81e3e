import {
  deleteAssignments,
  selectAssignedItems,
  selectSheetItems,
} from '../../db/sheetItems';
import { parseValues } from '../../domain/schemas';
import { rejectionSchema, signOffSchema } from '../../domain/sheetSchemas';
import { getIds } from '../../utils/arrays';
import { startLoans } from '../steps/loanTransitions';
import {
  releaseReservedItems,
  removeItemsFromSheet,
  transitionSheet,
} from '../steps/sheetTransitions';
import { parseDueDate } from '../support/loanDetails';
import { getTimestamp } from '../support/time';

export function removeSheetItems(context, { sheetId, itemIds }) {
  return context.database.runTransaction(execute =>
    removeItemsFromSheet(execute, {
      sheetId,
      itemIds,
      timestamp: getTimestamp(context),
    }),
  );
}

export async function approveSheet(context, { sheetId, values }) {
  const signOff = parseValues(signOffSchema, values);
  await context.database.runTransaction(execute =>
    transitionSheet(execute, sheetId, 'approve', {
      ...signOff,
      signedAt: getTimestamp(context),
    }),
  );
}

export async function rejectSheet(context, { sheetId, values = {} }) {
  const rejection = parseValues(rejectionSchema, values);
  await context.database.runTransaction(async execute => {
    const rejectedAt = getTimestamp(context);
    await transitionSheet(execute, sheetId, 'reject', {
      ...rejection,
      rejectedAt,
    });
    await releaseReservedItems(execute, sheetId, rejectedAt);
  });
}

export function releaseSheet(context, sheetId) {
  return context.database.runTransaction(async execute => {
    const releasedAt = getTimestamp(context);
    await transitionSheet(execute, sheetId, 'release', { releasedAt });
    await releaseReservedItems(execute, sheetId, releasedAt);
  });
}

/**
 * Checks out the items that an approved sheet still reserves, and returns the
 * others as `skippedItems`. `dueDate` replaces the sheet's for the loans only.
 */
export function fulfillSheet(context, { sheetId, dueDate }) {
  return context.database.runTransaction(async execute => {
    const sheet = await transitionSheet(execute, sheetId, 'fulfill');
    const items = await selectAssignedItems(execute, sheetId);
    const sheetItems = await selectSheetItems(execute, [sheetId]);
    const result = await startLoans(execute, 'fulfill', {
      items,
      details: {
        ...sheet,
        dueDate: parseDueDate(context, dueDate ?? sheet.dueDate),
      },
      sheetId,
      timestamp: getTimestamp(context),
    });
    await deleteAssignments(execute, getIds(items));
    return {
      ...result,
      skippedItems: sheetItems.get(sheetId).filter(item => !item.isAssigned),
    };
  });
}
