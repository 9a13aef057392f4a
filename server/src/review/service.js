import { canRoleMarkCauses } from '@gatebook/domain/review';
import { canReviewHours } from '@gatebook/domain/timeEntries';

import { recordAudit, recordAudits } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import * as queries from './queries.js';

function getListedSiteIds(user, { siteId }) {
  return siteId ? [siteId] : user.siteIds;
}

export async function listReviewItems(db, user, query) {
  const selectItems =
    query.order === 'priority' ? queries.selectItemsByPriority : queries.selectNewestItems;
  const rows = await selectItems(db, { ...query, siteIds: getListedSiteIds(user, query) });
  return buildPage(rows, query.limit, ({ priority, occurredAt, id }) => ({
    priority,
    timestamp: occurredAt,
    id,
  }));
}

export async function listReviewCounts(db, user, query) {
  return { items: await queries.countItemsByCauses(db, getListedSiteIds(user, query)) };
}

/**
 * Adds `flags` to a stored record, which puts it on the review list. The last argument is usually
 * the result of `assessDeviceTime`, whose replaced `deviceAt` the audit log then keeps.
 */
export async function flagRecord(db, user, recordType, id, { flags: addedFlags, deviceAt }) {
  if (addedFlags.length === 0) return;
  const record = await queries.lockReviewedRecord(db, recordType, id);
  const flags = [...new Set([...record.flags, ...addedFlags])];
  if (flags.length === record.flags.length) return;

  await queries.updateFlags(db, recordType, id, flags);
  await recordAudit(db, user, {
    recordType,
    action: 'flag',
    oldValues: record,
    newValues: { flags, deviceAt },
  });
}

/** Omits `long_shift`, which only a confirmation or a correction removes. */
async function requireMarkableCauses(db, user, { recordType, id }, causes) {
  if (causes.includes('own_change')) {
    const userId = await queries.findEntryUserId(db, recordType, id);
    if (!canReviewHours(user, userId)) throw new ApiError('own_hours_not_reviewable');
  }
  if (!canRoleMarkCauses(user, causes)) {
    throw new ApiError('role_not_allowed', { message: 'Ask an admin to check these texts' });
  }
  const markableCauses = causes.filter((cause) => cause !== 'long_shift');
  if (markableCauses.length === 0) throw new ApiError('shift_not_confirmed');
  return markableCauses;
}

/** Removes the `resolvedFlags` of a stored record. One that is added again is reviewed again. */
export async function unflagRecord(db, user, recordType, id, resolvedFlags) {
  const record = await queries.lockReviewedRecord(db, recordType, id);
  const isUnresolved = (flag) => !resolvedFlags.includes(flag);
  const flags = record.flags.filter(isUnresolved);
  if (flags.length === record.flags.length) return;

  await queries.updateFlags(db, recordType, id, flags);
  await queries.updateReviewedCauses(
    db,
    recordType,
    id,
    record.reviewedCauses.filter(isUnresolved)
  );
  await recordAudit(db, user, {
    recordType,
    action: 'unflag',
    oldValues: record,
    newValues: { flags },
  });
}

/** Marks only the `causes` that the supervisor saw: one that arose since keeps the record listed. */
export async function markReviewed(db, user, id, { recordType, causes }) {
  const record = requireSiteRecord(user, await queries.lockReviewedRecord(db, recordType, id));
  const unreviewedCauses = await queries.selectUnreviewedCauses(db, recordType, id);
  const seenCauses = unreviewedCauses.filter((cause) => causes.includes(cause));
  if (seenCauses.length === 0) return;
  const markedCauses = await requireMarkableCauses(db, user, { recordType, id }, seenCauses);

  const reviewedCauses = [...record.reviewedCauses, ...markedCauses];
  await queries.updateReviewedCauses(db, recordType, id, reviewedCauses);
  await recordAudit(db, user, {
    recordType,
    action: 'review',
    oldValues: record,
    newValues: { reviewedCauses },
  });
}

/** Skips an ID that is not listed for `cause` at the user's sites, such as a deleted record's. */
export async function markCauseReviewed(db, user, _id, { cause, ids }) {
  for (const recordType of queries.RECORD_TYPES) {
    const lockedIds = await queries.lockSiteRecords(db, recordType, { ids, siteIds: user.siteIds });
    if (lockedIds.length === 0) continue;

    const records = await queries.appendReviewedCause(db, recordType, lockedIds, cause);
    const changes = records.map(({ reviewedCauses, ...record }) => ({
      recordType,
      action: 'review',
      oldValues: { ...record, reviewedCauses: reviewedCauses.slice(0, -1) },
      newValues: { reviewedCauses },
    }));
    await recordAudits(db, user, changes);
  }
}
