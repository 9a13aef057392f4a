import { buildPassValue } from '@gatebook/domain/passes';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { addMinutesToNow } from '../../dev/sampleData/time';
import {
  buildBooking,
  buildCarParkingRule,
  buildDelayedCheckIn,
  buildWalkIn,
  SAMPLE_CAR,
} from '../../dev/sampleData/visitBuilders';
import { formatTime } from '../../utils/dates';
import {
  createTestSite,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { createScannerServices, scanQrCode } from '../support/scannerServices';
import { searchVisits } from '../support/visitSteps';

const WEEK_MINUTES = 7 * 24 * 60;

let server;
let site;
let guard;
let supervisor;
let admin;
beforeEach(async () => {
  ({ server, site, guard, supervisor, admin } = await createTestSite());
});

function createBooking(fields) {
  return guard.post('/visits', buildBooking(site, 'Kofi Mensah', fields));
}

function createWalkIn(fields) {
  return guard.post('/visits', buildWalkIn(site, 'Noemí Díaz', fields));
}

function recordArrival(booking) {
  const checkIn = { checkInAt: addMinutesToNow(-10) };
  return guard.post('/visits/delayed-check-ins', buildDelayedCheckIn(booking, checkIn));
}

describe('the scanner', () => {
  async function openScanner() {
    const services = await renderSignedIn(server, guard, createScannerServices());
    await pressButton('Check in');
    await pressButton('Scan');
    return services;
  }

  function scanPass(visit) {
    return scanQrCode(buildPassValue(visit));
  }

  test('resumes after a check-in', async () => {
    const booking = await createBooking();
    await openScanner();
    await scanPass(booking);
    await screen.findByLabelText('Destination');

    await pressButton('Check in');

    expect(await screen.findByText('Kofi Mensah checked in')).toBeOnTheScreen();
    expect(await screen.findByText('Point the camera at a pass or badge')).toBeOnTheScreen();
  });

  test('offers the badge after a check-in', async () => {
    const booking = await createBooking();
    await openScanner();
    await scanPass(booking);
    await screen.findByLabelText('Destination');

    await pressButton('Check in');

    expect(await screen.findByRole('button', { name: 'Print badge' })).toBeOnTheScreen();
  });

  test('shows the check-in time at a second scan', async () => {
    const visit = await createWalkIn({ checkInAt: addMinutesToNow(-10) });
    await openScanner();
    await scanPass(visit);

    await pressDialogButton('Check out Noemí Díaz?', 'Cancel');

    const time = formatTime(visit.checkInAt, site.timezone);
    expect(
      await screen.findByText(new RegExp(`^Noemí Díaz, on site since .*${time}$`))
    ).toBeOnTheScreen();
  });

  test("finds the visit of a merged walk-in's badge offline", async () => {
    const badge = { id: randomUUID(), siteId: site.id };
    await createWalkIn({ checkInAt: addMinutesToNow(-10) });
    await createWalkIn({ id: badge.id, mergesDuplicates: true });
    await openScanner();
    server.switches.isOffline = true;

    await scanPass(badge);

    expect(await screen.findByText('Check out Noemí Díaz?')).toBeOnTheScreen();
  });

  test('opens no check-out dialog for a pass within the rescan timeout', async () => {
    const booking = await createBooking({ scheduledAt: addMinutesToNow(WEEK_MINUTES) });
    await openScanner();
    await guard.post(`/visits/${booking.id}/check-in`);

    await scanPass(booking);

    expect(await screen.findByText(/^Kofi Mensah has just checked in/)).toBeOnTheScreen();
    expect(screen.queryByText('Check out Kofi Mensah?')).toBeNull();
  });

  test('shows the fee for a badge, and checks out on confirmation', async () => {
    await supervisor.post('/parking-rules', buildCarParkingRule(site));
    const visit = await createWalkIn({ vehicle: SAMPLE_CAR, checkInAt: addMinutesToNow(-130) });
    await openScanner();
    await scanPass(visit);
    await screen.findByText(/^Parking fee: MYR 60.00/);

    await pressDialogButton('Check out Noemí Díaz?', 'Check out');

    await waitFor(async () =>
      expect(await guard.get(`/visits/${visit.id}`)).toMatchObject({ parkingFeeMinor: 6000 })
    );
  });

  test('fetches a booking that is not cached', async () => {
    const booking = await createBooking({ scheduledAt: addMinutesToNow(WEEK_MINUTES) });
    await openScanner();

    await scanPass(booking);

    expect(await screen.findByLabelText('Destination')).toHaveDisplayValue('Lobby');
  });

  test('shows an error when a booking is not cached and the server is unreachable', async () => {
    const booking = await createBooking({ scheduledAt: addMinutesToNow(WEEK_MINUTES) });
    await openScanner();
    server.switches.isOffline = true;

    await scanPass(booking);

    expect(await screen.findByText(/^This pass is not saved on this device/)).toBeOnTheScreen();
  });

  test('rejects a foreign code with the error vibration', async () => {
    const { haptics } = await openScanner();

    await scanQrCode('https://example.com/menu');

    expect(await screen.findByText('This code is not a Gatebook pass or badge')).toBeOnTheScreen();
    expect(haptics.playError).toHaveBeenCalledTimes(1);
  });

  test("rejects another site's pass", async () => {
    await openScanner();

    await scanPass({ siteId: randomUUID(), id: randomUUID() });

    expect(await screen.findByText('This pass is for another site')).toBeOnTheScreen();
  });

  test('rejects the pass of a deleted booking', async () => {
    await openScanner();

    await scanPass({ siteId: site.id, id: randomUUID() });

    expect(await screen.findByText('The booking of this pass was deleted')).toBeOnTheScreen();
  });

  test('rejects the pass of a cancelled booking', async () => {
    const booking = await createBooking();
    await guard.post(`/visits/${booking.id}/cancel`);
    await openScanner();

    await scanPass(booking);

    expect(await screen.findByText('The booking for Kofi Mensah was cancelled')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', ({ id }) => guard.post(`/visits/${id}/cancel`)],
    ['deleted', ({ id }) => guard.delete(`/visits/${id}`)],
  ])('finds, offline, the visitor who came on a %s booking', async (_change, changeBooking) => {
    const booking = await createBooking();
    await changeBooking(booking);
    await recordArrival(booking);
    await openScanner();
    server.switches.isOffline = true;

    await scanPass(booking);

    expect(await screen.findByText('Check out Kofi Mensah?')).toBeOnTheScreen();
  });

  test('reports the departure of a visitor who came on a cancelled booking', async () => {
    const booking = await createBooking();
    await guard.post(`/visits/${booking.id}/cancel`);
    const arrival = await recordArrival(booking);
    await guard.post(`/visits/${arrival.id}/check-out`);
    await openScanner();

    await scanPass(booking);

    expect(await screen.findByText(/^Kofi Mensah has already left/)).toBeOnTheScreen();
  });

  test('rejects the badge of a completed visit', async () => {
    const visit = await createWalkIn();
    await guard.post(`/visits/${visit.id}/check-out`);
    await openScanner();

    await scanPass(visit);

    expect(await screen.findByText(/^Noemí Díaz has already left/)).toBeOnTheScreen();
  });
});

describe('Visit detail', () => {
  async function openVisit(searchText) {
    const { printing } = await renderSignedIn(server, guard, createScannerServices());
    await searchVisits(searchText);
    await pressLabel(/Host: Priya Nair/);
    return printing;
  }

  test("shares a pass with the booking's time at the site", async () => {
    await admin.patch(`/sites/${site.id}`, { timezone: 'Asia/Kuala_Lumpur' });
    await createBooking({ scheduledAt: '2030-03-04T01:30:00.000Z' });
    const { sharePdf } = await openVisit('kofi');

    await pressButton('Share pass');

    await waitFor(() =>
      expect(sharePdf).toHaveBeenCalledWith({
        fileName: 'visitor-pass.pdf',
        html: expect.stringContaining('Mon 4 Mar 2030, 09:30'),
        pageFormat: { widthPt: 595, heightPt: 842, marginPt: 28 },
      })
    );
  });

  test('prints markup in a name as text', async () => {
    await createWalkIn({ visitor: { fullName: '<b>Noemí</b>', phone: '555 0100' } });
    const { printHtml } = await openVisit('noemi');

    await pressButton('Print badge');

    await waitFor(() =>
      expect(printHtml).toHaveBeenCalledWith({
        html: expect.stringContaining('&lt;b&gt;Noemí&lt;/b&gt;'),
        pageFormat: { widthPt: 244, heightPt: 153, marginPt: 6 },
      })
    );
  });
});
