import { getChanges, hasChanges } from '@gatebook/domain/edits';
import {
  applyIncidentChanges,
  buildIncidentClosure,
  INCIDENT_CATEGORY_LABELS,
  INCIDENT_SEVERITY_LABELS,
} from '@gatebook/domain/incidents';
import { parsePhotoId } from '@gatebook/domain/media';
import { clampEndTime } from '@gatebook/domain/time';

import { buildCorrectionEdit } from './correctedCreates';
import { createEditCorrection } from './editCorrection';
import { createUploadType } from './uploadType';
import * as incidentsApi from '../api/incidents';
import { deleteMedia } from '../api/media';
import { incidentCollection } from '../caching/incidentQueries';
import { formatCount, joinParts } from '../utils/text';

// `payload.incident` is a snapshot of the incident from when the action was created.

const UNCORRECTABLE_ERROR_CODES = ['not_found', 'incident_closed'];

const PHOTO_HINTS_BY_ERROR_CODE = {
  not_found:
    'The incident was deleted. To keep the photo, ask a supervisor to share it from this device.',
  photo_limit_reached:
    'Retry once another photo is removed, or ask a supervisor to share it from this device.',
};

function formatIncidentName({ category, locationText }) {
  return joinParts(INCIDENT_CATEGORY_LABELS[category], locationText);
}

function describeIncidentFields({ severity, description }) {
  return joinParts(INCIDENT_SEVERITY_LABELS[severity], description);
}

function describeIncidentEdit({ body, removedPhotoPaths }) {
  return joinParts(
    formatIncidentName(body),
    describeIncidentFields(body),
    removedPhotoPaths.length > 0 && `Remove ${formatCount(removedPhotoPaths.length, 'photo')}`
  );
}

export function mergeIncidentChanges(incident, { body, removedPhotoPaths }) {
  const photoPaths = incident.photoPaths.filter((path) => !removedPhotoPaths.includes(path));
  return { ...incident, ...getChanges(body), photoPaths };
}

function buildNewIncident({ recordId, siteId, createdAt, userId, userName, payload }) {
  return {
    occurredAt: createdAt,
    ...payload.body,
    id: recordId,
    siteId,
    reporterId: userId,
    reporterName: userName,
    status: 'open',
    photoPaths: [],
    createdAt,
  };
}

function addComment(incident, { userId, userName, createdAt, payload: { body } }) {
  const { comments = [] } = incident;
  if (comments.some(({ id }) => id === body.id)) return incident;
  const comment = {
    ...body,
    authorId: userId,
    authorName: userName,
    createdAt: clampEndTime(incident.createdAt, createdAt),
    isPending: true,
  };
  return applyIncidentChanges(incident, { comments: [...comments, comment] }, userId);
}

/** Resolves with null for a deleted incident. */
async function findIncident(client, id) {
  try {
    return await incidentsApi.getIncident(client, id);
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}

/** The fields are sent first, so that a conflict deletes no photo. */
async function sendIncidentEdit(client, { recordId, payload }, options) {
  const { body, removedPhotoPaths } = payload;
  // A photo-only edit sends no PATCH, which the server would reject for a closed incident.
  if (hasChanges(body)) {
    const incident = await incidentsApi.updateIncident(client, recordId, body, options);
    if (!incident || removedPhotoPaths.length === 0) return incident;
  }
  for (const photoPath of removedPhotoPaths) {
    await deleteMedia(client, parsePhotoId(photoPath), { onSiteVersion: options.onSiteVersion });
  }
  return findIncident(client, recordId);
}

export const incidentActionTypes = {
  'incident.create': {
    collection: incidentCollection,
    createsRecord: true,
    isCorrectedByEdit: true,
    uploadType: 'incident.addPhoto',
    sendAction: (client, { recordId: id, siteId, createdAt, payload }, options) =>
      incidentsApi.createIncident(client, { ...payload.body, id, siteId, createdAt }, options),
    applyAction: (incident, action) => incident ?? buildNewIncident(action),
    getFollowUp(action, errorCode) {
      if (errorCode !== 'duplicate_id') return null;
      const { body: fields, earlierBodies, removedPhotoPaths = [] } = action.payload;
      const body = buildCorrectionEdit(fields, earlierBodies);
      const payload = { incident: buildNewIncident(action), body, removedPhotoPaths };
      return { type: 'incident.update', payload };
    },
    describeAction: ({ payload: { body } }) => ({
      title: `Incident: ${formatIncidentName(body)}`,
      details: describeIncidentFields(body),
    }),
    getCorrection: () => ({ label: 'Correct', screen: 'NewIncident' }),
  },

  'incident.update': {
    collection: incidentCollection,
    uploadType: 'incident.addPhoto',
    sendAction: sendIncidentEdit,
    applyAction(incident, { userId, payload }) {
      if (incident?.status !== 'open') return incident;
      return applyIncidentChanges(incident, mergeIncidentChanges(incident, payload), userId);
    },
    describeAction: ({ payload }) => ({
      title: `Edit incident: ${formatIncidentName(payload.incident)}`,
      details: describeIncidentEdit(payload),
    }),
    getCorrection: createEditCorrection('EditIncident', UNCORRECTABLE_ERROR_CODES),
  },

  'incident.addPhoto': createUploadType({
    collection: incidentCollection,
    ownerField: 'incidentId',
    hintsByErrorCode: PHOTO_HINTS_BY_ERROR_CODE,
    addPhoto: (incident, photoPath) => ({
      ...incident,
      photoPaths: [...new Set([...incident.photoPaths, photoPath])],
    }),
  }),

  'incident.addComment': {
    collection: incidentCollection,
    sendAction: (client, { recordId, createdAt, payload }, options) =>
      incidentsApi.addComment(client, recordId, { ...payload.body, createdAt }, options),
    applyAction: (incident, action) => incident && addComment(incident, action),
    describeAction: ({ payload: { incident, body } }) => ({
      title: `Comment on incident: ${formatIncidentName(incident)}`,
      details: body.text,
    }),
  },

  'incident.close': {
    collection: incidentCollection,
    sendAction(client, { recordId, createdAt: closedAt, payload: { closingNote } }, options) {
      const changes = { status: 'closed', closedAt, closingNote };
      return incidentsApi.updateIncident(client, recordId, changes, options);
    },
    applyAction(incident, { userId, userName, createdAt, payload: { closingNote } }) {
      if (incident?.status !== 'open') return incident;
      const closure = buildIncidentClosure(incident, userId, createdAt);
      return { ...incident, ...closure, closedByName: userName, closingNote };
    },
    getFollowUp({ id, payload: { incident, closingNote } }, errorCode) {
      if (!closingNote || !UNCORRECTABLE_ERROR_CODES.includes(errorCode)) return null;
      return {
        type: 'incident.addComment',
        payload: { incident, body: { id, text: closingNote } },
      };
    },
    describeAction: ({ payload }) => ({
      title: `Close incident: ${formatIncidentName(payload.incident)}`,
      details: payload.closingNote,
    }),
  },

  'incident.delete': {
    collection: incidentCollection,
    isObsoleteAfterDeletion: true,
    sendAction: (client, { recordId, payload: { expectedStatus, reason } }, options) =>
      incidentsApi.deleteIncident(client, recordId, {
        ...options,
        params: { expectedStatus, reason },
      }),
    applyAction: (incident, { payload: { expectedStatus = incident?.status } }) =>
      incident?.status === expectedStatus ? undefined : incident,
    describeAction: ({ payload }) => ({
      title: `Delete incident: ${formatIncidentName(payload.incident)}`,
    }),
  },
};

export function buildCreateIncidentAction(incidentId, { photoPaths, ...body }) {
  return { type: 'incident.create', recordId: incidentId, payload: { body }, photoPaths };
}

export function buildUpdateIncidentAction(
  incident,
  { addedPhotoPaths = [], removedPhotoPaths = [], ...body }
) {
  return {
    type: 'incident.update',
    recordId: incident.id,
    payload: { incident, body, removedPhotoPaths },
    photoPaths: addedPhotoPaths,
  };
}

/** @param {{id: string, text: string}} body */
export function buildAddCommentAction(incident, body) {
  return { type: 'incident.addComment', recordId: incident.id, payload: { incident, body } };
}

export function buildCloseIncidentAction(incident, closingNote) {
  return { type: 'incident.close', recordId: incident.id, payload: { incident, closingNote } };
}

export function buildDeleteIncidentAction(incident, reason) {
  const payload = { incident, expectedStatus: incident.status, reason };
  return { type: 'incident.delete', recordId: incident.id, payload };
}
