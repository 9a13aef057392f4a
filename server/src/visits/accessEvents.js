import {
  deliverEvent,
  DELIVERY_JOB_OPTIONS,
  findSubscribedLink,
  RETRY_PERIOD_SECONDS,
} from '../accessControl/delivery.js';
import { logRecordChanges, runWriteTransaction } from '../changeLog/writeTransaction.js';
import { enqueueJob } from '../jobs/queue.js';
import { findVisit, updateDeliveryStatus } from './queries.js';

// Below the 2 s for which the app's forms wait for a result.
const FIRST_ATTEMPT_TIMEOUT_MS = 1500;
const MAX_CHECK_IN_AGE_MS = 60 * 60 * 1000;

const EVENT_NAMES_BY_STATUS = { on_site: 'checked_in', completed: 'checked_out' };

/** The `webhook-id` of the visit's latest event. A visit enters each status at most once. */
function getVisitEventId(visit) {
  return `${visit.id}_${EVENT_NAMES_BY_STATUS[visit.status]}`;
}

function getVisitEventType(visit) {
  return `visit.${EVENT_NAMES_BY_STATUS[visit.status]}`;
}

function buildVisitEvent(visit) {
  return {
    id: getVisitEventId(visit),
    type: getVisitEventType(visit),
    timestamp: visit.checkOutAt ?? visit.checkInAt,
    data: visit,
  };
}

/** An old check-in event could open a gate after the visitor has passed it. */
function isExpiredCheckIn(visit) {
  return visit.status === 'on_site' && Date.now() - visit.checkInAt >= MAX_CHECK_IN_AGE_MS;
}

function saveDeliveryStatus(pool, visit, status) {
  return runWriteTransaction(pool, async (db) => {
    const isUpdated = await updateDeliveryStatus(db, visit, status);
    if (isUpdated) logRecordChanges(db, visit.siteId, 'visits', [visit.id]);
  });
}

async function attemptDelivery(dependencies, visit, timeoutMs) {
  const link = await findSubscribedLink(dependencies.db, visit.siteId, getVisitEventType(visit));
  if (!link || isExpiredCheckIn(visit)) return { status: 'failed', isRetryNeeded: false };

  const isDelivered = await deliverEvent(dependencies, link, buildVisitEvent(visit), timeoutMs);
  return { status: isDelivered ? 'notified' : 'failed', isRetryNeeded: !isDelivered };
}

/**
 * Attempts the visit's latest event once, and stores the result as its `accessControlStatus`.
 *
 * @param dependencies `db` must be the pool, so that no connection is held during the attempt.
 * @returns {Promise<{status: 'notified' | 'failed', isRetryNeeded: boolean}>}
 */
async function deliverVisitEvent(dependencies, visit, timeoutMs) {
  const result = await attemptDelivery(dependencies, visit, timeoutMs);
  await saveDeliveryStatus(dependencies.db, visit, result.status);
  return result;
}

async function retryVisitEvent(dependencies, { data: { visitId, eventId }, createdOn }) {
  const visit = await findVisit(dependencies.db, visitId);
  const isLatestEvent = visit && getVisitEventId(visit) === eventId;
  if (!isLatestEvent || visit.accessControlStatus === 'notified') return { isRetryNeeded: false };

  if (Date.now() - createdOn >= RETRY_PERIOD_SECONDS * 1000) {
    await saveDeliveryStatus(dependencies.db, visit, 'failed');
    return { isRetryNeeded: false };
  }
  return deliverVisitEvent(dependencies, visit);
}

/** @type {import('../jobs/queue.js').JobType} */
export const accessEventRetryJob = {
  name: 'access_control',
  options: { ...DELIVERY_JOB_OPTIONS, startAfter: 15 },
  runJob: retryVisitEvent,
};

/**
 * Call it in the transaction of a check-in or check-out, with the visit's new status. Returns the
 * visit's `accessControlStatus`.
 */
export async function enqueueAccessEvent(db, visit) {
  const link = await findSubscribedLink(db, visit.siteId, getVisitEventType(visit));
  if (!link) return 'not_configured';
  await enqueueJob(db, accessEventRetryJob, { visitId: visit.id, eventId: getVisitEventId(visit) });
  return 'pending';
}

/** Makes the first attempt to deliver an enqueued event. Returns the visit with the result. */
export async function notifyAccessSystem(dependencies, visit) {
  if (visit.accessControlStatus !== 'pending') return visit;
  const { status } = await deliverVisitEvent(dependencies, visit, FIRST_ATTEMPT_TIMEOUT_MS);
  return { ...visit, accessControlStatus: status };
}
