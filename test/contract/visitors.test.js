import { CONTRACT_SERVERS } from './servers';
import { buildWalkIn, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import { setUpServer } from '../support/testServers';

describe.each(CONTRACT_SERVERS)('%s', (_name, startServer) => {
  const fixture = setUpServer(startServer);

  function createWalkIn(fullName, fields) {
    return fixture.guard.post('/visits', buildWalkIn(fixture.site, fullName, fields));
  }

  function getSiteResource(path, params) {
    return fixture.guard.get(path, { params: { siteId: fixture.site.id, ...params } });
  }

  test('a search returns the matching visitor with their last visit', async () => {
    await createWalkIn('Noemí Díaz', { vehicle: SAMPLE_CAR });
    await createWalkIn('Kofi Mensah');

    const { items } = await getSiteResource('/visitors', { q: 'di' });

    expect(items).toMatchObject([
      {
        fullName: 'Noemí Díaz',
        lastUsedAt: expect.any(String),
        lastVisit: { hostName: 'Priya Nair', vehicle: SAMPLE_CAR },
      },
    ]);
  });

  test('suggestions list the most frequent value first', async () => {
    await createWalkIn('Noemí Díaz', { destination: 'Dock 2' });
    await createWalkIn('Kofi Mensah');
    await createWalkIn('Jonas Berg');

    expect(await getSiteResource('/visit-suggestions')).toEqual({
      hostNames: ['Priya Nair'],
      purposes: ['Delivery'],
      destinations: ['Lobby', 'Dock 2'],
    });
  });

  test('a visitor can be created without a visit', async () => {
    const visitor = await fixture.guard.post('/visitors', {
      siteId: fixture.site.id,
      fullName: 'Kofi Mensah',
    });

    expect(visitor).toMatchObject({ fullName: 'Kofi Mensah', createdAt: expect.any(String) });
  });

  test('a visitor who has a visit cannot be deleted', async () => {
    const visit = await fixture.guard.post('/visits', buildWalkIn(fixture.site, 'Kofi Mensah'));

    await expect(fixture.guard.delete(`/visitors/${visit.visitorId}`)).rejects.toMatchObject({
      status: 409,
    });
  });
});
