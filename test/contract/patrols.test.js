import { CONTRACT_SERVERS } from './servers';
import * as checkpointsApi from '../../api/checkpoints';
import * as routesApi from '../../api/patrolRoutes';
import * as sessionsApi from '../../api/patrolSessions';
import { createRouteWithCheckpoints, recordPatrol } from '../../dev/sampleData/patrolBuilders';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { createUserClient } from '../support/userClient';

const reason = 'Confirmed on CCTV';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();
  let guardClient;
  let supervisorClient;
  let route;
  beforeEach(async () => {
    guardClient = createUserClient(fixture.server, fixture.guard);
    supervisorClient = createUserClient(fixture.server, fixture.supervisor);
    route = await createRouteWithCheckpoints(fixture);
  });

  function createOpenSession(scanMinutes) {
    return recordPatrol(fixture.guard, route, { startedMinutesAgo: 60, scanMinutes });
  }

  test('returns the hash of a QR value to a guard instead of the value', async () => {
    const fields = { siteId: route.siteId, name: 'Dock', qrValue: 'abc' };
    const { id } = await checkpointsApi.createCheckpoint(supervisorClient, fields);

    const checkpoint = await checkpointsApi.getCheckpoint(guardClient, id);

    expect(checkpoint).not.toHaveProperty('qrValue');
    expect(checkpoint.qrHash).toMatch(/^ba7816bf/);
  });

  test('rejects the deletion of a checkpoint that is on a route', async () => {
    const request = checkpointsApi.deleteCheckpoint(supervisorClient, route.checkpointIds[0]);

    await expect(request).rejects.toMatchObject({
      status: 409,
      message: 'Remove this checkpoint from "Night perimeter" first',
    });
  });

  test('starts with the named version of a deleted route', async () => {
    await routesApi.deletePatrolRoute(supervisorClient, route.id);

    const session = await sessionsApi.startPatrol(guardClient, {
      routeId: route.id,
      routeVersionId: route.versionId,
    });

    expect(session).toMatchObject({ status: 'in_progress', checkpoints: route.checkpoints });
  });

  test("ends the guard's older session at a start", async () => {
    const { id } = await createOpenSession();

    await sessionsApi.startPatrol(guardClient, { routeId: route.id });

    expect(await sessionsApi.getPatrolSession(guardClient, id)).toMatchObject({
      status: 'incomplete',
      endedByName: null,
    });
  });

  test.each([
    ['completed_on_time', [5, 10, 30]],
    ['completed_late', [5, 10, 31]],
    ['incomplete', [5, 10]],
  ])('ends as %s after scans at minutes %j', async (status, scanMinutes) => {
    const { id } = await createOpenSession(scanMinutes);

    const session = await sessionsApi.endPatrol(guardClient, id, {});

    expect(session).toMatchObject({ status, endedByName: 'Amir Rahman' });
  });

  test('rejects an unknown code', async () => {
    const { id } = await createOpenSession();

    const request = sessionsApi.scanCheckpoint(guardClient, id, { qrValue: 'unknown' });

    await expect(request).rejects.toMatchObject({ status: 400, code: 'checkpoint_not_on_route' });
  });

  test('rejects a scan made after the end', async () => {
    const { id } = await createOpenSession();
    await sessionsApi.endPatrol(supervisorClient, id, { endedAt: addMinutesToNow(-5), reason });

    const request = sessionsApi.scanCheckpoint(guardClient, id, { qrValue: route.qrValues[0] });

    await expect(request).rejects.toMatchObject({ status: 409, code: 'patrol_ended' });
  });

  test("omits another user's session from a guard's list", async () => {
    await sessionsApi.startPatrol(supervisorClient, { routeId: route.id });

    const { items } = await sessionsApi.listPatrolSessions(guardClient, { siteId: route.siteId });

    expect(items).toEqual([]);
  });

  test('deletes a session', async () => {
    const { id } = await createOpenSession();

    await sessionsApi.deletePatrolSession(supervisorClient, id, { reason });

    await expect(sessionsApi.getPatrolSession(guardClient, id)).rejects.toMatchObject({
      status: 404,
    });
  });
});
