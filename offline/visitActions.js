import { NOT_NOTIFIED_MESSAGE } from '@gatebook/domain/accessControlFields';
import { applyFields, getChanges, hasChanges, pickFields } from '@gatebook/domain/edits';
import { PASS_PROBLEMS } from '@gatebook/domain/recurringPasses';
import { calculateCheckOut, canTransitionVisit, isSameStay } from '@gatebook/domain/visits';
import { isPossibleMatch } from '@gatebook/domain/watchlist';

import { buildVisitCorrectionEdit, sendNewVisit } from './correctedVisits';
import { createDelayedFollowUp } from './delayedFollowUp';
import { createDeletionErrorHandler } from './deletionError';
import { createEditCorrection } from './editCorrection';
import * as visitsApi from '../api/visits';
import { visitCollection } from '../caching/visitQueries';
import { formatVehicle } from '../utils/labels';
import { joinParts } from '../utils/text';

// Each payload has the request's `body`. An action on an existing visit also has `visitorName`, or
// the whole `visit` where a correction needs it.

const VISIT_CLOSED_ERROR_CODES = ['visit_cancelled', 'visit_completed'];
const BOOKING_CHANGED_ERROR_CODES = [...VISIT_CLOSED_ERROR_CODES, 'not_found', 'already_on_site'];
const BOOKING_FIELD_PATHS = ['id', 'hostName', 'purpose', 'destination', 'vehicle', 'visitor'];

const getPassEntryFollowUp = createDelayedFollowUp([
  ...PASS_PROBLEMS,
  'already_on_site',
  'visit_completed',
]);

// `role_not_allowed` is the response to a guard's edit of a visit that was completed meanwhile.
const getEditCorrection = createEditCorrection('EditVisit', ['not_found', 'role_not_allowed']);

function describeVisitKind({ recurringPassId, status }) {
  if (recurringPassId) return 'Check-in';
  return status === 'on_site' ? 'Walk-in' : 'Booking';
}

export function describeVisitFields(fields) {
  const { visitor, hostName, purpose, destination, vehicle, bookingCode, gateNote } = fields;
  return joinParts(
    visitor?.phone,
    visitor?.email,
    visitor?.company,
    hostName && `Host: ${hostName}`,
    purpose,
    destination,
    formatVehicle(vehicle),
    bookingCode,
    gateNote
  );
}

function canApplyTransition(visit, nextStatus) {
  return Boolean(visit) && canTransitionVisit(visit, nextStatus);
}

function getCheckInAuthor(action) {
  return { checkInBy: action.userId, checkInByName: action.userName };
}

/** A warning replaces the screen's confirmation, so this one includes it. */
function getAccessControlWarning({ accessControlStatus, status, visitor }) {
  if (accessControlStatus !== 'failed') return null;
  const direction = status === 'completed' ? 'out' : 'in';
  return `${visitor.fullName} checked ${direction}. ${NOT_NOTIFIED_MESSAGE}`;
}

function getWatchlistWarning({ watchlistMatch, visitor }) {
  if (!watchlistMatch?.isFlagged) return null;
  const verb = isPossibleMatch(watchlistMatch) ? 'may be' : 'is';
  return `${visitor.fullName} ${verb} on the watchlist, tell a supervisor`;
}

function getPassWarning({ flags = [], visitor }) {
  if (!flags.some((flag) => PASS_PROBLEMS.includes(flag))) return null;
  return `The pass of ${visitor.fullName} is no longer valid, tell a supervisor`;
}

function getCheckInWarning(visit) {
  return joinParts(
    getWatchlistWarning(visit),
    getPassWarning(visit),
    getAccessControlWarning(visit)
  );
}

function buildNewVisit(action) {
  const { recordId: id, siteId, createdAt, payload } = action;
  const fields = getChanges(payload.body);
  const author = fields.status === 'on_site' ? getCheckInAuthor(action) : null;
  return { ...fields, ...author, id, siteId, createdAt, visitorId: fields.visitor.id };
}

function applyVisitEdit(visit, edit) {
  const isSameVisitor = (edit.visitorId ?? visit.visitorId) === visit.visitorId;
  const visitor = isSameVisitor ? visit.visitor : { id: edit.visitorId };
  return applyFields({ ...visit, visitor }, getChanges(edit));
}

function sendVisitEdit(client, { recordId, payload: { visit, body } }, options) {
  const request = hasChanges(body)
    ? visitsApi.updateVisit(client, recordId, body, options)
    : visitsApi.getVisit(client, recordId);
  const recordName = visit.status === 'expected' ? 'booking' : 'visit';
  const message = `This ${recordName} was deleted, so the edit could not be saved`;
  return request.catch(createDeletionErrorHandler(message));
}

const checkInType = {
  collection: visitCollection,
  applyAction(cachedVisit, action) {
    const { visit: booking, body } = action.payload;
    if (cachedVisit && isSameStay(cachedVisit, body.checkInAt)) return cachedVisit;
    // The visitor is inside even when the booking was cancelled, deleted or used meanwhile.
    const visit = canApplyTransition(cachedVisit, 'on_site') ? cachedVisit : booking;
    return { ...visit, ...getChanges(body), ...getCheckInAuthor(action), status: 'on_site' };
  },
  isReplayedWhenRejected: () => true,
  describeAction: ({ payload: { visit, body } }) => ({
    title: `Check-in: ${visit.visitor.fullName}`,
    details: describeVisitFields({ ...visit, ...body }),
  }),
  getResponseWarning: getCheckInWarning,
};

export const visitActionTypes = {
  'visit.create': {
    collection: visitCollection,
    createsRecord: true,
    isCorrectedByEdit: true,
    sendAction: sendNewVisit,
    applyAction: (visit, action) => visit ?? buildNewVisit(action),
    getFollowUp(action, errorCode) {
      if (action.payload.body.recurringPassId) return getPassEntryFollowUp(action, errorCode);
      return errorCode === 'duplicate_id'
        ? buildUpdateVisitAction(buildNewVisit(action), buildVisitCorrectionEdit(action.payload))
        : null;
    },
    isReplayedWhenRejected: ({ payload }) => payload.body.status === 'on_site',
    describeAction: ({ payload: { body } }) => ({
      title: `${describeVisitKind(body)}: ${body.visitor.fullName}`,
      details: describeVisitFields(body),
    }),
    getCorrection: ({ payload: { body } }) =>
      body.recurringPassId
        ? null
        : { label: 'Correct', screen: body.status === 'on_site' ? 'WalkIn' : 'NewBooking' },
    getResponseWarning: getCheckInWarning,
  },

  'visit.update': {
    collection: visitCollection,
    sendAction: sendVisitEdit,
    applyAction: (visit, { payload }) => visit && applyVisitEdit(visit, payload.body),
    getResponseWarning: (visit) => (visit.status === 'on_site' ? getWatchlistWarning(visit) : null),
    describeAction: ({ payload: { visit, body } }) => ({
      title: `Edit visit: ${visit.visitor.fullName}`,
      details: joinParts(body.visitor?.fullName, describeVisitFields(body)),
    }),
    getCorrection: (action) =>
      isDeletedBookingEdit(action)
        ? { label: 'Book again', screen: 'NewBooking' }
        : getEditCorrection(action),
  },

  'visit.checkIn': {
    ...checkInType,
    sendAction: (client, { recordId, payload }, options) =>
      visitsApi.checkInVisit(client, recordId, payload.body, options),
    getFollowUp: ({ payload }, errorCode) =>
      BOOKING_CHANGED_ERROR_CODES.includes(errorCode)
        ? { type: 'visit.delayedCheckIn', payload }
        : null,
  },

  'visit.delayedCheckIn': {
    ...checkInType,
    sendAction(client, { siteId, payload: { visit, body: checkIn } }, options) {
      // A visit that 1.0.0 stored has no `hostId`, and a null would change its request's hash.
      const booking = { ...pickFields(visit, BOOKING_FIELD_PATHS), hostId: visit.hostId };
      return visitsApi.recordDelayedCheckIn(client, { siteId, booking, checkIn }, options);
    },
  },

  'visit.checkOut': {
    collection: visitCollection,
    sendAction: (client, { recordId, payload }, options) =>
      visitsApi
        .checkOutVisit(client, recordId, payload.body, options)
        .catch(createDeletionErrorHandler('This visit was deleted, so it needs no check-out')),
    applyAction(visit, { payload: { body, parkingRule }, userId, userName }) {
      if (!canApplyTransition(visit, 'completed')) return visit;
      return {
        ...visit,
        ...calculateCheckOut(visit, body.checkOutAt, parkingRule),
        parkingRule,
        status: 'completed',
        checkOutBy: userId,
        checkOutByName: userName,
      };
    },
    isReplayedWhenRejected: () => true,
    getFollowUp: createDelayedFollowUp(VISIT_CLOSED_ERROR_CODES),
    describeAction: ({ payload }) => ({ title: `Check-out: ${payload.visitorName}` }),
    getResponseWarning: getAccessControlWarning,
  },

  'visit.cancel': {
    collection: visitCollection,
    isObsoleteAfterDeletion: true,
    sendAction: (client, { recordId }, options) => visitsApi.cancelVisit(client, recordId, options),
    applyAction: (visit) =>
      canApplyTransition(visit, 'cancelled') ? { ...visit, status: 'cancelled' } : visit,
    describeAction: ({ payload }) => ({ title: `Cancel booking: ${payload.visitorName}` }),
  },

  'visit.delete': {
    collection: visitCollection,
    isObsoleteAfterDeletion: true,
    sendAction: (client, { recordId, payload: { expectedStatus } }, options) =>
      visitsApi.deleteVisit(client, recordId, { ...options, params: { expectedStatus } }),
    applyAction(visit, { payload: { expectedStatus = visit?.status } }) {
      return visit?.status === 'on_site' || visit?.status !== expectedStatus ? visit : undefined;
    },
    describeAction: ({ payload }) => ({ title: `Delete visit: ${payload.visitorName}` }),
  },
};

/** @param {import('../api/schema').NewVisit} body Without `id` and `siteId`; with `visitor.id`. */
export function buildCreateVisitAction(visitId, body) {
  return { type: 'visit.create', recordId: visitId, payload: { body } };
}

export function buildUpdateVisitAction(visit, body) {
  return { type: 'visit.update', recordId: visit.id, payload: { visit, body } };
}

export function isDeletedBookingEdit({ type, payload, lastError }) {
  return (
    type === 'visit.update' &&
    payload.visit.status === 'expected' &&
    lastError?.code === 'not_found'
  );
}

/**
 * Returns the booking of a `visit.update` action with that edit applied. Like the body of a
 * `visit.create`, it has the visitor's unedited fields in `expectedValues`.
 */
export function buildEditedBooking({ payload: { visit, body } }) {
  return { ...applyVisitEdit(visit, body), expectedValues: { visitor: visit.visitor } };
}

/** The next entry on a multi-day `pass`, as an expected visit that only its check-in saves. */
export function buildPassVisit(pass, visitId) {
  return { ...pass, id: visitId, recurringPassId: pass.id, status: 'expected', isPending: false };
}

function buildPassEntryAction(visit, checkIn) {
  const { recurringPassId, visitor, hostId, hostName, purpose, destination, vehicle } = visit;
  const fields = { recurringPassId, visitor, hostId, hostName, purpose, destination, vehicle };
  return buildCreateVisitAction(visit.id, { ...fields, ...getChanges(checkIn), status: 'on_site' });
}

/** @param visit A booking, or the result of buildPassVisit. */
export function buildCheckInAction(visit, checkIn) {
  if (visit.recurringPassId) return buildPassEntryAction(visit, checkIn);
  const expectedValues = { ...checkIn.expectedValues, visitorId: visit.visitorId };
  const body = { ...checkIn, expectedValues, mergesDuplicates: true };
  return { type: 'visit.checkIn', recordId: visit.id, payload: { visit, body } };
}

/** @param parkingRule The rule version from which the displayed fee was calculated, or null. */
export function buildCheckOutAction(visit, checkOutAt, parkingRule) {
  const { parkingFeeMinor: quotedFeeMinor } = calculateCheckOut(visit, checkOutAt, parkingRule);
  const body = { checkOutAt, parkingRuleVersionId: parkingRule?.versionId, quotedFeeMinor };
  return {
    type: 'visit.checkOut',
    recordId: visit.id,
    payload: { visitorName: visit.visitor.fullName, parkingRule, body },
  };
}

export function buildCancelVisitAction(visit) {
  return {
    type: 'visit.cancel',
    recordId: visit.id,
    payload: { visitorName: visit.visitor.fullName },
  };
}

export function buildDeleteVisitAction(visit) {
  return {
    type: 'visit.delete',
    recordId: visit.id,
    payload: { visitorName: visit.visitor.fullName, expectedStatus: visit.status },
  };
}
