import { TestDevice } from '../support/TestDevice';
import { listServerIncidents, submitIncident } from '../support/incidentActionSteps';
import { setUpServer } from '../support/testServers';

const fixture = setUpServer();

/**
 * Restarts the app at call `callNumber` of `services[serviceName][methodName]`, and leaves that
 * call pending. Storage calls are counted only for `queue/` keys.
 */
function restartAppAtCall(device, [serviceName, methodName, callNumber]) {
  const service = device.services[serviceName];
  const callMethod = service[methodName];
  let callCount = 0;
  return new Promise((resolve) => {
    service[methodName] = (argument) => {
      if (serviceName !== 'storage' || String(argument).startsWith('queue/')) callCount += 1;
      if (callCount !== callNumber) return callMethod(argument);
      service[methodName] = callMethod;
      resolve(device.restartApp());
      return new Promise(() => {});
    };
  });
}

test.each([
  ['the incident is acknowledged', ['storage', 'multiRemove', 1]],
  ['the first upload starts', ['photos', 'createUploadPart', 1]],
  ['the first upload is acknowledged', ['storage', 'multiRemove', 2]],
  ['the first file is deleted', ['photos', 'deletePhoto', 1]],
  ['the second upload starts', ['photos', 'createUploadPart', 2]],
  ['the second upload is acknowledged', ['storage', 'multiRemove', 3]],
  ['the second file is deleted', ['photos', 'deletePhoto', 2]],
])(
  'uploads each photo once and deletes its file when the app is killed as %s',
  async (_description, call) => {
    const device = await TestDevice.startDevice(fixture.server, fixture.guard);
    device.goOffline();
    const { photoPaths } = await submitIncident(device, { photoCount: 2 });

    const restartPromise = restartAppAtCall(device, call);
    // Not awaited, since the promise of the killed app may never settle.
    device.goOnline();
    await restartPromise;
    await device.waitUntilQueueIsEmpty();

    expect(await listServerIncidents(fixture.supervisor)).toMatchObject([{ photoPaths }]);
    expect(await device.services.photos.listFileNames()).toEqual([]);
  }
);
