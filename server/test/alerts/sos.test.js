import { expect } from 'vitest';

import { listAlerts, postAlertStep, raiseSos } from '../support/alertFixtures.js';
import { createFeedClient } from '../support/feedClient.js';
import { createUser, getSuccessBody } from '../support/fixtures.js';
import { createCheckpoint } from '../support/patrolFixtures.js';
import { test } from '../support/siteTest.js';

const TIMESTAMP = '2026-03-01T10:00:00.000Z';
const POSITION = { lat: 3.15, lng: 101.7, accuracyM: 12 };

function addSeconds(timestamp, secondCount) {
  return new Date(Date.parse(timestamp) + secondCount * 1000).toISOString();
}

test("lists the open alerts of all the user's sites", async ({
  site,
  otherSite,
  guard,
  otherSiteAdmin,
}) => {
  const supervisor = await createUser('supervisor', [site, otherSite]);
  const earlierSos = await raiseSos(guard, { raisedAt: TIMESTAMP });
  const laterSos = await raiseSos(otherSiteAdmin);

  expect(await listAlerts(supervisor)).toEqual([laterSos, earlierSos]);
  expect(await listAlerts(guard)).toEqual([earlierSos]);
});

test('ends the long poll of a supervisor who follows another site', async ({
  site,
  otherSite,
  guard,
}) => {
  const supervisor = await createUser('supervisor', [site, otherSite]);
  const feed = await createFeedClient(supervisor, otherSite);
  const previousVersion = feed.userVersion;

  const [page] = await Promise.all([feed.pullChanges({ timeoutSeconds: 45 }), raiseSos(guard)]);

  expect(page.userVersion).not.toBe(previousVersion);
});

test('keeps the raisedAt of an SOS that arrives late', async ({ guard }) => {
  expect(await raiseSos(guard, { raisedAt: TIMESTAMP })).toMatchObject({ raisedAt: TIMESTAMP });
});

test('replaces a raisedAt in the future', async ({ guard }) => {
  const sos = await raiseSos(guard, { raisedAt: '2999-01-01T00:00:00.000Z' });

  expect(Date.parse(sos.raisedAt)).toBeLessThanOrEqual(Date.now());
});

test('keeps the last scan when the position follows', async ({ guard, supervisor }) => {
  const { id: checkpointId } = await createCheckpoint(supervisor, { name: 'Generator room' });
  const sos = await raiseSos(guard);
  await postAlertStep(guard, sos, 'location', { lastScan: { checkpointId, scannedAt: TIMESTAMP } });

  const alert = await postAlertStep(guard, sos, 'location', { position: POSITION });

  expect(alert).toMatchObject({
    ...POSITION,
    checkpointName: 'Generator room',
    checkpointScannedAt: TIMESTAMP,
  });
});

test("ignores a scan of another site's checkpoint", async ({ guard, otherSiteAdmin }) => {
  const { id: checkpointId } = await createCheckpoint(otherSiteAdmin);
  const body = { position: POSITION, lastScan: { checkpointId, scannedAt: TIMESTAMP } };

  const alert = await postAlertStep(guard, await raiseSos(guard), 'location', body);

  expect(alert).toMatchObject({ ...POSITION, checkpointName: null });
});

test("records a guard's acknowledgement without setting acknowledgedAt", async ({
  guard,
  otherGuard,
}) => {
  const alert = await postAlertStep(otherGuard, await raiseSos(guard), 'acknowledge');

  expect(alert).toMatchObject({
    acknowledgedAt: null,
    acknowledgements: [{ userId: otherGuard.id }],
  });
});

test('keeps the first supervisor as acknowledgedBy', async ({ guard, supervisor, admin }) => {
  const sos = await raiseSos(guard);
  await postAlertStep(supervisor, sos, 'acknowledge');

  expect(await postAlertStep(admin, sos, 'acknowledge')).toMatchObject({
    status: 'open',
    acknowledgedBy: supervisor.id,
    acknowledgements: [{ userId: supervisor.id }, { userId: admin.id }],
  });
});

test('leaves an SOS open and unacknowledged after a safe report', async ({ guard }) => {
  const alert = await postAlertStep(guard, await raiseSos(guard), 'safe');

  expect(alert).toMatchObject({ status: 'open', acknowledgedAt: null, safeAt: expect.any(String) });
});

test('omits a resolved alert from the open alerts', async ({ guard, supervisor }) => {
  await postAlertStep(supervisor, await raiseSos(guard), 'resolve');

  expect(await listAlerts(supervisor)).toEqual([]);
});

test('lists a resolved alert with its response times', async ({ guard, supervisor }) => {
  const sos = await raiseSos(guard);
  await postAlertStep(supervisor, sos, 'acknowledge', {
    acknowledgedAt: addSeconds(sos.raisedAt, 45),
  });
  await postAlertStep(supervisor, sos, 'resolve', { resolvedAt: addSeconds(sos.raisedAt, 120) });

  expect(await listAlerts(supervisor, { status: 'resolved' })).toMatchObject([
    { secondsToAcknowledge: 45, secondsToResolve: 120 },
  ]);
});

test('clamps an acknowledgedAt to receivedAt', async ({ guard, supervisor }) => {
  const sos = await raiseSos(guard);

  const alert = await postAlertStep(supervisor, sos, 'acknowledge', { acknowledgedAt: TIMESTAMP });

  expect(alert.acknowledgedAt).toBe(sos.receivedAt);
});

test('keeps the first resolution', async ({ guard, supervisor, admin }) => {
  const alert = await postAlertStep(supervisor, await raiseSos(guard), 'resolve');

  expect(await postAlertStep(admin, alert, 'resolve')).toEqual(alert);
});

test('audits each step once', async ({ site, guard, otherGuard, supervisor }) => {
  const sos = await raiseSos(guard);
  await postAlertStep(guard, sos, 'location', { position: POSITION });
  await postAlertStep(otherGuard, sos, 'acknowledge');
  await postAlertStep(otherGuard, sos, 'acknowledge');
  await postAlertStep(guard, sos, 'safe');
  await postAlertStep(supervisor, sos, 'resolve');

  const { items } = await getSuccessBody(
    supervisor.get('/audit-entries', { siteId: site.id, recordType: 'alert' })
  );

  expect(items.reverse().map(({ action, actorId }) => [action, actorId])).toEqual([
    ['raise', guard.id],
    ['add_location', guard.id],
    ['acknowledge', otherGuard.id],
    ['report_safe', guard.id],
    ['resolve', supervisor.id],
  ]);
});

test("names an audit entry by the alert's type", async ({ site, guard, supervisor }) => {
  await raiseSos(guard);

  const { items } = await getSuccessBody(
    supervisor.get('/audit-entries', { siteId: site.id, recordType: 'alert' })
  );

  expect(items).toMatchObject([{ recordName: 'SOS' }]);
});

test("returns a site's emergency numbers to its guards", async ({ site, guard, supervisor }) => {
  const emergencyNumbers = [{ name: 'Police', phone: '999', acceptsTextMessages: false }];
  await getSuccessBody(supervisor.patch(`/sites/${site.id}`, { emergencyNumbers }));

  expect(await getSuccessBody(guard.get(`/sites/${site.id}`))).toMatchObject({ emergencyNumbers });
});
