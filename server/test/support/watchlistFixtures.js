import { getSuccessBody } from './fixtures.js';
import { buildVisitor } from './visitFixtures.js';

export function buildWatchlistEntry(supervisor, fields) {
  return {
    siteId: supervisor.siteIds[0],
    fullName: 'Díaz, Noemí',
    reason: 'Trespass notice',
    ...fields,
  };
}

export function createWatchlistEntry(supervisor, fields) {
  return getSuccessBody(
    supervisor.post('/watchlist-entries', buildWatchlistEntry(supervisor, fields))
  );
}

/** Returns the element of `hits` that a device sends when `entry` matches by fullName. */
export function buildNameHit(entry) {
  return { entryId: entry.id, reason: entry.reason, matchedFields: ['fullName'] };
}

export function buildPossibleHit(entry) {
  return { ...buildNameHit(entry), isNameInexact: true };
}

export function buildDenial(entry, fields) {
  return {
    siteId: entry.siteId,
    visitor: buildVisitor('noemi diaz'),
    hits: [buildNameHit(entry)],
    ...fields,
  };
}

export function createDenial(guard, entry, fields) {
  return getSuccessBody(guard.post('/watchlist-matches', buildDenial(entry, fields)));
}
