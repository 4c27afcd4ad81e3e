import { replaceProperty, selectProperty } from './properties';

// The `{ id, fireAt }` of the last delivered notification and of each scheduled
// one, by date. The system keeps no record of a notification once it is cleared.
const SLOTS_PROPERTY = 'notificationSlots';

export async function selectNotificationSlots(execute) {
  return (await selectProperty(execute, SLOTS_PROPERTY)) ?? [];
}

export function replaceNotificationSlots(execute, slots) {
  return replaceProperty(
    execute,
    SLOTS_PROPERTY,
    slots.length > 0 ? slots : null,
  );
}
