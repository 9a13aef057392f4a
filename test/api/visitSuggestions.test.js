import { getVisitSuggestions } from '../../api/visitSuggestions';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { setUpServer } from '../support/testServers';
import { createUserClient } from '../support/userClient';

const fixture = setUpServer();

test('lists the most frequent value first', async () => {
  const { server, site, guard } = fixture;
  await guard.post('/visits', buildWalkIn(site, 'Noemí Díaz', { destination: 'Dock 2' }));
  await guard.post('/visits', buildWalkIn(site, 'Kofi Mensah'));
  await guard.post('/visits', buildWalkIn(site, 'Jonas Berg'));

  expect(await getVisitSuggestions(createUserClient(server, guard), site.id)).toEqual({
    hostNames: ['Priya Nair'],
    purposes: ['Delivery'],
    destinations: ['Lobby', 'Dock 2'],
  });
});
