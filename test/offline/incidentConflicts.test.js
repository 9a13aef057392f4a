import { incidentCollection } from '../../caching/incidentQueries';
import { reportIncident } from '../../dev/sampleData/incidents';
import { selectUnblockedActions } from '../../offline/actionSelectors';
import { buildDeleteIncidentAction } from '../../offline/incidentActions';
import { TestDevice } from '../support/TestDevice';
import { SAMPLE_PNG } from '../support/fakePhotos';
import { listServerIncidents, submitIncidentEdit } from '../support/incidentActionSteps';
import { setUpServer } from '../support/testServers';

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
