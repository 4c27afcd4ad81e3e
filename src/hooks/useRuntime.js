import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

export function useServices() {
  return useContext(RuntimeContext).services;
}

export function useOperations() {
  return useContext(RuntimeContext).operations;
}
