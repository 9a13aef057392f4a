import sharp from 'sharp';

import { getSuccessBody } from './fixtures.js';

export function buildIncident(user, fields) {
  return {
    siteId: user.siteIds[0],
    category: 'security',
    severity: 'high',
    locationText: 'Loading dock',
    description: 'Padlock cut',
    ...fields,
  };
}

export function createIncident(user, fields) {
  return getSuccessBody(user.post('/incidents', buildIncident(user, fields)));
}

export function getIncident(user, { id }) {
  return getSuccessBody(user.get(`/incidents/${id}`));
}

export function closeIncident(supervisor, { id }, closedAt) {
  return getSuccessBody(supervisor.patch(`/incidents/${id}`, { status: 'closed', closedAt }));
}

export function addComment(user, { id }, fields) {
  return getSuccessBody(
    user.post(`/incidents/${id}/comments`, { text: 'Police called', ...fields })
  );
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

const SAMPLE_JPEG = await createImage().jpeg().toBuffer();

/** The file part's Content-Type is image/jpeg for any `content`. */
export function postMedia(user, fields, content = SAMPLE_JPEG) {
  return user.post('/media').field(fields).attach('file', content, 'photo.jpg');
}

/** Returns the photo's path. */
export async function addIncidentPhoto(user, { id }, content) {
  const { path } = await getSuccessBody(postMedia(user, { incidentId: id }, content));
  return path;
}
