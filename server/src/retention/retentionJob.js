import { lockUser } from '../accounts/userQueries.js';
import { recordAudit, SYSTEM_ACTOR } from '../audit/recordAudit.js';
import { logUserChange, runWriteTransaction } from '../changeLog/writeTransaction.js';
import { eraseVisitorRecords, lockOrRestoreVisitor } from '../erasure/service.js';
import { clearRequestHashes } from '../http/idempotency.js';
import { enqueueJob } from '../jobs/queue.js';
import { lockSite } from '../sites/queries.js';
import { lockVisitors } from '../visitors/mergeService.js';
import * as queries from './queries.js';
import { buildExpiryFilter } from './service.js';

// A stopping server waits for the run in progress, so a backlog is split over several runs.
const MAX_RECORDS_PER_RUN = 500;

async function eraseVisitors(db, { siteId, cutoffAt }, ids) {
  const actor = { ...SYSTEM_ACTOR, siteIds: [siteId] };
  for (const id of ids) {
    await eraseVisitorRecords(db, actor, await lockOrRestoreVisitor(db, id), cutoffAt);
  }
}

/** Every write of a time entry or a selfie locks its user. */
async function lockTimeEntries(db, ids) {
  for (const userId of await queries.selectTimeEntryUserIds(db, ids)) await lockUser(db, userId);
}

async function eraseTimeEntries(db, { siteId }, ids) {
  await queries.eraseSelfiesAndPositions(db, siteId, ids);
  await clearRequestHashes(db, ids);
  for (const userId of await queries.selectTimeEntryUserIds(db, ids)) logUserChange(db, userId);
  await recordAudit(db, SYSTEM_ACTOR, {
    recordType: 'site',
    action: 'erase_selfies',
    newValues: { id: siteId, siteId, timeEntryCount: ids.length },
  });
}

const RETENTION_RULES = [
  {
    policyField: 'visitorRetentionDays',
    expiredQuery: queries.EXPIRED_VISITORS,
    batchSize: 10,
    lockRecords: lockVisitors,
    eraseRecords: eraseVisitors,
  },
  {
    policyField: 'selfieRetentionDays',
    expiredQuery: queries.EXPIRED_TIME_ENTRIES,
    batchSize: 100,
    lockRecords: lockTimeEntries,
    eraseRecords: eraseTimeEntries,
  },
];

/** Checks `ids` again under their locks: a visitor can have returned, or the policy have changed. */
async function eraseBatch(db, rule, siteId, ids) {
  if (!(await lockSite(db, siteId))) return;
  await rule.lockRecords(db, ids);
  const policy = await queries.findPolicy(db, siteId);
  const filter = buildExpiryFilter(policy, policy[rule.policyField]);
  const expiredIds = await queries.selectExpiredIds(db, rule.expiredQuery, { ...filter, ids });
  if (expiredIds.length > 0) await rule.eraseRecords(db, filter, expiredIds);
}

/** Returns the number of records that it processed, which is at most `limit`. */
async function applyRule(pool, rule, policy, limit) {
  const filter = buildExpiryFilter(policy, policy[rule.policyField]);
  const ids = await queries.selectExpiredIds(pool, rule.expiredQuery, { ...filter, limit });
  for (let index = 0; index < ids.length; index += rule.batchSize) {
    const batchIds = ids.slice(index, index + rule.batchSize);
    await runWriteTransaction(pool, (db) => eraseBatch(db, rule, policy.id, batchIds));
  }
  return ids.length;
}

/** A site that fails is logged and left for the next run, so that it blocks no other site. */
async function applyPolicies({ db, logger }) {
  let remainingCount = MAX_RECORDS_PER_RUN;
  for (const policy of await queries.selectActivePolicies(db)) {
    for (const rule of RETENTION_RULES) {
      try {
        remainingCount -= await applyRule(db, rule, policy, remainingCount);
      } catch (error) {
        logger.warn({ err: error, siteId: policy.id }, `Applying ${rule.policyField} failed`);
      }
      if (remainingCount === 0) return enqueueJob(db, retentionJob, {});
    }
  }
}

/** @type {import('../jobs/queue.js').JobType} */
export const retentionJob = {
  name: 'apply_retention',
  cron: '41 * * * *',
  pollIntervalMs: 30_000,
  runJob: applyPolicies,
};
