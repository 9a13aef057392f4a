import { MAX_PHOTO_SIDE_PX } from '@gatebook/domain/media';
import { randomUUID } from 'node:crypto';

import { listSiteItems } from '../../dev/localServer/apiSession';
import { INCIDENT_FIELDS } from '../../dev/sampleData/incidents';
import {
  buildCreateIncidentAction,
  buildUpdateIncidentAction,
} from '../../offline/incidentActions';

export function stagePhotos(device, photoCount) {
  const stagePhoto = () =>
    device.stores.photoStore.stagePhoto('file:///camera.jpg', MAX_PHOTO_SIDE_PX);
  return Promise.all(Array.from({ length: photoCount }, stagePhoto));
}

/** Stages the photos, submits the action and unstages them, as a form does. Returns the input. */
async function submitWithPhotos(device, photoCount, buildActionInput) {
  const actionInput = buildActionInput(await stagePhotos(device, photoCount));
  await device.submitAction(actionInput);
  await device.stores.photoStore.unstagePhotos(actionInput.photoPaths);
  return actionInput;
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
