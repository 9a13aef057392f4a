export function createVisitSuggestionWorkingSet() {
  return [];
}
