import { randomUUID } from 'node:crypto';

import * as fixtures from '../videoFixtures.js';
import { defineRecordRequest } from './commonValues.js';

const VIDEO_FIELDS = { ...fixtures.VIDEO_FIELDS, order: 9 };

function createVideo({ admin }) {
  return fixtures.createVideo(admin);
}

export const videoRequests = {
  listVideos: () => ({ query: { limit: 50 } }),
  createVideo: () => ({ body: { id: randomUUID(), ...VIDEO_FIELDS } }),
  reorderVideos: async (staff) => ({ body: { videoIds: [(await createVideo(staff)).id] } }),
  getVideo: defineRecordRequest(createVideo),
  updateVideo: defineRecordRequest(createVideo, { body: VIDEO_FIELDS }),
  deleteVideo: defineRecordRequest(createVideo),
  getTutorialFile: () => ({ params: { fileName: 'check-in.mp4' } }),
};
