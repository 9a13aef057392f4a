export const watchlistRoutes = [];
