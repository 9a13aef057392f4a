import { expect } from 'vitest';

import { enqueueJob } from '../../src/jobs/queue.js';
import { overduePatrolJob } from '../../src/overduePatrols/overdueCheck.js';
import { listAlerts } from '../support/alertFixtures.js';
import { createPatrolSchedule, test } from '../support/patrolFixtures.js';
import { spawnServer } from '../support/serverProcess.js';
import { db } from '../support/testServer.js';
import { addMinutesToNow } from '../support/time.js';
import { waitUntil } from '../support/waitUntil.js';

/** A process polls its queues as it starts. */
async function runJobInNewProcess() {
  const jobData = { isFromTest: true };
  await enqueueJob(db, overduePatrolJob, jobData);
  await spawnServer();
  await waitUntil(async () => {
    const { rowCount } = await db.query(`SELECT FROM pgboss.job WHERE data = $1`, [jobData]);
    return rowCount === 0;
  });
}

test('two processes that start after 8 unchecked hours raise one alert', async ({
  supervisor,
  route,
}) => {
  await createPatrolSchedule(supervisor, route, { validFrom: addMinutesToNow(-480) });

  await runJobInNewProcess();
  await runJobInNewProcess();

  expect(await listAlerts(supervisor)).toMatchObject([{ type: 'patrol_overdue' }]);
});
