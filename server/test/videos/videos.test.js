import { describe, expect } from 'vitest';

import { getSuccessBody } from '../support/fixtures.js';
import { test } from '../support/siteTest.js';
import { createVideo, VIDEO_FIELDS } from '../support/videoFixtures.js';

async function listVideoIds(user) {
  const { items } = await getSuccessBody(user.get('/videos'));
  return items.map((video) => video.id);
}

describe('tutorial videos', () => {
  test('POST /videos appends the video to the list', async ({ admin, guard }) => {
    const video = await createVideo(admin);

    expect((await listVideoIds(guard)).at(-1)).toBe(video.id);
  });

  test('PATCH /videos/:id updates only the fields in the request body', async ({ admin }) => {
    const video = await createVideo(admin);

    const response = await admin.patch(`/videos/${video.id}`, { title: 'Fire exits' });

    expect(response.body).toEqual({ ...video, title: 'Fire exits' });
  });

  test('POST /videos/reorder sorts the list by videoIds', async ({ admin }) => {
    const videoIds = (await listVideoIds(admin)).reverse();

    await admin.post('/videos/reorder', { videoIds });

    expect(await listVideoIds(admin)).toEqual(videoIds);
  });

  test('POST /videos/reorder returns 409 when the order has a third value', async ({ admin }) => {
    const shownIds = await listVideoIds(admin);
    await createVideo(admin);

    const response = await admin.post('/videos/reorder', {
      videoIds: shownIds.toReversed(),
      expectedValues: { videoIds: shownIds },
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  });

  test('DELETE /videos/:id removes the video from the list', async ({ admin }) => {
    const video = await createVideo(admin);

    await admin.delete(`/videos/${video.id}`);

    expect(await listVideoIds(admin)).not.toContain(video.id);
  });

  test.for(['http://videos.example.com/a.mp4', '//videos.example.com/a.mp4', 'fire-doors.mp4'])(
    'returns 400 for the videoPath %s',
    async (videoPath, { admin }) => {
      const response = await admin.post('/videos', { ...VIDEO_FIELDS, videoPath });

      expect(response.status).toBe(400);
      expect(response.body.field).toBe('videoPath');
    }
  );
});
