import { listItems } from '../../../src/api/items/itemLists';
import { queryRows } from '../../support/operations';
import { assertEqual } from '../support/assertEqual';
import { readAllPages } from '../support/queries';
import { getStatus } from './inventoryModel';
import { assertReminders } from './reminderModel';

/** A stable sort, which keeps the order of the rows that share a first value. */
function sortByFirstValue(rows) {
  return rows.sort(
    ([left], [right]) => Number(left > right) - Number(left < right),
  );
}

async function readStoredState(context) {
  const selectValues = sql => queryRows(context, sql).map(Object.values);
  const items = await readAllPages(context, listItems, { filter: 'all' });
  return {
    items: items.map(item => [
      item.id,
      item.name,
      item.assetTag,
      item.status,
      item.condition,
      item.borrower,
      item.dueDate,
      item.sheetNumber,
    ]),
    sheets:
      selectValues(`SELECT id, printf('SH-%04d', sequence), state, borrower,
      due_date, purpose, exported_at NOT NULL, released_at NOT NULL
      FROM approval_sheets`),
    sheetRows: selectValues(
      'SELECT sheet_id, item_id, item_name, asset_tag FROM sheet_items ORDER BY sequence',
    ),
    history: selectValues(`SELECT item_id, item_name, asset_tag, type, borrower,
      due_date, CASE type WHEN 'check_in' THEN condition END, note, sheet_id
      FROM item_transactions ORDER BY sequence`),
    cartRows: selectValues(
      "SELECT cart_type || item_id, condition, note FROM cart_items WHERE cart_type <> 'draft'",
    ),
  };
}

function getExpectedState({ items, sheets, history, carts }) {
  return {
    items: items.map(item => [
      item.id,
      item.name,
      item.assetTag,
      getStatus(item),
      item.condition,
      item.loan?.record.borrower ?? null,
      item.loan?.record.dueDate ?? null,
      item.sheet?.number ?? null,
    ]),
    sheets: sheets.map(sheet => [
      sheet.id,
      sheet.number,
      sheet.state,
      sheet.borrower,
      sheet.dueDate,
      sheet.purpose,
      Number(sheet.isExported),
      Number(sheet.isReleased),
    ]),
    sheetRows: sheets.flatMap(sheet =>
      sheet.rows.map(row => [sheet.id, ...Object.values(row)]),
    ),
    history: history.map(Object.values),
    cartRows: Object.entries(carts).flatMap(([cartType, rows]) =>
      rows.map(({ item, condition = null, note = null }) => [
        cartType + item.id,
        condition,
        note,
      ]),
    ),
  };
}

/** Compares items, loans, sheets, history, carts and reminders with `model`. */
export async function assertStateMatches(context, model) {
  const storedState = await readStoredState(context);
  const expectedState = getExpectedState(model);
  [storedState, expectedState].flatMap(Object.values).forEach(sortByFirstValue);
  assertEqual(storedState, expectedState);
  assertReminders(context, {
    reminderHour: model.reminderHour,
    loans: model.items
      .filter(item => item.loan)
      .map(({ loan, assetTag }) => ({ ...loan.record, assetTag })),
  });
}
