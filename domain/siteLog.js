import { MAX_PAGE_SIZE } from './limits.js';
import { hasRole } from './roles.js';
import { createTextFields } from './textFields.js';

// A pinned note is a standing order. A marker holds what one user has read at one site: every note
// up to `readSequence`, and those in `readNotes`.

export const EMPTY_MARKER = { readSequence: 0, readNotes: [] };
export const MAX_READ_NOTE_COUNT = MAX_PAGE_SIZE;

export function canPinNote(user) {
  return hasRole(user, 'supervisor');
}

export function canChangeNote(user, note) {
  return canPinNote(user) || (note.authorId === user.id && !note.isPinned);
}

/** No time is compared, so a note that reaches the server late is still unread. */
export function isNoteUnread(note, userId, { readSequence, readNotes }) {
  const isOwnText = (note.editedBy ?? note.authorId) === userId;
  const isListed = readNotes.some(
    ({ id, revision }) => id === note.id && revision >= note.revision
  );
  return !(isOwnText || isListed || note.sequence <= readSequence);
}

export function findAcknowledgement(note, userId) {
  return note.acknowledgements.find((acknowledgement) => acknowledgement.userId === userId);
}

/** An acknowledgement counts only for the wording that its user saw. */
export function needsAcknowledgement(note, userId) {
  return (
    note.isPinned &&
    note.issuedBy !== userId &&
    findAcknowledgement(note, userId)?.revision !== note.revision
  );
}

/**
 * Advances `readSequence` to just before the first unread note, which keeps `readNotes` short. An
 * entry whose note is not in `notes` stays, since that note can still be in a device's queue.
 *
 * @param {object[]} notes The site's latest notes, by ascending `sequence`.
 */
export function compactMarker(marker, userId, notes) {
  const unreadIndex = notes.findIndex((note) => isNoteUnread(note, userId, marker));
  const coveredNotes = unreadIndex === -1 ? notes : notes.slice(0, unreadIndex);
  const coveredIds = new Set(coveredNotes.map((note) => note.id));
  return {
    readSequence: Math.max(marker.readSequence, coveredNotes.at(-1)?.sequence ?? 0),
    readNotes: marker.readNotes.filter(({ id }) => !coveredIds.has(id)).slice(-MAX_READ_NOTE_COUNT),
  };
}

/** @param z The caller's zod module. */
export function createNoteShape(z) {
  return {
    text: createTextFields(z).requireText('Write the note'),
    isPinned: z.boolean('Choose whether this is a standing order'),
  };
}
