import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { createKeyedLimit, QueueTimeoutError } from '../keyedLimit.js';
import { flagRecord } from '../review/service.js';
import { clearLinkFailures } from '../sites/queries.js';
import {
  appendLinkFailure,
  findLink,
  markDeliveryFailuresReviewed,
  markLinkDown,
} from './queries.js';
import { postEvent } from './webhook.js';

const JOB_TIMEOUT_MS = 10_000;
const RETRY_DELAY_SECONDS = 30;

export const LINK_DOWN_FAILURE_COUNT = 3;
// Below the 2 s for which the app's forms wait for a result.
export const FIRST_ATTEMPT_TIMEOUT_MS = 1500;
export const RETRY_PERIOD_SECONDS = 60 * 60;

/** The pg-boss options of a job that delivers an event. */
export const DELIVERY_JOB_OPTIONS = {
  retryDelay: RETRY_DELAY_SECONDS,
  retryLimit: RETRY_PERIOD_SECONDS / RETRY_DELAY_SECONDS,
  expireInSeconds: 30,
};

// The time in this queue plus JOB_TIMEOUT_MS stays below `expireInSeconds`.
const runLinkTask = createKeyedLimit({ concurrency: 25, queueTimeoutMs: 5000 });

/** Returns null unless the site has a link whose events include `eventType`. */
export async function findSubscribedLink(db, siteId, eventType) {
  const link = await findLink(db, siteId);
  return link.url && link.eventTypes.includes(eventType) ? link : null;
}

/** Makes one attempt and logs its failure. Resolves with true when `event` was delivered. */
export async function deliverEvent({ config, db, logger }, link, event, timeoutMs) {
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
  if (isDelivered && link.hasFailures) await clearLinkFailures(db, link.siteId);
  return isDelivered;
}

/**
 * `deliverEvent` for a job. Each site and event type has its own queue, so a backlog of check-ins
 * delays neither another site nor an alert.
 */
export async function deliverJobEvent(dependencies, link, event) {
  try {
    return await runLinkTask(`${link.siteId} ${event.type}`, () =>
      deliverEvent(dependencies, link, event, JOB_TIMEOUT_MS)
    );
  } catch (error) {
    if (error instanceof QueueTimeoutError) return false;
    throw error;
  }
}

/**
 * Counts a failed attempt for a visit or an alert. After LINK_DOWN_FAILURE_COUNT in a row,
 * the link is down and has a review item, which replaces those of the counted visits.
 */
export async function recordLinkFailure(pool, { id: recordId, siteId }) {
  await runWriteTransaction(pool, async (db) => {
    const { id, failedRecordIds, isDown } = await appendLinkFailure(db, siteId, recordId);
    if (failedRecordIds.length < LINK_DOWN_FAILURE_COUNT) return;
    if (!isDown) {
      await markLinkDown(db, siteId);
      await flagRecord(db, SYSTEM_ACTOR, 'access_link', id, { flags: ['link_down'] });
    }
    await markDeliveryFailuresReviewed(db, failedRecordIds);
  });
}
