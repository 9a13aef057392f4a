import { canRemoveIncidentPhoto } from '@gatebook/domain/incidents';
import { MAX_INCIDENT_PHOTO_COUNT } from '@gatebook/domain/limits';
import { buildPhotoPath, canAttachPhoto } from '@gatebook/domain/media';
import { assessDeviceTime } from '@gatebook/domain/time';
import { canReadTimeEntries } from '@gatebook/domain/timeEntries';

import { recordAudit } from '../audit/recordAudit.js';
import { logUserChange } from '../changeLog/writeTransaction.js';
import { requireSiteRecord } from '../http/authorization.js';
import { ApiError } from '../http/errors.js';
import {
  flagLateAddition,
  lockIncidentForEdit,
  lockIncidentForWrite,
  saveIncidentChanges,
} from '../incidents/service.js';
import { flagRecord } from '../review/service.js';
import { lockTimeEntry } from '../timeEntries/queries.js';
import * as queries from './queries.js';

async function getMedia(db, user, id) {
  const media = requireSiteRecord(user, await queries.findMedia(db, id));
  if (media.incidentId || canReadTimeEntries(user, media.selfieUserId)) return media;
  throw new ApiError('role_not_allowed');
}

export async function getJpeg(db, user, id, { isThumbnail }) {
  await getMedia(db, user, id);
  const jpeg = await queries.findJpeg(db, id, { isThumbnail });
  if (!jpeg) throw new ApiError('not_found');
  return jpeg;
}

async function addIncidentPhoto(db, user, media) {
  const incident = await lockIncidentForWrite(db, user, media.incidentId);
  const queueTime = assessDeviceTime(media.queuedAt);
  if (!canAttachPhoto(user, incident, media.queuedAt)) throw new ApiError('incident_closed');
  if (incident.photoPaths.length >= MAX_INCIDENT_PHOTO_COUNT) {
    throw new ApiError('photo_limit_reached');
  }
  await queries.insertMedia(db, { ...media, siteId: incident.siteId });
  const changes = { photoPaths: [...incident.photoPaths, buildPhotoPath(media.id)] };
  await saveIncidentChanges(db, user, { action: 'add_photo', incident, changes });
  await flagRecord(db, user, 'incident', incident.id, queueTime);
  if (incident.closedAt && media.queuedAt > incident.closedAt) {
    await flagLateAddition(db, user, incident.id);
  }
}

async function addSelfie(db, user, media) {
  const entry = requireSiteRecord(user, await lockTimeEntry(db, media.timeEntryId));
  if (entry.userId !== user.id) {
    throw new ApiError('role_not_allowed', {
      message: 'Only the person who clocked in or out can add this photo',
    });
  }
  // The upload was queued for longer than the site retains selfies.
  if (entry.erasedAt) return;
  await queries.insertMedia(db, { ...media, siteId: entry.siteId });
  logUserChange(db, entry.userId);
  await recordAudit(db, user, {
    recordType: 'time_entry',
    action: 'add_photo',
    oldValues: entry,
    newValues: { photoPath: buildPhotoPath(media.id) },
  });
  await flagRecord(db, user, 'time_entry', entry.id, assessDeviceTime(media.queuedAt));
}

export async function addPhoto(db, user, id, fields) {
  const media = { ...fields, id };
  if (media.incidentId) await addIncidentPhoto(db, user, media);
  else await addSelfie(db, user, media);
}

export async function removeIncidentPhoto(db, user, id) {
  const { incidentId, path } = await getMedia(db, user, id);
  if (!incidentId) {
    throw new ApiError('role_not_allowed', { message: 'A time clock photo cannot be removed' });
  }
  const incident = await lockIncidentForEdit(db, user, incidentId);
  if (!canRemoveIncidentPhoto(user, incident)) {
    throw new ApiError('role_not_allowed', {
      message:
        'Only a supervisor can remove a photo from an incident that has been critical or that someone else has added to',
    });
  }
  await queries.deleteMediaRow(db, id);
  const changes = { photoPaths: incident.photoPaths.filter((photoPath) => photoPath !== path) };
  await saveIncidentChanges(db, user, { action: 'remove_photo', incident, changes });
}
