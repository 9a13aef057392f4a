import { randomUUID } from 'node:crypto';

import { createRollCallStore } from '../../stores/rollCallStore';
import { TestDevice } from '../support/TestDevice';
import { FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';

const FOUR_HOURS_MS = 4 * 60 * 60 * 1000;

const fixture = setUpServer();
const person = buildPerson('Jonas Berg');
let device;
let store;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  await openRollCall();
  await store.mergePeople([person]);
});

function buildPerson(fullName) {
  return { id: randomUUID(), kind: 'visitor', fullName, destination: 'Lobby', phone: '555 0100' };
}

function openRollCall() {
  store = createRollCallStore(device.stores, device.services);
  return store.openRollCall();
}

function getPeople() {
  return store.getState().rollCall.people;
}

async function sendAndListRollCalls() {
  await device.goOnline();
  const { items } = await fixture.guard.get('/roll-calls', { params: { siteId: fixture.site.id } });
  return items;
}

test('restores safeAt after a restart', async () => {
  await store.toggleMark(person.id);

  await device.restartApp();
  await openRollCall();

  expect(getPeople()).toMatchObject([{ id: person.id, safeAt: expect.any(String) }]);
});

test('mergePeople keeps safeAt when fullName changes', async () => {
  await store.toggleMark(person.id);

  await store.mergePeople([{ ...person, fullName: 'Jonas Lund' }]);

  expect(getPeople()).toMatchObject([{ fullName: 'Jonas Lund', safeAt: expect.any(String) }]);
});

test('a roll call without marks is not resumed', async () => {
  await openRollCall();

  expect(getPeople()).toEqual([]);
});

test('sets a warning when the storage write of a mark fails', async () => {
  device.services.storage.isWritable = false;

  await store.toggleMark(person.id);

  expect(device.stores.feedback.getState().message.text).toMatch(/could not store the marks/);
});

describe('a roll call whose last mark is 4 hours old', () => {
  beforeEach(async () => {
    await store.toggleMark(person.id);
    device.goOffline();
    device.clockOffsetMs = FOUR_HOURS_MS;
    await openRollCall();
  });

  test('is not resumed', () => {
    expect(getPeople()).toEqual([]);
  });

  test('is submitted', async () => {
    expect(await sendAndListRollCalls()).toMatchObject([{ personCount: 1, safeCount: 1 }]);
  });
});

test('a roll call is not resumed when the app was killed just after it was queued', async () => {
  await store.toggleMark(person.id);
  device.goOffline();
  device.services.storage.removeItem = jest.fn();
  await store.finishRollCall();

  await device.restartApp();
  await openRollCall();

  expect(getPeople()).toEqual([]);
});

test('the queued payload omits phone numbers', async () => {
  device.goOffline();

  await store.finishRollCall();

  expect(device.getActions()[0].payload.people).toEqual([
    { id: person.id, kind: 'visitor', fullName: 'Jonas Berg', destination: 'Lobby', safeAt: null },
  ]);
});

test.each([
  ['a batch', '/700'],
  ['the finish', '/finish'],
])(
  '2,000 people are saved exactly once when the response to %s is lost',
  async (_name, keySuffix) => {
    await store.mergePeople(
      Array.from({ length: 1999 }, (_, index) => buildPerson(`Visitor ${index}`))
    );
    device.network.selectFault = (request) =>
      request.headers['idempotency-key']?.endsWith(keySuffix) ? FAULTS.lostResponse : FAULTS.none;
    await store.finishRollCall();
    await device.syncWithServer();
    expect(device.getActions()).toMatchObject([{ status: 'pending' }]);

    const rollCalls = await sendAndListRollCalls();

    expect(rollCalls).toMatchObject([{ personCount: 2000, finishedAt: expect.any(String) }]);
    expect(device.getActions()).toEqual([]);
  }
);
