import { assertEqual } from '../support/assertEqual';
import { waitUntilIdle } from '../support/runtimeDriver';
import { CART_VIEWS } from './cartViews';
import { isLent } from './inventoryModel';
import { FILTERS, ITEM_VIEWS, SEARCHES } from './itemViews';
import { assertMatches } from './matching';
import { assertReminders } from './reminderModel';
import { SHEET_VIEWS } from './sheetViews';

const VIEWS = { ...ITEM_VIEWS, ...CART_VIEWS, ...SHEET_VIEWS };

async function assertQueriesMatch({ model, inputs }, subscriptions) {
  await waitUntilIdle();
  for (const { name, argument, getCachedData } of subscriptions) {
    const { getActual = data => data, getExpected } = VIEWS[name];
    const label = `${name}(${JSON.stringify(argument)})`;
    assertMatches(
      { [label]: getActual(getCachedData(), argument) },
      { [label]: getExpected(model, argument, inputs.getToday()) },
    );
  }
}

/** Compares the open screens and the notifications with the model, rereading nothing. */
export async function assertStateMatches(environment) {
  const { model, screens, services } = environment;
  await assertQueriesMatch(environment, screens.listSubscriptions());
  const loans = model.items.filter(isLent).map(({ id, assetTag, loan }) => ({
    itemId: id,
    assetTag,
    borrower: model.borrowerNames[loan.borrowerId],
    dueDate: loan.dueDate,
  }));
  environment.hasLent ||= loans.length > 0;
  assertEqual(
    services.permissions.requestedNames,
    environment.hasLent ? ['notifications'] : [],
  );
  assertReminders(environment, { loans, reminderHour: model.reminderHour });
}

/** Opens each item, sheet, search and cart form in turn, and compares it. */
export async function assertEveryRecordMatches(environment) {
  const { model, random, runtime, screens } = environment;
  const assertScreen = subscriptions =>
    assertQueriesMatch(environment, subscriptions);
  for (const item of model.items) {
    await assertScreen(screens.openItem(item.id));
  }
  for (const sheet of model.sheets) {
    await assertScreen(screens.openSheet(sheet.id));
  }
  for (const search of Object.keys(SEARCHES)) {
    await assertScreen(screens.openList('all', search));
  }
  await assertScreen(
    screens.openList(
      random.pickValue(Object.keys(FILTERS)),
      random.pickValue(Object.keys(SEARCHES)),
    ),
  );
  await assertScreen(screens.typeBorrower('İZMİR DEPO'));
  await assertScreen(screens.typeBorrower(''));
  for (const [cartType, { details }] of Object.entries(model.carts)) {
    assertMatches(await runtime.operations.getCart(cartType), { details });
  }
}
