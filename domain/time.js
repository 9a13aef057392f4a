export const MAX_CLOCK_DIFFERENCE_MS = 5 * 60_000;

/** Returns `endTime`, or `startTime` when `endTime` is earlier, so clock skew rejects no event. */
export function clampEndTime(startTime, endTime) {
  return new Date(endTime) < new Date(startTime) ? startTime : endTime;
}

/** Returns `{at, flags}`. A device time that is too far ahead is replaced by the time of receipt. */
export function assessDeviceTime(deviceAt, receivedAt = new Date()) {
  const isAhead = new Date(deviceAt ?? receivedAt) - receivedAt > MAX_CLOCK_DIFFERENCE_MS;
  return isAhead
    ? { at: receivedAt, flags: ['clock_skew'] }
    : { at: deviceAt ?? receivedAt, flags: [] };
}
