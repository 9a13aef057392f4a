import { visitCollection } from '../../caching/visitQueries';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildBooking, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import { buildUpdateVisitAction } from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import {
  listReviewCauses,
  listServerVisits,
  submitCheckIn,
  submitCheckOut,
} from '../support/visitActionSteps';

const fixture = setUpServer();
let booking;
let device;
beforeEach(async () => {
  const body = buildBooking(fixture.site, null, { visitor: { fullName: 'Kofi Mensah' } });
  booking = await fixture.supervisor.post('/visits', body);
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function postAtOtherGate(transition, body) {
  return fixture.supervisor.post(`/visits/${booking.id}/${transition}`, body);
}

function cancelBooking() {
  return postAtOtherGate('cancel');
}

function deleteBooking() {
  return fixture.supervisor.delete(`/visits/${booking.id}`);
}

/** Returns the visit as the device then shows it. */
async function queueCheckIn(fields) {
  device.goOffline();
  await submitCheckIn(device, booking, fields);
  return device.getVisibleRecords(visitCollection)[0];
}

function listVisits(status) {
  return listServerVisits(fixture.guard, { status });
}

test('a live duplicate check-in is rejected with "Already on site"', async () => {
  await postAtOtherGate('check-in');

  await expect(submitCheckIn(device, booking)).rejects.toThrow('Already on site');

  expect(device.getActions()).toEqual([]);
});

test('a queued check-in of a deleted booking keeps its hostId', async () => {
  const fullName = 'Lena Fischer';
  const host = await fixture.supervisor.post('/hosts', { siteId: fixture.site.id, fullName });
  booking = await fixture.guard.patch(`/visits/${booking.id}`, {
    hostId: host.id,
    hostName: fullName,
  });
  await queueCheckIn();
  await deleteBooking();

  await device.goOnline();

  expect(await listVisits('on_site')).toMatchObject([{ hostId: host.id }]);
});

describe.each([
  ['cancelled', cancelBooking, 'booking_cancelled'],
  ['deleted', deleteBooking, 'booking_deleted'],
])('a queued check-in of a %s booking without a contact', (_change, changeBooking, cause) => {
  let pendingVisit;
  beforeEach(async () => {
    pendingVisit = await queueCheckIn();
    await changeBooking();
  });

  test("is a new visit with the booking's details and the device's time", async () => {
    await device.goOnline();

    expect(await listVisits('on_site')).toMatchObject([
      {
        bookingId: booking.id,
        visitorId: booking.visitorId,
        hostName: 'Priya Nair',
        checkInAt: pendingVisit.checkInAt,
      },
    ]);
  });

  test('leaves no action for the guard to resolve', async () => {
    await device.goOnline();

    expect(device.getActions()).toEqual([]);
  });

  test('is on the review list', async () => {
    await device.goOnline();

    expect(await listReviewCauses(fixture.supervisor)).toEqual([cause]);
  });

  test('is sent under its author, who has signed out', async () => {
    await device.stores.session.signOut();

    await device.goOnline();

    expect(await listVisits('on_site')).toMatchObject([{ checkInBy: fixture.guard.id }]);
  });
});

describe('a queued check-in of a cancelled booking', () => {
  let pendingVisit;
  beforeEach(async () => {
    pendingVisit = await queueCheckIn({ vehicle: SAMPLE_CAR });
    await cancelBooking();
  });

  /** The check-in is rejected, its follow-up meets `fault`, and every other request is lost. */
  function sendCheckInOnly(fault) {
    device.network.selectFault = jest.fn(({ url }) => {
      if (url.endsWith('/check-in')) return FAULTS.none;
      return url.endsWith('/delayed-check-ins') ? fault : FAULTS.lostRequest;
    });
    return device.syncWithServer();
  }

  test('shows on the booking', async () => {
    await device.goOnline();

    const [visit] = await listVisits('on_site');
    expect(await listVisits('cancelled')).toMatchObject([{ arrivalVisitId: visit.id }]);
  });

  test("keeps its signed-out author's token until the follow-up is sent", async () => {
    await device.stores.session.signOut();

    await sendCheckInOnly(FAULTS.lostRequest);

    const urls = device.network.selectFault.mock.calls.map(([request]) => request.url);
    expect(urls).not.toContain('/auth/logout');
  });

  test.each(['none', 'lostRequest', 'lostResponse'])(
    'has its later actions sent to the new visit after the follow-up fault "%s" and a restart',
    async (faultName) => {
      await device.submitAction(buildUpdateVisitAction(pendingVisit, { destination: 'Level 9' }));
      await submitCheckOut(device, pendingVisit);
      await sendCheckInOnly(FAULTS[faultName]);

      await device.restartApp();
      await device.goOnline();

      expect(await listVisits()).toMatchObject([
        { status: 'completed', bookingId: booking.id, destination: 'Level 9' },
        { status: 'cancelled', destination: 'Lobby' },
      ]);
    }
  );

  test('is ended by a check-out that was confirmed after the follow-up', async () => {
    await sendCheckInOnly(FAULTS.none);
    await submitCheckOut(device, pendingVisit);

    await device.goOnline();

    expect(await listVisits('completed')).toMatchObject([{ bookingId: booking.id }]);
  });

  describe('whose visitor was erased', () => {
    beforeEach(async () => {
      await fixture.admin.post(`/visitors/${booking.visitorId}/erase`);
      await device.goOnline();
    });

    test('is a visit without the name and the plate', async () => {
      expect(await listVisits('on_site')).toMatchObject([
        { visitor: { fullName: 'Erased visitor' }, vehicle: { plate: 'ERASED' } },
      ]);
    });

    test('leaves neither on the device', async () => {
      await device.syncWithServer();

      expect([...device.services.storage.values.values()].join()).not.toMatch(/Kofi|WXY 4821/);
    });
  });
});

describe('a queued check-in of a booking that another gate has checked in', () => {
  beforeEach(() => postAtOtherGate('check-in', { checkInAt: addMinutesToNow(-10) }));

  test('adds its plate to that visit', async () => {
    await queueCheckIn({ vehicle: SAMPLE_CAR });

    await device.goOnline();

    expect(await listVisits()).toMatchObject([
      { status: 'on_site', checkInBy: fixture.supervisor.id, vehicle: SAMPLE_CAR },
    ]);
  });

  test('adds no visit when the visitor has left since', async () => {
    await queueCheckIn();
    await postAtOtherGate('check-out');

    await device.goOnline();

    expect(await listVisits()).toMatchObject([{ status: 'completed' }]);
  });

  test("is a new visit when it is dated after that visit's check-out", async () => {
    await queueCheckIn();
    await postAtOtherGate('check-out', { checkOutAt: addMinutesToNow(-5) });

    await device.goOnline();

    expect(await listVisits()).toMatchObject([
      { status: 'on_site', bookingId: booking.id, checkInBy: fixture.guard.id },
      { status: 'completed', id: booking.id },
    ]);
  });
});
