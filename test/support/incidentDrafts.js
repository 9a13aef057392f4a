import { MAX_PHOTO_SIDE_PX } from '@gatebook/domain/media';
import { randomUUID } from 'node:crypto';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { INCIDENT_FIELDS } from '../../dev/sampleData/incidents';
import {
  buildCreateIncidentAction,
  buildUpdateIncidentAction,
} from '../../offline/incidentActions';

export function savePhotos(device, photoCount) {
  const savePhoto = () =>
    device.stores.photoStore.saveDraft('file:///camera.jpg', MAX_PHOTO_SIDE_PX);
  return Promise.all(Array.from({ length: photoCount }, savePhoto));
}

/** Does what a form does: saves the photos, submits the draft and releases them. Returns the draft. */
async function submitWithPhotos(device, photoCount, buildDraft) {
  const draft = buildDraft(await savePhotos(device, photoCount));
  await device.submitAction(draft);
  await device.stores.photoStore.releaseDrafts(draft.photoPaths);
  return draft;
}

export function submitIncident(device, { photoCount = 0, ...fields } = {}) {
  return submitWithPhotos(device, photoCount, (photoPaths) =>
    buildCreateIncidentAction(randomUUID(), { ...INCIDENT_FIELDS, ...fields, photoPaths })
  );
}

export function submitIncidentEdit(device, incident, { photoCount = 0, ...changes }) {
  return submitWithPhotos(device, photoCount, (addedPhotoPaths) =>
    buildUpdateIncidentAction(incident, { ...changes, addedPhotoPaths })
  );
}

export function listServerIncidents(user) {
  return listSiteItems(user, '/incidents');
}
