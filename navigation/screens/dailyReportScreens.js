export const dailyReportScreens = [];
