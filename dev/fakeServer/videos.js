import { addCollectionRoutes } from './collection.js';
import { requireRole } from './errors.js';

export function addVideoRoutes(app, tables) {
  tables.videos = new Map();

  app.post('/videos/reorder', ({ user, body }, response) => {
    requireRole(user, 'admin');
    for (const [index, id] of body.videoIds.entries()) tables.videos.get(id).order = index + 1;
    response.sendRecord(204);
  });

  addCollectionRoutes(app, '/videos', tables.videos, {
    writeRole: 'admin',
    canRead: () => true,
    compareRecords: (first, second) => first.order - second.order,
    buildRecord: ({ body }) => ({ order: tables.videos.size + 1, ...body }),
  });
}
