import { TestDevice } from '../support/TestDevice';
import { listServerIncidents, stagePhotos, submitIncident } from '../support/incidentActionSteps';
import { createIosMemoryStorage } from '../support/memoryStorage';
import { setUpServer } from '../support/testServers';
import { listServerVisits, submitWalkIn } from '../support/visitActionSteps';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

test('restores 3 MB of actions from storage that cannot read a value over 2 MB', async () => {
  device.goOffline();
  for (let index = 0; index < 300; index += 1) {
    await submitWalkIn(device, `Visitor ${index}`, { purpose: 'x'.repeat(10_000) });
  }
  const expectedPayloads = device.getActions().map((action) => action.payload);

  await device.restartApp();

  expect(device.getActions()).toHaveLength(300);
  expect(device.getActions().map((action) => action.payload)).toEqual(expectedPayloads);
});

test('an action whose storage write fails is neither queued nor sent', async () => {
  device.services.storage.isWritable = false;

  await expect(submitWalkIn(device, 'Jonas Berg')).rejects.toThrow(/^Not saved/);

  await device.syncWithServer();
  expect(await listServerVisits(fixture.guard)).toEqual([]);
});

test('an incident with photos that a full iPhone did not save is not sent after a restart', async () => {
  const storage = createIosMemoryStorage();
  const iosDevice = await TestDevice.startDevice(fixture.server, fixture.guard, { storage });
  storage.canWriteFile = () => false;
  await expect(submitIncident(iosDevice, { photoCount: 2 })).rejects.toThrow(/^Not saved/);
  storage.canWriteFile = () => true;
  await storage.setItem('otherKey', 'value');

  await iosDevice.restartApp();
  await iosDevice.syncWithServer();

  expect(await listServerIncidents(fixture.guard)).toEqual([]);
  expect(iosDevice.getActions()).toEqual([]);
});

test('a correction whose storage write fails keeps the original photo', async () => {
  device.goOffline();
  const actionInput = await submitIncident(device, { photoCount: 1 });
  const [action] = device.getActions();
  const correctedInput = { ...actionInput, photoPaths: await stagePhotos(device, 1) };
  device.services.storage.isWritable = false;

  const correction = device.stores.outbox.correctAction(action, correctedInput);

  await expect(correction).rejects.toThrow(/^Not saved/);
  expect(device.getActions()).toMatchObject([
    { id: action.id },
    { payload: { photoPath: actionInput.photoPaths[0] } },
  ]);
});

test.each([
  ['malformed JSON', '{"id":'],
  ['a later format version', JSON.stringify({ formatVersion: 2, type: 'visit.create' })],
])('an entry with %s is never overwritten', async (_description, json) => {
  device.services.storage.values.set('queue/1', json);
  await device.restartApp();

  await submitWalkIn(device, 'Jonas Berg');

  expect(device.services.storage.values.get('queue/1')).toBe(json);
});

test('an action of format version 1 is sent', async () => {
  const { guard, site } = fixture;
  const storedAction = {
    formatVersion: 1,
    sequence: 7,
    id: '0b6f1c52-7c0e-4f0a-9d55-0d7e2f6f4a01',
    type: 'visit.create',
    recordId: '0b6f1c52-7c0e-4f0a-9d55-0d7e2f6f4a02',
    payload: {
      body: {
        status: 'on_site',
        visitor: {
          id: '0b6f1c52-7c0e-4f0a-9d55-0d7e2f6f4a03',
          fullName: 'Jonas Berg',
          phone: '555',
        },
        hostName: 'Priya Nair',
        purpose: 'Delivery',
        destination: 'Lobby',
        checkInAt: '2027-01-08T01:58:00.000Z',
      },
    },
    createdAt: '2027-01-08T01:58:00.000Z',
    userId: guard.id,
    userName: 'Amir Rahman',
    siteId: site.id,
    status: 'pending',
    attempts: 3,
    lastError: null,
  };
  device.services.storage.values.set('queue/7', JSON.stringify(storedAction));

  await device.restartApp();
  await device.syncWithServer();

  expect(await listServerVisits(guard)).toMatchObject([
    { id: storedAction.recordId, checkInAt: '2027-01-08T01:58:00.000Z' },
  ]);
});
