import { MINUTES_PER_DAY } from '@gatebook/domain/time';

import { addMinutesToNow } from './time.js';
import { buildWalkIn } from './visitBuilders.js';

export function buildWatchlistEntry(site, fields) {
  return { siteId: site.id, fullName: 'Díaz, Noemí', reason: 'Trespass notice', ...fields };
}

/** The hit that a device reports after it matched `field` of `entry`. */
export function buildWatchlistHit(entry, field = 'fullName') {
  return { entryId: entry.id, reason: entry.reason, matchedFields: [field] };
}

export async function seedWatchlist({ site, guard, supervisor }) {
  const createEntry = (fields) =>
    supervisor.post('/watchlist-entries', buildWatchlistEntry(site, fields));
  const personEntry = await createEntry({ fullName: 'Victor Crane', phone: '+60 17-555 0199' });
  const vehicleEntry = await createEntry({
    fullName: null,
    plate: 'BKT 7730',
    reason: 'Damaged the loading dock barrier',
    expiresAt: addMinutesToNow(30 * MINUTES_PER_DAY),
  });

  await guard.post('/watchlist-matches', {
    siteId: site.id,
    visitor: { fullName: 'Victor Crane' },
    occurredAt: addMinutesToNow(-200),
    hits: [buildWatchlistHit(personEntry)],
  });
  await guard.post(
    '/visits',
    buildWalkIn(site, 'Farid Osman', {
      vehicle: { plate: 'BKT 7730', type: 'van' },
      checkInAt: addMinutesToNow(-35),
      watchlistAdmission: {
        reason: 'New driver, approved by the dock manager',
        hits: [buildWatchlistHit(vehicleEntry, 'plate')],
      },
    })
  );
}
