import { getCurrentUser } from '../../api/auth';
import { startFakeServer } from '../../dev/fakeServer';
import { TestDevice } from '../support/TestDevice';
import { createResponseDelay } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer(startFakeServer);
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function sendRequest() {
  return getCurrentUser(device.stores.session.getClient());
}

test('a response in flight when the device loses its connection leaves the app offline', async () => {
  const delay = createResponseDelay();
  device.network.selectFault = () => delay.fault;
  const request = sendRequest();
  await waitUntil(() => delay.responseCount > 0);
  device.services.connectivity.emitConnection(false);

  delay.releaseResponses();
  await request;

  expect(device.stores.connection.getState().isOnline).toBe(false);
});

test('a response to a later request puts the app online, whatever the device reported', async () => {
  device.services.connectivity.emitConnection(false);

  await sendRequest();

  expect(device.stores.connection.getState().isOnline).toBe(true);
});

test('a request without a response puts the app offline', async () => {
  device.goOffline();

  await expect(sendRequest()).rejects.toThrow('No answer from the server');

  expect(device.stores.connection.getState().isOnline).toBe(false);
});
