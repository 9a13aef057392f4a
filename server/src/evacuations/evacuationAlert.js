import { raiseAlert, resolveAlertByCause } from '../alerts/service.js';
import { SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { processEach } from '../jobs/processEach.js';
import { logRecordsIfEnded } from './feedChanges.js';
import { lockSiteEvacuations, selectEvacuationsWithOpenAlert } from './queries.js';
import { loadEvacuations } from './resultService.js';

const type = 'evacuation';
const MAX_ALERT_DELAY_MS = 30 * 60_000;

/** Raises at most one alert for the evacuation of a new roll call. */
export async function raiseEvacuationAlert(db, user, { siteId, evacuationId, startedAt }) {
  if (Date.now() - startedAt > MAX_ALERT_DELAY_MS) return;
  await raiseAlert(db, user, { siteId, type, causeId: evacuationId, raisedAt: startedAt });
}

/** Resolves the alert unless the evacuation still has an open roll call. */
export async function resolveAlertIfEnded(db, actor, evacuationId) {
  const [evacuation] = await loadEvacuations(db, [evacuationId]);
  if (evacuation && !evacuation.endedAt) return;
  await resolveAlertByCause(db, actor, { type, causeId: evacuationId });
}

async function resolveIdleEvacuationAlerts({ db: pool }) {
  await processEach(await selectEvacuationsWithOpenAlert(pool), async ({ id, siteId }) => {
    await runWriteTransaction(pool, async (db) => {
      await lockSiteEvacuations(db, siteId);
      await logRecordsIfEnded(db, id);
      await resolveAlertIfEnded(db, SYSTEM_ACTOR, id);
    });
  });
}

/**
 * An evacuation with an unfinished roll call ends by its idle timeout, without a request.
 *
 * @type {import('../jobs/queue.js').JobType}
 */
export const idleEvacuationJob = {
  name: 'resolve_idle_evacuations',
  cron: '*/15 * * * *',
  pollIntervalMs: 60_000,
  runJob: resolveIdleEvacuationAlerts,
};
