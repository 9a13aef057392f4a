import { notificationAsync } from 'expo-haptics';

import { haptics } from '../../services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['playSuccess', 'success'],
  ['playError', 'error'],
])('%s plays the %s pattern', (methodName, expectedType) => {
  haptics[methodName]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
