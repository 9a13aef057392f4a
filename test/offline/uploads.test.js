import { incidentCollection } from '../../caching/incidentQueries';
import { reportIncident } from '../../dev/sampleData/incidents';
import { buildCloseIncidentAction, buildDeleteIncidentAction } from '../../offline/incidentActions';
import { TestDevice } from '../support/TestDevice';
import { SAMPLE_PNG } from '../support/fakePhotos';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
import {
  listServerIncidents,
  stagePhotos,
  submitIncident,
  submitIncidentEdit,
} from '../support/incidentActionSteps';
import { setUpServer } from '../support/testServers';
import { submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

/** Sends the whole queue, and returns the incidents that the supervisor then sees. */
async function sendQueue() {
  await device.goOnline();
  await device.waitUntilQueueIsEmpty();
  return listServerIncidents(fixture.supervisor);
}

function getVisibleIncident() {
  return device.getVisibleRecords(incidentCollection)[0];
}

describe('delivery', () => {
  test('creates one incident with both photos after a 500 on the second upload and a restart', async () => {
    const faults = [FAULTS.none];
    device.failUploads((forwardRequest) => (faults.shift() ?? FAULTS.serverError)(forwardRequest));
    const { photoPaths } = await submitIncident(device, { photoCount: 2 });
    await waitUntil(() => device.getActions().at(-1).attempts > 0);

    await device.restartApp();

    expect(await sendQueue()).toMatchObject([{ photoPaths }]);
  });

  test('an upload in flight when the app is killed creates no duplicate', async () => {
    const delay = createResponseDelay();
    device.failUploads(delay.fault);
    const { photoPaths } = await submitIncident(device, { photoCount: 1 });
    await waitUntil(() => delay.responseCount === 1);
    device.failUploads(FAULTS.none);

    await device.restartApp();

    expect(await sendQueue()).toMatchObject([{ photoPaths }]);
  });

  test('an upload is not attempted before its record is created', async () => {
    device.network.selectFault = ({ url }) =>
      url === '/incidents' ? FAULTS.serverError : FAULTS.none;
    await submitIncident(device, { photoCount: 1 });

    await device.syncWithServer();

    expect(device.getActions()[1]).toMatchObject({ status: 'pending', attempts: 0 });
  });

  test('a failing upload delays no check-in', async () => {
    device.failUploads(FAULTS.serverError);
    await submitIncident(device, { photoCount: 1 });
    await waitUntil(() => device.getActions().at(-1).attempts > 0);

    const actionResult = await submitWalkIn(device, 'Jonas Berg');

    expect(actionResult.status).toBe('sent');
  });

  test('an upload without a response delays no check-in', async () => {
    const delay = createResponseDelay();
    device.failUploads(delay.fault);
    await submitIncident(device, { photoCount: 1 });
    await waitUntil(() => delay.responseCount === 1);

    const actionResult = await submitWalkIn(device, 'Jonas Berg');

    expect(actionResult.status).toBe('sent');
  });

  test('an uploaded photo stays on its cached record without a refresh', async () => {
    const { photoPaths } = await submitIncident(device, { photoCount: 2 });

    await device.waitUntilQueueIsEmpty();

    expect(getVisibleIncident().photoPaths).toEqual(photoPaths);
  });
});

describe('action order on one record', () => {
  test('a photo that is removed while pending is not on the incident', async () => {
    device.goOffline();
    const { photoPaths } = await submitIncident(device, { photoCount: 2 });

    await submitIncidentEdit(device, getVisibleIncident(), { removedPhotoPaths: [photoPaths[0]] });

    expect(await sendQueue()).toMatchObject([{ photoPaths: [photoPaths[1]] }]);
  });

  test('one of five photos can be replaced in one edit', async () => {
    const incident = await reportIncident(fixture.guard, { pngs: Array(5).fill(SAMPLE_PNG) });
    const [removedPath, ...keptPaths] = incident.photoPaths;

    const { photoPaths } = await submitIncidentEdit(device, incident, {
      photoCount: 1,
      removedPhotoPaths: [removedPath],
    });

    expect(await sendQueue()).toMatchObject([{ photoPaths: [...keptPaths, ...photoPaths] }]);
  });

  test('a photo queued before the incident was closed is attached', async () => {
    const incident = await reportIncident(fixture.guard);
    device.goOffline();
    const { photoPaths } = await submitIncidentEdit(device, incident, { photoCount: 1 });

    await fixture.supervisor.patch(`/incidents/${incident.id}`, { status: 'closed' });

    expect(await sendQueue()).toMatchObject([{ status: 'closed', photoPaths }]);
  });

  test('an incident that is reported and closed offline has its photo', async () => {
    device = await TestDevice.startDevice(fixture.server, fixture.supervisor);
    device.goOffline();
    const { photoPaths } = await submitIncident(device, { photoCount: 1 });

    await device.submitAction(buildCloseIncidentAction(getVisibleIncident()));

    expect(await sendQueue()).toMatchObject([{ status: 'closed', photoPaths }]);
  });

  test('an incident with a pending upload can be deleted', async () => {
    device.goOffline();
    await submitIncident(device, { photoCount: 1 });

    await device.submitAction(buildDeleteIncidentAction(getVisibleIncident()));

    expect(await sendQueue()).toEqual([]);
  });
});

describe('after the author signs out with only a photo pending', () => {
  let photoPaths;
  beforeEach(async () => {
    device.failUploads(FAULTS.lostRequest);
    ({ photoPaths } = await submitIncident(device, { photoCount: 1 }));
    await device.stores.session.signOut();
    await device.syncWithServer();
  });

  test('the photo is uploaded', async () => {
    expect(await sendQueue()).toMatchObject([{ photoPaths }]);
  });

  test('the token is deleted after the upload', async () => {
    await sendQueue();

    await device.syncWithServer();

    expect(device.services.tokenStorage.tokens.size).toBe(0);
  });
});

describe('a photo file', () => {
  test('is deleted once its upload is acknowledged', async () => {
    await submitIncident(device, { photoCount: 2 });

    await sendQueue();

    expect(device.services.photos.files.size).toBe(0);
  });

  test('that was staged when the app was killed is deleted at launch', async () => {
    await stagePhotos(device, 1);

    await device.restartApp();

    expect(device.services.photos.files.size).toBe(0);
  });

  test('is kept at launch while an unreadable queue entry may refer to it', async () => {
    await stagePhotos(device, 1);
    device.services.storage.values.set('queue/1', JSON.stringify({ formatVersion: 2 }));

    await device.restartApp();

    expect(device.services.photos.files.size).toBe(1);
  });
});

test.each(['https://example.com/a.jpg', '@example.com/a.jpg', '/media/../auth/me'])(
  'loadImageSource throws for the photoPath %s',
  async (photoPath) => {
    await expect(device.stores.photoStore.loadImageSource(photoPath, {})).rejects.toThrow(
      'Invalid photoPath'
    );
  }
);
