import { assessDeviceTime } from '@gatebook/domain/time';
import {
  findWatchlistHits,
  getVisitIdentity,
  summarizeWatchlistHits,
} from '@gatebook/domain/watchlist';
import { randomUUID } from 'node:crypto';

import { raiseAlert } from '../alerts/service.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { flagRecord } from '../review/service.js';
import { createVisitorIfAbsent, lockSiteVisitor } from '../visitors/service.js';
import { selectCandidateEntries } from './entryQueries.js';
import { findMatch, insertMatch, isVisitOfVisitor } from './matchQueries.js';

function subtractHits(hits, otherHits) {
  return hits.filter((hit) => otherHits.every((other) => other.entryId !== hit.entryId));
}

/**
 * `hits` are the server's own, plus those that only the device reported: their entries were edited
 * or deleted after the guard saw them.
 */
async function reconcileHits(db, { visitor, identity, occurredAt, reportedHits }) {
  const entries = visitor.erasedAt
    ? []
    : await selectCandidateEntries(db, visitor.siteId, identity);
  const serverHits = findWatchlistHits(entries, identity, occurredAt);
  return {
    hits: [...serverHits, ...subtractHits(reportedHits, serverHits)],
    hasUnreportedHit: subtractHits(serverHits, reportedHits).length > 0,
  };
}

/** Neither an audit row nor an erased visitor's match holds the fields that can identify a person. */
async function saveMatch(db, user, visitor, fields) {
  const match = { ...fields, siteId: visitor.siteId, visitorId: visitor.id, guardId: user.id };
  const { plate, entryReasons, admissionReason, ...redactedMatch } = match;
  await insertMatch(db, visitor.erasedAt ? redactedMatch : match);
  if (match.visitId) logRecordChanges(db, match.siteId, 'visits', [match.visitId]);
  await recordAudit(db, user, {
    recordType: 'watchlist_match',
    action: 'create',
    newValues: redactedMatch,
  });
}

/** A denial never changes a stored visitor, whose record may be newer than the device's copy. */
async function lockOrCreateVisitor(db, user, visitor) {
  await createVisitorIfAbsent(db, user, visitor);
  return lockSiteVisitor(db, visitor.siteId, visitor.id);
}

export async function getMatch(db, user, id) {
  return requireSiteRecord(user, await findMatch(db, id));
}

/**
 * Records the match of a walk-in or check-in, if it has one. It never rejects the visit, because
 * the visitor is already inside.
 *
 * @param {{reason: string, hits: object[]}} [admission] Absent when the device found no match.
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

  const matchId = randomUUID();
  await saveMatch(db, user, visitor, {
    id: matchId,
    visitId: visit.id,
    occurredAt,
    outcome: 'admitted',
    isFlagged: hasUnreportedHit,
    admissionReason: admission?.reason,
    ...summarizeWatchlistHits(hits, identity),
  });
  await raiseAlert(db, user, {
    siteId: visitor.siteId,
    type: 'watchlist_admission',
    causeId: matchId,
    raisedAt: occurredAt,
  });
}

export async function recordDenial(db, user, id, denial) {
  const { siteId, plate, hits: reportedHits } = denial;
  const denialTime = assessDeviceTime(denial.occurredAt);
  const occurredAt = denialTime.at;
  const visitor = await lockOrCreateVisitor(db, user, {
    id: randomUUID(),
    ...denial.visitor,
    siteId,
  });
  const identity = { ...denial.visitor, plate };
  const { hits } = await reconcileHits(db, { visitor, identity, occurredAt, reportedHits });
  // The booking may have been deleted while the device was offline.
  const hasBooking = await isVisitOfVisitor(db, denial.visitId, visitor.id);

  await saveMatch(db, user, visitor, {
    id,
    visitId: hasBooking ? denial.visitId : null,
    occurredAt,
    outcome: 'turned_away',
    isFlagged: false,
    ...summarizeWatchlistHits(hits, identity),
  });
  await flagRecord(db, user, 'watchlist_match', id, denialTime);
}
