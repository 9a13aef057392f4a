import { getSuccessBody } from './fixtures.js';

export const VIDEO_FIELDS = {
  title: 'Fire doors',
  durationSec: 90,
  videoPath: 'https://videos.example.com/fire-doors.mp4',
};

export function createVideo(admin) {
  return getSuccessBody(admin.post('/videos', VIDEO_FIELDS));
}
