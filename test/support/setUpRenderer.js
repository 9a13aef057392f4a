import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
// Metro loads the package's `react-native` entry. Jest would load its `main`, whose worklets the
// Babel plugin cannot find.
jest.mock('react-native-draggable-flatlist', () => require('react-native-draggable-flatlist/src'));

// The preset's version is a jest.fn(), which records each of React's many calls.
performance.now = () => Date.now();
// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 15_000 });

// HTTP responses update the stores at any time, so not every render can be inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
