export const watchlistErrors = {};
