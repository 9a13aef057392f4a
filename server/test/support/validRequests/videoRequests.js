import { randomUUID } from 'node:crypto';

import { getSuccessBody } from '../fixtures.js';
import { targetRecord } from './commonValues.js';

const VIDEO_FIELDS = {
  title: 'Fire doors',
  durationSec: 90,
  videoPath: 'https://videos.example.com/fire-doors.mp4',
  order: 9,
};

function createVideo({ admin }) {
  return getSuccessBody(admin.post('/videos', VIDEO_FIELDS));
}

export const videoRequests = {
  listVideos: () => ({ query: { limit: 50 } }),
  createVideo: () => ({ body: { id: randomUUID(), ...VIDEO_FIELDS } }),
  reorderVideos: async (staff) => ({ body: { videoIds: [(await createVideo(staff)).id] } }),
  getVideo: targetRecord(createVideo),
  updateVideo: targetRecord(createVideo, { body: VIDEO_FIELDS }),
  deleteVideo: targetRecord(createVideo),
  getTutorialFile: () => ({ params: { fileName: 'check-in.mp4' } }),
};
