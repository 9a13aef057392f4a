const DURATION_PATTERN = /^(?:(\d+)[:.](?=[0-5]\d$))?(\d+)$/;

/** Returns "1:05" for a `durationSec` of 65. */
export function formatVideoDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

/** Returns the seconds of "1:05", "1.05" or "65", and NaN for anything else. */
export function parseVideoDuration(text) {
  const [, minutes = 0, seconds] = DURATION_PATTERN.exec(text.trim()) ?? [];
  return Number(minutes) * 60 + Number(seconds);
}
