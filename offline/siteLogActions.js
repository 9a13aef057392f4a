import { EMPTY_MARKER, findAcknowledgement, MAX_READ_NOTE_COUNT } from '@gatebook/domain/siteLog';

import { acknowledgeNote, createNote, markNotesRead } from '../api/siteLog';
import { siteLogMarkerCollection, siteNoteCollection } from '../caching/siteLogQueries';
import { formatCount } from '../utils/text';

function buildRequestBody({ recordId: id, siteId, createdAt, payload }) {
  return { ...payload.body, id, siteId, createdAt };
}

function addAcknowledgement(note, { userId, userName, createdAt, payload: { revision } }) {
  if (findAcknowledgement(note, userId)?.revision >= revision) return note;
  const otherAcknowledgements = note.acknowledgements.filter((other) => other.userId !== userId);
  const acknowledgement = {
    userId,
    userName,
    revision,
    acknowledgedAt: createdAt,
    isPending: true,
  };
  return { ...note, acknowledgements: [...otherAcknowledgements, acknowledgement] };
}

export const siteLogActionTypes = {
  'siteNote.create': {
    collection: siteNoteCollection,
    createsRecord: true,
    sendAction: (client, action, options) => createNote(client, buildRequestBody(action), options),
    applyAction: (note, action) =>
      note ?? {
        ...buildRequestBody(action),
        authorId: action.userId,
        authorName: action.userName,
        issuedBy: action.payload.body.isPinned ? action.userId : null,
        revision: 1,
        acknowledgements: [],
      },
    describeAction: ({ payload }) => ({ title: 'Site log note', details: payload.body.text }),
  },

  'siteNote.acknowledge': {
    collection: siteNoteCollection,
    sendAction: (client, { recordId, createdAt: acknowledgedAt, payload: { revision } }, options) =>
      acknowledgeNote(client, recordId, { revision, acknowledgedAt }, options),
    applyAction: (note, action) => note && addAcknowledgement(note, action),
    describeAction: ({ payload }) => ({
      title: 'Acknowledge standing order',
      details: payload.text,
    }),
  },

  'siteLogMarker.markRead': {
    collection: siteLogMarkerCollection,
    sendAction: (client, { siteId, payload: { notes } }, options) =>
      markNotesRead(client, { siteId, notes }, options),
    applyAction: (marker = EMPTY_MARKER, { recordId, payload }) => ({
      ...marker,
      id: recordId,
      readNotes: [...marker.readNotes, ...payload.notes],
    }),
    isReplayedWhenRejected: () => true,
    describeAction: ({ payload }) => ({
      title: `Read ${formatCount(payload.notes.length, 'note')} in the site log`,
    }),
  },
};

/** @param {{text: string, isPinned: boolean}} body */
export function buildCreateNoteAction(noteId, body) {
  return { type: 'siteNote.create', recordId: noteId, payload: { body } };
}

export function buildAcknowledgeOrderAction(reader, { id, revision, text }) {
  return {
    type: 'siteNote.acknowledge',
    recordId: id,
    payload: { revision, text },
    author: reader,
  };
}

export function buildMarkNotesReadAction(reader, readNotes) {
  const notes = readNotes
    .slice(0, MAX_READ_NOTE_COUNT)
    .map(({ id, revision }) => ({ id, revision }));
  return {
    type: 'siteLogMarker.markRead',
    recordId: reader.id,
    payload: { notes },
    author: reader,
  };
}
