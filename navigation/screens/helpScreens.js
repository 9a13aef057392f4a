export const helpScreens = [];
