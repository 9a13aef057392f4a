import { randomUUID } from 'node:crypto';

import { startFakeServer } from '../../dev/fakeServer';
import { INCIDENT_FIELDS } from '../../dev/sampleData/incidents';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildCreateIncidentAction } from '../../offline/incidentActions';
import { TestDevice } from '../support/TestDevice';
import { listServerIncidents } from '../support/incidentActionSteps';
import { setUpServer } from '../support/testServers';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEFAULT_VALUES = { description: '', photoPaths: [] };
const PENDING_PROMISE = new Promise(() => {});

const fixture = setUpServer(startFakeServer);
let device;
let formDrafts;
let draftId;
let closeDraft;
let photoPaths;

// An open incident form with a description and one photo.
beforeEach(async () => {
  device = await TestDevice.startDevice(fixture.server, fixture.guard);
  ({ formDrafts } = device.stores);
  const draft = formDrafts.buildDraft({
    formKey: 'incident',
    label: 'incident',
    defaultValues: DEFAULT_VALUES,
  });
  draftId = draft.id;
  closeDraft = formDrafts.openDraft(draft);
  await formDrafts.updateDraft(draftId, { values: { description: 'Fence cut', photoPaths: [] } });
  await formDrafts.addPhotos(draftId, device.services.photos.takePhoto, (paths) => {
    photoPaths = paths;
  });
});

function findDraft() {
  return device.stores.formDrafts.findDraft('incident');
}

function submitDraft(fields, submitAction = device.stores.outbox.submitAction) {
  const values = { ...INCIDENT_FIELDS, ...fields, photoPaths };
  const actionInput = buildCreateIncidentAction(randomUUID(), values);
  return formDrafts.submitDraft(draftId, actionInput, submitAction);
}

/** Resolves, once the camera is open, with the function that closes it with its URIs. */
function openCamera() {
  return new Promise((resolve) => {
    formDrafts.addPhotos(draftId, () => new Promise(resolve));
  });
}

describe('after a restart', () => {
  beforeEach(() => device.restartApp());

  test('the draft has its values', () => {
    expect(findDraft().values).toEqual({ description: 'Fence cut', photoPaths });
  });

  test('the photo file is kept', () => {
    expect(device.services.photos.files.size).toBe(1);
  });

  test('another user has no draft', async () => {
    await device.stores.session.signOut();
    await device.signIn(fixture.supervisor);

    expect(findDraft()).toBeUndefined();
  });

  test('the author has the draft after signing in again', async () => {
    await device.stores.session.signOut();
    await device.signIn(fixture.guard);

    expect(findDraft().id).toBe(draftId);
  });

  test('another site has no draft', () => {
    device.stores.session.switchSite(randomUUID());

    expect(findDraft()).toBeUndefined();
  });
});

test('an open draft is not offered to a second form', () => {
  expect(findDraft()).toBeUndefined();
});

test('a draft whose values return to the defaults is not stored', async () => {
  await formDrafts.updateDraft(draftId, { values: DEFAULT_VALUES });

  await device.restartApp();

  expect(findDraft()).toBeUndefined();
});

test('removing a photo deletes its file', async () => {
  await formDrafts.updateDraft(draftId, { values: { description: 'Fence cut', photoPaths: [] } });

  expect(device.services.photos.files.size).toBe(0);
});

test.each([
  [29, true],
  [31, false],
])('after %i days, the draft and its photo are kept: %s', async (dayCount, isKept) => {
  device.clockOffsetMs = dayCount * DAY_MS;

  await device.restartApp();

  expect(Boolean(findDraft())).toBe(isKept);
  expect(device.services.photos.files.size > 0).toBe(isKept);
});

test('an unreadable draft does not block the launch or lose its photo', async () => {
  device.services.storage.values.set(`formDraft/${draftId}`, '{');

  await device.restartApp();

  expect(device.services.photos.files.size).toBe(1);
});

test('shows a warning when the draft cannot be written', async () => {
  device.services.storage.isWritable = false;

  await formDrafts.updateDraft(draftId, { values: { description: 'Gate open', photoPaths } });

  expect(device.stores.feedback.getState().message.text).toBe(
    'This device could not update your draft.'
  );
});

describe('submitDraft', () => {
  test('uploads the photo after the draft is deleted', async () => {
    device.goOffline();
    await submitDraft();

    await device.goOnline();
    await device.waitUntilQueueIsEmpty();

    expect(await listServerIncidents(fixture.supervisor)).toMatchObject([{ photoPaths }]);
  });

  test("sends a resumed draft's createdAt as Queued-At", async () => {
    await device.restartApp();
    ({ formDrafts } = device.stores);
    const { createdAt } = findDraft();
    const postSpy = jest.spyOn(device.stores.credentials.getClient(fixture.guard.id), 'post');

    await submitDraft();

    const [, , { headers }] = postSpy.mock.calls.find(([path]) => path === '/incidents');
    expect(headers['Queued-At']).toBe(createdAt);
  });

  test('a correction keeps the draftCreatedAt of the rejected action', async () => {
    device.goOffline();
    await submitDraft({ description: '' });
    await device.goOnline();
    device.goOffline();
    const [action] = device.getActions();
    const correction = buildCreateIncidentAction(action.recordId, INCIDENT_FIELDS);

    await device.stores.outbox.correctAction(action, {
      ...correction,
      draftCreatedAt: addMinutesToNow(5),
    });

    expect(device.getActions()[0].draftCreatedAt).toBe(action.draftCreatedAt);
  });

  test('leaves no draft when the app is killed right after the action is queued', async () => {
    device.goOffline();

    // The listener runs before the store's asynchronous removal of the draft.
    await new Promise((resolve) => {
      const unsubscribe = device.stores.queue.subscribe(() => {
        unsubscribe();
        resolve(device.restartApp());
      });
      submitDraft();
    });

    expect(findDraft()).toBeUndefined();
  });

  test('leaves no draft when the app is killed right after the action is sent', async () => {
    await new Promise((resolve) => {
      submitDraft({}, async (actionInput) => {
        resolve(await device.submitAction(actionInput));
        return PENDING_PROMISE;
      });
    });

    await device.restartApp();

    expect(findDraft()).toBeUndefined();
  });

  test('keeps the draft and its photo when the server rejects the action', async () => {
    await expect(submitDraft({ description: '' })).rejects.toMatchObject({ field: 'description' });

    await device.restartApp();

    expect(findDraft().id).toBe(draftId);
    expect(device.services.photos.files.size).toBe(1);
  });
});

describe('while the camera is open', () => {
  let closeCamera;
  let photoCountPromise;
  beforeEach(async () => {
    closeCamera = await openCamera();
    // The number of saved photos at the next deletion of the temporary files.
    photoCountPromise = new Promise((resolve) => {
      device.services.temporaryFiles.deleteAllFiles = async () =>
        resolve(device.services.photos.files.size);
    });
  });

  test('a restart adds the recovered photo before it deletes the temporary files', async () => {
    device.stopSync();
    device.services.photos.recoverPhotos.mockResolvedValue(['file:///cache/recovered.jpg']);

    await device.launchApp();

    expect(await photoCountPromise).toBe(2);
    expect(findDraft().values.photoPaths).toHaveLength(2);
  });

  test('the end of the session adds the photo before it deletes the temporary files', async () => {
    await device.stores.session.endSession();
    closeDraft();

    closeCamera(['file:///cache/late.jpg']);

    expect(await photoCountPromise).toBe(2);
  });

  test('discarding the draft also deletes the photo that arrives later', async () => {
    await formDrafts.deleteDraft(draftId);

    closeCamera(['file:///cache/late.jpg']);
    await formDrafts.waitForPhotos();

    expect(device.services.photos.files.size).toBe(0);
  });
});

test('a restart recovers no photo when the camera was closed', async () => {
  await device.restartApp();

  expect(device.services.photos.recoverPhotos).not.toHaveBeenCalled();
});
