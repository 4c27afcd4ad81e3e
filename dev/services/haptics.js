import { createValueStore } from '../utils/valueStore';

const HAPTIC_TYPES = new Set(['tick', 'warning', 'error']);

export function createHaptics() {
  const eventStore = createValueStore([]);

  function playHaptic(type) {
    if (!HAPTIC_TYPES.has(type)) {
      throw new Error(`Unknown haptic: type=${type}`);
    }
    eventStore.setValue([...eventStore.getValue(), type]);
  }

  return { eventStore, playHaptic };
}
