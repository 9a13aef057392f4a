import { getSuccessBody } from './fixtures.js';

export function postReport(user, fields) {
  return user.post('/daily-reports', {
    siteId: user.siteIds[0],
    date: '2026-03-02',
    summary: 'Quiet shift',
    ...fields,
  });
}

export function submitReport(user, fields) {
  return getSuccessBody(postReport(user, fields));
}

export async function listSummaries(user, query) {
  const { items } = await getSuccessBody(user.get('/daily-reports', query));
  return items.map((report) => report.summary);
}
