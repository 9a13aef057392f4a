import {
  filterEditedHits,
  getVisitIdentity,
  createWatchlistIndex,
  isPossibleMatch,
  summarizeWatchlistHits,
} from '@gatebook/domain/watchlist';
import { randomUUID } from 'node:crypto';

import { raiseAlert } from '../alerts/service.js';
import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { enqueueJob } from '../jobs/queue.js';
import { selectCandidateEntries, selectEntriesByIds } from './entryQueries.js';
import { findWatchlistHits, saveMatch } from './matchService.js';
import * as queries from './rescreeningQueries.js';

/** A possible match, dismissed or not, does not cover an exact hit on the same entry. */
function isRecordedHit(hit, admissions) {
  return admissions.some(
    (match) =>
      match.entryIds.includes(hit.entryId) && (isPossibleMatch(hit) || !isPossibleMatch(match))
  );
}

async function recordNewHits(db, user, { visit, hits, kind }) {
  if (hits.length === 0) return;
  const admissions = await queries.selectVisitAdmissions(db, visit.id);
  const newHits = hits.filter((hit) => !isRecordedHit(hit, admissions));
  if (newHits.length === 0) return;

  const matchId = randomUUID();
  await saveMatch(db, user, visit.visitor, {
    id: matchId,
    visitId: visit.id,
    occurredAt: new Date(),
    outcome: 'admitted',
    kind,
    isFlagged: true,
    ...summarizeWatchlistHits(newHits, getVisitIdentity(visit)),
  });
  if (visit.status !== 'on_site') return;
  const { siteId } = visit.visitor;
  await raiseAlert(db, user, { siteId, type: 'watchlist_on_site', causeId: matchId });
}

/**
 * Screens the names, contacts and plates that a saved edit changed: on the visitor's visits on site,
 * and on the edited visit if it has a check-in. A booking is screened at its check-in. The caller
 * holds the visitor's lock.
 *
 * @param {{visitor: object, id?: string, vehicle?: ?object}} oldVisit The values before the edit.
 *   The edit of a visitor has only `visitor`.
 */
export async function screenEditedVisit(db, user, oldVisit) {
  for (const visit of await queries.selectEditedVisits(db, oldVisit.visitor.id, oldVisit.id)) {
    const identity = getVisitIdentity(visit);
    const { vehicle } = visit.id === oldVisit.id ? oldVisit : visit;
    const oldIdentity = getVisitIdentity({ visitor: oldVisit.visitor, vehicle });
    const entries = await selectCandidateEntries(db, visit.visitor.siteId, identity);
    const allHits = findWatchlistHits(entries, identity, new Date());
    const hits = filterEditedHits(allHits, oldIdentity, identity);
    await recordNewHits(db, user, { visit, hits, kind: 'matched_after_edit' });
  }
}

async function recordOnSiteHits(db, user, siteId, entries) {
  const { findCandidates } = createWatchlistIndex(entries);
  function findHits(visit) {
    const identity = getVisitIdentity(visit);
    return findWatchlistHits(findCandidates(identity), identity, new Date());
  }

  const onSiteVisits = await queries.selectOnSiteVisits(db, siteId);
  const visitorIds = onSiteVisits
    .filter((visit) => findHits(visit).length > 0)
    .map((visit) => visit.visitor.id);
  if (visitorIds.length === 0) return;

  // A visitor can be edited, erased or checked out before the lock is granted.
  await queries.lockVisitorRows(db, visitorIds);
  for (const visit of await queries.selectOnSiteVisits(db, siteId, visitorIds)) {
    await recordNewHits(db, user, { visit, hits: findHits(visit), kind: 'listed_on_site' });
  }
}

async function repeatScreening({ db: pool }, { data: { siteId, userId, entryIds } }) {
  await runWriteTransaction(pool, async (db) => {
    const entries = await selectEntriesByIds(db, siteId, entryIds);
    await recordOnSiteHits(db, { id: userId }, siteId, entries);
  });
}

/**
 * The transactions of an entry and of a check-in or edit can overlap, so that neither sees the
 * other. This job screens again once both have committed, which costs a check-in no lock.
 *
 * @type {import('../jobs/queue.js').JobType}
 */
export const repeatedScreeningJob = {
  name: 'watchlist_screening',
  pollIntervalMs: 10_000,
  options: { startAfter: 15, retryLimit: 10, retryDelay: 30 },
  runJob: repeatScreening,
};

/** Screens everyone on site against `entries`, which are new or edited, and can be thousands. */
export async function screenPeopleOnSite(db, user, siteId, entries) {
  await recordOnSiteHits(db, user, siteId, entries);
  const entryIds = entries.map(({ id }) => id);
  await enqueueJob(db, repeatedScreeningJob, { siteId, userId: user.id, entryIds });
}
