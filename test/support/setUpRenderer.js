import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

configure({ asyncUtilTimeout: 15_000 });

// HTTP responses update the stores at any time, so not every render can be inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
