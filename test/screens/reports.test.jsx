import { addDays } from '@gatebook/domain/dateRanges';
import { screen } from '@testing-library/react-native';

import { signOut } from '../../api/auth';
import { addMinutesToNow } from '../../dev/sampleData/time';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { createFakeDownloads } from '../support/fakeDownloads';
import {
  createTestSite,
  fillFields,
  pressButton,
  pressLabel,
  renderSignedIn,
} from '../support/renderApp';
import { createUserClient } from '../support/userClient';
import { waitUntil } from '../support/waitUntil';

async function openReports(role = 'supervisor') {
  const fixture = await createTestSite();
  const downloads = createFakeDownloads();
  const services = await renderSignedIn(fixture.server, fixture[role], { downloads });
  await pressButton('Reports');
  return { ...fixture, downloads, services };
}

/** Starts an export that runs until it is aborted. Returns the options of `downloadFile`. */
async function startPendingExport(downloads) {
  downloads.downloadFile.mockImplementationOnce(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
  );
  await pressButton('Export CSV');
  await screen.findByText('Waiting for the server');
  return downloads.downloadFile.mock.lastCall[0];
}

function getRequestedQuery(downloads) {
  const [{ url }] = downloads.downloadFile.mock.lastCall;
  return Object.fromEntries(new URL(url).searchParams);
}

test('renders a role notice instead of the export form for a guard', async () => {
  await openReports('guard');

  expect(await screen.findByText('Reports are for supervisors')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
});

test('shares the downloaded visit CSV', async () => {
  const { site, guard, downloads } = await openReports();
  const checkInAt = addMinutesToNow(-1440);
  await guard.post('/visits', buildWalkIn(site, 'Jonas Berg', { checkInAt }));

  await pressButton('Export CSV');

  await screen.findByText('Report ready');
  expect(downloads.sharedFiles).toEqual([
    {
      fileName: expect.stringMatching(/^gatebook-visit-report-.+\.csv$/),
      mimeType: 'text/csv',
      text: expect.stringContaining('Jonas Berg'),
    },
  ]);
});

test("requests the selected site's last 7 days by default", async () => {
  const { site, downloads } = await openReports();

  await pressButton('Export CSV');

  await screen.findByText('Report ready');
  const query = getRequestedQuery(downloads);
  expect(query).toMatchObject({ siteId: site.id, from: addDays(query.to, -6) });
});

test('requests the chosen type, sites, dates and format', async () => {
  const { downloads } = await openReports();

  await pressLabel('Time clock');
  await pressLabel(/^Site: /);
  await pressLabel('All sites');
  await pressLabel('Dates: Last 7 days');
  await pressLabel('Today');
  await pressLabel('PDF');
  await pressButton('Export PDF');

  await screen.findByText('Report ready');
  const { from, ...query } = getRequestedQuery(downloads);
  expect(query).toEqual({ type: 'time_clock', format: 'pdf', to: from, preset: 'today' });
});

test("requests last month's site summary with the comment", async () => {
  const { site, downloads } = await openReports();

  await pressLabel('Site summary');
  await fillFields({ 'Your comment for the client': 'Gate 2 & lift repaired' });
  await pressButton('Export PDF');

  await screen.findByText('Report ready');
  const query = getRequestedQuery(downloads);
  expect(query).toMatchObject({
    type: 'site_summary',
    siteId: site.id,
    comment: 'Gate 2 & lift repaired',
  });
  expect(screen.getByLabelText('Dates: Last month')).toBeOnTheScreen();
});

test('names the downloaded file when the form changes during the download', async () => {
  const { downloads } = await openReports();
  const downloadFile = downloads.downloadFile.getMockImplementation();
  downloads.downloadFile.mockImplementationOnce(async (options) => {
    await waitUntil(() => screen.queryByRole('button', { name: 'Export PDF' }));
    return downloadFile(options);
  });
  await pressButton('Export CSV');

  await pressLabel('Patrol');
  await pressLabel('PDF');

  await screen.findByText('Report ready');
  expect(screen.getByText(/^gatebook-visit-report-.+\.csv$/)).toBeOnTheScreen();
});

test('shares a finished report again without downloading it', async () => {
  const { downloads } = await openReports();
  await pressButton('Export CSV');

  await pressButton('Share');

  expect(downloads.sharedFiles).toHaveLength(2);
  expect(downloads.downloadFile).toHaveBeenCalledTimes(1);
});

test('hides Share for a finished report once another type is chosen', async () => {
  await openReports();
  await pressButton('Export CSV');
  await screen.findByText('Report ready');

  await pressLabel('Time clock');

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('shows the size downloaded so far', async () => {
  const { downloads } = await openReports();
  const { onProgress } = await startPendingExport(downloads);

  onProgress(2_400_000);

  expect(await screen.findByText('2.4 MB so far')).toBeOnTheScreen();
});

test('cancels a download without an error or a share', async () => {
  const { downloads } = await openReports();
  await startPendingExport(downloads);

  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Export CSV', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
  expect(downloads.sharedFiles).toEqual([]);
});

test('aborts a download when the screen unmounts', async () => {
  const { downloads } = await openReports();
  const { signal } = await startPendingExport(downloads);

  await pressButton('Back');

  await waitUntil(() => signal.aborted);
  expect(downloads.sharedFiles).toEqual([]);
});

test("shows the server's message instead of sharing an error body", async () => {
  const { downloads } = await openReports();
  const errorBody = { code: 'pdf_too_large', message: 'A PDF holds at most 20,000 rows.' };
  const shareFile = jest.fn();
  downloads.downloadFile.mockResolvedValueOnce({
    status: 422,
    contentType: 'application/json; charset=utf-8',
    readText: async () => JSON.stringify(errorBody),
    shareFile,
  });

  await pressButton('Export CSV');

  expect(await screen.findByText('A PDF holds at most 20,000 rows.')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test("does not share a captive portal's page", async () => {
  const { downloads } = await openReports();
  const shareFile = jest.fn();
  downloads.downloadFile.mockResolvedValueOnce({
    status: 200,
    contentType: 'text/html',
    shareFile,
  });

  await pressButton('Export CSV');

  expect(await screen.findByText('No answer from the server')).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});

test('shows an error after an interrupted download', async () => {
  const { downloads } = await openReports();
  downloads.downloadFile.mockRejectedValueOnce(new Error('unexpected end of stream'));

  await pressButton('Export CSV');

  expect(await screen.findByText(/^The download did not finish/)).toBeOnTheScreen();
});

test('returns to Sign in when the token has been revoked', async () => {
  const { server, supervisor, services } = await openReports();
  const token = services.tokenStorage.tokens.get(supervisor.id);
  const downloadFile = services.downloads.downloadFile.getMockImplementation();
  services.downloads.downloadFile.mockImplementationOnce(async (options) => {
    await signOut(createUserClient(server, { token }));
    return downloadFile(options);
  });

  await pressButton('Export CSV');

  expect(await screen.findByLabelText('Work email')).toBeOnTheScreen();
});

test('disables the export with a notice while offline', async () => {
  const { server, services } = await openReports();

  server.switches.isOffline = true;
  services.appLifecycle.emitForeground();

  expect(await screen.findByText('Reports need a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});
