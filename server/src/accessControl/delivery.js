import { findLink } from './queries.js';
import { postEvent } from './webhook.js';

const JOB_TIMEOUT_MS = 10_000;
const RETRY_DELAY_SECONDS = 30;

export const RETRY_PERIOD_SECONDS = 60 * 60;

/** The pg-boss options of a job that delivers an event. */
export const DELIVERY_JOB_OPTIONS = {
  retryDelay: RETRY_DELAY_SECONDS,
  retryLimit: RETRY_PERIOD_SECONDS / RETRY_DELAY_SECONDS,
  expireInSeconds: 30,
};

/** Returns null unless the site has a link whose events include `eventType`. */
export async function findSubscribedLink(db, siteId, eventType) {
  const link = await findLink(db, siteId);
  return link.url && link.eventTypes.includes(eventType) ? link : null;
}

/** Makes one attempt and logs its failure. Resolves with true when `event` was delivered. */
export async function deliverEvent({ config, logger }, link, event, timeoutMs = JOB_TIMEOUT_MS) {
  const { isDelivered, ...failure } = await postEvent(link, event, {
    timeoutMs,
    allowLoopback: config.accessControlAllowLoopback,
  });
  if (!isDelivered) {
    logger.warn(
      { siteId: link.siteId, eventId: event.id, ...failure },
      'Access-control delivery failed'
    );
  }
  return isDelivered;
}
