import { CONTRACT_SERVERS } from './servers';
import { createApiClient } from '../../api/client';
import { buildReportRequest, downloadReport } from '../../api/reports';
import { buildWalkIn } from '../../dev/sampleData/visitBuilders';
import { createFakeDownloads } from '../support/fakeDownloads';

describe.each(CONTRACT_SERVERS)('%s', (_name, setUpFixture) => {
  const fixture = setUpFixture();

  async function downloadText({ token }, fields) {
    const downloads = createFakeDownloads();
    const query = { type: 'visit', format: 'csv', from: '2026-03-01', to: '2026-03-31', ...fields };
    const report = await downloadReport(
      createApiClient({ baseUrl: fixture.server.baseUrl }),
      buildReportRequest({ ...query, siteId: fixture.site.id }, fixture.site.name),
      { downloads, token }
    );
    await report.shareFile();
    return downloads.sharedFiles[0].text;
  }

  test('returns a CSV with a row for each visit in the range', async () => {
    const { site, guard, supervisor } = fixture;
    await guard.post('/visits', buildWalkIn(site, 'Ana', { checkInAt: '2026-03-10T09:00:00Z' }));
    await guard.post('/visits', buildWalkIn(site, 'Ben', { checkInAt: '2026-04-10T09:00:00Z' }));

    const [, ...rows] = (await downloadText(supervisor)).trimEnd().split('\r\n');

    expect(rows).toEqual([expect.stringContaining('Ana')]);
  });

  test('returns a PDF', async () => {
    expect(await downloadText(fixture.supervisor, { format: 'pdf' })).toMatch(/^%PDF-.+%%EOF\n$/s);
  });

  test('rejects a guard', async () => {
    await expect(downloadText(fixture.guard)).rejects.toMatchObject({ status: 403 });
  });

  test('rejects a range of more than 366 days', async () => {
    await expect(downloadText(fixture.supervisor, { from: '2025-01-01' })).rejects.toMatchObject({
      status: 400,
      message: 'Choose at most 366 days',
    });
  });
});
