import { readJsonFixture } from './releaseFixtures';
import { selectUnblockedActions } from '../../offline/actionSelectors';
import { TestDevice } from '../support/TestDevice';
import { addCleanup } from '../support/cleanup';
import { createFakeServices } from '../support/fakeServices';
import { startFaultProxy } from '../support/faultProxy';
import { waitUntil } from '../support/waitUntil';

function readFixtureEntries(fileName) {
  return Object.entries(readJsonFixture(fileName));
}

/** The release's stored data. The clock continues from `recordedAt` until the server corrects it. */
async function createStoredServices(apiUrl) {
  const services = createFakeServices(apiUrl);
  const { storage, tokenStorage, photos } = services;
  for (const [key, value] of readFixtureEntries('asyncStorage.json')) {
    await storage.setItem(key, JSON.stringify(value));
  }
  for (const [userId, token] of readFixtureEntries('tokens.json')) {
    await tokenStorage.setToken(userId, token);
  }
  for (const [fileName, base64] of readFixtureEntries('photos.json')) {
    photos.files.set(fileName, new Blob([Buffer.from(base64, 'base64')]));
  }
  // An upload's idempotency hash includes the file's content.
  photos.createUploadPart = async (fileName) => photos.files.get(fileName) ?? null;

  const clockOffsetMs = Date.parse(readJsonFixture('manifest.json').recordedAt) - Date.now();
  return { ...services, getDeviceTime: () => Date.now() + clockOffsetMs };
}

/** Launches the current app, offline, on the release's device storage. */
export async function startUpgradedDevice(server) {
  const device = new TestDevice();
  device.network = await startFaultProxy(server.baseUrl);
  device.services = await createStoredServices(device.network.baseUrl);
  device.goOffline();
  await device.launchApp();
  addCleanup(() => device.stopSync());
  return device;
}

/** Reconnects, and sends all that can be sent. Returns each write's `{idempotencyKey, status}`. */
export async function sendQueue(device) {
  const writes = [];
  device.network.selectFault = (request) => async (forwardRequest) => {
    const response = await forwardRequest();
    const idempotencyKey = request.headers['idempotency-key'];
    if (idempotencyKey) writes.push({ idempotencyKey, status: response.status });
    return response;
  };
  await device.syncWithServer();
  await waitUntil(() => selectUnblockedActions(device.getActions()).length === 0);
  await device.syncWithServer();
  return writes;
}
