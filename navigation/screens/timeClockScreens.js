export const timeClockScreens = [];
