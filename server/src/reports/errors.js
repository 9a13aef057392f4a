export const reportErrors = {};
