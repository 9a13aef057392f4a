import { createContext, useContext } from 'react';

export const StoresContext = createContext(null);

/** The object that `createStores` returns. */
export function useStores() {
  return useContext(StoresContext).stores;
}

/** The device adapters that the entry point passed to App. */
export function useServices() {
  return useContext(StoresContext).services;
}

/** @returns {{loadStatus: 'loading' | 'loaded' | 'failed', retryLoad: () => void}} */
export function useLoadStatus() {
  const { loadStatus, retryLoad } = useContext(StoresContext);
  return { loadStatus, retryLoad };
}
