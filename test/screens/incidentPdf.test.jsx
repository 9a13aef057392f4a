import { screen } from '@testing-library/react-native';

import { createFakeDownloads } from '../support/fakeDownloads';
import { createTestSite, openMenuEntry, pressButton, renderSignedIn } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

let downloads;
beforeEach(async () => {
  const { server, site, guard, supervisor } = await createTestSite();
  const incident = { category: 'security', severity: 'low', description: 'Padlock cut' };
  await supervisor.post('/incidents', { ...incident, siteId: site.id });
  downloads = createFakeDownloads();
  await renderSignedIn(server, guard, { downloads });
  await openMenuEntry('Incidents');
  await pressButton(/Padlock cut/);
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
