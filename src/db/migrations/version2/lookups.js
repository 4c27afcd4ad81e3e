export const LOOKUP_STEPS = [];
