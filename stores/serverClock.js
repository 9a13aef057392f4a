import { ignoreError } from '../utils/async';

const OFFSET_KEY = 'clockOffsetMs';
const LAST_DEVICE_TIME_KEY = 'lastDeviceTimeMs';
// The Date header is truncated to seconds, so its expected value is half a second later.
const DATE_HEADER_BIAS_MS = 500;
// A smaller offset change is measurement noise, and a longer `roundTripMs` is too imprecise.
const TOLERANCE_MS = 3000;
const JUMP_CHECK_INTERVAL_MS = 1000;
const DEVICE_TIME_SAVE_INTERVAL_MS = 60_000;

/**
 * The device clock, corrected by its last known offset from the server's. A jump of the device
 * clock invalidates that offset, so it is dropped.
 *
 * A jump shows as a change against `performance.now()`. That monotonic clock stops while an iOS or
 * Android device sleeps, so a forward change counts only if the app has stayed in the foreground.
 */
export function createServerClock({ storage, getDeviceTime, appLifecycle }) {
  let offsetMs = 0;
  let monotonicOriginMs = getDeviceTime() - performance.now();
  let savedDeviceTime = -Infinity;
  let hasUnreportedJump = false;

  function saveDeviceTime() {
    savedDeviceTime = getDeviceTime();
    storage.setItem(LAST_DEVICE_TIME_KEY, String(savedDeviceTime)).catch(ignoreError);
  }

  function saveOffset(newOffsetMs) {
    if (newOffsetMs === offsetMs) return;
    offsetMs = newOffsetMs;
    storage.setItem(OFFSET_KEY, String(offsetMs)).catch(ignoreError);
    saveDeviceTime();
  }

  function checkForJump({ canHaveSlept = !appLifecycle.isInForeground() } = {}) {
    const changeMs = getDeviceTime() - performance.now() - monotonicOriginMs;
    monotonicOriginMs += changeMs;
    if (changeMs < -TOLERANCE_MS || (changeMs > TOLERANCE_MS && !canHaveSlept)) {
      saveOffset(0);
      hasUnreportedJump = true;
    }
  }

  // Must be the first foreground listener, since a later one can call `getTimestamp`.
  appLifecycle.subscribeToForeground(() => checkForJump({ canHaveSlept: true }));

  return {
    getTimestamp() {
      checkForJump();
      return new Date(getDeviceTime() + offsetMs).toISOString();
    },

    /** What the device clock shows when the server's reaches `timestamp`, in epoch milliseconds. */
    getDeviceTimeAt: (timestamp) => Date.parse(timestamp) - offsetMs,

    async loadOffset() {
      const entries = await storage.multiGet([OFFSET_KEY, LAST_DEVICE_TIME_KEY]);
      [offsetMs, savedDeviceTime] = entries.map(([, text]) => Number(text) || 0);
      if (getDeviceTime() < savedDeviceTime - TOLERANCE_MS) saveOffset(0);
    },

    recordServerDate(dateHeader, roundTripMs) {
      checkForJump();
      const measuredOffsetMs = Date.parse(dateHeader) + DATE_HEADER_BIAS_MS - getDeviceTime();
      if (roundTripMs <= TOLERANCE_MS && Math.abs(measuredOffsetMs - offsetMs) > TOLERANCE_MS) {
        saveOffset(measuredOffsetMs);
      }
    },

    /** Calls `onJump` within a second of a jump. Returns the function that stops the monitor. */
    startMonitor(onJump) {
      const timer = setInterval(() => {
        checkForJump();
        if (hasUnreportedJump) onJump();
        hasUnreportedJump = false;
        const isSaveDue = getDeviceTime() - savedDeviceTime >= DEVICE_TIME_SAVE_INTERVAL_MS;
        if (offsetMs !== 0 && isSaveDue) saveDeviceTime();
      }, JUMP_CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
