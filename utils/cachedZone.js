import { createZoneCache } from '@gatebook/domain/cachedZones';
import { IANAZone } from 'luxon';

export const getCachedZone = createZoneCache(IANAZone);
