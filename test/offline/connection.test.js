import { getCurrentUser } from '../../api/auth';
import { buildBooking } from '../../dev/sampleData/visitBuilders';
import { buildCancelVisitAction } from '../../offline/visitActions';
import { TestDevice } from '../support/TestDevice';
import { createResponseDelay, FAULTS } from '../support/faultProxy';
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

test('an action whose second request always fails is retried with a backoff', async () => {
  const booking = await fixture.guard.post('/visits', buildBooking(fixture.site, 'Kofi Mensah'));
  await fixture.guard.delete(`/visits/${booking.id}`);
  // A 404 is followed by a read of the author. The fault ends, so that a retry loop would too.
  device.network.selectFault = ({ method }) =>
    method === 'GET' && device.getActions()[0]?.attempts < 10 ? FAULTS.lostRequest : FAULTS.none;
  await device.submitAction(buildCancelVisitAction(booking));

  await device.stores.outbox.processQueue();

  expect(device.getActions()[0].attempts).toBeLessThan(5);
});
