import { isSiteMember } from '@gatebook/domain/roles';
import {
  calculateShiftMinutes,
  canReviewHours,
  isShiftOverMaximum,
} from '@gatebook/domain/timeEntries';
import { randomUUID } from 'node:crypto';

import { findUser, lockUser } from '../accounts/userQueries.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { findAdjacentEntries, insertTimeEntry, lockTimeEntry } from '../timeEntries/queries.js';
import {
  flagOwnChange,
  getTimeEntry,
  recordTimeEntryChange,
  requireTimeBetween,
} from '../timeEntries/service.js';
import { findShift, updateShiftMaximum } from './queries.js';

/** Returns the shift that the entry starts or ends. */
export async function getEntryShift(db, user, timeEntryId) {
  const entry = await getTimeEntry(db, user, timeEntryId);
  const firstEntry = entry.kind === 'in' ? entry : (await findAdjacentEntries(db, entry)).previous;
  return requireSiteRecord(user, firstEntry && (await findShift(db, firstEntry.id)));
}

async function lockShift(db, user, id) {
  const inEntry = await lockTimeEntry(db, id);
  return { inEntry, shift: requireSiteRecord(user, inEntry && (await findShift(db, id))) };
}

/** An entry that a supervisor adds has no position and no selfie. */
async function addEntry(db, user, entry, { action, reason }) {
  await insertTimeEntry(db, {
    ...entry,
    receivedAt: new Date(),
    flags: [],
    correctedBy: user.id,
    correctionReason: reason,
  });
  await recordTimeEntryChange(db, user, { action, newValues: entry, reason });
}

/** Adds the shift's missing clock-out. */
export async function closeShift(db, user, id, { at, reason }) {
  const { inEntry, shift } = await lockShift(db, user, id);
  if (shift.endedAt) throw new ApiError('shift_already_ended');
  const { next } = await findAdjacentEntries(db, inEntry);
  requireTimeBetween(at, { previous: inEntry, next });

  const { siteId, userId, userName } = inEntry;
  const outEntry = { id: randomUUID(), siteId, userId, userName, kind: 'out', at };
  await addEntry(db, user, outEntry, { action: 'close_shift', reason });
  await flagOwnChange(db, user, outEntry);
}

/** A shift over its maximum can have a missing clock-out, so a later clock-in may split it. */
function canStartAfter(previousShift, { endedAt }) {
  if (!previousShift.isOpen && !previousShift.endedAt) return true;
  const leavesUnpairedClockOut = Boolean(previousShift.endedAt && endedAt);
  return isShiftOverMaximum(previousShift, new Date()) && !leavesUnpairedClockOut;
}

async function requireFreeInterval(db, { userId, startedAt, endedAt }) {
  for (const [field, at] of Object.entries({ startedAt, endedAt })) {
    if (at > new Date()) throw new ApiError('entry_in_future', { field });
  }
  if (endedAt && endedAt <= startedAt) throw new ApiError('shift_ends_before_start');

  const { previous, next } = await findAdjacentEntries(db, { userId, at: startedAt });
  const previousShift = previous && (await findShift(db, previous.id));
  if (previousShift && !canStartAfter(previousShift, { endedAt })) {
    throw new ApiError('shift_overlaps', { field: 'startedAt' });
  }
  if (endedAt && endedAt >= next?.at) throw new ApiError('entry_after_next', { field: 'endedAt' });
  if (!endedAt && next?.kind === 'in') throw new ApiError('shift_end_required');
}

/** Without `endedAt`, the clock-in pairs with the clock-out that follows it, or stays open. */
export async function addShift(db, user, id, fields) {
  const { siteId, userId, startedAt, endedAt, reason } = fields;
  await lockUser(db, userId);
  const member = await findUser(db, userId);
  if (!member || !isSiteMember(member, siteId)) throw new ApiError('shift_user_unknown');
  await requireFreeInterval(db, fields);

  const owner = { siteId, userId, userName: member.displayName };
  const audit = { action: 'add_missed', reason };
  // The clock-out is first: a clock-in without it would count as a guard who is present now.
  if (endedAt) {
    await addEntry(db, user, { ...owner, id: randomUUID(), kind: 'out', at: endedAt }, audit);
  }
  await addEntry(db, user, { ...owner, id, kind: 'in', at: startedAt }, audit);
  await flagOwnChange(db, user, { id, userId });
}

/** Makes a shift over its maximum count. `durationMinutes` is the duration that `user` saw. */
export async function confirmShift(db, user, id, { durationMinutes }) {
  const { inEntry, shift } = await lockShift(db, user, id);
  if (!canReviewHours(user, shift.userId)) throw new ApiError('own_hours_not_reviewable');
  if (!shift.endedAt) throw new ApiError('shift_not_ended');
  if (calculateShiftMinutes(shift) !== durationMinutes) throw new ApiError('shift_changed');
  if (!isShiftOverMaximum(shift)) return;

  await updateShiftMaximum(db, id, durationMinutes);
  await recordTimeEntryChange(db, user, {
    action: 'confirm_shift',
    oldValues: inEntry,
    newValues: { maxShiftMinutes: durationMinutes },
  });
  await flagOwnChange(db, user, inEntry);
}
