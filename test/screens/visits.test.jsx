import { screen } from '@testing-library/react-native';

import { addMinutesToNow } from '../../dev/sampleData/time';
import {
  buildBooking,
  buildCarParkingRule,
  buildWalkIn,
  SAMPLE_CAR,
} from '../../dev/sampleData/visitBuilders';
import {
  createFakeSite,
  createTestSite,
  fillFields,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { searchVisits } from '../support/visitSteps';

async function openVisit(visitorName) {
  await searchVisits(visitorName);
  await pressLabel(new RegExp(`^${visitorName}`));
}

describe('Search', () => {
  test('renders the empty state when the result set is empty', async () => {
    const { server, guard } = await createFakeSite();
    await renderSignedIn(server, guard);

    await searchVisits('zz');

    expect(await screen.findByText('No matching visitors')).toBeOnTheScreen();
  });

  test("lists a host's booking after the first three earlier visits of that name", async () => {
    const { server, site, guard } = await createTestSite();
    for (const name of ['Ana', 'Ben', 'Cem', 'Dev']) {
      const { id } = await guard.post('/visits', buildWalkIn(site, `${name} Nair`));
      await guard.post(`/visits/${id}/check-out`);
    }
    await guard.post('/visits', buildBooking(site, 'Kofi Mensah', { hostName: 'Priya Nair' }));
    await renderSignedIn(server, guard);

    await searchVisits('nair');

    await screen.findByText('Ana Nair');
    const titles = screen.getAllByText(/^(\w+ Nair|Kofi Mensah)$/);
    expect(titles.map((title) => title.props.children)).toEqual([
      'Dev Nair',
      'Cem Nair',
      'Ben Nair',
      'Kofi Mensah',
      'Ana Nair',
    ]);
  });

  test.each([
    ['Jonas Berg', 'Jonas Berg'],
    ['berg', ''],
    ['WXY 4821', ''],
  ])(
    'a walk-in after no match for "%s" starts with the name "%s"',
    async (searchText, expectedName) => {
      const { server, guard } = await createFakeSite();
      await renderSignedIn(server, guard);
      await searchVisits(searchText);

      await pressButton('Register a walk-in');

      expect(await screen.findByLabelText('Name')).toHaveDisplayValue(expectedName);
    }
  );

  test('shows cached results with a notice when offline', async () => {
    const { server, site, guard } = await createFakeSite();
    await guard.post('/visits', buildWalkIn(site, 'Noemí Díaz'));
    await renderSignedIn(server, guard);
    server.switches.isOffline = true;

    await searchVisits('diaz');

    expect(
      await screen.findByText('Searching only the visits saved on this device')
    ).toBeOnTheScreen();
    expect(screen.getByText('Noemí Díaz')).toBeOnTheScreen();
  });
});

describe('Visit detail', () => {
  async function openBooking() {
    const { server, site, guard } = await createFakeSite();
    await guard.post(
      '/visits',
      buildBooking(site, 'Kofi Mensah', { scheduledAt: '2030-01-08T02:30:00.000Z' })
    );
    await renderSignedIn(server, guard);
    await openVisit('Kofi Mensah');
    return server;
  }

  test('shows the running fee with its arithmetic', async () => {
    const { server, site, guard, supervisor } = await createFakeSite();
    await supervisor.post('/parking-rules', buildCarParkingRule(site));
    await guard.post(
      '/visits',
      buildWalkIn(site, 'Ana Ruiz', { vehicle: SAMPLE_CAR, checkInAt: addMinutesToNow(-130) })
    );
    await renderSignedIn(server, guard);

    await openVisit('Ana Ruiz');

    expect(await screen.findByText('MYR 60.00')).toBeOnTheScreen();
    expect(screen.getByText(/^2 h 1\d min · 3 h × 20\.00$/)).toBeOnTheScreen();
  });

  test('has no parking card for a visitor without a vehicle', async () => {
    const { server, site, guard } = await createFakeSite();
    await guard.post('/visits', buildWalkIn(site, 'Ana Ruiz'));
    await renderSignedIn(server, guard);

    await openVisit('Ana Ruiz');

    expect(await screen.findByText('No vehicle, no fee')).toBeOnTheScreen();
    expect(screen.queryByText('Parking so far')).toBeNull();
  });

  test('hides Edit from a guard after the check-out', async () => {
    const { server, site, guard } = await createFakeSite();
    await guard.post('/visits', buildWalkIn(site, 'Ana Ruiz'));
    await renderSignedIn(server, guard);
    await openVisit('Ana Ruiz');

    await pressButton('Check out');
    await pressDialogButton('Check out Ana Ruiz?', 'Check out');

    expect(await screen.findByText('Left')).toBeOnTheScreen();
    expect(screen.queryByText('Edit visit')).toBeNull();
  });

  test('an edit sends only the changed fields', async () => {
    const server = await openBooking();
    await pressButton('Edit visit');
    await fillFields({ Host: 'Omar Haddad' });

    await pressButton('Save visit');

    await screen.findByText('Visit saved');
    expect(server.listCommittedWrites()[0].body).toEqual({
      hostName: 'Omar Haddad',
      hostId: null,
      expectedValues: { hostName: 'Priya Nair', hostId: null },
    });
  });

  test('cancels a booking', async () => {
    await openBooking();

    await pressButton('Cancel booking');
    await pressDialogButton('Cancel this booking?', 'Cancel booking');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('deletes a booking', async () => {
    await openBooking();

    await pressButton('Delete visit');
    await pressDialogButton('Delete this visit?', 'Delete');

    await screen.findByText('Visit deleted');
    expect(await screen.findByText('No matching visitors')).toBeOnTheScreen();
  });
});

describe('Completed', () => {
  test('filters by date range', async () => {
    const { server, site, guard } = await createFakeSite();
    const visit = await guard.post(
      '/visits',
      buildWalkIn(site, 'Ana Ruiz', { checkInAt: addMinutesToNow(-3 * 1440) })
    );
    await guard.post(`/visits/${visit.id}/check-out`, { checkOutAt: addMinutesToNow(-2 * 1440) });
    await renderSignedIn(server, guard);
    await pressLabel('Visits');
    await pressLabel('Completed');
    await screen.findByText('Ana Ruiz');

    await pressButton('Dates: Last 7 days');
    await pressLabel('Today');

    expect(await screen.findByText('No completed visits')).toBeOnTheScreen();
  });

  test('shows a notice when the list has only cached visits', async () => {
    const { server, site, guard } = await createFakeSite();
    const visit = await guard.post('/visits', buildWalkIn(site, 'Ana Ruiz'));
    await guard.post(`/visits/${visit.id}/check-out`);
    const services = await renderSignedIn(server, guard);
    await pressLabel('Visits');
    await pressLabel('Completed');
    await screen.findByText('Ana Ruiz');

    server.switches.isOffline = true;
    services.connectivity.emitConnection(true);

    expect(await screen.findByText('Showing only what is saved on this device')).toBeOnTheScreen();
  });

  test('renders the error state after a 500 response', async () => {
    const { server, guard } = await createFakeSite();
    await renderSignedIn(server, guard);
    server.switches.isFailing = true;

    await pressLabel('Visits');
    await pressLabel('Completed');

    expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
  });
});
