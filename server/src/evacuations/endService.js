import { IDLE_TIMEOUT_MS } from '@gatebook/domain/rollCalls';
import { addMinutes, MINUTE_MS } from '@gatebook/domain/time';

import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { processEach } from '../jobs/processEach.js';
import { resolveEvacuationAlert } from './evacuationAlert.js';
import { logEvacuationRecords } from './feedChanges.js';
import { lockSiteEvacuations, selectEvacuationsToFinalize } from './queries.js';
import { loadEvacuations } from './resultService.js';

const JOB_INTERVAL_MIN = 15;

/**
 * Unless the evacuation still has an open roll call, logs its records as of `endedAt` and resolves
 * its alert. Call it after a write that can end the evacuation, or remove its last roll call.
 */
export async function finalizeEvacuationIfEnded(db, actor, evacuationId) {
  const [evacuation] = await loadEvacuations(db, [evacuationId]);
  if (evacuation && !evacuation.endedAt) return;
  if (evacuation) await logEvacuationRecords(db, evacuation);
  await resolveEvacuationAlert(db, actor, evacuationId);
}

async function finalizeIdleEvacuations({ db: pool }) {
  const endAt = new Date(Date.now() - IDLE_TIMEOUT_MS);
  // Two intervals, so that a delayed run skips no roll call.
  const startAt = addMinutes(endAt, -2 * JOB_INTERVAL_MIN);
  const evacuations = await selectEvacuationsToFinalize(pool, { startAt, endAt });
  await processEach(evacuations, ({ id, siteId }) =>
    runWriteTransaction(pool, async (db) => {
      await lockSiteEvacuations(db, siteId);
      await finalizeEvacuationIfEnded(db, SYSTEM_ACTOR, id);
    })
  );
}

/**
 * An evacuation with an unfinished roll call ends by its idle timeout, without a request.
 *
 * @type {import('../jobs/queue.js').JobType}
 */
export const idleEvacuationJob = {
  name: 'resolve_idle_evacuations',
  cron: `*/${JOB_INTERVAL_MIN} * * * *`,
  pollIntervalMs: MINUTE_MS,
  runJob: finalizeIdleEvacuations,
};
