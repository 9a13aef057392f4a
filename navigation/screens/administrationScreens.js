export const administrationScreens = [];
