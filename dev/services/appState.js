import { createEmitter } from '../utils/emitter';

export function createAppState(clock) {
  const { subscribe, emit } = createEmitter();

  function emitForeground() {
    // A hidden tab's timers are throttled, so a delivery can still be pending.
    clock.runDueCallbacks();
    emit();
  }

  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') {
      emitForeground();
    }
  });

  return { subscribeToForeground: subscribe, emitForeground };
}
