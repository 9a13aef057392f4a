export const bookingImportErrors = {};
