// When the persisted cache is full, the lowest rank is evicted first, and within a rank the record
// whose timestamp is furthest from now. A collection's `getRetention(record)` returns one of these.

export function retainAsHistory(timestamp) {
  return { rank: 0, timestamp };
}

export function retainAsUpcoming(timestamp) {
  return { rank: 1, timestamp };
}

export function retainAsEssential() {
  return { rank: 2, timestamp: null };
}

export function retainAsCritical() {
  return { rank: 3, timestamp: null };
}

export function compareEvictionOrder(first, second, nowMs) {
  const getDistanceMs = ({ timestamp }) =>
    timestamp ? Math.abs(Date.parse(timestamp) - nowMs) : 0;
  return first.rank - second.rank || getDistanceMs(second) - getDistanceMs(first);
}
