export function createDailyReportWorkingSet() {
  return [];
}
