export const LIST_STEPS = [];
