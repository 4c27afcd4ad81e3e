export const CORRECTION_STEPS = [];
