import { assessDeviceTime, clampEndTime, MAX_CLOCK_DIFFERENCE_MS } from '@gatebook/domain/time';
import { calculateCheckOut } from '@gatebook/domain/visits';
import { randomUUID } from 'node:crypto';

import { findParkingRuleVersion } from '../parkingRules/queries.js';
import { resolveParkingRule } from '../parkingRules/service.js';
import { enqueueAliasCheckOut } from './accessEvents.js';
import { isMergedVisit } from './duplicateQueries.js';
import { restoreWalkIn } from './duplicateService.js';
import {
  divideFeeCollections,
  flagUncollectedFee,
  reconcileFee,
  selectVisitFeeCollections,
} from './feeReconciliation.js';
import { findVisit } from './queries.js';
import {
  deleteMergedCheckIns,
  findRepeatedCheckOut,
  hasMergedCheckIn,
  insertMergedCheckIn,
  selectRelatedVisits,
} from './stayQueries.js';
import {
  buildBookingArrival,
  lockSiteVisit,
  requireTransition,
  saveNewVisit,
  saveVisitChanges,
} from './writeSteps.js';

function compareCheckIns(first, second) {
  return first.checkInAt - second.checkInAt;
}

/** Makes `checkIns`, which were merged with `visit`, a visit of their own. Returns its ID. */
async function openSeparateStay(db, user, visit, checkIns) {
  const [firstCheckIn, ...otherCheckIns] = checkIns.toSorted(compareCheckIns);
  const arrival = firstCheckIn.walkIn
    ? await restoreWalkIn(db, user, visit.id, firstCheckIn)
    : await saveNewVisit(
        db,
        user,
        buildBookingArrival(visit, { id: randomUUID(), ...firstCheckIn })
      );
  for (const checkIn of otherCheckIns) await insertMergedCheckIn(db, arrival.id, checkIn);
  await divideFeeCollections(db, user, visit.id, arrival);
  return arrival.id;
}

/** Returns the ID of the visit that records the stay of `visit`'s visitor at `observedAt`. */
export async function findStayId(db, visit, observedAt) {
  const { id, status, checkInAt } = visit;
  if (status === 'on_site') return id;
  if (observedAt < checkInAt && (await hasMergedCheckIn(db, id, observedAt))) return id;
  const visits = await selectRelatedVisits(db, {
    visitorId: visit.visitorId,
    bookingId: visit.bookingId ?? id,
    recurringPassId: visit.recurringPassId,
    observedAt,
  });
  return visits.findLast((other) => other.checkInAt && other.checkInAt <= observedAt)?.id ?? id;
}

/**
 * Returns the ID of the visit that a check-out of the locked `visit` at `checkOutAt` ends. One that
 * precedes the visit's own check-in can end an earlier stay that was merged with it.
 */
async function resolveEndedStayId(db, user, visit, checkOutAt) {
  const { id, status, aliasIds } = visit;
  if (status === 'on_site' && aliasIds.length === 0) return id;
  const { at } = assessDeviceTime(checkOutAt);
  const earlierCheckIns = at < visit.checkInAt ? await deleteMergedCheckIns(db, id, at) : [];
  if (earlierCheckIns.length > 0) return openSeparateStay(db, user, visit, earlierCheckIns);
  return findStayId(db, visit, at);
}

export async function resolveCheckOutVisitId(db, user, id, { isDelayed, checkOutAt }) {
  if (!isDelayed && !(await isMergedVisit(db, id))) return id;
  return resolveEndedStayId(db, user, await lockSiteVisit(db, user, id), checkOutAt);
}

function flagFeeMismatch({ quotedFeeMinor }, parkingFeeMinor) {
  return (quotedFeeMinor ?? parkingFeeMinor) === parkingFeeMinor ? [] : ['fee_mismatch'];
}

/** @param {?object} parkingRule The version that priced `visit`, which is usually the quoted one. */
async function buildQuote(db, visit, { quotedFeeMinor, parkingRuleVersionId }, parkingRule) {
  if (quotedFeeMinor === undefined) return {};
  if (!parkingRuleVersionId) return { quotedFeeMinor, quotedCurrency: null };
  const quotedRule =
    parkingRuleVersionId === parkingRule?.versionId
      ? parkingRule
      : await findParkingRuleVersion(db, visit.siteId, parkingRuleVersionId);
  return { quotedFeeMinor, quotedCurrency: quotedRule?.currency };
}

/** Another gate has recorded the departure. Its time and fee stay. */
async function mergeCheckOut(db, user, visit, checkOut) {
  const { at, flags: clockFlags } = assessDeviceTime(checkOut.checkOutAt);
  const { quotedFeeMinor, parkingRuleVersionId } = checkOut;
  const feeFlags = flagFeeMismatch(checkOut, visit.parkingFeeMinor);
  const isSameTime = Math.abs(at - visit.checkOutAt) <= MAX_CLOCK_DIFFERENCE_MS;
  await saveVisitChanges(db, user, {
    action: 'repeat_check_out',
    visit,
    changes: {
      observedAt: at,
      observedDetails: { quotedFeeMinor, parkingRuleVersionId },
      ...(feeFlags.length > 0 && (await buildQuote(db, visit, checkOut, visit.parkingRule))),
    },
    flags: [...clockFlags, ...feeFlags, ...(isSameTime ? [] : ['check_out_mismatch'])],
  });
}

/**
 * Two gates' check-ins were merged as one stay. A check-out between them shows that they were two.
 * Returns the check-ins of the stay that ends at `checkOutAt`, and those of the next one.
 */
async function separateCheckIns(db, visit, checkOutAt) {
  const ownCheckIn = { checkInAt: visit.checkInAt, checkInBy: visit.checkInBy };
  const checkIns = [ownCheckIn, ...(await deleteMergedCheckIns(db, visit.id))];
  checkIns.sort(compareCheckIns);
  const stayEndAt = clampEndTime(checkIns[0].checkInAt, checkOutAt);
  const laterCheckIns = checkIns.filter(({ checkInAt }) => checkInAt > stayEndAt);
  return {
    checkIn: laterCheckIns.includes(ownCheckIn) ? checkIns[0] : ownCheckIn,
    endedCheckIns: checkIns.filter(({ checkInAt }) => checkInAt <= stayEndAt),
    laterCheckIns,
  };
}

async function completeVisit(db, user, visit, checkOut) {
  requireTransition(visit, 'completed');
  const { at, flags: clockFlags } = assessDeviceTime(checkOut.checkOutAt);
  const { checkIn, endedCheckIns, laterCheckIns } = await separateCheckIns(db, visit, at);
  const parkingRule = await resolveParkingRule(db, visit, checkOut.parkingRuleVersionId);
  const changes = {
    ...checkIn,
    ...calculateCheckOut(checkIn, at, parkingRule),
    ...(await buildQuote(db, visit, checkOut, parkingRule)),
    status: 'completed',
    checkOutBy: user.id,
  };
  const feeCollections = await selectVisitFeeCollections(db, visit.siteId, visit.id);
  const completedVisit = await saveVisitChanges(db, user, {
    action: 'check_out',
    visit,
    changes,
    flags: [
      ...clockFlags,
      ...flagFeeMismatch(checkOut, changes.parkingFeeMinor),
      ...(await flagUncollectedFee(db, { ...visit, ...changes }, feeCollections)),
    ],
  });
  await reconcileFee(db, user, completedVisit, feeCollections);
  for (const { walkIn } of endedCheckIns) {
    if (walkIn?.hasCheckInEvent) await enqueueAliasCheckOut(db, visit.id, walkIn.id);
  }
  if (laterCheckIns.length > 0) await openSeparateStay(db, user, visit, laterCheckIns);
}

/** The new `visit`'s check-out can arrive first, as the second one of an earlier visit. */
export async function applyReceivedCheckOut(db, visit, earlierVisits) {
  const visitIds = earlierVisits.map(({ id }) => id);
  const checkOut = await findRepeatedCheckOut(db, visitIds, visit.checkInAt);
  if (!checkOut) return;
  const { checkOutBy, checkOutAt, quote } = checkOut;
  const storedVisit = await findVisit(db, visit.id);
  // A merge with a walk-in can have completed it.
  if (storedVisit.status !== 'on_site') return;
  await completeVisit(db, { id: checkOutBy }, storedVisit, { ...quote, checkOutAt });
}

export async function checkOutVisit(db, user, id, checkOut) {
  const visit = await lockSiteVisit(db, user, id);
  // Each gate of a merged visit checks out its own ID, and need not know of the merge.
  const canRepeat = checkOut.isDelayed || visit.aliasIds.length > 0;
  if (canRepeat && visit.status === 'completed') await mergeCheckOut(db, user, visit, checkOut);
  else await completeVisit(db, user, visit, checkOut);
}
