import { randomUUID } from 'node:crypto';

import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { findAdjacentEntries, insertTimeEntry, lockTimeEntry } from '../timeEntries/queries.js';
import { getTimeEntry, recordTimeEntryAudit, requireTimeBetween } from '../timeEntries/service.js';
import { findShift } from './queries.js';

/** Returns the shift that the entry starts or ends. */
export async function getEntryShift(db, user, timeEntryId) {
  const entry = await getTimeEntry(db, user, timeEntryId);
  const firstEntry = entry.kind === 'in' ? entry : (await findAdjacentEntries(db, entry)).previous;
  return requireSiteRecord(user, firstEntry && (await findShift(db, firstEntry.id)));
}

/** Adds the clock-out that the shift's user forgot. It has no position and no selfie. */
export async function closeShift(db, user, id, { at, reason }) {
  const inEntry = await lockTimeEntry(db, id);
  const shift = requireSiteRecord(user, inEntry && (await findShift(db, id)));
  if (shift.endedAt) throw new ApiError('shift_already_ended');
  const { next } = await findAdjacentEntries(db, inEntry);
  requireTimeBetween(at, { previous: inEntry, next });

  const outEntry = {
    id: randomUUID(),
    siteId: shift.siteId,
    userId: shift.userId,
    kind: 'out',
    at,
  };
  await insertTimeEntry(db, {
    ...outEntry,
    receivedAt: new Date(),
    flags: [],
    correctedBy: user.id,
    correctionReason: reason,
  });
  await recordTimeEntryAudit(db, user, {
    action: 'close_shift',
    newValues: { ...outEntry, userName: inEntry.userName },
    reason,
  });
}
