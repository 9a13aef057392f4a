export const watchlistActionTypes = {};
