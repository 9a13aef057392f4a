import { getVisitIdentity, summarizeWatchlistHits } from '@gatebook/domain/watchlist';

import { createWatchlistRefusal } from '../api/watchlist';
import { watchlistMatchCollection } from '../caching/watchlistQueries';

// An admission has no action of its own: it is the `watchlistAdmission` of its check-in.

export const watchlistActionTypes = {
  'watchlist.turnAway': {
    collection: watchlistMatchCollection,
    createsRecord: true,
    sendAction: (client, { recordId, siteId, payload }, options) =>
      createWatchlistRefusal(client, { ...payload.body, id: recordId, siteId }, options),
    applyAction(match, { recordId, siteId, userId, userName, payload }) {
      if (match) return match;
      const { visitor, visitId, plate, occurredAt, hits } = payload.body;
      return {
        id: recordId,
        siteId,
        visitorId: visitor.id,
        visitorName: visitor.fullName,
        visitId,
        guardId: userId,
        guardName: userName,
        occurredAt,
        outcome: 'turned_away',
        isFlagged: false,
        ...summarizeWatchlistHits(hits, { plate }),
      };
    },
    describeAction: ({ payload }) => ({ title: `Turned away: ${payload.body.visitor.fullName}` }),
  },
};

/** @param arrival A booking, or a walk-in's `visitor` and `vehicle`. */
export function buildDenyEntryAction(matchId, arrival, { hits, occurredAt }) {
  const { id, fullName, phone, email, company } = arrival.visitor;
  const { plate } = summarizeWatchlistHits(hits, getVisitIdentity(arrival));
  const visitor = { id, fullName, phone, email, company };
  return {
    type: 'watchlist.turnAway',
    recordId: matchId,
    payload: { body: { visitor, visitId: arrival.id, plate, occurredAt, hits } },
  };
}

/** The bodies of the site's queued denials, whose visitors the server may not have. */
export function listUnsentDenials(actions, siteId) {
  return actions
    .filter((action) => action.type === 'watchlist.turnAway' && action.siteId === siteId)
    .map((action) => action.payload.body);
}
