import { visitCollection } from '../../caching/visitQueries';
import { buildBooking } from '../../dev/sampleData/visitBuilders';
import { buildCancelVisitAction } from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import {
  buildWalkInAction,
  listServerVisits,
  submitCheckIn,
  submitCheckOut,
  submitWalkIn,
} from '../support/visitActionSteps';

const WITHOUT_CONTACT = { visitor: { fullName: 'Jonas Berg' } };

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function createBooking() {
  return fixture.guard.post('/visits', buildBooking(fixture.site, 'Kofi Mensah'));
}

async function queueCancellationOfUsedBooking() {
  const booking = await createBooking();
  device.goOffline();
  await device.submitAction(buildCancelVisitAction(booking));
  await fixture.supervisor.post(`/visits/${booking.id}/check-in`);
}

async function sendInvalidWalkInAndCheckOut() {
  device.goOffline();
  await submitWalkIn(device, 'Jonas Berg', WITHOUT_CONTACT);
  await submitCheckOut(device, device.getVisibleRecords(visitCollection)[0]);
  await device.goOnline();
}

test('submitAction throws a rejection with its field, and removes the action', async () => {
  await expect(submitWalkIn(device, 'Jonas Berg', WITHOUT_CONTACT)).rejects.toMatchObject({
    field: 'contact',
  });

  expect(device.getActions()).toEqual([]);
});

test('a rejected action stays in the queue with its lastError', async () => {
  await queueCancellationOfUsedBooking();
  await submitWalkIn(device, 'Jonas Berg');

  await device.goOnline();

  expect(device.getActions()).toMatchObject([
    { type: 'visit.cancel', status: 'rejected', lastError: { message: 'Already on site' } },
  ]);
});

test('a rejected action does not block the next action', async () => {
  await queueCancellationOfUsedBooking();
  await submitWalkIn(device, 'Jonas Berg');

  await device.goOnline();

  expect(await listServerVisits(fixture.guard, { status: 'on_site' })).toMatchObject([
    { visitor: { fullName: 'Kofi Mensah' } },
    { visitor: { fullName: 'Jonas Berg' } },
  ]);
});

test('a queued duplicate check-in does not block the check-out that follows it', async () => {
  const booking = await createBooking();
  const firstDevice = await TestDevice.startDevice(fixture.server, fixture.supervisor);
  firstDevice.goOffline();
  device.goOffline();
  await submitCheckIn(firstDevice, booking);
  await submitCheckIn(device, booking);
  await submitCheckOut(device, booking);

  await firstDevice.goOnline();
  await device.goOnline();

  expect(device.getActions()).toEqual([]);
  expect(await listServerVisits(fixture.guard)).toMatchObject([
    { status: 'completed', checkInBy: fixture.supervisor.id, checkOutBy: fixture.guard.id },
  ]);
});

test("a rejected create blocks its record's later actions", async () => {
  await sendInvalidWalkInAndCheckOut();

  expect(device.getActions()).toMatchObject([
    { type: 'visit.create', status: 'rejected' },
    { type: 'visit.checkOut', status: 'pending', attempts: 0 },
  ]);
});

test('correcting a rejected create sends it and the actions that it blocked', async () => {
  await sendInvalidWalkInAndCheckOut();
  const [rejectedAction] = device.getActions();
  const { recordId } = rejectedAction;

  await device.stores.outbox.correctAction(rejectedAction, {
    ...buildWalkInAction(device, 'Jonas Berg'),
    recordId,
  });
  await device.syncWithServer();

  expect(await listServerVisits(fixture.guard)).toMatchObject([
    { id: recordId, status: 'completed' },
  ]);
});

test("a rejected check-in's follow-up retargets its check-out to the new visit", async () => {
  const booking = await createBooking();
  device.goOffline();
  await submitCheckIn(device, booking);
  await submitCheckOut(device, device.getVisibleRecords(visitCollection)[0]);
  await fixture.supervisor.post(`/visits/${booking.id}/cancel`);

  await device.goOnline();

  expect(device.getActions()).toEqual([]);
  expect(await listServerVisits(fixture.guard, { status: 'completed' })).toHaveLength(1);
});

test('a correction that is rejected again stays in the queue', async () => {
  await sendInvalidWalkInAndCheckOut();
  const [rejectedAction] = device.getActions();

  await expect(
    device.stores.outbox.correctAction(rejectedAction, rejectedAction)
  ).rejects.toMatchObject({ field: 'contact' });

  expect(device.getActions()).toHaveLength(2);
});

test('rejectAction on a failing action unblocks the next action', async () => {
  device.goOffline();
  await submitWalkIn(device, 'Always failing');
  await submitWalkIn(device, 'Jonas Berg');
  const [failingAction] = device.getActions();
  device.network.selectFault = (request) =>
    request.headers['idempotency-key'] === failingAction.id ? FAULTS.serverError : FAULTS.none;

  await device.stores.outbox.rejectAction(failingAction);
  await device.syncWithServer();

  expect(await listServerVisits(fixture.guard)).toMatchObject([
    { visitor: { fullName: 'Jonas Berg' } },
  ]);
});
