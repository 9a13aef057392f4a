import { buildEdit } from '@gatebook/domain/edits';

import { visitCollection } from '../../caching/visitQueries';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildBooking, buildCarParkingRule, SAMPLE_CAR } from '../../dev/sampleData/visitBuilders';
import { buildDeleteVisitAction } from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';
import {
  listReviewCauses,
  listServerVisits,
  submitCheckIn,
  submitCheckOut,
  submitWalkIn,
} from '../support/visitActionSteps';

const fixture = setUpServer();
let booking;
let device;
beforeEach(async () => {
  booking = await fixture.guard.post('/visits', buildBooking(fixture.site, 'Kofi Mensah'));
  device = await TestDevice.startDevice(fixture.server, fixture.supervisor);
  device.goOffline();
});

function editBooking(changes) {
  return fixture.guard.patch(`/visits/${booking.id}`, changes);
}

function fetchVisit() {
  return fixture.guard.get(`/visits/${booking.id}`);
}

/** The stay has cost 60.00 so far, if the site has the car rule. */
function checkInEarlier(fields) {
  const body = { checkInAt: addMinutesToNow(-130), ...fields };
  return fixture.guard.post(`/visits/${booking.id}/check-in`, body);
}

function createCarRule() {
  return fixture.supervisor.post('/parking-rules', buildCarParkingRule(fixture.site));
}

describe('a check-in of a booking that a colleague has edited', () => {
  beforeEach(() => editBooking({ destination: 'Level 9', vehicle: SAMPLE_CAR }));

  test("keeps the colleague's values in untouched fields", async () => {
    await submitCheckIn(device, booking, { destination: 'Lobby', vehicle: null });

    await device.goOnline();

    expect(await fetchVisit()).toMatchObject({
      status: 'on_site',
      destination: 'Level 9',
      vehicle: SAMPLE_CAR,
      flags: [],
    });
  });

  test('is on the review list when a typed value replaces one of them', async () => {
    await submitCheckIn(device, booking, { destination: 'Dock 2' });

    await device.goOnline();

    expect(await fetchVisit()).toMatchObject({ destination: 'Dock 2', vehicle: SAMPLE_CAR });
    expect(await listReviewCauses(fixture.supervisor)).toEqual(['replaced_edit']);
  });
});

test("a walk-in from an outdated suggestion keeps a colleague's phone and email", async () => {
  const contacts = { phone: '+60 12-555 0199', email: 'kofi@example.com' };
  await editBooking({ visitor: contacts });
  const { id, fullName, phone, email } = booking.visitor;
  const visitor = { id, fullName, phone, email, company: 'Acme' };
  const { expectedValues } = buildEdit(booking, { visitor });
  await submitWalkIn(device, fullName, { visitor, expectedValues });

  await device.goOnline();

  expect(await listServerVisits(fixture.guard, { status: 'on_site' })).toMatchObject([
    { visitor: { id, ...contacts, company: 'Acme' } },
  ]);
});

describe('a delete of a booking whose visitor has come and left', () => {
  beforeEach(async () => {
    await createCarRule();
    await checkInEarlier({ vehicle: SAMPLE_CAR });
    await fixture.guard.post(`/visits/${booking.id}/check-out`);
    await device.submitAction(buildDeleteVisitAction(booking));
    await device.goOnline();
  });

  test('is rejected with an edit_conflict that names the status and its author', () => {
    expect(device.getActions()).toMatchObject([
      {
        status: 'rejected',
        lastError: {
          code: 'edit_conflict',
          message: 'Not deleted: this visitor has come and left (recorded by Amir Rahman)',
        },
      },
    ]);
  });

  test('keeps the visit and its fee', async () => {
    expect(await fetchVisit()).toMatchObject({ status: 'completed', parkingFeeMinor: 6000 });
  });

  test('shows the visit again on the device', () => {
    expect(device.getVisibleRecords(visitCollection)).toMatchObject([{ status: 'completed' }]);
  });
});

describe.each([
  ['rule', () => editBooking({ vehicle: SAMPLE_CAR }), createCarRule],
  ['car', createCarRule, () => editBooking({ vehicle: SAMPLE_CAR })],
])('a check-out that showed no fee, after a %s was added', (_name, addFirst, addMeanwhile) => {
  beforeEach(async () => {
    await addFirst();
    await submitCheckOut(device, await checkInEarlier());
    await addMeanwhile();
    await device.goOnline();
  });

  test('stores both amounts', async () => {
    expect(await fetchVisit()).toMatchObject({ quotedFeeMinor: 0, parkingFeeMinor: 6000 });
  });

  test('is on the review list', async () => {
    expect(await listReviewCauses(fixture.supervisor)).toEqual(['fee_mismatch']);
  });
});
