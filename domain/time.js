export const MINUTES_PER_DAY = 24 * 60;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_CLOCK_DIFFERENCE_MS = 5 * MINUTE_MS;

/** The flags that any record with a device's time can have. */
export const CLOCK_FLAG_LABELS = { clock_skew: 'Device clock ahead' };
export const CLOCK_FLAGS = Object.keys(CLOCK_FLAG_LABELS);

export function getEpochMs(time) {
  return new Date(time).getTime();
}

export function addMinutes(time, minuteCount) {
  return new Date(getEpochMs(time) + minuteCount * MINUTE_MS);
}

/** Returns `endTime`, or `startTime` when `endTime` is earlier, so clock skew rejects no event. */
export function clampEndTime(startTime, endTime) {
  return new Date(endTime) < new Date(startTime) ? startTime : endTime;
}

/** Returns `{at, deviceAt, flags}`. `at` is `receivedAt` when `deviceAt` is absent or too far ahead. */
export function assessDeviceTime(deviceAt, receivedAt = new Date()) {
  const isAhead = new Date(deviceAt ?? receivedAt) - receivedAt > MAX_CLOCK_DIFFERENCE_MS;
  return isAhead
    ? { at: receivedAt, deviceAt, flags: ['clock_skew'] }
    : { at: deviceAt ?? receivedAt, deviceAt, flags: [] };
}
