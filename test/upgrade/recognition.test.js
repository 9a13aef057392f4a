import { readJsonFixture } from './releaseFixtures';
import { startUpgradedServer } from './upgradedServer';
import { listSiteItems } from '../../dev/localServer/apiSession';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { setUpDedicatedServer } from '../support/testServers';

const { siteId, linkedSiteId, unnotifiedVisitId } = readJsonFixture('manifest.json');

// A Persian name and a Cyrillic plate, with the search text and keys that the release gave them.
const SETUP_SQL = `
  UPDATE public.visitors SET full_name = 'علی کریمی', search_text = ' علیکریمی کریمی #60125550142'
  WHERE site_id = '${linkedSiteId}';
  UPDATE public.visits
  SET vehicle_plate = 'А123ВС77', vehicle_type = 'car', search_text = 'علیکریمی  а123вс77'
  WHERE id = '${unnotifiedVisitId}';
  UPDATE public.watchlist_entries SET plate = 'BKT ٧٧٣٠', match_keys = '{plate:bkt٧٧٣٠}'
  WHERE plate IS NOT NULL`;

const server = setUpDedicatedServer(() => startUpgradedServer({ setupSql: SETUP_SQL }));

test.each(["O'Brien, Seán", 'haddad omar'])('finds a stored booking by %j', async (q) => {
  const visits = await listSiteItems(server.admin, '/visits', { siteId, q });

  expect(visits.map((visit) => visit.bookingCode)).toContain('A36SV2');
});

test.each(['كريمي علي', 'A123BC77'])('finds a stored completed visit by %j', async (q) => {
  const visits = await listSiteItems(server.admin, '/visits', { siteId: linkedSiteId, q });

  expect(visits).toMatchObject([{ id: unnotifiedVisitId, status: 'completed' }]);
});

test('finds a stored visitor by a name from another keyboard', async () => {
  const visitors = await listSiteItems(server.admin, '/visitors', {
    siteId: linkedSiteId,
    q: 'كريمي',
  });

  expect(visitors).toMatchObject([{ fullName: 'علی کریمی' }]);
});

test.each([
  ['fullName', { visitor: { fullName: 'Viktor J. Crane', phone: '555 0100' } }],
  ['phone', { visitor: { fullName: 'Jonas Berg', phone: '017-555 0199' } }],
  ['plate', { vehicle: { plate: 'BKT 7730', type: 'van' } }],
])('matches a stored watchlist entry on %s', async (field, fields) => {
  const visit = await server.admin.post(
    '/visits',
    buildWalkIn({ id: siteId }, 'Jonas Berg', fields)
  );

  expect(visit.watchlistMatch.matchedFields).toEqual([field]);
});
