import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { buildWatchlistEntry, buildWatchlistHit } from '../../dev/sampleData/watchlist';
import { setUpServer } from '../support/testServers';

const fixture = setUpServer();
let hits;
beforeEach(async () => {
  const { supervisor, site } = fixture;
  hits = [
    buildWatchlistHit(await supervisor.post('/watchlist-entries', buildWatchlistEntry(site))),
  ];
});

function createWalkIn(fullName, fields) {
  return fixture.guard.post('/visits', buildWalkIn(fixture.site, fullName, fields));
}

test('returns an ordinary walk-in with no match and no access-control link', async () => {
  expect(await createWalkIn('Ana Diaz')).toMatchObject({
    watchlistMatch: null,
    accessControlStatus: 'not_configured',
  });
});

test('flags a match that the device did not report', async () => {
  const visit = await createWalkIn('noemi diaz');

  expect(visit.watchlistMatch).toMatchObject({ outcome: 'admitted', isFlagged: true });
});

test('records the reason of an admission', async () => {
  const visit = await createWalkIn('noemi diaz', {
    watchlistAdmission: { reason: 'Escorted', hits },
  });

  const match = await fixture.guard.get(`/watchlist-matches/${visit.watchlistMatch.id}`);

  expect(match).toMatchObject({
    isFlagged: false,
    admissionReason: 'Escorted',
    visitId: visit.id,
  });
});

test('records a denial', async () => {
  const match = await fixture.guard.post('/watchlist-matches', {
    siteId: fixture.site.id,
    visitor: { fullName: 'noemi diaz' },
    hits,
  });

  expect(match).toMatchObject({
    outcome: 'turned_away',
    visitorName: 'noemi diaz',
    guardName: 'Amir Rahman',
    entryReasons: ['Trespass notice'],
  });
});
