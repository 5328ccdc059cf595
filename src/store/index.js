import { createContext, useContext } from 'react';

const StoreContext = createContext(null);

export const StoreProvider = StoreContext.Provider;

/** @returns {ReturnType<import('./createStores').createStores>} */
export function useStores() {
  return useContext(StoreContext);
}
