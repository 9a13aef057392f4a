import { createStore } from 'zustand/vanilla';

/** Whether the server is reachable, from the outcome of requests and the device's own reports. */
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
     * Call before a request is sent. The returned function reports its outcome, which is obsolete
     * when the device has lost its connection since.
     */
    beginRequest() {
      const initialDisconnectionCount = disconnectionCount;
      return function reportReachability(isOnline) {
        if (disconnectionCount === initialDisconnectionCount) store.setState({ isOnline });
      };
    },
  };
}
