import { requireItem } from '../steps/itemTransitions';
import { getTimestamp } from './time';

/** Runs `task(execute, item, timestamp)` in one database transaction. */
export function runItemWrite(context, itemId, task) {
  return context.database.runTransaction(async execute =>
    task(execute, await requireItem(execute, itemId), getTimestamp(context)),
  );
}
