/** Returns `endTime`, or `startTime` when `endTime` is earlier, so clock skew rejects no event. */
export function clampEndTime(startTime, endTime) {
  return new Date(endTime) < new Date(startTime) ? startTime : endTime;
}
