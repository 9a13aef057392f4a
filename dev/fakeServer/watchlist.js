export function addWatchlistRoutes() {}
