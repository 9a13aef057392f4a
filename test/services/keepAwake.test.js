import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '../../services/keepAwake';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('activates the tag', () => {
  keepAwake.acquireWakeLock('roll-call');

  expect(activateKeepAwakeAsync).toHaveBeenLastCalledWith('roll-call');
});

test('the returned function deactivates the tag', async () => {
  keepAwake.acquireWakeLock('roll-call')();

  await waitUntil(() => deactivateKeepAwake.mock.calls.length > 0);
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith('roll-call');
});
