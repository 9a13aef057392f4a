import { randomUUID } from 'node:crypto';

const TUTORIAL = {
  id: randomUUID(),
  title: 'Check in a booking',
  durationSec: 30,
  videoPath: '/tutorials/check-in.mp4',
  order: 1,
};

export function addVideoRoutes(app) {
  app.get('/videos', (_request, response) =>
    response.json({ items: [TUTORIAL], nextCursor: null })
  );
}
