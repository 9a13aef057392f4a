import { randomUUID } from 'node:crypto';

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
  const { cache, session } = device.stores;
  const people = listPeopleOnSite(cache.getState(), device.getActions(), session.getState());
  return people.map((person) => person.fullName);
}

async function refreshAndGoOffline() {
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
  await refreshAndGoOffline();

  await device.restartApp();

  expect(listNames()).toEqual(['Kofi Mensah', 'Mei Lin Chong']);
});

test('lists 2,000 visitors after a cold start, although their visits exceed the cache', async () => {
  const fields = { purpose: 'p'.repeat(200), hostName: 'h'.repeat(200) };
  for (let batchIndex = 0; batchIndex < 200; batchIndex += 1) {
    await Promise.all(Array.from({ length: 10 }, () => createVisit(buildWalkIn, fields)));
  }
  await refreshAndGoOffline();

  await device.restartApp();

  expect(listNames()).toHaveLength(2000);
});

test('lists a visitor with two visits once', async () => {
  const { visitor } = await createVisit(buildWalkIn);
  await createVisit(buildWalkIn, { visitor });

  await device.syncWithServer();

  expect(listNames()).toEqual(['Kofi Mensah']);
});

test('lists a walk-in that was sent after the last refresh', async () => {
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
  await refreshAndGoOffline();

  await submitCheckOut(device, visit);

  expect(listNames()).toEqual([]);
});

describe('an offline check-in', () => {
  let booking;
  beforeEach(async () => {
    booking = await createVisit(buildBooking);
    await refreshAndGoOffline();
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

test('lists a clock-in that was sent after the last refresh', async () => {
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
  await refreshAndGoOffline();

  await submitTimeEntry('out');

  expect(listNames()).toEqual([]);
});
