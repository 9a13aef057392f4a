import { normalizeSearchText } from '@gatebook/domain/search';

import { listHostsNamed, searchHosts } from './hostDirectory';
import { joinParts } from '../../utils/text';

const MAX_OPTION_COUNT = 8;

function buildOption(hosts, { id = null, fullName, destination, phone, email }) {
  const sameNameHosts = listHostsNamed(hosts, fullName).filter((other) => other.id !== id);
  const sharesDestination = sameNameHosts.some((other) => other.destination === destination);
  const text = joinParts(
    fullName,
    sameNameHosts.length > 0 && destination,
    sharesDestination && (email ?? phone)
  );
  return { hostId: id, hostName: fullName, destination, text };
}

/**
 * The chips of the Host field, frequent ones first. One for free text has no `hostId`.
 *
 * @param {string[]} frequentNames The `hostName` values of recent visits.
 * @returns {{hostId: ?string, hostName: string, destination?: ?string, text: string}[]}
 */
export function listHostOptions(hosts, frequentNames, typedText) {
  const matchingHosts = searchHosts(hosts, typedText);
  const term = normalizeSearchText(typedText);
  const isFrequentName = frequentNames.includes(typedText);

  const frequentMatches = frequentNames.flatMap((fullName) => {
    const namedHosts = listHostsNamed(hosts, fullName);
    if (namedHosts.length > 0) return namedHosts.filter((host) => matchingHosts.includes(host));
    return !isFrequentName && normalizeSearchText(fullName).includes(term) ? [{ fullName }] : [];
  });

  return [...new Set([...frequentMatches, ...matchingHosts.slice(0, MAX_OPTION_COUNT)])]
    .slice(0, MAX_OPTION_COUNT)
    .map((host) => buildOption(hosts, host));
}
