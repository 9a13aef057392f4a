import {
  createWatchlistMatcher,
  getVisitIdentity,
  isPossibleMatch,
  summarizeWatchlistHits,
} from '@gatebook/domain/watchlist';
import { randomUUID } from 'node:crypto';

import { raiseAlert } from '../alerts/service.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { clearRequestHashes } from '../http/idempotency.js';
import { isSamePhoneNumber } from '../phoneNumbers.js';
import { selectCandidateEntries } from './entryQueries.js';
import { findMatch, insertMatch, selectDismissedEntryIds } from './matchQueries.js';

export const findWatchlistHits = createWatchlistMatcher(isSamePhoneNumber);

function subtractHits(hits, otherHits) {
  return hits.filter((hit) => otherHits.every((other) => other.entryId !== hit.entryId));
}

/**
 * `hits` are the server's own, plus those that only the device reported: their entries were edited
 * or deleted after the guard saw them.
 */
export async function reconcileHits(db, { visitor, identity, occurredAt, reportedHits }) {
  const entries = visitor.erasedAt
    ? []
    : await selectCandidateEntries(db, visitor.siteId, identity);
  const serverHits = findWatchlistHits(entries, identity, occurredAt);
  return {
    hits: [...serverHits, ...subtractHits(reportedHits, serverHits)],
    hasUnreportedHit: subtractHits(serverHits, reportedHits).length > 0,
  };
}

/** An entry's `dismissedVisitorIds` derive from matches. Call this after the visitor gains one. */
export async function logDismissedEntries(db, visitor) {
  const entryIds = await selectDismissedEntryIds(db, visitor.id);
  if (entryIds.length > 0) logRecordChanges(db, visitor.siteId, 'watchlist-entries', entryIds);
}

/** Neither an audit row nor an erased visitor's match holds the fields that can identify a person. */
export async function saveMatch(db, user, visitor, fields) {
  const match = { ...fields, siteId: visitor.siteId, visitorId: visitor.id, guardId: user.id };
  const { plate, entryReasons, admissionReason, ...redactedMatch } = match;
  await insertMatch(db, visitor.erasedAt ? redactedMatch : match);
  if (visitor.erasedAt) await clearRequestHashes(db, [match.id]);
  if (match.visitId) logRecordChanges(db, match.siteId, 'visits', [match.visitId]);
  await logDismissedEntries(db, visitor);
  await recordAudit(db, user, {
    recordType: 'watchlist_match',
    action: 'create',
    newValues: redactedMatch,
  });
}

export async function getMatch(db, user, id) {
  return requireSiteRecord(user, await findMatch(db, id));
}

/**
 * Records the match of a walk-in or check-in, if it has one. It never rejects the visit, because
 * the visitor is already inside.
 *
 * @param {{reason: string, hits: object[], isNotThisPerson?: boolean}} [admission] Absent when the
 *   device found no match.
 */
export async function recordAdmission(db, user, visit, admission) {
  const { visitor, checkInAt: occurredAt } = visit;
  const identity = getVisitIdentity(visit);
  const { hits, hasUnreportedHit } = await reconcileHits(db, {
    visitor,
    identity,
    occurredAt,
    reportedHits: admission?.hits ?? [],
  });
  if (hits.length === 0) return;

  // The guard saw a possible match, but the entry has since been edited to match exactly.
  const hasDismissedExactHit = Boolean(admission?.isNotThisPerson) && !hits.every(isPossibleMatch);
  const isFlagged = hasUnreportedHit || hasDismissedExactHit;
  const isDismissed = admission?.isNotThisPerson && !isFlagged;
  const matchId = randomUUID();
  await saveMatch(db, user, visitor, {
    id: matchId,
    visitId: visit.id,
    occurredAt,
    outcome: 'admitted',
    kind: isDismissed ? 'not_this_person' : 'arrival',
    isFlagged,
    admissionReason: admission?.reason,
    ...summarizeWatchlistHits(hits, identity),
  });
  if (isDismissed) return;
  await raiseAlert(db, user, {
    siteId: visitor.siteId,
    type: 'watchlist_admission',
    causeId: matchId,
    raisedAt: occurredAt,
  });
}
