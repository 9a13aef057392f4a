import { getCurrentUser } from '../../api/auth';
import { startFakeServer } from '../../dev/fakeServer';
import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';
import { createUserClient } from '../support/userClient';
import { listServerVisits, submitWalkIn } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const KEYSTORE_ERROR = new Error('Keystore operation failed');

const fixture = setUpServer(startFakeServer);
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function spyOnTokenStorage(methodName) {
  return jest.spyOn(device.services.tokenStorage, methodName);
}

/** Unlike `restartApp`, it keeps the spies. */
function relaunchApp() {
  device.stopSync();
  return device.launchApp();
}

function getSignedInUserId() {
  return device.stores.session.getState().user?.id;
}

test('restores the session when the token read throws once', async () => {
  spyOnTokenStorage('getToken').mockRejectedValueOnce(KEYSTORE_ERROR);

  await relaunchApp();

  expect(getSignedInUserId()).toBe(fixture.guard.id);
});

describe('after a launch on which every token read throws', () => {
  let getTokenSpy;
  beforeEach(async () => {
    device.goOffline();
    await submitWalkIn(device, 'Queued visitor');
    getTokenSpy = spyOnTokenStorage('getToken').mockRejectedValue(KEYSTORE_ERROR);
    await relaunchApp();
    await device.goOnline();
  });

  async function listSentVisits() {
    await device.waitUntilQueueIsEmpty();
    return listServerVisits(fixture.supervisor);
  }

  test('the user is signed out and the action is kept', () => {
    expect(getSignedInUserId()).toBeUndefined();
    expect(device.getActions()).toHaveLength(1);
  });

  test('a new sign-in sends the action', async () => {
    await device.signIn(fixture.guard);

    expect(await listSentVisits()).toHaveLength(1);
  });

  test('a foreground event reads the token again and sends the action', async () => {
    getTokenSpy.mockRestore();

    device.services.appLifecycle.emitForeground();

    expect(await listSentVisits()).toHaveLength(1);
  });

  test("another user's sign-in keeps the token in the index", async () => {
    await device.signIn(fixture.supervisor);

    await device.restartApp();

    expect(await listSentVisits()).toMatchObject([{ checkInBy: fixture.guard.id }]);
  });
});

test('signs in when the token write throws', async () => {
  await device.stores.session.signOut();
  spyOnTokenStorage('setToken').mockRejectedValue(KEYSTORE_ERROR);
  spyOnTokenStorage('setUserIds').mockRejectedValue(KEYSTORE_ERROR);

  await device.signIn(fixture.supervisor);

  expect(getSignedInUserId()).toBe(fixture.supervisor.id);
});

describe('after a reinstall that keeps the keychain', () => {
  let token;
  beforeEach(async () => {
    token = await device.services.tokenStorage.getToken(fixture.guard.id);
    device.services.storage.values.clear();
    await device.restartApp();
  });

  test('no user is signed in', () => {
    expect(getSignedInUserId()).toBeUndefined();
  });

  test('the previous token is revoked and deleted', async () => {
    await waitUntil(() => device.services.tokenStorage.tokens.size === 0);

    const client = createUserClient(fixture.server, { token });
    await expect(getCurrentUser(client)).rejects.toMatchObject({ status: 401 });
  });
});
