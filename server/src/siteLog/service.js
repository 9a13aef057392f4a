import { canChangeNote, canPinNote, compactMarker } from '@gatebook/domain/siteLog';
import { assessDeviceTime } from '@gatebook/domain/time';

import { findDeletedRecord } from '../audit/deletedRecords.js';
import { checkEdit } from '../audit/editConflicts.js';
import { recordAudit } from '../audit/recordAudit.js';
import { logRecordChanges } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import { buildPage } from '../http/pagination.js';
import { resolveDateRange } from '../sites/dateRange.js';
import * as queries from './queries.js';

const recordType = 'site_note';

/** Notes are not on the review list, so only the audit row has a time that was replaced. */
function getReplacedDeviceTime({ flags, deviceAt }) {
  return flags.length > 0 ? deviceAt : undefined;
}

function requirePinPermission(user, { isPinned }) {
  if (isPinned && !canPinNote(user)) throw new ApiError('standing_order_not_allowed');
}

async function lockNoteForChange(db, user, id) {
  const note = requireSiteRecord(user, await queries.lockNote(db, id));
  requirePinPermission(user, note);
  if (!canChangeNote(user, note)) throw new ApiError('site_note_not_own');
  return note;
}

export async function getNote(db, user, id) {
  return requireSiteRecord(user, await queries.findNote(db, id));
}

export async function getNoteUnlessDeleted(db, user, id) {
  const note = await queries.findNote(db, id);
  return note && requireSiteRecord(user, note);
}

export async function listNotes(db, query) {
  const rows = await queries.selectNotes(db, { ...query, ...(await resolveDateRange(db, query)) });
  return buildPage(rows, query.limit, ({ createdAt, id }) => ({ timestamp: createdAt, id }));
}

export async function createNote(db, user, id, { siteId, text, isPinned = false, createdAt }) {
  const creationTime = assessDeviceTime(createdAt);
  const note = { id, siteId, authorId: user.id, text, isPinned, createdAt: creationTime.at };
  requirePinPermission(user, note);
  await queries.insertNote(db, note);
  const newValues = { ...note, deviceAt: getReplacedDeviceTime(creationTime) };
  await recordAudit(db, user, { recordType, action: 'create', newValues });
}

export async function updateNote(db, user, id, edit) {
  const note = await lockNoteForChange(db, user, id);
  const { text = note.text, isPinned = note.isPinned } = await checkEdit(db, note, edit);
  requirePinPermission(user, { isPinned });
  const hasNewText = text !== note.text;
  if (!hasNewText && isPinned === note.isPinned) return;

  if (hasNewText) await queries.updateNoteText(db, id, text, user.id);
  await queries.updateNotePin(db, id, isPinned, user.id);
  const newValues = { text, isPinned, revision: hasNewText ? note.revision + 1 : note.revision };
  await recordAudit(db, user, { recordType, action: 'update', oldValues: note, newValues });
}

export async function deleteNote(db, user, id) {
  const note = await lockNoteForChange(db, user, id);
  await queries.deleteNoteRow(db, id);
  const { siteId, authorId, text, isPinned, createdAt, revision } = note;
  const oldValues = { id, siteId, authorId, text, isPinned, createdAt, revision };
  await recordAudit(db, user, { recordType, action: 'delete', oldValues });
}

/** An observation: it is recorded even if the order has been reworded, unpinned or deleted since. */
export async function acknowledgeNote(db, user, id, fields) {
  const storedNote = await queries.lockNote(db, id);
  const note = requireSiteRecord(user, storedNote ?? (await findDeletedRecord(db, recordType, id)));
  const { revision = note.revision } = fields;
  if (revision > note.revision) throw new ApiError('site_note_revision_unknown');

  const deviceTime = assessDeviceTime(fields.acknowledgedAt);
  const acknowledgement = { revision, acknowledgedAt: deviceTime.at };
  const isRepeat =
    storedNote && !(await queries.insertAcknowledgement(db, note, user.id, acknowledgement));
  if (isRepeat) return;
  const deviceAt = getReplacedDeviceTime(deviceTime);
  const newValues = { id, siteId: note.siteId, ...acknowledgement, deviceAt };
  await recordAudit(db, user, { recordType, action: 'acknowledge', newValues });
}

/** Reading changes no record, so it has no audit row. */
export async function markNotesRead(db, user, _id, { siteId, notes }) {
  const { readSequence, readNotes } = await queries.lockMarker(db, siteId, user.id);
  const marker = { readSequence, readNotes: [...readNotes, ...notes] };
  const recentNotes = await queries.selectRecentNotes(db, siteId);
  await queries.updateMarker(db, siteId, user.id, compactMarker(marker, user.id, recentNotes));
  logRecordChanges(db, siteId, 'site-log-markers', [user.id]);
}
