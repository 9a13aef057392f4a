export function addVisitSuggestionRoutes() {}
