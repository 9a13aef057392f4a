export function createRollCallWorkingSet() {
  return [];
}
