import { createArrivalComparator } from '@gatebook/domain/duplicateVisitors';
import { pickFields } from '@gatebook/domain/edits';
import { HOUR_MS, MAX_CLOCK_DIFFERENCE_MS } from '@gatebook/domain/time';
import { isSameStay, isWalkIn } from '@gatebook/domain/visits';

import { isSamePhoneNumber } from '../phoneNumbers.js';
import { flagRecord } from '../review/service.js';
import { lockVisitors, mergeVisitorRecords } from '../visitors/mergeService.js';
import { enqueueAliasCheckOut } from './accessEvents.js';
import * as queries from './duplicateQueries.js';
import { moveFeeCollections } from './feeReconciliation.js';
import { deleteVisitRow, findVisit, lockVisit } from './queries.js';
import { insertMergedCheckIn, selectOnSiteVisitsByVisitor } from './stayQueries.js';
import { recordVisitAudit, saveNewVisit, saveVisitChanges } from './writeSteps.js';

const DETAIL_FIELDS = ['hostName', 'hostId', 'purpose', 'destination', 'vehicle'];
const COMPLETED_STAY_FIELDS = [
  'status',
  'checkInAt',
  'checkInBy',
  'checkOutAt',
  'checkOutBy',
  'parkingFeeMinor',
  'parkingCurrency',
  'parkingRuleVersionId',
  'quotedFeeMinor',
  'quotedCurrency',
  'fixedFeeMinor',
];
// Two check-ins that are further apart are two stays, of which the first lacks its check-out.
const MAX_CHECK_IN_INTERVAL_MS = 12 * HOUR_MS;

const compareArrivals = createArrivalComparator(isSamePhoneNumber);

function hasCloseCheckIns(first, second) {
  return Math.abs(first.checkInAt - second.checkInAt) <= MAX_CHECK_IN_INTERVAL_MS;
}

/** Visitors who each have a booking or a pass are distinct, even with equal names and phones. */
function filterMergeableStays(stays, arrival) {
  return stays.filter((other) => isWalkIn(arrival) || isWalkIn(other));
}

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

/** The stays that are, or with `mergesDuplicates` also resemble, that of `arrival`. */
async function listDuplicateStays(db, arrival, mergesDuplicates) {
  if (mergesDuplicates) {
    const stays = await queries.selectCandidateStays(db, arrival);
    return stays.filter((other) => compareArrivals(arrival, other) !== 'different');
  }
  const stays = await queries.selectStaysByName(db, arrival);
  return stays.filter((other) => compareArrivals(arrival, other) === 'same');
}

/**
 * A client that omits `mergesDuplicates` has not asked its user about a visit that they can see, and
 * has not corrected its clock. A wrong merge would leave someone off the roll call.
 */
function canMergeStay(arrival, other, mergesDuplicates) {
  if (compareArrivals(arrival, other) !== 'same') return false;
  if (mergesDuplicates) return true;
  const canBeOtherPerson =
    other.visitor.id !== arrival.visitor.id && other.checkInBy === arrival.checkInBy;
  const canBeLaterStay =
    other.status === 'completed' && other.checkOutAt - arrival.checkInAt <= MAX_CLOCK_DIFFERENCE_MS;
  return hasCloseCheckIns(arrival, other) && !canBeOtherPerson && !canBeLaterStay;
}

/**
 * Returns `{stay, flags}`. `stay` is another visit that records the same stay as `arrival`, and the
 * two then have one visitor. `flags` are for an arrival that only resembles someone on site.
 *
 * @param {boolean} [mergesDuplicates] The request's field.
 */
export async function linkDuplicateStay(db, user, arrival, mergesDuplicates) {
  if (mergesDuplicates === false) return { flags: [] };
  const stays = await listDuplicateStays(db, arrival, mergesDuplicates);
  const candidates = filterMergeableStays(stays, arrival);
  const match = candidates.find((other) => canMergeStay(arrival, other, mergesDuplicates));
  if (match && (await mergeVisitorPair(db, user, [match.visitor.id, arrival.visitor.id]))) {
    const stay = await lockVisit(db, match.id);
    // A check-out can end the stay before the lock is granted.
    return stay && isSameStay(stay, arrival.checkInAt) ? { stay, flags: [] } : { flags: [] };
  }
  const isAnyOnSite = candidates.some((other) => other.status === 'on_site');
  return { flags: isAnyOnSite ? ['possible_duplicate'] : [] };
}

/** The `walkIn` of a merged check-in, from which `restoreWalkIn` makes a visit again. */
export function describeMergedWalkIn(walkIn, stay) {
  const addsVehicle = Boolean(walkIn.vehicle) && !stay.vehicle;
  return { ...pickFields(walkIn, ['id', ...DETAIL_FIELDS]), addsVehicle };
}

/** Deletes the stored `walkIn`, and gives its ID and its records to the visit `stayId`. */
async function replaceWithAlias(db, user, stayId, { visitor, ...walkIn }) {
  await queries.moveVisitRecords(db, walkIn.id, stayId);
  await moveFeeCollections(db, walkIn, stayId);
  await queries.addVisitAliases(db, stayId, [walkIn.id, ...walkIn.aliasIds]);
  await deleteVisitRow(db, walkIn.id);
  await recordVisitAudit(db, user, {
    action: 'delete',
    oldValues: walkIn,
    reason: 'Merged with another check-in of the same stay',
  });
}

async function mergeOnSiteWalkIn(db, user, stayId, walkIn) {
  const { checkInAt, checkInBy } = walkIn;
  const stay = await findVisit(db, stayId);
  const hasCheckInEvent = walkIn.accessControlStatus !== 'not_configured';
  await insertMergedCheckIn(db, stayId, {
    checkInAt,
    checkInBy,
    walkIn: { ...describeMergedWalkIn(walkIn, stay), hasCheckInEvent },
  });
  await replaceWithAlias(db, user, stayId, walkIn);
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

/** Completes the visit `stayId` with the times and the fee of `walkIn`, which may have been paid. */
async function mergeCompletedWalkIn(db, user, stayId, walkIn) {
  const stay = await findVisit(db, stayId);
  // A check-out can still show that the earlier check-in began a separate stay.
  if (stay.checkInAt < walkIn.checkInAt) await insertMergedCheckIn(db, stayId, stay);
  await saveVisitChanges(db, user, {
    action: 'merge',
    visit: stay,
    changes: {
      ...pickFields(walkIn, COMPLETED_STAY_FIELDS),
      vehicle: walkIn.vehicle ?? stay.vehicle,
      observedDetails: pickFields(walkIn, DETAIL_FIELDS),
    },
    flags: walkIn.flags,
  });
  await queries.copyLatestCorrection(db, walkIn.id, stayId);
  await replaceWithAlias(db, user, stayId, walkIn);
  // The retries of the walk-in's own check-out event end with its deletion.
  if (['pending', 'failed'].includes(walkIn.accessControlStatus)) {
    await enqueueAliasCheckOut(db, stayId, walkIn.id);
  }
}

/** Merges the locked visitor's on-site walk-ins into their booking or pass entry, or else the first. */
export async function mergeOnSiteWalkIns(db, user, visitorId) {
  const visits = await selectOnSiteVisitsByVisitor(db, visitorId);
  const keptVisits = visits.filter((visit) => !isWalkIn(visit));
  for (const walkIn of visits.filter(isWalkIn)) {
    const stay = keptVisits.find((other) => hasCloseCheckIns(walkIn, other));
    if (stay) await mergeOnSiteWalkIn(db, user, stay.id, walkIn);
    else keptVisits.push(walkIn);
  }
}

/** For the new check-in of a booking or a pass, whose visitor can also be registered as a walk-in. */
export async function mergeDuplicateWalkIns(db, user, visit, { mergesDuplicates }) {
  const { stay, flags } = await linkDuplicateStay(db, user, visit, mergesDuplicates);
  if (!stay) return flagRecord(db, user, 'visit', visit.id, { flags });
  if (stay.status === 'completed') return mergeCompletedWalkIn(db, user, visit.id, stay);
  if (!hasCloseCheckIns(visit, stay)) {
    await flagRecord(db, user, 'visit', visit.id, { flags: ['possible_duplicate'] });
  }
  return mergeOnSiteWalkIns(db, user, stay.visitorId);
}

/** Undoes the merge of `walkIn` into the visit `stayId`, and returns its own on-site visit. */
export async function restoreWalkIn(db, user, stayId, { walkIn, ...checkIn }) {
  const { addsVehicle, hasCheckInEvent, ...details } = walkIn;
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
