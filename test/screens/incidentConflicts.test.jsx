import { screen } from '@testing-library/react-native';

import { reportIncident } from '../../dev/sampleData/incidents';
import { blockReads } from '../support/conflictSteps';
import { SAMPLE_PNG } from '../support/fakePhotos';
import { selectSeverity } from '../support/pickerSteps';
import {
  createTestSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressLabel,
  renderSignedIn,
  restoreConnection,
} from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const SUPERVISOR_CHANGES = { description: 'Fence cut, police ref 4471', severity: 'critical' };

let server, guard, supervisor, services, incident;
beforeEach(async () => {
  ({ server, guard, supervisor } = await createTestSite());
  incident = await reportIncident(guard, { pngs: [SAMPLE_PNG] });
  services = await renderSignedIn(server, guard);
  await openMenuEntry('Incidents');
  await pressLabel(/^Hole cut in the fence/);
  await pressButton('Edit incident');
});

function editAsSupervisor() {
  return supervisor.patch(`/incidents/${incident.id}`, SUPERVISOR_CHANGES);
}

async function saveAndFetchIncident() {
  await pressButton('Save incident');
  await waitUntil(() => !screen.queryByLabelText('Save incident'));
  await waitUntil(
    () => ![...services.storage.values.keys()].some((key) => key.startsWith('queue/'))
  );
  return supervisor.get(`/incidents/${incident.id}`);
}

async function editTextAndPhoto() {
  await fillFields({ Description: 'Fence cut behind the generator', Location: 'West fence' });
  await selectSeverity('low');
  await pressButton('Remove photo');
  await pressButton('From library');
  await screen.findByText('Photos (2 of 5)');
}

async function openLiveConflict() {
  await editTextAndPhoto();
  await editAsSupervisor();
  await pressButton('Save incident');
}

async function openQueuedConflict() {
  server.switches.isOffline = true;
  await editAsSupervisor();
  await editTextAndPhoto();
  await pressButton('Save incident');
  await screen.findByText('Incident saved · waiting to send');
  restoreConnection(server, services);
  await pressLabel(/^1 change not sent/);
  await pressButton('Choose');
}

test("an untouched field follows a supervisor's change", async () => {
  await editAsSupervisor();

  expect(await screen.findByDisplayValue('Fence cut, police ref 4471')).toBeOnTheScreen();
});

test('a followed change needs no confirmation on Back', async () => {
  await editAsSupervisor();
  await screen.findByDisplayValue('Fence cut, police ref 4471');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Add comment' })).toBeOnTheScreen();
});

test('an edit of another field merges with an unseen change', async () => {
  blockReads(server);
  await editAsSupervisor();
  await fillFields({ Location: 'West fence' });

  expect(await saveAndFetchIncident()).toMatchObject({
    ...SUPERVISOR_CHANGES,
    locationText: 'West fence',
  });
});

describe.each([
  ['an open form', openLiveConflict],
  ['a queued edit', openQueuedConflict],
])('the conflict of %s', (_name, openConflict) => {
  beforeEach(async () => {
    await openConflict();
    await screen.findByLabelText("Mei Lin Chong's: Fence cut, police ref 4471");
  });

  test('saves the chosen version of each field', async () => {
    await pressLabel('Yours: Low');

    expect(await saveAndFetchIncident()).toMatchObject({
      description: 'Fence cut, police ref 4471',
      severity: 'low',
      locationText: 'West fence',
    });
  });

  test('adds photos to the newly protected incident, and removes none', async () => {
    const { photoPaths } = await saveAndFetchIncident();

    expect(photoPaths).toHaveLength(3);
    expect(photoPaths).toContain(incident.photoPaths[0]);
    expect(screen.getByText(/The photo stays/)).toBeOnTheScreen();
  });
});
