import { ERASED_NAME } from '@gatebook/domain/erasure';
import { assessDeviceTime, clampEndTime } from '@gatebook/domain/time';

import { recordAudit } from '../audit/recordAudit.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { flagRecord } from '../review/service.js';
import * as queries from './queries.js';

// Audit rows hold counts and no person of the list, so an erasure does not need to rewrite them.
const recordType = 'roll_call';

async function lockRollCallForEdit(db, user, id) {
  const rollCall = requireSiteRecord(user, await queries.lockRollCall(db, id));
  if (rollCall.guardId !== user.id) throw new ApiError('roll_call_not_own');
  if (rollCall.finishedAt) throw new ApiError('roll_call_finished');
  return rollCall;
}

async function redactErasedVisitors(db, siteId, people) {
  const personIds = people.map(({ id }) => id);
  const visitors = await queries.lockVisitors(db, siteId, personIds);
  const erasedIds = new Set(visitors.filter(({ erasedAt }) => erasedAt).map(({ id }) => id));
  return people.map((person) =>
    erasedIds.has(person.id) ? { ...person, fullName: ERASED_NAME } : person
  );
}

/** Returns the time to store for an optional `deviceAt`, and flags the roll call if it replaces it. */
async function acceptOptionalTime(db, user, id, deviceAt) {
  if (!deviceAt) return null;
  const time = assessDeviceTime(deviceAt);
  await flagRecord(db, user, recordType, id, time);
  return time.at;
}

export async function listRoster(db, query) {
  const rows = await queries.selectRoster(db, query);
  return buildPage(rows, query.limit, ({ arrivedAt, id }) => ({ timestamp: arrivedAt, id }));
}

export async function listRollCalls(db, query) {
  const rows = await queries.selectRollCalls(db, query);
  return buildPage(rows, query.limit, ({ startedAt, id }) => ({ timestamp: startedAt, id }));
}

export async function getRollCall(db, user, id) {
  const rollCall = requireSiteRecord(user, await queries.findRollCall(db, id));
  return queries.loadRollCallPeople(db, rollCall);
}

export async function addRollCallPeople(db, user, id, { people }) {
  const rollCall = await lockRollCallForEdit(db, user, id);
  const acceptedPeople = [];
  for (const person of await redactErasedVisitors(db, rollCall.siteId, people)) {
    const safeAt = await acceptOptionalTime(db, user, id, person.safeAt);
    acceptedPeople.push({ ...person, safeAt });
  }
  await queries.upsertRollCallPeople(db, id, acceptedPeople);
  const counts = await queries.updateRollCallCounts(db, id);
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: rollCall,
    newValues: counts,
  });
}

/** The ID of the user's own unfinished roll call is accepted, so that an upload can start again. */
export async function createRollCall(db, user, id, { siteId, startedAt, people }) {
  const startTime = assessDeviceTime(startedAt);
  const rollCall = { id, siteId, guardId: user.id, startedAt: startTime.at };
  if (await queries.insertRollCall(db, rollCall)) {
    await recordAudit(db, user, { recordType, action: 'create', newValues: rollCall });
    await flagRecord(db, user, recordType, id, startTime);
  } else {
    const stored = await queries.lockRollCall(db, id);
    const isRestart = stored?.guardId === user.id && stored.siteId === siteId && !stored.finishedAt;
    if (!isRestart) throw new ApiError('duplicate_id');
  }
  if (people) await addRollCallPeople(db, user, id, { people });
}

export async function finishRollCall(db, user, id, { finishedAt, listUpdatedAt }) {
  const rollCall = await lockRollCallForEdit(db, user, id);
  const finishTime = assessDeviceTime(finishedAt);
  const changes = {
    finishedAt: clampEndTime(rollCall.startedAt, finishTime.at),
    listUpdatedAt: await acceptOptionalTime(db, user, id, listUpdatedAt),
  };
  await queries.updateRollCallFinish(db, id, changes);
  await recordAudit(db, user, {
    recordType,
    action: 'finish',
    oldValues: rollCall,
    newValues: changes,
  });
  await flagRecord(db, user, recordType, id, finishTime);
}

export async function deleteRollCall(db, user, id) {
  const { guardName, ...rollCall } = requireSiteRecord(user, await queries.lockRollCall(db, id));
  await queries.deleteRollCallRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: rollCall });
}
