import {
  findRejectedRemoval,
  groupAuditEvents,
  readExpectedAuditEvents,
  readJsonFixture,
} from './releaseFixtures';
import { sendQueue, startUpgradedDevice } from './upgradedDevice';
import { startUpgradedServer } from './upgradedServer';
import { visitCollection } from '../../caching/visitQueries';
import { setUpDedicatedServer } from '../support/testServers';
import { createUserClient } from '../support/userClient';

const manifest = readJsonFixture('manifest.json');
const storedActions = Object.entries(readJsonFixture('asyncStorage.json'))
  .filter(([key]) => key.startsWith('queue/'))
  .map(([, action]) => action);
// The release left these for the guard to resolve. The app now sends a follow-up for each.
const rejectedObservations = storedActions.filter(
  ({ type, status }) => status === 'rejected' && ['visit.checkIn', 'visit.checkOut'].includes(type)
);
const rejectedRemoval = findRejectedRemoval();

const server = setUpDedicatedServer(startUpgradedServer);
let device;

function getStoredActions(actionIds) {
  return storedActions.filter((action) => actionIds.includes(action.id));
}

function findRejectedObservation(errorCode) {
  return rejectedObservations.find((action) => action.lastError.code === errorCode);
}

function buildExpectedResponses() {
  const responses = readJsonFixture('responsesAfterSync.json');
  const { recordId, payload } = rejectedRemoval;
  responses[`/incidents/${recordId}`].photoPaths.unshift(...payload.removedPhotoPaths);
  return responses;
}

function getSortedIds(records) {
  return records.map((record) => record.id).sort();
}

async function listServerItems(path, filter) {
  const params = { siteId: manifest.siteId, limit: 500, ...filter };
  return (await server.admin.get(path, { params })).items;
}

describe("an offline launch on the release's storage", () => {
  beforeEach(async () => {
    device = await startUpgradedDevice(server);
  });

  test('restores the session', () => {
    expect(device.stores.session.getState()).toMatchObject({
      user: { id: manifest.signedInUserId },
      siteId: manifest.siteId,
    });
  });

  test('loads every action in order', () => {
    expect(device.getActions()).toMatchObject(
      storedActions.map(({ type, status, recordId, userId }) => ({
        type: type === 'visit.checkIn' && status === 'rejected' ? 'visit.delayedCheckIn' : type,
        recordId,
        userId,
      }))
    );
  });

  test('keeps every photo file', async () => {
    const expectedFileNames = Object.keys(readJsonFixture('photos.json'));

    expect(await device.services.photos.listFileNames()).toEqual(expectedFileNames);
  });
});

describe("after the release's queue is sent", () => {
  let writes;
  beforeAll(async () => {
    device = await startUpgradedDevice(server);
    writes = await sendQueue(device);
  });

  /** A roll call has several requests, whose keys start with the action's ID. */
  function getResponseStatuses(action) {
    return writes
      .filter(({ idempotencyKey }) => idempotencyKey.startsWith(action.id))
      .map(({ status }) => status);
  }

  test('the user is still signed in', () => {
    expect(device.stores.session.getState().user.id).toBe(manifest.signedInUserId);
  });

  // The server rejects a stored idempotency key whose request has another hash.
  test.each(getStoredActions(manifest.committedActionIds))(
    'the committed $type with sequence $sequence has matched its idempotency hash',
    (action) => {
      const statuses = getResponseStatuses(action);

      expect(statuses).not.toEqual([]);
      expect(statuses.filter((status) => status >= 300)).toEqual([]);
    }
  );

  test("each action's record has the release's audit entries, those of follow-ups, and no more", async () => {
    const expectedEvents = readExpectedAuditEvents();
    const checkIn = findRejectedObservation('already_on_site');
    const checkOut = findRejectedObservation('visit_completed');
    expectedEvents[checkIn.recordId].push('visit repeat_check_in by Amir Rahman');
    expectedEvents[checkOut.recordId].push('visit repeat_check_out by Amir Rahman');

    const events = groupAuditEvents(await listServerItems('/audit-entries'));

    expect(events).toMatchObject(expectedEvents);
  });

  test.each(Object.entries(buildExpectedResponses()))(
    'GET %s returns what it does after the release sends the queue',
    async (path, expectedBody) => {
      expect(await server.admin.get(path)).toMatchObject(expectedBody);
    }
  );

  test('the other rejected actions, and the uploads that they block, are still queued', () => {
    const expectedActions = getStoredActions(manifest.unsendableActionIds)
      .filter((action) => !rejectedObservations.includes(action))
      .map(({ id, status, payload, lastError }) => ({ id, status, payload, lastError }));

    expect(device.getActions()).toMatchObject([
      ...expectedActions,
      { id: rejectedRemoval.id, status: 'rejected', lastError: { code: 'role_not_allowed' } },
    ]);
  });

  test.each([
    ['pending', 'cancelled', manifest.pendingCheckInIds.cancelledBooking, 'booking_cancelled'],
    ['pending', 'deleted', manifest.pendingCheckInIds.deletedBooking, 'booking_deleted'],
    ['rejected', 'cancelled', manifest.rejectedCheckInIds.cancelledBooking, 'booking_cancelled'],
    ['rejected', 'deleted', manifest.rejectedCheckInIds.deletedBooking, 'booking_deleted'],
  ])('the %s check-in of a %s booking is a visit on site', async (_status, _change, id, flag) => {
    const [{ recordId, userId, payload }] = getStoredActions([id]);

    const visits = await listServerItems('/visits', { status: 'on_site' });

    expect(visits.filter((visit) => visit.bookingId === recordId)).toMatchObject([
      { checkInAt: payload.body.checkInAt, checkInBy: userId, flags: [flag] },
    ]);
  });

  test("the signed-out author's token is revoked", async () => {
    const token = readJsonFixture('tokens.json')[manifest.signedOutUserId];

    const request = createUserClient(server, { token }).get('/auth/me');

    await expect(request).rejects.toMatchObject({ status: 401 });
  });

  test('the device has the visits that are on site on the server, and its rejected walk-in', async () => {
    const serverVisits = await listServerItems('/visits', { status: 'on_site' });
    const walkIn = storedActions.find(
      ({ payload }) => payload.body?.visitor?.fullName === 'Walk-in Rejected'
    );

    const visits = device.getVisibleRecords(visitCollection);

    expect(getSortedIds(visits.filter((visit) => visit.status === 'on_site'))).toEqual(
      getSortedIds([...serverVisits, { id: walkIn.recordId }])
    );
  });
});
