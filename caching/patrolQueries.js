export function createPatrolWorkingSet() {
  return [];
}
