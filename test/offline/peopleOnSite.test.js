import { randomUUID } from 'node:crypto';

import { siteStaffCollection } from '../../caching/rollCallQueries';
import { visitCollection } from '../../caching/visitQueries';
import { buildTimeEntry } from '../../dev/sampleData/timeEntryBuilders';
import { buildBooking, buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { listPeopleOnSite } from '../../offline/peopleOnSite';
import { buildCreateTimeEntryAction } from '../../offline/timeEntryActions';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { submitCheckIn, submitCheckOut, submitWalkIn } from '../support/visitActionSteps';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function listNames() {
  const people = listPeopleOnSite({
    siteId: fixture.site.id,
    visits: device.getVisibleRecords(visitCollection).filter(({ status }) => status === 'on_site'),
    staffOnShift: device
      .getVisibleRecords(siteStaffCollection)
      .filter(({ shiftStartedAt }) => shiftStartedAt),
    actions: [...device.stores.acknowledged.getState().actions, ...device.getActions()],
  });
  return people.map((person) => person.fullName);
}

async function pullAndGoOffline() {
  await device.syncWithServer();
  device.goOffline();
}

function createVisit(buildVisit, fields) {
  return fixture.guard.post('/visits', buildVisit(fixture.site, 'Kofi Mensah', fields));
}

function submitTimeEntry(kind) {
  const body = buildTimeEntry(fixture.site, kind, { at: device.getTimestamp() });
  return device.submitAction(buildCreateTimeEntryAction(randomUUID(), body));
}

test('lists visitors on site and staff on shift after a cold start without a connection', async () => {
  await createVisit(buildWalkIn);
  await fixture.supervisor.post('/time-entries', buildTimeEntry(fixture.site, 'in'));
  await pullAndGoOffline();

  await device.restartApp();

  expect(listNames()).toEqual(['Kofi Mensah', 'Mei Lin Chong']);
});

test('lists 5,000 visitors after a cold start, with 5,000 bookings stored too', async () => {
  const fields = { purpose: 'p'.repeat(200), hostName: 'h'.repeat(200) };
  const visits = [await createVisit(buildWalkIn, fields), await createVisit(buildBooking, fields)];
  const copyVisit = (visit) => ({
    ...visit,
    id: randomUUID(),
    visitor: { ...visit.visitor, id: randomUUID() },
  });
  const changes = visits
    .flatMap((visit) => Array.from({ length: 5000 }, () => copyVisit(visit)))
    .map((record) => ({ collection: 'visits', id: record.id, record }));
  const page = await fixture.guard.get(`/sync?siteId=${fixture.site.id}`);
  const snapshotResponse = {
    status: 200,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...page, changes }),
  };
  device.network.selectFault = ({ url }) =>
    url.startsWith('/sync') ? () => snapshotResponse : FAULTS.none;
  await pullAndGoOffline();

  await device.restartApp();

  expect(listNames()).toHaveLength(5000);
  expect(device.getVisibleRecords(visitCollection)).toHaveLength(10_000);
});

test('lists a visitor with two visits once', async () => {
  const { visitor } = await createVisit(buildWalkIn);
  await createVisit(buildWalkIn, { visitor });

  await device.syncWithServer();

  expect(listNames()).toEqual(['Kofi Mensah']);
});

test('lists a walk-in that was sent after the last pull', async () => {
  await submitWalkIn(device, 'Jonas Berg');

  expect(listNames()).toEqual(['Jonas Berg']);
});

test('lists a rejected walk-in', async () => {
  device.goOffline();
  await submitWalkIn(device, 'Jonas Berg', { hostName: '' });

  await device.goOnline();

  expect(device.getActions()).toMatchObject([{ status: 'rejected' }]);
  expect(listNames()).toEqual(['Jonas Berg']);
});

test('omits a visitor whose check-out is pending', async () => {
  const visit = await createVisit(buildWalkIn);
  await pullAndGoOffline();

  await submitCheckOut(device, visit);

  expect(listNames()).toEqual([]);
});

describe('an offline check-in', () => {
  let booking;
  beforeEach(async () => {
    booking = await createVisit(buildBooking);
    await pullAndGoOffline();
    await submitCheckIn(device, booking);
  });

  test('is listed while it is pending', () => {
    expect(listNames()).toEqual(['Kofi Mensah']);
  });

  test('is listed when it is rejected because the booking was cancelled', async () => {
    await fixture.supervisor.post(`/visits/${booking.id}/cancel`);

    await device.goOnline();

    expect(listNames()).toEqual(['Kofi Mensah']);
  });

  test('is omitted when its check-out is rejected too', async () => {
    await submitCheckOut(device, booking);
    await fixture.supervisor.post(`/visits/${booking.id}/cancel`);

    await device.goOnline();

    expect(listNames()).toEqual([]);
  });

  test('is omitted when it was a duplicate and the visitor has left', async () => {
    await fixture.supervisor.post(`/visits/${booking.id}/check-in`);
    await device.goOnline();
    await fixture.supervisor.post(`/visits/${booking.id}/check-out`);

    await device.syncWithServer();

    expect(listNames()).toEqual([]);
  });
});

test('lists a clock-in that was sent after the last pull', async () => {
  await submitTimeEntry('in');

  expect(listNames()).toEqual(['Amir Rahman']);
});

test('lists the pending clock-in of the previous user of the device', async () => {
  device.failQueuedWrites(FAULTS.serverError);
  await submitTimeEntry('in');

  await device.stores.session.signOut();
  await device.signIn(fixture.supervisor);

  expect(listNames()).toEqual(['Amir Rahman']);
});

test('omits a guard whose clock-out is pending', async () => {
  await submitTimeEntry('in');
  await pullAndGoOffline();

  await submitTimeEntry('out');

  expect(listNames()).toEqual([]);
});
