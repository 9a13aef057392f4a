import PgBoss from 'pg-boss';

import { sleep } from '../sleep.js';

const POLL_INTERVAL_MS = 2000;
const BATCH_SIZE = 100;
// Maintenance releases expired jobs, which recovers those of a killed process.
const MAINTENANCE_INTERVAL_SECONDS = 30;

/**
 * Runs jobs and schedules until `stopWorker`, which waits for the jobs in progress.
 *
 * @param {import('./queue.js').JobType[]} jobTypes
 * @param dependencies Passed to each `runJob`.
 */
export function startJobWorker(jobTypes, dependencies) {
  const { db, logger } = dependencies;
  const stopController = new AbortController();
  const { signal } = stopController;

  function logError(error) {
    logger.warn({ err: error }, 'Job worker failed');
  }

  function startBoss() {
    const boss = new PgBoss({
      // pg-boss 10's scheduler does not await every statement, so a rejection would end the process.
      db: { executeSql: (text, values) => db.query(text, values).catch(logError) },
      migrate: false,
      maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    });
    return boss.on('error', logError).start();
  }

  async function processJob(boss, { name, runJob }, job) {
    const result = await runJob(dependencies, job).catch((error) => {
      logError(error);
      return { isRetryNeeded: true };
    });
    if (result?.isRetryNeeded) await boss.fail(name, job.id);
    else await boss.deleteJob(name, job.id);
  }

  /** pg-boss's `work` would give all jobs of a batch the same result. */
  async function pollQueue(boss, jobType) {
    while (!signal.aborted) {
      const jobs = await boss.fetch(jobType.name, { batchSize: BATCH_SIZE, includeMetadata: true });
      await Promise.all(jobs.map((job) => processJob(boss, jobType, job)));
      if (jobs.length < BATCH_SIZE) await sleep(jobType.pollIntervalMs ?? POLL_INTERVAL_MS, signal);
    }
  }

  async function runWorker() {
    while (!signal.aborted) {
      // An instance whose `start` has failed cannot be started again.
      const boss = await startBoss().catch(logError);
      if (boss) {
        await Promise.all(jobTypes.map((jobType) => pollQueue(boss, jobType)));
        await boss.stop();
      }
      await sleep(POLL_INTERVAL_MS, signal);
    }
  }

  const workerPromise = runWorker();
  return {
    stopWorker() {
      stopController.abort();
      return workerPromise;
    },
  };
}
