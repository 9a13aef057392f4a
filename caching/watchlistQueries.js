export function createWatchlistWorkingSet() {
  return [];
}
