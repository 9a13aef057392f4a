export function addTimeEntryRoutes() {}
