export function createTimeEntryWorkingSet() {
  return [];
}
