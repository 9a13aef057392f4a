import { groupByKey } from '@gatebook/domain/grouping';
import {
  buildSearchText,
  matchesSearchWords,
  normalizeSearchText,
  splitSearchWords,
} from '@gatebook/domain/search';

import { selectRecords } from '../../caching/cacheStore';
import { hostCollection } from '../../caching/hostQueries';
import { useOfflineState } from '../../hooks/useOfflineState';
import { useSession } from '../../hooks/useSession';
import { compareAscending } from '../../utils/comparators';
import { memoizeByIdentity } from '../../utils/memoize';

// A site can have 5,000 hosts, so a keystroke neither normalizes nor sorts them.

const getSearchEntry = memoizeByIdentity((host) => ({
  id: host.id,
  host,
  nameKey: normalizeSearchText(host.fullName),
  nameWords: splitSearchWords(host.fullName),
  searchText: buildSearchText(host.fullName, host.destination),
}));

const listSortedEntries = memoizeByIdentity((hosts) =>
  hosts.map(getSearchEntry).sort(compareAscending((entry) => entry.searchText))
);

const groupByNameKey = memoizeByIdentity((hosts) =>
  groupByKey(hosts, (host) => getSearchEntry(host).nameKey)
);

const listRecords = memoizeByIdentity((recordsById) => [...recordsById.values()]);

/** Every screen gets the same array until a host changes, and so shares its indexes. */
export function useHosts() {
  const { site } = useSession();
  return useOfflineState(({ cacheState }) =>
    listRecords(selectRecords(cacheState, site.id, hostCollection))
  );
}

/**
 * Returns the `hosts` whose name or destination has every word of `text`, ordered by name. Those in
 * whose name each word is a prefix come first.
 */
export function searchHosts(hosts, text) {
  const words = splitSearchWords(text);
  const prefixMatches = [];
  const otherMatches = [];
  for (const { host, nameWords, searchText } of listSortedEntries(hosts)) {
    if (!matchesSearchWords(searchText, words)) continue;
    const isPrefix = (word) => nameWords.some((nameWord) => nameWord.startsWith(word));
    (words.every(isPrefix) ? prefixMatches : otherMatches).push(host);
  }
  return prefixMatches.concat(otherMatches);
}

export function listHostsNamed(hosts, name) {
  return groupByNameKey(hosts).get(normalizeSearchText(name)) ?? [];
}

/** The host that was chosen for `visit`, or else those that its name and destination can mean. */
export function listVisitHosts(hosts, visit) {
  const chosenHost = hosts.find((host) => host.id === visit.hostId);
  if (chosenHost) return [chosenHost];
  const namedHosts = listHostsNamed(hosts, visit.hostName);
  const destinationHosts = namedHosts.filter((host) => host.destination === visit.destination);
  return destinationHosts.length > 0 ? destinationHosts : namedHosts;
}
