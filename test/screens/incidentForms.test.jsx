import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { reportIncident } from '../../dev/sampleData/incidents';
import { UserFacingError } from '../../utils/errors';
import { rejectFirstAction } from '../support/conflictSteps';
import { SAMPLE_PNG } from '../support/fakePhotos';
import { listServerIncidents } from '../support/incidentActionSteps';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
  submitSignIn,
} from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

let fixture;
let services;
beforeEach(async () => {
  fixture = await createTestSite();
  services = await renderSignedIn(fixture.server, fixture.guard);
});

async function getSentIncidents() {
  await waitUntil(
    () => ![...services.storage.values.keys()].some((key) => key.startsWith('queue/'))
  );
  return listServerIncidents(fixture.supervisor);
}

async function pickPhotos(expectedCount) {
  await pressButton('From library');
  await screen.findByText(`Photos (${expectedCount} of 5)`);
}

describe('New incident', () => {
  beforeEach(() => pressButton('Incident'));

  test('requires a description', async () => {
    await pressButton('Report incident');

    expect(await screen.findByText('Describe what happened')).toBeOnTheScreen();
  });

  test('sends the incident with its photos', async () => {
    await fillFields({ Location: 'Gate 2', Description: 'Barrier hit by a van' });
    await pickPhotos(2);

    await pressButton('Report incident');

    await screen.findByText(/^Incident reported/);
    expect(await getSentIncidents()).toMatchObject([
      { locationText: 'Gate 2', photoPaths: [expect.any(String), expect.any(String)] },
    ]);
  });

  test('saves a camera photo at 1,600 px', async () => {
    await pressButton('Take photo');

    await screen.findByText('Photos (1 of 5)');
    expect([...services.photos.files.values()]).toEqual([
      { sourceUri: 'file:///cache/camera.jpg', maxSidePx: 1600 },
    ]);
  });

  describe('after six photos are chosen', () => {
    beforeEach(async () => {
      await pickPhotos(2);
      await pickPhotos(4);
      await pickPhotos(5);
    });

    test('shows the limit of five', () => {
      expect(screen.getByText('An incident can have at most 5 photos')).toBeOnTheScreen();
    });

    test('hides Take photo', () => {
      expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
    });
  });

  test('adds the other photos when one cannot be saved', async () => {
    services.photos.savePhoto.mockRejectedValueOnce(new Error('No space left on device'));

    await pickPhotos(1);

    expect(screen.getByText(/^This photo could not be saved/)).toBeOnTheScreen();
  });

  test('shows the cause when a photo is damaged', async () => {
    services.photos.savePhoto.mockRejectedValueOnce(new UserFacingError('This image is damaged'));

    await pickPhotos(1);

    expect(screen.getByText('This image is damaged')).toBeOnTheScreen();
  });

  test('cannot be submitted while a photo is being saved', async () => {
    services.photos.savePhoto.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Take photo');

    expect(
      await screen.findByRole('button', { name: 'Report incident', disabled: true })
    ).toBeOnTheScreen();
  });

  test('links to the settings when the camera is denied', async () => {
    services.permissions.deniedNames.add('camera');

    await pressButton('Take photo');
    await pressDialogButton('Camera needed to take a photo', 'Open settings');

    await waitUntil(() => services.permissions.openSettings.mock.calls.length === 1);
    expect(services.photos.takePhoto).not.toHaveBeenCalled();
  });

  test('deletes its photo files when it is discarded', async () => {
    await pickPhotos(2);

    await pressButton('Back');
    await pressDialogButton('Discard what you entered?', 'Discard');

    await waitFor(() => expect(services.photos.files.size).toBe(0));
  });
});

describe('an incident reported offline with two photos', () => {
  beforeEach(async () => {
    fixture.server.switches.isOffline = true;
    await pressButton('Incident');
    await fillFields({ Description: 'Barrier hit by a van' });
    await pickPhotos(2);
    await pressButton('Report incident');
    await screen.findByText('Incident reported · waiting to send');
  });

  test('counts as three changes in the banner', async () => {
    expect(await screen.findByText(/^Offline · 3 changes waiting to send/)).toBeOnTheScreen();
  });

  test('counts as three changes at sign-out', async () => {
    await pressButton('Account');
    await pressButton('Sign out');

    expect(await screen.findByText(/^3 changes waiting to send will be sent/)).toBeOnTheScreen();
  });

  test('shows its photos from the local files', async () => {
    await openMenuEntry('Incidents');
    await pressLabel(/^Barrier hit by a van/);

    const tile = await screen.findByLabelText('Photo 1 of 2 · waiting to send');
    const image = await within(tile).findByLabelText('Photo 1 of 2');
    expect(image.props.source.uri).toMatch(/^file:\/\/\/photos\//);
  });

  test('shows a rejected photo under "Not sent"', async () => {
    const [fileName] = await services.photos.listFileNames();
    await services.photos.deletePhoto(fileName);

    restoreConnection(fixture.server, services);
    await pressButton('1 change not sent');

    expect(await screen.findByText('Photo · Incident: Security')).toBeOnTheScreen();
    expect(screen.getByText('This photo is no longer on this device')).toBeOnTheScreen();
  });

  test('lets a supervisor share its photos when the guard is deactivated', async () => {
    await fixture.admin.patch(`/users/${fixture.guard.id}`, { isActive: false });
    restoreConnection(fixture.server, services);
    await submitSignIn(fixture.supervisor);
    await pressButton('3 changes waiting to send');

    const [shareButton] = await screen.findAllByRole('button', { name: 'Share photo' });
    fireEvent.press(shareButton);

    const [fileName] = await services.photos.listFileNames();
    expect(services.photos.sharePhoto).toHaveBeenCalledWith(fileName);
  });

  test('preserves its photos through a correction', async () => {
    await rejectFirstAction(fixture.server, services);

    await pressButton('Correct');
    await fillFields({ Description: 'Barrier hit by a truck' });
    await pressButton('Report incident');

    expect(await getSentIncidents()).toMatchObject([
      {
        description: 'Barrier hit by a truck',
        photoPaths: [expect.any(String), expect.any(String)],
      },
    ]);
  });

  test('shows its photo count in the discard dialog', async () => {
    await rejectFirstAction(fixture.server, services);

    await pressButton('Discard');

    expect(
      await screen.findByText(/^"Incident: Security" and its 2 photos will be removed/)
    ).toBeOnTheScreen();
  });
});

describe('Edit incident', () => {
  let incident;
  beforeEach(async () => {
    incident = await reportIncident(fixture.guard, { pngs: [SAMPLE_PNG] });
    await openMenuEntry('Incidents');
    await pressLabel(/^Hole cut in the fence/);
    await pressButton('Edit incident');
  });

  async function replacePhoto() {
    await pressButton('Remove photo');
    await screen.findByText('Photos (0 of 5)');
    await pressButton('Take photo');
    await screen.findByText('Photos (1 of 5)');
  }

  async function saveEdit() {
    await pressButton('Save incident');
    await screen.findByText(/^Incident saved/);
  }

  test("does not overwrite a supervisor's change of another field", async () => {
    await fixture.supervisor.patch(`/incidents/${incident.id}`, { severity: 'critical' });

    await fillFields({ Location: 'West fence' });
    await saveEdit();

    expect(await getSentIncidents()).toMatchObject([
      { locationText: 'West fence', severity: 'critical' },
    ]);
  });

  test('replaces a photo', async () => {
    await replacePhoto();
    await saveEdit();

    expect(await getSentIncidents()).toMatchObject([
      { photoPaths: [expect.not.stringContaining(incident.photoPaths[0])] },
    ]);
  });

  test('preserves a replaced photo through a correction', async () => {
    fixture.server.switches.isOffline = true;
    await replacePhoto();
    await saveEdit();
    await rejectFirstAction(fixture.server, services);

    await pressButton('Correct');
    await pressButton('Save incident');

    expect(await getSentIncidents()).toMatchObject([
      { photoPaths: [expect.not.stringContaining(incident.photoPaths[0])] },
    ]);
  });

  test('shows the rejection when the incident was closed meanwhile', async () => {
    await fixture.supervisor.patch(`/incidents/${incident.id}`, { status: 'closed' });

    await fillFields({ Location: 'West fence' });
    await pressButton('Save incident');

    expect(await screen.findByText(/This incident is closed/)).toBeOnTheScreen();
  });
});
