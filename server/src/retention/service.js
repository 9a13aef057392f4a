import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { lockSite } from '../sites/queries.js';
import { getSite } from '../sites/service.js';
import { getZonedTime } from '../sites/zonedTime.js';
import * as queries from './queries.js';

/**
 * Returns `{siteId, cutoffAt}`. The cutoff is a site midnight, so records expire once a day: each
 * erasure makes the site's devices evict their cached history.
 */
export function buildExpiryFilter({ id, timezone }, dayCount) {
  if (!dayCount) return { siteId: id, cutoffAt: null };
  const cutoff = getZonedTime(Date.now(), timezone).minus({ days: dayCount }).startOf('day');
  return { siteId: id, cutoffAt: cutoff.toJSDate() };
}

export async function getPolicy(db, user, siteId) {
  await getSite(db, user, siteId);
  const { timezone, ...policy } = await queries.findPolicy(db, siteId);
  return policy;
}

export async function previewPolicy(db, user, siteId, policy) {
  const site = await getSite(db, user, siteId);
  const countRecords = (expiredQuery, dayCount) =>
    queries.countExpiredRecords(db, expiredQuery, buildExpiryFilter(site, dayCount));
  return {
    visitorCount: await countRecords(queries.EXPIRED_VISITORS, policy.visitorRetentionDays),
    timeEntryCount: await countRecords(queries.EXPIRED_TIME_ENTRIES, policy.selfieRetentionDays),
  };
}

export async function updatePolicy(db, user, siteId, edit) {
  await lockSite(db, siteId);
  const policy = await getPolicy(db, user, siteId);
  const changes = await checkEdit(db, policy, edit);
  await queries.updatePolicyColumns(db, { ...policy, ...changes });
  await recordAudit(db, user, {
    recordType: 'site',
    action: 'update',
    oldValues: { ...policy, siteId },
    newValues: changes,
  });
}
