import { hasRole } from '@gatebook/domain/roles';
import { clampEndTime } from '@gatebook/domain/time';
import { assessPosition, assessTiming, canReadTimeEntries } from '@gatebook/domain/timeEntries';

import { lockUser } from '../accounts/userQueries.js';
import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges, logUserChange } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { resolveDateRange } from '../sites/dateRange.js';
import { getSite } from '../sites/service.js';
import { resolveAlertIfStaffed } from '../staffing/understaffedAlert.js';
import * as queries from './queries.js';

// How slow the clock of a client that omits the Sent-At header is taken to be, at most.
const ASSUMED_CLOCK_LAG_MS = 60_000;

/** Call it after the write. An entry at one site can end or reopen a shift at another. */
export async function recordTimeEntryChange(db, user, change) {
  await recordAudit(db, user, { recordType: 'time_entry', ...change });
  const entry = change.oldValues ?? change.newValues;
  for (const { siteId } of [entry, ...(await queries.selectLatestTimeEntries(db, entry.userId))]) {
    logRecordChanges(db, siteId, 'staff', [entry.userId]);
  }
  logUserChange(db, entry.userId);
  await resolveAlertIfStaffed(db, entry.siteId);
}

/** Puts `entry` on the review list when it belongs to the supervisor who made the change. */
export async function flagOwnChange(db, user, entry) {
  if (entry.userId === user.id) await queries.addOwnChangeFlag(db, entry.id);
}

function requireReadAccess(user, userId) {
  if (!canReadTimeEntries(user, userId)) throw new ApiError('role_not_allowed');
}

/** Resolves a list's dates, and limits a guard to their own records. */
export async function resolveListFilter(db, user, query) {
  if (query.userId) requireReadAccess(user, query.userId);
  const userId = hasRole(user, 'supervisor') ? query.userId : user.id;
  return { ...query, ...(await resolveDateRange(db, query)), userId };
}

/** Checks a time that a supervisor entered. `previous` and `next` are optional entries. */
export function requireTimeBetween(at, { previous, next }) {
  if (at > new Date()) throw new ApiError('entry_in_future');
  if (previous && at <= previous.at) throw new ApiError('entry_before_previous');
  if (next && at >= next.at) throw new ApiError('entry_after_next');
}

export async function getTimeEntry(db, user, id) {
  const entry = requireSiteRecord(user, await queries.findTimeEntry(db, id));
  requireReadAccess(user, entry.userId);
  return entry;
}

function getExpectedKind(previousEntry) {
  return previousEntry?.kind === 'in' ? 'out' : 'in';
}

/** A delayed entry cannot be made again, so it keeps its time and is flagged instead of rejected. */
async function sequenceDelayedEntry(db, entry) {
  const { previous, next } = await queries.findAdjacentEntries(db, entry);
  const isInSequence = entry.kind === getExpectedKind(previous) && entry.kind !== next?.kind;
  const flags = new Set(entry.flags).add('delayed_sync');
  if (!isInSequence) flags.add('out_of_sequence');
  return { ...entry, flags: [...flags] };
}

/** False when only its device's slow clock dates `entry` before the user's latest entry. */
function isMadeBeforeLatest(entry, [latestEntry, secondLatestEntry], sentAt) {
  const clockLagMs = sentAt ? Math.max(entry.receivedAt - sentAt, 0) : ASSUMED_CLOCK_LAG_MS;
  return latestEntry.at - entry.at > clockLagMs || entry.at < secondLatestEntry?.at;
}

/** A live entry follows the user's latest one, also when the clocks of two devices differ. */
async function sequenceLiveEntry(db, entry, sentAt) {
  const latestEntries = await queries.selectLatestTimeEntries(db, entry.userId);
  const [latestEntry] = latestEntries;
  if (entry.kind !== getExpectedKind(latestEntry)) {
    throw new ApiError(entry.kind === 'in' ? 'already_clocked_in' : 'not_clocked_in');
  }
  if (!latestEntry) return entry;
  if (isMadeBeforeLatest(entry, latestEntries, sentAt)) return sequenceDelayedEntry(db, entry);
  return { ...entry, at: clampEndTime(latestEntry.at, entry.at) };
}

export async function createTimeEntry(db, user, id, { isDelayed, sentAt, ...fields }) {
  const receivedAt = new Date();
  const deviceAt = fields.at ?? receivedAt;
  const timing = assessTiming(deviceAt, receivedAt);
  const position = assessPosition(await getSite(db, user, fields.siteId), fields);
  if (position.flags.length > 0 && !fields.overrideReason) {
    throw new ApiError('override_reason_required');
  }

  await lockUser(db, user.id);
  const receivedEntry = {
    ...fields,
    id,
    userId: user.id,
    at: timing.at,
    deviceAt,
    receivedAt,
    distanceM: position.distanceM,
    flags: [...position.flags, ...timing.flags],
  };
  const entry =
    isDelayed || timing.flags.includes('delayed_sync')
      ? await sequenceDelayedEntry(db, receivedEntry)
      : await sequenceLiveEntry(db, receivedEntry, sentAt);
  await queries.insertTimeEntry(db, entry);
  await recordTimeEntryChange(db, user, { action: 'create', newValues: entry });
}

export async function correctTimeEntry(db, user, id, { reason, ...edit }) {
  const entry = requireSiteRecord(user, await queries.lockTimeEntry(db, id));
  const { at } = await checkEdit(db, entry, edit);
  const { previous, next } = await queries.findAdjacentEntries(db, entry);
  // Moving an entry past another would split its shift. An unpaired entry may need exactly that move.
  const isPaired = entry.kind === 'in' ? next?.kind === 'out' : previous?.kind === 'in';
  requireTimeBetween(at, isPaired ? { previous, next } : {});

  await queries.updateTimeEntryRow(db, { id, at, correctedBy: user.id, correctionReason: reason });
  await flagOwnChange(db, user, entry);
  await recordTimeEntryChange(db, user, {
    action: 'update',
    oldValues: entry,
    newValues: { at },
    reason,
  });
}

export async function deleteTimeEntry(db, user, id, { reason }) {
  const entry = requireSiteRecord(user, await queries.lockTimeEntry(db, id));
  await queries.deleteTimeEntryRow(db, id);
  if (entry.userId === user.id) await queries.upsertDeletedTimeEntry(db, entry);
  await recordTimeEntryChange(db, user, { action: 'delete', oldValues: entry, reason });
}
