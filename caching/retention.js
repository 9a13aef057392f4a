// When the persisted cache is full, the lowest rank is evicted first, and within a rank the record
// whose timestamp is furthest from now. A collection's `getRetention(record)` returns one of these.

export function retainAsHistory(timestamp) {
  return { rank: 0, timestamp };
}

export function retainAsUpcoming(timestamp) {
  return { rank: 1, timestamp };
}

export function retainAsOngoing() {
  return { rank: 2, timestamp: null };
}

export function retainAsEssential() {
  return { rank: 3, timestamp: null };
}

export function retainAsCritical() {
  return { rank: 4, timestamp: null };
}

/** @param {{retention: object}[]} entries */
export function sortByEvictionOrder(entries, nowMs) {
  return entries
    .map((entry) => {
      const { rank, timestamp } = entry.retention;
      return { entry, rank, distanceMs: timestamp ? Math.abs(Date.parse(timestamp) - nowMs) : 0 };
    })
    .sort((first, second) => first.rank - second.rank || second.distanceMs - first.distanceMs)
    .map(({ entry }) => entry);
}
