export function addReportRoutes() {}
