import { CONTRACT_SERVERS } from './servers';
import { buildWalkIn, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();

  function createWalkIn(fullName, fields) {
    return fixture.guard.post('/visits', buildWalkIn(fixture.site, fullName, fields));
  }

  test('a search returns the matching visitor with their last visit', async () => {
    await createWalkIn('Noemí Díaz', { vehicle: SAMPLE_CAR });
    await createWalkIn('Kofi Mensah');

    const { items } = await fixture.guard.get('/visitors', {
      params: { siteId: fixture.site.id, q: 'di' },
    });

    expect(items).toMatchObject([
      {
        fullName: 'Noemí Díaz',
        lastUsedAt: expect.any(String),
        lastVisit: { hostName: 'Priya Nair', vehicle: SAMPLE_CAR },
      },
    ]);
  });

  test('a visitor can be created without a visit', async () => {
    const visitor = await fixture.guard.post('/visitors', {
      siteId: fixture.site.id,
      fullName: 'Kofi Mensah',
    });

    expect(visitor).toMatchObject({ fullName: 'Kofi Mensah', createdAt: expect.any(String) });
  });

  test('a visitor who has a visit cannot be deleted', async () => {
    const visit = await createWalkIn('Kofi Mensah');

    await expect(fixture.guard.delete(`/visitors/${visit.visitorId}`)).rejects.toMatchObject({
      status: 409,
    });
  });
});
