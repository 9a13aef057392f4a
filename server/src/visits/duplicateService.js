import { createArrivalComparator } from '@gatebook/domain/duplicateVisitors';
import { pickFields } from '@gatebook/domain/edits';
import { isWalkIn } from '@gatebook/domain/visits';

import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { isSamePhoneNumber } from '../phoneNumbers.js';
import { flagRecord } from '../review/service.js';
import { lockVisitors, mergeVisitorRecords } from '../visitors/mergeService.js';
import * as queries from './duplicateQueries.js';
import { deleteVisitRow, findVisit, lockVisit } from './queries.js';
import { insertMergedCheckIn, selectOnSiteVisits } from './stayQueries.js';
import { recordVisitAudit, saveNewVisit, saveVisitChanges } from './writeSteps.js';

const DETAIL_FIELDS = ['hostName', 'hostId', 'purpose', 'destination', 'vehicle'];
// Two check-ins that are further apart are two stays, of which the first lacks its check-out.
const MAX_CHECK_IN_INTERVAL_MS = 12 * 60 * 60_000;

const compareArrivals = createArrivalComparator(isSamePhoneNumber);

/** Keeps the visitor who was created first. Returns false when either has been erased. */
async function mergeVisitorPair(db, user, visitorIds) {
  const visitors = await lockVisitors(db, visitorIds);
  const [visitor, duplicate] = visitors.toSorted(
    (first, second) => first.createdAt - second.createdAt
  );
  if (visitor.id === duplicate.id) return true;
  if (visitor.erasedAt || duplicate.erasedAt) return false;
  await mergeVisitorRecords(db, user, visitor, duplicate);
  return true;
}

/**
 * Returns `{stay, flags}`. `stay` is another visit that records the same stay as `arrival`, and the
 * two then have one visitor. `flags` are for an arrival that only resembles someone on site.
 */
export async function linkDuplicateStay(db, user, arrival) {
  const stays = await queries.selectCandidateStays(db, arrival);
  // Namesakes who each have a booking or a pass are two people, even with their crew's one phone.
  const candidates = stays.filter((other) => isWalkIn(arrival) || isWalkIn(other));
  const match = candidates.find((other) => compareArrivals(arrival, other) === 'same');
  if (match && (await mergeVisitorPair(db, user, [match.visitor.id, arrival.visitor.id]))) {
    return { stay: await lockVisit(db, match.id), flags: [] };
  }
  const hasSimilarStay = candidates.some(
    (other) => other.status === 'on_site' && compareArrivals(arrival, other) === 'similar'
  );
  return { flags: hasSimilarStay ? ['possible_duplicate'] : [] };
}

/** The `walkIn` of a merged check-in, from which `restoreWalkIn` makes a visit again. */
export function describeMergedWalkIn(walkIn, stay) {
  const addsVehicle = Boolean(walkIn.vehicle) && !stay.vehicle;
  return { ...pickFields(walkIn, ['id', ...DETAIL_FIELDS]), addsVehicle };
}

/** Replaces the stored `walkIn` with an alias of the visit `stayId`. */
async function mergeStoredWalkIn(db, user, stayId, { visitor, ...walkIn }) {
  const { checkInAt, checkInBy } = walkIn;
  const stay = await findVisit(db, stayId);
  await insertMergedCheckIn(db, stayId, {
    checkInAt,
    checkInBy,
    walkIn: describeMergedWalkIn(walkIn, stay),
  });
  await queries.moveVisitRecords(db, walkIn.id, stayId);
  const feeCollectionIds = await queries.moveFeeCollections(db, walkIn, stayId);
  logRecordChanges(db, stay.siteId, 'fee-collections', feeCollectionIds);
  await queries.addVisitAliases(db, stayId, [walkIn.id, ...walkIn.aliasIds]);
  await deleteVisitRow(db, walkIn.id);
  await recordVisitAudit(db, user, {
    action: 'delete',
    oldValues: walkIn,
    reason: 'Merged with another check-in of the same stay',
  });
  await saveVisitChanges(db, user, {
    action: 'merge',
    visit: stay,
    changes: {
      vehicle: stay.vehicle ?? walkIn.vehicle,
      observedAt: checkInAt,
      observedDetails: pickFields(walkIn, ['checkInBy', ...DETAIL_FIELDS]),
    },
    flags: walkIn.flags,
  });
}

/** Merges the locked visitor's on-site walk-ins into their booking or pass entry, or else the first. */
export async function mergeOnSiteWalkIns(db, user, visitorId) {
  const visits = await selectOnSiteVisits(db, visitorId);
  const keptVisits = visits.filter((visit) => !isWalkIn(visit));
  for (const walkIn of visits.filter(isWalkIn)) {
    const stay = keptVisits.find(
      ({ checkInAt }) => Math.abs(checkInAt - walkIn.checkInAt) <= MAX_CHECK_IN_INTERVAL_MS
    );
    if (stay) await mergeStoredWalkIn(db, user, stay.id, walkIn);
    else keptVisits.push(walkIn);
  }
}

/**
 * For the new check-in of a booking or a pass, whose visitor another gate can have registered as a
 * walk-in. A walk-in that has ended keeps its times and fee, so a supervisor decides about that one.
 */
export async function mergeDuplicateWalkIns(db, user, visit) {
  const { stay, flags } = await linkDuplicateStay(db, user, visit);
  if (stay) await mergeOnSiteWalkIns(db, user, stay.visitorId);
  const hasEnded = stay?.status === 'completed';
  await flagRecord(db, user, 'visit', visit.id, {
    flags: hasEnded ? ['possible_duplicate'] : flags,
  });
}

/** Undoes the merge of `walkIn` into the visit `stayId`, and returns its own on-site visit. */
export async function restoreWalkIn(db, user, stayId, { walkIn, ...checkIn }) {
  const { addsVehicle, ...details } = walkIn;
  await queries.removeVisitAlias(db, stayId, walkIn.id);
  const stay = await findVisit(db, stayId);
  const { siteId, visitor, visitorId } = stay;
  const hasUnchargedAddedVehicle =
    addsVehicle && stay.vehicle?.plate === walkIn.vehicle.plate && !stay.parkingFeeMinor;
  await saveVisitChanges(db, user, {
    action: 'separate',
    visit: stay,
    changes: { observedAt: checkIn.checkInAt, ...(hasUnchargedAddedVehicle && { vehicle: null }) },
  });
  return saveNewVisit(db, user, {
    ...details,
    ...checkIn,
    siteId,
    visitor,
    visitorId,
    status: 'on_site',
  });
}
