import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';

import { recordAudit, SYSTEM_ACTOR } from '../../src/audit/recordAudit.js';
import { runWriteTransaction } from '../../src/changeLog/writeTransaction.js';
import { enqueueJob, installJobTypes } from '../../src/jobs/queue.js';
import { startJobWorker } from '../../src/jobs/worker.js';
import { createLogger } from '../../src/logger.js';
import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { db } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

async function createJobType(fields) {
  const jobType = { name: `test_${randomUUID()}`, ...fields };
  await installJobTypes(db, [jobType]);
  return jobType;
}

function startTwoWorkers(jobType) {
  for (let index = 0; index < 2; index += 1) {
    const { stopWorker } = startJobWorker([jobType], { db, logger: createLogger('silent') });
    onTestFinished(stopWorker);
  }
}

async function countJobs({ name }) {
  const { rowCount } = await db.query(`SELECT FROM pgboss.job WHERE name = $1`, [name]);
  return rowCount;
}

function waitUntilQueueIsEmpty(jobType) {
  return waitUntil(async () => (await countJobs(jobType)) === 0);
}

test('two workers run each job once', async () => {
  const jobNumbers = [];
  const jobType = await createJobType({
    runJob: async (_dependencies, job) => jobNumbers.push(job.data.jobNumber),
  });
  for (const jobNumber of [1, 2, 3, 4]) await enqueueJob(db, jobType, { jobNumber });

  startTwoWorkers(jobType);
  await waitUntilQueueIsEmpty(jobType);

  expect(jobNumbers.sort()).toEqual([1, 2, 3, 4]);
});

test('two workers run a due schedule once', async () => {
  const jobIds = [];
  const jobType = await createJobType({
    cron: '* * * * *',
    runJob: async (_dependencies, job) => jobIds.push(job.id),
  });
  // pg-boss checks schedules at most every 30 s, and the test server has just done so.
  await db.query(`UPDATE pgboss.version SET cron_on = NULL`);

  startTwoWorkers(jobType);
  await waitUntil(() => jobIds.length > 0);
  await waitUntilQueueIsEmpty(jobType);

  expect(jobIds).toHaveLength(1);
});

test('a job that throws is retried', async () => {
  let attemptCount = 0;
  const jobType = await createJobType({
    async runJob() {
      attemptCount += 1;
      if (attemptCount === 1) throw new Error('Simulated failure');
    },
  });
  await enqueueJob(db, jobType, {});

  startTwoWorkers(jobType);
  await waitUntilQueueIsEmpty(jobType);

  expect(attemptCount).toBe(2);
});

test('a job in progress does not delay the jobs of a later poll', async () => {
  const startedNames = [];
  const jobType = await createJobType({
    pollIntervalMs: 50,
    async runJob(_dependencies, job) {
      startedNames.push(job.data.name);
      await waitUntil(() => startedNames.includes('second'));
    },
  });
  await enqueueJob(db, jobType, { name: 'first' });
  onTestFinished(startJobWorker([jobType], { db, logger: createLogger('silent') }).stopWorker);
  await waitUntil(() => startedNames.length === 1);

  await enqueueJob(db, jobType, { name: 'second' });
  await waitUntilQueueIsEmpty(jobType);

  expect(startedNames).toEqual(['first', 'second']);
});

test('a rollback discards the job of its transaction', async () => {
  const jobType = await createJobType();

  const transaction = runWriteTransaction(db, async (client) => {
    await enqueueJob(client, jobType, {});
    throw new Error('Simulated failure');
  });

  await expect(transaction).rejects.toThrow('Simulated failure');
  expect(await countJobs(jobType)).toBe(0);
});

test('the audit log names "Gatebook" as the actor of a job', async ({ site, supervisor }) => {
  const change = { recordType: 'site', action: 'update', newValues: { ...site, siteId: site.id } };
  await runWriteTransaction(db, (client) => recordAudit(client, SYSTEM_ACTOR, change));

  const { items } = await getSuccessBody(supervisor.get('/audit-entries', { siteId: site.id }));

  expect(items).toMatchObject([{ actorId: null, actorName: 'Gatebook' }]);
});
