import {
  buildIncidentClosure,
  INCIDENT_CATEGORY_LABELS,
  INCIDENT_SEVERITY_LABELS,
} from '@gatebook/domain/incidents';
import { parsePhotoId } from '@gatebook/domain/media';

import { createUploadType } from './uploadType';
import * as incidentsApi from '../api/incidents';
import { deleteMedia } from '../api/media';
import { incidentCollection } from '../caching/incidentQueries';
import { joinParts } from '../utils/text';

// `payload.incident` is a snapshot of the incident from when the action was created.

const UNCORRECTABLE_ERROR_CODES = ['not_found', 'incident_closed'];

function formatIncidentName({ category, locationText }) {
  return joinParts(INCIDENT_CATEGORY_LABELS[category], locationText);
}

function describeIncidentFields({ severity, description }) {
  return joinParts(INCIDENT_SEVERITY_LABELS[severity], description);
}

export function mergeIncidentChanges(incident, { body, removedPhotoPaths }) {
  const photoPaths = incident.photoPaths.filter((path) => !removedPhotoPaths.includes(path));
  return { ...incident, ...body, photoPaths };
}

export const incidentActionTypes = {
  'incident.create': {
    collection: incidentCollection,
    createsRecord: true,
    uploadType: 'incident.addPhoto',
    sendAction: (client, { recordId: id, siteId, createdAt, payload }, options) =>
      incidentsApi.createIncident(client, { ...payload.body, id, siteId, createdAt }, options),
    applyAction: (incident, { recordId, siteId, createdAt, userId, userName, payload }) =>
      incident ?? {
        ...payload.body,
        id: recordId,
        siteId,
        reporterId: userId,
        reporterName: userName,
        status: 'open',
        photoPaths: [],
        createdAt,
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
    async sendAction(client, { recordId, payload: { body, removedPhotoPaths } }, options) {
      for (const photoPath of removedPhotoPaths) await deleteMedia(client, parsePhotoId(photoPath));
      // A photo-only edit sends no PATCH, which the server would reject for a closed incident.
      if (Object.keys(body).length === 0) return incidentsApi.getIncident(client, recordId);
      return incidentsApi.updateIncident(client, recordId, body, options);
    },
    applyAction: (incident, { payload }) =>
      incident?.status === 'open' ? mergeIncidentChanges(incident, payload) : incident,
    describeAction: ({ payload: { incident, body } }) => ({
      title: `Edit incident: ${formatIncidentName(incident)}`,
      details: joinParts(formatIncidentName(body), describeIncidentFields(body)),
    }),
    getCorrection: ({ lastError }) =>
      UNCORRECTABLE_ERROR_CODES.includes(lastError?.code)
        ? null
        : { label: 'Correct', screen: 'EditIncident' },
  },

  'incident.addPhoto': createUploadType({
    collection: incidentCollection,
    ownerField: 'incidentId',
    addPhoto: (incident, photoPath) => ({
      ...incident,
      photoPaths: [...new Set([...incident.photoPaths, photoPath])],
    }),
  }),

  'incident.close': {
    collection: incidentCollection,
    sendAction: (client, { recordId, createdAt: closedAt }, options) =>
      incidentsApi.updateIncident(client, recordId, { status: 'closed', closedAt }, options),
    applyAction(incident, { userId, userName, createdAt }) {
      if (incident?.status !== 'open') return incident;
      const closure = buildIncidentClosure(incident, userId, createdAt);
      return { ...incident, ...closure, closedByName: userName };
    },
    describeAction: ({ payload }) => ({
      title: `Close incident: ${formatIncidentName(payload.incident)}`,
    }),
  },

  'incident.delete': {
    collection: incidentCollection,
    sendAction: (client, { recordId }, options) =>
      incidentsApi.deleteIncident(client, recordId, options),
    applyAction: () => undefined,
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

export function buildCloseIncidentAction(incident) {
  return { type: 'incident.close', recordId: incident.id, payload: { incident } };
}

export function buildDeleteIncidentAction(incident) {
  return { type: 'incident.delete', recordId: incident.id, payload: { incident } };
}
