import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { selectVideos } from './queries.js';
import * as schemas from './schemas.js';
import { createVideo, deleteVideo, getVideo, reorderVideos, updateVideo } from './service.js';
import { sendTutorialFile } from './tutorialFiles.js';

export const videoRoutes = [
  {
    operationId: 'listVideos',
    summary: 'List the tutorial videos in order',
    method: 'get',
    path: '/videos',
    role: 'guard',
    query: schemas.listVideosSchema,
    response: schemas.videoPageSchema,
    async handleRequest({ db, query }) {
      return buildPage(await selectVideos(db, query), query.limit, ({ order, id }) => ({
        order,
        id,
      }));
    },
  },
  {
    operationId: 'createVideo',
    summary: 'Add a tutorial video by its URL',
    method: 'post',
    path: '/videos',
    role: 'admin',
    body: schemas.createVideoSchema,
    response: schemas.videoSchema,
    status: 201,
    writeRecord: createVideo,
    readRecord: getVideo,
  },
  {
    operationId: 'reorderVideos',
    summary: 'Number the listed tutorial videos from 1',
    method: 'post',
    path: '/videos/reorder',
    role: 'admin',
    body: schemas.reorderVideosSchema,
    writeRecord: reorderVideos,
  },
  {
    operationId: 'getVideo',
    summary: 'Get a tutorial video',
    method: 'get',
    path: '/videos/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.videoSchema,
    handleRequest: ({ db, user, params }) => getVideo(db, user, params.id),
  },
  {
    operationId: 'updateVideo',
    summary: 'Edit a tutorial video',
    method: 'patch',
    path: '/videos/:id',
    role: 'admin',
    params: idParamsSchema,
    body: schemas.updateVideoSchema,
    response: schemas.videoSchema,
    writeRecord: updateVideo,
    readRecord: getVideo,
  },
  {
    operationId: 'deleteVideo',
    summary: 'Delete a tutorial video',
    method: 'delete',
    path: '/videos/:id',
    role: 'admin',
    params: idParamsSchema,
    writeRecord: deleteVideo,
  },
  {
    operationId: 'getTutorialFile',
    summary: 'Stream a tutorial that ships with the server; supports Range',
    method: 'get',
    path: '/tutorials/:fileName',
    role: 'anonymous',
    params: schemas.tutorialParamsSchema,
    fileTypes: ['video/mp4'],
    handleRequest: sendTutorialFile,
  },
];
