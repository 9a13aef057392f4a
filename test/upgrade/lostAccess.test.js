import { groupAuditEvents, readExpectedAuditEvents, readJsonFixture } from './releaseFixtures';
import { sendQueue, startUpgradedDevice } from './upgradedDevice';
import { startUpgradedServer } from './upgradedServer';
import { setUpDedicatedServer } from '../support/testServers';

const { siteId, signedInUserId: authorId } = readJsonFixture('manifest.json');

const server = setUpDedicatedServer(startUpgradedServer);

test("a delegate sends each of the release's action types once, under the author's name", async () => {
  await server.admin.patch(`/users/${authorId}`, { isActive: false });
  const device = await startUpgradedDevice(server);
  await device.goOnline();
  await device.signIn(server.admin);

  await device.stores.outbox.sendAsDelegate({ userId: authorId, siteId });
  await sendQueue(device);

  const { items } = await server.admin.get('/audit-entries', { params: { siteId, limit: 500 } });
  const entries = items.filter(({ action }) => !action.startsWith('repeat_'));
  expect(groupAuditEvents(entries)).toMatchObject(readExpectedAuditEvents());
});

test("the release's account without records is kept when it is deleted", async () => {
  const { items } = await server.admin.get('/users');
  const { id } = items.find(({ displayName }) => displayName === 'Ivan Petrov');

  await server.admin.delete(`/users/${id}`);

  expect(await server.admin.get(`/users/${id}`)).toMatchObject({ isActive: false });
});
