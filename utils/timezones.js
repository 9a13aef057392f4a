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

/** The ISO 3166 code, or undefined for a zone that is in no country. */
export function getCountryCode(timezone) {
  return findZone(timezone)?.countryCode;
}

export function getDeviceTimezone() {
  return DateTime.local().zoneName;
}

/** Returns "Kuala Lumpur · Malaysia Time" for Asia/Kuala_Lumpur. */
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
      keywords: [
        ...[name, ...group].map(getCityName),
        ...mainCities,
        countryName,
        alternativeName,
      ].map(normalizeSearchText),
    }))
    .sort(compareAscending((option) => option.city));
}

/** Exact matches come first, so that "India" is not listed below Indianapolis. */
export function searchTimezoneOptions(options, searchText) {
  const term = normalizeSearchText(searchText);
  if (term === '') return options;
  const matches = options.filter(({ keywords }) =>
    keywords.some((keyword) => keyword.includes(term))
  );
  const exactMatches = matches.filter(({ keywords }) => keywords.includes(term));
  const cityMatches = matches.filter(({ city }) => normalizeSearchText(city).startsWith(term));
  return [...new Set([...exactMatches, ...cityMatches, ...matches])];
}

/** An older tz database has a renamed zone only under its former name, such as Europe/Kiev. */
export function findSupportedTimezone(option) {
  return option.names.find(IANAZone.isValidZone);
}
