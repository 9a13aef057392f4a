import {
  deliverJobEvent,
  DELIVERY_JOB_OPTIONS,
  findSubscribedLink,
  LINK_DOWN_FAILURE_COUNT,
  recordLinkFailure,
} from '../accessControl/delivery.js';
import { enqueueJob } from '../jobs/queue.js';
import { findAlert } from './queries.js';

/** `data` is the alert as it is now, so a retried `alert.raised` can have the status `resolved`. */
function buildAlertEvent(alert, eventName) {
  return {
    id: `${alert.id}_${eventName}`,
    type: `alert.${eventName}`,
    timestamp: eventName === 'raised' ? alert.raisedAt : alert.resolvedAt,
    data: alert,
  };
}

async function deliverAlertEvent(dependencies, { data: { alertId, eventName }, retryCount }) {
  const alert = await findAlert(dependencies.db, alertId);
  // The alert was deleted with its site.
  if (!alert) return { isRetryNeeded: false };
  const event = buildAlertEvent(alert, eventName);
  const link = await findSubscribedLink(dependencies.db, alert.siteId, event.type);
  if (!link) return { isRetryNeeded: false };

  const isDelivered = await deliverJobEvent(dependencies, link, event);
  // Otherwise a receiver that rejects only this event would be marked down throughout its retries.
  const isCounted = !link.isDown && retryCount < LINK_DOWN_FAILURE_COUNT;
  if (!isDelivered && isCounted) await recordLinkFailure(dependencies.db, alert);
  return { isRetryNeeded: !isDelivered };
}

/** @type {import('../jobs/queue.js').JobType} */
export const alertEventJob = {
  name: 'alert_event',
  options: DELIVERY_JOB_OPTIONS,
  runJob: deliverAlertEvent,
};

/**
 * Call it in the transaction that raises or resolves `alert`.
 *
 * @param {'raised' | 'resolved'} eventName
 */
export async function enqueueAlertEvent(db, alert, eventName) {
  const link = await findSubscribedLink(db, alert.siteId, `alert.${eventName}`);
  if (link) await enqueueJob(db, alertEventJob, { alertId: alert.id, eventName });
}
