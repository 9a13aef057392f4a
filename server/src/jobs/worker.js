import PgBoss from 'pg-boss';

import { createPool } from '../db/pool.js';
import { sleep } from '../sleep.js';

const POLL_INTERVAL_MS = 2000;
const BATCH_SIZE = 100;
// Per job type. It is high because one site's jobs can all be waiting for its access system.
const MAX_RUNNING_JOB_COUNT = 5000;
// Maintenance releases expired jobs, which recovers those of a killed process.
const MAINTENANCE_INTERVAL_SECONDS = 30;

/** Jobs have their own connections, so that a backlog cannot take those that requests need. */
export function createJobPool({ databaseUrl, databaseTimeouts }, logger) {
  return createPool(databaseUrl, logger, {
    max: 3,
    connectionTimeoutMillis: 15_000,
    timeouts: { lockMs: databaseTimeouts.lockMs, statementMs: 60_000, idleTransactionMs: 15_000 },
    application_name: 'gatebook_jobs',
  });
}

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

  /** pg-boss's `work` would wait for the slowest job of a batch, and give all the same result. */
  async function pollQueue(boss, jobType) {
    const jobPromises = new Set();
    while (!signal.aborted) {
      const jobs =
        jobPromises.size < MAX_RUNNING_JOB_COUNT
          ? await boss.fetch(jobType.name, { batchSize: BATCH_SIZE, includeMetadata: true })
          : [];
      for (const job of jobs) {
        const promise = processJob(boss, jobType, job).finally(() => jobPromises.delete(promise));
        jobPromises.add(promise);
      }
      if (jobs.length < BATCH_SIZE) await sleep(jobType.pollIntervalMs ?? POLL_INTERVAL_MS, signal);
    }
    await Promise.all(jobPromises);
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
