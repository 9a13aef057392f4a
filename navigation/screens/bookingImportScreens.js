export const bookingImportScreens = [];
