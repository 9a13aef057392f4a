import { hasRole } from '@gatebook/domain/roles';
import { MINUTE_MS } from '@gatebook/domain/time';

import { ignoreError } from '../utils/async';

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
const CHECK_INTERVAL_MS = 1000;

/** Locks the session of an idle supervisor or admin, on a device that has other users. */
export function createIdleLock({ getDeviceTime, appLifecycle }, session) {
  let lastActivity = readClocks();

  function readClocks() {
    return { deviceTime: getDeviceTime(), monotonicTime: performance.now() };
  }

  /** Needs both clocks: a user can set the device's, and the monotonic one stops during sleep. */
  function getIdleMs() {
    const { deviceTime, monotonicTime } = readClocks();
    return Math.max(
      Math.abs(deviceTime - lastActivity.deviceTime),
      monotonicTime - lastActivity.monotonicTime
    );
  }

  async function lockPrivilegedSession() {
    const { user, lockedSessions } = session.getState();
    if (user && hasRole(user, 'supervisor') && lockedSessions.length > 0) {
      await session.lockSession().catch(ignoreError);
    }
  }

  function checkIdleTime() {
    if (getIdleMs() >= IDLE_TIMEOUT_MS) lockPrivilegedSession();
  }

  session.subscribe(({ user }, previousState) => {
    if (user?.id !== previousState.user?.id) lastActivity = readClocks();
  });

  return {
    /** Call it at launch, when the idle time is unknown. */
    lockPrivilegedSession,

    recordActivity() {
      // After sleep, a touch can precede the timer.
      checkIdleTime();
      lastActivity = readClocks();
    },

    /** Returns the function that stops the monitor. */
    startMonitor() {
      const timer = setInterval(checkIdleTime, CHECK_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribeToForeground(checkIdleTime);
      return function stopMonitor() {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
