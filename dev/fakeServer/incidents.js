export function addIncidentRoutes() {}
