import { screen } from '@testing-library/react-native';

import { buildWalkIn, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';

let fixture;
let visit;
beforeEach(async () => {
  fixture = await createTestSite();
  visit = await fixture.guard.post(
    '/visits',
    buildWalkIn(fixture.site, 'Noemí Díaz', { vehicle: SAMPLE_CAR })
  );
});

async function openVisitor(user) {
  await renderSignedIn(fixture.server, user);
  await openMenuEntry('Visitors');
  await pressLabel(/^Noemí Díaz/);
  await screen.findByText('Edit visitor');
}

test('a supervisor has no Erase button', async () => {
  await openVisitor(fixture.supervisor);

  expect(screen.queryByText('Erase visitor')).toBeNull();
});

test('an erased visitor shows no name and cannot be edited', async () => {
  await openVisitor(fixture.admin);

  await pressButton('Erase visitor');
  await pressDialogButton('Erase Noemí Díaz?', 'Erase');

  await screen.findByText('Visitor erased');
  expect(screen.queryByText('Noemí Díaz')).toBeNull();
  expect(screen.queryByText('Edit visitor')).toBeNull();
});

test('Erase shows a connection error while offline', async () => {
  await openVisitor(fixture.admin);
  fixture.server.switches.isOffline = true;

  await pressButton('Erase visitor');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test("an erased visitor's walk-in is edited without a contact", async () => {
  await fixture.admin.post(`/visitors/${visit.visitorId}/erase`);
  await renderSignedIn(fixture.server, fixture.guard);
  await pressLabel('Visits');
  await pressLabel(/^Erased visitor/);
  await pressButton('Edit visit');
  await fillFields({ Destination: 'Dock 2' });

  await pressButton('Save visit');

  expect(await screen.findByText('Visit saved')).toBeOnTheScreen();
});
