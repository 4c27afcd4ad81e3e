/**
 * Subscribes to the queries of every screen at once. A screen that is opened
 * again replaces its earlier subscriptions.
 */
export function openScreens({ subscribeToQuery }) {
  const subscriptionsByScreen = {};

  function openScreen(screenName, ...requests) {
    subscriptionsByScreen[screenName]?.forEach(({ unsubscribe }) =>
      unsubscribe(),
    );
    subscriptionsByScreen[screenName] = requests.map(subscribeToQuery);
    return subscriptionsByScreen[screenName];
  }

  const screens = {
    listSubscriptions: () => Object.values(subscriptionsByScreen).flat(),
    getCart: cartType => subscriptionsByScreen[cartType][0].getCachedData(),
    openCart: cartType => openScreen(cartType, ['cart', cartType]),
    openItem: itemId =>
      openScreen('item', ['item', itemId], ['itemHistory', { itemId }]),
    openSheet: sheetId => openScreen('sheet', ['sheet', sheetId]),
    openList: (filter, search) =>
      openScreen('list', ['items', { filter, search }]),
    typeBorrower: typedName =>
      openScreen('borrower', ['borrowerHints', typedName]),
  };

  openScreen(
    'inventory',
    ['items', { filter: 'all', search: '' }],
    ['itemCounts'],
    ['cartCounts', 'check_out'],
    ['cartCounts', 'check_in'],
  );
  openScreen('requests', ['sheets'], ['sheetCounts'], ['pendingSheetIds']);
  openScreen('remainingLoans', ['remainingLoans']);
  openScreen('export', ['lastBackupAt']);
  ['check_out', 'check_in', 'draft'].forEach(screens.openCart);
  screens.typeBorrower('');
  return screens;
}
