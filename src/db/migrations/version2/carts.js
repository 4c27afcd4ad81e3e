export const CART_STEPS = [];
