import { createStore } from 'zustand/vanilla';

/** Derives `isOnline` from request results and the device's connectivity events. */
export function createConnectionStore() {
  const store = createStore(() => ({ isOnline: true }));
  let disconnectionCount = 0;

  return {
    ...store,

    reportDisconnection() {
      disconnectionCount += 1;
      store.setState({ isOnline: false });
    },

    /**
     * Call before a request is sent. The returned `reportReachability(isOnline)` is a no-op when
     * `reportDisconnection` has been called in between.
     */
    beginRequest() {
      const initialDisconnectionCount = disconnectionCount;
      return function reportReachability(isOnline) {
        if (disconnectionCount === initialDisconnectionCount) store.setState({ isOnline });
      };
    },
  };
}
