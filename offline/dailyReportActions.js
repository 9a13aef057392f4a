export const dailyReportActionTypes = {};
