import { redactErasedFields, redactErasedPurpose } from '@gatebook/domain/erasure';
import { findPassProblem } from '@gatebook/domain/recurringPasses';
import { assessDeviceTime } from '@gatebook/domain/time';
import { DateTime } from 'luxon';
import { randomUUID } from 'node:crypto';

import { ApiError } from '../http/errors.js';
import { createVisitorIfAbsent, lockSiteVisitor } from '../visitors/service.js';
import { recordAdmission } from '../watchlist/matchService.js';
import { mergeCheckIn } from './checkInService.js';
import { applyReceivedCheckOut } from './checkOutService.js';
import { addVisitAliases } from './duplicateQueries.js';
import { mergeDuplicateWalkIns } from './duplicateService.js';
import { findEntryPass, findStayEndingAfter, selectRelatedVisits } from './stayQueries.js';
import { findDeletedGateNote, requireTransition, saveNewVisit } from './writeSteps.js';

/** An entry never edits the holder. The request names them in case the pass has been deleted. */
async function lockHolder(db, user, pass, { siteId, visitor, visitorId }) {
  const id = pass?.visitorId ?? visitorId ?? visitor.id ?? randomUUID();
  if (!pass && visitor) await createVisitorIfAbsent(db, user, { ...visitor, id, siteId });
  return lockSiteVisitor(db, siteId, id);
}

/** The holder's lock serializes the entries of all gates. */
async function lockEntryRecords(db, user, entry) {
  const checkInTime = assessDeviceTime(entry.checkInAt);
  const pass = await findEntryPass(db, entry.siteId, entry.recurringPassId);
  const visitor = await lockHolder(db, user, pass, entry);
  const stay = await findStayEndingAfter(db, visitor.id, checkInTime.at);
  return { checkInTime, pass, visitor, stay };
}

/** Returns the ID of the visit that already records a delayed entry's stay, or else `newVisitId`. */
export async function resolvePassEntryId(db, user, newVisitId, entry) {
  if (!entry.recurringPassId || !entry.isDelayed) return newVisitId;
  const { stay } = await lockEntryRecords(db, user, entry);
  return stay?.id ?? newVisitId;
}

function findEntryProblem(pass, checkInAt) {
  if (!pass) return 'pass_deleted';
  return findPassProblem(pass, DateTime.fromJSDate(checkInAt, { zone: pass.timezone }).toISODate());
}

async function mergeEntry(db, user, stay, entry, passFlags) {
  const { destination, vehicle } = entry;
  const fields = redactErasedFields(stay.visitor, { destination, ...(vehicle && { vehicle }) });
  // A badge that was printed offline has the entry's own ID.
  if (entry.id && entry.id !== stay.id) await addVisitAliases(db, stay.id, [entry.id]);
  await mergeCheckIn(db, user, stay, entry, fields, passFlags);
}

/**
 * Records an entry on a multi-day pass as a new visit. With `isDelayed`, the holder has already
 * been admitted, so an invalid pass is a flag, and a stay that another gate recorded is merged.
 */
export async function recordPassEntry(db, user, id, entry) {
  const { siteId, recurringPassId, hostId, hostName, purpose, destination, vehicle } = entry;
  const { checkInTime, pass, visitor, stay } = await lockEntryRecords(db, user, entry);
  const checkInAt = checkInTime.at;
  const problem = findEntryProblem(pass, checkInAt);
  if (problem && !entry.isDelayed) throw new ApiError(problem);
  if (stay && !entry.isDelayed) requireTransition(stay, 'on_site');

  const passFlags = problem ? [problem] : [];
  if (stay) return mergeEntry(db, user, stay, entry, passFlags);

  const visitorId = visitor.id;
  const earlierVisits = await selectRelatedVisits(db, {
    visitorId,
    recurringPassId,
    observedAt: checkInAt,
  });
  const sentDetails = { siteId, recurringPassId, hostId, hostName, purpose, destination, vehicle };
  const details = redactErasedPurpose(visitor, sentDetails);
  const holderIds = [visitorId, entry.visitorId ?? entry.visitor.id];
  const gateNote = pass
    ? pass.gateNote
    : await findDeletedGateNote(db, 'recurring_pass', recurringPassId, holderIds);
  const arrival = { status: 'on_site', checkInAt, checkInBy: user.id };
  const visit = await saveNewVisit(
    db,
    user,
    { ...details, ...arrival, id, visitor, visitorId, gateNote },
    [...checkInTime.flags, ...passFlags]
  );
  await recordAdmission(db, user, visit, entry.watchlistAdmission);
  await mergeDuplicateWalkIns(db, user, visit, { mergesDuplicates: true });
  return applyReceivedCheckOut(db, visit, earlierVisits);
}
