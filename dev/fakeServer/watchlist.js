import {
  findWatchlistHits,
  getVisitIdentity,
  summarizeWatchlistHits,
} from '@gatebook/domain/watchlist';
import { randomUUID } from 'node:crypto';

import { addCollectionRoutes } from './collection.js';

function buildMatch(user, { visitor, plate, hits, ...fields }) {
  return {
    ...fields,
    ...summarizeWatchlistHits(hits, { plate }),
    visitorId: visitor.id,
    visitorName: visitor.fullName,
    guardId: user.id,
    guardName: user.displayName,
  };
}

/** Stores the match of a walk-in or check-in, and returns the visit's `watchlistMatch`. */
export function recordAdmission(tables, visit, { body: { watchlistAdmission }, user }) {
  const { id: visitId, siteId, visitor, checkInAt: occurredAt } = visit;
  const entries = [...tables.watchlistEntries.values()].filter((entry) => entry.siteId === siteId);
  const hits =
    watchlistAdmission?.hits ?? findWatchlistHits(entries, getVisitIdentity(visit), occurredAt);
  if (hits.length === 0) return null;

  const summary = { id: randomUUID(), outcome: 'admitted', isFlagged: !watchlistAdmission };
  const match = buildMatch(user, {
    ...summary,
    siteId,
    visitId,
    visitor,
    occurredAt,
    hits,
    plate: visit.vehicle?.plate,
    admissionReason: watchlistAdmission?.reason,
  });
  tables.watchlistMatches.set(match.id, match);
  return summary;
}

export function addWatchlistRoutes(app, tables) {
  Object.assign(tables, { watchlistEntries: new Map(), watchlistMatches: new Map() });

  addCollectionRoutes(app, '/watchlist-entries', tables.watchlistEntries, {
    writeRole: 'supervisor',
    buildRecord: ({ body }) => ({ ...body, createdAt: new Date().toISOString() }),
  });

  addCollectionRoutes(app, '/watchlist-matches', tables.watchlistMatches, {
    buildRecord: ({ body, user }) =>
      buildMatch(user, {
        occurredAt: new Date().toISOString(),
        ...body,
        outcome: 'turned_away',
        isFlagged: false,
      }),
  });
}
