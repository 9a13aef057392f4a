import NetInfo from '@react-native-community/netinfo';

export function createConnectivity(apiUrl) {
  // The default probe is a Google address, which a network without internet access cannot reach.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  return {
    /** Calls `listener(isConnected)` on each change. Returns the function that unsubscribes. */
    subscribeToConnection(listener) {
      return NetInfo.addEventListener((state) => {
        // Both values are null while they are unknown.
        listener(state.isConnected !== false && state.isInternetReachable !== false);
      });
    },
  };
}
