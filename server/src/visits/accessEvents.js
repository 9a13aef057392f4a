import { HOUR_MS } from '@gatebook/domain/time';

import {
  deliverEvent,
  deliverJobEvent,
  DELIVERY_JOB_OPTIONS,
  findSubscribedLink,
  FIRST_ATTEMPT_TIMEOUT_MS,
  recordLinkFailure,
  RETRY_PERIOD_SECONDS,
} from '../accessControl/delivery.js';
import { markDeliveryFailuresReviewed } from '../accessControl/queries.js';
import { logRecordChanges, runWriteTransaction } from '../changeLog/writeTransaction.js';
import { enqueueJob } from '../jobs/queue.js';
import { updateDeliveryStatus } from './deliveryQueries.js';
import { findVisit } from './queries.js';

const MAX_CHECK_IN_AGE_MS = HOUR_MS;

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

/** The review item of a `link` that is down replaces that of the visit. */
function saveDeliveryStatus(pool, link, visit, status) {
  return runWriteTransaction(pool, async (db) => {
    if (!(await updateDeliveryStatus(db, visit, status))) return;
    if (link?.isDown) await markDeliveryFailuresReviewed(db, [visit.id]);
    logRecordChanges(db, visit.siteId, 'visits', [visit.id]);
  });
}

async function retryVisitEvent(dependencies, { data: { visitId, eventId }, createdOn }) {
  const { db } = dependencies;
  const visit = await findVisit(db, visitId);
  const isLatestEvent = visit && getVisitEventId(visit) === eventId;
  if (!isLatestEvent || visit.accessControlStatus === 'notified') return { isRetryNeeded: false };

  const link = await findSubscribedLink(db, visit.siteId, getVisitEventType(visit));
  const isInRetryPeriod = Date.now() - createdOn < RETRY_PERIOD_SECONDS * 1000;
  const canAttempt = link !== null && isInRetryPeriod && !isExpiredCheckIn(visit);
  const isDelivered =
    canAttempt && (await deliverJobEvent(dependencies, link, buildVisitEvent(visit)));
  const status = isDelivered ? 'notified' : 'failed';
  if (status !== visit.accessControlStatus) await saveDeliveryStatus(db, link, visit, status);
  return { isRetryNeeded: canAttempt && !isDelivered };
}

async function deliverAliasCheckOut(dependencies, { data: { visitId, aliasId } }) {
  const { db } = dependencies;
  const visit = await findVisit(db, visitId);
  const link = visit && (await findSubscribedLink(db, visit.siteId, getVisitEventType(visit)));
  if (!link) return { isRetryNeeded: false };
  const event = buildVisitEvent({ ...visit, id: aliasId });
  return { isRetryNeeded: !(await deliverJobEvent(dependencies, link, event)) };
}

function runDeliveryJob(dependencies, job) {
  return job.data.aliasId
    ? deliverAliasCheckOut(dependencies, job)
    : retryVisitEvent(dependencies, job);
}

/** @type {import('../jobs/queue.js').JobType} */
export const accessEventRetryJob = {
  name: 'access_control',
  options: { ...DELIVERY_JOB_OPTIONS, startAfter: 15 },
  runJob: runDeliveryJob,
};

/** Repeats the visit's check-out event for a merged walk-in, whose check-in event had `aliasId`. */
export function enqueueAliasCheckOut(db, visitId, aliasId) {
  return enqueueJob(db, accessEventRetryJob, { visitId, aliasId }, { startAfter: 0 });
}

/**
 * Call it in the transaction of a check-in or check-out, with the visit's new status. Returns the
 * visit's `accessControlStatus`.
 */
export async function enqueueAccessEvent(db, visit) {
  const link = await findSubscribedLink(db, visit.siteId, getVisitEventType(visit));
  if (!link) return 'not_configured';
  const data = { visitId: visit.id, eventId: getVisitEventId(visit) };
  await enqueueJob(db, accessEventRetryJob, data, link.isDown ? { startAfter: 0 } : {});
  return 'pending';
}

/**
 * Makes the first attempt to deliver an enqueued event, or leaves it to the job while the link is
 * down. Returns the visit with the result.
 *
 * @param dependencies `db` must be the pool, so that no connection is held during the attempt.
 */
export async function notifyAccessSystem(dependencies, visit) {
  if (visit.accessControlStatus !== 'pending') return visit;
  const { db } = dependencies;
  const link = await findSubscribedLink(db, visit.siteId, getVisitEventType(visit));
  const canAttempt = link !== null && !link.isDown && !isExpiredCheckIn(visit);
  const isDelivered =
    canAttempt &&
    (await deliverEvent(dependencies, link, buildVisitEvent(visit), FIRST_ATTEMPT_TIMEOUT_MS));
  const status = isDelivered ? 'notified' : 'failed';
  await saveDeliveryStatus(db, link, visit, status);
  if (canAttempt && !isDelivered) await recordLinkFailure(db, visit);
  return { ...visit, accessControlStatus: status };
}
