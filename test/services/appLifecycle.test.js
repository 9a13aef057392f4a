import { AppState } from 'react-native';

import { appLifecycle } from '../../services/appLifecycle';

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
])('the state %s calls the foreground listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  appLifecycle.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
