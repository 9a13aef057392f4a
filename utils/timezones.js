import { normalizeSearchText } from '@gatebook/domain/search';
import { rawTimeZones } from '@vvo/tzdb';
import { DateTime, IANAZone } from 'luxon';

import { compareAscending } from './comparators';
import { joinParts } from './text';

// The list comes from a package, because Hermes has no Intl.supportedValuesOf.

function getCityName(timezone) {
  return timezone.split('/').at(-1).replaceAll('_', ' ');
}

/** A zone's `group` holds its other names, such as Asia/Calcutta for Asia/Kolkata. */
function findZone(timezone) {
  return (
    rawTimeZones.find((zone) => zone.name === timezone) ??
    rawTimeZones.find((zone) => zone.group.includes(timezone))
  );
}

export function getDeviceTimezone() {
  return DateTime.local().zoneName;
}

/** "Kuala Lumpur · Malaysia Time" */
export function formatTimezone(timezone) {
  return joinParts(getCityName(timezone), findZone(timezone)?.alternativeName);
}

export function listTimezoneOptions() {
  return rawTimeZones
    .map(({ name, group, countryName, mainCities, alternativeName }) => ({
      id: name,
      names: [name, ...group],
      city: getCityName(name),
      description: joinParts(countryName, alternativeName),
      searchText: [name, ...group, ...mainCities, countryName, alternativeName]
        .map(normalizeSearchText)
        .join(' '),
    }))
    .sort(compareAscending((option) => option.city));
}

/** An older phone knows a renamed zone only by its former name, such as Europe/Kiev. */
export function findSupportedTimezone(option) {
  return option.names.find(IANAZone.isValidZone);
}
