export const CONDITION_LABELS = {
  ok: 'OK',
  damaged: 'Damaged',
  missing_part: 'Missing part',
};

/** Shown on an item until a later check-in records OK. */
export const CONDITION_WARNINGS = {
  damaged: 'Returned damaged',
  missing_part: 'Returned with a part missing',
};
