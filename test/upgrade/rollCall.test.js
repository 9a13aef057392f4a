import { readJsonFixture } from './releaseFixtures';
import { sendQueue, startUpgradedDevice } from './upgradedDevice';
import { startUpgradedServer } from './upgradedServer';
import { setUpDedicatedServer } from '../support/testServers';

const { signedInUserId, siteId } = readJsonFixture('manifest.json');
const storedRollCall = readJsonFixture('asyncStorage.json')[`rollCall/${signedInUserId}/${siteId}`];

const server = setUpDedicatedServer(startUpgradedServer);

function listMarks({ people }) {
  return people.map(({ fullName, safeAt = null }) => [fullName, safeAt]).sort();
}

test("the migration gives the release's roll call an evacuation", async () => {
  const [rollCall] = (await server.admin.get('/roll-calls', { params: { siteId } })).items;

  const evacuation = await server.admin.get(`/evacuations/${rollCall.evacuationId}`);

  expect(evacuation.rollCalls).toContainEqual(rollCall);
});

test('the migration raises no alert', async () => {
  expect((await server.admin.get('/alerts')).items).toEqual([]);
});

test('the open roll call is resumed and sent with its marks', async () => {
  const device = await startUpgradedDevice(server);

  await device.stores.rollCalls.convertStoredRollCall();
  const resumedRollCall = device.stores.rollCalls.getOwnRollCall();
  await sendQueue(device);

  const sentRollCall = await server.admin.get(`/roll-calls/${storedRollCall.id}`);
  expect(listMarks(resumedRollCall)).toEqual(listMarks(storedRollCall));
  expect(listMarks(sentRollCall)).toEqual(listMarks(storedRollCall));
  expect(sentRollCall).toMatchObject({ startedAt: storedRollCall.startedAt, safeCount: 2 });
});
