import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has a network. Only requests show whether the server is reachable. */
export function createConnectivity() {
  // NetInfo would otherwise poll a Google address, and emit a second event for reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

  return {
    /**
     * Calls `listener(isConnected)` with the current state and on each change of network, also from
     * one connected network to another. Returns the function that unsubscribes.
     */
    subscribeToConnection(listener) {
      // `isInternetReachable` is false on an Android LAN without internet access, and `isConnected`
      // is false for a network of unknown type.
      return NetInfo.addEventListener(({ type }) => listener(type !== 'none'));
    },
  };
}
