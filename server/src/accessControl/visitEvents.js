import { findLink, updateDeliveryStatus } from './queries.js';
import { postEvent } from './webhook.js';

const MAX_CHECK_IN_AGE_MS = 60 * 60 * 1000;

const EVENT_NAMES_BY_STATUS = { on_site: 'checked_in', completed: 'checked_out' };

/** The `webhook-id` of the visit's latest event. A visit enters each status at most once. */
export function getVisitEventId(visit) {
  return `${visit.id}_${EVENT_NAMES_BY_STATUS[visit.status]}`;
}

function buildVisitEvent(visit) {
  return {
    id: getVisitEventId(visit),
    type: `visit.${EVENT_NAMES_BY_STATUS[visit.status]}`,
    timestamp: visit.checkOutAt ?? visit.checkInAt,
    data: visit,
  };
}

/** A late check-in event could open a gate for nobody. */
function isExpiredCheckIn(visit) {
  return visit.status === 'on_site' && Date.now() - visit.checkInAt >= MAX_CHECK_IN_AGE_MS;
}

async function attemptDelivery({ db, config, logger }, visit, timeoutMs) {
  const link = await findLink(db, visit.siteId);
  if (!link.url || isExpiredCheckIn(visit)) return { status: 'failed', isRetryable: false };

  const event = buildVisitEvent(visit);
  const { isDelivered, ...failure } = await postEvent(link, event, {
    timeoutMs,
    allowLoopback: config.accessControlAllowLoopback,
  });
  if (isDelivered) return { status: 'notified', isRetryable: false };

  logger.warn(
    { siteId: visit.siteId, eventId: event.id, ...failure },
    'Access-control delivery failed'
  );
  return { status: 'failed', isRetryable: true };
}

/**
 * Attempts the visit's latest event once, and stores the result as its `accessControlStatus`.
 *
 * @param dependencies `db` must be the pool, so that no connection is held during the attempt.
 * @returns {Promise<{status: 'notified' | 'failed', isRetryable: boolean}>}
 */
export async function deliverVisitEvent(dependencies, visit, timeoutMs) {
  const result = await attemptDelivery(dependencies, visit, timeoutMs);
  await updateDeliveryStatus(dependencies.db, visit, result.status);
  return result;
}
