import { incidentCollection } from '../../caching/incidentQueries';
import { reportIncident } from '../../dev/sampleData/incidents';
import { uploadPhoto } from '../../dev/sampleData/photos';
import { selectUnblockedActions } from '../../offline/actionSelectors';
import { getActionType } from '../../offline/actionTypes';
import { buildDeleteIncidentAction } from '../../offline/incidentActions';
import { TestDevice } from '../support/TestDevice';
import { SAMPLE_PNG } from '../support/fakePhotos';
import {
  listServerIncidents,
  submitIncident,
  submitIncidentEdit,
} from '../support/incidentActionSteps';
import { setUpServer } from '../support/testServers';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
let incident;
beforeEach(async () => {
  incident = await reportIncident(fixture.guard, { pngs: [SAMPLE_PNG] });
  device = await TestDevice.startDevice(fixture.server, fixture.supervisor);
  device.goOffline();
});

describe('a conflicting edit that replaces a photo', () => {
  let addedPaths;
  beforeEach(async () => {
    await fixture.admin.patch(`/incidents/${incident.id}`, { severity: 'critical' });
    ({ photoPaths: addedPaths } = await submitIncidentEdit(device, incident, {
      severity: 'low',
      expectedValues: { severity: 'high' },
      removedPhotoPaths: incident.photoPaths,
      photoCount: 1,
    }));
    await device.goOnline();
  });

  test('neither deletes nor uploads a photo', async () => {
    expect(selectUnblockedActions(device.getActions())).toEqual([]);
    expect(await listServerIncidents(fixture.guard)).toMatchObject([
      { photoPaths: incident.photoPaths },
    ]);
  });

  test('uploads its photo when it is discarded', async () => {
    await device.stores.outbox.discardAction(device.getActions()[0]);
    await device.waitUntilQueueIsEmpty();

    expect(await listServerIncidents(fixture.guard)).toMatchObject([
      { photoPaths: [...incident.photoPaths, ...addedPaths] },
    ]);
  });
});

test('a queued delete keeps an incident that was closed meanwhile', async () => {
  await device.submitAction(buildDeleteIncidentAction(incident));
  await fixture.admin.patch(`/incidents/${incident.id}`, { status: 'closed' });

  await device.goOnline();

  expect(device.getActions()[0].lastError.message).toBe(
    'Not deleted: this incident has been closed (recorded by Sara Okoye)'
  );
  expect(device.getVisibleRecords(incidentCollection)).toMatchObject([{ status: 'closed' }]);
});

test("a reporter's queued photo removal is rejected once the incident is protected", async () => {
  const reporterDevice = await TestDevice.startDevice(fixture.server, fixture.guard);
  reporterDevice.goOffline();
  await submitIncidentEdit(reporterDevice, incident, { removedPhotoPaths: incident.photoPaths });
  await fixture.admin.post(`/incidents/${incident.id}/comments`, { text: 'Police called' });

  await reporterDevice.goOnline();

  expect(reporterDevice.getActions()).toMatchObject([
    { status: 'rejected', lastError: { message: expect.stringMatching(/^Only a supervisor/) } },
  ]);
});

test("a queued edit's details include its photo removal", async () => {
  await submitIncidentEdit(device, incident, { removedPhotoPaths: [incident.photoPaths[0]] });

  const [action] = device.getActions();

  expect(getActionType(action.type).describeAction(action).details).toBe('Remove 1 photo');
});

test('a queued edit is sent with the time at which it was saved', async () => {
  await submitIncidentEdit(device, incident, { description: 'Noemí Díaz cut the fence' });
  const [{ createdAt }] = device.getActions();
  const patchSpy = jest.spyOn(device.stores.credentials.getClient(fixture.supervisor.id), 'patch');

  await device.goOnline();

  expect(patchSpy.mock.lastCall[2].headers['Queued-At']).toBe(createdAt);
});

test('an unsent critical incident stays protected when its severity is lowered', async () => {
  const { recordId } = await submitIncident(device, { severity: 'critical' });
  const getIncident = () =>
    device.getVisibleRecords(incidentCollection).find(({ id }) => id === recordId);

  await submitIncidentEdit(device, getIncident(), { severity: 'low' });

  expect(getIncident()).toMatchObject({ severity: 'low', isProtected: true });
});

describe('a queued photo', () => {
  let photoPath;
  beforeEach(async () => {
    [photoPath] = (await submitIncidentEdit(device, incident, { photoCount: 1 })).photoPaths;
  });

  async function waitForRejectedUpload() {
    await device.goOnline();
    await waitUntil(() => device.getActions().some(({ status }) => status === 'rejected'));
    return device.getActions()[0];
  }

  test('of a deleted incident is rejected with a recovery hint', async () => {
    await fixture.guard.delete(`/incidents/${incident.id}`);

    const upload = await waitForRejectedUpload();

    expect(getActionType(upload.type).describeAction(upload).details).toMatch(
      /^The incident was deleted/
    );
  });

  test('of a deleted incident is the only action that its edit leaves', async () => {
    await fixture.guard.delete(`/incidents/${incident.id}`);

    await waitForRejectedUpload();

    expect(device.getActions()).toMatchObject([{ type: 'incident.addPhoto' }]);
  });

  test('over the limit is attached by a retry after another is removed', async () => {
    const addPhoto = () => uploadPhoto(fixture.guard, { incidentId: incident.id }, SAMPLE_PNG);
    await Promise.all(Array.from({ length: 4 }, addPhoto));
    const upload = await waitForRejectedUpload();
    await fixture.guard.delete(incident.photoPaths[0]);

    await device.stores.outbox.retryAction(upload);

    await device.waitUntilQueueIsEmpty();
    expect((await fixture.guard.get(`/incidents/${incident.id}`)).photoPaths).toContain(photoPath);
  });
});
