// When the persisted cache is full, the lowest rank is evicted first, and within a rank the record
// whose timestamp is furthest from now. A collection's `getCachePriority(record)` returns one of these.

export function getHistoryPriority(timestamp) {
  return { rank: 0, timestamp };
}

export function getUpcomingPriority(timestamp) {
  return { rank: 1, timestamp };
}

export function getActivePriority() {
  return { rank: 2, timestamp: null };
}

export function getHighPriority() {
  return { rank: 3, timestamp: null };
}

export function getHighestPriority() {
  return { rank: 4, timestamp: null };
}

/** @param {{priority: object}[]} entries */
export function sortByEvictionOrder(entries, nowMs) {
  return entries
    .map((entry) => {
      const { rank, timestamp } = entry.priority;
      return { entry, rank, distanceMs: timestamp ? Math.abs(Date.parse(timestamp) - nowMs) : 0 };
    })
    .sort((first, second) => first.rank - second.rank || second.distanceMs - first.distanceMs)
    .map(({ entry }) => entry);
}
