import {
  countRollCallPeople,
  getLastMarkedAt,
  getLatestTime,
  isRollCallOpen,
  mergeEntries,
} from '@gatebook/domain/rollCalls';
import { assessDeviceTime, clampEndTime } from '@gatebook/domain/time';

import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges, logSiteWideChange } from '../changeLog/writeTransaction.js';
import { finalizeEvacuationIfEnded } from '../evacuations/endService.js';
import { raiseEvacuationAlert } from '../evacuations/evacuationAlert.js';
import { logRecordsIfEnded } from '../evacuations/feedChanges.js';
import { assignEvacuation, moveToNewEvacuation } from '../evacuations/membershipService.js';
import { lockSiteEvacuations, selectEntries } from '../evacuations/queries.js';
import { loadEvacuations } from '../evacuations/resultService.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { flagRecord } from '../review/service.js';
import { redactErasedPeople } from './erasure.js';
import * as queries from './queries.js';

// Audit rows hold counts and no person of the list, so an erasure does not need to rewrite them.
const recordType = 'roll_call';

async function lockRollCall(db, user, id) {
  const { siteId } = requireSiteRecord(user, await queries.findRollCall(db, id));
  await lockSiteEvacuations(db, siteId);
  return requireSiteRecord(user, await queries.lockRollCall(db, id));
}

async function lockRollCallForEdit(db, user, id) {
  const rollCall = await lockRollCall(db, user, id);
  if (rollCall.guardId !== user.id) throw new ApiError('roll_call_not_own');
  if (rollCall.finishedAt) throw new ApiError('roll_call_finished');
  return rollCall;
}

/** Returns the time to store for an optional `deviceAt`, and flags the roll call if it replaces it. */
async function acceptOptionalTime(db, user, id, deviceAt) {
  if (!deviceAt) return deviceAt;
  const time = assessDeviceTime(deviceAt);
  await flagRecord(db, user, recordType, id, time);
  return time.at;
}

/**
 * A mark from a clock that is ahead takes the evacuation's start, its earliest possible time. With
 * the time of receipt, it would override a withdrawal or a check-in that in fact followed it.
 */
async function acceptMarkTime(db, user, rollCall, deviceAt) {
  const acceptedAt = await acceptOptionalTime(db, user, rollCall.id, deviceAt);
  if (acceptedAt === deviceAt) return deviceAt;
  const [evacuation] = await loadEvacuations(db, [rollCall.evacuationId]);
  return evacuation.startedAt;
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
  const [evacuation] = await loadEvacuations(db, [rollCall.evacuationId]);
  const scope = { siteId: rollCall.siteId, endedAt: evacuation?.endedAt, rollCalls: [rollCall] };
  return { ...rollCall, people: mergeEntries(await selectEntries(db, scope)) };
}

async function updateCounts(db, rollCall) {
  const counts = countRollCallPeople(await queries.selectEntryMarks(db, rollCall.id));
  await queries.updateRollCallProgress(db, { ...rollCall, ...counts });
  return counts;
}

async function saveProgress(db, user, rollCall) {
  const counts = await updateCounts(db, rollCall);
  await recordAudit(db, user, {
    recordType,
    action: 'update',
    oldValues: rollCall,
    newValues: counts,
  });
}

/** A mark stays withdrawn when the roll call that withdrew it is separated or deleted. */
async function withdrawOtherMarks(db, user, rollCall, people) {
  const withdrawnPeople = people.filter(({ withdrawnAt }) => withdrawnAt);
  if (withdrawnPeople.length === 0) return;
  const entries = await queries.copyWithdrawals(db, rollCall, withdrawnPeople);
  const entryIds = entries.map(({ id }) => id);
  logRecordChanges(db, rollCall.siteId, 'roll-call-entries', entryIds);
  for (const otherId of new Set(entries.map(({ rollCallId }) => rollCallId))) {
    await saveProgress(db, user, await queries.findRollCall(db, otherId));
  }
}

async function savePeople(db, user, rollCall, people) {
  const { id } = rollCall;
  const acceptedPeople = [];
  for (const person of await redactErasedPeople(db, rollCall, people)) {
    const safeAt = await acceptMarkTime(db, user, rollCall, person.safeAt);
    const withdrawnAt = await acceptOptionalTime(db, user, id, person.withdrawnAt);
    acceptedPeople.push({ ...person, safeAt, withdrawnAt });
  }
  const entryIds = await queries.upsertEntries(db, id, acceptedPeople);
  logRecordChanges(db, rollCall.siteId, 'roll-call-entries', entryIds);
  const lastMarkedAt = getLatestTime(rollCall.lastMarkedAt, getLastMarkedAt(acceptedPeople));
  if (lastMarkedAt > rollCall.lastMarkedAt && !isRollCallOpen(rollCall, new Date())) {
    await logRecordsIfEnded(db, rollCall.evacuationId);
  }
  await saveProgress(db, user, { ...rollCall, lastMarkedAt });
  await withdrawOtherMarks(db, user, rollCall, acceptedPeople);
}

export async function addRollCallPeople(db, user, id, { people }) {
  await savePeople(db, user, await lockRollCallForEdit(db, user, id), people);
}

async function startRollCall(db, user, id, fields) {
  const { siteId, assemblyPoint } = fields;
  const startTime = assessDeviceTime(fields.startedAt);
  const start = { id, siteId, assemblyPoint, guardId: user.id, startedAt: startTime.at };
  const rollCall = { ...start, evacuationId: await assignEvacuation(db, start, fields) };
  await queries.insertRollCall(db, rollCall);
  await recordAudit(db, user, { recordType, action: 'create', newValues: rollCall });
  await flagRecord(db, user, recordType, id, startTime);
  await raiseEvacuationAlert(db, user, rollCall);
}

/** The ID of the user's own unfinished roll call is accepted, so that an upload can start again. */
export async function createRollCall(db, user, id, { people, ...fields }) {
  await lockSiteEvacuations(db, fields.siteId);
  const stored = await queries.findRollCall(db, id);
  if (!stored) {
    await startRollCall(db, user, id, fields);
  } else if (stored.guardId !== user.id || stored.siteId !== fields.siteId || stored.finishedAt) {
    throw new ApiError('duplicate_id');
  }
  if (people) await addRollCallPeople(db, user, id, { people });
}

/**
 * An offline device does not list later arrivals, and its result must not be "All safe". The caller
 * locks `rollCall`.
 */
export async function addOmittedPeople(db, actor, rollCall, finishedAt) {
  const people = await queries.selectOmittedPeople(db, rollCall, finishedAt);
  if (people.length > 0) await savePeople(db, actor, rollCall, people);
}

export async function finishRollCall(db, user, id, fields) {
  const { finishedAt, listUpdatedAt, addsOmittedPeople = false } = fields;
  const rollCall = await lockRollCallForEdit(db, user, id);
  const finishTime = assessDeviceTime(finishedAt);
  const changes = {
    finishedAt: clampEndTime(rollCall.startedAt, finishTime.at),
    listUpdatedAt: await acceptOptionalTime(db, user, id, listUpdatedAt),
  };
  if (addsOmittedPeople) await addOmittedPeople(db, user, rollCall, changes.finishedAt);
  await queries.updateRollCallFinish(db, id, { ...changes, addsOmittedPeople });
  // Two of its people can have been merged since the last mark.
  await updateCounts(db, await queries.findRollCall(db, id));
  await recordAudit(db, user, {
    recordType,
    action: 'finish',
    oldValues: rollCall,
    newValues: changes,
  });
  await flagRecord(db, user, recordType, id, finishTime);
  await finalizeEvacuationIfEnded(db, user, rollCall.evacuationId);
}

export async function separateRollCall(db, user, id) {
  await moveToNewEvacuation(db, user, await lockRollCall(db, user, id));
}

export async function deleteRollCall(db, user, id) {
  const { guardName, ...rollCall } = await lockRollCall(db, user, id);
  await queries.deleteRollCallRow(db, id);
  await recordAudit(db, user, { recordType, action: 'delete', oldValues: rollCall });
  // Removes its entries from the devices.
  logSiteWideChange(db, rollCall.siteId);
  await finalizeEvacuationIfEnded(db, user, rollCall.evacuationId);
}
