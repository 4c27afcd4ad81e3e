import { screen } from '@testing-library/react-native';
import { pressControl, startApp } from './app';
import { createTags, queryRows, seedSheet } from './operations';

export const TAGS = createTags(4);

export function listSheetRows(context) {
  return queryRows(context, 'SELECT * FROM approval_sheets');
}

export async function openFirstSheet() {
  await pressControl(/^Requests/, 'tab');
  await pressControl(/SH-0001/);
}

/** Launches the App with the items TAGS and SH-0001, of `tags`, in `state`. */
export function startWithSheet(
  state,
  { tags = TAGS.slice(0, 2), details, seedRecords } = {},
) {
  return startApp({
    items: [...new Set([...TAGS, ...tags])],
    async seedRecords(context) {
      await seedSheet(context, state, tags, details);
      await seedRecords?.(context);
    },
  });
}

/** As `startWithSheet`, then opens that sheet. */
export async function openSheet(state, options) {
  const context = await startWithSheet(state, options);
  await openFirstSheet();
  return context;
}

/** The open sheet's row for the item named "Item TAG". */
export function getSheetRow(assetTag) {
  return screen.getByRole('button', { name: new RegExp(`^Item ${assetTag}`) });
}

export function getSheetCard(number = 'SH-0001') {
  return screen.getByRole('button', { name: new RegExp(`^${number}`) });
}
