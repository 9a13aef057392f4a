import { getCurrentUser } from '../../api/auth';
import { TestDevice } from '../support/TestDevice';
import { createResponseDelay } from '../support/faultProxy';
import { setUpServer } from '../support/testServers';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function sendRequest() {
  return getCurrentUser(device.stores.session.getClient());
}

test('isOnline stays false after a response to a request that preceded the disconnection', async () => {
  const delay = createResponseDelay();
  device.network.selectFault = () => delay.fault;
  const request = sendRequest();
  await waitUntil(() => delay.responseCount > 0);
  device.services.connectivity.emitConnection(false);

  delay.releaseResponses();
  await request;

  expect(device.stores.connection.getState().isOnline).toBe(false);
});

test('isOnline is true after a response to a request that followed the disconnection', async () => {
  device.services.connectivity.emitConnection(false);

  await sendRequest();

  expect(device.stores.connection.getState().isOnline).toBe(true);
});

test('isOnline is false after a request without a response', async () => {
  device.goOffline();

  await expect(sendRequest()).rejects.toThrow('No answer from the server');

  expect(device.stores.connection.getState().isOnline).toBe(false);
});
