import { assessDeviceTime } from '@gatebook/domain/time';
import { isSameStay } from '@gatebook/domain/visits';

import { createVisitorIfAbsent, lockSiteVisitor } from '../visitors/service.js';
import { recordAdmission } from '../watchlist/matchService.js';
import { insertMergedCheckIn, selectBookingVisits } from './stayQueries.js';
import {
  buildBookingArrival,
  flagReplacedEdit,
  lockSiteVisit,
  requireTransition,
  saveNewVisit,
  saveVisitChanges,
} from './writeSteps.js';

export async function checkInVisit(db, user, id, checkIn) {
  const { checkInAt, watchlistAdmission, expectedValues, ...fields } = checkIn;
  const visit = await lockSiteVisit(db, user, id);
  requireTransition(visit, 'on_site');
  const checkInTime = assessDeviceTime(checkInAt);
  const onSiteVisit = await saveVisitChanges(db, user, {
    action: 'check_in',
    visit,
    changes: { ...fields, status: 'on_site', checkInAt: checkInTime.at, checkInBy: user.id },
    flags: [...checkInTime.flags, ...flagReplacedEdit(visit, { ...fields, expectedValues })],
  });
  await recordAdmission(db, user, onSiteVisit, watchlistAdmission);
}

/** Returns the ID of the visit that already records the stay, or can, and otherwise `newVisitId`. */
export async function resolveDelayedVisitId(db, user, newVisitId, { siteId, booking, checkIn }) {
  // The visitor can be deleted together with the booking. An erased visitor's row always exists.
  await createVisitorIfAbsent(db, user, { ...booking.visitor, siteId });
  await lockSiteVisitor(db, siteId, booking.visitor.id);
  const { at: checkInAt } = assessDeviceTime(checkIn.checkInAt);
  const visits = await selectBookingVisits(db, booking.visitor.id, booking.id);
  const visit = visits.find((other) => other.status === 'expected' || isSameStay(other, checkInAt));
  return visit?.id ?? newVisitId;
}

/** Another gate has recorded the stay. */
async function mergeCheckIn(db, user, visit, { checkInAt, vehicle, watchlistAdmission }) {
  const { at, flags } = assessDeviceTime(checkInAt);
  if (visit.status === 'on_site') {
    await insertMergedCheckIn(db, visit.id, { checkInAt: at, checkInBy: user.id });
  }
  const mergedVisit = await saveVisitChanges(db, user, {
    action: 'repeat_check_in',
    visit,
    changes: { vehicle: visit.vehicle ?? vehicle, observedAt: at },
    flags,
  });
  // The first gate's match, if any, covers everything but a new plate or this guard's decision.
  if (watchlistAdmission || visit.watchlistMatch?.outcome !== 'admitted') {
    await recordAdmission(db, user, mergedVisit, watchlistAdmission);
  }
}

function flagMissingBooking(storedBooking) {
  if (!storedBooking) return ['booking_deleted'];
  return storedBooking.status === 'cancelled' ? ['booking_cancelled'] : [];
}

/** Records an arrival whose check-in was rejected, because the booking had changed meanwhile. */
export async function recordDelayedCheckIn(db, user, id, { siteId, booking, checkIn }) {
  const visitor = await lockSiteVisitor(db, siteId, booking.visitor.id);
  const visits = await selectBookingVisits(db, visitor.id, booking.id);
  const existingVisit = visits.find((visit) => visit.id === id);
  if (existingVisit?.status === 'expected') return checkInVisit(db, user, id, checkIn);
  if (existingVisit) return mergeCheckIn(db, user, existingVisit, checkIn);

  const { checkInAt, watchlistAdmission, expectedValues, ...fields } = checkIn;
  const storedBooking = visits.find((visit) => visit.id === booking.id);
  const checkInTime = assessDeviceTime(checkInAt);
  const arrival = buildBookingArrival(
    { ...booking, ...storedBooking, ...fields, siteId, visitor },
    { id, checkInAt: checkInTime.at, checkInBy: user.id }
  );
  const flags = [...checkInTime.flags, ...flagMissingBooking(storedBooking)];
  const visit = await saveNewVisit(db, user, arrival, flags);
  return recordAdmission(db, user, visit, watchlistAdmission);
}
