import { screen, waitFor } from '@testing-library/react-native';

import { reportIncident } from '../../dev/sampleData/incidents';
import { createFakeDownloads } from '../support/fakeDownloads';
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
} from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

let fixture;
beforeEach(async () => {
  fixture = await createTestSite({ timezone: 'Asia/Kuala_Lumpur' });
});

async function openIncidentDetail(user, extraServices) {
  const services = await renderSignedIn(fixture.server, user, extraServices);
  await openMenuEntry('Incidents');
  await pressLabel(/^Hole cut in the fence/);
  await screen.findByText('Timeline');
  return services;
}

async function fillComment() {
  await pressButton('Add comment');
  await fillFields({ Comment: 'Police called' });
}

async function closeWithNote() {
  await pressButton('Close incident');
  await fillFields({ 'Closing note': 'Fence repaired' });
  await pressButton('Save and close');
  await screen.findByText(/^Incident closed/);
}

function waitUntilIncidentsMatch(expectedIncidents) {
  return waitFor(async () =>
    expect(await listServerIncidents(fixture.guard)).toMatchObject(expectedIncidents)
  );
}

test('a second preset replaces the first and keeps the typed text', async () => {
  await renderSignedIn(fixture.server, fixture.guard);
  await pressButton('Incident');
  await fillFields({ Description: 'Plant room' });

  await pressLabel('Door left open');
  await pressLabel('Leak');
  await pressButton('Report incident');

  await waitUntilIncidentsMatch([{ description: 'Leak. Plant room', category: 'property' }]);
});

test('a new incident can have an earlier time of occurrence', async () => {
  await renderSignedIn(fixture.server, fixture.guard);
  await pressButton('Incident');
  await pressLabel(/^When it happened/);

  await fillFields({ Description: 'Plant room', Time: '00:00' });
  await pressButton('Report incident');

  await waitUntilIncidentsMatch([{ occurredAt: expect.stringMatching(/T16:00:00.000Z$/) }]);
});

test('the timeline renders every one of 12 comments', async () => {
  const { id } = await reportIncident(fixture.guard);
  for (let index = 0; index < 12; index += 1)
    await fixture.guard.post(`/incidents/${id}/comments`, { text: 'Police called' });

  await openIncidentDetail(fixture.guard);

  await waitFor(() => expect(screen.getAllByText('Police called')).toHaveLength(12));
});

test('an incident from an offline device gets its number and comment once sent', async () => {
  const services = await renderSignedIn(fixture.server, fixture.guard);
  fixture.server.switches.isOffline = true;
  await pressButton('Incident');
  await pressLabel('Leak');
  await pressButton('Report incident');
  await screen.findByText('Incident reported · waiting to send');
  await openMenuEntry('Incidents');
  await pressLabel(/^Leak/);
  await fillComment();
  await pressButton('Save comment');
  await screen.findByText('Police called');

  restoreConnection(fixture.server, services);

  expect(await screen.findByText('Incident 0001')).toBeOnTheScreen();
  await waitUntilIncidentsMatch([{ comments: [{ text: 'Police called' }] }]);
});

test('a comment on an incident that has just been deleted names the site log', async () => {
  const { id } = await reportIncident(fixture.guard);
  await openIncidentDetail(fixture.supervisor);
  await fillComment();
  await fixture.guard.delete(`/incidents/${id}`);

  await pressButton('Save comment');

  expect(await screen.findByText(/Your comment is in the site log/)).toBeOnTheScreen();
});

describe('the time of occurrence', () => {
  beforeEach(async () => {
    await reportIncident(fixture.guard, { createdAt: '2026-03-02T10:00:00+08:00' });
    await openIncidentDetail(fixture.guard);
    await pressButton('Edit incident');
    await pressLabel(/^When it happened/);
  });

  test("is saved in the site's timezone", async () => {
    await fillFields({ Time: '07:30' });
    await pressButton('Save incident');

    await waitUntilIncidentsMatch([{ occurredAt: '2026-03-01T23:30:00.000Z' }]);
  });

  test('cannot follow the report', async () => {
    await fillFields({ Time: '11:00' });
    await pressButton('Save incident');

    expect(await screen.findByText(/^Choose a time before the incident/)).toBeOnTheScreen();
  });
});

describe('a closing note', () => {
  test('is saved with the closure', async () => {
    await reportIncident(fixture.guard);
    await openIncidentDetail(fixture.supervisor);

    await closeWithNote();

    await waitUntilIncidentsMatch([{ status: 'closed', closingNote: 'Fence repaired' }]);
  });

  test('becomes a comment when someone else has closed the incident', async () => {
    const { id } = await reportIncident(fixture.guard);
    const services = await openIncidentDetail(fixture.supervisor);
    fixture.server.switches.isOffline = true;
    await closeWithNote();
    await fixture.admin.patch(`/incidents/${id}`, { status: 'closed' });

    restoreConnection(fixture.server, services);

    await waitUntilIncidentsMatch([{ comments: [{ text: 'Fence repaired' }] }]);
  });
});

test.each([
  ['guard', 0],
  ['supervisor', 1],
])("a %s's edit of a critical incident has %i remove buttons", async (role, expectedCount) => {
  await reportIncident(fixture[role], { severity: 'critical', pngs: [SAMPLE_PNG] });
  await openIncidentDetail(fixture[role]);

  await pressButton('Edit incident');

  await screen.findByText('Photos (1 of 5)');
  expect(screen.queryAllByLabelText(/^Remove photo/)).toHaveLength(expectedCount);
});

test("the timeline omits an occurrence in the report's own minute", async () => {
  const times = { occurredAt: '2026-03-02T10:00:00Z', createdAt: '2026-03-02T10:00:40Z' };
  await reportIncident(fixture.guard, times);

  await openIncidentDetail(fixture.guard);

  expect(screen.queryByText('Happened')).toBeNull();
});

describe('an incident with a comment by someone else', () => {
  beforeEach(async () => {
    const { id } = await reportIncident(fixture.guard);
    await fixture.admin.post(`/incidents/${id}/comments`, { text: 'Police called' });
  });

  test('has no delete row for its reporter', async () => {
    await openIncidentDetail(fixture.guard);

    expect(screen.getByText('Edit incident')).toBeOnTheScreen();
    expect(screen.queryByText('Delete incident')).toBeNull();
  });

  test('is deleted by a supervisor with a reason', async () => {
    await openIncidentDetail(fixture.supervisor);

    await pressButton('Delete incident');
    await fillFields({ Reason: 'Duplicate' });
    await pressDialogButton('Delete this incident?', 'Delete');

    await waitUntilIncidentsMatch([]);
  });
});

describe('Share PDF', () => {
  let downloads;
  beforeEach(async () => {
    await reportIncident(fixture.supervisor);
    downloads = createFakeDownloads();
    await openIncidentDetail(fixture.guard, { downloads });
  });

  test("shares the PDF of a colleague's incident", async () => {
    await pressButton('Share PDF');

    await waitUntil(() => downloads.sharedFiles.length > 0);
    expect(downloads.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(/^gatebook-incident-.+-0001\.pdf$/),
        mimeType: 'application/pdf',
        text: expect.stringMatching(/^%PDF-/),
      },
    ]);
  });

  test('shows the error of an interrupted download', async () => {
    downloads.downloadFile.mockRejectedValueOnce(new Error('unexpected end of stream'));

    await pressButton('Share PDF');

    expect(await screen.findByText(/^The download did not finish/)).toBeOnTheScreen();
  });
});
