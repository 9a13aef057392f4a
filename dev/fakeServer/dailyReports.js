export function addDailyReportRoutes() {}
