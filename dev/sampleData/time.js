const MORNING_HOUR = 10;

export function addMinutesToNow(minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

/** A timezone without daylight saving time in which it is now between 10:00 and 11:00. */
export function getMorningTimezone() {
  const offsetHours = ((MORNING_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an Etc zone is the reverse of its offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
