import { screen } from '@testing-library/react-native';

import { addMinutesToNow } from '../../dev/sampleData/time';
import {
  buildBooking,
  buildCarParkingRule,
  buildDelayedCheckIn,
  buildWalkIn,
  SAMPLE_CAR,
} from '../../dev/sampleData/visitBuilders';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';
import { listServerVisits } from '../support/visitActionSteps';
import { searchVisits } from '../support/visitSteps';
import { waitUntil } from '../support/waitUntil';

let server;
let site;
let guard;
let supervisor;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createTestSite());
});

async function searchVisitor() {
  await renderSignedIn(server, guard);
  await searchVisits('kofi');
}

describe('after an arrival on a cancelled booking', () => {
  beforeEach(async () => {
    const booking = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
    await guard.post(`/visits/${booking.id}/cancel`);
    await guard.post('/visits/delayed-check-ins', buildDelayedCheckIn(booking));
    await searchVisitor();
  });

  test('the visit links to the booking', async () => {
    await pressLabel(/^Kofi Mensah.*On site/);

    await pressButton('Came on a cancelled booking');

    expect(await screen.findByRole('button', { name: 'Visitor came' })).toBeOnTheScreen();
  });

  test('the booking is listed as "Visitor came", and links to the visit', async () => {
    await pressLabel(/^Kofi Mensah.*Cancelled, Visitor came/);

    await pressButton('Visitor came');

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeOnTheScreen();
  });
});

describe('a visit that cost 60.00', () => {
  async function openVisit(quotedFeeMinor) {
    await supervisor.post('/parking-rules', buildCarParkingRule(site));
    const fields = { vehicle: SAMPLE_CAR, checkInAt: addMinutesToNow(-130) };
    const { id } = await guard.post('/visits', buildWalkIn(site, 'Kofi Mensah', fields));
    await guard.post(`/visits/${id}/check-out`, { quotedFeeMinor });
    await searchVisitor();
    await pressLabel(/^Kofi Mensah/);
    await screen.findByText('MYR 60.00');
  }

  test('shows a quote that differs', async () => {
    await openVisit(0);

    expect(screen.getByText('Shown at the gate: No fee')).toBeOnTheScreen();
  });

  test('omits a quote that is equal', async () => {
    await openVisit(6000);

    expect(screen.queryByText(/^Shown at the gate/)).toBeNull();
  });
});

test('a visit shows its flag', async () => {
  await guard.post('/visits', buildWalkIn(site, 'Kofi Mensah', { checkInAt: addMinutesToNow(60) }));
  await searchVisitor();

  await pressLabel(/^Kofi Mensah/);

  expect(await screen.findByText(/^Device clock ahead/)).toBeOnTheScreen();
});

test('a check-out is confirmed again when a colleague adds a car while its dialog is open', async () => {
  await supervisor.post('/parking-rules', buildCarParkingRule(site));
  const walkIn = buildWalkIn(site, 'Kofi Mensah', { checkInAt: addMinutesToNow(-130) });
  const { id } = await guard.post('/visits', walkIn);
  await searchVisitor();
  await pressLabel(/^Kofi Mensah/);
  await pressButton('Check out');
  await supervisor.patch(`/visits/${id}`, { vehicle: SAMPLE_CAR });
  await screen.findByText('MYR 60.00', { includeHiddenElements: true });

  await pressDialogButton('Check out Kofi Mensah?', 'Check out');

  expect(await screen.findByText('Parking fee: MYR 60.00')).toBeOnTheScreen();
});

describe('when the queued check-in of a cancelled booking becomes a new visit', () => {
  let services;
  beforeEach(async () => {
    const { id } = await guard.post('/visits', buildBooking(site, 'Kofi Mensah'));
    services = await renderSignedIn(server, guard);
    server.switches.isOffline = true;
    server.dropOpenRequests();
    await searchVisits('kofi');
    await pressLabel(/^Kofi Mensah/);
    await pressButton('Check in');
    await pressButton('Check in');
    await screen.findByRole('button', { name: 'Check out' });
    await supervisor.post(`/visits/${id}/cancel`);
  });

  async function sendCheckIn() {
    restoreConnection(server, services);
    await waitUntil(() => !services.storage.values.has('queue/1'));
  }

  test('an open check-out dialog completes that visit, and the screen shows it', async () => {
    await pressButton('Check out');
    await sendCheckIn();

    await pressDialogButton('Check out Kofi Mensah?', 'Check out');

    expect(await screen.findByText('Left')).toBeOnTheScreen();
  });

  test('an open form edits that visit', async () => {
    await pressButton('Edit visit');
    await fillFields({ Destination: 'Level 9' });
    await sendCheckIn();

    await pressButton('Save visit');

    await screen.findByText('Visit saved');
    expect(await listServerVisits(guard, { status: 'on_site' })).toMatchObject([
      { destination: 'Level 9' },
    ]);
  });
});
