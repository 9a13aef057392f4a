export async function seedDailyReports() {}
