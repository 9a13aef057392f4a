import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '../../services/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

test("sets reachabilityUrl to the server's /health endpoint", () => {
  createConnectivity('https://gatebook.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://gatebook.example.com/health',
      useNativeReachability: false,
    })
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('maps the NetInfo state %j to isConnected %s', (state, expectedIsConnected) => {
  const listener = jest.fn();
  createConnectivity('https://gatebook.example.com').subscribeToConnection(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});
