import { createStore } from 'zustand/vanilla';

import { createIdleLock } from '../../stores/idleLock';
import { createFakeServices } from '../support/fakeServices';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startIdleLock({ role = 'supervisor', lockedSessions = [{}] } = {}) {
  const services = createFakeServices();
  const lockSession = jest.fn(async () => {});
  const store = createStore(() => ({ user: { id: 'user', role }, lockedSessions }));
  const idleLock = createIdleLock(services, { ...store, lockSession });
  idleLock.startMonitor();
  return { idleLock, lockSession, services };
}

test.each(['supervisor', 'admin'])('locks the role %s after 5 idle minutes', (role) => {
  const { lockSession } = startIdleLock({ role });

  jest.advanceTimersByTime(5 * MINUTE_MS);

  expect(lockSession).toHaveBeenCalledTimes(1);
});

test.each([
  ['a guard', { role: 'guard' }],
  ['the only user of a device', { lockedSessions: [] }],
])('does not lock %s', (_, options) => {
  const { lockSession } = startIdleLock(options);

  jest.advanceTimersByTime(6 * MINUTE_MS);

  expect(lockSession).not.toHaveBeenCalled();
});

test('activity restarts the timeout', () => {
  const { idleLock, lockSession } = startIdleLock();
  jest.advanceTimersByTime(4 * MINUTE_MS);

  idleLock.recordActivity();
  jest.advanceTimersByTime(4 * MINUTE_MS);

  expect(lockSession).not.toHaveBeenCalled();
});

test('setting the clock back does not extend the timeout', () => {
  const { lockSession } = startIdleLock();
  jest.advanceTimersByTime(4 * MINUTE_MS);

  jest.setSystemTime(Date.now() - 4 * MINUTE_MS);
  jest.advanceTimersByTime(MINUTE_MS);

  expect(lockSession).toHaveBeenCalledTimes(1);
});

test('locks on a foreground event after 5 minutes of sleep', () => {
  const { lockSession, services } = startIdleLock();
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);

  services.appLifecycle.emitForeground();

  expect(lockSession).toHaveBeenCalledTimes(1);
});
