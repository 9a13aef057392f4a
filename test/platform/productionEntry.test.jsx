import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// The services are real. These are the native modules that jest-expo has no mock for.
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);

test('the production entry reaches Sign in without a Bugsnag key', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://gatebook.example.com';
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '';
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerSpy.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
