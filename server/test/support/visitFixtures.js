import { randomUUID } from 'node:crypto';

import { getSuccessBody } from './fixtures.js';
import { postImportFile } from './importFixtures.js';
import { addMinutesToNow } from './time.js';

export function buildWalkIn(user, fields) {
  return {
    siteId: user.siteIds[0],
    status: 'on_site',
    visitor: { fullName: 'Jonas Berg', phone: '+60 12-555 0142' },
    hostName: 'Priya Nair',
    purpose: 'Delivery',
    destination: 'Lobby',
    // Most tests use the default visitor for several people.
    mergesDuplicates: false,
    ...fields,
  };
}

export function createWalkIn(user, fields) {
  return getSuccessBody(user.post('/visits', buildWalkIn(user, fields)));
}

export function createBooking(user, fields) {
  return createWalkIn(user, { status: 'expected', scheduledAt: new Date(), ...fields });
}

export async function createCompletedVisit(user, fields) {
  const visit = await createWalkIn(user, fields);
  return getSuccessBody(user.post(`/visits/${visit.id}/check-out`));
}

/** A gate's walk-in of Jonas Berg, with IDs of its own. */
export function buildGateFields(minuteOffset, { visitor, ...fields } = {}) {
  return {
    id: randomUUID(),
    visitor: { id: randomUUID(), fullName: 'Jonas Berg', phone: '012 555 0142', ...visitor },
    checkInAt: addMinutesToNow(minuteOffset),
    mergesDuplicates: true,
    ...fields,
  };
}

export function checkOutVisit(user, { id }, minuteOffset, fields) {
  const checkOut = { checkOutAt: addMinutesToNow(minuteOffset), ...fields };
  return getSuccessBody(user.post(`/visits/${id}/check-out`, checkOut));
}

export function cancelBooking(user, booking) {
  return getSuccessBody(user.post(`/visits/${booking.id}/cancel`));
}

export function buildDelayedCheckIn(booking, checkIn) {
  const { id, siteId, hostName, purpose, destination, vehicle } = booking;
  const visitor = { id: booking.visitor.id, fullName: booking.visitor.fullName };
  return { siteId, booking: { id, visitor, hostName, purpose, destination, vehicle }, checkIn };
}

/** Returns the causes for which the review list shows `record`. */
export async function listReviewCauses(supervisor, record) {
  const { items } = await getSuccessBody(supervisor.get('/review-items'));
  return items.find((item) => item.id === record.id)?.causes ?? [];
}

export function buildParkingRule(supervisor, fields) {
  return {
    siteId: supervisor.siteIds[0],
    vehicleType: 'car',
    graceMinutes: 15,
    ratePerHourMinor: 2000,
    dailyCapMinor: 10000,
    currency: 'MYR',
    ...fields,
  };
}

export function createParkingRule(supervisor, fields) {
  return getSuccessBody(supervisor.post('/parking-rules', buildParkingRule(supervisor, fields)));
}

/** Returns the visitor names of every page of `GET /visits`, in order. */
export async function listVisitorNames(user, query) {
  const names = [];
  let cursor;
  do {
    const page = await getSuccessBody(
      user.get('/visits', { siteId: user.siteIds[0], ...query, cursor })
    );
    names.push(...page.items.map((visit) => visit.visitor.fullName));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

export function buildVisitor(fullName) {
  return { fullName, phone: '555 0100' };
}

export function createVisitor(user, fields) {
  return getSuccessBody(user.post('/visitors', { siteId: user.siteIds[0], ...fields }));
}

export function eraseVisitor(admin, visitorId, selection) {
  return getSuccessBody(admin.post(`/visitors/${visitorId}/erase`, selection));
}

export function previewErasure(admin, visitorId, query) {
  return getSuccessBody(admin.get(`/visitors/${visitorId}/erasure-preview`, query));
}

export function exportVisitor(admin, visitorId, selection) {
  return getSuccessBody(admin.post(`/visitors/${visitorId}/export`, selection));
}

export function postBookingFile(user, csvText, fields) {
  return postImportFile(user, 'bookings', Buffer.from(csvText), fields);
}

export function mergeVisitors(supervisor, visitorId, duplicateId) {
  return getSuccessBody(supervisor.post(`/visitors/${visitorId}/merge`, { duplicateId }));
}

export async function listVisits(user, query) {
  const { items } = await getSuccessBody(
    user.get('/visits', { siteId: user.siteIds[0], ...query })
  );
  return items;
}
