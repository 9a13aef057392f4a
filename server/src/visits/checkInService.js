import { listChangedPaths, pickFields } from '@gatebook/domain/edits';
import { redactErasedFields, redactErasedPurpose } from '@gatebook/domain/erasure';
import { assessDeviceTime } from '@gatebook/domain/time';
import { isSameStay } from '@gatebook/domain/visits';

import { ApiError } from '../http/errors.js';
import { lockOrCreateVisitor, lockSiteVisitor } from '../visitors/service.js';
import { recordAdmission } from '../watchlist/matchService.js';
import { screenEditedVisit } from '../watchlist/rescreening.js';
import { applyReceivedCheckOut } from './checkOutService.js';
import { addVisitAliases } from './duplicateQueries.js';
import {
  describeMergedWalkIn,
  linkDuplicateStay,
  mergeDuplicateWalkIns,
} from './duplicateService.js';
import { findCurrentVisitId } from './queries.js';
import { insertMergedCheckIn, selectRelatedVisits } from './stayQueries.js';
import { flagReplacedVisitor } from './visitorReplacement.js';
import {
  buildBookingArrival,
  findDeletedGateNote,
  flagReplacedEdit,
  lockSiteVisit,
  requireTransition,
  saveNewVisit,
  saveVisitChanges,
} from './writeSteps.js';

export async function checkInVisit(db, user, id, checkIn) {
  const { checkInAt, watchlistAdmission, mergesDuplicates, expectedValues, ...fields } = checkIn;
  const visit = await lockSiteVisit(db, user, id);
  requireTransition(visit, 'on_site');
  const checkInTime = assessDeviceTime(checkInAt);
  const onSiteVisit = await saveVisitChanges(db, user, {
    action: 'check_in',
    visit,
    changes: { ...fields, status: 'on_site', checkInAt: checkInTime.at, checkInBy: user.id },
    flags: [
      ...checkInTime.flags,
      ...flagReplacedEdit(visit, { ...fields, expectedValues }),
      ...(await flagReplacedVisitor(db, visit, expectedValues?.visitorId)),
    ],
  });
  await recordAdmission(db, user, onSiteVisit, watchlistAdmission);
  await mergeDuplicateWalkIns(db, user, onSiteVisit, { mergesDuplicates });
}

function selectCheckInVisits(db, booking, visitor, checkInAt) {
  return selectRelatedVisits(db, {
    visitorId: visitor.id,
    bookingId: booking.id,
    observedAt: checkInAt,
  });
}

/** Returns the ID of the visit that already records the stay, or can, and otherwise `newVisitId`. */
export async function resolveDelayedVisitId(db, user, newVisitId, { siteId, booking, checkIn }) {
  // The visitor can be deleted together with the booking. An erased visitor's row always exists.
  const visitor = await lockOrCreateVisitor(db, user, { ...booking.visitor, siteId });
  const { at: checkInAt } = assessDeviceTime(checkIn.checkInAt);
  const visits = await selectCheckInVisits(db, booking, visitor, checkInAt);
  const visit = visits.find((other) => other.status === 'expected' || isSameStay(other, checkInAt));
  return visit?.id ?? newVisitId;
}

function pickChangedFields(record, fields) {
  return pickFields(fields, listChangedPaths(record, fields));
}

/** A check-in without `expectedValues` also has the fields that the guard left as they were. */
function pickTypedFields(booking, checkIn) {
  const { checkInAt, watchlistAdmission, mergesDuplicates, expectedValues, ...fields } = checkIn;
  return pickChangedFields({ ...booking, ...expectedValues }, fields);
}

/** Another gate has recorded the stay. Its values stay, and the audit log gets those that differ. */
export async function mergeCheckIn(db, user, visit, checkIn, fields, otherFlags = []) {
  const { checkInAt, watchlistAdmission, walkIn, recurringPassId } = checkIn;
  const { at, flags: clockFlags } = assessDeviceTime(checkInAt);
  const flags = [...clockFlags, ...otherFlags];
  // A check-out can still show that this check-in began a separate stay.
  if (visit.status === 'on_site' || ((walkIn || recurringPassId) && at < visit.checkInAt)) {
    await insertMergedCheckIn(db, visit.id, { checkInAt: at, checkInBy: user.id, walkIn });
  }
  const vehicle = visit.vehicle ?? fields.vehicle;
  const observedDetails = pickChangedFields(
    { ...visit, vehicle },
    redactErasedPurpose(visit.visitor, fields, visit)
  );
  const isMismatch = Object.keys(observedDetails).length > 0;
  const mergedVisit = await saveVisitChanges(db, user, {
    action: 'repeat_check_in',
    visit,
    changes: { vehicle, observedAt: at, ...(isMismatch && { observedDetails }) },
    flags: isMismatch ? [...flags, 'check_in_mismatch'] : flags,
  });
  // The first gate's match, if any, covers everything but a new plate or this guard's decision.
  if (watchlistAdmission || visit.watchlistMatch?.outcome !== 'admitted') {
    await recordAdmission(db, user, { ...mergedVisit, ...fields }, watchlistAdmission);
  } else {
    await screenEditedVisit(db, user, visit);
  }
}

async function mergeWalkIn(db, user, stay, { walkIn, watchlistAdmission, flags }) {
  const { id, checkInAt, hostName, purpose, destination, vehicle } = walkIn;
  await addVisitAliases(db, stay.id, [id]);
  const checkIn = { checkInAt, watchlistAdmission, walkIn: describeMergedWalkIn(walkIn, stay) };
  const fields = { hostName, purpose, destination, ...(vehicle && { vehicle }) };
  await mergeCheckIn(db, user, stay, checkIn, fields, flags);
}

/** The walk-in's ID can become an alias of another gate's visit. */
export async function saveWalkIn(
  db,
  user,
  walkIn,
  { watchlistAdmission, mergesDuplicates, flags }
) {
  if (await findCurrentVisitId(db, walkIn.id)) throw new ApiError('duplicate_id');
  const duplicate = await linkDuplicateStay(db, user, walkIn, mergesDuplicates);
  if (duplicate.stay) {
    await mergeWalkIn(db, user, duplicate.stay, { walkIn, watchlistAdmission, flags });
    return;
  }
  await saveNewVisit(db, user, walkIn, [...flags, ...duplicate.flags]);
  await recordAdmission(db, user, walkIn, watchlistAdmission);
}

function flagMissingBooking(storedBooking) {
  if (!storedBooking) return ['booking_deleted'];
  return storedBooking.status === 'cancelled' ? ['booking_cancelled'] : [];
}

/** Records an arrival whose check-in was rejected, because the booking had changed meanwhile. */
export async function recordDelayedCheckIn(db, user, id, { siteId, booking, checkIn }) {
  const visitor = await lockSiteVisitor(db, siteId, booking.visitor.id);
  const checkInTime = assessDeviceTime(checkIn.checkInAt);
  const visits = await selectCheckInVisits(db, booking, visitor, checkInTime.at);
  const fields = redactErasedFields(visitor, pickTypedFields(booking, checkIn));
  const existingVisit = visits.find((visit) => visit.id === id);
  if (existingVisit?.status === 'expected') return checkInVisit(db, user, id, checkIn);
  if (existingVisit) return mergeCheckIn(db, user, existingVisit, checkIn, fields);

  const storedBooking = visits.find((visit) => visit.id === booking.id);
  const gateNote = storedBooking
    ? storedBooking.gateNote
    : await findDeletedGateNote(db, 'visit', booking.id, [visitor.id, booking.visitor.id]);
  const details = { ...booking, ...storedBooking, ...fields, gateNote, siteId, visitor };
  const arrival = buildBookingArrival(redactErasedPurpose(visitor, details, storedBooking), {
    id,
    checkInAt: checkInTime.at,
    checkInBy: user.id,
  });
  const flags = [...checkInTime.flags, ...flagMissingBooking(storedBooking)];
  const visit = await saveNewVisit(db, user, arrival, flags);
  await recordAdmission(db, user, visit, checkIn.watchlistAdmission);
  await mergeDuplicateWalkIns(db, user, visit, checkIn);
  return applyReceivedCheckOut(db, visit, visits);
}
