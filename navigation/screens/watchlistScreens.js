export const watchlistScreens = [];
