import { createNavigationContainerRef } from '@react-navigation/native';
import { ROUTES } from '../config/routes';

export const navigationRef = createNavigationContainerRef();

// A commit can outlast its screen, so these do nothing once it has been left.

export function closeScreen(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}

export function replaceScreen(navigation, routeName, params) {
  if (navigation.isFocused()) {
    navigation.replace(routeName, params);
  }
}

/** Closes every other screen and shows Inventory on `filter`, with no search. */
export function openInventory(navigation, filter = 'all') {
  navigation.navigate(
    ROUTES.tabs,
    { screen: ROUTES.inventory, params: { filter } },
    { pop: true },
  );
}
