import { useSyncExternalStore } from 'react';
import { createEmitter } from './emitter';

/** Holds one immutable value and notifies subscribers when it is replaced. */
export function createValueStore(initialValue) {
  const { subscribe, emit } = createEmitter();
  let value = initialValue;
  return {
    subscribe,
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      emit();
    },
  };
}

/** A value store that survives a reload, as JSON in localStorage. */
export function createPersistentStore(name, initialValue) {
  const key = `lendtagDev.${name}`;
  const store = createValueStore(
    JSON.parse(localStorage.getItem(key)) ?? initialValue,
  );
  store.subscribe(() =>
    localStorage.setItem(key, JSON.stringify(store.getValue())),
  );
  return store;
}

export function useStoreValue(store) {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
