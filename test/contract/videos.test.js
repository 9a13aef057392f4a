import { CONTRACT_SERVERS } from './servers';
import { setUpServer } from '../support/testServers';

const VIDEO_FIELDS = {
  title: 'Fire doors',
  durationSec: 90,
  videoPath: 'https://videos.example.com/fire-doors.mp4',
};

describe.each(CONTRACT_SERVERS)('%s', (_name, startServer) => {
  const fixture = setUpServer(startServer);

  test('a new video is listed last', async () => {
    await fixture.admin.post('/videos', VIDEO_FIELDS);

    const { items } = await fixture.guard.get('/videos');

    expect(items.at(-1)).toMatchObject(VIDEO_FIELDS);
  });

  test('a supervisor cannot add a video', async () => {
    await expect(fixture.supervisor.post('/videos', VIDEO_FIELDS)).rejects.toMatchObject({
      status: 403,
    });
  });
});
