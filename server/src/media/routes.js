import { buildPhotoPath, MAX_PHOTO_SIDE_PX, MAX_SELFIE_SIDE_PX } from '@gatebook/domain/media';

import { idParamsSchema } from '../http/schemas.js';
import { encodePhoto, PHOTO_UPLOAD } from './photoEncoding.js';
import { createMediaSchema, mediaSchema } from './schemas.js';
import { addPhoto, getJpeg, removeIncidentPhoto } from './service.js';

async function encodeUpload({ body, file }) {
  const images = await encodePhoto(file, body.incidentId ? MAX_PHOTO_SIDE_PX : MAX_SELFIE_SIDE_PX);
  return { ...body, ...images };
}

function createDownloadRoute({ isThumbnail, ...route }) {
  return {
    ...route,
    method: 'get',
    role: 'guard',
    params: idParamsSchema,
    fileTypes: ['image/jpeg'],
    async handleRequest({ db, user, params, response }) {
      const jpeg = await getJpeg(db, user, params.id, { isThumbnail });
      response.type('image/jpeg').send(jpeg);
    },
  };
}

export const mediaRoutes = [
  {
    operationId: 'uploadMedia',
    summary: "Add a photo to an incident, or the selfie to one's own time entry",
    method: 'post',
    path: '/media',
    role: 'guard',
    isFieldWork: true,
    upload: PHOTO_UPLOAD,
    body: createMediaSchema,
    response: mediaSchema,
    status: 201,
    prepareInput: encodeUpload,
    writeRecord: addPhoto,
    readRecord: (_db, _user, id) => ({ path: buildPhotoPath(id) }),
  },
  createDownloadRoute({
    operationId: 'getMedia',
    summary: 'Download a photo; a selfie needs its guard or a supervisor',
    path: '/media/:id',
    isThumbnail: false,
  }),
  createDownloadRoute({
    operationId: 'getMediaThumbnail',
    summary: "Download a photo's thumbnail; a selfie needs its guard or a supervisor",
    path: '/media/:id/thumbnail',
    isThumbnail: true,
  }),
  {
    operationId: 'deleteMedia',
    summary:
      'Remove a photo from an open incident, as a supervisor, or its reporter while it is unprotected',
    method: 'delete',
    path: '/media/:id',
    role: 'guard',
    isFieldWork: true,
    params: idParamsSchema,
    writeRecord: removeIncidentPhoto,
  },
];
