export function addMinutesToNow(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}
