export const rollCallScreens = [];
