import { screen } from '@testing-library/react-native';

import { buildDailyReport, getSiteDate } from '../../dev/sampleData/dailyReports';
import { reportIncident } from '../../dev/sampleData/incidents';
import { clonePersistentServices } from '../support/fakeServices';
import { listServerIncidents } from '../support/incidentActionSteps';
import {
  createFakeSite,
  fillFields,
  openMenuEntry,
  pressButton,
  pressDialogButton,
  pressLabel,
  renderApp,
  renderSignedIn,
} from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

let server, site, guard, supervisor, services;
beforeEach(async () => {
  ({ server, site, guard, supervisor } = await createFakeSite());
  services = await renderSignedIn(server, guard);
});

/** Kills the app once a stored draft includes `text`, so that no unmount handler can save it. */
async function restartAppAfterStoring(text) {
  await waitUntil(() => [...services.storage.values.values()].some((json) => json.includes(text)));
  restartApp();
}

function restartApp() {
  const persistedServices = clonePersistentServices(services);
  screen.unmount();
  services = renderApp(server, persistedServices);
}

async function openEditForm(cardLabel) {
  await openMenuEntry('Incidents');
  await pressLabel(cardLabel);
  await pressButton('Edit incident');
}

async function listSentIncidents(message) {
  await screen.findByText(message);
  await waitUntil(
    () => !services.storage.values.has('queue/1') && services.photos.files.size === 0
  );
  return listServerIncidents(supervisor);
}

describe('a new incident after a restart', () => {
  beforeEach(async () => {
    await pressButton('Incident');
    await pressButton('Take photo');
    await screen.findByText('Photos (1 of 5)');
    await fillFields({ Description: 'Barrier hit by a van' });
    await restartAppAfterStoring('Barrier hit by a van');
  });

  test('shows a reminder on Home', async () => {
    expect(await screen.findByText('Your incident draft was kept')).toBeOnTheScreen();
  });

  test('opens with its text and the draft notice', async () => {
    await pressButton('Incident');

    expect(await screen.findByDisplayValue('Barrier hit by a van')).toBeOnTheScreen();
    expect(screen.getByText(/^Your draft .* has not been sent/)).toBeOnTheScreen();
  });

  test('is submitted with its photo', async () => {
    await pressButton('Incident');
    await pressButton('Report incident');

    expect(await listSentIncidents(/^Incident reported/)).toMatchObject([
      { description: 'Barrier hit by a van', photoPaths: [expect.any(String)] },
    ]);
  });

  test('has no draft once it is submitted', async () => {
    await pressButton('Incident');
    await pressButton('Report incident');
    await screen.findByText(/^Incident reported/);

    await pressButton('Incident');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });

  test('has no draft once it is discarded', async () => {
    await pressButton('Incident');
    await pressButton('Back');
    await pressDialogButton('Discard what you entered?', 'Discard');
    await waitUntil(() => services.photos.files.size === 0);

    restartApp();
    await pressButton('Incident');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });
});

test("a resumed incident edit keeps a supervisor's later change of another field", async () => {
  const incident = await reportIncident(guard);
  await openEditForm(/^Hole cut in the fence/);
  await fillFields({ Location: 'West fence' });
  await supervisor.patch(`/incidents/${incident.id}`, {
    description: 'Hole cut in the fence, 2 m',
  });
  await restartAppAfterStoring('West fence');

  await openEditForm(/^Hole cut in the fence, 2 m/);
  await pressButton('Save incident');

  expect(await listSentIncidents(/^Incident saved/)).toMatchObject([
    { locationText: 'West fence', description: 'Hole cut in the fence, 2 m' },
  ]);
});

test("a resumed incident edit conflicts with a supervisor's later change of its field", async () => {
  const incident = await reportIncident(guard);
  await openEditForm(/^Hole cut in the fence/);
  await fillFields({ Description: 'Hole behind the generator' });
  await restartAppAfterStoring('Hole behind the generator');
  await supervisor.patch(`/incidents/${incident.id}`, { description: 'Police ref 4471' });

  await openEditForm(/^Police ref 4471/);
  await pressButton('Save incident');

  expect(await screen.findByLabelText('Theirs: Police ref 4471')).toBeChecked();
});

test('the reminder on Home opens the edit of an incident that has been closed', async () => {
  const incident = await reportIncident(guard);
  await openEditForm(/^Hole cut in the fence/);
  await fillFields({ Description: 'Hole behind the generator' });
  await supervisor.patch(`/incidents/${incident.id}`, { status: 'closed' });
  await restartAppAfterStoring('Hole behind the generator');

  await pressLabel(/^Your incident edit draft was kept/);

  expect(await screen.findByDisplayValue('Hole behind the generator')).toBeOnTheScreen();
});

describe('a daily report draft after another device submitted a report', () => {
  beforeEach(async () => {
    await pressButton('Daily report');
    await fillFields({ Summary: 'Quiet until midnight' });
    await restartAppAfterStoring('Quiet until midnight');
    await guard.post('/daily-reports', buildDailyReport(site, { date: getSiteDate(site) }));
    await pressButton('Daily report');
    await screen.findByText(/^This edits the report you submitted/);
  });

  test('keeps its text', () => {
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Quiet until midnight');
  });

  test('asks for confirmation before it replaces that report', async () => {
    await pressButton('Submit report');

    expect(await screen.findByText(/^Replace your report for/)).toBeOnTheScreen();
  });
});
