/** An end time before its start time is replaced by the start time, since the event did happen. */
export function clampEndTime(startTime, endTime) {
  return new Date(endTime) < new Date(startTime) ? startTime : endTime;
}
