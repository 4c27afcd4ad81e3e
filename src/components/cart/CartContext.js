import { createContext, useContext } from 'react';

export const CartContext = createContext(null);

/**
 * The enclosing CartScreen's `cartType` and `sheetId`, and `editCart(operationName,
 * argument)`, which runs an operation on that cart and shows its result.
 */
export function useCartEditor() {
  return useContext(CartContext);
}
