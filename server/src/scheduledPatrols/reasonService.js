import {
  canChangeMissedPatrolReason,
  getScheduledPatrolId,
} from '@gatebook/domain/scheduledPatrols';
import { addMinutes } from '@gatebook/domain/time';

import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import * as queries from './reasonQueries.js';
import { loadScheduledPatrols } from './service.js';

const recordType = 'missed_patrol_reason';

async function getScheduledPatrol(db, { siteId, routeId, dueAt }) {
  const scope = { siteIds: [siteId], startAt: dueAt, endAt: addMinutes(dueAt, 1) };
  const candidates = await loadScheduledPatrols(db, scope);
  const scheduledPatrol = candidates.find(
    ({ id }) => id === getScheduledPatrolId({ routeId, dueAt })
  );
  if (!scheduledPatrol) throw new ApiError('scheduled_patrol_unknown');
  return scheduledPatrol;
}

async function lockChangeableReason(db, user, id) {
  const record = requireSiteRecord(user, await queries.lockReason(db, id));
  if (!canChangeMissedPatrolReason(user, record))
    throw new ApiError('missed_patrol_reason_not_own');
  return record;
}

export async function getReason(db, user, id) {
  return requireSiteRecord(user, await queries.findReason(db, id));
}

/** Accepts any status, because an offline device cannot know of a colleague's patrol or reason. */
export async function createReason(db, user, id, fields) {
  const { routeName } = await getScheduledPatrol(db, fields);
  const record = { ...fields, id, routeName, authorId: user.id };
  await queries.insertReason(db, record);
  await recordAudit(db, user, { recordType, action: 'create', newValues: record });
}

export async function updateReason(db, user, id, edit) {
  const record = await lockChangeableReason(db, user, id);
  const changes = await checkEdit(db, record, edit);
  await queries.updateReasonRow(db, { ...record, ...changes });
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: record,
    newValues: changes,
  });
}

export async function deleteReason(db, user, id) {
  const { authorName, ...oldValues } = await lockChangeableReason(db, user, id);
  await queries.deleteReasonRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues });
}
