import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from '../../services/connectivity';

// Only the native module is mocked, so NetInfo's own state handling runs.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

let listener;
let unsubscribe;
beforeEach(async () => {
  globalThis.fetch = jest.fn();
  listener = jest.fn();
  unsubscribe = createConnectivity().subscribeToConnection(listener);
  await new Promise(setImmediate);
});

afterEach(() => unsubscribe());

test('reports the current state on subscription', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('sends no reachability request', () => {
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test.each([
  ['a change to cellular', true, { type: 'cellular', isConnected: true }],
  ['Wi-Fi with internet', true, { type: 'wifi', isConnected: true, isInternetReachable: true }],
  ['a LAN without internet', true, { type: 'wifi', isConnected: true, isInternetReachable: false }],
  ['a network of unknown type', true, { type: 'unknown', isConnected: false }],
  ['no network', false, { type: 'none', isConnected: false, isInternetReachable: false }],
])('reports %s as isConnected %s', (_name, expectedIsConnected, nativeState) => {
  listener.mockClear();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);

  expect(listener.mock.calls).toEqual([[expectedIsConnected]]);
});
