export const timeEntryActionTypes = {};
