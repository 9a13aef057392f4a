import { act } from '@testing-library/react-native';
import { isDeepStrictEqual } from 'node:util';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { DEVICES } from './devices';

const useDevice = create(() => ({ ...DEVICES[0], keyboardHeight: 0 }));

const safeAreaMock = jest.requireMock('react-native-safe-area-context');
const { SafeAreaProvider } = safeAreaMock;

function DeviceSafeAreaProvider({ children }) {
  const { width, height, insets } = useDevice();
  const frame = { x: 0, y: 0, width, height };
  return <SafeAreaProvider initialMetrics={{ frame, insets }}>{children}</SafeAreaProvider>;
}

function useDeviceKeyboardState(selector = (state) => state) {
  const height = useDevice((device) => device.keyboardHeight);
  return selector({ height, isVisible: height > 0 });
}

safeAreaMock.SafeAreaProvider = DeviceSafeAreaProvider;
useKeyboardState.mockImplementation(useDeviceKeyboardState);

function setDimensions({ width, height }) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

setDimensions(useDevice.getState());

/** DEVICES with the current one first, since each change of device renders the app again. */
export function listDevicesFromCurrent() {
  const index = DEVICES.findIndex(({ width }) => width === useDevice.getState().width);
  return [...DEVICES.slice(index), ...DEVICES.slice(0, index)];
}

/** Reports the window size, the insets and the keyboard height of `device` to the rendered app. */
export function setDevice(device) {
  if (isDeepStrictEqual(device, useDevice.getState())) return;
  act(() => {
    setDimensions(device);
    useDevice.setState(device);
  });
}
