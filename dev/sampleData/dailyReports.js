import { DateTime } from 'luxon';

/** The site's date, `dayCount` days from today. */
export function getSiteDate(site, dayCount = 0) {
  return DateTime.now().setZone(site.timezone).plus({ days: dayCount }).toISODate();
}

export function buildDailyReport(site, fields) {
  return { siteId: site.id, date: getSiteDate(site), summary: 'Quiet shift', ...fields };
}

export async function seedDailyReports({ site, guard, supervisor }) {
  await guard.post('/daily-reports', {
    siteId: site.id,
    date: getSiteDate(site, -2),
    summary: 'Quiet shift. Lift contractors worked on the roof until 16:00.',
  });
  await guard.post('/daily-reports', {
    siteId: site.id,
    date: getSiteDate(site, -1),
    summary: 'Busy morning at Dock 2, with three deliveries waiting at once.',
    notes: 'The Dock 2 barrier sticks when it rains. Facilities will look at it this week.',
  });
  await supervisor.post('/daily-reports', {
    siteId: site.id,
    date: getSiteDate(site, -1),
    summary: 'Checked the fire exits on levels 1 to 9. All were clear.',
  });
}
