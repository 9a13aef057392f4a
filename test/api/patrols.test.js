import * as checkpointsApi from '../../api/checkpoints';
import * as sessionsApi from '../../api/patrolSessions';
import { createRouteWithCheckpoints, recordPatrol } from '../../dev/sampleData/patrolBuilders';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { setUpServer } from '../support/testServers';
import { createUserClient } from '../support/userClient';

const reason = 'Confirmed on CCTV';

const fixture = setUpServer();
let supervisorClient;
let route;
beforeEach(async () => {
  supervisorClient = createUserClient(fixture.server, fixture.supervisor);
  route = await createRouteWithCheckpoints(fixture);
});

test("updates the route's hash when a QR value is regenerated", async () => {
  const guardClient = createUserClient(fixture.server, fixture.guard);
  const { qrHash } = await checkpointsApi.regenerateQrValue(
    supervisorClient,
    route.checkpointIds[0]
  );

  const { data } = await guardClient.get(`/routes/${route.id}`);

  expect(data.checkpoints[0].qrHash).toBe(qrHash);
});

test("adds a supervisor's scan", async () => {
  const { id } = await recordPatrol(fixture.guard, route, { startedMinutesAgo: 60 });
  const scan = { checkpointId: route.checkpointIds[0], scannedAt: addMinutesToNow(-50) };

  const { scans } = await sessionsApi.addPatrolScan(supervisorClient, id, { ...scan, reason });

  expect(scans).toEqual([{ ...scan, addedByName: fixture.supervisor.displayName }]);
});

test('removes a scan', async () => {
  const { id } = await recordPatrol(fixture.guard, route, {
    startedMinutesAgo: 60,
    scanMinutes: [5],
  });
  const removal = { checkpointId: route.checkpointIds[0], reason };

  const { scans } = await sessionsApi.removePatrolScan(supervisorClient, id, removal);

  expect(scans).toEqual([]);
});
