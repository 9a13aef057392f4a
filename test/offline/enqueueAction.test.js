import { TestDevice } from '../support/TestDevice';
import { setUpServer } from '../support/testServers';
import { buildWalkInAction, listServerVisits } from '../support/visitActionSteps';
import { waitUntil } from '../support/waitUntil';

const fixture = setUpServer();
let device;
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
});

function enqueueWalkIn(fields) {
  return device.stores.outbox.enqueueAction(buildWalkInAction(device, 'Jonas Berg', fields));
}

test('resolves before the server responds', async () => {
  await enqueueWalkIn();

  expect(device.getActions()).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test('has persisted the action when it resolves', async () => {
  device.goOffline();
  await enqueueWalkIn();

  await device.restartApp();

  expect(device.getActions()).toMatchObject([{ type: 'visit.create', userId: fixture.guard.id }]);
});

test('sends the action without any other trigger', async () => {
  await enqueueWalkIn();

  await device.waitUntilQueueIsEmpty();

  expect(await listServerVisits(fixture.guard)).toHaveLength(1);
});

test('throws when the storage write fails', async () => {
  device.services.storage.isWritable = false;

  await expect(enqueueWalkIn()).rejects.toThrow('Not saved: this device could not store it.');
});

describe('enqueueActions', () => {
  function enqueueTwoWalkIns() {
    return device.stores.outbox.enqueueActions(
      ['Jonas Berg', 'Kofi Mensah'].map((fullName) => buildWalkInAction(device, fullName))
    );
  }

  test('adds every action in one change of the queue', async () => {
    device.goOffline();
    const listener = jest.fn();
    device.stores.queue.subscribe(listener);

    await enqueueTwoWalkIns();

    expect(listener.mock.calls[0][0].actions).toHaveLength(2);
  });

  test('sends every action without any other trigger', async () => {
    await enqueueTwoWalkIns();

    await device.waitUntilQueueIsEmpty();

    expect(await listServerVisits(fixture.guard)).toHaveLength(2);
  });

  test('throws when the storage write fails', async () => {
    device.services.storage.isWritable = false;

    await expect(enqueueTwoWalkIns()).rejects.toThrow('Not saved: this device could not store it.');
  });
});

describe('an action that the server rejects', () => {
  beforeEach(async () => {
    await enqueueWalkIn({ hostName: '' });
    await waitUntil(() => device.stores.feedback.getState().message);
  });

  test('stays in the queue as rejected', () => {
    expect(device.getActions()).toMatchObject([
      { status: 'rejected', lastError: { field: 'hostName' } },
    ]);
  });

  test('sets a warning in the feedback store', () => {
    const { message } = device.stores.feedback.getState();

    expect(message.text).toMatch(/^Not sent\. Walk-in: Jonas Berg\./);
  });

  test.each(['discardAction', 'retryAction'])('%s dismisses the warning', async (methodName) => {
    device.goOffline();

    await device.stores.outbox[methodName](device.getActions()[0]);

    expect(device.stores.feedback.getState().message).toBeNull();
  });

  test('correctAction dismisses the warning', async () => {
    const [action] = device.getActions();
    const actionInput = { ...buildWalkInAction(device, 'Jonas Berg'), recordId: action.recordId };

    await device.stores.outbox.correctAction(action, actionInput);

    expect(device.stores.feedback.getState().message).toBeNull();
  });

  test('keeps the warning when another action is queued', async () => {
    await enqueueWalkIn();

    expect(device.stores.feedback.getState().message).toMatchObject({ isWarning: true });
  });
});
