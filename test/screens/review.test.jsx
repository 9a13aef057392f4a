import { screen } from '@testing-library/react-native';

import { createDepotSite } from '../../dev/localServer/apiSession';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

let server;
beforeEach(async () => {
  const { admin, ...fixture } = await createTestSite();
  server = fixture.server;
  const depot = await createDepotSite(admin, { timezone: 'Europe/Berlin' });
  await admin.post(
    '/visits',
    buildWalkIn(depot, 'Jonas Berg', { checkInAt: '2026-03-02T14:00:00.000Z' })
  );
  await renderSignedIn(server, admin);
  await openMenuEntry('Review list');
  await screen.findByText('Jonas Berg');
});

test("an item shows its site, and its time in that site's timezone", () => {
  expect(
    screen.getByLabelText(/^Jonas Berg, Visit · Mon 2 Mar.*, 15:00 .*, North Depot \w+$/)
  ).toBeOnTheScreen();
});

test('an item is removed from the list when it is marked reviewed', async () => {
  await pressButton('Mark reviewed: Jonas Berg');
  await pressDialogButton('Mark as reviewed?', 'Mark reviewed');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('an item remains listed when marking it fails offline', async () => {
  server.switches.isOffline = true;

  await pressButton('Mark reviewed: Jonas Berg');
  await pressDialogButton('Mark as reviewed?', 'Mark reviewed');

  await screen.findByText(/^No answer from the server/);
  expect(screen.getByText('Jonas Berg')).toBeOnTheScreen();
});

describe("after another site's item is opened", () => {
  beforeEach(async () => {
    await pressLabel(/^Jonas Berg/);
    await screen.findByText('Check out');
  });

  test("its record shows in that site's timezone", () => {
    expect(screen.getByText(/15:00 by Sara Okoye$/)).toBeOnTheScreen();
  });

  test('Back returns to the list', async () => {
    await pressButton('Back');

    expect(await screen.findByText('On site over 12 h')).toBeOnTheScreen();
  });

  test('Home shows the selected site', async () => {
    await pressButton('Back');
    await screen.findByText('On site over 12 h');

    await pressButton('Back');
    await pressLabel('Home');

    expect(await screen.findByText(/^Harbour Tower \w+ · /)).toBeOnTheScreen();
  });
});
