export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Returns whether there was a listener. */
    emit(...values) {
      const currentListeners = [...listeners];
      currentListeners.forEach(listener => listener(...values));
      return currentListeners.length > 0;
    },
  };
}
