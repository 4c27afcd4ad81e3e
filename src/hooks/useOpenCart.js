import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { ROUTES } from '../config/routes';
import { describeWaitingCart } from '../domain/cartLabels';
import { getSourceStatus, isCartWaiting } from '../domain/carts';
import { selectToday } from '../store/deviceSlice';
import { preloadQuery } from '../store/queries';
import { useDialogs } from './useDialogs';
import { usePreloadData } from './usePreloadData';
import { useOperations } from './useRuntime';

const CART_SCREENS = {
  check_out: { routeName: ROUTES.checkout, title: 'Unfinished check-out' },
  check_in: { routeName: ROUTES.checkin, title: 'Unfinished check-in' },
};

/** Returns `preloadCart(cartType, maxAgeMs)`, which also reads its checklist. */
export function usePreloadCart() {
  const store = useStore();
  const preloadData = usePreloadData();
  return async function preloadCart(cartType, maxAgeMs) {
    const cart = await preloadQuery(store, 'cart', cartType, maxAgeMs);
    if (cart.inputMode === 'manual' && !isCartWaiting(cart)) {
      const filter = getSourceStatus(cartType);
      await preloadData('items', { filter, search: '' });
    }
    return cart;
  };
}

/**
 * Returns `openCart(cartType, { itemId, sheetId })`, the only way into Check-out
 * and Check-in. It asks before it joins a waiting cart, then adds the item or
 * copies the sheet, if one is given.
 */
export function useOpenCart() {
  const navigation = useNavigation();
  const operations = useOperations();
  const store = useStore();
  const preloadCart = usePreloadCart();
  const { confirmAction } = useDialogs();

  return async function openCart(cartType, { itemId, sheetId } = {}) {
    const { routeName, title } = CART_SCREENS[cartType];
    const cart = await preloadCart(cartType);
    let shouldDiscard = Object.values(cart.details).some(Boolean);
    if (isCartWaiting(cart)) {
      const shouldContinue = await confirmAction({
        title,
        message: describeWaitingCart(cart, selectToday(store.getState())),
        confirmLabel: 'Continue',
        cancelLabel: 'Start new',
      });
      if (shouldContinue === null) {
        return;
      }
      shouldDiscard = !shouldContinue;
    }
    if (shouldDiscard) {
      await operations.discardCart({ cartType });
    }
    if (itemId) {
      await operations.addItemToCart({ cartType, itemId });
    }
    if (sheetId) {
      await operations.copySheetToCart({ cartType, sheetId });
    }
    if (isCartWaiting(cart) || shouldDiscard || sheetId) {
      await preloadCart(cartType, 0);
    }
    navigation.navigate(routeName, undefined, { pop: true });
  };
}
