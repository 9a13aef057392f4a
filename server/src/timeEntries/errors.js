export const timeEntryErrors = {};
