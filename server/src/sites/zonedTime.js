import { createZoneCache } from '@gatebook/domain/cachedZones';
import { DateTime, IANAZone } from 'luxon';

const getCachedZone = createZoneCache(IANAZone);

/** @param {Date | number} time */
export function getZonedTime(time, timezone) {
  return DateTime.fromMillis(Number(time), { zone: getCachedZone(timezone) });
}
