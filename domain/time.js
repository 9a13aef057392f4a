export const MAX_CLOCK_DIFFERENCE_MS = 5 * 60_000;

/** The flags that any record with a device's time can have. */
export const CLOCK_FLAG_LABELS = { clock_skew: 'Device clock ahead' };
export const CLOCK_FLAGS = Object.keys(CLOCK_FLAG_LABELS);

export function getEpochMs(time) {
  return new Date(time).getTime();
}

export function addMinutes(time, minuteCount) {
  return new Date(getEpochMs(time) + minuteCount * 60_000);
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
