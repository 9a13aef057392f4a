import { MINUTES_PER_DAY } from '@gatebook/domain/time';
import { buildNotThisPersonAdmission } from '@gatebook/domain/watchlist';

import { recordCompletedVisit } from './completedVisit.js';
import { listSiteItems } from '../../localServer/apiSession.js';
import { addSiteNote } from '../siteLog.js';
import { buildWatchlistHit } from '../watchlist.js';

function recordPastVisit(staffedSite, daysAgo, fields) {
  const times = { checkInMinutesAgo: daysAgo * MINUTES_PER_DAY, stayMinutes: 45 };
  return recordCompletedVisit(staffedSite, fields, times);
}

async function seedMergedVisitor(staffedSite) {
  const { visitorId } = await recordPastVisit(staffedSite, 5, {
    visitor: { fullName: 'Peter Novak', phone: '+60 12-555 0161', company: 'Novak Glazing' },
  });
  const { visitorId: duplicateId } = await recordPastVisit(staffedSite, 2, {
    visitor: { fullName: 'Pete Novak', email: 'peter.novak@example.com' },
  });
  await staffedSite.supervisor.post(`/visitors/${visitorId}/merge`, { duplicateId });
}

/** Exports and erases a visitor, together with a site note that mentions them. */
async function seedErasedVisitor(staffedSite) {
  const { guard, admin } = staffedSite;
  const visitor = { fullName: 'Thandiwe Dlamini', phone: '+60 12-555 0162' };
  const { visitorId, checkOutAt } = await recordPastVisit(staffedSite, 3, { visitor });
  const noteText = `${visitor.fullName} left an umbrella at the desk.`;
  await addSiteNote(guard, noteText, { createdAt: checkOutAt });

  const path = `/visitors/${visitorId}`;
  const { mentions } = await admin.get(`${path}/erasure-preview`);
  const selection = { mentionIds: mentions.map(({ id }) => id) };
  await admin.post(`${path}/export`, selection);
  await admin.post(`${path}/erase`, selection);
}

async function seedDismissedMatch(staffedSite) {
  const entries = await listSiteItems(staffedSite.guard, '/watchlist-entries');
  const entry = entries.find(({ fullName }) => fullName === 'Victor Crane');
  const hit = { ...buildWatchlistHit(entry), isNameInexact: true };
  await recordPastVisit(staffedSite, 1, {
    visitor: { fullName: 'Viktor Crane', phone: '+60 12-555 0163' },
    watchlistAdmission: buildNotThisPersonAdmission([hit]),
  });
}

export async function seedVisitors(staffedSite) {
  await seedMergedVisitor(staffedSite);
  await seedErasedVisitor(staffedSite);
  await seedDismissedMatch(staffedSite);
}
