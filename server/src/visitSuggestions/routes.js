export const visitSuggestionRoutes = [];
