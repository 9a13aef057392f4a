export const timeEntryRoutes = [];
