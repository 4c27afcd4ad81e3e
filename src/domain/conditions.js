export const CONDITION_LABELS = {
  ok: 'OK',
  damaged: 'Damaged',
  missing_part: 'Missing part',
};

/** "Damaged: cracked hood", or null for an item that is OK. */
export function describeDefect({ condition, conditionNote }) {
  if (condition === 'ok') {
    return null;
  }
  const label = CONDITION_LABELS[condition];
  return conditionNote ? `${label}: ${conditionNote}` : label;
}

/** An item's condition after a report. An unchanged defect keeps its last note. */
export function applyConditionReport(item, condition, note) {
  const previousNote = condition === item.condition ? item.conditionNote : null;
  return {
    condition,
    conditionNote: condition === 'ok' ? null : note || previousNote,
  };
}
