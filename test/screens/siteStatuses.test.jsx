import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createDepotSite } from '../../dev/localServer/apiSession';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { createTestSite, pressLabel, renderSignedIn } from '../support/renderApp';

const SITES_TAB_LABEL = 'Sites, 2 to review';

test('a guard has no Sites tab', async () => {
  const { server, guard } = await createTestSite();

  await renderSignedIn(server, guard);

  expect(screen.queryByLabelText(/^Sites/)).not.toBeOnTheScreen();
});

describe('with two sites', () => {
  let server, admin, depot;

  async function populateSite(user, site, visitorName, deviceName) {
    const checkInAt = addMinutesToNow(-780);
    await user.post('/visits', buildWalkIn(site, visitorName, { checkInAt }));
    await user.post(`/devices/${randomUUID()}/report`, {
      siteId: site.id,
      defaultName: deviceName,
      appVersion: '1.1.0',
      unsentCount: 0,
      rejectedCount: 0,
    });
  }

  beforeEach(async () => {
    const fixture = await createTestSite();
    ({ server, admin } = fixture);
    depot = await createDepotSite(admin);
    await populateSite(fixture.guard, fixture.site, 'Grace Okafor', 'Lobby tablet');
    await populateSite(admin, depot, 'Jonas Berg', 'Gate phone');
    await renderSignedIn(server, admin);
    await pressLabel(SITES_TAB_LABEL);
    await screen.findByText(depot.name);
  });

  test.each([
    ['Visitors: 1', 'Jonas Berg', 'Grace Okafor'],
    ['To review: 1', 'Jonas Berg', 'Grace Okafor'],
    ['Last contact: Now', 'Gate phone', 'Lobby tablet'],
  ])('the figure "%s" opens only the records of its site', async (figure, text, omittedText) => {
    await pressLabel(`${depot.name}, ${figure}`);

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.queryByText(omittedText)).not.toBeOnTheScreen();
  });

  test('the figure "Guards" opens the staff on shift at its site', async () => {
    await admin.post('/time-entries', {
      siteId: depot.id,
      kind: 'in',
      lat: depot.geofenceLat,
      lng: depot.geofenceLng,
      accuracyM: 5,
    });

    await pressLabel(new RegExp(`^${depot.name}, Guards: `));

    expect(await screen.findByLabelText(/^Sara Okoye, Since /)).toBeOnTheScreen();
  });

  test('the figures are marked as stale after a failed reload', async () => {
    await pressLabel('More');
    server.switches.isOffline = true;

    await pressLabel(SITES_TAB_LABEL);

    expect(await screen.findByText(/^Not up to date\. These figures are from /)).toBeOnTheScreen();
    expect(screen.getByText(depot.name)).toBeOnTheScreen();
  });
});
