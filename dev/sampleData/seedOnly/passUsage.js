import { listSiteItems } from '../../localServer/apiSession.js';
import { getSiteDate } from '../dailyReports.js';
import { buildPassEntry, buildRecurringPass } from '../recurringPasses.js';
import { addMinutesToNow } from '../time.js';

/** Checks a member of the sample group in, and adds a revoked and an expired pass. */
export async function seedPassUsage({ site, guard, supervisor }) {
  const passes = await listSiteItems(guard, '/recurring-passes');
  const memberPass = passes.find(({ visitor }) => visitor.fullName === 'Ana Costa');
  await guard.post('/visits', buildPassEntry(memberPass, { checkInAt: addMinutesToNow(-65) }));

  const createPass = (fullName, fields) =>
    supervisor.post('/recurring-passes', buildRecurringPass(site, fullName, fields));
  const { id } = await createPass('Emeka Obi');
  await supervisor.post(`/recurring-passes/${id}/revoke`);
  await createPass('Freya Holm', {
    firstDate: getSiteDate(site, -14),
    lastDate: getSiteDate(site, -3),
  });
}
