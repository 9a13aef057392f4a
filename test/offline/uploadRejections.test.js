import { INCIDENT_FIELDS, reportIncident } from '../../dev/sampleData/incidents';
import { buildCreateIncidentAction } from '../../offline/incidentActions';
import { TestDevice } from '../support/TestDevice';
import { SAMPLE_PNG } from '../support/fakePhotos';
import { FAULTS } from '../support/faultProxy';
import {
  listServerIncidents,
  stagePhotos,
  submitIncident,
  submitIncidentEdit,
} from '../support/incidentActionSteps';
import { setUpServer } from '../support/testServers';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function correctCreateAction(fields) {
  const [action] = device.getActions();
  const actionInput = buildCreateIncidentAction(action.recordId, { ...INCIDENT_FIELDS, ...fields });
  return device.stores.outbox.correctAction(action, actionInput);
}

async function getServerPhotoPaths() {
  await device.waitUntilQueueIsEmpty();
  const [incident] = await listServerIncidents(fixture.guard);
  return incident.photoPaths;
}

function waitUntilNoActionIsPending() {
  return waitUntil(() => device.getActions().every((action) => action.status === 'rejected'));
}

describe('a create that is rejected while submitAction is pending', () => {
  beforeEach(() =>
    expect(submitIncident(device, { description: '', photoCount: 2 })).rejects.toThrow(
      'Describe what happened'
    )
  );

  test('leaves no upload in the queue', () => {
    expect(device.getActions()).toEqual([]);
  });

  test('keeps the staged photo files', () => {
    expect(device.services.photos.files.size).toBe(2);
  });
});

describe('a create that is rejected after submitAction has resolved', () => {
  let photoPaths;
  beforeEach(async () => {
    device.goOffline();
    ({ photoPaths } = await submitIncident(device, { description: '', photoCount: 2 }));
    await device.goOnline();
  });

  test('blocks its uploads', async () => {
    await device.syncWithServer();

    expect(device.getActions()).toMatchObject([
      { type: 'incident.create', status: 'rejected' },
      { type: 'incident.addPhoto', status: 'pending', attempts: 0 },
      { type: 'incident.addPhoto', status: 'pending', attempts: 0 },
    ]);
  });

  test("does not block another incident's upload", async () => {
    const otherActionInput = await submitIncident(device, { photoCount: 1 });

    await waitUntil(() => device.getActions().length === 3);

    expect(await listServerIncidents(fixture.guard)).toMatchObject([
      { photoPaths: otherActionInput.photoPaths },
    ]);
  });

  test('keeps its photos through a restart and a correction', async () => {
    await device.restartApp();

    await correctCreateAction();

    expect(await getServerPhotoPaths()).toEqual(photoPaths);
  });

  test('can have a photo replaced in the correction', async () => {
    const correctedPaths = [photoPaths[1], ...(await stagePhotos(device, 1))];

    await correctCreateAction({ photoPaths: correctedPaths });

    expect(await getServerPhotoPaths()).toEqual(correctedPaths);
  });

  test('is discarded with its uploads and their files', async () => {
    await device.stores.outbox.discardAction(device.getActions()[0]);

    expect(device.getActions()).toEqual([]);
    expect(device.services.photos.files.size).toBe(0);
  });
});

test('correcting a create that the server already has keeps its photo', async () => {
  device.failQueuedWrites(FAULTS.lostResponse);
  const { photoPaths } = await submitIncident(device, { photoCount: 1 });
  await device.stores.outbox.rejectAction(device.getActions()[0]);
  await device.goOnline();

  await correctCreateAction();

  expect(await getServerPhotoPaths()).toEqual(photoPaths);
});

test('a sixth photo stays in the queue as rejected, with its file', async () => {
  const incident = await reportIncident(fixture.guard, { pngs: Array(5).fill(SAMPLE_PNG) });

  await submitIncidentEdit(device, incident, { photoCount: 1 });
  await waitUntilNoActionIsPending();

  expect(device.getActions()).toMatchObject([
    { lastError: { message: 'An incident can have at most 5 photos' } },
  ]);
  expect(device.services.photos.files.size).toBe(1);
});

test('an upload whose file is missing is rejected, and the next upload is sent', async () => {
  device.goOffline();
  const { photoPaths } = await submitIncident(device, { photoCount: 2 });
  const [firstFileName] = await device.services.photos.listFileNames();
  await device.services.photos.deletePhoto(firstFileName);

  await device.goOnline();
  await waitUntilNoActionIsPending();

  expect(device.getActions()).toMatchObject([{ lastError: { code: 'photo_missing' } }]);
  expect(await listServerIncidents(fixture.guard)).toMatchObject([{ photoPaths: [photoPaths[1]] }]);
});
