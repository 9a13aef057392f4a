import { MINUTE_MS } from '@gatebook/domain/time';
import { randomUUID } from 'node:crypto';

import { rollCallCollection, rollCallEntryCollection } from '../../caching/rollCallQueries';
import { visitCollection } from '../../caching/visitQueries';
import { listSiteItems } from '../../dev/localServer/apiSession';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { buildEvacuationResult, getEvacuationState } from '../../offline/evacuations';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { submitCheckOut, submitWalkIn } from '../support/visitActionSteps';

const fixture = setUpServer();
let device;
let person;
beforeEach(async () => {
  person = buildPerson('Jonas Berg');
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function buildPerson(fullName) {
  return { id: randomUUID(), kind: 'visitor', fullName, destination: 'Lobby', phone: '555 0100' };
}

/** The latest evacuation as the screens of `viewer` show it. */
function getResult(viewer = device) {
  const getRecordsById = (collection) =>
    new Map(viewer.getVisibleRecords(collection).map((record) => [record.id, record]));
  const { evacuations } = getEvacuationState({
    rollCalls: getRecordsById(rollCallCollection),
    startedIds: [],
    now: viewer.getTimestamp(),
  });
  return buildEvacuationResult(evacuations.at(-1), {
    feedEntries: getRecordsById(rollCallEntryCollection),
    visits: viewer.getVisibleRecords(visitCollection),
    peopleOnSite: [],
    timeEntries: [],
  });
}

async function sendAndListEvacuations() {
  await device.goOnline();
  return listSiteItems(fixture.guard, '/evacuations');
}

describe('an open roll call', () => {
  beforeEach(() => device.stores.rollCalls.startRollCall({}, [person]));

  test('sends a mark before it is finished', async () => {
    await device.stores.rollCalls.markSafe(person);

    expect(await sendAndListEvacuations()).toMatchObject([{ safeCount: 1, endedAt: null }]);
  });

  test('gains a visitor who checked in elsewhere while the device was offline', async () => {
    device.goOffline();
    await fixture.guard.post(
      '/visits',
      buildWalkIn(fixture.site, 'Kofi Mensah', { checkInAt: addMinutesToNow(-1) })
    );
    await device.stores.rollCalls.markSafe(person);

    await device.stores.rollCalls.finishRollCall([person]);

    expect(await sendAndListEvacuations()).toMatchObject([{ personCount: 2, safeCount: 1 }]);
  });

  test('restores safeAt after a restart', async () => {
    device.goOffline();
    await device.stores.rollCalls.markSafe(person);

    await device.restartApp();

    const { id } = device.stores.rollCalls.getOwnRollCall();
    expect(getResult().people).toMatchObject([{ markRollCallId: id, safeAt: expect.any(String) }]);
  });

  test('keeps safeAt when fullName changes', async () => {
    await device.stores.rollCalls.markSafe(person);

    await device.stores.rollCalls.finishRollCall([{ ...person, fullName: 'Jonas Lund' }]);

    const [{ id }] = await sendAndListEvacuations();
    const { people } = await fixture.guard.get(`/evacuations/${id}`);
    expect(people).toMatchObject([{ fullName: 'Jonas Lund', safeAt: expect.any(String) }]);
  });

  test('rejects a mark that cannot be stored', async () => {
    device.services.storage.isWritable = false;

    await expect(device.stores.rollCalls.markSafe(person)).rejects.toThrow(/could not store/);
  });

  test('queues no phone number', async () => {
    device.goOffline();

    await device.stores.rollCalls.markSafe(person);

    expect(JSON.stringify(device.getActions())).not.toContain('555 0100');
  });

  test('queues nothing for a person whom it already lists', async () => {
    await device.syncWithServer();
    device.goOffline();

    await device.stores.rollCalls.addArrivals([person]);

    expect(device.getActions()).toEqual([]);
  });

  test('is no longer open 4 hours after its last mark', async () => {
    await device.syncWithServer();
    device.goOffline();

    device.clockOffsetMs = 241 * MINUTE_MS;

    expect(device.stores.rollCalls.getOwnRollCall()).toBeUndefined();
  });

  test("is not the own roll call of the same user's other device", async () => {
    await device.syncWithServer();

    const otherDevice = await TestDevice.startDevice(fixture.server, fixture.guard);

    expect(otherDevice.stores.rollCalls.getOwnRollCall()).toBeUndefined();
  });

  test('is finished with its marks when the user starts again', async () => {
    await device.stores.rollCalls.markSafe(person);
    await device.syncWithServer();

    await device.stores.rollCalls.startRollCall({ isNewEvacuation: true }, [person]);

    expect(await sendAndListEvacuations()).toMatchObject([
      { safeCount: 0, endedAt: null },
      { safeCount: 1, endedAt: expect.any(String) },
    ]);
  });

  test('has a mark withdrawn by a device whose clock is behind', async () => {
    await device.stores.rollCalls.markSafe(person);
    await device.syncWithServer();
    const otherDevice = await TestDevice.startDevice(fixture.server, fixture.supervisor);
    otherDevice.goOffline();
    otherDevice.clockOffsetMs = -2 * MINUTE_MS;
    await otherDevice.stores.rollCalls.startRollCall({ evacuationId: getResult().id }, [person]);

    await otherDevice.stores.rollCalls.withdrawMark(getResult(otherDevice).people[0]);

    await otherDevice.goOnline();
    await device.syncWithServer();
    expect(getResult()).toMatchObject({ personCount: 1, safeCount: 0 });
  });

  test('does not count a mark that precedes an unsent check-in', async () => {
    device.goOffline();
    await device.stores.rollCalls.markSafe(person);

    await submitWalkIn(device, null, { visitor: person });

    expect(getResult().safeCount).toBe(0);
  });

  test('shows an unsent check-out', async () => {
    device.goOffline();
    await submitWalkIn(device, null, { visitor: person });

    await submitCheckOut(device, device.getVisibleRecords(visitCollection)[0]);

    expect(getResult().people).toMatchObject([{ checkedOutAt: expect.any(String) }]);
  });

  test('sends 50 people with maximum-length fields', async () => {
    const text = '李'.repeat(200);
    const details = { destination: text, company: text, hostName: text };
    const people = Array.from({ length: 50 }, () => ({ ...buildPerson(text), ...details }));

    await device.stores.rollCalls.addArrivals(people);

    expect(await sendAndListEvacuations()).toMatchObject([{ personCount: 51 }]);
  });

  test('stores no value over 100 kB with 2,000 people', async () => {
    const setItem = jest.spyOn(device.services.storage.values, 'set');
    const people = Array.from({ length: 1999 }, (_, index) => buildPerson(`Visitor ${index}`));

    await device.stores.rollCalls.finishRollCall(people);
    await device.syncWithServer();

    expect(getResult().personCount).toBe(2000);
    expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(100_000);
  });
});

describe('an unfinished roll call that release 1.0.0 stored', () => {
  async function storeRollCall(ageMinutes) {
    const time = addMinutesToNow(-ageMinutes);
    const people = [
      { ...person, safeAt: time },
      { ...buildPerson('Kofi Mensah'), safeAt: null },
    ];
    const rollCall = { id: randomUUID(), startedAt: time, lastMarkedAt: time, people };
    const storageKey = `rollCall/${fixture.guard.id}/${fixture.site.id}`;
    await device.services.storage.setItem(storageKey, JSON.stringify(rollCall));
    return rollCall;
  }

  test('is sent once, with its marks', async () => {
    await storeRollCall(180);

    await device.stores.rollCalls.convertStoredRollCall();
    await device.stores.rollCalls.convertStoredRollCall();

    expect(await sendAndListEvacuations()).toMatchObject([
      { personCount: 2, safeCount: 1, endedAt: null },
    ]);
  });

  test('is finished as of its last mark when that is 4 hours old', async () => {
    const { lastMarkedAt } = await storeRollCall(241);

    await device.stores.rollCalls.convertStoredRollCall();

    expect(await sendAndListEvacuations()).toMatchObject([
      { safeCount: 1, rollCalls: [{ finishedAt: lastMarkedAt }] },
    ]);
  });

  test('is not resumed when the app was killed just after it was queued', async () => {
    const { id, startedAt, people } = await storeRollCall(1);
    device.goOffline();
    const payload = { startedAt, finishedAt: startedAt, people };
    await device.submitAction({ type: 'rollCall.save', recordId: id, payload });

    await device.stores.rollCalls.convertStoredRollCall();

    expect(device.getActions()).toMatchObject([{ type: 'rollCall.save' }]);
  });
});

test.each([
  ['a batch', '/700'],
  ['the finish', '/finish'],
])(
  'rollCall.save sends 2,000 people exactly once when the response to %s is lost',
  async (_name, keySuffix) => {
    const time = device.getTimestamp();
    const people = Array.from({ length: 2000 }, (_, index) => buildPerson(`Visitor ${index}`));
    device.network.selectFault = (request) =>
      request.headers['idempotency-key']?.endsWith(keySuffix) ? FAULTS.lostResponse : FAULTS.none;
    const payload = { startedAt: time, finishedAt: time, people };
    await device.submitAction({ type: 'rollCall.save', recordId: randomUUID(), payload });
    await device.syncWithServer();
    expect(device.getActions()).toMatchObject([{ status: 'pending' }]);

    const evacuations = await sendAndListEvacuations();

    expect(evacuations).toMatchObject([{ personCount: 2000, endedAt: time }]);
    expect(device.getActions()).toEqual([]);
  }
);
