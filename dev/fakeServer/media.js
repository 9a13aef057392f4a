import { PHOTO_LIMIT_MESSAGE } from '@gatebook/domain/incidents';
import { MAX_INCIDENT_PHOTO_COUNT } from '@gatebook/domain/limits';
import { buildPhotoPath, canAttachPhoto } from '@gatebook/domain/media';
import { isSiteMember } from '@gatebook/domain/roles';
import { canReadTimeEntries } from '@gatebook/domain/timeEntries';
import multer from 'multer';
import { randomUUID } from 'node:crypto';

import { throwApiError, throwNotFoundError, throwRoleError } from './errors.js';
import {
  requireEditableIncident,
  requireReporterOrSupervisor,
  throwIncidentClosedError,
} from './incidents.js';

function getSiteRecord(table, id, user) {
  const record = table.get(id);
  if (!record || !isSiteMember(user, record.siteId)) throwNotFoundError();
  return record;
}

function addIncidentPhoto(incident, path, { user, body }) {
  requireReporterOrSupervisor(user, incident);
  if (!canAttachPhoto(user, incident, body.queuedAt)) throwIncidentClosedError();
  if (incident.photoPaths.length >= MAX_INCIDENT_PHOTO_COUNT) {
    throwApiError(409, 'photo_limit_reached', PHOTO_LIMIT_MESSAGE, 'file');
  }
  incident.photoPaths.push(path);
}

function addSelfie(entry, path, { user }) {
  if (entry.userId !== user.id) throwRoleError();
  if (entry.photoPath) {
    throwApiError(409, 'selfie_exists', 'This time entry already has its photo', 'file');
  }
  entry.photoPath = path;
}

/** Files stay in memory as they were sent: the fake neither checks nor re-encodes their content. */
export function addMediaRoutes(app, tables) {
  tables.media = new Map();

  function getOwnerRecord({ incidentId, timeEntryId }, user) {
    return incidentId
      ? getSiteRecord(tables.incidents, incidentId, user)
      : getSiteRecord(tables.timeEntries, timeEntryId, user);
  }

  app.post('/media', multer().single('file'), (request, response) => {
    const { id = randomUUID(), incidentId, timeEntryId } = request.body;
    const record = getOwnerRecord(request.body, request.user);
    const path = buildPhotoPath(id);
    const addPhoto = incidentId ? addIncidentPhoto : addSelfie;
    addPhoto(record, path, request);
    const content = request.file.buffer;
    tables.media.set(id, { siteId: record.siteId, incidentId, timeEntryId, path, content });
    response.sendRecord(201, { path });
  });

  app.get('/media/:id{/thumbnail}', ({ params, user }, response) => {
    const media = getSiteRecord(tables.media, params.id, user);
    const record = getOwnerRecord(media, user);
    if (media.timeEntryId && !canReadTimeEntries(user, record.userId)) throwRoleError();
    response.type('image/jpeg').send(media.content);
  });

  app.delete('/media/:id', ({ params, user }, response) => {
    const media = getSiteRecord(tables.media, params.id, user);
    if (media.timeEntryId) throwRoleError();
    const incident = getOwnerRecord(media, user);
    requireEditableIncident(user, incident);
    incident.photoPaths = incident.photoPaths.filter((path) => path !== media.path);
    tables.media.delete(params.id);
    response.sendRecord(204);
  });
}
