import {
  groupIntoEvacuations,
  isWithinJoinWindow,
  JOIN_WINDOW_MS,
} from '@gatebook/domain/rollCalls';
import { randomUUID } from 'node:crypto';

import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { ApiError } from '../http/errors.js';
import { finalizeEvacuationIfEnded } from './endService.js';
import { resolveEvacuationAlert } from './evacuationAlert.js';
import { logEvacuationRecords, logRecordsIfEnded } from './feedChanges.js';
import * as queries from './queries.js';
import { requireEvacuation } from './resultService.js';

/** Returns the new ID. It is the roll call's unless that is taken, so an offline device knows it. */
async function createEvacuation(db, { id, siteId }) {
  if (await queries.insertEvacuation(db, id, siteId)) return id;
  return createEvacuation(db, { id: randomUUID(), siteId });
}

/** Prefers one that had begun by `startedAt`, since earlier marks do not belong to a later one. */
async function findConcurrentEvacuation(db, { siteId, startedAt }) {
  const rollCalls = await queries.selectRollCallsInPeriod(db, {
    siteId,
    startAt: new Date(startedAt.getTime() - JOIN_WINDOW_MS),
    endAt: new Date(startedAt.getTime() + JOIN_WINDOW_MS),
  });
  const candidates = groupIntoEvacuations(rollCalls, new Date()).filter((evacuation) =>
    isWithinJoinWindow(evacuation, startedAt)
  );
  return candidates.findLast((evacuation) => evacuation.startedAt <= startedAt) ?? candidates[0];
}

/** An offline device names an evacuation by a roll call, which can have joined another one since. */
async function findNamedEvacuation(db, id) {
  return (await queries.findEvacuation(db, id)) ?? queries.findRollCallEvacuation(db, id);
}

/** An unknown `evacuationId` is ignored: the roll call that began it may still be unsent. */
async function findEvacuationToJoin(db, rollCall, evacuationId) {
  const evacuation = evacuationId && (await findNamedEvacuation(db, evacuationId));
  if (!evacuation) return findConcurrentEvacuation(db, rollCall);
  if (evacuation.siteId !== rollCall.siteId) throw new ApiError('not_found');
  return evacuation;
}

/** Returns the evacuation ID for a new `rollCall`. Call `lockSiteEvacuations` first. */
export async function assignEvacuation(db, rollCall, { evacuationId, isNewEvacuation }) {
  const evacuation = !isNewEvacuation && (await findEvacuationToJoin(db, rollCall, evacuationId));
  if (!evacuation) return createEvacuation(db, rollCall);
  // A device that receives one roll call of an old evacuation must know that there are others.
  const otherRollCalls = await queries.selectEvacuationRollCalls(db, [evacuation.id]);
  const otherIds = otherRollCalls.map(({ id }) => id);
  logRecordChanges(db, rollCall.siteId, 'roll-calls', otherIds);
  await logRecordsIfEnded(db, evacuation.id);
  return evacuation.id;
}

async function moveRollCall(db, user, { action, rollCall, evacuationId }) {
  await queries.updateRollCallEvacuation(db, rollCall.id, evacuationId);
  await recordAudit(db, user, {
    recordType: 'roll_call',
    action,
    oldValues: rollCall,
    newValues: { evacuationId },
  });
}

/** Moves the roll calls of `evacuationId` into the evacuation `id`. */
export async function mergeEvacuations(db, user, id, { evacuationId }) {
  const { siteId } = await requireEvacuation(db, user, id);
  await queries.lockSiteEvacuations(db, siteId);
  const target = await requireEvacuation(db, user, id);
  const source = await requireEvacuation(db, user, evacuationId);
  if (source.siteId !== siteId) throw new ApiError('not_found');
  if (source.id === target.id) return;
  // A merge can bring an older evacuation into the working set.
  await logEvacuationRecords(db, source);
  await logEvacuationRecords(db, target);
  await queries.updateMergeTarget(db, source.id, target.id);
  for (const rollCall of source.rollCalls) {
    await moveRollCall(db, user, { action: 'merge', rollCall, evacuationId: target.id });
  }
  await resolveEvacuationAlert(db, user, source.id);
}

/** Gives `rollCall` its own evacuation, unless it has one. Call `lockSiteEvacuations` first. */
export async function moveToNewEvacuation(db, user, rollCall) {
  const evacuation = await requireEvacuation(db, user, rollCall.evacuationId);
  if (evacuation.rollCalls.length === 1) return;
  await logEvacuationRecords(db, evacuation);
  const evacuationId = await createEvacuation(db, rollCall);
  await moveRollCall(db, user, { action: 'separate', rollCall, evacuationId });
  await finalizeEvacuationIfEnded(db, user, evacuation.id);
}
