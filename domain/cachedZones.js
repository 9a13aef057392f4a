import { DAY_MS } from './time.js';

/**
 * Luxon derives each offset from Intl.DateTimeFormat, which is too slow for every row of a list.
 * Returns a function that gives the zone of an IANA `timezone`, with its offsets cached, or
 * undefined (the system zone) if `timezone` is unset.
 *
 * @param IANAZone The class of the caller's Luxon.
 */
export function createZoneCache(IANAZone) {
  class CachedZone extends IANAZone {
    offsetByDayIndex = new Map();

    getDayStartOffset(dayIndex) {
      if (!this.offsetByDayIndex.has(dayIndex))
        this.offsetByDayIndex.set(dayIndex, super.offset(dayIndex * DAY_MS));
      return this.offsetByDayIndex.get(dayIndex);
    }

    offset(timeMs) {
      const dayIndex = Math.floor(timeMs / DAY_MS);
      const startOffset = this.getDayStartOffset(dayIndex);
      const hasTransition = startOffset !== this.getDayStartOffset(dayIndex + 1);
      return hasTransition ? super.offset(timeMs) : startOffset;
    }
  }

  const zoneByName = new Map();

  return function getCachedZone(timezone) {
    if (!timezone) return undefined;
    if (!zoneByName.has(timezone)) zoneByName.set(timezone, new CachedZone(timezone));
    return zoneByName.get(timezone);
  };
}
