import { createDepotSite, listSiteItems } from '../../dev/localServer/apiSession';
import { postSos } from '../../dev/sampleData/alerts';
import { INCIDENT_FIELDS } from '../../dev/sampleData/incidents';
import { createRouteWithCheckpoints, recordPatrol } from '../../dev/sampleData/patrolBuilders';
import { buildAcknowledgeAlertAction } from '../../offline/alertActions';
import { TestDevice } from '../support/TestDevice';
import { createFakeLocation } from '../support/fakeLocation';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();

let device;
beforeEach(async () => {
  const location = createFakeLocation(null);
  device = await TestDevice.startDevice(fixture.server, fixture.guard, { location });
});

function getOpenAlerts() {
  return device.stores.alerts.getState().openAlerts;
}

async function waitForServerAlert(predicate = Boolean) {
  const fetchAlerts = () => listSiteItems(fixture.supervisor, '/alerts');
  await waitUntil(async () => (await fetchAlerts()).some(predicate));
  return fetchAlerts();
}

function postCriticalIncident() {
  const { site, guard } = fixture;
  return guard.post('/incidents', { ...INCIDENT_FIELDS, siteId: site.id, severity: 'critical' });
}

function revokeTokens(user) {
  return fixture.admin.patch(`/users/${user.id}`, { password: 'replacement-Password-91' });
}

function failPath(path, fault) {
  device.network.selectFault = (request) => (request.url === path ? fault : FAULTS.none);
}

test('sends an SOS while an earlier action is in backoff', async () => {
  failPath('/visits', FAULTS.serverError);
  await submitWalkIn(device, 'Ana Lund');

  await device.stores.raiseSos();

  expect(await waitForServerAlert()).toMatchObject([{ type: 'sos', isFromLockedDevice: false }]);
  expect(device.getActions()[0].type).toBe('visit.create');
});

test('retries an SOS that cannot be stored', async () => {
  device.services.storage.isWritable = false;
  device.goOffline();
  await device.stores.raiseSos();
  await waitUntil(() => device.getActions()[0].attempts > 0);

  await device.goOnline();

  expect(await waitForServerAlert()).toHaveLength(1);
  expect(device.getActions()).toEqual([]);
});

test('creates one alert after a lost response and a restart', async () => {
  device.failQueuedWrites(FAULTS.lostResponse);
  await device.stores.raiseSos();
  const [{ id }] = await waitForServerAlert();

  await device.restartApp();
  await device.goOnline();

  expect(await waitForServerAlert()).toMatchObject([{ id }]);
  expect(device.stores.alerts.getState().deviceSosIds).toEqual([id]);
});

test('sends an SOS before readPosition resolves', async () => {
  device.services.location.readPosition = () => new Promise(() => {});

  await device.stores.raiseSos();

  expect(await waitForServerAlert()).toMatchObject([{ lat: null }]);
});

test('sends the position and the last scan after the SOS', async () => {
  const route = await createRouteWithCheckpoints(fixture);
  await recordPatrol(fixture.guard, route, { startedMinutesAgo: 10, scanMinutes: [1, 2] });
  await device.syncWithServer();
  device.services.location.position = { lat: 3.15, lng: 101.7, accuracyM: 12 };

  await device.stores.raiseSos();

  expect(await waitForServerAlert((alert) => alert.lat)).toMatchObject([
    { lat: 3.15, lng: 101.7, checkpointName: 'Loading dock' },
  ]);
});

test('keeps a rejected SOS among the open alerts, without receivedAt', async () => {
  const { site, guard, admin } = fixture;
  const otherSite = await createDepotSite(admin);
  device.goOffline();
  await admin.patch(`/users/${guard.id}`, { siteIds: [otherSite.id] });
  device.network.selectFault = ({ url }) => (url === '/alerts' ? FAULTS.none : FAULTS.lostRequest);

  await device.stores.raiseSos();
  await waitUntil(() => device.getActions()[0].status === 'rejected');

  expect(getOpenAlerts()).toMatchObject([{ siteId: site.id, isRejected: true }]);
  expect(getOpenAlerts()[0].receivedAt).toBeUndefined();
});

test('keeps an acknowledgement that arrives before the response to the SOS', async () => {
  const delay = createResponseDelay();
  failPath('/alerts', delay.fault);
  await device.stores.raiseSos();
  const [{ id }] = await waitForServerAlert();
  await fixture.supervisor.post(`/alerts/${id}/acknowledge`);
  await device.stores.alerts.refreshAlerts();
  device.network.selectFault = () => FAULTS.lostRequest;

  delay.releaseResponses();
  await device.waitUntilQueueIsEmpty();

  expect(getOpenAlerts()).toMatchObject([{ acknowledgedBy: fixture.supervisor.id }]);
});

test("applies a guard's queued acknowledgement without setting acknowledgedAt", async () => {
  const { guard, supervisor } = fixture;
  const sos = await postSos(supervisor);
  await device.syncWithServer();
  device.goOffline();

  await device.stores.outbox.enqueueAction(
    buildAcknowledgeAlertAction(sos, guard, device.getTimestamp())
  );

  expect(getOpenAlerts()).toMatchObject([
    { acknowledgedAt: null, acknowledgements: [{ userId: guard.id }] },
  ]);
});

test('removes the stored alerts at sign-out', async () => {
  await postCriticalIncident();
  await device.stores.session.signOut();
  await device.signIn(fixture.supervisor);
  await waitUntil(() => getOpenAlerts().length > 0);

  await device.stores.session.signOut();

  expect(JSON.parse(device.services.storage.values.get('alerts')).alerts).toEqual([]);
});

test("a guard who unlocks offline gets none of a supervisor's alerts", async () => {
  const { guard, supervisor } = fixture;
  await postCriticalIncident();
  await device.lockSession();
  await device.signIn(supervisor);
  await waitUntil(() => getOpenAlerts().length > 0);
  device.goOffline();

  await device.lockSession();
  await device.unlockSession(guard);

  expect(getOpenAlerts()).toEqual([]);
});

test('restores deviceAcknowledgements after a restart', async () => {
  device.stores.alerts.addDeviceAcknowledgement('alert', 'guard');

  await device.restartApp();

  expect(device.stores.alerts.getState().deviceAcknowledgements).toEqual([
    { alertId: 'alert', userId: 'guard' },
  ]);
});

describe('an SOS that a locked device has queued', () => {
  beforeEach(async () => {
    await device.lockSession();
    await device.signIn(fixture.supervisor);
    await device.lockSession();
    device.goOffline();
    await device.stores.raiseSos();
  });

  test("is among the next user's open alerts", async () => {
    await device.unlockSession(fixture.guard);

    expect(getOpenAlerts()).toMatchObject([{ raisedBy: fixture.supervisor.id, isPending: true }]);
  });

  test("is sent with another user's token after a 401", async () => {
    await revokeTokens(fixture.supervisor);

    await device.goOnline();

    await waitUntil(() => getOpenAlerts()[0]?.receivedAt);
    expect(await listSiteItems(fixture.guard, '/alerts')).toMatchObject([
      { raisedBy: fixture.guard.id, isFromLockedDevice: true },
    ]);
  });
});

test('warns of an undelivered SOS after a 401 for the only user', async () => {
  device.goOffline();
  await device.stores.raiseSos();
  await revokeTokens(fixture.guard);

  await device.goOnline();

  const getDialog = () => device.stores.feedback.getState().confirmation;
  await waitUntil(getDialog);
  expect(getDialog().title).toBe('The SOS was not delivered');
});
