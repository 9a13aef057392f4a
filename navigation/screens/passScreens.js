export const passScreens = [];
