export const accessControlScreens = [];
