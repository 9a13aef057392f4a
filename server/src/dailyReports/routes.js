export const dailyReportRoutes = [];
