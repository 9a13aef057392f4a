import { CONTRACT_SERVERS } from './servers';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();

  test('lists a tutorial with its title, duration and path', async () => {
    const { items } = await fixture.guard.get('/videos');

    expect(items[0]).toMatchObject({
      title: 'Check in a booking',
      durationSec: 30,
      videoPath: '/tutorials/check-in.mp4',
    });
  });
});
