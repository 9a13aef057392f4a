import { findVisit } from '../visits/queries.js';
import { updateDeliveryStatus } from './queries.js';
import { createBoss, QUEUE_NAME, RETRY_PERIOD_SECONDS } from './retryQueue.js';
import { deliverVisitEvent, getVisitEventId } from './visitEvents.js';

const RETRY_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 2000;
const BATCH_SIZE = 100;

/** Returns whether the job must run again. */
async function retryEvent(dependencies, { data: { visitId, eventId }, createdOn }) {
  const visit = await findVisit(dependencies.db, visitId);
  const isLatestEvent = visit && getVisitEventId(visit) === eventId;
  if (!isLatestEvent || visit.accessControlStatus === 'notified') return false;

  if (Date.now() - createdOn >= RETRY_PERIOD_SECONDS * 1000) {
    await updateDeliveryStatus(dependencies.db, visit, 'failed');
    return false;
  }
  const { isRetryable } = await deliverVisitEvent(dependencies, visit, RETRY_TIMEOUT_MS);
  return isRetryable;
}

/**
 * Retries undelivered events until `stopWorker`, which waits for the attempts in progress.
 *
 * It polls with `fetch`, because pg-boss 10's `work` does not await its own `complete` and `fail`:
 * a database outage would be an unhandled rejection.
 */
export function startRetryWorker(dependencies) {
  const { db, logger } = dependencies;
  let boss;
  let pollTimer;
  let activePoll;

  function logError(error) {
    logger.warn({ err: error }, 'Access-control retry worker failed');
  }

  async function runJob(job) {
    const isRetryNeeded = await retryEvent(dependencies, job).catch((error) => {
      logError(error);
      return true;
    });
    if (isRetryNeeded) await boss.fail(QUEUE_NAME, job.id);
    else await boss.deleteJob(QUEUE_NAME, job.id);
  }

  /** Returns the number of jobs that were due. */
  async function runBatch() {
    // An instance whose `start` has failed cannot be started again.
    boss ??= await createBoss(db).on('error', logError).start();
    const jobs = await boss.fetch(QUEUE_NAME, { batchSize: BATCH_SIZE, includeMetadata: true });
    await Promise.all(jobs.map((job) => runJob(job).catch(logError)));
    return jobs.length;
  }

  async function pollQueue() {
    const jobCount = await runBatch().catch(logError);
    pollTimer = setTimeout(startPoll, jobCount === BATCH_SIZE ? 0 : POLL_INTERVAL_MS);
  }

  function startPoll() {
    activePoll = pollQueue();
  }

  async function stopWorker() {
    await activePoll;
    clearTimeout(pollTimer);
    await boss?.stop();
  }

  startPoll();
  return { stopWorker };
}
