export const dailyReportErrors = {};
