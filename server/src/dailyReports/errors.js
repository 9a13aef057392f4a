export const dailyReportErrors = {
  daily_report_not_own: {
    status: 403,
    field: 'guardId',
    message: "Only a supervisor can read a colleague's reports",
  },
};
